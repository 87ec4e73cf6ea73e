from datetime import datetime
from hashlib import sha256
from pathlib import Path
from uuid import UUID, uuid5

from fastapi import status
from sqlmodel import Session, col, select

from app.core.errors import ApiError, ErrorCode
from app.models.customer import Customer
from app.models.enums import Role
from app.models.facility import Member
from app.models.lot import Lot
from app.models.photo import Photo
from app.models.sync import Tombstone
from app.photos.storage import get_photo_path, write_file_atomically
from app.sync.counter import lock_facility
from app.sync.deletion import undelete_row


def derive_photo_id(lot_id: str, content: bytes) -> str:
    """Give an upload without `photoId` the same id each time that it is repeated."""
    return str(uuid5(UUID(lot_id), sha256(content).hexdigest()))


def derive_remote_id(lot_id: str, photo_id: str) -> str:
    """Not random, so an upload repeated after a crash or a restore leaves no orphaned file."""
    return str(uuid5(UUID(lot_id), photo_id))


def reject_purged_rows(session: Session, facility_id: str, row_ids: list[str]) -> None:
    tombstone = session.exec(
        select(Tombstone).where(
            Tombstone.facility_id == facility_id,
            col(Tombstone.row_id).in_(row_ids),
            col(Tombstone.is_purged),
        )
    ).first()
    if tombstone is not None:
        raise ApiError(
            status.HTTP_409_CONFLICT,
            ErrorCode.ROW_PURGED,
            f"{tombstone.table} row {tombstone.row_id} was purged",
        )


def save_photo(
    session: Session,
    *,
    photo_directory: Path,
    facility_id: str,
    lot_id: str,
    photo_id: str,
    taken_at: datetime,
    jpeg_content: bytes,
) -> Photo:
    """Create whichever of the row and the file is missing. The caller commits."""
    counter = lock_facility(session, facility_id)
    reject_purged_rows(session, facility_id, [lot_id, photo_id])
    lot = session.get(Lot, lot_id)
    if lot is None or lot.facility_id != facility_id:
        raise ApiError(
            status.HTTP_409_CONFLICT, ErrorCode.PARENT_MISSING, f"lot {lot_id} does not exist"
        )

    photo = session.get(Photo, photo_id)
    if photo is None:
        # Uploads lag behind pushes, so a photo can arrive after a deletion that covered it.
        if taken_at >= lot.updated_at:
            undelete_row(counter, session.get_one(Customer, lot.customer_id))
            undelete_row(counter, lot)
        photo = Photo(
            id=photo_id,
            facility_id=facility_id,
            lot_id=lot_id,
            remote_id=derive_remote_id(lot_id, photo_id),
            taken_at=taken_at,
        )
        counter.stamp_row(photo)
        session.add(photo)
    elif photo.lot_id != lot_id:
        raise ApiError(
            status.HTTP_403_FORBIDDEN,
            ErrorCode.FORBIDDEN,
            f"photoId {photo_id} belongs to another lot",
        )

    path = get_photo_path(photo_directory, photo.remote_id)
    if not photo.deleted and not path.exists():
        write_file_atomically(path, jpeg_content)
    return photo


def is_photo_visible(session: Session, *, member: Member, remote_id: str) -> bool:
    statement = (
        select(Photo.id)
        .join(Lot)
        .where(
            Photo.remote_id == remote_id,
            Photo.facility_id == member.facility_id,
            ~col(Photo.deleted),
            ~col(Lot.deleted),
        )
    )
    if member.role == Role.CUSTOMER:
        statement = statement.where(Lot.customer_id == member.customer_id)
    return session.exec(statement).first() is not None
