"""Soft deletion. `app.sync.purge` removes the rows later."""

from datetime import datetime

from app.core.clock import get_current_time
from app.models.customer import Customer
from app.models.lot import Lot
from app.models.photo import Photo
from app.models.sync import FacilityCounter


def mark_deleted(counter: FacilityCounter, row: Customer | Lot | Photo) -> None:
    if not row.deleted:
        row.deleted = True
        row.deleted_at = get_current_time()
        counter.stamp_row(row)


def undelete_row(counter: FacilityCounter, row: Customer | Lot) -> None:
    if row.deleted:
        row.deleted = False
        row.deleted_at = None
        counter.stamp_row(row)


def merge_deletion(counter: FacilityCounter, row: Customer | Lot, deleted_at: datetime) -> None:
    """Delete `row` unless it has a later edit or event, which would have restored it."""
    if deleted_at >= row.updated_at:
        row.updated_at = deleted_at
        mark_deleted(counter, row)
    else:
        # The device has hidden the row and must pull it again.
        counter.stamp_row(row)
