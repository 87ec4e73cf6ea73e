from datetime import datetime
from uuid import UUID

RANDOM_BIT_COUNT = 74


def format_uuid7(created_at: datetime, random_bits: int) -> str:
    """Build an RFC 9562 version 7 UUID. The standard library has one only from Python 3.14."""
    milliseconds = int(created_at.timestamp() * 1000)
    high_bits, low_bits = divmod(random_bits, 1 << 62)
    return str(UUID(int=milliseconds << 80 | 7 << 76 | high_bits << 64 | 2 << 62 | low_bits))
