"""The WebSocket that tells devices when there is something to pull."""

import asyncio
import logging
from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass, field

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy import Engine
from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import col, select

from app.accounts.dependencies import AuthenticationError, authenticate_token
from app.accounts.sessions import match_valid_session
from app.core.database import open_session
from app.core.dependencies import AppContext, ContextDep
from app.core.schemas import ApiModel
from app.models.account import AuthSession
from app.models.facility import Member
from app.models.sync import FacilityCounter

POLL_INTERVAL_SECONDS = 1
AUTHENTICATION_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


class AuthenticationMessage(ApiModel):
    token: str


@dataclass(eq=False)
class Subscription:
    auth_session_id: str
    # None once the session has ended.
    change_sequence: int | None
    changed: asyncio.Event = field(default_factory=asyncio.Event)


def read_change_sequences(engine: Engine, auth_session_ids: Collection[str]) -> dict[str, int]:
    """Map each session that is still valid to its facility's change sequence."""
    statement = (
        select(AuthSession.id, FacilityCounter.change_sequence)
        .join(Member, col(Member.id) == AuthSession.member_id)
        .join(FacilityCounter, col(FacilityCounter.facility_id) == Member.facility_id)
        .where(
            col(AuthSession.id).in_(auth_session_ids),
            match_valid_session(),
            Member.active,
        )
    )
    with open_session(engine) as session:
        return dict(session.exec(statement).all())


async def update_subscriptions(engine: Engine, subscriptions: list[Subscription]) -> None:
    auth_session_ids = {subscription.auth_session_id for subscription in subscriptions}
    sequences = await run_in_threadpool(read_change_sequences, engine, auth_session_ids)
    for subscription in subscriptions:
        change_sequence = sequences.get(subscription.auth_session_id)
        if change_sequence != subscription.change_sequence:
            subscription.change_sequence = change_sequence
            subscription.changed.set()


async def poll_change_sequences(engine: Engine, subscriptions: set[Subscription]) -> None:
    """Serve all sockets of this worker with one query an interval, so workers need no broker."""
    while True:
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
        try:
            if subscriptions:
                await update_subscriptions(engine, list(subscriptions))
        except SQLAlchemyError as error:
            logger.warning("Polling the change sequences failed: %s", error)


@asynccontextmanager
async def run_poller(app: FastAPI) -> AsyncIterator[dict[str, set[Subscription]]]:
    subscriptions: set[Subscription] = set()
    poller = asyncio.create_task(poll_change_sequences(app.state.context.engine, subscriptions))
    yield {"subscriptions": subscriptions}
    poller.cancel()


def create_subscription(context: AppContext, token: str) -> Subscription:
    with open_session(context.engine) as session:
        caller = authenticate_token(session, context.settings, token)
        counter = session.get_one(FacilityCounter, caller.member.facility_id)
        return Subscription(caller.auth_session.id, counter.change_sequence)


async def authenticate_socket(websocket: WebSocket, context: AppContext) -> Subscription | None:
    """Read the token from the first message, because a URL would be logged."""
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            return None
        token = AuthenticationMessage.model_validate_json(message.get("text") or "").token
        return await run_in_threadpool(create_subscription, context, token)
    except (TimeoutError, ValidationError, AuthenticationError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return None


async def send_change_sequences(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while subscription.change_sequence is not None:
            subscription.changed.clear()
            await websocket.send_json({"changeSequence": subscription.change_sequence})
            await subscription.changed.wait()
        await websocket.close(status.WS_1008_POLICY_VIOLATION)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


router = APIRouter(lifespan=run_poller)


@router.websocket("/live")
async def signal_changes(websocket: WebSocket, context: ContextDep) -> None:
    await websocket.accept()
    subscription = await authenticate_socket(websocket, context)
    if subscription is None:
        return
    subscriptions: set[Subscription] = websocket.state.subscriptions
    subscriptions.add(subscription)
    sender = asyncio.create_task(send_change_sequences(websocket, subscription))
    try:
        await wait_for_disconnect(websocket)
    finally:
        sender.cancel()
        subscriptions.discard(subscription)
