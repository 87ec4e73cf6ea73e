"""Loads the rows that a push refers to, with a fixed number of queries."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from typing import Any, Generic, TypeVar

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, select

from app.core.errors import ErrorCode
from app.models.base import FacilityScopedModel
from app.models.customer import Customer
from app.models.ledger import HeldPayment, LedgerEntry
from app.models.lot import Lot, StageEvent
from app.models.notification import NotificationLog
from app.models.photo import Photo
from app.models.sync import Tombstone
from app.sync.item_errors import ItemRejectedError
from app.sync.schemas import (
    CustomerItem,
    HeldPaymentItem,
    LedgerEntryItem,
    LotItem,
    NotificationLogItem,
    PhotoItem,
    PushItem,
    StageEventItem,
)

RowT = TypeVar("RowT", bound=FacilityScopedModel)


class RowIndex(Generic[RowT]):
    """One table's prefetched rows by id. It never returns another facility's row."""

    def __init__(self, facility_id: str, row_ids: set[str | None], rows: Sequence[RowT]) -> None:
        self.rows_by_id = {row.id: row for row in rows if row.facility_id == facility_id}
        self.foreign_ids = {row.id for row in rows if row.facility_id != facility_id}
        self.missing_ids = row_ids - {row.id for row in rows}

    def get_row(self, row_id: str) -> RowT:
        return self.rows_by_id[row_id]

    def find_parent(self, row_id: str) -> RowT | None:
        """Find a row that a payload refers to. Another facility's row looks missing."""
        return self.rows_by_id.get(row_id)

    def find_target(self, row_id: str) -> RowT | None:
        """Find the row that an item writes. Another facility's row is forbidden."""
        if row_id in self.foreign_ids:
            raise ItemRejectedError(ErrorCode.FORBIDDEN)
        return self.rows_by_id.get(row_id)

    def add_row(self, row: RowT) -> None:
        self.rows_by_id[row.id] = row


@dataclass
class References:
    """The keys that a push names. None stands for an absent optional field."""

    customer_ids: set[str | None] = field(default_factory=set)
    lot_ids: set[str | None] = field(default_factory=set)
    lot_codes: set[str | None] = field(default_factory=set)
    event_ids: set[str | None] = field(default_factory=set)
    entry_ids: set[str | None] = field(default_factory=set)
    reversed_entry_ids: set[str | None] = field(default_factory=set)
    photo_ids: set[str | None] = field(default_factory=set)
    log_ids: set[str | None] = field(default_factory=set)
    resent_event_ids: set[str | None] = field(default_factory=set)


def collect_references(items: Sequence[PushItem]) -> References:
    references = References()
    for item in items:
        match item:
            case CustomerItem():
                references.customer_ids.add(item.row_id)
            case LotItem():
                references.lot_ids.add(item.row_id)
                references.lot_codes.add(item.payload.code)
                references.customer_ids.add(item.payload.customer_id)
            case StageEventItem():
                references.event_ids.add(item.row_id)
                references.lot_ids.add(item.payload.lot_id)
            case LedgerEntryItem():
                references.entry_ids.add(item.row_id)
                references.reversed_entry_ids.add(item.payload.reversed_entry_id)
                references.customer_ids.add(item.payload.customer_id)
            case HeldPaymentItem():
                references.entry_ids.add(item.row_id)
            case PhotoItem():
                references.photo_ids.add(item.row_id)
            case NotificationLogItem():
                references.log_ids.add(item.row_id)
                references.resent_event_ids.add(item.payload.stage_event_id)
    return references


class PrefetchedRows:
    """Handlers add the rows that they create, so that later items of the push see them."""

    def __init__(self, session: Session, facility_id: str, items: Sequence[PushItem]) -> None:
        self.session = session
        self.facility_id = facility_id
        references = collect_references(items)

        self.photos = self.load_index(Photo, references.photo_ids)
        self.held_payments = self.load_index(HeldPayment, references.entry_ids)
        self.entries = self.load_index(
            LedgerEntry, references.entry_ids | references.reversed_entry_ids
        )
        self.logs = self.load_index(NotificationLog, references.log_ids)
        self.events = self.load_index(
            StageEvent, references.event_ids | references.resent_event_ids
        )
        references.lot_ids.update(event.lot_id for event in self.events.rows_by_id.values())
        self.lots = self.load_index(Lot, references.lot_ids)
        references.customer_ids.update(
            (lot.customer_id for lot in self.lots.rows_by_id.values()),
            (payment.customer_id for payment in self.held_payments.rows_by_id.values()),
        )
        self.customers = self.load_index(Customer, references.customer_ids)

        self.events_by_lot_id = self.load_children(StageEvent, "lot_id", self.lots.rows_by_id)
        self.charges_by_lot_id = self.load_children(LedgerEntry, "lot_id", self.lots.rows_by_id)
        self.logs_by_event_id = self.load_children(
            NotificationLog, "stage_event_id", references.resent_event_ids
        )
        self.reversed_entry_ids = self.load_existing_values(
            LedgerEntry.reversed_entry_id, references.reversed_entry_ids
        )
        self.used_lot_codes = self.load_used_lot_codes(references.lot_codes)
        self.purged_ids = self.load_existing_values(
            Tombstone.row_id,
            self.lots.missing_ids
            | self.customers.missing_ids
            | self.photos.missing_ids
            | (self.events.missing_ids & references.resent_event_ids),
            col(Tombstone.facility_id) == facility_id,
            col(Tombstone.is_purged).is_(True),
        )

    def load_index(self, model: type[RowT], row_ids: set[str | None]) -> RowIndex[RowT]:
        return RowIndex(self.facility_id, row_ids, self.select_matching(model, model.id, row_ids))

    def load_children(
        self, model: type[RowT], foreign_key: str, parent_ids: Collection[str | None]
    ) -> dict[str, list[RowT]]:
        children_by_parent_id: dict[str, list[RowT]] = defaultdict(list)
        for child in self.select_matching(model, getattr(model, foreign_key), parent_ids):
            children_by_parent_id[getattr(child, foreign_key)].append(child)
        return children_by_parent_id

    def load_used_lot_codes(self, codes: set[str | None]) -> set[str]:
        return self.load_existing_values(
            Lot.code, codes, col(Lot.facility_id) == self.facility_id
        ) | self.load_existing_values(
            Tombstone.lot_code, codes, col(Tombstone.facility_id) == self.facility_id
        )

    def load_existing_values(
        self, column: Any, values: Collection[str | None], *conditions: ColumnElement[bool]
    ) -> set[str]:
        return set(self.select_matching(column, column, values, *conditions))

    def select_matching(
        self,
        entity: Any,
        column: Any,
        values: Collection[str | None],
        *conditions: ColumnElement[bool],
    ) -> Sequence[Any]:
        """Select `entity` where `column` has one of `values`, with no query if there are none."""
        present_values = [value for value in values if value is not None]
        if not present_values:
            return []
        statement = select(entity).where(col(column).in_(present_values), *conditions)
        return self.session.exec(statement).all()
