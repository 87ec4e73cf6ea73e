"""Validated value types shared by the API's schemas."""

import unicodedata
from datetime import UTC, datetime
from decimal import Decimal
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

from app.core.clock import truncate_to_milliseconds

MAX_WEIGHT_KG = 5000
MAX_RATE_PER_KG = 10_000
MAX_AMOUNT = Decimal("99999999.99")
MIN_YEAR = 1970
MAX_YEAR = 2200
UUID_PATTERN = r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$"


def normalize_text(value: object) -> object:
    return unicodedata.normalize("NFC", value).strip() if isinstance(value, str) else value


def normalize_timestamp(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}")
    return truncate_to_milliseconds(value.astimezone(UTC))


def format_timestamp(value: datetime) -> str:
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


@cache
def get_time_zone_names() -> set[str]:
    return available_timezones()


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError(f"unknown IANA time zone {name!r}")
    return name


NORMALIZED = BeforeValidator(normalize_text)
# `decimal_places` lets an exponent and any number of trailing zeros through.
HUNDREDTHS = AfterValidator(lambda value: round(value, 2))
THOUSANDTHS = AfterValidator(lambda value: round(value, 3))
DECIMAL_STRING = WithJsonSchema({"type": "string", "pattern": r"^-?[0-9]{1,10}(\.[0-9]{1,3})?$"})

EntityId = Annotated[str, StringConstraints(pattern=UUID_PATTERN, to_lower=True)]
Phone = Annotated[str, StringConstraints(pattern=r"^\+[1-9][0-9]{6,14}$")]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{3}$", to_upper=True)]
LotCode = Annotated[str, StringConstraints(pattern=r"^L-[0-9]{4,8}(-[A-Z]{1,4})?$")]
UpiId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9._-]{2,64}@[A-Za-z0-9.]{2,32}$")]
TimeZoneName = Annotated[str, StringConstraints(max_length=64), AfterValidator(validate_time_zone)]

Name = Annotated[str, StringConstraints(min_length=1, max_length=80), NORMALIZED]
Label = Annotated[str, StringConstraints(max_length=20), NORMALIZED]
ShortText = Annotated[str, StringConstraints(max_length=200), NORMALIZED]
LongText = Annotated[str, StringConstraints(max_length=500), NORMALIZED]

WeightKg = Annotated[
    Decimal, Field(gt=0, le=MAX_WEIGHT_KG, decimal_places=3), THOUSANDTHS, DECIMAL_STRING
]
RatePerKg = Annotated[
    Decimal, Field(gt=0, le=MAX_RATE_PER_KG, decimal_places=2), HUNDREDTHS, DECIMAL_STRING
]
Amount = Annotated[
    Decimal, Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT, decimal_places=2), HUNDREDTHS, DECIMAL_STRING
]
Ratio = Annotated[Decimal, DECIMAL_STRING]
BagCount = Annotated[int, Field(ge=1, le=999, strict=True)]

Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, return_type=str, when_used="json"),
]
