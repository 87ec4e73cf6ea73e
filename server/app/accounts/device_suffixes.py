from sqlmodel import Session, func, select

from app.models.account import DeviceSuffix

# On a sack, I and O read as 1 and 0.
SUFFIX_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ"


def format_device_suffix(device_index: int) -> str:
    """Count like spreadsheet columns: index 0 is A, 23 is Z and 24 is AA."""
    quotient, remainder = divmod(device_index, len(SUFFIX_ALPHABET))
    prefix = format_device_suffix(quotient - 1) if quotient else ""
    return prefix + SUFFIX_ALPHABET[remainder]


def assign_device_suffix(session: Session, *, facility_id: str, device_id: str) -> str:
    """Return the device's permanent suffix. The caller holds the facility's lock."""
    row = session.get(DeviceSuffix, (facility_id, device_id))
    if row is None:
        device_count = session.exec(
            select(func.count()).where(DeviceSuffix.facility_id == facility_id)
        ).one()
        row = DeviceSuffix(
            facility_id=facility_id, device_id=device_id, suffix=format_device_suffix(device_count)
        )
        session.add(row)
    return row.suffix
