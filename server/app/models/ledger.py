from datetime import datetime
from decimal import Decimal

from sqlalchemy import Index
from sqlmodel import Field

from app.models.base import TABLE_OPTIONS, FacilityScopedModel
from app.models.columns import IdType, TimestampType, create_enum_type
from app.models.enums import HeldPaymentStatus, LedgerEntryKind, PaymentMethod, ReversalCause


class MonetaryModel(FacilityScopedModel):
    customer_id: str = Field(foreign_key="customers.id", sa_type=IdType)
    # Signed: positive raises the customer's debt, so a payment is negative.
    amount: Decimal = Field(max_digits=12, decimal_places=2)
    method: PaymentMethod | None = Field(default=None, sa_type=create_enum_type(PaymentMethod))
    note: str | None = Field(default=None, max_length=200)
    at: datetime = Field(sa_type=TimestampType)
    by_member_id: str = Field(foreign_key="members.id", sa_type=IdType)


class LedgerEntry(MonetaryModel, table=True):
    __tablename__ = "ledger_entries"
    __table_args__ = (
        Index(None, "facility_id", "change_sequence"),
        Index(None, "customer_id", "change_sequence"),
        TABLE_OPTIONS,
    )

    # A reversal has the kind of the entry that it negates.
    kind: LedgerEntryKind = Field(sa_type=create_enum_type(LedgerEntryKind))
    reason: str | None = Field(default=None, max_length=200)
    reversed_entry_id: str | None = Field(default=None, sa_type=IdType, unique=True)
    is_opening_balance: bool = False

    # Set on charges, which keep their own figures because the lot can change or move.
    lot_id: str | None = Field(default=None, foreign_key="lots.id", sa_type=IdType, index=True)
    lot_code: str | None = Field(default=None, max_length=16)
    raw_kg: Decimal | None = Field(default=None, max_digits=7, decimal_places=3)
    rate_per_kg: Decimal | None = Field(default=None, max_digits=7, decimal_places=2)
    reversal_cause: ReversalCause | None = Field(
        default=None, sa_type=create_enum_type(ReversalCause)
    )


class HeldPayment(MonetaryModel, table=True):
    """A staff payment that arrived without permission.

    Accepting it appends a ledger entry with the same id.
    """

    __tablename__ = "held_payments"
    __table_args__ = (Index(None, "facility_id", "change_sequence"), TABLE_OPTIONS)

    status: HeldPaymentStatus = Field(
        default=HeldPaymentStatus.PENDING, sa_type=create_enum_type(HeldPaymentStatus)
    )
