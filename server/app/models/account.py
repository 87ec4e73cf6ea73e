from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from app.core.clock import get_current_time
from app.models.base import TABLE_OPTIONS, generate_id
from app.models.columns import IdType, TimestampType


class AuthSession(SQLModel, table=True):
    """One sign-in of one device. A token names its session, which every call checks."""

    __tablename__ = "auth_sessions"
    __table_args__ = TABLE_OPTIONS

    id: str = Field(default_factory=generate_id, primary_key=True, sa_type=IdType)
    phone: str = Field(max_length=16, index=True)
    device_id: str = Field(max_length=128)
    # Null for a new owner, whose token is valid only for creating a facility.
    member_id: str | None = Field(foreign_key="members.id", sa_type=IdType, index=True)
    # Set once a new owner's session has created its facility, so that a retry creates no other.
    created_owner_id: str | None = Field(default=None, sa_type=IdType)
    # When the device entered its code. A switch of membership copies it.
    authenticated_at: datetime = Field(default_factory=get_current_time, sa_type=TimestampType)
    created_at: datetime = Field(default_factory=get_current_time, sa_type=TimestampType)
    expires_at: datetime = Field(sa_type=TimestampType)
    revoked_at: datetime | None = Field(default=None, sa_type=TimestampType)
    last_synced_at: datetime | None = Field(default=None, sa_type=TimestampType)


class OtpChallenge(SQLModel, table=True):
    """The latest sign-in code of a phone number."""

    __tablename__ = "otp_challenges"
    __table_args__ = TABLE_OPTIONS

    phone: str = Field(primary_key=True, max_length=16)
    code_hash: str = Field(max_length=128)
    failure_count: int
    expires_at: datetime = Field(sa_type=TimestampType)


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counters"
    __table_args__ = TABLE_OPTIONS

    key: str = Field(primary_key=True, max_length=64)
    event_count: int
    expires_at: datetime = Field(sa_type=TimestampType)


class DeviceSuffix(SQLModel, table=True):
    """The letters that keep one device's offline lot codes distinct within a facility."""

    __tablename__ = "device_suffixes"
    __table_args__ = (UniqueConstraint("facility_id", "suffix"), TABLE_OPTIONS)

    facility_id: str = Field(primary_key=True, foreign_key="facilities.id", sa_type=IdType)
    device_id: str = Field(primary_key=True, max_length=128)
    suffix: str = Field(max_length=4)
