from dataclasses import replace
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest

from app.models.enums import Channel, Stage
from app.notifications.delivery import deliver_next_message
from dev.server.fake_gateways import GatewayMode, RecordedMessage
from tests.notifications.driver import OTHER_PHONE, PHONE, READY_TEXT


def test_queued_message_reaches_the_gateway_once(driver, lot, gateways):
    driver.queue_message(lot)

    driver.drain_queue()

    assert gateways.messages == [RecordedMessage(Channel.SMS, PHONE, READY_TEXT)]
    assert driver.get_outcomes() == [("sms", "sent")]


def test_outcome_gets_a_new_change_sequence(driver, lot, sms_gateway, block_gateway_call):
    driver.queue_message(lot)

    with block_gateway_call(sms_gateway):
        sequence_during_call = driver.get_logs()[0].change_sequence

    assert driver.get_logs()[0].change_sequence > sequence_during_call


def test_refused_sms_fails_after_three_attempts(driver, lot, sms_gateway):
    sms_gateway.set_mode(GatewayMode.REFUSE)
    driver.queue_message(lot)

    driver.drain_queue()

    assert driver.get_outcomes() == [("sms", "gateway_refused")]
    assert driver.get_logs()[0].attempt_count == sms_gateway.call_count == 3


def test_retry_waits_for_its_delay(driver, lot, sms_gateway):
    sms_gateway.set_mode(GatewayMode.REFUSE)
    driver.queue_message(lot)

    driver.deliver_due_messages()

    assert sms_gateway.call_count == 1


def test_retry_succeeds_after_the_gateway_recovers(driver, lot, sms_gateway):
    sms_gateway.set_mode(GatewayMode.REFUSE)
    driver.queue_message(lot)
    driver.deliver_due_messages()
    sms_gateway.set_mode(GatewayMode.NORMAL)

    driver.drain_queue()

    assert driver.get_outcomes() == [("sms", "sent")]


def test_refused_recipient_does_not_delay_another(driver, lot, sms_gateway):
    sms_gateway.set_mode(GatewayMode.REFUSE, PHONE)
    driver.queue_message(lot)
    driver.queue_message(driver.create_lot(driver.create_customer(phone=OTHER_PHONE)))

    driver.deliver_due_messages()

    assert [message.phone for message in sms_gateway.messages] == [OTHER_PHONE]


@pytest.mark.usefixtures("device")
def test_failure_falls_back_from_push_to_whatsapp_to_sms(driver, lot, gateways):
    driver.enable_channels(*Channel)
    gateways.push.set_mode(GatewayMode.REFUSE)
    gateways.whatsapp.set_mode(GatewayMode.REFUSE)
    driver.queue_message(lot)

    driver.drain_queue()

    assert [(log.channel, log.delivery_index, log.attempt_count) for log in driver.get_logs()] == [
        ("push", 0, 3),
        ("whatsapp", 1, 3),
        ("sms", 2, 1),
    ]


def test_sms_has_no_fallback(driver, lot, sms_gateway):
    driver.enable_channels(*Channel)
    sms_gateway.set_mode(GatewayMode.REFUSE)
    driver.queue_message(lot)

    driver.drain_queue()

    assert driver.get_outcomes() == [("sms", "gateway_refused")]


def test_later_stage_waits_for_the_retry_of_an_earlier_one(driver, lot, sms_gateway):
    sms_gateway.set_mode(GatewayMode.REFUSE)
    driver.queue_message(lot, Stage.DRIED)
    driver.deliver_due_messages()
    sms_gateway.set_mode(GatewayMode.NORMAL)
    driver.queue_message(lot, Stage.READY)

    driver.deliver_due_messages()

    assert sms_gateway.messages == []


def test_fallback_keeps_the_stage_order(driver, whatsapp_lot, gateways):
    gateways.whatsapp.set_mode(GatewayMode.REFUSE)
    stages = [Stage.RECEIVED, Stage.DRIED, Stage.READY]
    expected_texts = [driver.queue_message(whatsapp_lot, stage).text for stage in stages]

    driver.drain_queue()

    assert [message.text for message in gateways.messages] == expected_texts


