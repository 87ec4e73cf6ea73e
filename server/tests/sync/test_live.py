import pytest
from fastapi import status
from sqlmodel import update

from app.core.clock import get_current_time
from app.models.account import AuthSession
from app.models.facility import Member
from tests.fixtures.sync_items import build_customer


@pytest.fixture(autouse=True)
def shorten_poll_interval(monkeypatch):
    monkeypatch.setattr("app.sync.live.POLL_INTERVAL_SECONDS", 0.02)


@pytest.fixture
def websocket(client):
    with client.websocket_connect("/sync/live") as websocket:
        yield websocket


@pytest.fixture
def initial_sequence(websocket, owner, staff):
    """Authenticates `websocket` as the staff member."""
    websocket.send_json({"token": staff.token})
    return websocket.receive_json()["changeSequence"]


def test_first_message_is_the_current_change_sequence(initial_sequence, staff):
    assert initial_sequence == staff.member.change_sequence


def test_push_from_another_device_is_signalled(websocket, initial_sequence, owner_device):
    owner_device.apply_items(build_customer())

    assert websocket.receive_json() == {"changeSequence": initial_sequence + 1}


@pytest.mark.parametrize("message", ['{"token": "forged"}', "{}", "not JSON"])
def test_socket_without_a_valid_token_is_closed(websocket, message):
    websocket.send_text(message)

    assert websocket.receive()["code"] == status.WS_1008_POLICY_VIOLATION


def test_binary_first_message_closes_the_socket(websocket):
    websocket.send_bytes(b"\xff")

    assert websocket.receive()["code"] == status.WS_1008_POLICY_VIOLATION


@pytest.mark.parametrize(
    "statement",
    [
        update(Member).values(active=False),
        update(AuthSession).values(revoked_at=get_current_time()),
        update(AuthSession).values(expires_at=get_current_time()),
    ],
    ids=["removed", "revoked", "expired"],
)
def test_socket_closes_when_its_session_ends(websocket, initial_sequence, session, statement):
    session.exec(statement)
    session.commit()

    assert websocket.receive()["code"] == status.WS_1008_POLICY_VIOLATION
