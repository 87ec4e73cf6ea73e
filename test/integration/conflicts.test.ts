import {randomUUID} from 'node:crypto';
import {
  anonymiseCustomer,
  deleteCustomer,
  updateCustomer,
} from '../../src/services/repositories/customerRepository';
import {
  reviewHeldPayment,
  voidEntry,
} from '../../src/services/repositories/ledgerRepository';
import {updateLot} from '../../src/services/repositories/lotRepository';
import {prepareReplay} from '../../src/services/sync/resetLocalData';
import {createScenario} from './support/scenario';

async function createRejectedEdit() {
  const {owner, facility, lot} = await createScenario({stage: 'drying'});
  await updateLot(owner.workspace, lot.id, {rawGrams: 25_000});
  await facility.addStageEvent(lot, {stage: 'dried', weightKg: '52'});
  await owner.runSync();
  const [item] = await owner.listUnsyncedItems();
  return {owner, facility, lot, item};
}

test('a stale note edit does not revert a weight correction', async () => {
  const {owner, facility, lot} = await createScenario({stage: 'received'});
  await facility.upsertRow('lots', {rawKg: '205'}, lot.id);
  await updateLot(owner.workspace, lot.id, {gradeNote: 'Bold'});

  await owner.runSync();

  expect(await owner.findRow('lots', lot.id)).toMatchObject({
    rawGrams: 205_000,
    gradeNote: 'Bold',
  });
});

test('an edit made during a pull stays on top of the pulled row', async () => {
  const {owner, facility, customer} = await createScenario();
  await facility.upsertRow('customers', {notes: 'Pays monthly'}, customer.id);
  owner.platform.network.interceptRequest = () =>
    updateCustomer(owner.workspace, customer.id, {name: 'Ravi Thomas'});

  await owner.runSync();

  expect(await owner.findRow('customers', customer.id)).toMatchObject({
    name: 'Ravi Thomas',
    notes: 'Pays monthly',
  });
});

test('a rejected item fails with the reason', async () => {
  const {item} = await createRejectedEdit();

  expect(item).toMatchObject({status: 'failed', lastError: 'raw_below_dry'});
});

test("discarding a failed edit restores the server's row and charge", async () => {
  const {owner, lot, item} = await createRejectedEdit();

  await owner.workspace.outbox.discardItem(item);

  expect(await owner.findRow('lots', lot.id)).toMatchObject({
    rawGrams: 250_000,
    stage: 'dried',
  });
  expect(await owner.listAmounts()).toEqual([100_000]);
});

test('retrying a failed edit applies it once its cause is gone', async () => {
  const {owner, facility, lot, item} = await createRejectedEdit();
  await facility.addStageEvent(lot, {
    kind: 'weight',
    stage: 'dried',
    weightKg: '5.2',
  });

  await owner.workspace.outbox.retryItems([item.id]);
  await owner.runSync();

  expect(await owner.listUnsyncedItems()).toEqual([]);
});

test('two devices that void one payment reverse it once', async () => {
  const {owner, facility, customer, openOwnerDevice} = await createScenario();
  const payment = await facility.addPayment(customer, '600');
  await owner.runSync();
  const secondDevice = await openOwnerDevice();

  for (const device of [owner, secondDevice]) {
    await voidEntry(device.workspace, {
      reversalId: randomUUID(),
      entryId: payment.id,
      reason: 'Typed twice',
    });
    await device.runSync();
  }

  expect(await secondDevice.listAmounts()).toEqual([-60_000, 60_000]);
});

test('a payment for a customer deleted on another device restores the customer', async () => {
  const {owner, customer, openOwnerDevice} = await createScenario();
  const secondDevice = await openOwnerDevice();
  await deleteCustomer(secondDevice.workspace, customer.id);
  await secondDevice.runSync();

  await owner.takePayment(customer.id, 60_000);
  await owner.runSync();

  expect(await owner.findRow('customers', customer.id)).toMatchObject({
    deleted: false,
  });
});

test('a delete that later work undid is not replayed', async () => {
  const {owner, facility, customer} = await createScenario();
  await deleteCustomer(owner.workspace, customer.id);
  await owner.runSync();
  await facility.addPayment(customer, '600');
  await owner.runSync();

  await prepareReplay(owner.workspace.outbox);

  expect(await owner.listUnsyncedItems()).toEqual([]);
});

test("anonymising removes the name from another device's retained items", async () => {
  const {owner, openStaffDevice} = await createScenario();
  const staff = await openStaffDevice();
  const customerId = await staff.addCustomer('Mercy Joseph');
  await staff.runSync();
  await owner.runSync();

  await anonymiseCustomer(owner.workspace, customerId);
  await owner.runSync();
  await staff.runSync();

  const rows = await staff.workspace.database.selectRows(
    'SELECT payload FROM outboxItems',
  );
  expect(rows).toEqual([{payload: expect.not.stringContaining('Mercy')}]);
});

describe('a staff payment without permission', () => {
  async function createHeldPayment() {
    const {owner, customer, openStaffDevice} = await createScenario();
    const staff = await openStaffDevice();
    const paymentId = await staff.takePayment(customer.id, 60_000);
    await staff.runSync();
    await owner.runSync();
    return {owner, staff, paymentId};
  }

  test('awaits approval outside the ledger', async () => {
    const {staff} = await createHeldPayment();

    expect(await staff.listAmounts()).toEqual([]);
    expect(await staff.listRows('heldPayments')).toMatchObject([
      {status: 'pending', amountMinor: -60_000},
    ]);
  });

  test('is retained as held, so that a replay needs approval too', async () => {
    const {staff} = await createHeldPayment();

    await prepareReplay(staff.workspace.outbox);

    expect(await staff.listUnsyncedItems()).toMatchObject([
      {payload: {isHeld: true}},
    ]);
  });

  test('enters the ledger once when the owner accepts it', async () => {
    const {owner, paymentId} = await createHeldPayment();

    await reviewHeldPayment(owner.workspace, paymentId, 'accepted');
    const offlineAmounts = await owner.listAmounts();
    await owner.runSync();

    expect([offlineAmounts, await owner.listAmounts()]).toEqual([
      [-60_000],
      [-60_000],
    ]);
  });
});
