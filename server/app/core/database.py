from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine
from sqlmodel import Session, create_engine

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


def create_database_engine(database_url: str) -> Engine:
    # Under REPEATABLE READ, a read before the facility lock would fix a stale snapshot.
    return create_engine(
        database_url,
        isolation_level="READ COMMITTED",
        connect_args={"charset": "utf8mb4", "connect_timeout": 5},
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=10,
        max_overflow=40,
    )


def open_session(engine: Engine) -> Session:
    return Session(engine, expire_on_commit=False)


def run_migrations(engine: Engine) -> None:
    config = Config(ALEMBIC_CONFIG_PATH)
    config.attributes["engine"] = engine
    command.upgrade(config, "head")
