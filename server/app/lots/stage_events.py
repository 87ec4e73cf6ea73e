"""Applies pushed stage events."""

from collections.abc import Sequence
from decimal import Decimal
from itertools import pairwise

from app.core.errors import ErrorCode
from app.customers.rates import get_issued_rates, select_charge_rate
from app.lots.messages import queue_stage_message
from app.lots.rules import STAGE_ORDER, derive_lot_state, get_entered_stages, is_transition_to
from app.lots.service import refresh_lot, undelete_lot
from app.models.enums import Stage, StageEventKind
from app.models.lot import Lot, StageEvent
from app.sync.batch import PushBatch
from app.sync.item_errors import ItemBlockedError, ItemRejectedError, create_conflict_error
from app.sync.schemas import StageEventItem

NEXT_STAGES = dict(pairwise(STAGE_ORDER))


def is_valid_event(event: StageEvent, stored_events: Sequence[StageEvent]) -> bool:
    if event.waives_charge and not is_transition_to(event, Stage.CANCELLED):
        return False
    if event.kind == StageEventKind.ROLLBACK:
        undone_stages = {
            stored_event.stage
            for stored_event in stored_events
            if stored_event.id in event.undone_event_ids
        }
        is_one_step = undone_stages <= {NEXT_STAGES.get(event.stage), Stage.CANCELLED}
        return is_one_step and bool(event.reason) and bool(event.undone_event_ids)
    needs_weight = event.kind == StageEventKind.WEIGHT or is_transition_to(event, Stage.DRIED)
    return not event.undone_event_ids and (event.weight_kg is not None or not needs_weight)


def has_stage_gap(events: Sequence[StageEvent]) -> bool:
    """Tell whether a stage is entered without its predecessor, such as Ready without Dried."""
    entered_stages = get_entered_stages(events)
    return any(
        next_stage in entered_stages and stage not in entered_stages
        for stage, next_stage in NEXT_STAGES.items()
    )


def lacks_earlier_event(event: StageEvent, stored_events: Sequence[StageEvent]) -> bool:
    """Tell whether the device saw a stage of which the server has no record, undone or not."""
    if event.kind == StageEventKind.ROLLBACK:
        return all(stored_event.id not in event.undone_event_ids for stored_event in stored_events)
    recorded_stages = {Stage.RECEIVED} | {
        stored_event.stage
        for stored_event in stored_events
        if stored_event.kind == StageEventKind.TRANSITION
    }
    return any(
        is_transition_to(event, next_stage) and stage not in recorded_stages
        for stage, next_stage in NEXT_STAGES.items()
    )


def check_conflicts(batch: PushBatch, lot: Lot, event: StageEvent, *, is_replay: bool) -> None:
    stored_events = batch.rows.events_by_lot_id[lot.id]
    if not is_replay and lacks_earlier_event(event, stored_events):
        raise create_conflict_error(
            ErrorCode.STAGE_CONFLICT, awaits_replay=batch.is_in_replay_window
        )
    if has_stage_gap([*stored_events, event]):
        raise create_conflict_error(ErrorCode.STAGE_CONFLICT, awaits_replay=is_replay)
    if is_replay:
        # Devices replay in any order: the raw weight or the undone events may not be back yet.
        return
    if event.weight_kg is not None and event.weight_kg > lot.raw_kg:
        raise ItemRejectedError(ErrorCode.WEIGHT_ABOVE_RAW)


def select_event_rate(
    batch: PushBatch, lot: Lot, event: StageEvent, *, is_replay: bool
) -> Decimal | None:
    if not is_transition_to(event, Stage.DRIED):
        return None
    if batch.is_in_replay_window and event.rate_per_kg is not None:
        # A rate set after the backup is unknown until its owner's device has replayed it.
        if event.rate_per_kg not in get_issued_rates(batch.facility):
            raise ItemBlockedError(ErrorCode.RATE_UNKNOWN)
        if is_replay:
            return event.rate_per_kg
    # A duplicate takes the fixed rate, so that it cannot change the charge even if it is older.
    fixed_rate = derive_lot_state(lot.raw_kg, batch.rows.events_by_lot_id[lot.id]).rate_per_kg
    customer = batch.rows.customers.get_row(lot.customer_id)
    return fixed_rate or select_charge_rate(batch.facility, customer, event.rate_per_kg)


def apply_stage_event_item(batch: PushBatch, item: StageEventItem) -> None:
    if batch.rows.events.find_target(item.row_id):
        return
    lot = batch.rows.lots.find_parent(item.payload.lot_id)
    if lot is None:
        raise batch.create_missing_row_error(item.payload.lot_id)
    event = StageEvent(
        id=item.row_id,
        facility_id=batch.facility.id,
        by_member_id=batch.member.id,
        at=batch.correct_time(item, item.payload.at),
        **item.payload.model_dump(exclude={"at"}),
    )
    stored_events = batch.rows.events_by_lot_id[lot.id]
    is_replay = batch.is_replay(item)
    if not is_valid_event(event, stored_events):
        raise ItemRejectedError(ErrorCode.INVALID_PAYLOAD)
    check_conflicts(batch, lot, event, is_replay=is_replay)

    event.rate_per_kg = select_event_rate(batch, lot, event, is_replay=is_replay)
    undelete_lot(batch, lot)
    batch.insert_row(event)
    batch.rows.events.add_row(event)
    stored_events.append(event)
    refresh_lot(batch, lot, event.at)
    if not is_replay:
        queue_stage_message(batch, lot, event)
