"""Applies a device's outbox items in one transaction."""

from collections import defaultdict
from collections.abc import Sequence

from sqlmodel import Session, col, insert, select

from app.core.errors import ErrorCode
from app.customers.service import apply_customer_item
from app.gateways.protocols import Gateways
from app.ledger.entries import apply_ledger_entry_item
from app.ledger.held_payments import apply_held_payment_item
from app.lots.messages import apply_resend_item
from app.lots.service import apply_lot_item
from app.lots.stage_events import apply_stage_event_item
from app.models.enums import SyncTable
from app.models.facility import Member
from app.models.sync import AppliedItem
from app.photos.deletion import apply_photo_item
from app.sync.batch import PushBatch
from app.sync.cursor import parse_cursor
from app.sync.facility_edits import apply_facility_item
from app.sync.item_errors import ItemError, ItemRejectedError
from app.sync.permissions import can_push
from app.sync.row_json import read_visible_rows
from app.sync.schemas import (
    CustomerItem,
    FacilityItem,
    HeldPaymentItem,
    LedgerEntryItem,
    LotItem,
    MalformedItem,
    NotificationLogItem,
    PhotoItem,
    PushItem,
    PushRequest,
    PushResponse,
    PushResult,
    StageEventItem,
)


def apply_push(
    session: Session, *, gateways: Gateways, member: Member, request: PushRequest
) -> PushResponse:
    """Apply the items in order; one that fails changes nothing. The caller commits."""
    items = [item for item in request.items if not isinstance(item, MalformedItem)]
    with session.no_autoflush:
        batch = PushBatch(
            session, gateways=gateways, member=member, sent_at=request.sent_at, items=items
        )
        parse_cursor(batch.counter, request.cursor)
        repeated_ids = find_applied_item_ids(batch, items)
        applied_ids = set(repeated_ids)
        results = [process_item(batch, item, applied_ids) for item in request.items]
        batch.flush_rows()
        record_applied_items(batch, applied_ids - repeated_ids)
    return PushResponse(results=attach_rows(batch, request.items, results))


def find_applied_item_ids(batch: PushBatch, items: Sequence[PushItem]) -> set[str]:
    statement = select(AppliedItem.item_id).where(
        AppliedItem.member_id == batch.member.id,
        col(AppliedItem.item_id).in_([item.id for item in items]),
    )
    return set(batch.session.exec(statement))


def record_applied_items(batch: PushBatch, item_ids: set[str]) -> None:
    rows = [
        {"member_id": batch.member.id, "item_id": item_id, "applied_at": batch.received_at}
        for item_id in item_ids
    ]
    if rows:
        batch.session.connection().execute(insert(AppliedItem), rows)


def process_item(
    batch: PushBatch, item: PushItem | MalformedItem, applied_ids: set[str]
) -> PushResult:
    if isinstance(item, MalformedItem):
        return PushResult(id=item.id, status="rejected", error_code=ErrorCode.INVALID_PAYLOAD)
    if item.id not in applied_ids:
        try:
            apply_item(batch, item)
        except ItemError as error:
            return PushResult(id=item.id, status=error.status, error_code=error.error_code)
        applied_ids.add(item.id)
    return PushResult(id=item.id, status="applied")


def apply_item(batch: PushBatch, item: PushItem) -> None:
    if not can_push(batch.member.role, item):
        raise ItemRejectedError(ErrorCode.FORBIDDEN)
    if item.op == "delete" and item.row_id in batch.rows.purged_ids:
        return
    match item:
        case FacilityItem():
            apply_facility_item(batch, item)
        case CustomerItem():
            apply_customer_item(batch, item)
        case LotItem():
            apply_lot_item(batch, item)
        case StageEventItem():
            apply_stage_event_item(batch, item)
        case LedgerEntryItem():
            apply_ledger_entry_item(batch, item)
        case HeldPaymentItem():
            apply_held_payment_item(batch, item)
        case PhotoItem():
            apply_photo_item(batch, item)
        case NotificationLogItem():
            apply_resend_item(batch, item)


def get_result_row_key(
    batch: PushBatch, item: PushItem | MalformedItem, result: PushResult
) -> tuple[SyncTable, str] | None:
    """Name the row that `result` carries: a rejected or held one, or one with server values."""
    if isinstance(item, MalformedItem):
        return None
    if isinstance(item, LedgerEntryItem) and item.row_id in batch.rows.held_payments.rows_by_id:
        return SyncTable.HELD_PAYMENTS, item.row_id
    has_server_values = result.status == "applied" and isinstance(item, LotItem | StageEventItem)
    if has_server_values or result.status == "rejected":
        return SyncTable(item.table), item.row_id
    return None


def attach_rows(
    batch: PushBatch, items: Sequence[PushItem | MalformedItem], results: Sequence[PushResult]
) -> list[PushResult]:
    row_keys = [get_result_row_key(batch, *pair) for pair in zip(items, results, strict=True)]
    row_ids_by_table: dict[SyncTable, set[str]] = defaultdict(set)
    for table, row_id in filter(None, row_keys):
        row_ids_by_table[table].add(row_id)
    rows_by_key = {
        (table, row.id): row
        for table, row_ids in row_ids_by_table.items()
        for row in read_visible_rows(batch.session, batch.member, table, row_ids)
    }
    return [
        result.model_copy(update={"row": rows_by_key.get(row_key)}) if row_key else result
        for result, row_key in zip(results, row_keys, strict=True)
    ]
