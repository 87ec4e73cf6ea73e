from sqlmodel import Session

from app.models.sync import FacilityCounter


def lock_facility(session: Session, facility_id: str) -> FacilityCounter:
    """Serialise the facility's writers until the transaction ends.

    Call it before the first write and before reading any row that the write depends on. Commit
    order then equals change sequence order, so a pull cannot skip a row that commits late.
    """
    return session.get_one(
        FacilityCounter, facility_id, with_for_update=True, populate_existing=True
    )
