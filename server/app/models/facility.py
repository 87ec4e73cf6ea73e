from datetime import datetime
from decimal import Decimal

from sqlalchemy import JSON, Index
from sqlmodel import Field

from app.core.clock import get_current_time
from app.models.base import TABLE_OPTIONS, EditableModel, FacilityScopedModel, SyncedModel
from app.models.columns import IdType, TimestampType, create_enum_type
from app.models.enums import Role

DEFAULT_TIME_ZONE = "Asia/Kolkata"
DEFAULT_CHANNELS = {"whatsapp": False, "sms": True, "push": False}


class Facility(EditableModel, SyncedModel, table=True):
    __tablename__ = "facilities"
    __table_args__ = TABLE_OPTIONS

    name: str = Field(max_length=80)
    place: str = Field(max_length=80)
    rate_per_kg: Decimal = Field(max_digits=7, decimal_places=2)
    previous_rate_per_kg: Decimal | None = Field(default=None, max_digits=7, decimal_places=2)
    # Every rate that an owner has set, for the facility or for a customer.
    issued_rates: list[str] = Field(default_factory=list, sa_type=JSON)
    currency: str = Field(max_length=3)
    time_zone: str = Field(default=DEFAULT_TIME_ZONE, max_length=64)
    channels: dict[str, bool] = Field(default_factory=DEFAULT_CHANNELS.copy, sa_type=JSON)
    # Maps a stage to the owner's text. A stage without an entry uses the default template.
    templates: dict[str, str] = Field(default_factory=dict, sa_type=JSON)
    staff_can_take_payments: bool = False
    upi_id: str | None = Field(default=None, max_length=100)


class Member(FacilityScopedModel, table=True):
    __tablename__ = "members"
    __table_args__ = (Index(None, "facility_id", "change_sequence"), TABLE_OPTIONS)

    # Null while the invite is pending; set at the number's first sign-in.
    auth_user_id: str | None = Field(default=None, sa_type=IdType)
    phone: str | None = Field(max_length=16, index=True)
    # Empty for a customer, whose name is on the customer row.
    name: str = Field(max_length=80)
    role: Role = Field(sa_type=create_enum_type(Role))
    # Not a foreign key: a member outlives its purged customer.
    customer_id: str | None = Field(default=None, sa_type=IdType, index=True)
    active: bool = True
    # A device that signed in before this time cannot switch to this member.
    sessions_revoked_at: datetime | None = Field(default=None, sa_type=TimestampType)
    created_at: datetime = Field(default_factory=get_current_time, sa_type=TimestampType)
