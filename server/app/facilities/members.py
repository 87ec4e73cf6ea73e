"""An owner's administration of the facility's owners and staff."""

from fastapi import status
from sqlmodel import Session, col, func, select
from sqlmodel.sql.expression import SelectOfScalar

from app.accounts.dependencies import Caller, require_owner
from app.accounts.sessions import revoke_member_sessions
from app.core.errors import ApiError, ErrorCode
from app.facilities.schemas import InviteMemberRequest, StaffMember, UpdateMemberRequest
from app.models.account import AuthSession
from app.models.enums import Role
from app.models.facility import Member
from app.models.sync import FacilityCounter
from app.sync.counter import lock_facility


def select_staff(facility_id: str) -> SelectOfScalar[Member]:
    return select(Member).where(Member.facility_id == facility_id, Member.role != Role.CUSTOMER)


def describe_member(session: Session, member: Member) -> StaffMember:
    last_synced_at = session.exec(
        select(func.max(AuthSession.last_synced_at)).where(AuthSession.member_id == member.id)
    ).one()
    return StaffMember(
        id=member.id,
        name=member.name,
        phone=member.phone,
        role=member.role,
        status="pending" if member.auth_user_id is None else "active",
        last_synced_at=last_synced_at,
    )


def list_staff_members(session: Session, facility_id: str) -> list[StaffMember]:
    members = session.exec(
        select_staff(facility_id).where(Member.active).order_by(col(Member.created_at))
    )
    return [describe_member(session, member) for member in members.all()]


def lock_facility_as_owner(session: Session, caller: Caller) -> FacilityCounter:
    """Take the lock, then confirm that no other owner demoted the caller in the meantime."""
    counter = lock_facility(session, caller.member.facility_id)
    session.refresh(caller.member)
    require_owner(caller.member)
    return counter


def get_staff_member(session: Session, facility_id: str, member_id: str) -> Member:
    member = session.exec(
        select_staff(facility_id).where(Member.id == member_id, Member.active)
    ).first()
    if member is None:
        raise ApiError(
            status.HTTP_404_NOT_FOUND,
            ErrorCode.NOT_FOUND,
            f"facility has no owner or staff member with id {member_id}",
        )
    return member


def require_another_owner(session: Session, member: Member) -> None:
    """A pending owner does not count, because the invited number may be mistyped."""
    other_owners = select_staff(member.facility_id).where(
        Member.id != member.id,
        Member.role == Role.OWNER,
        Member.active,
        col(Member.auth_user_id).is_not(None),
    )
    if session.exec(other_owners).first() is None:
        raise ApiError(
            status.HTTP_409_CONFLICT,
            ErrorCode.LAST_OWNER,
            "facility must keep an owner who has signed in",
        )


def invite_member(session: Session, caller: Caller, request: InviteMemberRequest) -> StaffMember:
    counter = lock_facility_as_owner(session, caller)
    member = session.exec(
        select_staff(counter.facility_id).where(Member.phone == request.phone)
    ).first()
    if member is None:
        member = Member(facility_id=counter.facility_id, **request.model_dump())
    elif member.active:
        raise ApiError(
            status.HTTP_409_CONFLICT, ErrorCode.MEMBER_EXISTS, "phone already belongs to a member"
        )
    else:
        member.sqlmodel_update(request.model_dump(), update={"active": True, "auth_user_id": None})
    counter.stamp_row(member)
    session.add(member)
    session.commit()
    return describe_member(session, member)


def update_member(
    session: Session, caller: Caller, member_id: str, request: UpdateMemberRequest
) -> StaffMember:
    counter = lock_facility_as_owner(session, caller)
    member = get_staff_member(session, counter.facility_id, member_id)
    if request.role == Role.STAFF:
        require_another_owner(session, member)
    member.sqlmodel_update(request.model_dump(exclude_none=True))
    counter.stamp_row(member)
    session.commit()
    return describe_member(session, member)


def remove_member(session: Session, caller: Caller, member_id: str) -> None:
    counter = lock_facility_as_owner(session, caller)
    member = get_staff_member(session, counter.facility_id, member_id)
    require_another_owner(session, member)
    member.active = False
    # Otherwise a later invite would make the old tokens valid again.
    revoke_member_sessions(session, member)
    counter.stamp_row(member)
    session.commit()


def sign_out_member(session: Session, caller: Caller, member_id: str) -> None:
    counter = lock_facility_as_owner(session, caller)
    phone = get_staff_member(session, counter.facility_id, member_id).phone
    # The lost device also has access to any customer record here with the same number.
    members = session.exec(
        select(Member).where(Member.facility_id == counter.facility_id, Member.phone == phone)
    )
    for member in members.all():
        revoke_member_sessions(session, member, kept_session_id=caller.auth_session.id)
    session.commit()
