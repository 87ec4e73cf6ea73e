from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Enum
from sqlmodel import AutoString, SQLModel

from app.core.database import create_database_engine
from app.core.settings import DatabaseSettings
from app.models.columns import IdType, TimestampType


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Write our column types as plain ones, so that a migration never imports the models."""
    if kind != "type":
        return False
    if isinstance(item, IdType | TimestampType):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return f"mysql.{item.impl!r}"
    if isinstance(item, AutoString | Enum):
        return f"sa.String({item.length})"
    return False


engine = context.config.attributes.get("engine") or create_database_engine(
    DatabaseSettings().database_url.get_secret_value()
)
with engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=SQLModel.metadata, render_item=render_item
    )
    with context.begin_transaction():
        context.run_migrations()
