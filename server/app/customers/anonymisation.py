from sqlmodel import col, select

from app.customers.members import deactivate_customer_members, scrub_customer_members
from app.models.customer import Customer
from app.models.enums import PreferredChannel
from app.models.ledger import HeldPayment, LedgerEntry, MonetaryModel
from app.notifications.queue import scrub_customer_messages
from app.sync.batch import PushBatch


def scrub_notes(batch: PushBatch, model: type[MonetaryModel], customer: Customer) -> None:
    statement = select(model).where(model.customer_id == customer.id)
    rows = batch.session.exec(statement.order_by(col(model.change_sequence))).all()
    # Entries with equal times are ordered by change sequence, so all of them are re-stamped.
    for row in rows:
        row.note = None
        batch.counter.stamp_row(row)


def anonymise_customer(batch: PushBatch, customer: Customer) -> None:
    """Remove the customer's personal data everywhere, and keep the amounts."""
    customer.anonymised = True
    customer.name = ""
    customer.phone = None
    customer.notes = None
    customer.preferred_channel = PreferredChannel.NONE
    customer.updated_at = batch.received_at
    batch.counter.stamp_row(customer)

    batch.flush_rows()
    deactivate_customer_members(batch.session, customer)
    scrub_customer_members(batch.session, customer)
    scrub_notes(batch, LedgerEntry, customer)
    scrub_notes(batch, HeldPayment, customer)
    scrub_customer_messages(batch.session, batch.counter, customer.id)
