import pytest

from tests.fixtures.sync_items import (
    build_edit,
    build_lot,
    build_rollback,
    build_transition,
    build_transitions,
    build_weight,
    format_relative_time,
)


@pytest.fixture
def push_dried(owner_device, lot_id):
    def push(**fields):
        owner_device.apply_items(
            build_transition(lot_id, "drying"), build_transition(lot_id, "dried", **fields)
        )

    return push


@pytest.fixture
def set_facility_rate(owner_device, facility):
    def set_rate(rate):
        owner_device.apply_items(build_edit("facilities", facility.id, ratePerKg=rate))

    return set_rate


def pull_amounts(device):
    return device.pull_values("ledgerEntries", "amount")


@pytest.mark.parametrize(
    ("raw_kg", "rate", "charge"), [("32.55", "11.50", "374.33"), ("0.575", "3.80", "2.19")]
)
def test_charge_rounds_half_up(owner_device, customer_id, set_facility_rate, raw_kg, rate, charge):
    set_facility_rate(rate)
    lot_id = owner_device.apply_items(build_lot(customer_id, rawKg=raw_kg))

    owner_device.apply_items(
        build_transition(lot_id, "drying"), build_transition(lot_id, "dried", weightKg="0.1")
    )

    assert pull_amounts(owner_device) == [charge]


def test_two_devices_that_mark_a_lot_dried_charge_once(staff_device, lot_id, dried_event_id):
    staff_device.apply_items(*build_transitions(lot_id, "dried"))

    assert pull_amounts(staff_device) == ["1000.00"]


def test_older_duplicate_with_another_rate_changes_no_charge(
    owner_device, set_facility_rate, push_dried
):
    set_facility_rate("5.00")
    push_dried(ratePerKg="5.00")

    push_dried(ratePerKg="4.00", at=format_relative_time(hours=-1))

    assert pull_amounts(owner_device) == ["1250.00"]


def test_raw_weight_correction_reverses_and_replaces(owner_device, lot_id, dried_event_id):
    owner_device.apply_items(build_edit("lots", lot_id, rawKg="205"))

    assert pull_amounts(owner_device) == ["1000.00", "-1000.00", "820.00"]


def test_charge_is_reconciled_after_each_item_of_a_push(owner_device, lot_id):
    owner_device.apply_items(
        *build_transitions(lot_id, "dried"), build_edit("lots", lot_id, rawKg="205")
    )

    assert pull_amounts(owner_device) == ["1000.00", "-1000.00", "820.00"]


def test_reversal_describes_the_reversed_charge(owner_device, lot_id, dried_event_id):
    owner_device.apply_items(build_edit("lots", lot_id, rawKg="205"))

    charge, reversal, _ = owner_device.pull_rows("ledgerEntries")

    expected = {
        "reversedEntryId": charge["id"],
        "reversalCause": "weight_corrected",
        "lotCode": "L-0001-A",
        "rawKg": "250.000",
        "ratePerKg": "4.00",
    }
    assert reversal.items() >= expected.items()


def test_entries_are_dated_by_their_cause(owner_device, lot_id, push_dried):
    dried_at, edited_at = format_relative_time(hours=-5), format_relative_time(hours=-2)
    push_dried(at=dried_at)

    owner_device.apply_items(build_edit("lots", lot_id, rawKg="205", updatedAt=edited_at))

    assert owner_device.pull_values("ledgerEntries", "at") == [dried_at, edited_at, edited_at]


def test_reversal_is_never_dated_before_its_charge(owner_device, lot_id, push_dried):
    dried_at, edited_at = format_relative_time(hours=-2), format_relative_time(hours=-5)
    push_dried(at=dried_at)

    owner_device.apply_items(build_edit("lots", lot_id, rawKg="205", updatedAt=edited_at))

    assert owner_device.pull_values("ledgerEntries", "at") == [dried_at] * 3


def test_charge_follows_the_lot_to_another_customer(
    owner_device, customer_id, second_customer_id, lot_id, dried_event_id
):
    owner_device.apply_items(build_edit("lots", lot_id, customerId=second_customer_id))

    assert owner_device.pull_balance(customer_id) == 0
    assert owner_device.pull_balance(second_customer_id) == 1000


def test_dry_weight_correction_changes_no_charge(owner_device, lot_id, dried_event_id):
    owner_device.apply_items(build_weight(lot_id, "dried", "50"))

    assert pull_amounts(owner_device) == ["1000.00"]


def test_rollback_from_dried_reverses_the_charge(owner_device, lot_id, dried_event_id):
    owner_device.apply_items(build_rollback(lot_id, "drying", [dried_event_id]))

    assert pull_amounts(owner_device) == ["1000.00", "-1000.00"]


def test_drying_again_after_a_rollback_takes_the_new_rate(
    owner_device, lot_id, dried_event_id, set_facility_rate, push_dried
):
    owner_device.apply_items(build_rollback(lot_id, "drying", [dried_event_id]))
    set_facility_rate("5.00")

    push_dried()

    assert pull_amounts(owner_device) == ["1000.00", "-1000.00", "1250.00"]


def test_cancel_keeps_the_charge(owner_device, lot_id, dried_event_id):
    owner_device.apply_items(build_transition(lot_id, "cancelled"))

    assert pull_amounts(owner_device) == ["1000.00"]


def test_waiving_cancel_reverses_the_charge(owner_device, lot_id, dried_event_id):
    owner_device.apply_items(build_transition(lot_id, "cancelled", waivesCharge=True))

    assert pull_amounts(owner_device) == ["1000.00", "-1000.00"]


def test_correction_keeps_the_rate_fixed_at_dried(
    owner_device, lot_id, dried_event_id, set_facility_rate
):
    set_facility_rate("5.00")

    owner_device.apply_items(build_edit("lots", lot_id, rawKg="205"))

    assert owner_device.pull_values("lots", "charge") == ["820.00"]


@pytest.mark.parametrize(
    ("facility_rates", "customer_rates", "device_rate", "expected_rate"),
    [
        ([], [], "0.01", "4.00"),
        (["5.00"], [], "4.00", "4.00"),
        (["5.00", "5.00"], [], "4.00", "4.00"),
        (["5.00", "6.00"], [], "4.00", "6.00"),
        ([], ["3.00"], None, "3.00"),
        ([], ["3.00"], "4.00", "4.00"),
        ([], ["3.00", None], "3.00", "3.00"),
        ([], ["3.00", "3.50"], "4.00", "3.50"),
        (["5.00"], ["3.00"], "4.00", "3.00"),
    ],
)
def test_device_rate_is_kept_only_if_it_is_the_current_or_previous_rate(
    owner_device,
    customer_id,
    set_facility_rate,
    push_dried,
    facility_rates,
    customer_rates,
    device_rate,
    expected_rate,
):
    for rate in facility_rates:
        set_facility_rate(rate)
    for rate in customer_rates:
        owner_device.apply_items(build_edit("customers", customer_id, ratePerKg=rate))

    push_dried(ratePerKg=device_rate)

    assert owner_device.pull_values("ledgerEntries", "ratePerKg") == [expected_rate]
