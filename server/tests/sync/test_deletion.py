import pytest

from app.models.base import generate_id
from tests.fixtures.sync_items import (
    build_delete,
    build_edit,
    build_lot,
    build_payment,
    build_transition,
    format_relative_time,
)


@pytest.mark.parametrize("payload_field", [{}, {"payload": None}, {"payload": {}}])
def test_delete_needs_no_payload(owner_device, lot_id, payload_field):
    item = {"id": "1", "table": "lots", "rowId": lot_id, "op": "delete"}

    owner_device.apply_items(item | payload_field)

    assert owner_device.pull_values("lots", "deleted") == [True]


def test_photo_is_marked_deleted(owner_device, lot_photo):
    owner_device.apply_items(build_delete("photos", lot_photo.id))

    assert owner_device.pull_values("photos", "deleted") == [True]


def test_photo_deleted_before_its_upload_leaves_a_tombstone(owner_device):
    photo_id = owner_device.apply_items(build_delete("photos", generate_id()))

    assert owner_device.pull_page()["tombstones"] == [{"table": "photos", "rowId": photo_id}]


def test_lot_with_ledger_entries_cannot_be_deleted(owner_device, lot_id, dried_event_id):
    delete = build_delete("lots", lot_id)

    assert owner_device.push_item(delete) == ("rejected", "lot_has_ledger_entries")


@pytest.mark.parametrize("build_child", [build_lot, build_payment])
def test_customer_with_history_cannot_be_deleted(owner_device, customer_id, build_child):
    _, result = owner_device.push_items(
        build_child(customer_id), build_delete("customers", customer_id)
    )

    assert result["errorCode"] == "customer_has_history"


def test_customer_with_a_held_payment_cannot_be_deleted(owner_device, staff_device, customer_id):
    staff_device.apply_items(build_payment(customer_id))
    delete = build_delete("customers", customer_id)

    assert owner_device.push_item(delete) == ("rejected", "customer_has_history")


@pytest.mark.parametrize("build_child", [build_lot, build_payment])
def test_new_work_restores_a_deleted_customer(owner_device, customer_id, build_child):
    owner_device.apply_items(build_delete("customers", customer_id))

    owner_device.apply_items(build_child(customer_id))

    assert owner_device.pull_values("customers", "deleted") == [False]


def test_event_restores_a_deleted_lot_and_its_customer(
    owner_device, staff_device, customer_id, lot_id
):
    owner_device.apply_items(build_delete("lots", lot_id), build_delete("customers", customer_id))
    owner_device.pull_tables()

    staff_device.apply_items(build_transition(lot_id, "drying", at=format_relative_time(hours=-1)))

    assert owner_device.pull_values("lots", "deleted") == [False]
    assert owner_device.pull_values("customers", "deleted") == [False]


def test_rejected_event_does_not_restore_the_lot(owner_device, lot_id):
    owner_device.push_items(build_delete("lots", lot_id), build_transition(lot_id, "ready"))

    assert owner_device.pull_values("lots", "deleted") == [True]


@pytest.mark.parametrize("order", [(0, 1), (1, 0)])
@pytest.mark.parametrize(("edit_offset_hours", "is_deleted"), [(-3, True), (-1, False)])
def test_later_of_a_delete_and_an_edit_wins(
    owner_device, lot_id, order, edit_offset_hours, is_deleted
):
    edited_at = format_relative_time(hours=edit_offset_hours)
    items = [
        build_delete("lots", lot_id, updatedAt=format_relative_time(hours=-2)),
        build_edit("lots", lot_id, rawKg="205", updatedAt=edited_at),
    ]

    owner_device.apply_items(*(items[index] for index in order))

    assert owner_device.pull_values("lots", "deleted") == [is_deleted]
