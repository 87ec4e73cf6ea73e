import pytest
from fastapi.testclient import TestClient

from dev.server.application import create_dev_app
from dev.server.gateway_hub import GatewayHub

FIRST_PHONE = "+919000000001"
SECOND_PHONE = "+919000000002"


@pytest.fixture
def dev_client(engine, settings):
    with TestClient(create_dev_app(settings, GatewayHub())) as client:
        yield client


def request_codes(client):
    return [
        client.post("/auth/code", json={"phone": phone}).status_code
        for phone in (FIRST_PHONE, SECOND_PHONE)
    ]


@pytest.mark.parametrize("path", ["/dev/logins", "/dev/messages", "/dev/gateways"])
def test_production_app_has_no_dev_route(client, path):
    assert client.get(path).status_code == 404


def test_there_is_a_login_for_each_role(dev_client):
    logins = dev_client.get("/dev/logins").json()

    assert [login["role"] for login in logins] == ["owner", "staff", "customer"]


def test_messages_are_listed_oldest_first(dev_client):
    request_codes(dev_client)

    messages = dev_client.get("/dev/messages").json()

    assert [message["to"] for message in messages] == [FIRST_PHONE, SECOND_PHONE]


def test_messages_can_be_filtered_by_recipient(dev_client):
    request_codes(dev_client)

    messages = dev_client.get("/dev/messages", params={"phone": SECOND_PHONE}).json()

    assert [message["to"] for message in messages] == [SECOND_PHONE]


def test_setting_one_channel_leaves_the_others(dev_client):
    dev_client.put("/dev/gateways", json={"whatsapp": "slow"})

    modes = dev_client.get("/dev/gateways").json()

    assert modes == {"sms": "normal", "whatsapp": "slow", "push": "normal"}


def test_mode_can_be_set_for_one_recipient(dev_client):
    dev_client.put("/dev/gateways", params={"phone": FIRST_PHONE}, json={"sms": "refuse"})

    assert request_codes(dev_client) == [503, 200]


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://127.0.0.1:5173", True),
        ("http://localhost:41234", True),
        ("http://localhost.example.com", False),
    ],
)
def test_cors_allows_only_loopback_origins(dev_client, origin, is_allowed):
    response = dev_client.get("/dev/messages", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed
