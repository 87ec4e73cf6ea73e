"""Removes the rows that were deleted long ago, leaving a tombstone for each."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import ColumnElement, union
from sqlmodel import Session, col, delete, select

from app.core.clock import get_current_time
from app.core.database import open_session
from app.core.dependencies import AppContext
from app.customers.members import scrub_customer_members
from app.models.base import FacilityScopedModel
from app.models.customer import Customer
from app.models.ledger import HeldPayment
from app.models.lot import Lot, StageEvent
from app.models.notification import NotificationLog
from app.models.photo import Photo
from app.models.sync import AppliedItem
from app.photos.storage import delete_photo_files
from app.sync.batch import REPLAY_WINDOW
from app.sync.counter import lock_facility
from app.sync.tombstones import create_tombstone

DELETED_ROW_RETENTION = timedelta(days=30)
APPLIED_ITEM_RETENTION = 3 * REPLAY_WINDOW

RowT = TypeVar("RowT", bound=FacilityScopedModel)


class FacilityPurge:
    """One facility's purge transaction. Creating it locks the facility."""

    def __init__(self, session: Session, facility_id: str, deleted_before: datetime) -> None:
        self.session = session
        self.counter = lock_facility(session, facility_id)
        self.deleted_before = deleted_before
        self.purged_remote_ids: list[str] = []

    def purge_expired_rows(self) -> None:
        for photo in self.session.exec(select(Photo).where(self.match_expired(Photo))).all():
            lot = self.session.get_one(Lot, photo.lot_id)
            self.purge_photos(col(Photo.id) == photo.id, lot.customer_id)
        for lot in self.session.exec(select(Lot).where(self.match_expired(Lot))).all():
            self.purge_lot(lot)
        has_lots = select(Lot.id).where(Lot.customer_id == Customer.id).exists()
        customers = select(Customer).where(self.match_expired(Customer), ~has_lots)
        for customer in self.session.exec(customers).all():
            self.purge_customer(customer)

    def match_expired(self, model: type[Customer | Lot | Photo]) -> ColumnElement[bool]:
        is_in_facility = col(model.facility_id) == self.counter.facility_id
        return is_in_facility & (col(model.deleted_at) < self.deleted_before)

    def purge_photos(self, condition: ColumnElement[bool], customer_id: str) -> None:
        photos = self.purge_rows(Photo, condition, customer_id)
        self.purged_remote_ids += [photo.remote_id for photo in photos]

    def purge_lot(self, lot: Lot) -> None:
        self.purge_photos(col(Photo.lot_id) == lot.id, lot.customer_id)
        # A log stays with the customer that it was sent to, even if the lot has moved.
        logs = select(NotificationLog).where(NotificationLog.lot_id == lot.id)
        for log in self.session.exec(logs).all():
            self.purge_rows(NotificationLog, col(NotificationLog.id) == log.id, log.customer_id)
        self.purge_rows(StageEvent, col(StageEvent.lot_id) == lot.id, lot.customer_id)
        self.purge_rows(Lot, col(Lot.id) == lot.id, lot.customer_id)

    def purge_customer(self, customer: Customer) -> None:
        scrub_customer_members(self.session, customer)
        for model in (NotificationLog, HeldPayment):
            self.purge_rows(model, col(model.customer_id) == customer.id, customer.id)
        self.purge_rows(Customer, col(Customer.id) == customer.id, customer.id)

    def purge_rows(
        self, model: type[RowT], condition: ColumnElement[bool], customer_id: str
    ) -> Sequence[RowT]:
        rows = self.session.exec(select(model).where(condition)).all()
        for row in rows:
            tombstone = create_tombstone(row, customer_id=customer_id, is_purged=True)
            self.counter.stamp_row(tombstone)
            self.session.add(tombstone)
            self.session.delete(row)
        self.session.flush()
        return rows


def find_facilities_to_purge(session: Session, deleted_before: datetime) -> Sequence[str]:
    statements = [
        select(model.facility_id).where(col(model.deleted_at) < deleted_before)
        for model in (Customer, Lot, Photo)
    ]
    return session.scalars(union(*statements)).all()


def purge_deleted_rows(context: AppContext) -> None:
    deleted_before = get_current_time() - DELETED_ROW_RETENTION
    with open_session(context.engine) as session:
        for facility_id in find_facilities_to_purge(session, deleted_before):
            purge = FacilityPurge(session, facility_id, deleted_before)
            purge.purge_expired_rows()
            session.commit()
            delete_photo_files(context.settings.photo_directory, purge.purged_remote_ids)


def purge_applied_items(context: AppContext) -> None:
    applied_before = get_current_time() - APPLIED_ITEM_RETENTION
    with open_session(context.engine) as session, session.begin():
        session.exec(delete(AppliedItem).where(col(AppliedItem.applied_at) < applied_before))
