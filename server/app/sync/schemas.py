"""The request and response bodies of push and pull."""

from typing import Annotated, Literal

from pydantic import Field, model_validator

from app.core.errors import ErrorCode
from app.core.field_types import EntityId, Timestamp
from app.core.schemas import ApiModel
from app.models.enums import Channel, SyncTable
from app.sync.payloads import (
    CustomerPayload,
    FacilityPayload,
    HeldPaymentPayload,
    LedgerEntryPayload,
    LotPayload,
    NotificationLogPayload,
    PhotoPayload,
    StageEventPayload,
)
from app.sync.rows import (
    CustomerRow,
    FacilityRow,
    HeldPaymentRow,
    LedgerEntryRow,
    LotRow,
    MemberRow,
    NotificationLogRow,
    PhotoRow,
    StageEventRow,
)

MAX_PUSH_ITEM_COUNT = 1000
MAX_ITEM_ID_LENGTH = 64


class BaseItem(ApiModel):
    id: str = Field(pattern=r"^[!-~]+$", max_length=MAX_ITEM_ID_LENGTH)
    row_id: EntityId
    op: Literal["upsert", "delete"]
    is_replay: bool = Field(
        default=False, description="The item was acknowledged before a server restore."
    )
    created_at: Timestamp | None = Field(
        default=None, description="The device's clock when it saved the item."
    )

    @model_validator(mode="before")
    @classmethod
    def default_delete_payload(cls, value: object) -> object:
        if isinstance(value, dict) and value.get("op") == "delete" and not value.get("payload"):
            return value | {"payload": {}}
        return value


class FacilityItem(BaseItem):
    table: Literal["facilities"]
    payload: FacilityPayload


class CustomerItem(BaseItem):
    table: Literal["customers"]
    payload: CustomerPayload


class LotItem(BaseItem):
    table: Literal["lots"]
    payload: LotPayload


class StageEventItem(BaseItem):
    table: Literal["stageEvents"]
    payload: StageEventPayload


class LedgerEntryItem(BaseItem):
    table: Literal["ledgerEntries"]
    payload: LedgerEntryPayload


class HeldPaymentItem(BaseItem):
    table: Literal["heldPayments"]
    payload: HeldPaymentPayload


class PhotoItem(BaseItem):
    table: Literal["photos"]
    payload: PhotoPayload


class NotificationLogItem(BaseItem):
    table: Literal["notificationLogs"]
    payload: NotificationLogPayload


PushItem = Annotated[
    FacilityItem
    | CustomerItem
    | LotItem
    | StageEventItem
    | LedgerEntryItem
    | HeldPaymentItem
    | PhotoItem
    | NotificationLogItem,
    Field(discriminator="table"),
]


class MalformedItem(ApiModel):
    """Any value that is not a valid item. It is rejected alone and the batch goes on."""

    id: str

    @model_validator(mode="before")
    @classmethod
    def extract_id(cls, value: object) -> dict[str, str]:
        item_id = value.get("id") if isinstance(value, dict) else None
        if isinstance(item_id, str) and item_id.isascii():
            return {"id": item_id[:MAX_ITEM_ID_LENGTH]}
        return {"id": ""}


class PushRequest(ApiModel):
    sent_at: Timestamp
    cursor: str | None = Field(
        default=None,
        max_length=64,
        description="The device's pull cursor. One from before a restore fails with 409.",
    )
    items: list[Annotated[PushItem | MalformedItem, Field(union_mode="left_to_right")]] = Field(
        max_length=MAX_PUSH_ITEM_COUNT
    )


class PushResult(ApiModel):
    id: str
    status: Literal["applied", "blocked", "rejected"]
    error_code: ErrorCode | None = None
    row: (
        FacilityRow
        | CustomerRow
        | LotRow
        | StageEventRow
        | LedgerEntryRow
        | HeldPaymentRow
        | PhotoRow
        | NotificationLogRow
        | None
    ) = Field(default=None, description="The item's row in the item's table, after the batch.")


class PushResponse(ApiModel):
    results: list[PushResult]


class Changes(ApiModel):
    facilities: list[FacilityRow]
    members: list[MemberRow]
    customers: list[CustomerRow]
    lots: list[LotRow]
    stage_events: list[StageEventRow]
    ledger_entries: list[LedgerEntryRow]
    held_payments: list[HeldPaymentRow]
    photos: list[PhotoRow]
    notification_logs: list[NotificationLogRow]


class TombstoneRow(ApiModel):
    table: SyncTable
    row_id: str


class PullMetadata(ApiModel):
    tombstones: list[TombstoneRow] = Field(description="Apply these before `changes`.")
    cursor: str
    has_more: bool
    progress: float = Field(description="The share of the change sequence covered, from 0 to 1.")
    last_lot_number: int
    available_channels: list[Channel] = Field(description="The channels that have a gateway.")


class PullResponse(PullMetadata):
    changes: Changes
