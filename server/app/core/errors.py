from enum import StrEnum, auto

from fastapi import status


class ErrorCode(StrEnum):
    """Identifiers of request errors and push item results. The app maps each to user text."""

    # Any request
    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    FORBIDDEN = auto()
    BODY_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    # Accounts
    COUNTRY_NOT_SUPPORTED = auto()
    SMS_UNAVAILABLE = auto()
    OTP_INCORRECT = auto()
    OTP_EXPIRED = auto()
    OTP_ATTEMPTS_EXCEEDED = auto()
    NOT_INVITED = auto()
    SESSION_EXPIRED = auto()
    SESSION_REVOKED = auto()
    SIGN_IN_REQUIRED = auto()
    MEMBER_REMOVED = auto()
    MEMBER_EXISTS = auto()
    LAST_OWNER = auto()

    # Sync
    EPOCH_CHANGED = auto()
    INVALID_PAYLOAD = auto()
    PARENT_MISSING = auto()
    ROW_PURGED = auto()
    CURRENCY_LOCKED = auto()
    CUSTOMER_ANONYMISED = auto()
    CUSTOMER_HAS_HISTORY = auto()
    LOT_HAS_LEDGER_ENTRIES = auto()
    WEIGHT_ABOVE_RAW = auto()
    RAW_BELOW_DRY = auto()
    STAGE_CONFLICT = auto()
    RATE_UNKNOWN = auto()
    ENTRY_ALREADY_REVERSED = auto()
    PAYMENT_ALREADY_REVIEWED = auto()

    # Photos
    INVALID_IMAGE = auto()


class ApiError(Exception):
    """Fails the whole request with the body `{errorCode, detail}`."""

    def __init__(
        self,
        status_code: int,
        error_code: ErrorCode,
        detail: str,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(detail)
        self.status_code = status_code
        self.error_code = error_code
        self.detail = detail
        self.headers = headers


class RateLimitError(ApiError):
    def __init__(self, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__(
            status.HTTP_429_TOO_MANY_REQUESTS,
            ErrorCode.RATE_LIMITED,
            f"limit on {limit_name} reached; retry after {retry_after_seconds} s",
            {"Retry-After": str(retry_after_seconds)},
        )
