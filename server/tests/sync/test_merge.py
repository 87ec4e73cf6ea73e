from datetime import datetime, timedelta

import pytest

from app.core.clock import get_current_time
from tests.fixtures.sync_items import build_edit, build_transition, format_relative_time


def build_rename(customer_id, name, **offset):
    return build_edit("customers", customer_id, name=name, updatedAt=format_relative_time(**offset))


def get_age_in_hours(timestamp):
    return round((get_current_time() - datetime.fromisoformat(timestamp)) / timedelta(hours=1))


@pytest.mark.parametrize("order", [(0, 1), (1, 0)])
def test_later_edit_wins_in_either_order_of_arrival(owner_device, customer_id, order):
    edits = [build_rename(customer_id, "Older", hours=-2), build_rename(customer_id, "Newer")]

    for index in order:
        owner_device.apply_items(edits[index])

    assert owner_device.pull_values("customers", "name") == ["Newer"]


def test_tie_goes_to_the_later_arrival(owner_device, customer_id):
    updated_at = format_relative_time(hours=-1)

    for name in ["First", "Second"]:
        owner_device.apply_items(
            build_edit("customers", customer_id, name=name, updatedAt=updated_at)
        )

    assert owner_device.pull_values("customers", "name") == ["Second"]


def test_edits_of_different_fields_both_survive(owner_device, staff_device, lot_id):
    owner_device.apply_items(build_edit("lots", lot_id, rawKg="205"))
    staff_device.apply_items(
        build_edit("lots", lot_id, gradeNote="8 mm", updatedAt=format_relative_time(hours=-1))
    )

    lot = owner_device.pull_row("lots", lot_id)

    assert (lot["rawKg"], lot["gradeNote"]) == ("205.000", "8 mm")


def test_null_clears_an_optional_field(owner_device, lot_id):
    owner_device.apply_items(build_edit("lots", lot_id, bagCount=5))

    owner_device.apply_items(build_edit("lots", lot_id, bagCount=None))

    assert owner_device.pull_values("lots", "bagCount") == [None]


def test_null_in_a_required_field_is_rejected(owner_device, lot_id):
    edit = build_edit("lots", lot_id, rawKg=None)

    assert owner_device.push_item(edit) == ("rejected", "invalid_payload")


def test_losing_edit_makes_the_device_pull_the_row_again(owner_device, customer_id):
    owner_device.pull_tables()

    owner_device.apply_items(build_rename(customer_id, "Stale", days=-2))

    [customer] = owner_device.pull_page()["changes"]["customers"]
    assert customer["name"] == "Ravi T."


@pytest.mark.parametrize("error_in_days", [-1, 1, -18_000])
def test_event_time_is_corrected_by_the_clock_error(owner_device, lot_id, error_in_days):
    event_id = owner_device.apply_items(
        build_transition(lot_id, "drying", at=format_relative_time(days=error_in_days, hours=-3)),
        sentAt=format_relative_time(days=error_in_days),
    )

    assert get_age_in_hours(owner_device.pull_row("stageEvents", event_id)["at"]) == 3


def test_clock_error_under_a_minute_is_ignored(owner_device, lot_id):
    at = format_relative_time(hours=-1)

    event_id = owner_device.apply_items(
        build_transition(lot_id, "drying", at=at), sentAt=format_relative_time(seconds=50)
    )

    assert owner_device.pull_row("stageEvents", event_id)["at"] == at


def test_fast_clock_does_not_beat_a_later_edit(owner_device, staff_device, customer_id):
    owner_device.apply_items(build_rename(customer_id, "Newer", hours=-1))

    staff_device.apply_items(
        build_rename(customer_id, "Older", days=1, hours=-2), sentAt=format_relative_time(days=1)
    )

    assert owner_device.pull_values("customers", "name") == ["Newer"]


def push_from_slow_device(device, item, *, age_hours):
    """Push `item`, saved `age_hours` ago, from a device whose clock is a day behind."""
    created_at = format_relative_time(days=-1, hours=-age_hours)
    return device.apply_items(
        item | {"createdAt": created_at}, sentAt=format_relative_time(days=-1)
    )


def test_slow_clock_does_not_beat_a_later_edit(owner_device, staff_device, customer_id):
    owner_device.apply_items(build_rename(customer_id, "Newer", hours=-1))

    push_from_slow_device(staff_device, build_rename(customer_id, "Older", hours=-5), age_hours=2)

    assert owner_device.pull_values("customers", "name") == ["Newer"]


def test_event_time_raised_by_a_slow_device_becomes_the_true_time(owner_device, lot_id):
    event = build_transition(lot_id, "drying", at=format_relative_time(hours=-5))

    event_id = push_from_slow_device(owner_device, event, age_hours=3)

    assert get_age_in_hours(owner_device.pull_row("stageEvents", event_id)["at"]) == 3


def test_edit_dated_in_the_future_does_not_block_the_next_one(owner_device, customer_id):
    owner_device.apply_items(build_rename(customer_id, "Future", days=365))

    owner_device.apply_items(build_rename(customer_id, "Present"))

    assert owner_device.pull_values("customers", "name") == ["Present"]


def test_corrected_time_stays_within_the_supported_years(owner_device, lot_id):
    event = build_transition(lot_id, "drying", at="1970-01-02T00:00:00Z")

    [result] = owner_device.push_items(event, sentAt="2200-01-01T00:00:00Z")

    assert result["row"]["at"] == "1970-01-01T00:00:00.000Z"
