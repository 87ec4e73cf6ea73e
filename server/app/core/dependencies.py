from collections.abc import Iterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import Engine
from sqlmodel import Session

from app.core.database import open_session
from app.core.settings import Settings
from app.gateways.protocols import Gateways


@dataclass(frozen=True)
class AppContext:
    """The process-wide objects that request handlers and jobs share."""

    settings: Settings
    gateways: Gateways
    engine: Engine


async def get_app_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_app_context)]


def get_session(context: ContextDep) -> Iterator[Session]:
    """Yield the request's session. Whatever the handler does not commit is rolled back."""
    with open_session(context.engine) as session:
        yield session


SessionDep = Annotated[Session, Depends(get_session, scope="function")]
