"""Runs the real WhatsApp adapter against a loopback stand-in."""

import pytest
from fastapi.responses import HTMLResponse

from app.gateways.factory import create_whatsapp_gateway
from app.gateways.protocols import GatewayError, Gateways, WhatsAppMessage
from app.lots.rules import NOTIFYING_STAGES
from app.models.enums import Language, Stage
from app.notifications.settings import NotificationSettings
from dev.server.fake_gateways import create_fake_gateways
from tests.notifications.driver import PHONE
from tests.notifications.whatsapp_server import (
    ACCESS_TOKEN,
    PHONE_NUMBER_ID,
    WhatsAppServer,
    build_error_response,
)
from tests.support import reserve_closed_port, serve_on_loopback

MESSAGE = WhatsAppMessage(PHONE, Stage.READY, Language.ENGLISH, ["Ravi", "L-0001", "52"], "id.1")


def create_gateway(base_url):
    settings = NotificationSettings(
        whatsapp_url=base_url,
        whatsapp_phone_number_id=PHONE_NUMBER_ID,
        whatsapp_access_token=ACCESS_TOKEN,
        whatsapp_app_secret="app-secret",
        whatsapp_verify_token="verify-token",
    )
    return create_whatsapp_gateway(settings)


@pytest.fixture
def whatsapp_server():
    return WhatsAppServer()


@pytest.fixture
def gateways(whatsapp_server):
    with serve_on_loopback(whatsapp_server.app) as base_url:
        yield Gateways(sms=create_fake_gateways().sms, whatsapp=create_gateway(base_url))


@pytest.mark.parametrize("stage", sorted(NOTIFYING_STAGES))
def test_each_stage_sends_its_registered_template(driver, whatsapp_lot, whatsapp_server, stage):
    driver.queue_message(whatsapp_lot, stage)

    driver.drain_queue()

    assert whatsapp_server.messages[0].template.name == f"elakka_lot_{stage}"


def test_request_carries_the_customers_values(driver, customer, whatsapp_lot, whatsapp_server):
    driver.update_row(customer, name="രവി", language=Language.MALAYALAM)
    log = driver.queue_message(whatsapp_lot, Stage.DRIED)

    driver.drain_queue()

    [message] = whatsapp_server.messages
    assert (message.to, message.template.language.code) == (PHONE, "ml")
    assert message.get_parameter_texts() == ["രവി", "L-0001", "250", "52"]
    assert message.biz_opaque_callback_data == f"{log.id}.1"


def test_name_with_refused_whitespace_is_sent(driver, customer, whatsapp_lot, whatsapp_server):
    driver.update_row(customer, name="Ravi\n{code}\t      T.")
    driver.queue_message(whatsapp_lot)

    driver.drain_queue()

    assert whatsapp_server.messages[0].get_parameter_texts()[0] == "Ravi {code} T."


def test_permanent_error_falls_back_without_a_retry(driver, whatsapp_lot, whatsapp_server):
    whatsapp_server.forced_response = build_error_response(132001, 404)
    driver.queue_message(whatsapp_lot)

    driver.deliver_due_messages()

    assert driver.get_outcomes() == [("whatsapp", "gateway_refused"), ("sms", "sent")]


@pytest.mark.parametrize(
    ("response", "is_retryable"),
    [
        pytest.param(build_error_response(130429), True, id="throttling as HTTP 400"),
        pytest.param(build_error_response(131000, 500), True, id="temporary error"),
        pytest.param(build_error_response(190, 401), False, id="expired token"),
        pytest.param(HTMLResponse("Bad Gateway", 502), True, id="5xx without a code"),
        pytest.param(HTMLResponse("Too Many Requests", 429), True, id="429 without a code"),
        pytest.param(HTMLResponse("Not Found", 404), False, id="404 without a code"),
    ],
)
def test_error_is_classified(gateways, whatsapp_server, response, is_retryable):
    whatsapp_server.forced_response = response

    with pytest.raises(GatewayError) as raised:
        gateways.whatsapp.send_template(MESSAGE)

    assert raised.value.is_retryable == is_retryable


def test_page_that_answers_200_is_not_an_acceptance(gateways, whatsapp_server):
    whatsapp_server.forced_response = HTMLResponse("Welcome")

    with pytest.raises(GatewayError, match="without a message id"):
        gateways.whatsapp.send_template(MESSAGE)


def test_connection_failure_is_retryable():
    with reserve_closed_port() as port, pytest.raises(GatewayError) as raised:
        create_gateway(f"http://127.0.0.1:{port}").send_template(MESSAGE)

    assert raised.value.is_retryable
