import {
  deleteCustomer,
  updateCustomer,
} from '../../src/services/repositories/customerRepository';
import {openDevice} from '../support/TestDevice';
import {createFacility} from '../support/TestFacility';
import {importCsv} from '../support/csvImport';
import {serverUrl} from './support/scenario';

async function openTwoOwnerDevices() {
  const {owner} = await createFacility(serverUrl);
  return [
    await openDevice(serverUrl, owner.phone),
    await openDevice(serverUrl, owner.phone),
  ];
}

test('two devices that import one file before syncing add each balance once', async () => {
  const [first, second] = await openTwoOwnerDevices();
  await importCsv(first);
  await importCsv(second);

  await first.runSync();
  await second.runSync();

  expect(await second.listAmounts()).toEqual([125_000, -50_000]);
  expect(await second.listRows('customers')).toHaveLength(3);
  expect(await second.listUnsyncedItems()).toEqual([]);
});

test('a late import from another device does not undo a rename', async () => {
  const [first, second] = await openTwoOwnerDevices();
  await importCsv(first, 'Name\nRavi T.');
  const [customer] = await first.listRows('customers');
  await updateCustomer(first.workspace, customer.id, {name: 'Ravi Thomas'});
  await first.runSync();

  await importCsv(second, 'Name\nRavi T.');
  await second.runSync();

  expect(await second.listRows('customers')).toMatchObject([
    {name: 'Ravi Thomas'},
  ]);
});

test('the server restores a deleted customer who is imported again', async () => {
  const [first, second] = await openTwoOwnerDevices();
  await importCsv(first, 'Name\nRavi T.');
  const [customer] = await first.listRows('customers');
  await deleteCustomer(first.workspace, customer.id);
  await first.runSync();

  await importCsv(first, 'Name\nRavi T.');
  await first.runSync();
  await second.runSync();

  expect(await second.listRows('customers')).toMatchObject([
    {id: customer.id, deleted: false},
  ]);
});
