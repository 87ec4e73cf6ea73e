from dataclasses import replace

import pytest

from app.gateways.protocols import Gateways
from app.models.base import generate_id
from app.models.enums import Channel, Language, PreferredChannel, Stage, StageEventKind
from dev.server.fake_gateways import GatewayMode
from tests.notifications.driver import READY_TEXT


def test_stage_change_queues_the_default_text(driver, lot):
    log = driver.queue_message(lot)

    assert (log.channel, log.status, log.text) == ("sms", "queued", READY_TEXT)


def test_default_text_is_in_the_customers_language(driver, customer, lot):
    driver.update_row(customer, language=Language.TAMIL)

    assert driver.queue_message(lot).text.startswith("வணக்கம் Ravi T.")


def test_owners_template_replaces_the_default(driver, lot):
    driver.update_facility(templates={"picked_up": "{name} {code} {stage} {rawKg} {dryKg}"})

    assert driver.queue_message(lot, Stage.PICKED_UP).text == "Ravi T. L-0001 Picked up 250 52"


def test_received_message_has_no_dry_weight(driver, lot):
    driver.update_facility(templates={"received": "Dry: {dryKg}"})

    assert driver.queue_message(lot, Stage.RECEIVED).text == "Dry: -"


@pytest.mark.parametrize(
    ("stage", "kind"),
    [
        (Stage.DRYING, StageEventKind.TRANSITION),
        (Stage.CANCELLED, StageEventKind.TRANSITION),
        (Stage.DRIED, StageEventKind.WEIGHT),
        (Stage.DRIED, StageEventKind.ROLLBACK),
    ],
)
def test_other_events_queue_nothing(driver, lot, stage, kind):
    assert driver.queue_message(lot, stage, kind) is None


@pytest.mark.parametrize("fields", [{"preferred_channel": PreferredChannel.NONE}, {"phone": None}])
def test_customer_without_a_channel_gets_nothing(driver, customer, lot, fields):
    driver.update_row(customer, **fields)

    assert driver.queue_message(lot) is None


def test_facility_with_every_channel_off_queues_nothing(driver, lot):
    driver.enable_channels()

    assert driver.queue_message(lot) is None


@pytest.mark.usefixtures("device")
@pytest.mark.parametrize(
    ("preferred_channel", "enabled_channels", "expected"),
    [
        ("sms", ["push", "whatsapp", "sms"], "sms"),
        ("whatsapp", ["push", "whatsapp", "sms"], "whatsapp"),
        ("sms", ["push", "whatsapp"], "push"),
        ("push", ["whatsapp", "sms"], "whatsapp"),
        ("whatsapp", ["sms"], "sms"),
    ],
)
def test_channel_is_the_preferred_or_else_the_first_usable(
    driver, customer, lot, preferred_channel, enabled_channels, expected
):
    driver.enable_channels(*enabled_channels)
    driver.update_row(customer, preferred_channel=preferred_channel)

    assert driver.queue_message(lot).channel == expected


def test_channel_without_a_gateway_is_skipped(driver, whatsapp_lot, sms_gateway):
    driver.context = replace(driver.context, gateways=Gateways(sms=sms_gateway))

    assert driver.queue_message(whatsapp_lot).channel == Channel.SMS


def test_message_without_a_usable_channel_is_logged_as_failed(driver, lot):
    driver.enable_channels(Channel.PUSH)

    log = driver.queue_message(lot)

    assert (log.status, log.error, log.due_at) == ("failed", "no_usable_channel", None)


@pytest.fixture
def failed_log(driver, lot, sms_gateway):
    sms_gateway.set_mode(GatewayMode.REFUSE)
    log = driver.queue_message(lot)
    driver.drain_queue()
    sms_gateway.set_mode(GatewayMode.NORMAL)
    return log


def test_resend_appends_a_row_to_the_same_message(driver, lot, failed_log):
    log_id = generate_id()

    log = driver.resend_message(lot, log_id)

    assert (log.id, log.delivery_index) == (log_id, 1)
    assert log.message_sequence == failed_log.message_sequence


@pytest.mark.usefixtures("failed_log")
def test_two_resends_send_one_message(driver, lot, sms_gateway):
    driver.resend_message(lot, generate_id())
    driver.resend_message(lot, generate_id())

    driver.drain_queue()

    assert len(sms_gateway.messages) == 1


def test_sent_message_is_not_resent(driver, lot):
    driver.queue_message(lot)
    driver.drain_queue()

    assert driver.resend_message(lot, generate_id()) is None
