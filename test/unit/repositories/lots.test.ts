import {randomUUID} from 'node:crypto';
import {
  deleteLot,
  updateLot,
} from '../../../src/services/repositories/lotRepository';
import {
  advanceLots,
  logWeight,
} from '../../../src/services/repositories/stageEventRepository';
import {buildCustomer, CUSTOMER_ID, LOT_ID} from '../../support/entityBuilders';
import {openOfflineDevice} from '../../support/offlineDevice';

async function openDeviceWithLot(customerFields = {}) {
  const device = await openOfflineDevice({
    customers: [
      buildCustomer({
        id: CUSTOMER_ID,
        preferredChannel: 'sms',
        ...customerFields,
      }),
    ],
  });
  await device.takeInLot(CUSTOMER_ID, LOT_ID);
  return device;
}

async function openDeviceWithDriedLot(customerFields = {}) {
  const device = await openDeviceWithLot(customerFields);
  await device.advanceLot(LOT_ID, 'drying');
  await device.advanceLot(LOT_ID, 'dried', 52_000);
  return device;
}

afterEach(() => jest.restoreAllMocks());

test('a double tap on Save takes in one lot', async () => {
  const device = await openDeviceWithLot();

  await device.takeInLot(CUSTOMER_ID, LOT_ID);

  expect((await device.listUnsyncedItems()).map(item => item.table)).toEqual([
    'lots',
    'stageEvents',
  ]);
});

test('a new lot shows its message as queued', async () => {
  const device = await openDeviceWithLot();

  expect(await device.listRows('notificationLogs')).toMatchObject([
    {stage: 'received', channel: 'sms', status: 'queued'},
  ]);
});

test('a customer with channel none gets no queued message', async () => {
  const device = await openDeviceWithLot({preferredChannel: 'none'});

  expect(await device.listRows('notificationLogs')).toEqual([]);
});

test('entering Dried derives the dry weight, ratio and charge', async () => {
  const device = await openDeviceWithDriedLot();

  expect(await device.findRow('lots', LOT_ID)).toMatchObject({
    dryGrams: 52_000,
    ratioHundredths: 481,
    chargeMinor: 100_000,
  });
});

test("a customer's own rate replaces the facility's", async () => {
  const device = await openDeviceWithDriedLot({rateMinor: 350});

  expect(await device.listAmounts()).toEqual([87_500]);
});

test('a stage cannot be skipped', async () => {
  const device = await openDeviceWithDriedLot();

  await expect(device.advanceLot(LOT_ID, 'picked_up')).rejects.toMatchObject({
    errorCode: 'stage_conflict',
  });
});

test('a batch with one weight above raw advances no lot', async () => {
  const device = await openDeviceWithLot();
  const secondLot = await device.takeInLot(CUSTOMER_ID);

  const result = advanceLots(device.workspace, [
    {
      eventId: randomUUID(),
      lotId: LOT_ID,
      stage: 'drying',
      weightGrams: 240_000,
    },
    {
      eventId: randomUUID(),
      lotId: secondLot.id,
      stage: 'drying',
      weightGrams: 260_000,
    },
  ]);

  await expect(result).rejects.toMatchObject({errorCode: 'weight_above_raw'});
  expect(await device.findRow('lots', LOT_ID)).toMatchObject({
    stage: 'received',
  });
});

test('a weight logged after the clock moved back is still the latest', async () => {
  const device = await openDeviceWithDriedLot();
  const oneHourAgo = Date.now() - 3_600_000;
  jest.spyOn(Date, 'now').mockReturnValue(oneHourAgo);

  await logWeight(device.workspace, {
    eventId: randomUUID(),
    lotId: LOT_ID,
    weightGrams: 51_000,
  });

  expect(await device.findRow('lots', LOT_ID)).toMatchObject({
    dryGrams: 51_000,
  });
});

test('the raw weight cannot be edited below the dry weight', async () => {
  const device = await openDeviceWithDriedLot();

  await expect(
    updateLot(device.workspace, LOT_ID, {rawGrams: 51_999}),
  ).rejects.toMatchObject({errorCode: 'raw_below_dry'});
});

test('an edit queues only its changed fields', async () => {
  const device = await openDeviceWithLot();

  await updateLot(device.workspace, LOT_ID, {gradeNote: 'Bold'});

  expect((await device.listUnsyncedItems()).at(-1)?.payload).toEqual({
    gradeNote: 'Bold',
    updatedAt: expect.any(String),
  });
});

test('a charged lot cannot be deleted', async () => {
  const device = await openDeviceWithDriedLot();

  await expect(deleteLot(device.workspace, LOT_ID)).rejects.toMatchObject({
    errorCode: 'lot_has_ledger_entries',
  });
});
