from fastapi import APIRouter, Request, status

from app.accounts.dependencies import CallerDep
from app.accounts.memberships import link_memberships
from app.accounts.otp import send_otp_code
from app.accounts.schemas import (
    CodeRequest,
    CodeResponse,
    Membership,
    SessionResponse,
    SwitchRequest,
    VerifyRequest,
)
from app.accounts.sessions import end_device_sessions, sign_in, switch_session
from app.core.client_address import get_client_address
from app.core.dependencies import ContextDep, SessionDep
from app.operations.concurrency_limits import limit_concurrency

# Each one waits for the SMS gateway.
MAX_CONCURRENT_CODE_REQUESTS = 8

router = APIRouter(prefix="/auth", tags=["accounts"])


@router.post("/code", dependencies=[limit_concurrency(MAX_CONCURRENT_CODE_REQUESTS)])
def request_code(
    body: CodeRequest, request: Request, session: SessionDep, context: ContextDep
) -> CodeResponse:
    """Send a sign-in code by SMS. The response does not reveal whether the number is known."""
    return send_otp_code(
        session, context, phone=body.phone, client_address=get_client_address(request)
    )


@router.post("/verify")
def verify_code(body: VerifyRequest, session: SessionDep, context: ContextDep) -> SessionResponse:
    """Exchange a code for a token. After 403 `not_invited` the code is still valid."""
    return sign_in(session, context.settings, body)


@router.post("/switch")
def switch_membership(
    body: SwitchRequest, caller: CallerDep, session: SessionDep, context: ContextDep
) -> SessionResponse:
    """Issue a token for another membership. The current token stays valid, so a retry is safe."""
    return switch_session(session, context.settings, caller.auth_session, body.member_id)


@router.get("/memberships")
def list_memberships(caller: CallerDep, session: SessionDep) -> list[Membership]:
    return link_memberships(session, caller.auth_session.phone)


@router.post("/sign-out", status_code=status.HTTP_204_NO_CONTENT)
def sign_out(caller: CallerDep, session: SessionDep) -> None:
    """End every session that the caller's number has on this device."""
    end_device_sessions(session, caller.auth_session)
