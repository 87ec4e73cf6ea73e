import {getLocalDate} from '../../../src/domain/dates';
import {importCustomers} from '../../../src/services/csv/importCustomers';
import {getReport} from '../../../src/services/database/queries/report';
import {
  anonymiseCustomer,
  deleteCustomer,
  updateCustomer,
} from '../../../src/services/repositories/customerRepository';
import {importCsv, previewCsv} from '../../support/csvImport';
import {buildCustomer, TIME_ZONE} from '../../support/entityBuilders';
import {openOfflineDevice} from '../../support/offlineDevice';

async function importOneCustomer() {
  const device = await openOfflineDevice();
  await importCsv(device, 'Name\nRavi T.');
  const [customer] = await device.listRows('customers');
  return {device, customerId: customer.id};
}

test('a preview saves nothing', async () => {
  const device = await openOfflineDevice();

  await previewCsv(device);

  expect(await device.listUnsyncedItems()).toEqual([]);
});

test('an import reports its customers and their net balance', async () => {
  expect(await importCsv(await openOfflineDevice())).toEqual({
    customerCount: 3,
    totalMinor: 75_000,
  });
});

test('only a balance other than zero becomes an entry', async () => {
  const device = await openOfflineDevice();

  await importCsv(device);

  expect((await device.listAmounts()).sort()).toEqual([-50_000, 125_000]);
});

test('opening balances stay out of the period’s charges and adjustments', async () => {
  const device = await openOfflineDevice();
  await importCsv(device);
  const range = {
    startDate: '2026-01-01',
    endDate: getLocalDate(Date.now(), TIME_ZONE),
  };

  expect(
    await getReport(device.workspace.database, range, TIME_ZONE),
  ).toMatchObject({
    openingBalanceMinor: 75_000,
    chargesMinor: 0,
    adjustmentsMinor: 0,
  });
});

test('a second import queues nothing', async () => {
  const device = await openOfflineDevice();
  await importCsv(device);
  const items = await device.listUnsyncedItems();

  await importCsv(device);

  expect(await device.listUnsyncedItems()).toEqual(items);
});

test('saving one preview twice adds its customers once', async () => {
  const device = await openOfflineDevice();
  const options = {
    rows: (await previewCsv(device)).newRows,
    language: 'en',
  } as const;
  await importCustomers(device.workspace, options);

  expect(await importCustomers(device.workspace, options)).toEqual({
    customerCount: 0,
    totalMinor: 0,
  });
});

test('a customer who was typed in with that name and phone is left out of the total', async () => {
  const device = await openOfflineDevice({
    customers: [buildCustomer({name: 'ravi  t.'})],
  });

  expect(await previewCsv(device)).toMatchObject({
    existingRows: [{name: 'Ravi T.'}],
    totalMinor: -50_000,
  });
});

test('a customer who was renamed after an import is not added again', async () => {
  const {device, customerId} = await importOneCustomer();
  await updateCustomer(device.workspace, customerId, {name: 'Ravi Thomas'});

  expect((await previewCsv(device, 'Name\nRavi T.')).newRows).toEqual([]);
});

test('an anonymised customer does not get the name back', async () => {
  const {device, customerId} = await importOneCustomer();
  await anonymiseCustomer(device.workspace, customerId);

  await importCsv(device, 'Name\nRavi T.');

  expect(await device.listRows('customers')).toMatchObject([{name: ''}]);
});

test('a deleted customer can be imported again', async () => {
  const {device, customerId} = await importOneCustomer();
  await deleteCustomer(device.workspace, customerId);

  await importCsv(device, 'Name,Balance\nRavi T.,100');

  expect(await device.listRows('customers')).toMatchObject([
    {id: customerId, deleted: false},
  ]);
});

test('a large import reports its progress after each chunk', async () => {
  const device = await openOfflineDevice();
  const names = Array.from({length: 500}, (_, index) => `Grower ${index}`);
  const {newRows} = await previewCsv(device, ['Name', ...names].join('\n'));
  const onProgress = jest.fn();

  await importCustomers(device.workspace, {
    rows: newRows,
    language: 'en',
    onProgress,
  });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});
