import secrets
from datetime import datetime

from sqlalchemy import BigInteger, Index
from sqlmodel import Field, SQLModel

from app.core.clock import get_current_time
from app.models.base import TABLE_OPTIONS, FacilityScopedModel, SyncedModel
from app.models.columns import IdType, TimestampType, create_enum_type
from app.models.enums import SyncTable


def generate_epoch() -> str:
    """Random, not counted: restoring one backup twice must give two epochs."""
    return secrets.token_hex(6)


class FacilityCounter(SQLModel, table=True):
    """The row that every writing transaction of a facility locks first."""

    __tablename__ = "facility_counters"
    __table_args__ = TABLE_OPTIONS

    facility_id: str = Field(primary_key=True, foreign_key="facilities.id", sa_type=IdType)
    epoch: str = Field(default_factory=generate_epoch, max_length=12)
    change_sequence: int = Field(default=0, sa_type=BigInteger)
    last_lot_number: int = 0
    restored_at: datetime | None = Field(default=None, sa_type=TimestampType)

    def stamp_row(self, row: SyncedModel) -> None:
        """Give `row` the next change sequence. The caller holds this counter's lock."""
        self.change_sequence += 1
        row.change_sequence = self.change_sequence


class Tombstone(FacilityScopedModel, table=True):
    """Tells devices to drop a row that was purged or that left a customer's scope."""

    __tablename__ = "tombstones"
    __table_args__ = (
        Index(None, "facility_id", "change_sequence"),
        Index(None, "facility_id", "lot_code"),
        TABLE_OPTIONS,
    )

    table: SyncTable = Field(sa_type=create_enum_type(SyncTable))
    row_id: str = Field(sa_type=IdType, index=True)
    # The customer whose devices held the row. Null for a photo that was never uploaded.
    customer_id: str | None = Field(sa_type=IdType)
    # False when the row still exists, so owners and staff keep it.
    is_purged: bool
    # Set for a lot, so that its code is never reused.
    lot_code: str | None = Field(default=None, max_length=16)


class AppliedItem(SQLModel, table=True):
    """The id of an applied outbox item, kept so that a repeat changes nothing."""

    __tablename__ = "applied_items"
    __table_args__ = TABLE_OPTIONS

    member_id: str = Field(primary_key=True, foreign_key="members.id", sa_type=IdType)
    item_id: str = Field(primary_key=True, max_length=64)
    applied_at: datetime = Field(
        default_factory=get_current_time, sa_type=TimestampType, index=True
    )
