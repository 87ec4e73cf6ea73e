"""A cursor is `EPOCH:SEQUENCE`. Devices treat it as opaque."""

import re

from fastapi import status

from app.core.errors import ApiError, ErrorCode
from app.models.sync import FacilityCounter

CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9a-f]+):(?P<sequence>[0-9]{1,18})")


def format_cursor(counter: FacilityCounter, sequence: int) -> str:
    return f"{counter.epoch}:{sequence}"


def parse_cursor(counter: FacilityCounter, cursor: str | None) -> int:
    """Return the change sequence of `cursor`, which must come from `counter`'s history."""
    if not cursor:
        return 0
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None:
        raise ApiError(
            status.HTTP_422_UNPROCESSABLE_CONTENT,
            ErrorCode.INVALID_REQUEST,
            "cursor must be a value returned by GET /sync/pull",
        )
    sequence = int(match["sequence"])
    if match["epoch"] != counter.epoch or sequence > counter.change_sequence:
        raise ApiError(
            status.HTTP_409_CONFLICT,
            ErrorCode.EPOCH_CHANGED,
            "cursor predates a server restore; replay the retained items and pull without it",
        )
    return sequence
