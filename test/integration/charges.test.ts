import {randomUUID} from 'node:crypto';
import {updateLot} from '../../src/services/repositories/lotRepository';
import {
  cancelLot,
  rollBackLot,
} from '../../src/services/repositories/stageEventRepository';
import {createScenario} from './support/scenario';

/** Returns the ledger's amounts as predicted offline, and as the server then wrote them. */
async function listAmountsAroundSync(device) {
  const offlineAmounts = await device.listAmounts();
  await device.runSync();
  return [offlineAmounts, await device.listAmounts()];
}

test('entering Dried charges once, offline and after sync', async () => {
  const {owner, lot} = await createScenario({stage: 'drying'});

  await owner.advanceLot(lot.id, 'dried', 52_000);

  expect(await listAmountsAroundSync(owner)).toEqual([[100_000], [100_000]]);
});

test('correcting the raw weight reverses and replaces the charge', async () => {
  const {owner, lot} = await createScenario({stage: 'dried'});

  await updateLot(owner.workspace, lot.id, {rawGrams: 205_000});

  const expected = [100_000, -100_000, 82_000];
  expect(await listAmountsAroundSync(owner)).toEqual([expected, expected]);
});

test('a rollback from Dried reverses the charge', async () => {
  const {owner, lot} = await createScenario({stage: 'dried'});

  await rollBackLot(owner.workspace, {
    eventId: randomUUID(),
    lotId: lot.id,
    fromStage: 'dried',
    reason: 'Wrong lot',
  });

  const expected = [100_000, -100_000];
  expect(await listAmountsAroundSync(owner)).toEqual([expected, expected]);
});

test.each([
  {waivesCharge: false, expected: [100_000]},
  {waivesCharge: true, expected: [100_000, -100_000]},
])(
  'cancelling with waivesCharge=$waivesCharge leaves $expected',
  async ({waivesCharge, expected}) => {
    const {owner, lot} = await createScenario({stage: 'dried'});

    await cancelLot(owner.workspace, {
      eventId: randomUUID(),
      lotId: lot.id,
      reason: null,
      waivesCharge,
    });

    expect(await listAmountsAroundSync(owner)).toEqual([expected, expected]);
  },
);

test('a rate change while a device is offline keeps the rate that it showed', async () => {
  const {owner, facility, lot} = await createScenario({stage: 'drying'});
  await facility.updateSettings({ratePerKg: '5.00'});

  await owner.advanceLot(lot.id, 'dried', 52_000);

  expect(await listAmountsAroundSync(owner)).toEqual([[100_000], [100_000]]);
});

test('two offline devices that both mark a lot Dried produce one charge', async () => {
  const {owner, lot, openStaffDevice} = await createScenario({stage: 'drying'});
  const staff = await openStaffDevice();
  await owner.advanceLot(lot.id, 'dried', 52_000);
  await staff.advanceLot(lot.id, 'dried', 53_000);

  await owner.runSync();
  await staff.runSync();
  await owner.runSync();

  expect([await owner.listAmounts(), await staff.listAmounts()]).toEqual([
    [100_000],
    [100_000],
  ]);
});

test('the charge shows once after an app kill at each database call of a sync', async () => {
  const {owner, lot} = await createScenario({stage: 'drying'});
  await owner.advanceLot(lot.id, 'dried', 52_000);

  for (let callNumber = 1, hasSynced = false; !hasSynced; callNumber++) {
    owner.platform.sqlite.failFromCall(callNumber);
    hasSynced = await owner.workspace.sync.requestSync();
    await owner.restartApp();

    expect(await owner.listAmounts()).toEqual([100_000]);
  }
});
