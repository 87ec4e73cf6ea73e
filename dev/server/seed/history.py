import calendar
from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from app.models.base import generate_id
from app.models.enums import Role, SyncTable
from app.models.facility import DEFAULT_TIME_ZONE

TIME_ZONE = ZoneInfo(DEFAULT_TIME_ZONE)
STAFF_WEEKDAYS = {calendar.WEDNESDAY, calendar.THURSDAY, calendar.FRIDAY, calendar.SATURDAY}
RANDOM_SEED = 7


@dataclass(frozen=True)
class PlannedWrite:
    at: datetime
    author_role: Role
    item: dict[str, object]


@dataclass
class History:
    """The outbox items that the sample facility's devices would have pushed until `now`."""

    now: datetime
    random: Random = field(default_factory=lambda: Random(RANDOM_SEED))
    writes: list[PlannedWrite] = field(default_factory=list)

    def choose_working_time(self, days_ago: int) -> datetime:
        day = self.now.astimezone(TIME_ZONE).date() - timedelta(days=days_ago)
        return datetime.combine(day, time(9), TIME_ZONE) + self.choose_duration(0, 8)

    def choose_duration(self, min_hours: int, max_hours: int) -> timedelta:
        return timedelta(minutes=self.random.randint(min_hours * 60, max_hours * 60))

    def add_write(
        self,
        table: SyncTable,
        at: datetime,
        fields: dict[str, object],
        *,
        row_id: str | None = None,
        needs_owner: bool = False,
    ) -> str:
        """Plan an upsert by whoever is on duty at `at`. Return the row's id."""
        row_id = row_id or generate_id()
        is_staff_shift = at.astimezone(TIME_ZONE).weekday() in STAFF_WEEKDAYS
        author_role = Role.STAFF if is_staff_shift and not needs_owner else Role.OWNER
        time_field = "updated_at" if table in (SyncTable.CUSTOMERS, SyncTable.LOTS) else "at"
        item: dict[str, object] = {
            "id": generate_id(),
            "table": table.value,
            "row_id": row_id,
            "op": "upsert",
            "payload": {time_field: at, **fields},
        }
        self.writes.append(PlannedWrite(at, author_role, item))
        return row_id
