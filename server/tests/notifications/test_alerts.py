import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message
from sqlmodel import select

from app.models.enums import Channel, Stage
from app.models.notification import GatewayHealth
from app.notifications.alerts import ALERT_FAILURE_COUNT, ALERT_INTERVAL, send_gateway_alert
from app.notifications.gateway_health import increment_failure_count
from dev.server.fake_gateways import GatewayMode
from tests.support import LOOPBACK_HOST, find_free_ports, reserve_closed_port, run_concurrently


class RecordingHandler(Message):
    def __init__(self):
        super().__init__()
        self.emails = []

    def handle_message(self, message):
        self.emails.append(message)


@pytest.fixture
def emails(settings):
    """The emails that a loopback SMTP server has received."""
    handler = RecordingHandler()
    [port] = find_free_ports(1)
    controller = Controller(
        handler, LOOPBACK_HOST, port, server_hostname="localhost", ready_timeout=60
    )
    settings.smtp_host = LOOPBACK_HOST
    settings.smtp_port = port
    settings.smtp_security = "none"
    settings.smtp_sender = "elakka@example.test"
    settings.operator_email = "operator@example.test"
    controller.start()
    yield handler.emails
    controller.stop()


def record_failures(context, channel=Channel.SMS, failure_count=ALERT_FAILURE_COUNT):
    for _ in range(failure_count):
        increment_failure_count(context.engine, channel, "HTTP 503")


def expire_alert_interval(session):
    row = session.exec(select(GatewayHealth)).one()
    row.alerted_at -= ALERT_INTERVAL
    row.last_failure_at -= ALERT_INTERVAL
    session.commit()


def test_operator_is_told_which_gateway_fails_and_why(driver, context, lot, sms_gateway, emails):
    sms_gateway.set_mode(GatewayMode.REFUSE)
    driver.queue_message(lot, Stage.DRIED)
    driver.queue_message(lot, Stage.READY)
    driver.drain_queue()

    send_gateway_alert(context)

    [email] = emails
    assert email["X-RcptTo"] == "operator@example.test"
    assert email["Subject"] == "Elakka gateway failing: sms"
    assert b"fake sms gateway is set to refuse" in email.get_payload(decode=True)


def test_refused_sign_in_codes_raise_the_alert(client, context, sms_gateway, emails):
    sms_gateway.set_mode(GatewayMode.REFUSE)
    for _ in range(ALERT_FAILURE_COUNT):
        client.post("/auth/code", json={"phone": "+919000000163"})

    send_gateway_alert(context)

    assert len(emails) == 1


def test_few_failures_send_no_email(context, emails):
    record_failures(context, failure_count=ALERT_FAILURE_COUNT - 1)

    send_gateway_alert(context)

    assert emails == []


def test_recovered_gateway_sends_no_email(driver, context, lot, emails):
    record_failures(context)
    driver.queue_message(lot)
    driver.drain_queue()

    send_gateway_alert(context)

    assert emails == []


def test_concurrent_workers_send_one_email(context, emails):
    record_failures(context)

    run_concurrently(send_gateway_alert, [context] * 4)

    assert len(emails) == 1


@pytest.mark.parametrize("channel", [Channel.SMS, Channel.WHATSAPP])
def test_more_failures_within_the_hour_send_no_second_email(context, emails, channel):
    record_failures(context)
    send_gateway_alert(context)
    record_failures(context, channel)

    send_gateway_alert(context)

    assert len(emails) == 1


@pytest.mark.parametrize(("new_failure_count", "expected_email_count"), [(0, 1), (1, 2)])
def test_email_repeats_after_an_hour_only_with_a_new_failure(
    context, session, emails, new_failure_count, expected_email_count
):
    record_failures(context)
    send_gateway_alert(context)
    expire_alert_interval(session)
    record_failures(context, failure_count=new_failure_count)

    send_gateway_alert(context)

    assert len(emails) == expected_email_count


def test_email_is_retried_after_an_smtp_failure(context, settings, emails, monkeypatch):
    record_failures(context)
    with reserve_closed_port() as port, monkeypatch.context() as patch:
        patch.setattr(settings, "smtp_port", port)
        send_gateway_alert(context)

    send_gateway_alert(context)

    assert len(emails) == 1


def test_starttls_is_not_downgraded_to_plain_text(context, settings, emails):
    settings.smtp_security = "starttls"
    record_failures(context)

    send_gateway_alert(context)

    assert emails == []


def test_nothing_is_sent_without_an_smtp_host(context, settings, emails):
    settings.smtp_host = None
    record_failures(context)

    send_gateway_alert(context)

    assert emails == []
