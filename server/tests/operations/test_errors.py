import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr

from app.main import create_app
from tests.fixtures.accounts import UNKNOWN_PHONE
from tests.support import get_error, run_concurrently

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def client_without_database(settings, gateways, unreachable_database_url):
    settings.database_url = SecretStr(unreachable_database_url)
    with TestClient(create_app(settings, gateways)) as client:
        yield client


def test_health_check_passes_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_check_fails_without_a_database(client_without_database):
    assert get_error(client_without_database.get("/health")) == (503, "service_unavailable")


def test_route_reports_an_unreachable_database(client_without_database):
    response = client_without_database.post("/auth/code", json={"phone": UNKNOWN_PHONE})

    assert get_error(response) == (503, "service_unavailable")


def test_unknown_path_is_not_found(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_names_the_allowed_one(client):
    response = client.get("/auth/code")

    assert (*get_error(response), response.headers["Allow"]) == (405, "invalid_request", "POST")


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff\xfe\x00", b"[" * 100_000, b'{"phone": "\\ud800"}', b'{"phone": NaN}'],
    ids=["empty", "truncated", "binary", "deeply nested", "lone surrogate", "NaN"],
)
def test_unreadable_body_is_an_invalid_request(client, content):
    response = client.post("/auth/code", content=content, headers=JSON_HEADERS)

    assert response.json()["errorCode"] == "invalid_request"


@pytest.mark.parametrize(
    "header",
    [
        b"Bearer",
        b"Basic abc",
        b"Bearer a.b.c",
        b"Bearer \xff.\xfe.\xfd",
        b"Bearer " + b"W1tb" * 9000 + b".e30.AA",
    ],
    ids=["no token", "other scheme", "not base64", "binary", "deeply nested"],
)
def test_malformed_authorization_header_is_refused(client, header):
    response = client.get("/members", headers={b"Authorization": header})

    assert get_error(response) == (401, "session_expired")


def test_unexpected_exception_reveals_only_the_request_id(client, add_failing_route):
    response = client.get(add_failing_route("private detail"))

    assert (response.status_code, response.json()) == (
        500,
        {
            "errorCode": "internal_error",
            "detail": f"unexpected error in request {response.headers['X-Request-ID']}",
        },
    )


def test_burst_larger_than_the_connection_pool_is_served(owner):
    responses = run_concurrently(owner.get, ["/members"] * 150)

    assert {response.status_code for response in responses} == {200}
