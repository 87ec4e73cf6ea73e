"""Importing this package registers every table in `SQLModel.metadata`."""

from app.models import account, customer, facility, ledger, lot, notification, photo, sync

__all__ = ["account", "customer", "facility", "ledger", "lot", "notification", "photo", "sync"]
