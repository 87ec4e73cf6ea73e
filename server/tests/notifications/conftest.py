from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest

from app.models.enums import Channel, PreferredChannel
from app.notifications.delivery import deliver_next_message
from dev.server.fake_gateways import GatewayMode
from tests.notifications.driver import NotificationDriver
from tests.support import wait_until


@pytest.fixture
def driver(context, session, facility, owner, save_row, create_member_client):
    return NotificationDriver(context, session, facility, owner, save_row, create_member_client)


@pytest.fixture
def customer(driver):
    return driver.create_customer()


@pytest.fixture
def lot(driver, customer):
    return driver.create_lot(customer)


@pytest.fixture
def whatsapp_lot(driver, customer, lot):
    """A lot whose customer prefers WhatsApp, with SMS as the fallback."""
    driver.enable_channels(Channel.WHATSAPP, Channel.SMS)
    driver.update_row(customer, preferred_channel=PreferredChannel.WHATSAPP)
    return lot


@pytest.fixture
def device(driver, customer):
    """The registered device of `customer`, who prefers push, with SMS as the fallback."""
    driver.enable_channels(Channel.PUSH, Channel.SMS)
    driver.update_row(customer, preferred_channel=PreferredChannel.PUSH)
    return driver.register_device(customer)


@pytest.fixture
def block_gateway_call(context):
    """Run the `with` body while a worker is inside a call of `gateway`."""

    @contextmanager
    def block(gateway):
        previous_call_count = gateway.call_count
        gateway.set_mode(GatewayMode.SLOW)
        with ThreadPoolExecutor() as executor:
            delivery = executor.submit(deliver_next_message, context, gateway.channel)
            wait_until(lambda: gateway.call_count > previous_call_count)
            yield
            assert not delivery.done()
            gateway.set_mode(GatewayMode.NORMAL)
            delivery.result()

    return block
