"""The device's side of push: reading and acknowledging the inbox."""

from sqlmodel import Session, col, delete, select

from app.core.clock import get_current_time
from app.models.notification import InboxMessage, NotificationLog, PushRegistration
from app.notifications.logs import is_message_obsolete, lock_log
from app.notifications.outcomes import record_confirmation
from app.notifications.schemas import PushMessage


def delete_registration(session: Session, *, auth_session_id: str) -> None:
    session.exec(
        delete(PushRegistration).where(col(PushRegistration.auth_session_id) == auth_session_id)
    )


def list_inbox_messages(session: Session, *, member_id: str) -> list[PushMessage]:
    rows = session.exec(
        select(InboxMessage, NotificationLog)
        .join(NotificationLog)
        .where(InboxMessage.member_id == member_id, InboxMessage.expires_at > get_current_time())
        .order_by(col(NotificationLog.message_sequence))
    ).all()
    return [
        PushMessage(id=log.id, title=message.title, body=message.body, lot_id=log.lot_id)
        for message, log in rows
        if not is_message_obsolete(session, log)
    ]


def acknowledge_inbox_message(session: Session, *, member_id: str, message_id: str) -> None:
    message = session.get(InboxMessage, message_id)
    if message is None or message.member_id != member_id:
        return
    locked = lock_log(session, message.log_id)
    if locked is not None:
        record_confirmation(locked)


def delete_expired_inbox_messages(session: Session) -> None:
    session.exec(delete(InboxMessage).where(col(InboxMessage.expires_at) <= get_current_time()))
