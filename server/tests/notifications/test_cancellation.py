import pytest

from app.models.enums import PreferredChannel, Stage, StageEventKind
from app.notifications.queue import scrub_customer_messages
from app.sync.counter import lock_facility
from app.sync.restore import start_new_epochs
from tests.notifications.driver import OTHER_PHONE


def scrub_messages(session, customer):
    session.expire_all()
    scrub_customer_messages(session, lock_facility(session, customer.facility_id), customer.id)
    session.commit()


class TestCancellation:
    @pytest.fixture(autouse=True)
    def log(self, driver, whatsapp_lot):
        return driver.queue_message(whatsapp_lot)

    def assert_message_is_cancelled(self, driver):
        driver.drain_queue()
        assert driver.get_outcomes() == [("whatsapp", "cancelled")]
        assert driver.context.gateways.messages == []

    def test_deleting_the_lot_cancels_its_message(self, driver, lot):
        driver.update_row(lot, deleted=True)

        self.assert_message_is_cancelled(driver)

    def test_moving_the_lot_to_another_customer_cancels_its_message(self, driver, lot):
        driver.update_row(lot, customer_id=driver.create_customer(phone=OTHER_PHONE).id)

        self.assert_message_is_cancelled(driver)

    def test_rollback_cancels_the_undone_stages_message(self, driver, lot, log):
        driver.create_event(
            lot, Stage.DRIED, StageEventKind.ROLLBACK, undone_event_ids=[log.stage_event_id]
        )

        self.assert_message_is_cancelled(driver)

    def test_choosing_no_channel_cancels_the_message(self, driver, customer):
        driver.update_row(customer, preferred_channel=PreferredChannel.NONE)

        self.assert_message_is_cancelled(driver)

    def test_anonymising_cancels_the_message(self, driver, session, customer):
        scrub_messages(session, customer)

        self.assert_message_is_cancelled(driver)

    def test_restore_cancels_a_message_from_the_backup(self, driver, session):
        start_new_epochs(session)

        self.assert_message_is_cancelled(driver)


class TestAnonymising:
    def test_text_of_a_sent_message_is_erased(self, driver, session, customer, lot):
        driver.queue_message(lot)
        driver.drain_queue()

        scrub_messages(session, customer)

        assert [log.text for log in driver.get_logs()] == [None]

    def test_inbox_is_emptied(self, driver, session, customer, lot, device):
        driver.queue_message(lot)
        driver.deliver_due_messages()

        scrub_messages(session, customer)

        assert device.get("/push/messages").json() == []

    def test_push_in_flight_does_not_reach_the_inbox(
        self, driver, session, customer, lot, device, gateways, block_gateway_call
    ):
        driver.queue_message(lot)

        with block_gateway_call(gateways.push):
            scrub_messages(session, customer)

        assert device.get("/push/messages").json() == []
