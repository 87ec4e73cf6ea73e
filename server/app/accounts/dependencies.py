from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, status
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import Session, select

from app.accounts.tokens import decode_session_id
from app.core.clock import get_current_time
from app.core.dependencies import ContextDep, SessionDep
from app.core.errors import ApiError, ErrorCode
from app.core.settings import Settings
from app.models.account import AuthSession
from app.models.facility import Member

bearer_scheme = HTTPBearer(auto_error=False)
CredentialsDep = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


@dataclass(frozen=True)
class Caller:
    auth_session: AuthSession
    member: Member


class AuthenticationError(ApiError):
    def __init__(self, error_code: ErrorCode, detail: str) -> None:
        super().__init__(
            status.HTTP_401_UNAUTHORIZED, error_code, detail, {"WWW-Authenticate": "Bearer"}
        )


def authenticate_token(session: Session, settings: Settings, token: str) -> Caller:
    session_id = decode_session_id(token, settings.token_secret)
    if session_id is None:
        raise AuthenticationError(ErrorCode.SESSION_EXPIRED, "token is invalid or expired")
    row = session.exec(
        select(AuthSession, Member).join(Member).where(AuthSession.id == session_id)
    ).first()
    if row is None:
        raise AuthenticationError(ErrorCode.SESSION_EXPIRED, "token names no member session")
    auth_session, member = row
    if not member.active:
        raise AuthenticationError(ErrorCode.MEMBER_REMOVED, "member is not active")
    if auth_session.revoked_at is not None:
        raise AuthenticationError(ErrorCode.SESSION_REVOKED, "session was revoked by an owner")
    if auth_session.expires_at <= get_current_time():
        raise AuthenticationError(ErrorCode.SESSION_EXPIRED, "session has expired")
    return Caller(auth_session, member)


def get_caller(credentials: CredentialsDep, session: SessionDep, context: ContextDep) -> Caller:
    if credentials is None:
        raise AuthenticationError(ErrorCode.SESSION_EXPIRED, "Authorization header is missing")
    return authenticate_token(session, context.settings, credentials.credentials)


CallerDep = Annotated[Caller, Depends(get_caller)]
