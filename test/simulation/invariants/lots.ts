import assert from 'node:assert/strict';
import {listLots} from '../../../src/services/database/queries/lots';
import {
  computeCharge,
  computeDryGrams,
  computeStage,
  STAGES_BY_PRECEDENCE,
} from './oracle';
import {filterByLot, listAppliedItems, pickColumns} from './rows';

/** Returns the lot's events as the devices sent them, in order of arrival. */
function listSentEvents(history, lotId: string) {
  const events = listAppliedItems(history, 'stageEvents').map(
    ({item, role}) => ({...item.payload, id: item.rowId, role}),
  );
  return filterByLot(events, lotId);
}

function checkNetCharge(lot, {stageEvents, ledgerEntries}): void {
  const netCharges = new Map<string, number>();
  for (const {customerId, amountMinor} of filterByLot(ledgerEntries, lot.id)) {
    netCharges.set(customerId, (netCharges.get(customerId) ?? 0) + amountMinor);
  }
  const expectedCharge = computeCharge(lot, filterByLot(stageEvents, lot.id));
  assert.deepEqual(
    {
      lotId: lot.id,
      charges: [...netCharges].filter(([, amountMinor]) => amountMinor !== 0),
    },
    {
      lotId: lot.id,
      charges: expectedCharge === 0 ? [] : [[lot.customerId, expectedCharge]],
    },
  );
}

export function checkCharges(_world, rows): void {
  rows.lots.forEach(lot => checkNetCharge(lot, rows));
}

/** Holds at every step, for the lots whose charge the device predicts. */
export async function checkProvisionalCharges(device): Promise<void> {
  const lots = await device.workspace.database.selectRows(
    "SELECT * FROM lots WHERE id IN (SELECT aggregateId FROM outboxItems WHERE status != 'retained')",
  );
  if (lots.length > 0) {
    checkCharges(device.world, {
      lots,
      stageEvents: await device.listRows('stageEvents'),
      ledgerEntries: await device.listRows('ledgerEntries'),
    });
  }
}

export function checkDerivedFields({history}, {lots, stageEvents}): void {
  for (const lot of lots) {
    const events = filterByLot(stageEvents, lot.id);
    const expected = {
      id: lot.id,
      stage: computeStage(listSentEvents(history, lot.id)),
      dryGrams: computeDryGrams(events),
      chargeMinor: computeCharge(lot, events),
    };
    assert.deepEqual(pickColumns(lot, Object.keys(expected)), expected);
  }
}

export function checkStageOrder({history}): void {
  for (const [lotId, stages] of history.observedStages) {
    const ranks = stages.map(stage => STAGES_BY_PRECEDENCE.indexOf(stage));
    const decreaseCount = ranks.filter(
      (rank, index) => rank < ranks[index - 1],
    ).length;
    const rollbacks = listSentEvents(history, lotId).filter(
      ({kind}) => kind === 'rollback',
    );
    assert.ok(
      rollbacks.every(({role}) => role === 'owner'),
      `Staff rolled back lot ${lotId}`,
    );
    assert.ok(
      decreaseCount <= rollbacks.length,
      `Lot ${lotId} had the stages ${stages} with ${rollbacks.length} rollbacks`,
    );
  }
}

export async function checkLotCodes(
  {history, devices},
  {lots, tombstones},
): Promise<void> {
  const codes = [
    ...lots.map(lot => lot.code),
    ...tombstones.flatMap(({isPurged, lotCode}) =>
      isPurged && lotCode ? lotCode : [],
    ),
  ];
  assert.deepEqual(codes, [...new Set(codes)]);
  const shownCodes = [...history.shownLotCodes]
    .filter(([lotId]) => lots.some(({id}) => id === lotId))
    .map(([, code]) => code);
  assert.deepEqual(shownCodes, [...new Set(shownCodes)]);

  for (const {id} of lots.filter(
    lot => !lot.deleted && history.shownLotCodes.has(lot.id),
  )) {
    const searchText = history.shownLotCodes.get(id);
    const {items} = await listLots(devices[0].workspace.database, {searchText});
    assert.ok(
      items.some(lot => lot.id === id),
      `A search for ${searchText} does not find lot ${id}`,
    );
  }
}

export function checkNotifications({history}, {notificationLogs}): void {
  for (const {lotId, stageEventId} of notificationLogs) {
    const events = listSentEvents(history, lotId);
    const eventIndex = events.findIndex(({id}) => id === stageEventId);
    const {stage} = events[eventIndex];
    const isStageChange =
      computeStage(events.slice(0, eventIndex + 1)) === stage &&
      (stage === 'received' ||
        computeStage(events.slice(0, eventIndex)) !== stage);
    assert.ok(
      isStageChange,
      `Event ${stageEventId} changed no stage and has a message`,
    );

    const logs = notificationLogs.filter(
      log => log.stageEventId === stageEventId,
    );
    assert.ok(
      new Set(logs.map(log => log.messageSequence)).size === 1 &&
        logs.filter(log => log.status !== 'failed').length <= 1,
      `Event ${stageEventId} has several messages`,
    );
  }
}
