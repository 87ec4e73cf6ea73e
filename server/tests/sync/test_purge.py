from datetime import timedelta

import pytest
from sqlmodel import select

from app.core.clock import get_current_time
from app.models.facility import Member
from app.models.sync import AppliedItem
from app.photos.storage import get_photo_path, write_file_atomically
from app.sync import purge
from tests.fixtures.sync_items import (
    build_customer,
    build_delete,
    build_edit,
    build_lot,
    build_payment,
    build_review,
    build_transition,
)

LOT_TABLES = ["lots", "stageEvents", "photos", "notificationLogs"]


@pytest.fixture
def run_purge(context, monkeypatch):
    def run(*, elapsed_days=31):
        now = get_current_time() + timedelta(days=elapsed_days)
        monkeypatch.setattr(purge, "get_current_time", lambda: now)
        purge.purge_deleted_rows(context)
        purge.purge_applied_items(context)

    return run


@pytest.fixture
def purge_row(owner_device, run_purge):
    def delete_and_purge(table, row_id):
        owner_device.apply_items(build_delete(table, row_id))
        run_purge()

    return delete_and_purge


def test_deleted_lot_is_kept_for_30_days(owner_device, lot_id, run_purge):
    owner_device.apply_items(build_delete("lots", lot_id))

    run_purge(elapsed_days=29)

    assert owner_device.pull_values("lots", "id") == [lot_id]


def test_restored_lot_is_not_purged(owner_device, lot_id, run_purge):
    owner_device.apply_items(build_delete("lots", lot_id), build_transition(lot_id, "drying"))

    run_purge()

    assert owner_device.pull_values("lots", "id") == [lot_id]


@pytest.mark.parametrize("device_name", ["staff_device", "customer_device"])
def test_devices_drop_every_row_of_a_purged_lot(request, lot_id, lot_photo, purge_row, device_name):
    device = request.getfixturevalue(device_name)
    device.pull_tables()

    purge_row("lots", lot_id)

    assert [table for table in LOT_TABLES if device.pull_rows(table)] == []


@pytest.mark.parametrize("table", ["lots", "photos"])
def test_purge_deletes_the_photo_file(settings, lot_photo, purge_row, table):
    path = get_photo_path(settings.photo_directory, lot_photo.remote_id)
    write_file_atomically(path, b"jpeg")

    purge_row(table, {"lots": lot_photo.lot_id, "photos": lot_photo.id}[table])

    assert not path.exists()


def test_customer_is_purged_with_the_logs_of_a_moved_lot(
    owner_device, customer_id, second_customer_id, lot_id, purge_row
):
    owner_device.apply_items(build_edit("lots", lot_id, customerId=second_customer_id))
    owner_device.pull_tables()

    purge_row("customers", customer_id)

    assert customer_id not in str(owner_device.pull_tables())


def test_customer_is_purged_with_a_dismissed_payment(
    owner_device, staff_device, customer_id, purge_row
):
    payment_id = staff_device.apply_items(build_payment(customer_id))
    owner_device.apply_items(build_review(payment_id, "dismissed"))
    owner_device.pull_tables()

    purge_row("customers", customer_id)

    assert customer_id not in str(owner_device.pull_tables())


def test_purge_removes_the_customer_member_phone(session, customer_device, customer_id, purge_row):
    purge_row("customers", customer_id)

    assert session.exec(select(Member.phone).where(Member.customer_id == customer_id)).one() is None


def test_event_for_a_purged_lot_is_rejected(staff_device, lot_id, purge_row):
    purge_row("lots", lot_id)

    assert staff_device.push_item(build_transition(lot_id, "drying")) == ("rejected", "row_purged")


def test_purged_lot_cannot_be_created_again(owner_device, customer_id, lot_id, purge_row):
    purge_row("lots", lot_id)

    assert owner_device.push_item(build_lot(customer_id, lot_id)) == ("rejected", "row_purged")


def test_delete_of_a_purged_lot_is_applied(owner_device, lot_id, purge_row):
    purge_row("lots", lot_id)

    assert owner_device.push_item(build_delete("lots", lot_id)) == ("applied", None)


def test_code_of_a_purged_lot_is_not_reused(owner_device, customer_id, lot_id, purge_row):
    purge_row("lots", lot_id)

    owner_device.apply_items(build_lot(customer_id, code="L-0001-A"))

    assert owner_device.pull_values("lots", "code") == ["L-0002"]


@pytest.mark.parametrize("build_child", [build_lot, build_payment])
def test_work_for_a_purged_customer_gets_a_placeholder(
    owner_device, customer_id, purge_row, build_child
):
    purge_row("customers", customer_id)

    owner_device.apply_items(build_child(customer_id))

    assert owner_device.pull_row("customers", customer_id)["name"] == ""


def test_purged_customer_can_be_imported_again(owner_device, customer_id, purge_row):
    purge_row("customers", customer_id)

    owner_device.apply_items(build_customer(customer_id, createOnly=True))

    assert owner_device.pull_values("customers", "name") == ["Ravi T."]


def test_purged_id_that_another_facility_took_looks_missing(
    owner_device, other_owner_device, customer_id, purge_row
):
    purge_row("customers", customer_id)
    other_owner_device.apply_items(build_customer(customer_id))

    assert owner_device.push_item(build_payment(customer_id)) == ("blocked", "parent_missing")


@pytest.mark.parametrize(("elapsed_days", "item_count"), [(61, 1), (91, 0)])
def test_applied_items_outlive_any_replay(
    session, customer_id, run_purge, elapsed_days, item_count
):
    run_purge(elapsed_days=elapsed_days)

    assert len(session.exec(select(AppliedItem)).all()) == item_count
