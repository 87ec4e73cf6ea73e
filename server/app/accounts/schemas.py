from pydantic import Field

from app.core.field_types import EntityId, Phone
from app.core.schemas import ApiModel
from app.models.enums import Role


class CodeRequest(ApiModel):
    phone: Phone


class CodeResponse(ApiModel):
    expires_in_seconds: int
    resend_after_seconds: int


class VerifyRequest(ApiModel):
    phone: Phone
    otp_code: str = Field(pattern=r"^[0-9]{6}$")
    device_id: str = Field(pattern=r"^[ -~]+$", max_length=128)
    is_new_owner: bool = Field(default=False, description="The user chose to set up a facility.")


class SwitchRequest(ApiModel):
    member_id: EntityId


class Membership(ApiModel):
    id: str
    facility_id: str
    facility_name: str
    facility_place: str
    auth_user_id: str
    name: str
    phone: str
    role: Role
    customer_id: str | None
    active: bool


class SessionResponse(ApiModel):
    token: str
    member: Membership | None = Field(
        description="The token's membership. Null until a new owner has created a facility."
    )
    memberships: list[Membership] = Field(description="Owner first, then staff, then customer.")
    device_suffix: str | None = Field(
        description="Ends the lot codes that this device creates. Null unless owner or staff."
    )
