from datetime import timedelta

from fastapi import APIRouter, Response
from sqlmodel import Session

from app.accounts.dependencies import Caller, CallerDep
from app.core.clock import get_current_time
from app.core.dependencies import ContextDep, SessionDep
from app.models.enums import Role
from app.notifications.channels import get_available_channels
from app.sync.live import router as live_router
from app.sync.pull import PullPage
from app.sync.push import apply_push
from app.sync.schemas import PullResponse, PushRequest, PushResponse

# A device without changes polls every minute, which must not cost a write each time.
LAST_SYNC_RESOLUTION = timedelta(minutes=5)

router = APIRouter(prefix="/sync", tags=["sync"])
router.include_router(live_router)


def is_last_sync_stale(caller: Caller) -> bool:
    last_synced_at = caller.auth_session.last_synced_at
    return last_synced_at is None or get_current_time() - last_synced_at > LAST_SYNC_RESOLUTION


def commit_sync(session: Session, caller: Caller) -> None:
    caller.auth_session.last_synced_at = get_current_time()
    session.commit()


@router.post("/push")
def push_items(
    request: PushRequest, caller: CallerDep, session: SessionDep, context: ContextDep
) -> PushResponse:
    response = apply_push(session, gateways=context.gateways, member=caller.member, request=request)
    commit_sync(session, caller)
    return response


@router.get("/pull", response_model=PullResponse)
def pull_changes(
    caller: CallerDep, session: SessionDep, context: ContextDep, since: str | None = None
) -> Response:
    page = PullPage(session, caller.member, since)
    body = page.read_response_body(get_available_channels(context.gateways))
    # Only the Staff screen shows the last sync, so a customer's pull writes nothing.
    if caller.member.role != Role.CUSTOMER and (not page.is_empty or is_last_sync_stale(caller)):
        commit_sync(session, caller)
    return Response(body, media_type="application/json")
