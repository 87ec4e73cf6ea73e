from typing import Annotated

from fastapi import APIRouter, Path, status

from app.accounts.dependencies import AuthSessionDep, OwnerDep
from app.accounts.otp import require_allowed_country
from app.accounts.schemas import SessionResponse
from app.accounts.sessions import switch_session
from app.core.dependencies import ContextDep, SessionDep
from app.core.field_types import EntityId
from app.facilities import members
from app.facilities.schemas import (
    CreateFacilityRequest,
    InviteMemberRequest,
    StaffMember,
    UpdateMemberRequest,
)
from app.facilities.service import set_up_facility

router = APIRouter(tags=["facilities"])

MemberIdPath = Annotated[EntityId, Path(alias="memberId")]


@router.post("/facilities")
def create_facility(
    body: CreateFacilityRequest,
    auth_session: AuthSessionDep,
    session: SessionDep,
    context: ContextDep,
) -> SessionResponse:
    """Create a facility with a new owner's token. A repeat returns the same facility."""
    owner = set_up_facility(session, auth_session, body)
    return switch_session(session, context.settings, auth_session, owner.id)


@router.get("/members")
def list_members(caller: OwnerDep, session: SessionDep) -> list[StaffMember]:
    return members.list_staff_members(session, caller.member.facility_id)


@router.post("/members", status_code=status.HTTP_201_CREATED)
def invite_member(
    body: InviteMemberRequest, caller: OwnerDep, session: SessionDep, context: ContextDep
) -> StaffMember:
    """Invite a number. A member who was removed is reactivated with the same id."""
    require_allowed_country(context.settings, body.phone)
    return members.invite_member(session, caller, body)


@router.patch("/members/{memberId}")
def update_member(
    member_id: MemberIdPath, body: UpdateMemberRequest, caller: OwnerDep, session: SessionDep
) -> StaffMember:
    return members.update_member(session, caller, member_id, body)


@router.delete("/members/{memberId}", status_code=status.HTTP_204_NO_CONTENT)
def remove_member(member_id: MemberIdPath, caller: OwnerDep, session: SessionDep) -> None:
    members.remove_member(session, caller, member_id)


@router.post("/members/{memberId}/sign-out", status_code=status.HTTP_204_NO_CONTENT)
def sign_out_member(member_id: MemberIdPath, caller: OwnerDep, session: SessionDep) -> None:
    """Revoke the member's sessions, except the one that makes this request."""
    members.sign_out_member(session, caller, member_id)
