import secrets
from datetime import datetime
from uuid import uuid4

from sqlalchemy import JSON, BigInteger
from sqlmodel import Field, SQLModel

from app.core.clock import get_current_time
from app.core.ids import RANDOM_BIT_COUNT, format_uuid7
from app.models.columns import IdType, TimestampType

# The server default can be utf8mb3, and an accent-insensitive collation equates different names.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
}


def generate_id() -> str:
    return str(uuid4())


def generate_time_ordered_id() -> str:
    """Such ids append to an index on the server and on devices, where random ones scatter."""
    return format_uuid7(get_current_time(), secrets.randbits(RANDOM_BIT_COUNT))


class SyncedModel(SQLModel):
    """A row that devices pull. Every change must pass through `FacilityCounter.stamp_row`."""

    id: str = Field(default_factory=generate_time_ordered_id, primary_key=True, sa_type=IdType)
    change_sequence: int = Field(default=0, sa_type=BigInteger)


class FacilityScopedModel(SyncedModel):
    facility_id: str = Field(foreign_key="facilities.id", sa_type=IdType)


class EditableModel(SQLModel):
    """A row whose edits merge field by field, the last writer winning."""

    created_at: datetime = Field(default_factory=get_current_time, sa_type=TimestampType)
    updated_at: datetime = Field(default_factory=get_current_time, sa_type=TimestampType)
    # Maps a field name to the ISO 8601 time of its last edit.
    field_updated_at: dict[str, str] = Field(default_factory=dict, sa_type=JSON)


class DeletableModel(SQLModel):
    deleted: bool = False
    deleted_at: datetime | None = Field(default=None, sa_type=TimestampType, index=True)
