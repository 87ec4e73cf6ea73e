"""The server of `test/simulation`: the real application, with the test's clock and ids."""

from collections.abc import Awaitable, Callable
from datetime import UTC, datetime
from decimal import Decimal
from random import Random
from types import SimpleNamespace
from unittest.mock import patch
from uuid import UUID

from fastapi import APIRouter, FastAPI, Request, Response
from passlib.hash import pbkdf2_sha256
from pydantic.alias_generators import to_camel
from sqlmodel import SQLModel, col, update

from app.core.clock import get_current_time
from app.core.dependencies import ContextDep, SessionDep
from app.core.schemas import ApiModel
from app.models.account import AuthSession
from app.models.enums import Channel, SyncTable
from app.notifications.delivery import deliver_next_message
from app.sync import pull
from app.sync.purge import purge_applied_items, purge_deleted_rows
from dev.server.application import create_worker_app

CONTROL_HEADER = "X-Simulation"
DUMPED_TABLES = {*SyncTable, "tombstones"}

router = APIRouter(prefix="/dev/simulation", include_in_schema=False)


class RequestControl(ApiModel):
    """The value of `CONTROL_HEADER`. It holds until the next request that has the header."""

    time: datetime
    id_seed: int
    page_size: int


class SimulatedEnvironment:
    """Replaces the server's sources of time and ids. The test sends one request at a time."""

    def __init__(self) -> None:
        self.time = datetime.now(UTC)
        self.random = Random()
        patch("app.core.clock.datetime", SimpleNamespace(now=lambda _zone: self.time)).start()
        patch("app.models.base.uuid4", self.generate_uuid).start()
        patch("app.models.base.secrets", SimpleNamespace(randbits=self.random.getrandbits)).start()

    def generate_uuid(self) -> UUID:
        return UUID(int=self.random.getrandbits(128), version=4)

    async def apply_control_header(
        self, request: Request, call_next: Callable[[Request], Awaitable[Response]]
    ) -> Response:
        if header := request.headers.get(CONTROL_HEADER):
            control = RequestControl.model_validate_json(header)
            self.time = control.time
            self.random.seed(control.id_seed)
            pull.PAGE_SIZE = control.page_size
        return await call_next(request)


def encode_value(value: object) -> object:
    if isinstance(value, datetime):
        return round(value.timestamp() * 1000)
    return str(value) if isinstance(value, Decimal) else value


@router.post("/dump-rows")
def dump_rows(session: SessionDep) -> dict[str, list[dict[str, object]]]:
    """Read the tables without the pull's queries, which the test checks against this result."""
    return {
        to_camel(table.name): [
            {to_camel(column): encode_value(value) for column, value in row.items()}
            for row in session.connection().execute(table.select()).mappings()
        ]
        for table in SQLModel.metadata.sorted_tables
        if to_camel(table.name) in DUMPED_TABLES
    }


@router.post("/delete-all-rows")
def delete_all_rows(session: SessionDep) -> None:
    connection = session.connection()
    connection.exec_driver_sql("SET FOREIGN_KEY_CHECKS = 0")
    for table in SQLModel.metadata.sorted_tables:
        connection.execute(table.delete())
    connection.exec_driver_sql("SET FOREIGN_KEY_CHECKS = 1")
    session.commit()


@router.post("/purge-rows")
def purge_rows(context: ContextDep) -> None:
    purge_deleted_rows(context)
    purge_applied_items(context)


@router.post("/deliver-messages")
def deliver_messages(context: ContextDep) -> None:
    for channel in Channel:
        while deliver_next_message(context, channel):
            pass


@router.post("/expire-sessions/{device_id}")
def expire_sessions(device_id: str, session: SessionDep) -> None:
    session.exec(
        update(AuthSession)
        .where(col(AuthSession.device_id) == device_id)
        .values(expires_at=get_current_time())
    )
    session.commit()


def create_simulation_app() -> FastAPI:
    # Hashing sign-in codes at full strength would take a fifth of the server's time.
    fast_hasher = pbkdf2_sha256.using(rounds=1)  # type: ignore[no-untyped-call]
    patch("app.accounts.otp.pbkdf2_sha256", fast_hasher).start()
    app = create_worker_app()
    app.include_router(router)
    app.middleware("http")(SimulatedEnvironment().apply_control_header)
    return app
