from typing import Literal

from app.core.field_types import CurrencyCode, Name, Phone, RatePerKg, Timestamp, TimeZoneName
from app.core.schemas import ApiModel
from app.models.enums import Role
from app.models.facility import DEFAULT_TIME_ZONE

StaffRole = Literal[Role.OWNER, Role.STAFF]


class CreateFacilityRequest(ApiModel):
    name: Name
    place: Name
    rate_per_kg: RatePerKg
    currency: CurrencyCode
    owner_name: Name | None = None
    time_zone: TimeZoneName = DEFAULT_TIME_ZONE


class InviteMemberRequest(ApiModel):
    name: Name
    phone: Phone
    role: StaffRole


class UpdateMemberRequest(ApiModel):
    name: Name | None = None
    role: StaffRole | None = None


class StaffMember(ApiModel):
    """An owner or staff member, as an owner sees them."""

    id: str
    name: str
    phone: str
    role: StaffRole
    status: Literal["pending", "active"]
    last_synced_at: Timestamp | None