def test_message_goes_to_the_number_that_the_customer_has_now(driver, customer, lot, gateways):
    driver.queue_message(lot)
    driver.update_row(customer, phone=OTHER_PHONE)

    driver.drain_queue()

    assert [message.to for message in gateways.messages] == [OTHER_PHONE]


class TestNumberOutsideTheSmsPrefixes:
    @pytest.fixture
    def gateways(self, gateways):
        return replace(gateways, sms_phone_prefixes=("+91",))

    @pytest.fixture
    def customer(self, driver):
        return driver.create_customer(phone="+447700900123")

    def test_no_sms_is_sent(self, driver, lot):
        driver.queue_message(lot)

        driver.drain_queue()

        assert driver.get_outcomes() == [("sms", "no_usable_channel")]

    def test_whatsapp_replaces_the_preferred_sms(self, driver, lot):
        driver.enable_channels(Channel.WHATSAPP, Channel.SMS)
        driver.queue_message(lot)

        driver.drain_queue()

        assert driver.get_outcomes() == [("whatsapp", "sent")]


def test_channel_that_was_switched_off_falls_back(driver, whatsapp_lot):
    driver.queue_message(whatsapp_lot)
    driver.enable_channels(Channel.SMS)

    driver.drain_queue()

    assert driver.get_outcomes() == [("whatsapp", "no_usable_channel"), ("sms", "sent")]


class TestDailyLimit:
    @pytest.fixture(autouse=True)
    def set_limit_to_one(self, settings):
        settings.daily_message_limit = 1

    def test_message_past_the_limit_fails_without_fallback(self, driver, whatsapp_lot):
        driver.queue_message(whatsapp_lot, Stage.DRIED)
        driver.queue_message(whatsapp_lot, Stage.READY)

        driver.drain_queue()

        assert driver.get_outcomes() == [("whatsapp", "sent"), ("whatsapp", "daily_limit_reached")]

    def test_retries_count_once(self, driver, lot, sms_gateway):
        sms_gateway.set_mode(GatewayMode.REFUSE)
        driver.queue_message(lot)

        driver.drain_queue()

        assert sms_gateway.call_count == 3

    @pytest.mark.usefixtures("device")
    def test_push_does_not_count(self, driver, lot):
        driver.queue_message(lot)

        driver.drain_queue()

        assert driver.get_outcomes() == [("push", "not_acknowledged"), ("sms", "sent")]

    @pytest.mark.parametrize(
        ("minutes_after_midnight", "expected"), [(-1, "sent"), (0, "daily_limit_reached")]
    )
    def test_day_starts_at_the_facilitys_midnight(
        self, driver, facility, lot, minutes_after_midnight, expected
    ):
        time_zone = ZoneInfo(facility.time_zone)
        midnight = datetime.combine(datetime.now(time_zone), time.min, time_zone)
        first_attempt_at = midnight + timedelta(minutes=minutes_after_midnight)
        driver.update_row(driver.queue_message(lot, Stage.DRIED), first_attempt_at=first_attempt_at)
        driver.queue_message(lot, Stage.READY)

        driver.drain_queue()

        assert driver.get_outcomes()[-1] == ("sms", expected)


class TestWorkerCrash:
    @pytest.fixture
    def crash_during_attempt(self, context, sms_gateway, monkeypatch):
        def raise_system_exit(message):
            raise SystemExit

        def crash():
            with monkeypatch.context() as patch, pytest.raises(SystemExit):
                patch.setattr(sms_gateway, "send_sms", raise_system_exit)
                deliver_next_message(context, Channel.SMS)

        return crash

    def test_row_stays_leased(self, driver, lot, sms_gateway, crash_during_attempt):
        driver.queue_message(lot)
        crash_during_attempt()

        driver.deliver_due_messages()

        assert sms_gateway.messages == []

    def test_message_is_sent_after_the_lease_expires(self, driver, lot, crash_during_attempt):
        driver.queue_message(lot)
        crash_during_attempt()

        driver.drain_queue()

        assert driver.get_outcomes() == [("sms", "sent")]

    def test_three_crashes_fail_the_row(self, driver, lot, crash_during_attempt):
        driver.queue_message(lot)
        for _ in range(3):
            crash_during_attempt()
            driver.expire_delays()

        driver.drain_queue()

        assert driver.get_outcomes() == [("sms", "gateway_refused")]
