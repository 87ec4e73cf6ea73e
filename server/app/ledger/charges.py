"""The only code that writes charges."""

from datetime import datetime
from functools import partial

from app.lots.rules import LotState, plan_charge_entries
from app.models.enums import LedgerEntryKind
from app.models.ledger import LedgerEntry
from app.models.lot import Lot
from app.sync.batch import PushBatch


def reconcile_lot_charge(batch: PushBatch, lot: Lot, state: LotState, caused_at: datetime) -> None:
    """Append the reversal and the replacement that bring the net charge to `state.charge`."""
    charges = batch.rows.charges_by_lot_id[lot.id]
    plan = plan_charge_entries(
        customer_id=lot.customer_id, raw_kg=lot.raw_kg, state=state, entries=charges
    )
    create_charge = partial(
        LedgerEntry,
        facility_id=lot.facility_id,
        kind=LedgerEntryKind.CHARGE,
        lot_id=lot.id,
        lot_code=lot.code,
        by_member_id=batch.member.id,
        # An offline edit can predate the charge that it corrects, but a reversal must follow it.
        at=max([caused_at, *(charge.at for charge in charges)]),
    )
    new_entries = [
        create_charge(
            customer_id=charge.customer_id,
            amount=-charge.amount,
            raw_kg=charge.raw_kg,
            rate_per_kg=charge.rate_per_kg,
            reversed_entry_id=charge.id,
            reversal_cause=cause,
        )
        for charge, cause in plan.reversals
    ]
    if plan.needs_new_charge:
        new_entries.append(
            create_charge(
                customer_id=lot.customer_id,
                amount=state.charge,
                raw_kg=lot.raw_kg,
                rate_per_kg=state.rate_per_kg,
            )
        )
    for entry in new_entries:
        batch.insert_row(entry)
        charges.append(entry)
