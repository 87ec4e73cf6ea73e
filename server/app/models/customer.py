from decimal import Decimal

from sqlalchemy import Index
from sqlmodel import Field

from app.models.base import TABLE_OPTIONS, DeletableModel, EditableModel, FacilityScopedModel
from app.models.columns import create_enum_type
from app.models.enums import Language, PreferredChannel


class Customer(DeletableModel, EditableModel, FacilityScopedModel, table=True):
    __tablename__ = "customers"
    __table_args__ = (Index(None, "facility_id", "change_sequence"), TABLE_OPTIONS)

    # Empty for an anonymised customer and for the placeholder of a purged one.
    name: str = Field(max_length=80)
    phone: str | None = Field(default=None, max_length=16, index=True)
    preferred_channel: PreferredChannel = Field(
        default=PreferredChannel.NONE, sa_type=create_enum_type(PreferredChannel)
    )
    language: Language = Field(default=Language.ENGLISH, sa_type=create_enum_type(Language))
    notes: str | None = Field(default=None, max_length=500)
    # Null means the facility's rate.
    rate_per_kg: Decimal | None = Field(default=None, max_digits=7, decimal_places=2)
    # The effective rate before the last change of `rate_per_kg`.
    previous_rate_per_kg: Decimal | None = Field(default=None, max_digits=7, decimal_places=2)
    anonymised: bool = False
