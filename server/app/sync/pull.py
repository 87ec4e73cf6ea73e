"""Pages one window of the change sequence across all tables."""

from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, CompoundSelect, Select, bindparam, select, union_all
from sqlmodel import Session, col

from app.models.base import SyncedModel
from app.models.enums import Channel, Role, SyncTable
from app.models.facility import Member
from app.models.sync import FacilityCounter, Tombstone
from app.sync.cursor import format_cursor, parse_cursor
from app.sync.row_json import select_row_json
from app.sync.schemas import PullMetadata, TombstoneRow
from app.sync.tables import (
    TABLE_DEFINITIONS,
    TableDefinition,
    get_scope_parameters,
    get_tombstone_scope,
)

PAGE_SIZE = 5000


def is_in_window(model: type[SyncedModel]) -> ColumnElement[bool]:
    sequence = col(model.change_sequence)
    return (sequence > bindparam("start")) & (sequence <= bindparam("end"))


@cache
def select_changed_rows(definition: TableDefinition, role: Role) -> Select[Any]:
    return (
        select_row_json(definition, role)
        .where(is_in_window(definition.model))
        .order_by(col(definition.model.change_sequence))
    )


@cache
def select_tombstones(role: Role) -> Select[SyncTable, str]:
    return select(col(Tombstone.table), col(Tombstone.row_id)).where(
        get_tombstone_scope(role), is_in_window(Tombstone)
    )


def select_sequences_by_model(role: Role) -> dict[type[SyncedModel], Select[int]]:
    scopes = {
        definition.model: definition.get_scope(role) for definition in TABLE_DEFINITIONS.values()
    }
    scopes[Tombstone] = get_tombstone_scope(role)
    return {
        model: select(col(model.change_sequence)).where(scope, is_in_window(model))
        for model, scope in scopes.items()
    }


@cache
def select_visible_sequences(role: Role) -> CompoundSelect[Any]:
    return union_all(*select_sequences_by_model(role).values()).order_by("change_sequence")


@cache
def select_change_flags(role: Role) -> Select[*tuple[Any, ...]]:
    """Select one column for each model, named after it: whether the window has a visible row."""
    return select(
        *(
            sequences.exists().label(model.__name__)
            for model, sequences in select_sequences_by_model(role).items()
        )
    )


class PullPage:
    """The changes with `start` < change sequence <= `end` that `member` may read."""

    def __init__(self, session: Session, member: Member, since: str | None) -> None:
        self.connection = session.connection()
        self.member = member
        # Read first: every change sequence up to this value is committed.
        self.counter = session.get_one(FacilityCounter, member.facility_id)
        self.start = parse_cursor(self.counter, since)
        self.end = self.find_end()
        self.changed_model_names = self.find_changed_model_names()

    @property
    def is_empty(self) -> bool:
        return self.start == self.end

    def get_parameters(self, end: int) -> dict[str, object]:
        return get_scope_parameters(self.member) | {"start": self.start, "end": end}

    def find_end(self) -> int:
        latest_sequence = self.counter.change_sequence
        if latest_sequence - self.start <= PAGE_SIZE:
            return latest_sequence
        if self.member.role != Role.CUSTOMER:
            return self.start + PAGE_SIZE
        # A customer's rows are sparse in the sequence, so the window is sized by row count.
        first_excluded_sequence: int | None = self.connection.scalar(
            select_visible_sequences(self.member.role).offset(PAGE_SIZE).limit(1),
            self.get_parameters(latest_sequence),
        )
        return latest_sequence if first_excluded_sequence is None else first_excluded_sequence - 1

    def find_changed_model_names(self) -> set[str]:
        """Most polls find rows in few tables or none, so this one statement saves several."""
        if self.is_empty:
            return set()
        flags = self.connection.execute(
            select_change_flags(self.member.role), self.get_parameters(self.end)
        )
        return {name for name, has_rows in flags.mappings().one().items() if has_rows}

    def read_json_rows(self, definition: TableDefinition) -> str:
        if definition.model.__name__ not in self.changed_model_names:
            return "[]"
        json_rows = self.connection.scalars(
            select_changed_rows(definition, self.member.role), self.get_parameters(self.end)
        ).all()
        return f"[{','.join(json_rows)}]"

    def read_tombstones(self) -> list[TombstoneRow]:
        if Tombstone.__name__ not in self.changed_model_names:
            return []
        rows = self.connection.execute(
            select_tombstones(self.member.role), self.get_parameters(self.end)
        )
        return [TombstoneRow.model_validate(row) for row in rows]

    def read_latest_sequence(self) -> int:
        """Call it after reading the rows: one that changed meanwhile has left this page."""
        if self.is_empty:
            return self.end
        statement = select(col(FacilityCounter.change_sequence)).where(
            col(FacilityCounter.facility_id) == self.member.facility_id
        )
        return self.connection.execute(statement).scalar_one()

    def read_response_body(self, available_channels: list[Channel]) -> str:
        """Return the JSON text of a `PullResponse`."""
        changes = ",".join(
            f'"{table}":{self.read_json_rows(definition)}'
            for table, definition in TABLE_DEFINITIONS.items()
        )
        latest_sequence = self.read_latest_sequence()
        has_more = self.end < latest_sequence
        metadata = PullMetadata(
            tombstones=self.read_tombstones(),
            cursor=format_cursor(self.counter, self.end),
            has_more=has_more,
            progress=self.end / latest_sequence if has_more else 1,
            last_lot_number=self.counter.last_lot_number,
            available_channels=available_channels,
        ).model_dump_json(by_alias=True)
        return '{"changes":{' + changes + "}," + metadata.removeprefix("{")
