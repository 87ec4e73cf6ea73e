from asyncio import Semaphore
from collections.abc import AsyncIterator
from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy import Engine
from sqlmodel import Session

from app.core.database import open_session
from app.core.settings import Settings
from app.gateways.protocols import Gateways

# Below the thread pool's 40 threads and the engine's 50 connections. With no bound, a burst fills
# the threads with requests that wait for a connection, while those that hold one wait for a thread.
MAX_CONCURRENT_REQUEST_SESSIONS = 32


@dataclass(frozen=True)
class AppContext:
    """The process-wide objects that request handlers and jobs share."""

    settings: Settings
    gateways: Gateways
    engine: Engine
    session_semaphore: Semaphore = field(
        default_factory=lambda: Semaphore(MAX_CONCURRENT_REQUEST_SESSIONS)
    )


async def get_app_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_app_context)]


async def get_session(context: ContextDep) -> AsyncIterator[Session]:
    """Yield the request's session. Whatever the handler does not commit is rolled back."""
    async with context.session_semaphore:
        session = open_session(context.engine)
        try:
            yield session
        finally:
            await run_in_threadpool(session.close)


SessionDep = Annotated[Session, Depends(get_session, scope="function")]
