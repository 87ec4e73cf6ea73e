from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, status
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from app.accounts.tokens import decode_session_id
from app.core.clock import get_current_time
from app.core.dependencies import ContextDep, SessionDep
from app.core.errors import ApiError, ErrorCode
from app.core.settings import Settings
from app.models.account import AuthSession
from app.models.enums import Role
from app.models.facility import Member

bearer_scheme = HTTPBearer(auto_error=False)
CredentialsDep = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]

# Built once, because every request runs it.
SELECT_SESSION = (
    select(AuthSession, Member)
    .outerjoin(Member)
    .where(col(AuthSession.id) == bindparam("session_id"))
)


@dataclass(frozen=True)
class Caller:
    auth_session: AuthSession
    member: Member


class AuthenticationError(ApiError):
    def __init__(self, error_code: ErrorCode, detail: str) -> None:
        super().__init__(
            status.HTTP_401_UNAUTHORIZED, error_code, detail, {"WWW-Authenticate": "Bearer"}
        )


class InvalidTokenError(AuthenticationError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.SESSION_EXPIRED, "bearer token is missing, invalid or expired")


def load_valid_session(
    session: Session, settings: Settings, token: str
) -> tuple[AuthSession, Member | None]:
    session_id = decode_session_id(token, settings.token_secret)
    if session_id is None:
        raise InvalidTokenError
    row = session.exec(SELECT_SESSION, params={"session_id": session_id}).first()
    if row is None:
        raise InvalidTokenError
    auth_session, member = row
    if member is not None and not member.active:
        raise AuthenticationError(ErrorCode.MEMBER_REMOVED, "member is not active")
    if auth_session.revoked_at is not None:
        raise AuthenticationError(ErrorCode.SESSION_REVOKED, "session was revoked by an owner")
    if auth_session.expires_at <= get_current_time():
        raise InvalidTokenError
    return auth_session, member


def authenticate_token(session: Session, settings: Settings, token: str) -> Caller:
    auth_session, member = load_valid_session(session, settings, token)
    if member is None:
        raise AuthenticationError(ErrorCode.SESSION_EXPIRED, "token belongs to no member")
    return Caller(auth_session, member)


def require_owner(member: Member) -> None:
    if member.role != Role.OWNER or not member.active:
        raise ApiError(status.HTTP_403_FORBIDDEN, ErrorCode.FORBIDDEN, "caller must be an owner")


async def get_bearer_token(credentials: CredentialsDep) -> str:
    if credentials is None:
        raise InvalidTokenError
    return credentials.credentials


TokenDep = Annotated[str, Depends(get_bearer_token)]


def get_auth_session(token: TokenDep, session: SessionDep, context: ContextDep) -> AuthSession:
    """Accept a member's token or a new owner's."""
    auth_session, _ = load_valid_session(session, context.settings, token)
    return auth_session


def get_caller(token: TokenDep, session: SessionDep, context: ContextDep) -> Caller:
    return authenticate_token(session, context.settings, token)


AuthSessionDep = Annotated[AuthSession, Depends(get_auth_session)]
CallerDep = Annotated[Caller, Depends(get_caller)]


async def get_owner(caller: CallerDep) -> Caller:
    require_owner(caller.member)
    return caller


OwnerDep = Annotated[Caller, Depends(get_owner)]
