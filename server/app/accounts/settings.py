from pydantic import BaseModel, NonNegativeInt, PositiveInt


class AccountSettings(BaseModel):
    session_lifetime_days: PositiveInt = 90
    otp_resend_interval_seconds: NonNegativeInt = 60
    otp_hourly_limit_per_phone: PositiveInt = 5
    otp_hourly_limit_per_address: PositiveInt = 60
    otp_hourly_limit_for_unknown_phones: PositiveInt = 100
    otp_hourly_failure_limit: PositiveInt = 10
