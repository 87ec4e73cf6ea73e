"""The matrix of role, table and operation, within a facility and across two."""

from types import SimpleNamespace

import pytest

from tests.fixtures.sync_items import (
    build_adjustment,
    build_customer,
    build_delete,
    build_edit,
    build_entry,
    build_lot,
    build_payment,
    build_resend,
    build_review,
    build_rollback,
    build_transition,
    build_void,
    build_weight,
)


def convert_to_delete(item):
    return item | {"op": "delete"}


STAFF_OPERATIONS = {
    "create customer": lambda ids: build_customer(),
    "edit customer": lambda ids: build_customer(ids.customer, name="Ravi Thomas"),
    "create lot": lambda ids: build_lot(ids.customer),
    "edit lot": lambda ids: build_edit("lots", ids.lot, rawKg="205"),
    "advance lot": lambda ids: build_transition(ids.lot, "dried"),
    "cancel lot": lambda ids: build_transition(ids.lot, "cancelled"),
    "log weight": lambda ids: build_weight(ids.lot, "drying", "120"),
    "repeat event": lambda ids: build_transition(ids.lot, "drying", ids.event),
    "record payment": lambda ids: build_payment(ids.customer),
    "repeat payment": lambda ids: build_payment(ids.customer, ids.payment),
    "repeat held payment": lambda ids: build_payment(ids.customer, ids.held_payment),
    "resend message": lambda ids: build_resend(ids.event),
    "repeat resend": lambda ids: build_resend(ids.event, ids.log),
}
OWNER_OPERATIONS = {
    "edit facility": lambda ids: build_edit("facilities", ids.facility, ratePerKg="5"),
    "create customer with rate": lambda ids: build_customer(ratePerKg="3"),
    "set customer rate": lambda ids: build_edit("customers", ids.customer, ratePerKg="3"),
    "clear customer rate": lambda ids: build_edit("customers", ids.rated_customer, ratePerKg=None),
    "anonymise customer": lambda ids: build_edit("customers", ids.customer, anonymised=True),
    "delete customer": lambda ids: build_delete("customers", ids.rated_customer),
    "delete lot": lambda ids: build_delete("lots", ids.lot),
    "delete photo": lambda ids: build_delete("photos", ids.photo),
    "roll back": lambda ids: build_rollback(ids.lot, "received", [ids.event]),
    "waive charge": lambda ids: build_transition(ids.lot, "cancelled", waivesCharge=True),
    "add adjustment": lambda ids: build_adjustment(ids.customer),
    "void payment": lambda ids: build_void(ids.customer, ids.payment),
    "review payment": lambda ids: build_review(ids.held_payment, "accepted"),
}
PROHIBITED_OPERATIONS = {
    "write charge": lambda ids: build_entry(ids.customer, kind="charge", amount="10"),
    "edit photo": lambda ids: build_edit("photos", ids.photo),
    "delete facility": lambda ids: build_delete("facilities", ids.facility),
    "delete event": lambda ids: convert_to_delete(build_transition(ids.lot, "drying", ids.event)),
    "delete payment": lambda ids: convert_to_delete(build_payment(ids.customer, ids.payment)),
    "delete review": lambda ids: convert_to_delete(build_review(ids.held_payment, "dismissed")),
    "delete log": lambda ids: convert_to_delete(build_resend(ids.event, ids.log)),
}
OPERATIONS = STAFF_OPERATIONS | OWNER_OPERATIONS | PROHIBITED_OPERATIONS

OPERATIONS_WITHOUT_IDS = ["create customer", "create customer with rate"]
OPERATIONS_WITH_ONLY_PARENT_IDS = [
    "create lot",
    "advance lot",
    "cancel lot",
    "log weight",
    "record payment",
    "resend message",
    "roll back",
    "waive charge",
    "add adjustment",
    "void payment",
]


@pytest.fixture
def ids(owner_device, staff_device, facility, customer_id, lot_id, lot_photo):
    """The id of one row in each table of the first facility."""
    return SimpleNamespace(
        facility=facility.id,
        customer=customer_id,
        rated_customer=owner_device.apply_items(build_customer(ratePerKg="3")),
        lot=lot_id,
        event=owner_device.apply_items(build_transition(lot_id, "drying")),
        payment=owner_device.apply_items(build_payment(customer_id)),
        held_payment=staff_device.apply_items(build_payment(customer_id)),
        photo=lot_photo.id,
        log=owner_device.pull_values("notificationLogs", "id")[0],
    )


def push_operations(device, ids, names):
    """Map each operation's name to its result's error code."""
    results = device.push_items(*(OPERATIONS[name](ids) for name in names))
    return {name: result["errorCode"] for name, result in zip(names, results, strict=True)}


@pytest.mark.parametrize("name", STAFF_OPERATIONS | OWNER_OPERATIONS)
def test_owner_is_allowed_to(owner_device, ids, name):
    assert owner_device.push_item(OPERATIONS[name](ids)) == ("applied", None)


@pytest.mark.parametrize("name", STAFF_OPERATIONS)
def test_staff_are_allowed_to(staff_device, ids, name):
    assert staff_device.push_item(OPERATIONS[name](ids)) == ("applied", None)


FORBIDDEN_OPERATIONS_BY_DEVICE = {
    "owner_device": PROHIBITED_OPERATIONS,
    "staff_device": PROHIBITED_OPERATIONS | OWNER_OPERATIONS,
    "customer_device": OPERATIONS,
    "other_owner_device": [
        name
        for name in OPERATIONS
        if name not in OPERATIONS_WITHOUT_IDS + OPERATIONS_WITH_ONLY_PARENT_IDS
    ],
}


@pytest.mark.parametrize("device_name", FORBIDDEN_OPERATIONS_BY_DEVICE)
def test_other_operations_are_forbidden(request, ids, device_name):
    names = FORBIDDEN_OPERATIONS_BY_DEVICE[device_name]

    error_codes = push_operations(request.getfixturevalue(device_name), ids, names)

    assert error_codes == dict.fromkeys(names, "forbidden")


@pytest.mark.parametrize("device_name", FORBIDDEN_OPERATIONS_BY_DEVICE)
def test_forbidden_operations_change_no_row(request, owner_device, ids, device_name):
    device = request.getfixturevalue(device_name)
    tables = owner_device.pull_tables()

    push_operations(device, ids, FORBIDDEN_OPERATIONS_BY_DEVICE[device_name])

    assert owner_device.pull_tables() == tables


def test_parent_in_another_facility_looks_missing(other_owner_device, ids):
    error_codes = push_operations(other_owner_device, ids, OPERATIONS_WITH_ONLY_PARENT_IDS)

    assert error_codes == dict.fromkeys(OPERATIONS_WITH_ONLY_PARENT_IDS, "parent_missing")


def test_results_carry_no_row_of_another_facility(other_owner_device, ids):
    results = other_owner_device.push_items(*(build(ids) for build in OPERATIONS.values()))

    assert [result for result in results if result["row"]] == []


def test_repeated_item_id_carries_no_row_of_another_facility(other_owner_device, lot_id):
    other_owner_device.apply_items(build_customer() | {"id": "1"})

    [result] = other_owner_device.push_items(build_edit("lots", lot_id) | {"id": "1"})

    assert result["row"] is None


def test_lot_cannot_move_to_a_customer_of_another_facility(
    owner_device, other_owner_device, lot_id
):
    edit = build_edit("lots", lot_id, customerId=other_owner_device.apply_items(build_customer()))

    assert owner_device.push_item(edit) == ("blocked", "parent_missing")
