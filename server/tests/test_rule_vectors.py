"""Runs the cases of `test/vectors/`, which the app's test suite runs against its own rules."""

import json
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from pathlib import Path

import pytest

from app.lots.rules import calculate_charge, calculate_ratio, derive_lot_state, plan_charge_entries
from app.models.enums import Stage, StageEventKind
from app.models.ledger import LedgerEntry
from app.models.lot import StageEvent
from app.notifications.templates import render_template

VECTOR_DIRECTORY = Path(__file__).parents[2] / "test" / "vectors"
START_TIME = datetime(2027, 1, 7, tzinfo=UTC)


def load_vectors(file_name):
    vectors = json.loads((VECTOR_DIRECTORY / file_name).read_bytes())
    return [pytest.param(vector, id=vector.get("name")) for vector in vectors]


def parse_optional_decimal(text):
    return None if text is None else Decimal(text)


def derive_vector_state(vector):
    events = [
        StageEvent(
            id=event["id"],
            change_sequence=index,
            kind=StageEventKind(event["kind"]),
            stage=Stage(event["stage"]),
            weight_kg=parse_optional_decimal(event.get("weightKg")),
            rate_per_kg=parse_optional_decimal(event.get("ratePerKg")),
            waives_charge=event.get("waivesCharge", False),
            undone_event_ids=event.get("undoneEventIds", []),
            at=START_TIME + timedelta(minutes=event["minute"]),
        )
        for index, event in enumerate(vector["events"])
    ]
    return derive_lot_state(Decimal(vector["rawKg"]), events)


def build_charge_entry(entry):
    return LedgerEntry(
        id=entry["id"],
        customer_id=entry["customerId"],
        raw_kg=Decimal(entry["rawKg"]),
        rate_per_kg=Decimal(entry["ratePerKg"]),
        reversed_entry_id=entry.get("reversedEntryId"),
    )


@pytest.mark.parametrize("vector", load_vectors("charges.json"))
def test_charge_rounds_half_up(vector):
    charge = calculate_charge(Decimal(vector["rawKg"]), Decimal(vector["ratePerKg"]))

    assert charge == Decimal(vector["expected"])


@pytest.mark.parametrize("vector", load_vectors("ratios.json"))
def test_ratio_rounds_half_up(vector):
    ratio = calculate_ratio(Decimal(vector["rawKg"]), Decimal(vector["weightKg"]))

    assert ratio == Decimal(vector["expected"])


@pytest.mark.parametrize("vector", load_vectors("lotStates.json"))
def test_lot_state_is_derived_from_events(vector):
    state = derive_vector_state(vector)

    expected = vector["expected"]
    assert state.stage == expected["stage"]
    assert state.dry_kg == parse_optional_decimal(expected["dryKg"])
    assert state.ratio == parse_optional_decimal(expected["ratio"])
    assert state.charge == Decimal(expected["charge"])


@pytest.mark.parametrize("vector", load_vectors("chargePlans.json"))
def test_charge_plan_reaches_the_expected_charge(vector):
    plan = plan_charge_entries(
        customer_id=vector["customerId"],
        raw_kg=Decimal(vector["rawKg"]),
        state=derive_vector_state(vector),
        entries=[build_charge_entry(entry) for entry in vector["entries"]],
    )

    reversals = [{"entryId": entry.id, "cause": cause} for entry, cause in plan.reversals]
    assert reversals == vector["expected"]["reversals"]
    assert plan.needs_new_charge == vector["expected"]["needsNewCharge"]


@pytest.mark.parametrize("vector", load_vectors("templates.json"))
def test_template_is_rendered_in_one_pass(vector):
    assert render_template(vector["template"], vector["values"]) == vector["expected"]
