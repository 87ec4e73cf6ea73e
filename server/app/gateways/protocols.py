from dataclasses import dataclass
from typing import Protocol

from sqlmodel import Session

from app.models.enums import Language, Stage


class GatewayError(Exception):
    """The gateway did not accept a message. `reason` holds no phone number or message text."""

    def __init__(self, reason: str, *, is_retryable: bool = True) -> None:
        super().__init__(reason)
        self.is_retryable = is_retryable


@dataclass(frozen=True)
class SmsMessage:
    phone: str
    text: str
    validity_minutes: int
    delivery_report_url: str | None = None


@dataclass(frozen=True)
class WhatsAppMessage:
    """Selects an approved template by `stage` and `language`, and fills it with `parameters`."""

    phone: str
    stage: Stage
    language: Language
    parameters: list[str]
    # Echoed in the status webhook.
    attempt_id: str


class SmsGateway(Protocol):
    def send_sms(self, message: SmsMessage) -> None:
        """Hand `message` to the carrier, or raise `GatewayError`."""


class WhatsAppGateway(Protocol):
    def send_template(self, message: WhatsAppMessage) -> None:
        """Hand `message` to WhatsApp, or raise `GatewayError`."""


class PushTransport(Protocol):
    """Both methods commit `session`."""

    def register(self, token: str, *, session: Session, auth_session_id: str) -> None:
        """Make the device that holds `auth_session_id` a recipient of pushes."""

    def send(self, member_id: str, title: str, body: str, *, session: Session, log_id: str) -> None:
        """Offer a message to the devices of `member_id`, or raise `GatewayError`."""


@dataclass(frozen=True)
class Gateways:
    sms: SmsGateway
    whatsapp: WhatsAppGateway | None = None
    push: PushTransport | None = None
    # The numbers that `sms` may be given.
    sms_phone_prefixes: tuple[str, ...] = ("+",)
