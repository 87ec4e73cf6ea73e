from fastapi import status
from sqlmodel import Session

from app.core.errors import ApiError, ErrorCode
from app.facilities.schemas import CreateFacilityRequest
from app.models.account import AuthSession
from app.models.enums import Role
from app.models.facility import Facility, Member
from app.models.sync import FacilityCounter
from app.sync.counter import lock_facility

DEFAULT_OWNER_NAME = "Owner"


def insert_facility(session: Session, request: CreateFacilityRequest, owner_phone: str) -> Member:
    """Add a facility with its counter and its first owner. Return the owner."""
    facility = Facility(**request.model_dump(exclude={"owner_name"}))
    owner = Member(
        facility_id=facility.id,
        phone=owner_phone,
        name=request.owner_name or DEFAULT_OWNER_NAME,
        role=Role.OWNER,
    )
    counter = FacilityCounter(facility_id=facility.id)
    counter.stamp_row(facility)
    counter.stamp_row(owner)
    session.add(facility)
    session.flush()
    session.add_all([counter, owner])
    session.flush()
    return owner


def update_unused_facility(session: Session, request: CreateFacilityRequest, owner: Member) -> None:
    """Apply what the user corrected before a retry, unless the facility has changed since."""
    counter = lock_facility(session, owner.facility_id)
    facility = session.get_one(Facility, owner.facility_id)
    latest_sequences = (counter.change_sequence - 1, counter.change_sequence)
    if (facility.change_sequence, owner.change_sequence) != latest_sequences:
        return
    if facility.field_updated_at:
        return
    facility.sqlmodel_update(request.model_dump(exclude={"owner_name"}))
    owner.name = request.owner_name or owner.name
    counter.stamp_row(facility)
    counter.stamp_row(owner)


def set_up_facility(
    session: Session, auth_session: AuthSession, request: CreateFacilityRequest
) -> Member:
    """Create the one facility that a new owner's session may create. Return its owner."""
    if auth_session.member_id is not None:
        raise ApiError(
            status.HTTP_403_FORBIDDEN,
            ErrorCode.FORBIDDEN,
            "token must come from a sign-in with isNewOwner",
        )
    session.refresh(auth_session, with_for_update=True)
    if auth_session.created_owner_id is None:
        owner = insert_facility(session, request, auth_session.phone)
        auth_session.created_owner_id = owner.id
    else:
        owner = session.get_one(Member, auth_session.created_owner_id)
        update_unused_facility(session, request, owner)
    session.commit()
    return owner
