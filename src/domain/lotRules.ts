// Stage and charge rules. `server/app/lots/rules.py` mirrors them and has the last word.
import type {
  Grams,
  LedgerEntry,
  Lot,
  MinorUnits,
  ReversalCause,
  Stage,
  StageEvent,
} from '../types/entities';
import {divideHalfUp} from './decimal';
import {DRY_STAGES, STAGE_ORDER} from './stages';

export interface LotState {
  stage: Stage;
  /** The stage that the lot would be in without its cancellation. */
  furthestStage: Stage;
  dryGrams: Grams | null;
  ratioHundredths: number | null;
  /** Fixed by the first surviving Dried transition. */
  rateMinor: MinorUnits | null;
  isChargeWaived: boolean;
  chargeMinor: MinorUnits;
}

/** The entries that bring a lot's net charge to its expected charge. */
export interface ChargePlan {
  reversals: {entry: LedgerEntry; cause: ReversalCause}[];
  needsNewCharge: boolean;
}

export interface RollbackPlan {
  /** The stage that the lot returns to. */
  stage: Stage;
  undoneEventIds: string[];
}

type ChargedLot = Pick<Lot, 'customerId' | 'rawGrams'>;

export function calculateCharge(
  rawGrams: Grams,
  rateMinor: MinorUnits,
): MinorUnits {
  return divideHalfUp(rawGrams * rateMinor, 1000);
}

/** Returns raw ÷ weight in hundredths: 250 kg and 52 kg give 481. */
export function calculateRatio(rawGrams: Grams, weightGrams: Grams): number {
  return divideHalfUp(rawGrams * 100, weightGrams);
}

/** Orders by time, then by change sequence, with unsynced events last. */
export function compareEvents(left: StageEvent, right: StageEvent): number {
  return (
    left.at - right.at ||
    (left.changeSequence ?? Number.MAX_SAFE_INTEGER) -
      (right.changeSequence ?? Number.MAX_SAFE_INTEGER)
  );
}

/** Returns the transitions and weights that no rollback has undone, oldest first. */
export function getSurvivingEvents(events: StageEvent[]): StageEvent[] {
  const undoneIds = new Set(events.flatMap(event => event.undoneEventIds));
  return events
    .filter(event => event.kind !== 'rollback' && !undoneIds.has(event.id))
    .sort(compareEvents);
}

function getLatestWeight(events: StageEvent[]): Grams | null {
  return (
    events.filter(event => event.weightGrams !== null).at(-1)?.weightGrams ??
    null
  );
}

export function isIntakeEvent(event: StageEvent): boolean {
  return event.kind === 'transition' && event.stage === 'received';
}

export function deriveLotState(
  rawGrams: Grams,
  events: StageEvent[],
): LotState {
  const survivingEvents = getSurvivingEvents(events);
  const transitions = survivingEvents.filter(
    event => event.kind === 'transition',
  );
  const enteredStages = new Set(transitions.map(event => event.stage));
  const furthestStage =
    STAGE_ORDER.filter(stage => enteredStages.has(stage)).at(-1) ?? 'received';
  const isCancelled =
    enteredStages.has('cancelled') && furthestStage !== 'picked_up';
  const isChargeWaived =
    isCancelled && transitions.some(event => event.waivesCharge);

  // A weight logged before Dried is never the dry weight, even if its device's clock ran ahead.
  const dryGrams = DRY_STAGES.includes(furthestStage)
    ? getLatestWeight(
        survivingEvents.filter(event => DRY_STAGES.includes(event.stage)),
      )
    : null;
  const latestGrams =
    dryGrams ??
    getLatestWeight(
      survivingEvents.filter(
        event => !DRY_STAGES.includes(event.stage) && !isIntakeEvent(event),
      ),
    );

  const rateMinor =
    transitions.find(event => event.stage === 'dried')?.rateMinor ?? null;

  return {
    stage: isCancelled ? 'cancelled' : furthestStage,
    furthestStage,
    dryGrams,
    ratioHundredths:
      latestGrams === null ? null : calculateRatio(rawGrams, latestGrams),
    rateMinor,
    isChargeWaived,
    chargeMinor:
      rateMinor === null || isChargeWaived
        ? 0
        : calculateCharge(rawGrams, rateMinor),
  };
}

/** Plans a step back of one stage, or the undoing of a cancellation. Null in Received. */
export function planRollback(
  rawGrams: Grams,
  events: StageEvent[],
): RollbackPlan | null {
  const {stage, furthestStage} = deriveLotState(rawGrams, events);
  const previousStage =
    stage === 'cancelled'
      ? furthestStage
      : STAGE_ORDER[STAGE_ORDER.indexOf(stage) - 1];
  if (!previousStage) {
    return null;
  }
  // A cancel that lost to a concurrent pickup must not take effect when the pickup is undone.
  const undoneEvents = getSurvivingEvents(events).filter(
    event => event.stage === stage || event.stage === 'cancelled',
  );
  return {
    stage: previousStage,
    undoneEventIds: undoneEvents.map(event => event.id),
  };
}

/** Returns why the charge `entry` no longer holds, or null if it still does. */
function findReversalCause(
  entry: LedgerEntry,
  lot: ChargedLot,
  state: LotState,
): ReversalCause | null {
  if (state.isChargeWaived) {
    return 'waived';
  }
  if (entry.rateMinor !== state.rateMinor) {
    return state.rateMinor === null ? 'rolled_back' : 'rate_corrected';
  }
  if (entry.customerId !== lot.customerId) {
    return 'customer_changed';
  }
  return entry.rawGrams === lot.rawGrams ? null : 'weight_corrected';
}

/** Compares the lot's charge `entries`, reversals included, with its expected charge. */
export function planChargeEntries(
  lot: ChargedLot,
  state: LotState,
  entries: LedgerEntry[],
): ChargePlan {
  const reversedIds = new Set(entries.map(entry => entry.reversedEntryId));
  const openCharges = entries.filter(
    entry => entry.reversedEntryId === null && !reversedIds.has(entry.id),
  );
  const reversals = openCharges.flatMap(entry => {
    const cause = findReversalCause(entry, lot, state);
    return cause ? [{entry, cause}] : [];
  });
  const hasValidCharge = reversals.length < openCharges.length;
  return {reversals, needsNewCharge: state.chargeMinor > 0 && !hasValidCharge};
}
