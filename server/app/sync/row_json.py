"""Reads rows as JSON text that the database builds, so that a pull creates no object per row."""

from collections.abc import Collection
from functools import cache
from typing import Any

from sqlalchemy import (
    JSON,
    Boolean,
    ColumnElement,
    Enum,
    Integer,
    Numeric,
    Select,
    bindparam,
    func,
    select,
)
from sqlmodel import Session

from app.models.columns import IdType, TimestampType
from app.models.enums import Role, SyncTable
from app.models.facility import Member
from app.sync.rows import SyncedRow
from app.sync.tables import TABLE_DEFINITIONS, TableDefinition, get_scope_parameters


def convert_to_json_text(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Give `column` the JSON text that its field type in `app.core.field_types` has."""
    match column.type:
        case TimestampType():
            return func.concat('"', func.replace(column, " ", "T"), 'Z"')
        case Numeric() | IdType() | Enum():
            # These contain no character that needs escaping.
            return func.concat('"', column, '"')
        case Boolean():
            return func.if_(column, "true", "false")
        case Integer() | JSON():
            return column
        case _:
            return func.json_quote(column)


def select_row_json(definition: TableDefinition, role: Role) -> Select[Any]:
    """Select one JSON object for each row that `role` may read.

    CONCAT takes half the time of JSON_OBJECT, and adds no spaces.
    """
    parts: list[str | ColumnElement[Any]] = []
    for key, column in definition.get_columns(role).items():
        separator = "," if parts else "{"
        parts += [f'{separator}"{key}":', func.coalesce(convert_to_json_text(column), "null")]
    return select(func.concat(*parts, "}")).where(definition.get_scope(role))


@cache
def select_rows_by_id(definition: TableDefinition, role: Role) -> Select[Any]:
    return select_row_json(definition, role).where(
        definition.table.columns.id.in_(bindparam("row_ids", expanding=True))
    )


def read_visible_rows(
    session: Session, member: Member, table: SyncTable, row_ids: Collection[str]
) -> list[SyncedRow]:
    """Return the rows with `row_ids` that `member` may read, as a pull would send them."""
    definition = TABLE_DEFINITIONS[table]
    json_rows = session.connection().scalars(
        select_rows_by_id(definition, member.role),
        get_scope_parameters(member) | {"row_ids": list(row_ids)},
    )
    return [definition.schema.model_validate_json(json_row) for json_row in json_rows]
