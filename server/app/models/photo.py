from datetime import datetime

from sqlalchemy import Index
from sqlmodel import Field

from app.models.base import TABLE_OPTIONS, DeletableModel, FacilityScopedModel
from app.models.columns import IdType, TimestampType


class Photo(DeletableModel, FacilityScopedModel, table=True):
    """An uploaded photo. `remote_id` names its file in the photo directory."""

    __tablename__ = "photos"
    __table_args__ = (Index(None, "facility_id", "change_sequence"), TABLE_OPTIONS)

    lot_id: str = Field(foreign_key="lots.id", sa_type=IdType, index=True)
    remote_id: str = Field(sa_type=IdType, unique=True)
    taken_at: datetime = Field(sa_type=TimestampType)
