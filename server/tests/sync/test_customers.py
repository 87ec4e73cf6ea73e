import pytest
from sqlmodel import SQLModel

from tests.fixtures.sync_items import (
    CUSTOMER_PHONE,
    build_customer,
    build_delete,
    build_edit,
    build_lot,
    build_payment,
    build_transition,
)


def build_anonymisation(customer_id):
    return build_edit("customers", customer_id, anonymised=True)


def find_tables_containing(session, text):
    return [
        table.name
        for table in SQLModel.metadata.sorted_tables
        if any(text in str(value) for row in session.exec(table.select()) for value in row)
    ]


def test_new_customer_with_a_phone_prefers_sms(owner_device):
    owner_device.apply_items(build_edit("customers", None, name="Ravi T.", phone=CUSTOMER_PHONE))

    assert owner_device.pull_values("customers", "preferredChannel") == ["sms"]


def test_customer_without_a_phone_has_no_channel(owner_device):
    owner_device.apply_items(build_customer(phone=None, preferredChannel="sms"))

    assert owner_device.pull_values("customers", "preferredChannel") == ["none"]


def test_removing_the_phone_removes_the_channel(owner_device, customer_id):
    owner_device.apply_items(build_edit("customers", customer_id, phone=None))

    assert owner_device.pull_values("customers", "preferredChannel") == ["none"]


def test_create_only_leaves_an_existing_customer_unchanged(owner_device, customer_id):
    tables = owner_device.pull_tables()

    owner_device.apply_items(build_customer(customer_id, name="Imported", createOnly=True))

    assert owner_device.pull_tables() == tables


def test_staff_may_send_the_unchanged_rate(staff_device):
    assert staff_device.push_item(build_customer(ratePerKg=None)) == ("applied", None)


@pytest.mark.parametrize("fields", [{"phone": "+919000000999"}, {"anonymised": True}])
def test_losing_the_number_ends_the_customer_session(
    owner_device, customer_device, customer_id, fields
):
    owner_device.apply_items(build_edit("customers", customer_id, **fields))

    assert customer_device.send_pull().json()["errorCode"] == "member_removed"


def test_deleting_ends_the_customer_session(owner_device, customer_device, customer_id):
    owner_device.apply_items(build_delete("customers", customer_id))

    assert customer_device.send_pull().json()["errorCode"] == "member_removed"


def test_edit_with_the_same_number_keeps_the_session(owner_device, customer_device, customer_id):
    owner_device.apply_items(build_customer(customer_id, name="Ravi Thomas"))

    assert customer_device.send_pull().status_code == 200


@pytest.mark.parametrize("personal_text", ["Ravi", CUSTOMER_PHONE])
@pytest.mark.usefixtures("customer_device", "dried_event_id")
def test_anonymising_leaves_no_personal_data_in_any_table(
    owner_device, staff_device, session, customer_id, personal_text
):
    staff_device.apply_items(build_payment(customer_id, note="From Ravi's son"))
    owner_device.apply_items(
        build_edit("customers", customer_id, notes="Ravi pays weekly"),
        build_payment(customer_id, note="From Ravi's wife"),
    )

    owner_device.apply_items(build_anonymisation(customer_id))

    assert find_tables_containing(session, personal_text) == []


def test_anonymising_scrubs_the_rows_of_the_same_push(owner_device, session):
    customer = build_customer()
    lot = build_lot(customer["rowId"])

    owner_device.apply_items(
        customer,
        lot,
        build_transition(lot["rowId"], "received"),
        build_payment(customer["rowId"], note="From Ravi's wife"),
        build_anonymisation(customer["rowId"]),
    )

    assert find_tables_containing(session, "Ravi") == []


def test_anonymising_reaches_the_rows_on_other_devices(
    owner_device, staff_device, customer_id, lot_id
):
    owner_device.apply_items(build_payment(customer_id, note="From Ravi's wife"))
    staff_device.pull_tables()

    owner_device.apply_items(build_anonymisation(customer_id))

    assert "Ravi" not in str(staff_device.pull_tables())


def test_anonymising_keeps_the_amounts(owner_device, customer_id, dried_event_id):
    owner_device.apply_items(build_anonymisation(customer_id))

    assert owner_device.pull_balance(customer_id) == 1000


def test_edit_of_an_anonymised_customer_is_rejected(owner_device, staff_device, customer_id):
    owner_device.apply_items(build_anonymisation(customer_id))
    edit = build_customer(customer_id)

    assert staff_device.push_item(edit) == ("rejected", "customer_anonymised")


def test_payment_for_an_anonymised_customer_loses_its_note(owner_device, customer_id):
    owner_device.apply_items(build_anonymisation(customer_id))

    owner_device.apply_items(build_payment(customer_id, note="From Ravi's wife"))

    assert owner_device.pull_values("ledgerEntries", "note") == [None]
