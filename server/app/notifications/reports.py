"""Applies delivery reports, which can repeat, come out of order or precede our own commit."""

from sqlmodel import Session

from app.core.dependencies import AppContext
from app.models.enums import NotificationError, NotificationStatus
from app.notifications.attempts import extract_log_id, format_attempt_id
from app.notifications.logs import LockedLog, lock_log
from app.notifications.outcomes import record_confirmation, record_failed_attempt


def lock_reported_log(session: Session, attempt_id: str) -> LockedLog | None:
    log_id = extract_log_id(attempt_id)
    return None if log_id is None else lock_log(session, log_id)


def apply_success_report(session: Session, *, attempt_id: str) -> None:
    locked = lock_reported_log(session, attempt_id)
    if locked is not None:
        record_confirmation(locked)


def apply_failure_report(
    session: Session, context: AppContext, *, attempt_id: str, is_retryable: bool
) -> None:
    locked = lock_reported_log(session, attempt_id)
    if locked is None:
        return
    log = locked.log
    is_latest_attempt = attempt_id == format_attempt_id(log.id, log.attempt_count)
    if is_latest_attempt and not log.is_confirmed and log.status != NotificationStatus.FAILED:
        record_failed_attempt(
            context, locked, NotificationError.UNDELIVERABLE, is_retryable=is_retryable
        )
