"""Applies the owner's decision on a staff payment that arrived without permission."""

from app.core.errors import ErrorCode
from app.ledger.entries import append_entry
from app.models.enums import HeldPaymentStatus, LedgerEntryKind
from app.models.ledger import LedgerEntry
from app.sync.batch import PushBatch
from app.sync.item_errors import ItemBlockedError, ItemRejectedError
from app.sync.schemas import HeldPaymentItem


def require_same_decision(item: HeldPaymentItem, status: HeldPaymentStatus) -> None:
    if item.payload.status != status:
        raise ItemRejectedError(ErrorCode.PAYMENT_ALREADY_REVIEWED)


def apply_held_payment_item(batch: PushBatch, item: HeldPaymentItem) -> None:
    payment = batch.rows.held_payments.find_target(item.row_id)
    if payment is None:
        if batch.rows.entries.find_target(item.row_id) is None:
            raise ItemBlockedError(ErrorCode.PARENT_MISSING)
        # A payment replayed while staff had the permission went straight to the ledger.
        require_same_decision(item, HeldPaymentStatus.ACCEPTED)
        return
    if payment.status != HeldPaymentStatus.PENDING:
        require_same_decision(item, payment.status)
        return

    if item.payload.status == HeldPaymentStatus.ACCEPTED:
        fields = payment.model_dump(exclude={"status"})
        append_entry(batch, LedgerEntry(**fields, kind=LedgerEntryKind.PAYMENT))
    payment.status = item.payload.status
    batch.counter.stamp_row(payment)
