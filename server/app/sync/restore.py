"""Prepares a database that was just restored from a backup: `python -m app.sync.restore`."""

from sqlmodel import Session, col, delete, select, update

from app.accounts.device_suffixes import assign_device_suffix
from app.core.clock import get_current_time
from app.core.database import create_database_engine, open_session
from app.core.settings import DatabaseSettings
from app.models.account import AuthSession, OtpChallenge
from app.models.enums import NotificationError, NotificationStatus
from app.models.notification import InboxMessage, NotificationLog
from app.models.sync import FacilityCounter, generate_epoch
from app.notifications.logs import finish_log
from app.sync.counter import lock_facility

# Both exceed what a facility issues in the 30 days that devices can replay (60 lots a peak day).
SKIPPED_LOT_NUMBER_COUNT = 3000
SKIPPED_DEVICE_SUFFIX_COUNT = 24


def skip_device_suffixes(session: Session, counter: FacilityCounter) -> None:
    """Reserve the suffixes that devices may have received after the backup."""
    for index in range(SKIPPED_DEVICE_SUFFIX_COUNT):
        assign_device_suffix(
            session, facility_id=counter.facility_id, device_id=f"reserved:{counter.epoch}:{index}"
        )


def cancel_queued_messages(session: Session, counter: FacilityCounter) -> None:
    """What was queued at the time of the backup has probably been sent since."""
    queued_logs = select(NotificationLog).where(
        NotificationLog.facility_id == counter.facility_id,
        NotificationLog.status == NotificationStatus.QUEUED,
    )
    for log in session.exec(queued_logs).all():
        finish_log(counter, log, NotificationError.CANCELLED)


def start_new_epochs(session: Session) -> int:
    """Make every device sign in, replay its retained items and pull afresh.

    Returns the number of facilities.
    """
    now = get_current_time()
    facility_ids = session.exec(select(FacilityCounter.facility_id)).all()
    for facility_id in facility_ids:
        counter = lock_facility(session, facility_id)
        counter.epoch = generate_epoch()
        counter.restored_at = now
        counter.last_lot_number += SKIPPED_LOT_NUMBER_COUNT
        skip_device_suffixes(session, counter)
        cancel_queued_messages(session, counter)
    session.exec(delete(InboxMessage))
    session.exec(delete(OtpChallenge))
    session.exec(
        update(AuthSession).where(col(AuthSession.expires_at) > now).values(expires_at=now)
    )
    session.commit()
    return len(facility_ids)


def main() -> None:
    engine = create_database_engine(DatabaseSettings().database_url.get_secret_value())
    with open_session(engine) as session:
        facility_count = start_new_epochs(session)
    print(f"Facilities with a new epoch: {facility_count}. Every session has ended.")


if __name__ == "__main__":
    main()
