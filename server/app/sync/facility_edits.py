"""Applies the owner's pushed edits of the facility's settings."""

from sqlmodel import select

from app.core.errors import ErrorCode
from app.customers.rates import record_issued_rate
from app.models.ledger import LedgerEntry
from app.sync.batch import PushBatch
from app.sync.item_errors import ItemRejectedError
from app.sync.merge import get_carried_fields, select_winning_fields, write_fields
from app.sync.schemas import FacilityItem


def has_ledger_entries(batch: PushBatch) -> bool:
    batch.flush_rows()
    entries = select(LedgerEntry.id).where(LedgerEntry.facility_id == batch.facility.id)
    return batch.session.exec(select(entries.exists())).one()


def apply_facility_item(batch: PushBatch, item: FacilityItem) -> None:
    facility = batch.facility
    if item.row_id != facility.id:
        raise ItemRejectedError(ErrorCode.FORBIDDEN)
    edited_at = batch.correct_time(item, item.payload.updated_at)
    fields = select_winning_fields(facility, get_carried_fields(item.payload), edited_at)
    changes_currency = fields.get("currency", facility.currency) != facility.currency
    # A replayed change preceded the entries that another device has replayed first.
    if changes_currency and not batch.is_replay(item) and has_ledger_entries(batch):
        raise ItemRejectedError(ErrorCode.CURRENCY_LOCKED)

    record_issued_rate(facility, item.payload.rate_per_kg)
    if fields.get("rate_per_kg", facility.rate_per_kg) != facility.rate_per_kg:
        facility.previous_rate_per_kg = facility.rate_per_kg
    write_fields(facility, fields, edited_at)
    batch.counter.stamp_row(facility)
