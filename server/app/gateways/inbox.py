"""Push without a vendor: messages wait in a table until a device fetches them."""

from datetime import timedelta

from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session

from app.core.clock import get_current_time
from app.models.enums import NotificationStatus
from app.models.notification import InboxMessage, PushRegistration
from app.notifications.logs import lock_log

MESSAGE_LIFETIME = timedelta(days=3)


class InboxPushTransport:
    def register(self, token: str, *, session: Session, auth_session_id: str) -> None:
        statement = insert(PushRegistration).values(auth_session_id=auth_session_id, token=token)
        session.exec(statement.on_duplicate_key_update(token=token))
        session.commit()

    def send(self, member_id: str, title: str, body: str, *, session: Session, log_id: str) -> None:
        locked = lock_log(session, log_id)
        # Anonymising may have cancelled the row since it was claimed, and `body` holds the name.
        if locked is not None and locked.log.status == NotificationStatus.QUEUED:
            session.merge(
                InboxMessage(
                    log_id=log_id,
                    member_id=member_id,
                    title=title,
                    body=body,
                    expires_at=get_current_time() + MESSAGE_LIFETIME,
                )
            )
            # The sync WebSocket signals the change, and a device reads its inbox after each sync.
            locked.counter.stamp_row(locked.log)
        session.commit()
