import pytest

from tests.fixtures.sync_items import (
    build_adjustment,
    build_edit,
    build_payment,
    build_review,
    build_void,
)


@pytest.fixture
def payment_id(owner_device, customer_id):
    return owner_device.apply_items(build_payment(customer_id, method="upi"))


@pytest.fixture
def held_payment_id(staff_device, customer_id):
    return staff_device.apply_items(build_payment(customer_id))


def test_payment_and_adjustment_reduce_the_balance(owner_device, customer_id, dried_event_id):
    owner_device.apply_items(build_payment(customer_id), build_adjustment(customer_id))

    assert owner_device.pull_balance(customer_id) == 350


@pytest.mark.parametrize(
    ("build_entry", "fields"),
    [
        (build_payment, {"amount": "600"}),
        (build_payment, {"amount": "0"}),
        (build_payment, {"amount": "-0.001"}),
        (build_payment, {"amount": "NaN"}),
        (build_payment, {"isOpeningBalance": True}),
        (build_adjustment, {"amount": "0"}),
        (build_adjustment, {"reason": " "}),
    ],
)
def test_invalid_entry_is_rejected(owner_device, customer_id, build_entry, fields):
    entry = build_entry(customer_id, **fields)

    assert owner_device.push_item(entry) == ("rejected", "invalid_payload")


def test_payment_without_a_method_is_stored_as_other(owner_device, customer_id):
    owner_device.apply_items(build_payment(customer_id, method=None))

    assert owner_device.pull_values("ledgerEntries", "method") == ["other"]


def test_opening_balance_needs_no_reason(owner_device, customer_id):
    entry = build_adjustment(customer_id, reason=None, isOpeningBalance=True)

    assert owner_device.push_item(entry) == ("applied", None)


def test_existing_entry_is_unchanged_by_another_item(owner_device, customer_id, payment_id):
    owner_device.apply_items(build_payment(customer_id, payment_id, amount="-1"))

    assert owner_device.pull_values("ledgerEntries", "amount") == ["-600.00"]


def test_void_cancels_a_payment(owner_device, customer_id, payment_id):
    owner_device.apply_items(build_void(customer_id, payment_id))

    assert owner_device.pull_balance(customer_id) == 0


def test_void_takes_the_method_of_its_payment(owner_device, customer_id, payment_id):
    owner_device.apply_items(build_void(customer_id, payment_id))

    assert owner_device.pull_values("ledgerEntries", "method") == ["upi", "upi"]


@pytest.mark.parametrize("fields", [{"amount": "500"}, {"kind": "adjustment"}, {"reason": None}])
def test_void_must_mirror_its_entry_and_give_a_reason(
    owner_device, customer_id, payment_id, fields
):
    void = build_void(customer_id, payment_id, **fields)

    assert owner_device.push_item(void) == ("rejected", "invalid_payload")


def test_void_cannot_name_another_customer(owner_device, second_customer_id, payment_id):
    void = build_void(second_customer_id, payment_id)

    assert owner_device.push_item(void) == ("rejected", "invalid_payload")


def test_entry_is_voided_only_once(owner_device, customer_id, payment_id):
    owner_device.apply_items(build_void(customer_id, payment_id))
    second_void = build_void(customer_id, payment_id)

    assert owner_device.push_item(second_void) == ("rejected", "entry_already_reversed")


def test_entry_is_voided_only_once_within_a_push(owner_device, customer_id, payment_id):
    results = owner_device.push_items(*(build_void(customer_id, payment_id) for _ in range(2)))

    assert [result["errorCode"] for result in results] == [None, "entry_already_reversed"]


def test_void_cannot_be_voided(owner_device, customer_id, payment_id):
    void_id = owner_device.apply_items(build_void(customer_id, payment_id))
    second_void = build_void(customer_id, void_id, amount="-600")

    assert owner_device.push_item(second_void) == ("rejected", "invalid_payload")


@pytest.mark.parametrize("kind", ["charge", "adjustment"])
def test_charge_cannot_be_voided(owner_device, customer_id, dried_event_id, kind):
    [charge_id] = owner_device.pull_values("ledgerEntries", "id")
    void = build_void(customer_id, charge_id, kind=kind, amount="-1000")

    assert owner_device.push_item(void)[0] == "rejected"


def test_permitted_staff_payment_enters_the_ledger(
    owner_device, staff_device, facility, customer_id
):
    owner_device.apply_items(build_edit("facilities", facility.id, staffCanTakePayments=True))

    staff_device.apply_items(build_payment(customer_id))

    assert owner_device.pull_balance(customer_id) == -600


def test_staff_payment_without_permission_is_held_outside_the_ledger(owner_device, held_payment_id):
    assert owner_device.pull_row("heldPayments", held_payment_id)["status"] == "pending"
    assert owner_device.pull_rows("ledgerEntries") == []


def test_held_payment_cannot_enter_the_ledger_by_a_repeat(
    owner_device, customer_id, held_payment_id
):
    owner_device.apply_items(build_payment(customer_id, held_payment_id))

    assert owner_device.pull_rows("ledgerEntries") == []


def test_accepted_payment_keeps_its_id_and_author(owner_device, staff, held_payment_id):
    owner_device.apply_items(build_review(held_payment_id, "accepted"))

    assert owner_device.pull_row("ledgerEntries", held_payment_id)["byMemberId"] == staff.member.id


def test_accepted_payment_arrives_in_an_incremental_pull(owner_device, held_payment_id):
    owner_device.pull_tables()

    owner_device.apply_items(build_review(held_payment_id, "accepted"))

    assert owner_device.pull_values("ledgerEntries", "id") == [held_payment_id]


def test_payment_accepted_twice_is_counted_once(owner_device, customer_id, held_payment_id):
    owner_device.apply_items(*(build_review(held_payment_id, "accepted") for _ in range(2)))

    assert owner_device.pull_balance(customer_id) == -600


def test_dismissed_payment_stays_outside_the_ledger(owner_device, held_payment_id):
    owner_device.apply_items(build_review(held_payment_id, "dismissed"))

    assert owner_device.pull_values("heldPayments", "status") == ["dismissed"]
    assert owner_device.pull_rows("ledgerEntries") == []


def test_review_cannot_be_changed(owner_device, held_payment_id):
    owner_device.apply_items(build_review(held_payment_id, "accepted"))
    dismissal = build_review(held_payment_id, "dismissed")

    assert owner_device.push_item(dismissal) == ("rejected", "payment_already_reviewed")
