from datetime import UTC, datetime


def truncate_to_milliseconds(value: datetime) -> datetime:
    """Drop the digits that DATETIME(3) would round, possibly into the next day."""
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    return truncate_to_milliseconds(datetime.now(UTC))
