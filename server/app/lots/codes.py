"""Lot codes. No used code has a number above the counter's `last_lot_number`."""

from collections.abc import Set

from app.models.sync import FacilityCounter

# Far above a season of offline work. It stops one corrupt code from exhausting the eight digits.
MAX_LOT_NUMBER_GAP = 100_000


def parse_lot_number(code: str) -> int:
    """Return 142 for `L-0142` and for `L-0142-B`."""
    return int(code.split("-")[1])


def assign_next_code(counter: FacilityCounter) -> str:
    counter.last_lot_number += 1
    return f"L-{counter.last_lot_number:04}"


def reserve_code(counter: FacilityCounter, code: str, used_codes: Set[str]) -> str:
    """Return `code` and move the sequence past it, or the next plain code if it is unusable."""
    lot_number = parse_lot_number(code)
    if code in used_codes or lot_number > counter.last_lot_number + MAX_LOT_NUMBER_GAP:
        return assign_next_code(counter)
    counter.last_lot_number = max(counter.last_lot_number, lot_number)
    return code
