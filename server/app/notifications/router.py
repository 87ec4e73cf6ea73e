from typing import Annotated

from fastapi import APIRouter, Path, status

from app.accounts.dependencies import CallerDep
from app.core.dependencies import ContextDep, SessionDep
from app.core.errors import ApiError, ErrorCode
from app.core.field_types import EntityId
from app.notifications.push import (
    acknowledge_inbox_message,
    delete_registration,
    list_inbox_messages,
)
from app.notifications.schemas import PushMessage, PushRegistrationRequest
from app.notifications.webhooks import router as webhooks_router

router = APIRouter(tags=["notifications"])
router.include_router(webhooks_router)


@router.post("/push/registrations", status_code=status.HTTP_204_NO_CONTENT)
def create_push_registration(
    request: PushRegistrationRequest, caller: CallerDep, session: SessionDep, context: ContextDep
) -> None:
    """Make the caller's device a recipient of pushes until its session ends."""
    if context.gateways.push is None:
        raise ApiError(
            status.HTTP_503_SERVICE_UNAVAILABLE,
            ErrorCode.SERVICE_UNAVAILABLE,
            "server has no push transport",
        )
    context.gateways.push.register(
        request.token, session=session, auth_session_id=caller.auth_session.id
    )


@router.delete("/push/registrations", status_code=status.HTTP_204_NO_CONTENT)
def delete_push_registration(caller: CallerDep, session: SessionDep) -> None:
    """Stop pushes to the caller's device."""
    delete_registration(session, auth_session_id=caller.auth_session.id)
    session.commit()


@router.get("/push/messages")
def list_push_messages(caller: CallerDep, session: SessionDep) -> list[PushMessage]:
    """Return the caller's unacknowledged, unexpired pushes, oldest first."""
    return list_inbox_messages(session, member_id=caller.member.id)


@router.post("/push/messages/{messageId}/acknowledgement", status_code=status.HTTP_204_NO_CONTENT)
def acknowledge_push_message(
    message_id: Annotated[EntityId, Path(alias="messageId")], caller: CallerDep, session: SessionDep
) -> None:
    """Record that the device displayed the push. An id outside the caller's inbox is ignored."""
    acknowledge_inbox_message(session, member_id=caller.member.id, message_id=message_id)
    session.commit()
