"""Runs the real SMS adapter against the real Kannel."""

import re
from itertools import count

import pytest

from app.gateways.factory import create_gateways
from app.gateways.protocols import GatewayError, SmsMessage
from app.models.enums import Language, Stage
from app.notifications.settings import NotificationSettings
from tests.notifications.kannel_server import PASSWORD, UNROUTABLE_PREFIX, USERNAME, run_kannel
from tests.support import reserve_closed_port, serve_on_loopback, wait_until

phone_numbers = (f"+9190000{index:05}" for index in count())


def create_kannel_gateways(base_url, password=PASSWORD):
    return create_gateways(
        NotificationSettings(
            kannel_url=base_url, kannel_username=USERNAME, kannel_password=password
        )
    )


@pytest.fixture(scope="module")
def kannel(tmp_path_factory):
    with run_kannel(tmp_path_factory.mktemp("kannel")) as server:
        yield server


@pytest.fixture
def gateways(kannel):
    return create_kannel_gateways(kannel.base_url)


@pytest.fixture
def phone():
    """A number that has received nothing, since the tests share one Kannel."""
    return next(phone_numbers)


@pytest.fixture
def serve_report_route(app, settings):
    with serve_on_loopback(app) as base_url:
        settings.kannel_report_base_url = base_url
        yield


def wait_for_text(kannel, phone, length):
    wait_until(lambda: len(kannel.get_received_text(phone)) >= length)
    return kannel.get_received_text(phone)


def test_sign_in_code_arrives_and_is_valid(kannel, client, phone):
    client.post("/auth/code", json={"phone": phone}).raise_for_status()
    otp_code = re.search(r"\d{6}", wait_for_text(kannel, phone, 6))[0]

    response = client.post(
        "/auth/verify",
        json={"phone": phone, "otpCode": otp_code, "deviceId": "device-1", "isNewOwner": True},
    )

    assert response.status_code == 200


def test_malayalam_message_of_several_segments_arrives_intact(kannel, driver, customer, lot, phone):
    driver.update_row(customer, name="രവി തോമസ്", phone=phone, language=Language.MALAYALAM)
    text = driver.queue_message(lot, Stage.DRIED).text

    driver.drain_queue()

    assert wait_for_text(kannel, phone, len(text)) == text


@pytest.mark.parametrize("text", ["Pay ₹1,000", "Ravi {T} & 100%d + é @ [1]", "`Ravi`", "Ready 🌿"])
def test_special_characters_arrive_intact(kannel, gateways, phone, text):
    gateways.sms.send_sms(SmsMessage(phone, text, validity_minutes=10))

    assert wait_for_text(kannel, phone, len(text)) == text


@pytest.mark.usefixtures("serve_report_route")
def test_delivery_report_confirms_the_message(driver, lot):
    driver.queue_message(lot)

    driver.drain_queue()
    wait_until(lambda: driver.get_logs()[0].is_confirmed)

    assert driver.get_outcomes() == [("sms", "sent")]


@pytest.mark.usefixtures("serve_report_route")
def test_unroutable_number_fails_the_message(driver, customer, lot):
    driver.update_row(customer, phone=f"{UNROUTABLE_PREFIX}00000000")
    driver.queue_message(lot)

    driver.deliver_due_messages()
    wait_until(lambda: driver.get_logs()[0].status == "failed")

    assert driver.get_outcomes() == [("sms", "undeliverable")]


def test_wrong_password_is_a_gateway_error(kannel, phone):
    gateway = create_kannel_gateways(kannel.base_url, password="wrong").sms

    with pytest.raises(GatewayError, match="HTTP 403"):
        gateway.send_sms(SmsMessage(phone, "Hello", validity_minutes=10))


def test_stopped_kannel_is_a_gateway_error(phone):
    with reserve_closed_port() as port, pytest.raises(GatewayError, match="ConnectError"):
        gateway = create_kannel_gateways(f"http://127.0.0.1:{port}").sms
        gateway.send_sms(SmsMessage(phone, "Hello", validity_minutes=10))


def test_log_holds_no_password_number_or_text(gateways, phone, caplog):
    caplog.set_level("DEBUG")

    gateways.sms.send_sms(SmsMessage(phone, "secret-text", validity_minutes=10))

    assert [value for value in (PASSWORD, phone[1:], "secret-text") if value in caplog.text] == []
