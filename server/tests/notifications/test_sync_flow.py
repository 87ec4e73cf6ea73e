"""Follows messages from a device's push to its next pull."""

from dev.server.fake_gateways import GatewayMode
from tests.fixtures.sync_items import (
    build_lot,
    build_resend,
    build_transition,
    build_transitions,
    build_weight,
)


def test_stages_recorded_offline_notify_once_each_in_order(
    driver, owner_device, customer_id, gateways
):
    driver.update_facility(
        templates=dict.fromkeys(["received", "dried", "ready"], "{stage} {dryKg}")
    )
    lot_item = build_lot(customer_id)
    lot_id = lot_item["rowId"]
    items = [lot_item, build_transition(lot_id, "received"), *build_transitions(lot_id, "ready")]
    owner_device.apply_items(*items)
    owner_device.apply_items(*items)

    driver.deliver_due_messages()

    assert [message.text for message in gateways.messages] == ["Received -", "Dried 52", "Ready 52"]


def test_weight_corrected_offline_is_sent_as_corrected(driver, owner_device, lot_id, gateways):
    driver.update_facility(templates={"dried": "{dryKg} kg"})
    owner_device.apply_items(
        build_transition(lot_id, "drying"),
        build_transition(lot_id, "dried", weightKg="152"),
        build_weight(lot_id, "dried", "52"),
    )

    driver.deliver_due_messages()

    assert gateways.messages[-1].text == "52 kg"


def test_device_pulls_the_failure_after_three_attempts(driver, owner_device, lot_id, sms_gateway):
    sms_gateway.set_mode(GatewayMode.REFUSE)
    owner_device.pull_tables()

    driver.drain_queue()

    [log] = owner_device.pull_rows("notificationLogs")
    assert (log["lotId"], log["status"], log["attemptCount"]) == (lot_id, "failed", 3)


def test_resend_from_a_device_is_delivered(driver, owner_device, lot_id, sms_gateway):
    sms_gateway.set_mode(GatewayMode.REFUSE)
    driver.drain_queue()
    sms_gateway.set_mode(GatewayMode.NORMAL)

    owner_device.apply_items(build_resend(driver.get_logs()[0].stage_event_id))
    driver.deliver_due_messages()

    assert owner_device.pull_values("notificationLogs", "status") == ["failed", "sent"]
