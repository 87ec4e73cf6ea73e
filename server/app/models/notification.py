from datetime import datetime

from sqlalchemy import BigInteger, Index, Text
from sqlmodel import Field

from app.models.base import TABLE_OPTIONS, FacilityScopedModel
from app.models.columns import IdType, TimestampType, create_enum_type
from app.models.enums import Channel, NotificationError, NotificationStatus, Stage


class NotificationLog(FacilityScopedModel, table=True):
    """The delivery of one stage change's message over one channel."""

    __tablename__ = "notification_logs"
    __table_args__ = (
        Index(None, "facility_id", "change_sequence"),
        Index(None, "customer_id", "change_sequence"),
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
