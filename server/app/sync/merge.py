"""Last writer wins, field by field."""

from collections.abc import Collection, Mapping
from datetime import datetime
from typing import Any

from app.models.base import EditableModel
from app.sync.payloads import EditPayload


def get_carried_fields(payload: EditPayload, exclude: Collection[str] = ()) -> dict[str, Any]:
    return payload.model_dump(exclude_unset=True, exclude={"updated_at", *exclude})


def select_winning_fields(
    row: EditableModel, fields: Mapping[str, Any], edited_at: datetime
) -> dict[str, Any]:
    """Drop the `fields` that a later edit has set. A tie goes to the later arrival."""
    return {
        name: value
        for name, value in fields.items()
        if name not in row.field_updated_at
        or datetime.fromisoformat(row.field_updated_at[name]) <= edited_at
    }


def write_fields(row: EditableModel, fields: Mapping[str, Any], edited_at: datetime) -> None:
    row.sqlmodel_update(dict(fields))
    row.field_updated_at = row.field_updated_at | dict.fromkeys(fields, edited_at.isoformat())
    row.updated_at = max(row.updated_at, edited_at)
