import pytest
from sqlmodel import delete, select, update

from app.core.clock import get_current_time
from app.models.account import AuthSession
from app.models.base import generate_id
from app.models.enums import Channel
from app.models.notification import InboxMessage, NotificationLog
from app.notifications.delivery import deliver_next_message
from app.notifications.jobs import purge_inbox
from dev.server.fake_gateways import GatewayMode
from tests.notifications.driver import OTHER_PHONE, READY_TEXT


def acknowledge_message(device, message_id):
    device.post(f"/push/messages/{message_id}/acknowledgement").raise_for_status()


def get_inbox(device):
    return device.get("/push/messages").json()


def expire_inbox(session):
    session.exec(update(InboxMessage).values(expires_at=get_current_time()))
    session.commit()


@pytest.fixture
def message_id(driver, lot, device):
    """The id of a push that is in the inbox of `device`."""
    log = driver.queue_message(lot)
    driver.deliver_due_messages()
    return log.id


@pytest.fixture
def other_device(driver):
    return driver.register_device(driver.create_customer(phone=OTHER_PHONE))


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/push/registrations"),
        ("DELETE", "/push/registrations"),
        ("GET", "/push/messages"),
        ("POST", "/push/messages/{}/acknowledgement"),
    ],
)
def test_routes_need_a_token(client, method, path):
    assert client.request(method, path.format(generate_id())).status_code == 401


class TestRegistration:
    def test_repeat_is_accepted(self, device):
        assert device.post("/push/registrations", json={"token": "device-1"}).status_code == 204

    def test_removal_makes_push_unusable(self, driver, lot, device):
        device.request("DELETE", "/push/registrations").raise_for_status()

        assert driver.queue_message(lot).channel == Channel.SMS

    @pytest.mark.usefixtures("device")
    @pytest.mark.parametrize("column_name", ["revoked_at", "expires_at"])
    def test_ended_session_makes_push_unusable(self, driver, session, lot, column_name):
        session.exec(update(AuthSession).values({column_name: get_current_time()}))
        session.commit()

        assert driver.queue_message(lot).channel == Channel.SMS

    def test_device_of_the_previous_number_gets_nothing(self, driver, customer, lot, device):
        driver.queue_message(lot)
        driver.update_row(customer, phone=OTHER_PHONE)

        driver.deliver_due_messages()

        assert driver.get_outcomes() == [("push", "no_usable_channel"), ("sms", "sent")]


@pytest.mark.usefixtures("message_id")
class TestInbox:
    def test_device_receives_its_message(self, device, facility, lot, message_id):
        assert get_inbox(device) == [
            {"id": message_id, "title": facility.name, "body": READY_TEXT, "lotId": lot.id}
        ]

    def test_other_customer_receives_nothing(self, other_device):
        assert get_inbox(other_device) == []

    def test_message_is_removed_once_another_channel_has_sent_it(self, driver, device):
        driver.drain_queue()

        assert get_inbox(device) == []

    def test_message_of_a_deleted_lot_is_hidden(self, driver, device, lot):
        driver.update_row(lot, deleted=True)

        assert get_inbox(device) == []

    def test_expired_message_is_hidden(self, session, device):
        expire_inbox(session)

        assert get_inbox(device) == []

    def test_purge_deletes_an_expired_message(self, session, context):
        expire_inbox(session)

        purge_inbox(context)

        assert session.exec(select(InboxMessage)).all() == []

    def test_purge_keeps_an_unexpired_message(self, context, device):
        purge_inbox(context)

        assert len(get_inbox(device)) == 1

    def test_message_is_deleted_with_its_log_row(self, session):
        session.exec(delete(NotificationLog))

        assert session.exec(select(InboxMessage)).all() == []


@pytest.mark.usefixtures("message_id")
class TestAcknowledgement:
    def test_row_stays_queued_without_it(self, driver):
        assert driver.get_outcomes() == [("push", "queued")]

    def test_timeout_falls_back(self, driver):
        driver.drain_queue()

        assert driver.get_outcomes() == [("push", "not_acknowledged"), ("sms", "sent")]

    def test_row_is_sent_and_has_no_fallback(self, driver, device, message_id):
        acknowledge_message(device, message_id)
        driver.drain_queue()

        assert driver.get_outcomes() == [("push", "sent")]

    def test_message_leaves_the_inbox(self, device, message_id):
        acknowledge_message(device, message_id)

        assert get_inbox(device) == []

    def test_repeat_changes_nothing(self, driver, device, message_id):
        acknowledge_message(device, message_id)
        change_sequence = driver.get_logs()[0].change_sequence

        acknowledge_message(device, message_id)

        assert driver.get_logs()[0].change_sequence == change_sequence

    def test_other_customer_is_ignored(self, driver, other_device, message_id):
        acknowledge_message(other_device, message_id)

        assert driver.get_outcomes() == [("push", "queued")]

    def test_late_one_cancels_the_unsent_fallback(self, driver, context, device, message_id):
        driver.expire_delays()
        deliver_next_message(context, Channel.PUSH)

        acknowledge_message(device, message_id)
        driver.drain_queue()

        assert driver.get_outcomes() == [("sms", "cancelled"), ("push", "sent")]

    def test_late_one_replaces_a_failure_as_the_newest_row(
        self, driver, device, message_id, sms_gateway
    ):
        sms_gateway.set_mode(GatewayMode.REFUSE)
        driver.drain_queue()

        acknowledge_message(device, message_id)

        assert driver.get_outcomes() == [("sms", "gateway_refused"), ("push", "sent")]
