"""Creates and drops the databases that development and tests use."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

from app.core.database import create_database_engine, run_migrations
from app.core.settings import DATABASE_URL_FORMAT, DATABASE_URL_PATTERN
from app.operations.startup import StartupError

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/elakka_dev"


class DatabaseUnreachableError(StartupError):
    pass


def get_database_url() -> str:
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    if not DATABASE_URL_PATTERN.fullmatch(database_url):
        raise DatabaseUnreachableError(f"DATABASE_URL must have the form {DATABASE_URL_FORMAT}.")
    return database_url


def execute_on_server(database_url: str, statement: str) -> None:
    """Run `statement`, with `{}` replaced by the quoted database name of `database_url`."""
    url = make_url(database_url)
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    database_name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    try:
        with engine.begin() as connection:
            connection.execute(text(statement.format(database_name)))
    except OperationalError as error:
        raise DatabaseUnreachableError(
            f"Cannot use the database server at {url}: start MySQL or MariaDB, or set "
            "DATABASE_URL to an account that may create databases."
        ) from error


def prepare_database(database_url: str) -> None:
    execute_on_server(database_url, "CREATE DATABASE IF NOT EXISTS {}")
    engine = create_database_engine(database_url)
    run_migrations(engine)
    engine.dispose()


@contextmanager
def create_temporary_database(instance_id: str | None = None) -> Iterator[str]:
    """Yield the URL of a migrated database, then drop it. Without `instance_id` it is a new one."""
    database_name = f"elakka_test_{instance_id or secrets.token_hex(6)}"
    url = make_url(get_database_url()).set(database=database_name)
    database_url = url.render_as_string(hide_password=False)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        execute_on_server(database_url, "DROP DATABASE IF EXISTS {}")
