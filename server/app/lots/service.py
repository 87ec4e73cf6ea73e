"""Applies pushed lots."""

from datetime import datetime

from sqlmodel import select

from app.core.errors import ErrorCode
from app.customers.service import resolve_customer
from app.ledger.charges import reconcile_lot_charge
from app.lots.codes import assign_next_code, reserve_code
from app.lots.rules import derive_lot_state
from app.models.lot import Lot, StageEvent
from app.models.photo import Photo
from app.sync.batch import PushBatch
from app.sync.deletion import merge_deletion, undelete_row
from app.sync.item_errors import ItemRejectedError
from app.sync.merge import get_carried_fields, select_winning_fields, write_fields
from app.sync.payloads import LotPayload
from app.sync.schemas import LotItem
from app.sync.tombstones import create_tombstone

# A lot's codes are set at its creation and are not merged like its other fields.
CODE_FIELDS = {"code", "alternate_code", "assign_code"}


def apply_lot_item(batch: PushBatch, item: LotItem) -> None:
    lot = batch.rows.lots.find_target(item.row_id)
    edited_at = batch.correct_time(item, item.payload.updated_at)
    if lot is None:
        create_lot(batch, item, edited_at)
    elif item.op == "delete":
        delete_lot(batch, lot, edited_at)
    else:
        edit_lot(batch, item, lot, edited_at)


def create_lot(batch: PushBatch, item: LotItem, created_at: datetime) -> None:
    payload = item.payload
    if (
        payload.code is None
        or payload.customer_id is None
        or payload.raw_kg is None
        or item.op == "delete"
        or item.row_id in batch.rows.purged_ids
    ):
        raise batch.create_missing_row_error(item.row_id)
    customer = resolve_customer(batch, payload.customer_id)

    is_replay = batch.is_replay(item)
    if payload.assign_code and not is_replay:
        code = assign_next_code(batch.counter)
    else:
        code = reserve_code(batch.counter, payload.code, batch.rows.used_lot_codes)
    replayed_alternate_code = payload.alternate_code if is_replay else None
    lot = Lot(
        id=item.row_id,
        facility_id=batch.facility.id,
        code=code,
        alternate_code=replayed_alternate_code if code == payload.code else payload.code,
        customer_id=customer.id,
        raw_kg=payload.raw_kg,
        created_by=batch.member.id,
        created_at=created_at,
        updated_at=created_at,
    )
    write_fields(lot, get_carried_fields(payload, exclude=CODE_FIELDS), created_at)
    batch.insert_row(lot)
    batch.rows.lots.add_row(lot)
    batch.rows.used_lot_codes.add(code)


def is_alternate_code_cleared(payload: LotPayload) -> bool:
    """A device clears a suffixed code that it never showed. A repeated creation clears nothing."""
    is_carried = "alternate_code" in payload.model_fields_set
    return is_carried and payload.alternate_code is None and payload.code is None


def edit_lot(batch: PushBatch, item: LotItem, lot: Lot, edited_at: datetime) -> None:
    carried_fields = get_carried_fields(item.payload, exclude=CODE_FIELDS)
    fields = select_winning_fields(lot, carried_fields, edited_at)
    is_raw_below_dry = "raw_kg" in fields and fields["raw_kg"] < (lot.dry_kg or 0)
    if is_raw_below_dry and not batch.is_replay(item):
        raise ItemRejectedError(ErrorCode.RAW_BELOW_DRY)

    is_moved = fields.get("customer_id", lot.customer_id) != lot.customer_id
    if is_moved:
        resolve_customer(batch, fields["customer_id"])
        move_lot_out_of_scope(batch, lot)
    if is_alternate_code_cleared(item.payload):
        lot.alternate_code = None
    is_latest_change = edited_at >= lot.updated_at
    write_fields(lot, fields, edited_at)
    if is_latest_change:
        undelete_lot(batch, lot)
    refresh_lot(batch, lot, edited_at)


def move_lot_out_of_scope(batch: PushBatch, lot: Lot) -> None:
    """Take the lot from its current customer's devices, and resend its children for the next."""
    photos = batch.session.exec(select(Photo).where(Photo.lot_id == lot.id)).all()
    children: list[StageEvent | Photo] = [*batch.rows.events_by_lot_id[lot.id], *photos]
    for row in (lot, *children):
        batch.insert_row(create_tombstone(row, customer_id=lot.customer_id, is_purged=False))
    # Events with equal times are ordered by change sequence, so that order is kept.
    for child in sorted(children, key=lambda child: child.change_sequence):
        batch.counter.stamp_row(child)


def delete_lot(batch: PushBatch, lot: Lot, deleted_at: datetime) -> None:
    if batch.rows.charges_by_lot_id[lot.id]:
        raise ItemRejectedError(ErrorCode.LOT_HAS_LEDGER_ENTRIES)
    merge_deletion(batch.counter, lot, deleted_at)


def undelete_lot(batch: PushBatch, lot: Lot) -> None:
    undelete_row(batch.counter, batch.rows.customers.get_row(lot.customer_id))
    undelete_row(batch.counter, lot)


def refresh_lot(batch: PushBatch, lot: Lot, changed_at: datetime) -> None:
    """Update the lot's derived fields and its charge after an edit or an event."""
    state = derive_lot_state(lot.raw_kg, batch.rows.events_by_lot_id[lot.id])
    reconcile_lot_charge(batch, lot, state, changed_at)
    lot.stage = state.stage
    lot.dry_kg = state.dry_kg
    lot.ratio = state.ratio
    lot.charge = state.charge
    lot.updated_at = max(lot.updated_at, changed_at)
    batch.counter.stamp_row(lot)
