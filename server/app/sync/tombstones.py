from app.models.base import FacilityScopedModel
from app.models.lot import Lot
from app.models.sync import Tombstone
from app.sync.tables import TABLE_DEFINITIONS

TABLES_BY_MODEL = {definition.model: table for table, definition in TABLE_DEFINITIONS.items()}


def create_tombstone(row: FacilityScopedModel, *, customer_id: str, is_purged: bool) -> Tombstone:
    return Tombstone(
        facility_id=row.facility_id,
        table=TABLES_BY_MODEL[type(row)],
        row_id=row.id,
        customer_id=customer_id,
        is_purged=is_purged,
        lot_code=row.code if isinstance(row, Lot) else None,
    )
