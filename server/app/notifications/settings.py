from typing import Annotated, Literal, Self

from pydantic import (
    BaseModel,
    HttpUrl,
    NonNegativeFloat,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    StringConstraints,
    field_validator,
    model_validator,
)
from pydantic_settings import NoDecode

PhonePrefix = Annotated[str, StringConstraints(pattern=r"^\+[0-9]*$")]

# The settings of a group are useless apart, so a partly set group is a mistake.
SETTING_GROUPS = [
    ["kannel_url", "kannel_username", "kannel_password"],
    [
        "whatsapp_url",
        "whatsapp_phone_number_id",
        "whatsapp_access_token",
        "whatsapp_app_secret",
        "whatsapp_verify_token",
    ],
    ["smtp_host", "smtp_sender", "operator_email"],
    ["smtp_username", "smtp_password"],
]


class NotificationSettings(BaseModel):
    """Described in docs/notifications.md and docs/deployment.md."""

    daily_message_limit: PositiveInt = 1000
    notification_poll_seconds: PositiveFloat = 1
    # The delays before the second and the third attempt.
    notification_retry_delays_seconds: tuple[NonNegativeFloat, NonNegativeFloat] = (10, 30)
    push_acknowledgement_timeout_seconds: PositiveFloat = 45

    # Anyone can create a facility, and an SMS abroad can cost the operator a premium rate.
    allowed_phone_prefixes: Annotated[tuple[PhonePrefix, ...], NoDecode] = ("+91",)
    kannel_url: HttpUrl | None = None
    kannel_username: str | None = None
    kannel_password: SecretStr | None = None
    # This server's address as Kannel reaches it. Without it, no delivery report is requested.
    kannel_report_base_url: HttpUrl | None = None
    sms_validity_minutes: PositiveInt = 720

    whatsapp_url: HttpUrl | None = None
    whatsapp_api_version: str = "v26.0"
    whatsapp_phone_number_id: str | None = None
    whatsapp_access_token: SecretStr | None = None
    whatsapp_app_secret: SecretStr | None = None
    whatsapp_verify_token: SecretStr | None = None

    operator_email: str | None = None
    smtp_host: str | None = None
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_sender: str | None = None
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    @field_validator("allowed_phone_prefixes", mode="before")
    @classmethod
    def split_prefixes(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @model_validator(mode="after")
    def reject_incomplete_groups(self) -> Self:
        for group in SETTING_GROUPS:
            set_names = [name.upper() for name in group if getattr(self, name)]
            missing_names = [name.upper() for name in group if not getattr(self, name)]
            if set_names and missing_names:
                raise ValueError(f"{', '.join(missing_names)} must be set with {set_names[0]}")
        return self
