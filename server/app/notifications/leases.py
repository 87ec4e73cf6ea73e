"""Claims due log rows, so that any number of workers send each message once."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.orm import aliased
from sqlmodel import Session, col, select

from app.core.clock import get_current_time
from app.models.base import generate_id
from app.models.enums import Channel, NotificationStatus
from app.models.notification import NotificationLog
from app.notifications.logs import LockedLog, lock_log

# Longer than a gateway call can take; see `app.gateways.http.REQUEST_TIMEOUT`.
LEASE_DURATION = timedelta(seconds=90)


@dataclass(frozen=True)
class Lease:
    id: str
    log_id: str


def claim_due_log(session: Session, channel: Channel) -> Lease | None:
    """Lease the longest-due row of `channel` whose lot has no earlier message in the queue."""
    now = get_current_time()
    earlier_log = aliased(NotificationLog)
    earlier_queued_logs = select(earlier_log.id).where(
        earlier_log.lot_id == NotificationLog.lot_id,
        earlier_log.message_sequence < NotificationLog.message_sequence,
        earlier_log.status == NotificationStatus.QUEUED,
    )
    log = session.exec(
        select(NotificationLog)
        .where(
            NotificationLog.channel == channel,
            col(NotificationLog.due_at) <= now,
            ~earlier_queued_logs.exists(),
        )
        .order_by(col(NotificationLog.due_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    ).first()
    if log is None:
        return None
    log.lease_id = generate_id()
    log.due_at = now + LEASE_DURATION
    return Lease(log.lease_id, log.id)


def lock_leased_log(session: Session, lease: Lease) -> LockedLog | None:
    """Return None if a callback, a cancellation or another worker has taken over the row."""
    locked = lock_log(session, lease.log_id)
    if locked is None or locked.log.status != NotificationStatus.QUEUED:
        return None
    return locked if locked.log.lease_id == lease.id else None
