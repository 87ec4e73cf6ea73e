import pytest

from tests.fixtures.sync_items import (
    build_customer,
    build_edit,
    build_payment,
    build_weight,
    format_relative_time,
)

LOT_TABLES = {"lots", "stageEvents", "photos"}
ACCOUNT_TABLES = {"facilities", "members", "customers"}


@pytest.fixture
def second_customer_device(create_customer_device, second_customer_id):
    return create_customer_device(second_customer_id)


@pytest.fixture
def move_lot(owner_device, lot_id, lot_photo, dried_event_id):
    def move(customer_id):
        owner_device.apply_items(build_edit("lots", lot_id, customerId=customer_id))

    return move


def pull_populated_tables(device):
    return {table for table, rows in device.pull_tables().items() if rows}


def test_other_facility_receives_only_its_own_rows(
    other_owner_device, other_owner, dried_event_id, lot_photo
):
    row_ids = {row_id for rows in other_owner_device.pull_tables().values() for row_id in rows}

    assert row_ids == {other_owner.member.id, other_owner.member.facility_id}


def test_customer_receives_only_their_own_customer_row(
    customer_device, customer_id, second_customer_id
):
    assert customer_device.pull_values("customers", "id") == [customer_id]


def test_customer_receives_no_work_of_another_customer(
    second_customer_device, dried_event_id, lot_photo
):
    assert pull_populated_tables(second_customer_device) == ACCOUNT_TABLES


def test_customer_receives_no_internal_notes(owner_device, customer_device, customer_id):
    owner_device.apply_items(build_edit("customers", customer_id, notes="Pays late"))

    assert customer_device.pull_values("customers", "notes") == [None]


def test_rejection_shows_a_customer_no_internal_notes(owner_device, customer_device, customer_id):
    owner_device.apply_items(build_edit("customers", customer_id, notes="Pays late"))

    [result] = customer_device.push_items(build_customer(customer_id))

    assert result["row"]["notes"] is None


def test_rejection_shows_a_customer_no_other_customer(customer_device, second_customer_id):
    [result] = customer_device.push_items(build_customer(second_customer_id))

    assert result["row"] is None


def test_customer_receives_no_held_payment(staff_device, customer_device, customer_id):
    staff_device.apply_items(build_payment(customer_id))

    assert customer_device.pull_rows("heldPayments") == []


def test_customer_receives_no_member_phone(customer_device, owner):
    assert owner.member.phone not in customer_device.send_pull().text


def test_customer_members_are_never_synced(owner_device, customer_device):
    assert owner_device.pull_values("members", "role") == ["owner"]


def test_first_customer_keeps_only_the_entries_and_logs_of_a_moved_lot(
    customer_device, second_customer_id, move_lot
):
    customer_device.pull_tables()

    move_lot(second_customer_id)

    expected_tables = ACCOUNT_TABLES | {"ledgerEntries", "notificationLogs"}
    assert pull_populated_tables(customer_device) == expected_tables


def test_second_customer_receives_the_older_rows_of_a_moved_lot(
    owner_device, second_customer_device, second_customer_id, move_lot
):
    second_customer_device.pull_tables()

    move_lot(second_customer_id)

    for table in LOT_TABLES:
        assert second_customer_device.pull_rows(table) == owner_device.pull_rows(table)


def test_lot_that_moves_back_returns_to_the_first_customer(
    owner_device, customer_device, customer_id, second_customer_id, move_lot
):
    move_lot(second_customer_id)
    customer_device.pull_tables()

    move_lot(customer_id)

    for table in LOT_TABLES:
        assert customer_device.pull_rows(table) == owner_device.pull_rows(table)


def test_staff_receive_no_tombstone_for_a_moved_lot(staff_device, second_customer_id, move_lot):
    move_lot(second_customer_id)

    assert staff_device.pull_page()["tombstones"] == []


def test_move_keeps_the_order_of_events_with_equal_times(
    owner_device, lot_id, second_customer_id, move_lot
):
    at = format_relative_time()
    owner_device.apply_items(*(build_weight(lot_id, "dried", f"5{n}", at=at) for n in range(10)))

    move_lot(second_customer_id)

    assert owner_device.pull_values("lots", "dryKg") == ["59.000"]
