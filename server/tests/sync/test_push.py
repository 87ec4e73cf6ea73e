import pytest

from app.models.base import generate_id
from app.sync.schemas import MAX_PUSH_ITEM_COUNT
from tests.fixtures.sync_items import (
    build_customer,
    build_delete,
    build_edit,
    build_lot,
    build_payment,
    build_transition,
    build_transitions,
)


def build_lot_history():
    customer = build_customer()
    lot = build_lot(customer["rowId"])
    transitions = build_transitions(lot["rowId"], "picked_up")
    return [customer, lot, *transitions, build_payment(customer["rowId"])]


def test_push_requires_a_token(client):
    assert client.post("/sync/push", json={}).status_code == 401


def test_one_push_carries_a_lot_from_intake_to_payment(owner_device):
    items = build_lot_history()

    owner_device.apply_items(*items)

    assert owner_device.pull_balance(items[0]["rowId"]) == 400


def test_repeated_push_returns_the_same_results(owner_device):
    items = build_lot_history()

    assert owner_device.push_items(*items) == owner_device.push_items(*items)


def test_repeated_push_changes_no_row(owner_device):
    items = build_lot_history()
    owner_device.apply_items(*items)
    tables = owner_device.pull_tables()

    owner_device.apply_items(*items)

    assert owner_device.pull_tables() == tables


def test_item_repeated_within_a_push_is_applied_once(owner_device, customer_id):
    payment = build_payment(customer_id)

    owner_device.apply_items(payment, payment)

    assert owner_device.pull_balance(customer_id) == -600


def test_item_ids_are_scoped_to_their_member(owner_device, staff_device):
    owner_device.apply_items(build_customer() | {"id": "1"})
    staff_device.apply_items(build_customer() | {"id": "1"})

    assert len(owner_device.pull_rows("customers")) == 2


@pytest.mark.parametrize(
    "invalid_item",
    [
        None,
        "text",
        {},
        build_customer(name=" "),
        build_customer(name="x" * 81),
        build_customer(phone="12345"),
        build_customer() | {"table": "members"},
        build_customer() | {"rowId": "7"},
        build_customer() | {"payload": None},
    ],
)
def test_invalid_item_fails_alone(owner_device, invalid_item):
    results = owner_device.push_items(build_customer(), invalid_item, build_customer())

    assert [result["status"] for result in results] == ["applied", "rejected", "applied"]


def test_push_above_the_item_limit_is_refused(owner_device):
    items = [build_customer()] * (MAX_PUSH_ITEM_COUNT + 1)

    assert owner_device.send_push(*items).status_code == 422


def test_rejection_carries_the_row_as_it_is_after_the_batch(owner_device, lot_id, dried_event_id):
    rejected, _ = owner_device.push_items(
        build_edit("lots", lot_id, rawKg="10"), build_edit("lots", lot_id, rawKg="205")
    )

    assert rejected["row"] == owner_device.pull_row("lots", lot_id)


@pytest.mark.parametrize(
    "item",
    [
        build_lot(generate_id()),
        build_transition(generate_id(), "drying"),
        build_payment(generate_id()),
        build_edit("lots", generate_id(), rawKg="205"),
        build_edit("customers", generate_id(), notes="Pays weekly"),
        build_delete("lots", generate_id()),
        build_delete("customers", generate_id()),
    ],
)
def test_item_that_needs_a_missing_row_is_blocked(owner_device, item):
    assert owner_device.push_item(item) == ("blocked", "parent_missing")


def test_blocked_item_is_applied_once_its_parent_arrives(owner_device):
    customer = build_customer()
    lot = build_lot(customer["rowId"])
    owner_device.push_items(lot, customer)

    assert owner_device.push_item(lot) == ("applied", None)


def test_author_comes_from_the_token(staff_device, staff, owner, customer_id):
    lot_id = staff_device.apply_items(build_lot(customer_id, createdBy=owner.member.id))

    assert staff_device.pull_row("lots", lot_id)["createdBy"] == staff.member.id


def test_statement_count_does_not_grow_with_the_item_count(owner_device, executed_statements):
    owner_device.apply_items(*build_lot_history())
    single_lot_count = len(executed_statements)
    executed_statements.clear()

    owner_device.apply_items(*(item for _ in range(100) for item in build_lot_history()))

    assert len(executed_statements) == single_lot_count
