from fastapi import APIRouter

from app.accounts.dependencies import CallerDep
from app.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push")
def push_items(request: PushRequest, caller: CallerDep) -> PushResponse:
    raise NotImplementedError


@router.get("/pull")
def pull_changes(caller: CallerDep, since: str | None = None) -> PullResponse:
    raise NotImplementedError
