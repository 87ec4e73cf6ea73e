import pytest
from sqlmodel import update

from app.models.notification import NotificationLog
from tests.fixtures.sync_items import (
    build_lot,
    build_resend,
    build_rollback,
    build_transition,
    build_transitions,
    build_weight,
)


@pytest.fixture
def undelivered_event_id(session, dried_event_id):
    session.exec(update(NotificationLog).values(status="failed"))
    session.commit()
    return dried_event_id


def pull_notified_stages(device):
    return device.pull_values("notificationLogs", "stage")


def test_each_notifying_stage_queues_one_message(owner_device, lot_id):
    owner_device.apply_items(*build_transitions(lot_id, "picked_up"))

    assert pull_notified_stages(owner_device) == ["received", "dried", "ready", "picked_up"]


def test_intake_message_has_the_assigned_code(owner_device, customer_id):
    lot = build_lot(customer_id, code="L-0009-B", assignCode=True)

    owner_device.apply_items(lot, build_transition(lot["rowId"], "received"))

    assert "L-0001" in owner_device.pull_values("notificationLogs", "text")[0]


def test_duplicate_transition_queues_no_second_message(staff_device, lot_id, dried_event_id):
    staff_device.apply_items(build_transition(lot_id, "dried"))

    assert pull_notified_stages(staff_device) == ["received", "dried"]


def test_logged_weight_queues_no_message(owner_device, lot_id, dried_event_id):
    owner_device.apply_items(build_weight(lot_id, "dried", "50"))

    assert pull_notified_stages(owner_device) == ["received", "dried"]


def test_rollback_queues_no_message(owner_device, lot_id):
    drying_id = owner_device.apply_items(build_transition(lot_id, "drying"))

    owner_device.apply_items(build_rollback(lot_id, "received", [drying_id]))

    assert pull_notified_stages(owner_device) == ["received"]


def test_transition_that_loses_to_a_cancel_queues_no_message(owner_device, lot_id):
    owner_device.apply_items(
        build_transition(lot_id, "cancelled"), *build_transitions(lot_id, "ready")
    )

    assert pull_notified_stages(owner_device) == ["received"]


def test_pickup_that_beats_a_cancel_queues_a_message(owner_device, lot_id):
    owner_device.apply_items(
        build_transition(lot_id, "cancelled"), *build_transitions(lot_id, "picked_up")
    )

    assert pull_notified_stages(owner_device) == ["received", "picked_up"]


def test_resend_queues_a_log_with_the_item_row_id(staff_device, undelivered_event_id):
    log_id = staff_device.apply_items(build_resend(undelivered_event_id))

    assert staff_device.pull_row("notificationLogs", log_id)["status"] == "queued"


def test_second_resend_queues_nothing(owner_device, undelivered_event_id):
    owner_device.apply_items(build_resend(undelivered_event_id), build_resend(undelivered_event_id))

    assert owner_device.pull_values("notificationLogs", "status").count("queued") == 1


def test_resend_for_an_undone_transition_is_rejected(owner_device, lot_id, undelivered_event_id):
    owner_device.apply_items(build_rollback(lot_id, "drying", [undelivered_event_id]))
    resend = build_resend(undelivered_event_id)

    assert owner_device.push_item(resend) == ("rejected", "stage_conflict")
