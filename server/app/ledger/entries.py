"""Applies pushed payments, adjustments and voids."""

from app.core.errors import ErrorCode
from app.customers.service import resolve_customer
from app.models.enums import LedgerEntryKind, PaymentMethod
from app.models.ledger import HeldPayment, LedgerEntry
from app.sync.batch import PushBatch
from app.sync.item_errors import ItemBlockedError, ItemRejectedError
from app.sync.payloads import LedgerEntryPayload
from app.sync.schemas import LedgerEntryItem


def is_valid_entry(payload: LedgerEntryPayload) -> bool:
    if payload.kind == LedgerEntryKind.PAYMENT and payload.reversed_entry_id is None:
        return payload.amount < 0 and not payload.is_opening_balance
    if payload.is_held:
        return False
    if payload.reversed_entry_id is not None:
        return bool(payload.reason)
    return payload.amount != 0 and (bool(payload.reason) or payload.is_opening_balance)


def get_voided_entry(batch: PushBatch, payload: LedgerEntryPayload, entry_id: str) -> LedgerEntry:
    entry = batch.rows.entries.find_parent(entry_id)
    if entry is None:
        raise ItemBlockedError(ErrorCode.PARENT_MISSING)
    if (
        entry.reversed_entry_id is not None
        or payload.kind != entry.kind
        or payload.customer_id != entry.customer_id
        or payload.amount != -entry.amount
    ):
        raise ItemRejectedError(ErrorCode.INVALID_PAYLOAD)
    if entry.id in batch.rows.reversed_entry_ids:
        raise ItemRejectedError(ErrorCode.ENTRY_ALREADY_REVERSED)
    return entry


def apply_ledger_entry_item(batch: PushBatch, item: LedgerEntryItem) -> None:
    payload = item.payload
    # Both tables share one id space, because accepting a held payment reuses its id.
    if batch.rows.entries.find_target(item.row_id) or batch.rows.held_payments.find_target(
        item.row_id
    ):
        return
    if not is_valid_entry(payload):
        raise ItemRejectedError(ErrorCode.INVALID_PAYLOAD)

    entry = LedgerEntry(
        id=item.row_id,
        facility_id=batch.facility.id,
        by_member_id=batch.member.id,
        **payload.model_dump(exclude={"is_held"}),
    )
    if payload.reversed_entry_id is not None:
        voided_entry = get_voided_entry(batch, payload, payload.reversed_entry_id)
        # Reports group by these fields, and a void must cancel out within its group.
        entry.method = voided_entry.method
        entry.is_opening_balance = voided_entry.is_opening_balance
    elif payload.kind == LedgerEntryKind.PAYMENT:
        entry.method = payload.method or PaymentMethod.OTHER
    if resolve_customer(batch, payload.customer_id).anonymised:
        entry.note = None

    is_permitted = batch.is_owner or batch.facility.staff_can_take_payments
    if is_permitted and not payload.is_held:
        append_entry(batch, entry)
    else:
        held_payment = HeldPayment.model_validate(entry.model_dump())
        batch.insert_row(held_payment)
        batch.rows.held_payments.add_row(held_payment)


def append_entry(batch: PushBatch, entry: LedgerEntry) -> None:
    batch.insert_row(entry)
    batch.rows.entries.add_row(entry)
    if entry.reversed_entry_id is not None:
        batch.rows.reversed_entry_ids.add(entry.reversed_entry_id)
