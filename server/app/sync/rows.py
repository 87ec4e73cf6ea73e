"""The row that a device receives for each table."""

from app.core.field_types import Amount, RatePerKg, Ratio, Timestamp, WeightKg
from app.core.schemas import ApiModel
from app.models.enums import (
    Channel,
    HeldPaymentStatus,
    Language,
    LedgerEntryKind,
    NotificationError,
    NotificationStatus,
    PaymentMethod,
    PreferredChannel,
    ReversalCause,
    Role,
    Stage,
    StageEventKind,
)


class ChannelSettings(ApiModel):
    whatsapp: bool
    sms: bool
    push: bool


class SyncedRow(ApiModel):
    id: str
    change_sequence: int


class FacilityRow(SyncedRow):
    name: str
    place: str
    rate_per_kg: RatePerKg
    currency: str
    time_zone: str
    channels: ChannelSettings
    templates: dict[str, str]
    staff_can_take_payments: bool
    upi_id: str | None
    created_at: Timestamp
    updated_at: Timestamp


class MemberRow(SyncedRow):
    """An owner or staff member. Phone numbers and customer members are never synced."""

    name: str
    role: Role
    active: bool


class CustomerRow(SyncedRow):
    name: str
    phone: str | None
    preferred_channel: PreferredChannel
    language: Language
    notes: str | None
    rate_per_kg: RatePerKg | None
    anonymised: bool
    deleted: bool
    created_at: Timestamp
    updated_at: Timestamp


class LotRow(SyncedRow):
    code: str
    alternate_code: str | None
    customer_id: str
    stage: Stage
    raw_kg: WeightKg
    dry_kg: WeightKg | None
    ratio: Ratio | None
    charge: Amount
    bag_count: int | None
    grade_note: str | None
    deleted: bool
    created_by: str
    created_at: Timestamp
    updated_at: Timestamp


class StageEventRow(SyncedRow):
    lot_id: str
    kind: StageEventKind
    stage: Stage
    weight_kg: WeightKg | None
    rate_per_kg: RatePerKg | None
    chamber: str | None
    waives_charge: bool
    undone_event_ids: list[str]
    reason: str | None
    at: Timestamp
    by_member_id: str


class MonetaryRow(SyncedRow):
    customer_id: str
    amount: Amount
    method: PaymentMethod | None
    note: str | None
    at: Timestamp
    by_member_id: str


class LedgerEntryRow(MonetaryRow):
    kind: LedgerEntryKind
    reason: str | None
    reversed_entry_id: str | None
    reversal_cause: ReversalCause | None
    is_opening_balance: bool
    lot_id: str | None
    lot_code: str | None
    raw_kg: WeightKg | None
    rate_per_kg: RatePerKg | None


class HeldPaymentRow(MonetaryRow):
    status: HeldPaymentStatus


class PhotoRow(SyncedRow):
    lot_id: str
    remote_id: str
    deleted: bool
    taken_at: Timestamp


class NotificationLogRow(SyncedRow):
    lot_id: str
    customer_id: str
    stage_event_id: str
    stage: Stage
    message_sequence: int
    delivery_index: int
    channel: Channel
    status: NotificationStatus
    error: NotificationError | None
    attempt_count: int
    text: str | None
    at: Timestamp
