"""The checks and the uvicorn options that every entry point shares."""

from pathlib import Path
from tempfile import TemporaryFile

import uvicorn
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from app.core.database import ALEMBIC_CONFIG_PATH, create_database_engine
from app.core.settings import Settings

GRACEFUL_SHUTDOWN_SECONDS = 10
# Above the idle timeouts of nginx (60 s) and Caddy (120 s), so that the proxy closes first.
KEEP_ALIVE_SECONDS = 130
WORKER_HEALTH_CHECK_SECONDS = 60
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


class StartupError(Exception):
    """The server cannot start. The message is one sentence that names the fix."""


def load_settings(env_file: str | None) -> Settings:
    try:
        return Settings(_env_file=env_file)
    except ValidationError as error:
        problems = []
        for problem in error.errors():
            prefix = f"{str(problem['loc'][0]).upper()}: " if problem["loc"] else ""
            problems.append(prefix + problem["msg"].removeprefix("Value error, "))
        raise StartupError(f"Invalid settings ({'; '.join(problems)}).") from error


def require_migrated_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    try:
        with engine.connect() as connection:
            revision = MigrationContext.configure(connection).get_current_revision()
    except OperationalError as error:
        raise StartupError(
            f"Cannot connect to {engine.url}: start MySQL or correct DATABASE_URL."
        ) from error
    finally:
        engine.dispose()
    expected_revision = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).get_current_head()
    if revision != expected_revision:
        raise StartupError(
            f"The database is at revision {revision}, not {expected_revision}: "
            "run `poetry run alembic upgrade head`."
        )


def require_writable_photo_directory(photo_directory: Path) -> None:
    try:
        photo_directory.mkdir(parents=True, exist_ok=True)
        TemporaryFile(dir=photo_directory).close()
    except OSError as error:
        raise StartupError(
            f"Cannot write to {photo_directory}: change its permissions or set PHOTO_DIRECTORY."
        ) from error


def run_uvicorn(
    factory_name: str,
    *,
    host: str,
    port: int,
    worker_count: int,
    trusted_proxy_addresses: str | None = None,
) -> None:
    uvicorn.run(
        factory_name,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        forwarded_allow_ips=trusted_proxy_addresses,
        # The application configures logging, and logs each request without its URL.
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )
