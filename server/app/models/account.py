from datetime import datetime

from sqlmodel import Field, SQLModel

from app.core.clock import get_current_time
from app.models.base import TABLE_OPTIONS, generate_id
from app.models.columns import IdType, TimestampType


class AuthSession(SQLModel, table=True):
    """One sign-in of one device. A token names its session, which every call checks."""

    __tablename__ = "auth_sessions"
    __table_args__ = TABLE_OPTIONS

    id: str = Field(default_factory=generate_id, primary_key=True, sa_type=IdType)
    phone: str = Field(max_length=16)
    device_id: str = Field(max_length=128)
    # Null for a new owner, whose token is valid only for creating a facility.
    member_id: str | None = Field(foreign_key="members.id", sa_type=IdType, index=True)
    created_at: datetime = Field(default_factory=get_current_time, sa_type=TimestampType)
    expires_at: datetime = Field(sa_type=TimestampType)
    revoked_at: datetime | None = Field(default=None, sa_type=TimestampType)
    last_synced_at: datetime | None = Field(default=None, sa_type=TimestampType)
