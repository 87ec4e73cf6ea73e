from enum import StrEnum, auto


class Role(StrEnum):
    OWNER = auto()
    STAFF = auto()
    CUSTOMER = auto()


class Stage(StrEnum):
    RECEIVED = auto()
    DRYING = auto()
    DRIED = auto()
    READY = auto()
    PICKED_UP = auto()
    CANCELLED = auto()


class StageEventKind(StrEnum):
    TRANSITION = auto()
    WEIGHT = auto()
    ROLLBACK = auto()


class LedgerEntryKind(StrEnum):
    CHARGE = auto()
    PAYMENT = auto()
    ADJUSTMENT = auto()


class ReversalCause(StrEnum):
    """Why a charge was reversed. The app words it in the reader's language."""

    WEIGHT_CORRECTED = auto()
    RATE_CORRECTED = auto()
    CUSTOMER_CHANGED = auto()
    ROLLED_BACK = auto()
    WAIVED = auto()


class PaymentMethod(StrEnum):
    CASH = auto()
    BANK = auto()
    UPI = auto()
    OTHER = auto()


class HeldPaymentStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DISMISSED = auto()


class Channel(StrEnum):
    PUSH = auto()
    WHATSAPP = auto()
    SMS = auto()


class PreferredChannel(StrEnum):
    PUSH = auto()
    WHATSAPP = auto()
    SMS = auto()
    NONE = auto()


class NotificationStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    FAILED = auto()


class NotificationError(StrEnum):
    GATEWAY_REFUSED = auto()
    UNDELIVERABLE = auto()
    NOT_ACKNOWLEDGED = auto()
    DAILY_LIMIT_REACHED = auto()
    NO_USABLE_CHANNEL = auto()
    # The message became obsolete before it was sent. This is not a delivery fault.
    CANCELLED = auto()


class Language(StrEnum):
    ENGLISH = "en"
    MALAYALAM = "ml"
    TAMIL = "ta"


class SyncTable(StrEnum):
    FACILITIES = "facilities"
    MEMBERS = "members"
    CUSTOMERS = "customers"
    LOTS = "lots"
    STAGE_EVENTS = "stageEvents"
    LEDGER_ENTRIES = "ledgerEntries"
    HELD_PAYMENTS = "heldPayments"
    PHOTOS = "photos"
    NOTIFICATION_LOGS = "notificationLogs"
