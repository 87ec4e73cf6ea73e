"""Applies the outcome of a delivery to its log row. The caller commits."""

from collections.abc import Sequence
from datetime import timedelta

from sqlmodel import col, select

from app.core.clock import get_current_time
from app.core.dependencies import AppContext
from app.models.customer import Customer
from app.models.enums import NotificationError, NotificationStatus
from app.models.facility import Facility
from app.models.notification import NotificationLog
from app.notifications.channels import ChannelSelector
from app.notifications.logs import LockedLog, delete_inbox_messages, finish_log

MAX_ATTEMPT_COUNT = 3
# These would stop the next channel too.
ERRORS_WITHOUT_FALLBACK = {NotificationError.CANCELLED, NotificationError.DAILY_LIMIT_REACHED}


def load_message_logs(locked: LockedLog) -> Sequence[NotificationLog]:
    """Return every row of the locked row's message, oldest first."""
    return locked.session.exec(
        select(NotificationLog)
        .where(NotificationLog.stage_event_id == locked.log.stage_event_id)
        .order_by(col(NotificationLog.delivery_index))
    ).all()


def is_newest_log(locked: LockedLog) -> bool:
    return load_message_logs(locked)[-1] is locked.log


def has_later_message_arrived(locked: LockedLog) -> bool:
    """Return whether sending the locked row's message again would break the stage order."""
    log = locked.log
    later_logs = locked.session.exec(
        select(NotificationLog).where(
            NotificationLog.lot_id == log.lot_id,
            NotificationLog.message_sequence > log.message_sequence,
            NotificationLog.status == NotificationStatus.SENT,
        )
    ).all()
    # An unconfirmed message on the channel that has just failed will probably fail too.
    return any(later.is_confirmed or later.channel != log.channel for later in later_logs)


def is_superseded(locked: LockedLog) -> bool:
    return not is_newest_log(locked) or has_later_message_arrived(locked)


def reschedule_log(log: NotificationLog, delay_seconds: float) -> None:
    log.due_at = get_current_time() + timedelta(seconds=delay_seconds)
    log.lease_id = None


def record_success(locked: LockedLog) -> None:
    """Mark the row sent and remove the message's pushes from the inbox."""
    message_logs = load_message_logs(locked)
    # Devices read a message's outcome from its newest row, so a late success becomes the newest.
    if message_logs[-1] is not locked.log:
        locked.log.delivery_index = message_logs[-1].delivery_index + 1
    finish_log(locked.counter, locked.log)
    delete_inbox_messages(locked.session, message_logs)


def record_confirmation(locked: LockedLog) -> None:
    """Record that the recipient's device has the message, whatever was recorded before."""
    locked.log.is_confirmed = True
    if locked.log.status != NotificationStatus.SENT:
        record_success(locked)


def record_failed_attempt(
    context: AppContext, locked: LockedLog, error: NotificationError, *, is_retryable: bool
) -> None:
    """Schedule the row's next attempt, or fail the row with `error` if it gets none."""
    log = locked.log
    if not is_retryable or log.attempt_count >= MAX_ATTEMPT_COUNT or is_superseded(locked):
        record_failure(context, locked, error)
        return
    if log.status == NotificationStatus.SENT:
        log.status = NotificationStatus.QUEUED
        locked.counter.stamp_row(log)
    reschedule_log(log, context.settings.notification_retry_delays_seconds[log.attempt_count - 1])


def record_failure(context: AppContext, locked: LockedLog, error: NotificationError) -> None:
    """Mark the row failed and queue the fallback, so that no device sees one without the other."""
    finish_log(locked.counter, locked.log, error)
    if error not in ERRORS_WITHOUT_FALLBACK and not is_superseded(locked):
        queue_fallback(context, locked)


def queue_fallback(context: AppContext, locked: LockedLog) -> None:
    session, log = locked.session, locked.log
    facility = session.get_one(Facility, log.facility_id)
    customer = session.get_one(Customer, log.customer_id)
    selector = ChannelSelector(session, facility, context.gateways)
    channel = selector.choose_fallback_channel(customer, log.channel)
    if channel is None:
        return
    fallback_log = NotificationLog(
        facility_id=log.facility_id,
        lot_id=log.lot_id,
        customer_id=log.customer_id,
        stage_event_id=log.stage_event_id,
        stage=log.stage,
        message_sequence=log.message_sequence,
        delivery_index=log.delivery_index + 1,
        channel=channel,
        text=log.text,
        at=log.at,
        due_at=log.at,
    )
    locked.counter.stamp_row(fallback_log)
    session.add(fallback_log)
