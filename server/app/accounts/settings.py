from typing import Annotated

from pydantic import BaseModel, NonNegativeInt, PositiveInt, StringConstraints, field_validator
from pydantic_settings import NoDecode

PhonePrefix = Annotated[str, StringConstraints(pattern=r"^\+[0-9]*$")]


class AccountSettings(BaseModel):
    session_lifetime_days: PositiveInt = 90
    allowed_phone_prefixes: Annotated[tuple[PhonePrefix, ...], NoDecode] = ("+91",)
    otp_resend_interval_seconds: NonNegativeInt = 60
    otp_hourly_limit_per_phone: PositiveInt = 5
    otp_hourly_limit_per_address: PositiveInt = 60
    otp_hourly_limit_for_unknown_phones: PositiveInt = 100
    otp_hourly_failure_limit: PositiveInt = 10

    @field_validator("allowed_phone_prefixes", mode="before")
    @classmethod
    def split_prefixes(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value
