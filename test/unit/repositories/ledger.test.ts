import {randomUUID} from 'node:crypto';
import {deleteCustomer} from '../../../src/services/repositories/customerRepository';
import {voidEntry} from '../../../src/services/repositories/ledgerRepository';
import {buildCustomer, CUSTOMER_ID} from '../../support/entityBuilders';
import {openOfflineDevice} from '../../support/offlineDevice';

function openDeviceWithCustomer() {
  return openOfflineDevice({customers: [buildCustomer({id: CUSTOMER_ID})]});
}

test('a double tap on Save records one payment, stored negative', async () => {
  const device = await openDeviceWithCustomer();
  const entryId = randomUUID();

  await Promise.all([
    device.takePayment(CUSTOMER_ID, 60_000, entryId),
    device.takePayment(CUSTOMER_ID, 60_000, entryId),
  ]);

  expect(await device.listUnsyncedItems()).toMatchObject([
    {payload: {amount: '-600.00'}},
  ]);
});

test('an app kill at each database call leaves the payment with its outbox item, or neither', async () => {
  const device = await openDeviceWithCustomer();

  for (let callNumber = 1, isSaved = false; !isSaved; callNumber++) {
    device.platform.sqlite.failFromCall(callNumber);
    isSaved = await device.takePayment(CUSTOMER_ID, 60_000).then(
      () => true,
      () => false,
    );
    await device.restartApp();

    const expectedCount = isSaved ? 1 : 0;
    expect(await device.listAmounts()).toHaveLength(expectedCount);
    expect(await device.listUnsyncedItems()).toHaveLength(expectedCount);
  }
});

test('an entry can be voided only once', async () => {
  const device = await openDeviceWithCustomer();
  const entryId = await device.takePayment(CUSTOMER_ID, 60_000);
  const voidPayment = () =>
    voidEntry(device.workspace, {
      reversalId: randomUUID(),
      entryId,
      reason: 'Typed twice',
    });
  await voidPayment();

  await expect(voidPayment()).rejects.toMatchObject({
    errorCode: 'entry_already_reversed',
  });
});

test('a customer with a ledger entry cannot be deleted', async () => {
  const device = await openDeviceWithCustomer();
  await device.takePayment(CUSTOMER_ID, 60_000);

  await expect(
    deleteCustomer(device.workspace, CUSTOMER_ID),
  ).rejects.toMatchObject({errorCode: 'customer_has_history'});
});
