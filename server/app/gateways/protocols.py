from dataclasses import dataclass
from typing import Protocol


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


class SmsGateway(Protocol):
    def send_sms(self, message: SmsMessage) -> None:
        """Hand `message` to the carrier, or raise `GatewayError`."""


@dataclass(frozen=True)
class Gateways:
    sms: SmsGateway
