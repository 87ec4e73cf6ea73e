"""Claims due log rows, so that any number of workers send each message once."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.orm import aliased
from sqlmodel import Session, col, func, select

from app.core.clock import get_current_time
from app.models.base import generate_id
from app.models.enums import Channel, NotificationStatus
from app.models.notification import NotificationLog
from app.notifications.logs import LockedLog, lock_log

# Longer than a gateway call can take; see `app.gateways.http.REQUEST_TIMEOUT`.
LEASE_DURATION = timedelta(seconds=90)
MAX_CANDIDATE_COUNT = 20

# Built once, because creating an alias costs more than running the query.
SiblingLog = aliased(NotificationLog)
FIRST_QUEUED_SEQUENCE_OF_LOT = (
    select(func.min(SiblingLog.message_sequence))
    # After a bulk load, such as a restore, MySQL would scan the table for each due row.
    .with_hint(SiblingLog, "FORCE INDEX (ix_notification_logs_lot_id)")
    .where(
        SiblingLog.lot_id == NotificationLog.lot_id, SiblingLog.status == NotificationStatus.QUEUED
    )
    .scalar_subquery()
)


@dataclass(frozen=True)
class Lease:
    id: str
    log_id: str


def find_due_log_ids(session: Session, channel: Channel) -> Sequence[str]:
    """Return the longest-due rows of `channel` whose lot has no earlier message in the queue."""
    return session.exec(
        select(NotificationLog.id)
        .where(
            NotificationLog.channel == channel,
            col(NotificationLog.due_at) <= get_current_time(),
            col(NotificationLog.message_sequence) == FIRST_QUEUED_SEQUENCE_OF_LOT,
        )
        .order_by(col(NotificationLog.due_at))
        .limit(MAX_CANDIDATE_COUNT)
    ).all()


def claim_due_log(session: Session, channel: Channel) -> Lease | None:
    # Two statements, because a locking read can see rows that its own subquery does not.
    for log_id in find_due_log_ids(session, channel):
        now = get_current_time()
        log = session.exec(
            select(NotificationLog)
            .where(NotificationLog.id == log_id, col(NotificationLog.due_at) <= now)
            .with_for_update(skip_locked=True)
        ).first()
        if log is not None:
            log.lease_id = generate_id()
            log.due_at = now + LEASE_DURATION
            return Lease(log.lease_id, log.id)
    return None


def lock_leased_log(session: Session, lease: Lease) -> LockedLog | None:
    """Return None if a callback, a cancellation or another worker has taken over the row."""
    locked = lock_log(session, lease.log_id)
    if locked is None or locked.log.status != NotificationStatus.QUEUED:
        return None
    return locked if locked.log.lease_id == lease.id else None
