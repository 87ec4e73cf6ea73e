// The expected results, computed without any of the app's or the server's rule functions.
import type {Stage} from '../../../src/types/entities';

export const STAGES: Stage[] = [
  'received',
  'drying',
  'dried',
  'ready',
  'picked_up',
];

/** A cancel beats every stage except Picked up. */
export const STAGES_BY_PRECEDENCE: Stage[] = [
  'received',
  'drying',
  'dried',
  'ready',
  'cancelled',
  'picked_up',
];

/** Maps a decimal column of the server to the device's integer column. */
const INTEGER_COLUMNS = {
  rawKg: 'rawGrams',
  dryKg: 'dryGrams',
  weightKg: 'weightGrams',
  ratio: 'ratioHundredths',
  ratePerKg: 'rateMinor',
  charge: 'chargeMinor',
  amount: 'amountMinor',
};

/** Gives a server row the device's column names and units. MySQL pads each decimal to its scale. */
export function convertServerRow(row) {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) =>
      column in INTEGER_COLUMNS
        ? [
            INTEGER_COLUMNS[column],
            value === null ? null : Number(String(value).replace('.', '')),
          ]
        : [column, value],
    ),
  );
}

function listEffectiveEvents(events) {
  return events
    .filter(({id}) => !events.some(event => event.undoneEventIds?.includes(id)))
    .sort(
      (left, right) =>
        left.at - right.at ||
        (left.changeSequence ?? Infinity) -
          (right.changeSequence ?? Infinity) ||
        0,
    );
}

function listTransitions(events, stage: Stage) {
  return listEffectiveEvents(events).filter(
    event => event.kind === 'transition' && event.stage === stage,
  );
}

export function computeStage(events): Stage {
  return (
    STAGES_BY_PRECEDENCE.findLast(
      stage => listTransitions(events, stage).length > 0,
    ) ?? 'received'
  );
}

export function computeDryGrams(events): number | null {
  if (listTransitions(events, 'dried').length === 0) {
    return null;
  }
  return listEffectiveEvents(events).findLast(
    ({stage, weightGrams}) =>
      weightGrams !== null && STAGES.indexOf(stage) >= STAGES.indexOf('dried'),
  ).weightGrams;
}

export function computeCharge(lot, events): number {
  const [driedEvent] = listTransitions(events, 'dried');
  const isWaived =
    computeStage(events) === 'cancelled' &&
    listTransitions(events, 'cancelled').some(event => event.waivesCharge);
  if (!driedEvent || isWaived) {
    return 0;
  }
  return Number(
    (BigInt(lot.rawGrams) * BigInt(driedEvent.rateMinor) + 500n) / 1000n,
  );
}

/** Returns the part of the server's `rows` that a member may read. Staff and owners have no `customerId`. */
export function selectRowsInScope(rows, customerId: string | null) {
  const {
    facilities,
    customers,
    lots,
    stageEvents,
    ledgerEntries,
    heldPayments,
    photos,
    notificationLogs,
  } = rows;
  const members = rows.members.filter(({role}) => role !== 'customer');
  if (customerId === null) {
    return {
      facilities,
      members,
      customers,
      lots,
      stageEvents,
      ledgerEntries,
      heldPayments,
      photos,
      notificationLogs,
    };
  }
  const isOwnRow = row => row.customerId === customerId;
  const isOfOwnLot = row => isOwnRow(lots.find(({id}) => id === row.lotId));
  return {
    facilities,
    members,
    customers: customers
      .filter(({id}) => id === customerId)
      .map(customer => ({...customer, notes: null})),
    lots: lots.filter(isOwnRow),
    stageEvents: stageEvents.filter(isOfOwnLot),
    ledgerEntries: ledgerEntries.filter(isOwnRow),
    heldPayments: [],
    photos: photos.filter(isOfOwnLot),
    notificationLogs: notificationLogs.filter(isOwnRow),
  };
}
