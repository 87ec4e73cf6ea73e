"""Runs delivery under the real scheduler."""

import pytest
from fastapi.testclient import TestClient

from app.main import create_app
from app.models.enums import Stage
from app.notifications.jobs import THREADS_PER_CHANNEL
from app.sync.counter import lock_facility
from dev.server.fake_gateways import GatewayMode
from tests.support import wait_until

STAGES = [Stage.RECEIVED, Stage.DRIED, Stage.READY, Stage.PICKED_UP]


@pytest.fixture
def start_worker(settings, gateways):
    """Each worker has its own scheduler and connection pool, as a uvicorn worker does."""
    job_settings = settings.model_copy(update={"run_jobs": True, "notification_poll_seconds": 0.2})
    return lambda: TestClient(create_app(job_settings, gateways))


def test_two_workers_send_200_messages_once_each_in_stage_order(
    driver, customer, gateways, start_worker
):
    lots = [driver.create_lot(customer) for _ in range(50)]
    expected_texts = [[driver.queue_message(lot, stage).text for stage in STAGES] for lot in lots]

    with start_worker(), start_worker():
        wait_until(lambda: len(gateways.messages) >= 200)

    texts = [message.text for message in gateways.messages]
    assert [[text for text in texts if lot.code in text] for lot in lots] == expected_texts
    assert driver.get_outcomes() == [("sms", "sent")] * 200


def test_slow_gateway_does_not_delay_another_channel(driver, whatsapp_lot, gateways, start_worker):
    gateways.sms.set_mode(GatewayMode.SLOW)
    for _ in range(THREADS_PER_CHANNEL + 1):
        driver.queue_message(driver.create_lot(driver.create_customer()))

    with start_worker():
        wait_until(lambda: gateways.sms.call_count >= THREADS_PER_CHANNEL)
        driver.queue_message(whatsapp_lot)
        first_message = wait_until(lambda: gateways.messages)[0]
        gateways.sms.set_mode(GatewayMode.NORMAL)

    assert first_message.channel == "whatsapp"


def test_facility_lock_is_free_during_a_gateway_call(
    driver, session, lot, sms_gateway, block_gateway_call
):
    driver.queue_message(lot)

    with block_gateway_call(sms_gateway):
        lock_facility(session, lot.facility_id)
        sent_count_under_lock = len(sms_gateway.messages)
        session.commit()

    assert sent_count_under_lock == 0
