from datetime import timedelta

from fastapi import status
from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, col, select

from app.accounts.device_suffixes import assign_device_suffix
from app.accounts.memberships import is_phone_invited, link_memberships
from app.accounts.otp import check_otp_code
from app.accounts.schemas import Membership, SessionResponse, VerifyRequest
from app.accounts.tokens import encode_token
from app.core.clock import get_current_time
from app.core.errors import ApiError, ErrorCode
from app.core.settings import Settings
from app.models.account import AuthSession
from app.models.enums import Role
from app.models.facility import Member
from app.sync.counter import lock_facility

NEW_OWNER_SESSION_LIFETIME = timedelta(days=1)


class NotInvitedError(ApiError):
    def __init__(self) -> None:
        super().__init__(status.HTTP_403_FORBIDDEN, ErrorCode.NOT_INVITED, "phone has no invite")


def match_valid_session() -> ColumnElement[bool]:
    return and_(col(AuthSession.revoked_at).is_(None), AuthSession.expires_at > get_current_time())


def sign_in(session: Session, settings: Settings, request: VerifyRequest) -> SessionResponse:
    challenge = check_otp_code(session, settings, phone=request.phone, otp_code=request.otp_code)
    if not request.is_new_owner and not is_phone_invited(session, request.phone):
        raise NotInvitedError
    session.delete(challenge)
    session.commit()

    memberships = link_memberships(session, request.phone)
    memberless_session = AuthSession(
        phone=request.phone,
        device_id=request.device_id,
        member_id=None,
        expires_at=get_current_time() + NEW_OWNER_SESSION_LIFETIME,
    )
    if request.is_new_owner:
        session.add(memberless_session)
        session.commit()
        return SessionResponse(
            token=encode_token(memberless_session, settings.token_secret),
            member=None,
            memberships=memberships,
            device_suffix=None,
        )
    if not memberships:
        raise NotInvitedError
    return open_member_session(session, settings, memberless_session, memberships[0], memberships)


def switch_session(
    session: Session, settings: Settings, source_session: AuthSession, member_id: str
) -> SessionResponse:
    memberships = link_memberships(session, source_session.phone)
    for membership in memberships:
        if membership.id == member_id:
            return open_member_session(session, settings, source_session, membership, memberships)
    raise ApiError(
        status.HTTP_404_NOT_FOUND, ErrorCode.NOT_FOUND, "memberId is not a membership of the caller"
    )


def open_member_session(
    session: Session,
    settings: Settings,
    source_session: AuthSession,
    membership: Membership,
    memberships: list[Membership],
) -> SessionResponse:
    """Extend the sign-in behind `source_session` to `membership`."""
    # An owner's revocation takes the same lock, so it cannot miss a session that is being created.
    lock_facility(session, membership.facility_id)
    member = session.get_one(Member, membership.id, populate_existing=True)
    auth_session = find_member_session(session, source_session, member)
    if auth_session is None:
        auth_session = create_member_session(settings, source_session, member)
        session.add(auth_session)
    device_suffix = None
    if member.role != Role.CUSTOMER:
        device_suffix = assign_device_suffix(
            session, facility_id=member.facility_id, device_id=auth_session.device_id
        )
    session.commit()
    return SessionResponse(
        token=encode_token(auth_session, settings.token_secret),
        member=membership,
        memberships=memberships,
        device_suffix=device_suffix,
    )


def find_member_session(
    session: Session, source_session: AuthSession, member: Member
) -> AuthSession | None:
    """Return the valid session that the same sign-in already has for `member`."""
    return session.exec(
        select(AuthSession).where(
            AuthSession.member_id == member.id,
            AuthSession.device_id == source_session.device_id,
            AuthSession.authenticated_at == source_session.authenticated_at,
            match_valid_session(),
        )
    ).first()


def create_member_session(
    settings: Settings, source_session: AuthSession, member: Member
) -> AuthSession:
    authenticated_at = source_session.authenticated_at
    if member.sessions_revoked_at is not None and authenticated_at <= member.sessions_revoked_at:
        raise ApiError(
            status.HTTP_403_FORBIDDEN,
            ErrorCode.SIGN_IN_REQUIRED,
            "the member's sessions were revoked after this device signed in",
        )
    return AuthSession(
        phone=source_session.phone,
        device_id=source_session.device_id,
        member_id=member.id,
        authenticated_at=authenticated_at,
        expires_at=authenticated_at + timedelta(days=settings.session_lifetime_days),
    )


def end_device_sessions(session: Session, auth_session: AuthSession) -> None:
    """Expire the sessions instead of deleting them, because they record the last sync."""
    now = get_current_time()
    device_sessions = session.exec(
        select(AuthSession).where(
            AuthSession.phone == auth_session.phone,
            AuthSession.device_id == auth_session.device_id,
            AuthSession.expires_at > now,
        )
    )
    for device_session in device_sessions:
        device_session.expires_at = now
    session.commit()


def revoke_member_sessions(
    session: Session, member: Member, *, kept_session_id: str | None = None
) -> None:
    """Make the member's devices sign in again. The caller holds the facility's lock."""
    member.sessions_revoked_at = get_current_time()
    for auth_session in session.exec(select(AuthSession).where(AuthSession.member_id == member.id)):
        if auth_session.revoked_at is None and auth_session.id != kept_session_id:
            auth_session.revoked_at = member.sessions_revoked_at
