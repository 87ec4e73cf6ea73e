"""Decides which channels can reach a customer."""

from functools import cached_property

from sqlmodel import Session, col, select

from app.accounts.sessions import match_valid_session
from app.gateways.protocols import Gateways
from app.models.account import AuthSession
from app.models.customer import Customer
from app.models.enums import Channel, PreferredChannel
from app.models.facility import Facility, Member
from app.models.notification import PushRegistration

FALLBACK_ORDER = [Channel.PUSH, Channel.WHATSAPP, Channel.SMS]


def get_available_channels(gateways: Gateways) -> list[Channel]:
    """Return the channels that have a gateway, in fallback order."""
    gateway_by_channel = {
        Channel.PUSH: gateways.push,
        Channel.WHATSAPP: gateways.whatsapp,
        Channel.SMS: gateways.sms,
    }
    return [channel for channel in FALLBACK_ORDER if gateway_by_channel[channel] is not None]


def accepts_messages(customer: Customer) -> bool:
    return customer.phone is not None and customer.preferred_channel != PreferredChannel.NONE


class ChannelSelector:
    """Serves one transaction of one facility, with at most one query and no flush."""

    def __init__(self, session: Session, facility: Facility, gateways: Gateways) -> None:
        self._session = session
        self._facility = facility
        self._gateways = gateways

    def get_usable_channels(self, customer: Customer) -> list[Channel]:
        if not accepts_messages(customer):
            return []
        return [
            channel
            for channel in get_available_channels(self._gateways)
            if self._facility.channels[channel] and self._can_reach_customer(channel, customer)
        ]

    def choose_first_channel(self, customer: Customer) -> Channel | None:
        usable_channels = self.get_usable_channels(customer)
        if not usable_channels:
            return None
        preferred_channel = Channel(customer.preferred_channel)
        return preferred_channel if preferred_channel in usable_channels else usable_channels[0]

    def choose_fallback_channel(
        self, customer: Customer, failed_channel: Channel
    ) -> Channel | None:
        usable_channels = self.get_usable_channels(customer)
        later_channels = FALLBACK_ORDER[FALLBACK_ORDER.index(failed_channel) + 1 :]
        return next((channel for channel in later_channels if channel in usable_channels), None)

    def find_push_member_id(self, customer: Customer) -> str | None:
        """Return the member with a registered device signed in with the customer's number."""
        return self._push_member_ids.get((customer.id, customer.phone))

    def _can_reach_customer(self, channel: Channel, customer: Customer) -> bool:
        if channel == Channel.PUSH:
            return self.find_push_member_id(customer) is not None
        if channel == Channel.SMS:
            return (customer.phone or "").startswith(self._gateways.sms_phone_prefixes)
        return True

    @cached_property
    def _push_member_ids(self) -> dict[tuple[str | None, str | None], str]:
        statement = (
            select(Member.customer_id, AuthSession.phone, Member.id)
            .select_from(PushRegistration)
            .join(AuthSession)
            .join(Member)
            .where(
                Member.facility_id == self._facility.id,
                col(Member.active),
                match_valid_session(),
            )
        )
        with self._session.no_autoflush:
            rows = self._session.exec(statement).all()
        return {(customer_id, phone): member_id for customer_id, phone, member_id in rows}
