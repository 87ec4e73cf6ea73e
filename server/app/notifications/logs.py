"""Reads and state changes of log rows that queueing, delivery and callbacks share."""

from collections.abc import Iterable
from dataclasses import dataclass

from sqlmodel import Session, col, delete, select

from app.core.clock import get_current_time
from app.models.enums import NotificationError, NotificationStatus
from app.models.lot import Lot, StageEvent
from app.models.notification import InboxMessage, NotificationLog
from app.models.sync import FacilityCounter
from app.sync.counter import lock_facility


@dataclass(frozen=True)
class LockedLog:
    """A log row that was read under its facility's lock, which `session` still holds."""

    session: Session
    counter: FacilityCounter
    log: NotificationLog


def lock_log(session: Session, log_id: str) -> LockedLog | None:
    """Lock the facility of `log_id` and read the row. Return None if there is no such row."""
    facility_id = session.exec(
        select(NotificationLog.facility_id).where(NotificationLog.id == log_id)
    ).first()
    if facility_id is None:
        return None
    counter = lock_facility(session, facility_id)
    log = session.get(NotificationLog, log_id, populate_existing=True)
    return None if log is None else LockedLog(session, counter, log)


def delete_inbox_messages(session: Session, logs: Iterable[NotificationLog]) -> None:
    log_ids = [log.id for log in logs]
    session.exec(delete(InboxMessage).where(col(InboxMessage.log_id).in_(log_ids)))


def finish_log(
    counter: FacilityCounter, log: NotificationLog, error: NotificationError | None = None
) -> None:
    """Take `log` out of the queue: failed with `error`, or sent if `error` is None."""
    log.status = NotificationStatus.SENT if error is None else NotificationStatus.FAILED
    log.error = error
    log.at = get_current_time()
    log.due_at = None
    log.lease_id = None
    counter.stamp_row(log)


def is_message_obsolete(session: Session, log: NotificationLog) -> bool:
    """Return whether the lot was deleted, moved to another customer or rolled back."""
    lot = session.get_one(Lot, log.lot_id)
    if lot.deleted or lot.customer_id != log.customer_id:
        return True
    undone_id_lists = session.exec(
        select(StageEvent.undone_event_ids).where(StageEvent.lot_id == lot.id)
    ).all()
    return any(log.stage_event_id in undone_ids for undone_ids in undone_id_lists)
