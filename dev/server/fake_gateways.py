from dataclasses import dataclass, field

from app.gateways.protocols import GatewayError, SmsMessage


@dataclass
class FakeSmsGateway:
    messages: list[SmsMessage] = field(default_factory=list)
    is_refusing: bool = False

    def send_sms(self, message: SmsMessage) -> None:
        if self.is_refusing:
            raise GatewayError("fake SMS gateway is set to refuse")
        self.messages.append(message)
