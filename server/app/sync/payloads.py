"""The payload that a device may push for each table."""

from typing import Annotated, ClassVar, Literal, Self

from pydantic import AfterValidator, Field, model_validator

from app.core.field_types import (
    Amount,
    BagCount,
    CurrencyCode,
    EntityId,
    Label,
    LongText,
    LotCode,
    Name,
    Phone,
    RatePerKg,
    ShortText,
    Timestamp,
    TimeZoneName,
    UpiId,
    WeightKg,
)
from app.core.schemas import ApiModel
from app.models.enums import (
    HeldPaymentStatus,
    Language,
    LedgerEntryKind,
    PaymentMethod,
    PreferredChannel,
    Stage,
    StageEventKind,
)
from app.notifications.templates import validate_templates
from app.sync.rows import ChannelSettings


class EditPayload(ApiModel):
    """Carries only the changed fields. An explicit null clears an optional field."""

    non_nullable_fields: ClassVar[set[str]]

    updated_at: Timestamp | None = None

    @model_validator(mode="after")
    def reject_null_fields(self) -> Self:
        for field_name in self.non_nullable_fields & self.model_fields_set:
            if getattr(self, field_name) is None:
                raise ValueError(f"{field_name} must not be null")
        return self


class FacilityPayload(EditPayload):
    non_nullable_fields: ClassVar[set[str]] = {
        "name",
        "place",
        "rate_per_kg",
        "currency",
        "time_zone",
        "channels",
        "templates",
        "staff_can_take_payments",
    }

    name: Name | None = None
    place: Name | None = None
    rate_per_kg: RatePerKg | None = None
    currency: CurrencyCode | None = None
    time_zone: TimeZoneName | None = None
    channels: ChannelSettings | None = None
    templates: Annotated[dict[Stage, LongText], AfterValidator(validate_templates)] | None = None
    staff_can_take_payments: bool | None = None
    upi_id: UpiId | None = None


class CustomerPayload(EditPayload):
    non_nullable_fields: ClassVar[set[str]] = {"name", "preferred_channel", "language"}

    name: Name | None = None
    phone: Phone | None = None
    preferred_channel: PreferredChannel | None = None
    language: Language | None = None
    notes: LongText | None = None
    rate_per_kg: RatePerKg | None = None
    anonymised: bool = False
    create_only: bool = Field(
        default=False, description="Leave an existing customer unchanged. CSV import sets it."
    )


class LotPayload(EditPayload):
    non_nullable_fields: ClassVar[set[str]] = {"code", "customer_id", "raw_kg"}

    code: LotCode | None = None
    alternate_code: LotCode | None = Field(
        default=None, description="A value is read only in a replay. Null in an edit clears it."
    )
    assign_code: bool = Field(
        default=False, description="Replace `code` with the facility's next plain code."
    )
    customer_id: EntityId | None = None
    raw_kg: WeightKg | None = None
    bag_count: BagCount | None = None
    grade_note: ShortText | None = None


class StageEventPayload(ApiModel):
    lot_id: EntityId
    kind: StageEventKind
    stage: Stage
    weight_kg: WeightKg | None = None
    rate_per_kg: RatePerKg | None = None
    chamber: Label | None = None
    waives_charge: bool = False
    undone_event_ids: list[EntityId] = Field(default_factory=list, max_length=500)
    reason: ShortText | None = None
    at: Timestamp


class LedgerEntryPayload(ApiModel):
    customer_id: EntityId
    kind: LedgerEntryKind
    amount: Amount
    method: PaymentMethod | None = None
    reason: ShortText | None = None
    note: ShortText | None = None
    reversed_entry_id: EntityId | None = None
    is_opening_balance: bool = False
    is_held: bool = Field(
        default=False, description="The payment needed approval, and needs it again in a replay."
    )
    at: Timestamp


class HeldPaymentPayload(ApiModel):
    status: Literal[HeldPaymentStatus.ACCEPTED, HeldPaymentStatus.DISMISSED]


class PhotoPayload(ApiModel):
    """A photo is created by `POST /photos`; a push can only delete it."""

    updated_at: Timestamp | None = None


class NotificationLogPayload(ApiModel):
    """Asks for the undelivered message of a stage event to be sent again."""

    stage_event_id: EntityId
