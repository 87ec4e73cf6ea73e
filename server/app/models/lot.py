from datetime import datetime
from decimal import Decimal

from sqlalchemy import JSON, Index, UniqueConstraint
from sqlmodel import Field

from app.models.base import TABLE_OPTIONS, DeletableModel, EditableModel, FacilityScopedModel
from app.models.columns import IdType, TimestampType, create_enum_type
from app.models.enums import Stage, StageEventKind


class Lot(DeletableModel, EditableModel, FacilityScopedModel, table=True):
    __tablename__ = "lots"
    __table_args__ = (
        Index(None, "facility_id", "change_sequence"),
        Index(None, "customer_id", "change_sequence"),
        UniqueConstraint("facility_id", "code"),
        TABLE_OPTIONS,
    )

    code: str = Field(max_length=16)
    # The device's suffixed code, when the server assigned another. It may be on the sack.
    alternate_code: str | None = Field(default=None, max_length=16)
    customer_id: str = Field(foreign_key="customers.id", sa_type=IdType)
    raw_kg: Decimal = Field(max_digits=7, decimal_places=3)
    bag_count: int | None = None
    grade_note: str | None = Field(default=None, max_length=200)
    created_by: str = Field(foreign_key="members.id", sa_type=IdType)

    # Derived from the stage events by `app.lots.rules`.
    stage: Stage = Field(default=Stage.RECEIVED, sa_type=create_enum_type(Stage))
    dry_kg: Decimal | None = Field(default=None, max_digits=7, decimal_places=3)
    ratio: Decimal | None = Field(default=None, max_digits=9, decimal_places=2)
    charge: Decimal = Field(default=Decimal("0.00"), max_digits=12, decimal_places=2)


class StageEvent(FacilityScopedModel, table=True):
    __tablename__ = "stage_events"
    __table_args__ = (Index(None, "facility_id", "change_sequence"), TABLE_OPTIONS)

    lot_id: str = Field(foreign_key="lots.id", sa_type=IdType, index=True)
    kind: StageEventKind = Field(sa_type=create_enum_type(StageEventKind))
    # The stage entered (transition), weighed in (weight) or returned to (rollback).
    stage: Stage = Field(sa_type=create_enum_type(Stage))
    weight_kg: Decimal | None = Field(default=None, max_digits=7, decimal_places=3)
    rate_per_kg: Decimal | None = Field(default=None, max_digits=7, decimal_places=2)
    chamber: str | None = Field(default=None, max_length=20)
    waives_charge: bool = False
    undone_event_ids: list[str] = Field(default_factory=list, sa_type=JSON)
    reason: str | None = Field(default=None, max_length=200)
    at: datetime = Field(sa_type=TimestampType)
    by_member_id: str = Field(foreign_key="members.id", sa_type=IdType)
