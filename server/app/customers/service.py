"""Applies pushed customers."""

from datetime import datetime
from typing import Any

from sqlmodel import not_, or_, select

from app.core.errors import ErrorCode
from app.customers.anonymisation import anonymise_customer
from app.customers.members import deactivate_customer_members
from app.customers.rates import get_effective_rate, record_issued_rate
from app.models.customer import Customer
from app.models.enums import HeldPaymentStatus, PreferredChannel
from app.models.ledger import HeldPayment, LedgerEntry
from app.models.lot import Lot
from app.sync.batch import PushBatch
from app.sync.deletion import merge_deletion, undelete_row
from app.sync.item_errors import ItemBlockedError, ItemRejectedError, create_conflict_error
from app.sync.merge import get_carried_fields, select_winning_fields, write_fields
from app.sync.schemas import CustomerItem


def apply_customer_item(batch: PushBatch, item: CustomerItem) -> None:
    customer = batch.rows.customers.find_target(item.row_id)
    edited_at = batch.correct_time(item, item.payload.updated_at)
    if customer is None:
        create_customer(batch, item, edited_at)
    elif item.op == "delete":
        delete_customer(batch, item, customer, edited_at)
    elif item.payload.anonymised:
        anonymise_customer(batch, customer)
    elif not item.payload.create_only:
        edit_customer(batch, item, customer, edited_at)
    elif batch.is_replay(item) and not customer.anonymised:
        fill_unset_fields(batch, item, customer, edited_at)
    if batch.is_owner:
        record_issued_rate(batch.facility, item.payload.rate_per_kg)


def resolve_customer(batch: PushBatch, customer_id: str) -> Customer:
    """Return the parent of new work, restoring a deleted one and replacing a purged one.

    This changes rows, so it comes after the item's other checks.
    """
    customer = batch.rows.customers.find_parent(customer_id)
    if customer is not None:
        undelete_row(batch.counter, customer)
        return customer
    if customer_id not in batch.rows.purged_ids:
        raise ItemBlockedError(ErrorCode.PARENT_MISSING)
    return insert_empty_customer(batch, customer_id, batch.received_at)


def insert_empty_customer(batch: PushBatch, customer_id: str, created_at: datetime) -> Customer:
    customer = Customer(
        id=customer_id,
        facility_id=batch.facility.id,
        name="",
        created_at=created_at,
        updated_at=created_at,
    )
    batch.insert_row(customer)
    batch.rows.customers.add_row(customer)
    batch.rows.purged_ids.discard(customer_id)
    return customer


def get_permitted_fields(
    batch: PushBatch, item: CustomerItem, customer: Customer | None
) -> dict[str, Any]:
    """Return the item's fields. Staff may repeat the customer's rate but not change it."""
    fields = get_carried_fields(item.payload, exclude={"anonymised", "create_only"})
    current_rate = customer.rate_per_kg if customer else None
    if not batch.is_owner and fields.pop("rate_per_kg", current_rate) != current_rate:
        raise ItemRejectedError(ErrorCode.FORBIDDEN)
    return fields


def create_customer(batch: PushBatch, item: CustomerItem, created_at: datetime) -> None:
    fields = get_permitted_fields(batch, item, None)
    if item.payload.name is None or item.payload.anonymised or item.op == "delete":
        raise batch.create_missing_row_error(item.row_id)
    customer = insert_empty_customer(batch, item.row_id, created_at)
    customer.preferred_channel = PreferredChannel.SMS
    write_customer_fields(customer, fields, created_at)


def edit_customer(
    batch: PushBatch, item: CustomerItem, customer: Customer, edited_at: datetime
) -> None:
    fields = select_winning_fields(customer, get_permitted_fields(batch, item, customer), edited_at)
    if customer.anonymised:
        if batch.is_replay(item):
            # The edit was applied before the anonymisation, which then superseded it.
            return
        raise ItemRejectedError(ErrorCode.CUSTOMER_ANONYMISED)

    if edited_at >= customer.updated_at:
        undelete_row(batch.counter, customer)
    if fields.get("rate_per_kg", customer.rate_per_kg) != customer.rate_per_kg:
        customer.previous_rate_per_kg = get_effective_rate(batch.facility, customer)
    if fields.get("phone", customer.phone) != customer.phone:
        deactivate_customer_members(batch.session, customer)
    write_customer_fields(customer, fields, edited_at)
    # Also when every field lost, so that the device pulls the winning values.
    batch.counter.stamp_row(customer)


def fill_unset_fields(
    batch: PushBatch, item: CustomerItem, customer: Customer, created_at: datetime
) -> None:
    """Complete an imported customer whom another device's replayed rename created first."""
    fields = {
        name: value
        for name, value in get_permitted_fields(batch, item, customer).items()
        if name not in customer.field_updated_at
    }
    write_customer_fields(customer, fields, created_at)
    batch.counter.stamp_row(customer)


def write_customer_fields(customer: Customer, fields: dict[str, Any], edited_at: datetime) -> None:
    write_fields(customer, fields, edited_at)
    if customer.phone is None:
        customer.preferred_channel = PreferredChannel.NONE


def delete_customer(
    batch: PushBatch, item: CustomerItem, customer: Customer, deleted_at: datetime
) -> None:
    if has_history(batch, customer):
        raise create_conflict_error(
            ErrorCode.CUSTOMER_HAS_HISTORY, awaits_replay=batch.is_replay(item)
        )
    merge_deletion(batch.counter, customer, deleted_at)
    if customer.deleted:
        deactivate_customer_members(batch.session, customer)


def has_history(batch: PushBatch, customer: Customer) -> bool:
    """Deleted lots and dismissed payments do not count, because no screen shows them."""
    lots = select(Lot.id).where(Lot.customer_id == customer.id, not_(Lot.deleted))
    entries = select(LedgerEntry.id).where(LedgerEntry.customer_id == customer.id)
    held_payments = select(HeldPayment.id).where(
        HeldPayment.customer_id == customer.id, HeldPayment.status == HeldPaymentStatus.PENDING
    )
    batch.flush_rows()
    statement = select(or_(lots.exists(), entries.exists(), held_payments.exists()))
    return batch.session.exec(statement).one()
