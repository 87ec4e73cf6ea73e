import pytest

from app.models.base import generate_id
from tests.fixtures.sync_items import (
    build_edit,
    build_lot,
    build_rollback,
    build_transition,
    build_transitions,
    build_weight,
    format_relative_time,
)


@pytest.mark.parametrize(
    ("raw_kg", "status"), [("0", "rejected"), ("5000", "applied"), ("5000.001", "rejected")]
)
def test_raw_weight_must_be_within_the_limits(owner_device, customer_id, raw_kg, status):
    assert owner_device.push_item(build_lot(customer_id, rawKg=raw_kg))[0] == status


def test_dried_transition_sets_the_derived_fields(owner_device, lot_id, dried_event_id):
    expected = {"stage": "dried", "dryKg": "52.000", "ratio": "4.81", "charge": "1000.00"}

    assert owner_device.pull_row("lots", lot_id).items() >= expected.items()


def test_lot_edit_cannot_set_the_stage(owner_device, lot_id):
    owner_device.apply_items(build_edit("lots", lot_id, stage="ready"))

    assert owner_device.pull_values("lots", "stage") == ["received"]


def test_lot_update_time_follows_its_latest_event(owner_device, lot_id):
    latest_at = format_relative_time(hours=-1)

    owner_device.apply_items(
        build_transition(lot_id, "drying", at=latest_at),
        build_weight(lot_id, "received", "249", at=format_relative_time(hours=-2)),
    )

    assert owner_device.pull_values("lots", "updatedAt") == [latest_at]


@pytest.mark.parametrize("stage", ["dried", "ready", "picked_up"])
def test_transition_cannot_skip_a_stage(owner_device, lot_id, stage):
    assert owner_device.push_item(build_transition(lot_id, stage)) == ("rejected", "stage_conflict")


def test_late_transition_does_not_move_the_stage_back(staff_device, lot_id, dried_event_id):
    staff_device.apply_items(build_transition(lot_id, "drying"))

    assert staff_device.pull_values("lots", "stage") == ["dried"]


def test_existing_event_is_unchanged_by_another_item(owner_device, lot_id, dried_event_id):
    tables = owner_device.pull_tables()

    owner_device.apply_items(build_transition(lot_id, "dried", dried_event_id, weightKg="60"))

    assert owner_device.pull_tables() == tables


@pytest.mark.parametrize(
    "fields",
    [
        {"stage": "dried", "weightKg": None},
        {"stage": "drying", "kind": "weight"},
        {"stage": "drying", "waivesCharge": True},
        {"stage": "drying", "undoneEventIds": [generate_id()]},
        {"stage": "received", "kind": "rollback", "reason": "Wrong lot"},
    ],
)
def test_inconsistent_event_is_rejected(owner_device, lot_id, fields):
    event = build_transition(lot_id, **fields)

    assert owner_device.push_item(event) == ("rejected", "invalid_payload")


@pytest.mark.parametrize(
    ("weight_kg", "error_code"), [("24.9", None), ("250", None), ("250.001", "weight_above_raw")]
)
def test_dry_weight_must_not_exceed_the_raw_weight(owner_device, lot_id, weight_kg, error_code):
    owner_device.apply_items(build_transition(lot_id, "drying"))

    [result] = owner_device.push_items(build_transition(lot_id, "dried", weightKg=weight_kg))

    assert result["errorCode"] == error_code


def test_raw_weight_cannot_be_edited_below_the_dry_weight(owner_device, lot_id, dried_event_id):
    edit = build_edit("lots", lot_id, rawKg="51.999")

    assert owner_device.push_item(edit) == ("rejected", "raw_below_dry")


def test_logged_weight_replaces_the_dry_weight(owner_device, lot_id, dried_event_id):
    owner_device.apply_items(build_weight(lot_id, "dried", "50"))

    assert owner_device.pull_values("lots", "dryKg") == ["50.000"]


@pytest.mark.parametrize("stages", [("cancelled", "picked_up"), ("picked_up", "cancelled")])
def test_pickup_beats_a_concurrent_cancel(owner_device, lot_id, stages):
    owner_device.apply_items(*build_transitions(lot_id, "ready"))

    owner_device.apply_items(*(build_transition(lot_id, stage) for stage in stages))

    assert owner_device.pull_values("lots", "stage") == ["picked_up"]


def test_transition_after_a_cancel_leaves_the_lot_cancelled(owner_device, lot_id):
    owner_device.apply_items(
        build_transition(lot_id, "cancelled"), build_transition(lot_id, "drying")
    )

    assert owner_device.pull_values("lots", "stage") == ["cancelled"]


def test_rollback_steps_back_one_stage(owner_device, lot_id, dried_event_id):
    owner_device.apply_items(build_rollback(lot_id, "drying", [dried_event_id]))

    assert owner_device.pull_values("lots", "stage") == ["drying"]


def test_rollback_undoes_a_cancel(owner_device, lot_id, dried_event_id):
    cancel_id = owner_device.apply_items(build_transition(lot_id, "cancelled"))

    owner_device.apply_items(build_rollback(lot_id, "dried", [cancel_id]))

    assert owner_device.pull_values("lots", "stage") == ["dried"]


def test_rollback_needs_a_reason(owner_device, lot_id, dried_event_id):
    rollback = build_rollback(lot_id, "drying", [dried_event_id], reason=" ")

    assert owner_device.push_item(rollback) == ("rejected", "invalid_payload")


def test_rollback_cannot_undo_two_stages(owner_device, lot_id):
    events = build_transitions(lot_id, "dried")
    owner_device.apply_items(*events)
    rollback = build_rollback(lot_id, "received", [event["rowId"] for event in events])

    assert owner_device.push_item(rollback) == ("rejected", "invalid_payload")


def test_rollback_that_would_leave_a_gap_is_rejected(
    owner_device, staff_device, lot_id, dried_event_id
):
    staff_device.apply_items(build_transition(lot_id, "ready"))
    rollback = build_rollback(lot_id, "drying", [dried_event_id])

    assert owner_device.push_item(rollback) == ("rejected", "stage_conflict")


def test_rollback_of_unknown_events_is_rejected(owner_device, lot_id):
    rollback = build_rollback(lot_id, "drying", [generate_id()])

    assert owner_device.push_item(rollback) == ("rejected", "stage_conflict")


def test_transition_from_an_undone_stage_is_rejected(
    owner_device, staff_device, lot_id, dried_event_id
):
    owner_device.apply_items(build_rollback(lot_id, "drying", [dried_event_id]))
    transition = build_transition(lot_id, "ready")

    assert staff_device.push_item(transition) == ("rejected", "stage_conflict")
