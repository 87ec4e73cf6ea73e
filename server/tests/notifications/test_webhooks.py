import hmac
import json

import pytest
from pydantic import SecretStr

from app.models.base import generate_id
from app.models.enums import Stage

APP_SECRET = "app-secret"
VERIFY_TOKEN = "verify-token"
NOT_ON_WHATSAPP_CODE = 131026
TEMPORARY_ERROR_CODE = 131000


@pytest.fixture(autouse=True)
def configure_webhooks(settings):
    settings.kannel_report_base_url = "http://testserver"
    settings.whatsapp_app_secret = SecretStr(APP_SECRET)
    settings.whatsapp_verify_token = SecretStr(VERIFY_TOKEN)


def post_signed_body(client, body, secret=APP_SECRET):
    signature = hmac.new(secret.encode(), body.encode(), "sha256").hexdigest()
    headers = {"X-Hub-Signature-256": f"sha256={signature}"}
    return client.post("/webhooks/whatsapp", content=body, headers=headers)


def build_webhook_body(value):
    return json.dumps({"entry": [{"id": "1", "changes": [{"field": "messages", "value": value}]}]})


def post_status(client, attempt_id, status, error_code=NOT_ON_WHATSAPP_CODE, secret=APP_SECRET):
    message_status = {"id": "wamid.1", "status": status, "biz_opaque_callback_data": attempt_id}
    if status == "failed":
        message_status["errors"] = [{"code": error_code}]
    return post_signed_body(client, build_webhook_body({"statuses": [message_status]}), secret)


class TestKannelReport:
    @pytest.fixture
    def report_url(self, driver, lot, sms_gateway):
        driver.queue_message(lot)
        driver.drain_queue()
        return sms_gateway.messages[0].delivery_report_url

    @pytest.mark.parametrize(
        ("report_types", "expected"),
        [
            ([1], "sent"),
            ([8], "sent"),
            ([2], "undeliverable"),
            ([16], "undeliverable"),
            ([2, 2], "undeliverable"),
            ([2, 8], "undeliverable"),
            ([1, 2], "sent"),
            ([2, 1], "sent"),
        ],
    )
    def test_reports_decide_the_outcome(self, driver, client, report_url, report_types, expected):
        for report_type in report_types:
            client.get(report_url % report_type).raise_for_status()

        assert driver.get_outcomes() == [("sms", expected)]

    @pytest.mark.parametrize("prefix", ["0", "é"])
    def test_wrong_signature_is_refused(self, driver, client, report_url, prefix):
        response = client.get((report_url % 2).replace("signature=", f"signature={prefix}"))

        assert response.status_code == 403
        assert driver.get_outcomes() == [("sms", "sent")]

    def test_signature_is_valid_for_one_message(self, driver, client, report_url):
        other_url = report_url.replace(driver.get_logs()[0].id, generate_id())

        assert client.get(other_url % 2).status_code == 403

    def test_failure_before_the_gateway_answers_is_kept(
        self, driver, client, lot, sms_gateway, monkeypatch
    ):
        monkeypatch.setattr(
            sms_gateway, "send_sms", lambda message: client.get(message.delivery_report_url % 16)
        )
        driver.queue_message(lot)

        driver.drain_queue()

        assert driver.get_outcomes() == [("sms", "undeliverable")]


class TestWhatsAppHandshake:
    def request_handshake(self, client, verify_token):
        query = {"hub.mode": "subscribe", "hub.verify_token": verify_token, "hub.challenge": "0042"}
        return client.get("/webhooks/whatsapp", params=query)

    def test_challenge_is_returned_as_plain_text(self, client):
        assert self.request_handshake(client, VERIFY_TOKEN).text == "0042"

    def test_wrong_token_is_refused(self, client):
        assert self.request_handshake(client, "wrong").status_code == 403

    def test_empty_token_is_refused_without_configuration(self, client, settings):
        settings.whatsapp_verify_token = None

        assert self.request_handshake(client, "").status_code == 403


class TestWhatsAppStatus:
    @pytest.fixture
    def attempt_id(self, driver, whatsapp_lot, gateways):
        driver.queue_message(whatsapp_lot, Stage.DRIED)
        driver.drain_queue()
        return gateways.whatsapp.messages[0].attempt_id

    def test_wrong_signature_is_refused(self, driver, client, attempt_id):
        response = post_status(client, attempt_id, "failed", secret="wrong")

        assert response.status_code == 403
        assert driver.get_outcomes() == [("whatsapp", "sent")]

    def test_unsigned_body_is_refused_without_configuration(self, client, settings):
        settings.whatsapp_app_secret = None

        assert client.post("/webhooks/whatsapp", json={"entry": []}).status_code == 403

    def test_malformed_body_is_refused(self, client):
        assert post_signed_body(client, "[").status_code == 422

    def test_customers_reply_is_ignored(self, client):
        body = build_webhook_body({"messages": [{"type": "text", "text": {"body": "Thanks"}}]})

        assert post_signed_body(client, body).status_code == 200

    @pytest.mark.parametrize("unknown_id", [None, "", "campaign-7", "ഏലം.1"])
    def test_status_of_another_systems_message_is_ignored(self, client, unknown_id):
        assert post_status(client, unknown_id, "failed").status_code == 200

    @pytest.mark.parametrize("statuses", [["failed"], ["failed", "failed"], ["failed", "sent"]])
    def test_failure_falls_back_once(self, driver, client, attempt_id, statuses):
        for status in statuses:
            post_status(client, attempt_id, status).raise_for_status()
            driver.drain_queue()

        assert driver.get_outcomes() == [("whatsapp", "undeliverable"), ("sms", "sent")]

    @pytest.mark.parametrize("first_status", ["delivered", "read"])
    def test_failure_after_delivery_is_ignored(self, driver, client, attempt_id, first_status):
        post_status(client, attempt_id, first_status)

        post_status(client, attempt_id, "failed")

        assert driver.get_outcomes() == [("whatsapp", "sent")]

    def test_delivery_after_failure_cancels_the_fallback(self, driver, client, attempt_id):
        post_status(client, attempt_id, "failed")

        post_status(client, attempt_id, "delivered")
        driver.drain_queue()

        assert driver.get_outcomes() == [("sms", "cancelled"), ("whatsapp", "sent")]

    def test_repeated_temporary_failure_is_retried_once(self, driver, client, attempt_id, gateways):
        for _ in range(2):
            post_status(client, attempt_id, "failed", TEMPORARY_ERROR_CODE)
            driver.drain_queue()

        assert driver.get_outcomes() == [("whatsapp", "sent")]
        assert gateways.whatsapp.call_count == 2

    def test_failure_before_the_gateway_answers_falls_back(
        self, driver, client, whatsapp_lot, gateways, block_gateway_call
    ):
        log = driver.queue_message(whatsapp_lot)

        with block_gateway_call(gateways.whatsapp):
            post_status(client, f"{log.id}.1", "failed")

        assert driver.get_outcomes() == [("whatsapp", "undeliverable"), ("sms", "queued")]

    def test_no_fallback_follows_a_later_stage_that_arrived(
        self, driver, client, lot, attempt_id, gateways
    ):
        ready_log = driver.queue_message(lot, Stage.READY)
        driver.drain_queue()
        post_status(client, f"{ready_log.id}.1", "delivered")

        post_status(client, attempt_id, "failed")

        assert driver.get_outcomes() == [("whatsapp", "undeliverable"), ("whatsapp", "sent")]
