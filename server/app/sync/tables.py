"""The synced tables, and the rows and columns of each that a role may read."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Table, bindparam, false, null, true
from sqlmodel import SQLModel, col, select

from app.models.base import SyncedModel
from app.models.customer import Customer
from app.models.enums import Role, SyncTable
from app.models.facility import Facility, Member
from app.models.ledger import HeldPayment, LedgerEntry
from app.models.lot import Lot, StageEvent
from app.models.notification import NotificationLog
from app.models.photo import Photo
from app.models.sync import Tombstone
from app.sync import rows

FACILITY_ID: ColumnElement[str] = bindparam("facility_id")
CUSTOMER_ID: ColumnElement[str] = bindparam("customer_id")
CUSTOMER_LOT_IDS = select(Lot.id).where(col(Lot.customer_id) == CUSTOMER_ID)


@dataclass(frozen=True, eq=False)
class TableDefinition:
    model: type[SyncedModel]
    schema: type[rows.SyncedRow]
    facility_scope: ColumnElement[bool]
    # Narrows `facility_scope` for a member with the customer role.
    customer_scope: ColumnElement[bool]
    # Null for a member with the customer role.
    internal_fields: tuple[str, ...] = ()

    @property
    def table(self) -> Table:
        return SQLModel.metadata.tables[str(self.model.__tablename__)]

    def get_scope(self, role: Role) -> ColumnElement[bool]:
        if role == Role.CUSTOMER:
            return self.facility_scope & self.customer_scope
        return self.facility_scope

    def get_columns(self, role: Role) -> dict[str, ColumnElement[Any]]:
        """Map each JSON key of the row schema to its column."""
        hidden_fields = self.internal_fields if role == Role.CUSTOMER else ()
        return {
            field.alias or name: null() if name in hidden_fields else self.table.columns[name]
            for name, field in self.schema.model_fields.items()
        }


TABLE_DEFINITIONS = {
    SyncTable.FACILITIES: TableDefinition(
        Facility,
        rows.FacilityRow,
        facility_scope=col(Facility.id) == FACILITY_ID,
        customer_scope=true(),
    ),
    SyncTable.MEMBERS: TableDefinition(
        Member,
        rows.MemberRow,
        facility_scope=(col(Member.facility_id) == FACILITY_ID)
        & (col(Member.role) != Role.CUSTOMER),
        customer_scope=true(),
    ),
    SyncTable.CUSTOMERS: TableDefinition(
        Customer,
        rows.CustomerRow,
        facility_scope=col(Customer.facility_id) == FACILITY_ID,
        customer_scope=col(Customer.id) == CUSTOMER_ID,
        internal_fields=("notes",),
    ),
    SyncTable.LOTS: TableDefinition(
        Lot,
        rows.LotRow,
        facility_scope=col(Lot.facility_id) == FACILITY_ID,
        customer_scope=col(Lot.customer_id) == CUSTOMER_ID,
    ),
    SyncTable.STAGE_EVENTS: TableDefinition(
        StageEvent,
        rows.StageEventRow,
        facility_scope=col(StageEvent.facility_id) == FACILITY_ID,
        customer_scope=col(StageEvent.lot_id).in_(CUSTOMER_LOT_IDS),
    ),
    SyncTable.LEDGER_ENTRIES: TableDefinition(
        LedgerEntry,
        rows.LedgerEntryRow,
        facility_scope=col(LedgerEntry.facility_id) == FACILITY_ID,
        customer_scope=col(LedgerEntry.customer_id) == CUSTOMER_ID,
    ),
    SyncTable.HELD_PAYMENTS: TableDefinition(
        HeldPayment,
        rows.HeldPaymentRow,
        facility_scope=col(HeldPayment.facility_id) == FACILITY_ID,
        customer_scope=false(),
    ),
    SyncTable.PHOTOS: TableDefinition(
        Photo,
        rows.PhotoRow,
        facility_scope=col(Photo.facility_id) == FACILITY_ID,
        customer_scope=col(Photo.lot_id).in_(CUSTOMER_LOT_IDS),
    ),
    SyncTable.NOTIFICATION_LOGS: TableDefinition(
        NotificationLog,
        rows.NotificationLogRow,
        facility_scope=col(NotificationLog.facility_id) == FACILITY_ID,
        customer_scope=col(NotificationLog.customer_id) == CUSTOMER_ID,
    ),
}


def get_tombstone_scope(role: Role) -> ColumnElement[bool]:
    facility_scope = col(Tombstone.facility_id) == FACILITY_ID
    if role == Role.CUSTOMER:
        return facility_scope & (col(Tombstone.customer_id) == CUSTOMER_ID)
    return facility_scope & col(Tombstone.is_purged)


def get_scope_parameters(member: Member) -> dict[str, object]:
    """Return the values of the bound parameters in the scope conditions."""
    return {"facility_id": member.facility_id, "customer_id": member.customer_id}
