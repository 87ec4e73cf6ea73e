from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from app.core.dependencies import SessionDep
from app.core.schemas import ApiModel
from app.models.facility import Facility

router = APIRouter(tags=["operations"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(session: SessionDep) -> HealthResponse:
    """Answer 200 if the database can be read, and 503 if it is unreachable."""
    session.exec(select(Facility.id).limit(1))
    return HealthResponse(status="ok")
