"""Stage and charge rules. `src/domain/lotRules.ts` mirrors them for offline use."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from app.models.enums import ReversalCause, Stage, StageEventKind
from app.models.ledger import LedgerEntry
from app.models.lot import StageEvent

STAGE_ORDER = [Stage.RECEIVED, Stage.DRYING, Stage.DRIED, Stage.READY, Stage.PICKED_UP]
DRY_STAGES = {Stage.DRIED, Stage.READY, Stage.PICKED_UP}
NOTIFYING_STAGES = {Stage.RECEIVED, Stage.DRIED, Stage.READY, Stage.PICKED_UP}
HUNDREDTH = Decimal("0.01")


@dataclass(frozen=True)
class LotState:
    stage: Stage
    # The stage that the lot would be in without its cancellation.
    furthest_stage: Stage
    dry_kg: Decimal | None
    ratio: Decimal | None
    # Fixed by the first surviving Dried transition.
    rate_per_kg: Decimal | None
    is_charge_waived: bool
    charge: Decimal


@dataclass(frozen=True)
class ChargePlan:
    """The entries that bring a lot's net charge to its expected charge."""

    reversals: list[tuple[LedgerEntry, ReversalCause]]
    needs_new_charge: bool


def calculate_charge(raw_kg: Decimal, rate_per_kg: Decimal) -> Decimal:
    return (raw_kg * rate_per_kg).quantize(HUNDREDTH, ROUND_HALF_UP)


def calculate_ratio(raw_kg: Decimal, weight_kg: Decimal) -> Decimal:
    return (raw_kg / weight_kg).quantize(HUNDREDTH, ROUND_HALF_UP)


def get_surviving_events(events: Sequence[StageEvent]) -> list[StageEvent]:
    """Return the transitions and weights that no rollback has undone, oldest first."""
    undone_ids = {event_id for event in events for event_id in event.undone_event_ids}
    surviving_events = [
        event
        for event in events
        if event.kind != StageEventKind.ROLLBACK and event.id not in undone_ids
    ]
    return sorted(surviving_events, key=lambda event: (event.at, event.change_sequence))


def get_entered_stages(events: Sequence[StageEvent]) -> set[Stage]:
    """Return the stages with a surviving transition. Received is implicit."""
    return {Stage.RECEIVED} | {
        event.stage
        for event in get_surviving_events(events)
        if event.kind == StageEventKind.TRANSITION
    }


def get_latest_weight(events: Iterable[StageEvent]) -> Decimal | None:
    weights = [event.weight_kg for event in events if event.weight_kg is not None]
    return weights[-1] if weights else None


def is_transition_to(event: StageEvent, stage: Stage) -> bool:
    return event.kind == StageEventKind.TRANSITION and event.stage == stage


def is_intake_event(event: StageEvent) -> bool:
    return is_transition_to(event, Stage.RECEIVED)


def derive_lot_state(raw_kg: Decimal, events: Sequence[StageEvent]) -> LotState:
    surviving_events = get_surviving_events(events)
    transitions = [event for event in surviving_events if event.kind == StageEventKind.TRANSITION]
    entered_stages = get_entered_stages(events)
    furthest_stage = next(stage for stage in reversed(STAGE_ORDER) if stage in entered_stages)
    is_cancelled = Stage.CANCELLED in entered_stages and furthest_stage != Stage.PICKED_UP
    is_charge_waived = is_cancelled and any(event.waives_charge for event in transitions)

    # A weight logged before Dried is never the dry weight, even if its device's clock ran ahead.
    dry_kg = get_latest_weight(event for event in surviving_events if event.stage in DRY_STAGES)
    if furthest_stage not in DRY_STAGES:
        dry_kg = None
    latest_kg = dry_kg or get_latest_weight(
        event
        for event in surviving_events
        if event.stage not in DRY_STAGES and not is_intake_event(event)
    )

    rate_per_kg = next(
        (event.rate_per_kg for event in transitions if event.stage == Stage.DRIED), None
    )
    charge = Decimal("0.00")
    if rate_per_kg is not None and not is_charge_waived:
        charge = calculate_charge(raw_kg, rate_per_kg)

    return LotState(
        stage=Stage.CANCELLED if is_cancelled else furthest_stage,
        furthest_stage=furthest_stage,
        dry_kg=dry_kg,
        ratio=None if latest_kg is None else calculate_ratio(raw_kg, latest_kg),
        rate_per_kg=rate_per_kg,
        is_charge_waived=is_charge_waived,
        charge=charge,
    )


def find_reversal_cause(
    entry: LedgerEntry, customer_id: str, raw_kg: Decimal, state: LotState
) -> ReversalCause | None:
    """Return why the charge `entry` no longer holds, or None if it still does."""
    if state.is_charge_waived:
        return ReversalCause.WAIVED
    if entry.rate_per_kg != state.rate_per_kg:
        return (
            ReversalCause.ROLLED_BACK if state.rate_per_kg is None else ReversalCause.RATE_CORRECTED
        )
    if entry.customer_id != customer_id:
        return ReversalCause.CUSTOMER_CHANGED
    if entry.raw_kg != raw_kg:
        return ReversalCause.WEIGHT_CORRECTED
    return None


def plan_charge_entries(
    *, customer_id: str, raw_kg: Decimal, state: LotState, entries: Sequence[LedgerEntry]
) -> ChargePlan:
    """Compare the lot's charge `entries`, reversals included, with its expected charge."""
    reversed_ids = {entry.reversed_entry_id for entry in entries}
    open_charges = [
        entry
        for entry in entries
        if entry.reversed_entry_id is None and entry.id not in reversed_ids
    ]
    reversals = [
        (entry, cause)
        for entry in open_charges
        if (cause := find_reversal_cause(entry, customer_id, raw_kg, state))
    ]
    has_valid_charge = len(reversals) < len(open_charges)
    return ChargePlan(reversals, needs_new_charge=state.charge > 0 and not has_valid_charge)
