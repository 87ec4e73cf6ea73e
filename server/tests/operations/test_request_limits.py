import asyncio

import pytest

from app.core.errors import RateLimitError
from app.operations.request_limits import KIB, MIB, RequestRateLimiter
from tests.support import create_headers, get_error

CHUNK_SIZE = 64 * KIB


def post_endless_body(app, path, headers):
    """Return the response's status and the number of body bytes that `app` read."""
    read_byte_count = 0
    messages = []

    async def receive():
        nonlocal read_byte_count
        read_byte_count += CHUNK_SIZE
        return {"type": "http.request", "body": b" " * CHUNK_SIZE, "more_body": True}

    async def send(message):
        messages.append(message)

    scope = {
        "type": "http",
        "method": "POST",
        "path": path,
        "query_string": b"",
        "headers": [(name.lower().encode(), value.encode()) for name, value in headers.items()],
    }
    asyncio.run(app(scope, receive, send))
    return messages[0]["status"], read_byte_count


@pytest.mark.parametrize(
    ("path", "byte_count"),
    [("/auth/code", 256 * KIB + 1), ("/sync/push", 4 * MIB + 1), ("/photos", 11 * MIB)],
)
def test_declared_length_past_the_limit_is_refused_unread(app, owner, path, byte_count):
    headers = {**create_headers(owner.token), "Content-Length": str(byte_count)}

    assert post_endless_body(app, path, headers) == (413, 0)


def test_chunked_body_is_read_only_up_to_the_limit(app):
    assert post_endless_body(app, "/auth/code", {}) == (413, 256 * KIB + CHUNK_SIZE)


@pytest.mark.parametrize("path", ["/sync/push", "/photos"])
def test_upload_with_an_invalid_token_is_refused_unread(app, path):
    assert post_endless_body(app, path, create_headers("invalid")) == (401, 0)


@pytest.mark.parametrize("content", [b" " * MIB, [b" " * MIB]], ids=["declared", "chunked"])
def test_oversized_body_gets_the_error_body(client, content):
    assert get_error(client.post("/auth/code", content=content)) == (413, "body_too_large")


def test_ten_megabyte_upload_reaches_the_photo_route(owner):
    response = owner.post("/photos", files={"file": b"x" * 10 * MIB})

    assert response.json()["detail"] == "body.lotId: Field required"


def test_request_past_the_rate_limit_is_refused(owner, settings):
    settings.request_limit_per_minute = 2

    responses = [owner.get("/members") for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


def test_sessions_behind_one_address_have_separate_limits(owner, other_owner, settings):
    settings.request_limit_per_minute = 1
    owner.get("/members")

    assert other_owner.get("/members").status_code == 200


def test_invalid_tokens_share_the_limit_of_their_address(auth, settings):
    settings.request_limit_per_minute = 1
    auth.list_memberships("first")

    assert get_error(auth.list_memberships("second")) == (429, "rate_limited")


def test_count_restarts_each_minute(settings):
    settings.request_limit_per_minute = 1
    limiter = RequestRateLimiter(settings)
    limiter.count_request("client", now=0)
    limiter.count_request("client", now=60)

    with pytest.raises(RateLimitError, match="retry after 45 s"):
        limiter.count_request("client", now=75)
