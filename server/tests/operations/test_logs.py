import logging
import re

import pytest

from app.operations.log_config import RedactingFormatter

PHOTO_ID = "0b9f6d0e-3a51-4c53-9d0c-5f1f6f2d7a11"


@pytest.fixture(autouse=True)
def use_production_format(caplog):
    caplog.set_level(logging.INFO, logger="app")
    original_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(RedactingFormatter())
    yield
    caplog.handler.setFormatter(original_formatter)


def test_request_is_logged_with_the_id_in_its_response(client, caplog):
    request_id = client.get("/health").headers["X-Request-ID"]

    assert re.search(rf"INFO \[{request_id}\] \S+ GET /health 200", caplog.text)


def test_request_is_logged_by_route_and_not_by_url(owner, caplog):
    owner.get(f"/photos/{PHOTO_ID}", params={"secret": "callback-secret"})

    assert re.fullmatch(r".*: GET /photos/\{remoteId\} 404 [0-9]+ ms\n", caplog.text)


def test_traceback_is_logged_with_the_request_id(client, add_failing_route, caplog):
    request_id = client.get(add_failing_route("failure")).headers["X-Request-ID"]

    assert re.search(rf"ERROR \[{request_id}\] .*\nTraceback", caplog.text)


def test_phone_number_in_an_exception_is_masked(client, add_failing_route, caplog):
    client.get(add_failing_route("Duplicate entry '+919000000163'"))

    assert "RuntimeError: Duplicate entry '+***163'" in caplog.text


def test_token_in_an_exception_is_masked(owner, add_failing_route, caplog):
    owner.get(add_failing_route(f"Bearer {owner.token}"))

    assert "RuntimeError: Bearer [token]\n" in caplog.text
