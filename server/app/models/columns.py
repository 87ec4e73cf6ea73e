"""Column types that behave the same on MySQL and MariaDB."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import Dialect, Enum, TypeDecorator
from sqlalchemy.dialects import mysql


class IdType(TypeDecorator[str]):
    """A UUID in its canonical text form."""

    impl = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
    cache_ok = True


class TimestampType(TypeDecorator[datetime]):
    """An aware datetime, stored in UTC with milliseconds."""

    impl = mysql.DATETIME(fsp=3)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


def create_enum_type(enum_class: type[StrEnum]) -> Any:
    """Store the values of `enum_class` as VARCHAR, so that a new value needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=24,
        values_callable=lambda members: [member.value for member in members],
    )
