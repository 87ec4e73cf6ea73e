"""Gateways that record messages in memory, for the dev server and the tests."""

from dataclasses import dataclass
from enum import StrEnum, auto
from threading import Condition

from sqlmodel import Session

from app.gateways.inbox import InboxPushTransport
from app.gateways.protocols import GatewayError, Gateways, SmsMessage, WhatsAppMessage
from app.models.enums import Channel
from app.models.facility import Member
from app.notifications.templates import DEFAULT_TEMPLATES, WHATSAPP_VARIABLE_NAMES, render_template

SLOW_DELAY_SECONDS = 15


class GatewayMode(StrEnum):
    NORMAL = auto()
    REFUSE = auto()
    # A call blocks for `SLOW_DELAY_SECONDS`, or until the mode changes.
    SLOW = auto()


@dataclass(frozen=True)
class RecordedMessage:
    channel: Channel
    to: str
    text: str


class FakeGateway:
    channel: Channel

    def __init__(self, recorded_messages: list[RecordedMessage]) -> None:
        self.call_count = 0
        self._recorded_messages = recorded_messages
        self._default_mode = GatewayMode.NORMAL
        self._mode_by_phone: dict[str, GatewayMode] = {}
        self._mode_changed = Condition()

    def get_mode(self, phone: str | None = None) -> GatewayMode:
        if phone is None:
            return self._default_mode
        return self._mode_by_phone.get(phone, self._default_mode)

    def set_mode(self, mode: GatewayMode, phone: str | None = None) -> None:
        """Set the mode of the recipient `phone`, or else of all that have no mode of their own."""
        with self._mode_changed:
            if phone is None:
                self._default_mode = mode
            else:
                self._mode_by_phone[phone] = mode
            self._mode_changed.notify_all()

    def record_message(self, phone: str, text: str) -> None:
        with self._mode_changed:
            self.call_count += 1
            self._mode_changed.wait_for(
                lambda: self.get_mode(phone) != GatewayMode.SLOW, SLOW_DELAY_SECONDS
            )
            if self.get_mode(phone) == GatewayMode.REFUSE:
                raise GatewayError(f"fake {self.channel} gateway is set to refuse")
            self._recorded_messages.append(RecordedMessage(self.channel, phone, text))


class FakeSmsGateway(FakeGateway):
    channel = Channel.SMS

    def __init__(self, recorded_messages: list[RecordedMessage]) -> None:
        super().__init__(recorded_messages)
        self.messages: list[SmsMessage] = []

    def send_sms(self, message: SmsMessage) -> None:
        self.record_message(message.phone, message.text)
        self.messages.append(message)


class FakeWhatsAppGateway(FakeGateway):
    channel = Channel.WHATSAPP

    def __init__(self, recorded_messages: list[RecordedMessage]) -> None:
        super().__init__(recorded_messages)
        self.messages: list[WhatsAppMessage] = []

    def send_template(self, message: WhatsAppMessage) -> None:
        values = dict(zip(WHATSAPP_VARIABLE_NAMES[message.stage], message.parameters, strict=True))
        template = DEFAULT_TEMPLATES[message.language][message.stage]
        self.record_message(message.phone, render_template(template, values))
        self.messages.append(message)


class FakePushTransport(FakeGateway, InboxPushTransport):
    """Records a push and then puts it in the real inbox, so that the app displays it."""

    channel = Channel.PUSH

    def send(self, member_id: str, title: str, body: str, *, session: Session, log_id: str) -> None:
        self.record_message(session.get_one(Member, member_id).phone or member_id, body)
        super().send(member_id, title, body, session=session, log_id=log_id)


@dataclass(frozen=True, kw_only=True)
class FakeGateways(Gateways):
    sms: FakeSmsGateway
    whatsapp: FakeWhatsAppGateway
    push: FakePushTransport
    # The accepted messages of all channels, oldest first.
    messages: list[RecordedMessage]

    def set_mode(
        self, mode: GatewayMode, *, channel: Channel | None = None, phone: str | None = None
    ) -> None:
        """Set the mode of `channel` for the recipient `phone`. None selects all."""
        for gateway in (self.sms, self.whatsapp, self.push):
            if channel in (None, gateway.channel):
                gateway.set_mode(mode, phone)


def create_fake_gateways() -> FakeGateways:
    messages: list[RecordedMessage] = []
    return FakeGateways(
        sms=FakeSmsGateway(messages),
        whatsapp=FakeWhatsAppGateway(messages),
        push=FakePushTransport(messages),
        messages=messages,
    )
