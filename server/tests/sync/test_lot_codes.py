import pytest

from app.models.base import generate_id
from tests.fixtures.sync_items import build_customer, build_edit, build_lot


@pytest.fixture
def push_lot(owner_device, customer_id):
    """Push a new lot and return its code and alternate code."""

    def push(**fields):
        [result] = owner_device.push_items(build_lot(customer_id, **fields))
        return result["row"]["code"], result["row"]["alternateCode"]

    return push


def test_assigned_code_is_plain_and_keeps_the_device_code(push_lot):
    assert push_lot(code="L-0001-B", assignCode=True) == ("L-0001", "L-0001-B")


def test_offline_code_is_kept(push_lot):
    assert push_lot(code="L-0142-B") == ("L-0142-B", None)


def test_sequence_moves_past_the_highest_kept_code(push_lot):
    push_lot(code="L-0142-B")
    push_lot(code="L-0007-C")

    assert push_lot(code="L-0001-A", assignCode=True) == ("L-0143", "L-0001-A")


def test_colliding_code_becomes_the_alternate_code(push_lot):
    push_lot(code="L-0142-B")

    assert push_lot(code="L-0142-B") == ("L-0143", "L-0142-B")


def test_codes_that_collide_within_a_push_are_made_unique(owner_device, customer_id):
    owner_device.apply_items(
        build_lot(customer_id, assignCode=True), build_lot(customer_id, code="L-0001")
    )

    assert owner_device.pull_values("lots", "code") == ["L-0001", "L-0002"]


def test_code_far_ahead_does_not_exhaust_the_sequence(push_lot):
    assert push_lot(code="L-99999999-B") == ("L-0001", "L-99999999-B")


def test_retry_after_a_lost_response_returns_the_assigned_code(owner_device, customer_id):
    lot = build_lot(customer_id)
    owner_device.apply_items(lot | {"payload": lot["payload"] | {"assignCode": True}})

    [result] = owner_device.push_items(lot)

    assert result["row"]["code"] == "L-0001"


def test_blocked_lot_consumes_no_number(owner_device):
    owner_device.push_items(build_lot(generate_id(), assignCode=True))

    assert owner_device.pull_page()["lastLotNumber"] == 0


def test_edit_cannot_change_the_code(owner_device, lot_id):
    owner_device.apply_items(build_edit("lots", lot_id, code="L-0099", assignCode=True))

    assert owner_device.pull_values("lots", "code") == ["L-0001-A"]


def test_another_facility_can_use_the_same_code(push_lot, other_owner_device):
    customer = build_customer()
    other_owner_device.apply_items(customer, build_lot(customer["rowId"], code="L-0142-B"))

    assert push_lot(code="L-0142-B") == ("L-0142-B", None)


@pytest.mark.parametrize(("fields", "expected"), [({}, None), ({"code": "L-0001-B"}, "L-0001-B")])
def test_only_an_edit_clears_the_alternate_code(owner_device, customer_id, fields, expected):
    lot_id = owner_device.apply_items(build_lot(customer_id, code="L-0001-B", assignCode=True))

    owner_device.apply_items(build_edit("lots", lot_id, alternateCode=None, **fields))

    assert owner_device.pull_values("lots", "alternateCode") == [expected]
