"""Applies pushed photo deletions."""

from app.models.enums import SyncTable
from app.models.sync import Tombstone
from app.sync.batch import PushBatch
from app.sync.deletion import mark_deleted
from app.sync.schemas import PhotoItem


def apply_photo_item(batch: PushBatch, item: PhotoItem) -> None:
    """Delete a lot's photo, the only change that a push can make to one."""
    photo = batch.rows.photos.find_target(item.row_id)
    if photo is not None:
        mark_deleted(batch.counter, photo)
        return
    # The photo was deleted before its upload finished. The tombstone refuses a late upload.
    batch.insert_row(
        Tombstone(
            facility_id=batch.facility.id,
            table=SyncTable.PHOTOS,
            row_id=item.row_id,
            customer_id=None,
            is_purged=True,
        )
    )
    batch.rows.purged_ids.add(item.row_id)
