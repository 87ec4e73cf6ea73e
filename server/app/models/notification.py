from datetime import datetime

from sqlalchemy import BigInteger, Index, Text
from sqlmodel import Field, SQLModel

from app.models.base import TABLE_OPTIONS, FacilityScopedModel
from app.models.columns import IdType, TimestampType, create_enum_type
from app.models.enums import Channel, NotificationError, NotificationStatus, Stage


class NotificationLog(FacilityScopedModel, table=True):
    """The delivery of one stage change's message over one channel."""

    __tablename__ = "notification_logs"
    __table_args__ = (
        Index(None, "facility_id", "change_sequence"),
        Index(None, "customer_id", "change_sequence"),
        Index(None, "channel", "due_at"),
        Index(None, "facility_id", "first_attempt_at", "channel"),
        TABLE_OPTIONS,
    )

    lot_id: str = Field(foreign_key="lots.id", sa_type=IdType, index=True)
    customer_id: str = Field(foreign_key="customers.id", sa_type=IdType)
    stage_event_id: str = Field(foreign_key="stage_events.id", sa_type=IdType)
    stage: Stage = Field(sa_type=create_enum_type(Stage))
    # Orders a lot's messages. All rows of one message share it.
    message_sequence: int = Field(sa_type=BigInteger)
    # Orders one message's rows: 0, then one more for each fallback or resend.
    delivery_index: int = 0
    channel: Channel = Field(sa_type=create_enum_type(Channel))
    status: NotificationStatus = Field(
        default=NotificationStatus.QUEUED, sa_type=create_enum_type(NotificationStatus)
    )
    error: NotificationError | None = Field(
        default=None, sa_type=create_enum_type(NotificationError)
    )
    attempt_count: int = 0
    text: str | None = Field(default=None, sa_type=Text)
    at: datetime = Field(sa_type=TimestampType)

    # The remaining columns are never synced, so changing them alone needs no stamp.
    # When a worker must next handle the row: an attempt, the end of a lease, or the
    # acknowledgement timeout of a push. Null unless the row is queued.
    due_at: datetime | None = Field(default=None, sa_type=TimestampType)
    # Identifies the worker's claim, so that a result that outlived its lease is discarded.
    lease_id: str | None = Field(default=None, sa_type=IdType)
    first_attempt_at: datetime | None = Field(default=None, sa_type=TimestampType)
    is_awaiting_acknowledgement: bool = False
    # The recipient's device has the message, so no later failure report applies.
    is_confirmed: bool = False


class PushRegistration(SQLModel, table=True):
    """A device that displays pushes. It counts only while its session is valid."""

    __tablename__ = "push_registrations"
    __table_args__ = TABLE_OPTIONS

    auth_session_id: str = Field(
        primary_key=True, foreign_key="auth_sessions.id", ondelete="CASCADE", sa_type=IdType
    )
    token: str = Field(max_length=255)


class InboxMessage(SQLModel, table=True):
    """A push that no device has acknowledged."""

    __tablename__ = "inbox_messages"
    __table_args__ = TABLE_OPTIONS

    log_id: str = Field(
        primary_key=True, foreign_key="notification_logs.id", ondelete="CASCADE", sa_type=IdType
    )
    member_id: str = Field(foreign_key="members.id", ondelete="CASCADE", sa_type=IdType, index=True)
    title: str = Field(max_length=80)
    body: str = Field(sa_type=Text)
    expires_at: datetime = Field(sa_type=TimestampType)


class GatewayHealth(SQLModel, table=True):
    """A gateway's failures since its last success, counted across workers."""

    __tablename__ = "gateway_health"
    __table_args__ = TABLE_OPTIONS

    channel: Channel = Field(primary_key=True, sa_type=create_enum_type(Channel))
    failure_count: int
    last_failure_reason: str = Field(sa_type=Text)
    last_failure_at: datetime = Field(sa_type=TimestampType)
    alerted_at: datetime | None = Field(default=None, sa_type=TimestampType)
