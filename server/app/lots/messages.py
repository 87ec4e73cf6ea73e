"""Queues the messages of a lot's stage changes."""

from app.core.errors import ErrorCode
from app.lots.rules import get_surviving_events, is_transition_to
from app.models.lot import Lot, StageEvent
from app.models.notification import NotificationLog
from app.sync.batch import PushBatch
from app.sync.item_errors import ItemRejectedError
from app.sync.schemas import NotificationLogItem


def is_stage_change(batch: PushBatch, lot: Lot, event: StageEvent) -> bool:
    """Tell whether `event` put `lot` in its stage, unlike a duplicate or a transition that lost."""
    transitions = [
        surviving_event.id
        for surviving_event in get_surviving_events(batch.rows.events_by_lot_id[lot.id])
        if is_transition_to(surviving_event, lot.stage)
    ]
    return transitions == [event.id]


def insert_log(batch: PushBatch, log: NotificationLog | None) -> None:
    if log is not None:
        batch.insert_row(log)
        batch.rows.logs.add_row(log)
        batch.rows.logs_by_event_id[log.stage_event_id].append(log)


def queue_stage_message(batch: PushBatch, lot: Lot, event: StageEvent) -> None:
    if is_stage_change(batch, lot, event):
        customer = batch.rows.customers.get_row(lot.customer_id)
        insert_log(batch, batch.notifications.build_stage_log(event, lot, customer))


def apply_resend_item(batch: PushBatch, item: NotificationLogItem) -> None:
    if batch.rows.logs.find_target(item.row_id) or batch.is_replay(item):
        return
    event = batch.rows.events.find_parent(item.payload.stage_event_id)
    if event is None:
        raise batch.create_missing_row_error(item.payload.stage_event_id)
    lot = batch.rows.lots.get_row(event.lot_id)
    customer = batch.rows.customers.get_row(lot.customer_id)
    logs = batch.rows.logs_by_event_id[event.id]
    # The message of an undone transition would announce a stage that the lot has left.
    if event not in get_surviving_events(batch.rows.events_by_lot_id[lot.id]):
        raise ItemRejectedError(ErrorCode.STAGE_CONFLICT)
    insert_log(batch, batch.notifications.build_resend_log(item.row_id, logs, lot, customer))
