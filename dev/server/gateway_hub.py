"""Shares one set of fake gateways among the workers, so that each sees every message and mode."""

from multiprocessing.managers import BaseManager
from threading import Thread
from typing import cast

from sqlmodel import Session

from app.gateways.inbox import InboxPushTransport
from app.gateways.protocols import SmsMessage, WhatsAppMessage
from app.models.enums import Channel
from app.models.facility import Member
from dev.server.fake_gateways import GatewayMode, RecordedMessage, create_fake_gateways


class GatewayHub:
    """Lives in the main process. Workers call it through a `multiprocessing` proxy."""

    def __init__(self) -> None:
        self.gateways = create_fake_gateways()

    def send_sms(self, message: SmsMessage) -> None:
        self.gateways.sms.send_sms(message)
        print(f"SMS to {message.phone}: {message.text}")

    def send_template(self, message: WhatsAppMessage) -> None:
        self.gateways.whatsapp.send_template(message)

    def record_push(self, phone: str, text: str) -> None:
        self.gateways.push.record_message(phone, text)

    def list_messages(self, phone: str | None) -> list[RecordedMessage]:
        return [message for message in self.gateways.messages if phone in (None, message.to)]

    def get_modes(self, phone: str | None) -> dict[Channel, GatewayMode]:
        gateways = (self.gateways.sms, self.gateways.whatsapp, self.gateways.push)
        return {gateway.channel: gateway.get_mode(phone) for gateway in gateways}

    def set_modes(self, modes: dict[Channel, GatewayMode], phone: str | None) -> None:
        for channel, mode in modes.items():
            self.gateways.set_mode(mode, channel=channel, phone=phone)


class HubPushTransport(InboxPushTransport):
    """Writes to the inbox in the worker, because a session cannot cross to another process."""

    def __init__(self, hub: GatewayHub) -> None:
        self.hub = hub

    def send(self, member_id: str, title: str, body: str, *, session: Session, log_id: str) -> None:
        self.hub.record_push(session.get_one(Member, member_id).phone or member_id, body)
        super().send(member_id, title, body, session=session, log_id=log_id)


class HubServer(BaseManager):
    pass


class HubClient(BaseManager):
    pass


def serve_hub(hub: GatewayHub) -> str:
    """Serve `hub` to this process and its children. Return the address of its local socket."""
    HubServer.register("get_hub", lambda: hub)
    server = HubServer().get_server()
    Thread(target=server.serve_forever, daemon=True).start()
    return str(server.address)


def connect_to_hub(address: str) -> GatewayHub:
    HubClient.register("get_hub")
    client = HubClient(address)
    client.connect()
    return cast(GatewayHub, client.get_hub())  # type: ignore[attr-defined]
