from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy.orm import make_transient_to_detached
from sqlmodel import Session, SQLModel

from app.core.clock import get_current_time
from app.core.errors import ErrorCode
from app.core.field_types import MIN_YEAR
from app.gateways.protocols import Gateways
from app.models.base import SyncedModel
from app.models.enums import Role
from app.models.facility import Facility, Member
from app.notifications.queue import NotificationQueue
from app.sync.counter import lock_facility
from app.sync.item_errors import ItemBlockedError, ItemError, ItemRejectedError
from app.sync.prefetch import PrefetchedRows
from app.sync.schemas import BaseItem, PushItem

CLOCK_TOLERANCE = timedelta(minutes=1)
MIN_TIME = datetime(MIN_YEAR, 1, 1, tzinfo=UTC)
# Devices retain acknowledged items for this long.
REPLAY_WINDOW = timedelta(days=30)


class PushBatch:
    """The transaction of one push. Creating it locks the facility and prefetches the rows."""

    def __init__(
        self,
        session: Session,
        *,
        gateways: Gateways,
        member: Member,
        sent_at: datetime,
        items: Sequence[PushItem],
    ) -> None:
        self.session = session
        self.member = member
        # Taken before the lock, whose wait is not part of the device's clock error.
        self.received_at = get_current_time()
        clock_error = self.received_at - sent_at
        self.clock_offset = clock_error if abs(clock_error) > CLOCK_TOLERANCE else timedelta()

        self.counter = lock_facility(session, member.facility_id)
        self.facility = session.get_one(Facility, member.facility_id, populate_existing=True)
        self.rows = PrefetchedRows(session, member.facility_id, items)
        self.notifications = NotificationQueue(session, self.counter, self.facility, gateways)
        self.unsaved_rows: dict[str, list[SyncedModel]] = defaultdict(list)

    @property
    def is_owner(self) -> bool:
        return self.member.role == Role.OWNER

    @property
    def is_in_replay_window(self) -> bool:
        restored_at = self.counter.restored_at
        return restored_at is not None and self.received_at - restored_at <= REPLAY_WINDOW

    def is_replay(self, item: BaseItem) -> bool:
        """Honour `item.is_replay`, which skips checks, only within `REPLAY_WINDOW` of a restore."""
        return item.is_replay and self.is_in_replay_window

    def correct_time(self, item: BaseItem, payload_time: datetime | None) -> datetime:
        """Convert `payload_time` to the server's clock. The result is never in the future."""
        if payload_time is None:
            return self.received_at
        server_time = payload_time + self.clock_offset
        if item.created_at is not None:
            # A slow device raises `payload_time` to follow the row's last change. That time came
            # from the server's clock, so it is a lower bound that takes no offset.
            server_time = min(server_time, max(payload_time, item.created_at + self.clock_offset))
        return max(MIN_TIME, min(server_time, self.received_at))

    def create_missing_row_error(self, row_id: str) -> ItemError:
        if row_id in self.rows.purged_ids:
            return ItemRejectedError(ErrorCode.ROW_PURGED)
        return ItemBlockedError(ErrorCode.PARENT_MISSING)

    def insert_row(self, row: SyncedModel) -> None:
        """Stamp `row` now and insert it at the next `flush_rows`."""
        self.counter.stamp_row(row)
        self.unsaved_rows[str(row.__tablename__)].append(row)

    def flush_rows(self) -> None:
        """Insert the new rows in bulk, parent tables first, and then write the updates."""
        for table in SQLModel.metadata.sorted_tables:
            if rows := self.unsaved_rows.pop(table.name, None):
                self.session.connection().execute(
                    table.insert(), [row.model_dump() for row in rows]
                )
                for row in rows:
                    # From here on the session tracks the row's changes as it does a loaded row's.
                    make_transient_to_detached(row)
                    self.session.add(row)
        self.session.flush()
