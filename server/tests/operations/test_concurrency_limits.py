from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest

from app.accounts.router import MAX_CONCURRENT_CODE_REQUESTS
from app.core.dependencies import MAX_CONCURRENT_REQUEST_SESSIONS
from app.photos.router import MAX_CONCURRENT_UPLOADS
from dev.server.fake_gateways import GatewayMode
from tests.support import wait_until


@pytest.fixture
def executor():
    with ThreadPoolExecutor(MAX_CONCURRENT_REQUEST_SESSIONS) as executor:
        yield executor


def test_slow_sign_in_codes_do_not_delay_a_pull(auth, owner_device, sms_gateway, executor):
    sms_gateway.set_mode(GatewayMode.SLOW)
    for index in range(MAX_CONCURRENT_REQUEST_SESSIONS):
        executor.submit(auth.request_code, f"+9190000{index:05}")
    wait_until(lambda: sms_gateway.call_count >= MAX_CONCURRENT_CODE_REQUESTS)

    owner_device.pull_page()
    sent_count_after_pull = len(sms_gateway.messages)
    sms_gateway.set_mode(GatewayMode.NORMAL)

    assert sent_count_after_pull == 0


def test_uploads_past_the_limit_wait_to_be_decoded(owner, lot_id, monkeypatch, executor):
    decoded_contents = []
    release = Event()

    def block_decoding(content):
        decoded_contents.append(content)
        release.wait(timeout=120)
        return content

    monkeypatch.setattr("app.photos.router.sanitize_image", block_decoding)
    for _ in range(4 * MAX_CONCURRENT_UPLOADS):
        executor.submit(owner.post, "/photos", data={"lotId": lot_id}, files={"file": b"jpeg"})
    wait_until(lambda: len(decoded_contents) >= MAX_CONCURRENT_UPLOADS)

    owner.get("/sync/pull")
    decoded_count_after_pull = len(decoded_contents)
    release.set()

    assert decoded_count_after_pull == MAX_CONCURRENT_UPLOADS
