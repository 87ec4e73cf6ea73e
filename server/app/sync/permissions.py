"""What each role may push. `app.customers.service` adds the check of a customer's rate."""

from app.models.enums import LedgerEntryKind, Role, StageEventKind
from app.sync.schemas import (
    CustomerItem,
    LedgerEntryItem,
    LotItem,
    NotificationLogItem,
    PhotoItem,
    PushItem,
    StageEventItem,
)


def can_owner_push(item: PushItem) -> bool:
    match item:
        case CustomerItem() | LotItem():
            return True
        case PhotoItem():
            return item.op == "delete"
        case LedgerEntryItem():
            return item.op == "upsert" and item.payload.kind != LedgerEntryKind.CHARGE
        case _:
            return item.op == "upsert"


def can_staff_push(item: PushItem) -> bool:
    if item.op == "delete":
        return False
    match item:
        case LotItem() | NotificationLogItem():
            return True
        case CustomerItem(payload=customer):
            return not customer.anonymised
        case StageEventItem(payload=event):
            return event.kind != StageEventKind.ROLLBACK and not event.waives_charge
        case LedgerEntryItem(payload=entry):
            return entry.kind == LedgerEntryKind.PAYMENT and entry.reversed_entry_id is None
        case _:
            return False


def can_push(role: Role, item: PushItem) -> bool:
    match role:
        case Role.OWNER:
            return can_owner_push(item)
        case Role.STAFF:
            return can_staff_push(item)
        case Role.CUSTOMER:
            return False
