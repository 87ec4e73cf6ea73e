import {importCustomers} from '../../../src/services/csv/importCustomers';
import {previewCustomerImport} from '../../../src/services/csv/importPreview';
import * as repository from '../../../src/services/repositories/customerRepository';
import {pickRow, type Operation} from './operation';

/** Few, so that two devices import the same customer. */
const CSV_LINES = ['Ravi T.,,1250.00', 'സാജു മാത്യു,,-500.00', 'செல்வி ராஜன்,,0'];

/** Every name and note of a customer contains it, so that a leak after anonymising is found. */
export function getPersonalMarker(customerId: string): string {
  return `personal-${customerId.slice(0, 8)}`;
}

function drawCustomerFields(device, world, customerId: string) {
  const {random} = world;
  const drawText = () =>
    `${getPersonalMarker(customerId)} ${random.drawInteger(1, 9999)}`;
  const isOwner = device.profile.member.role === 'owner';
  return {
    name: drawText(),
    phone: random.drawBoolean(85) ? world.generatePhone() : null,
    preferredChannel: random.pickItem([
      'sms',
      'sms',
      'whatsapp',
      'push',
      'none',
    ]),
    language: random.pickItem(['en', 'ml', 'ta']),
    notes: random.drawBoolean() ? drawText() : null,
    ...(isOwner && {
      rateMinor: random.drawBoolean() ? random.drawInteger(300, 1500) : null,
    }),
  };
}

export async function createCustomer(device, world, fields = {}) {
  const id = world.random.drawUuid();
  await repository.createCustomer(device.workspace, id, {
    rateMinor: null,
    ...drawCustomerFields(device, world, id),
    ...fields,
  });
  world.history.savedRows.push({table: 'customers', id});
}

function pickNamedCustomer(device) {
  return pickRow(device, 'customers', customer => !customer.anonymised);
}

async function editCustomer(device, world) {
  const {id} = await pickNamedCustomer(device);
  await repository.updateCustomer(
    device.workspace,
    id,
    world.random.pickFields(drawCustomerFields(device, world, id)),
  );
}

async function setCustomerRate(device, {random}) {
  const {id} = await pickNamedCustomer(device);
  await repository.updateCustomer(device.workspace, id, {
    rateMinor: random.drawInteger(300, 1500),
  });
}

async function deleteCustomer(device) {
  const {id} = await pickRow(device, 'customers');
  await repository.deleteCustomer(device.workspace, id);
}

async function anonymiseCustomer(device) {
  const {id} = await pickNamedCustomer(device);
  await repository.anonymiseCustomer(device.workspace, id);
}

async function importCsv({workspace}, {random}) {
  const lines = new Set([
    random.pickItem(CSV_LINES),
    random.pickItem(CSV_LINES),
  ]);
  const {newRows} = await previewCustomerImport(workspace, {
    fileName: 'customers.csv',
    text: ['Name,Phone,Balance', ...lines].join('\n'),
  });
  await importCustomers(workspace, {rows: newRows, language: 'ml'});
}

export const CUSTOMER_OPERATIONS: Operation[] = [
  {run: createCustomer, weight: 3},
  {run: editCustomer, weight: 5},
  {run: setCustomerRate, weight: 3, isOwnerOnly: true},
  {run: deleteCustomer, weight: 8, isOwnerOnly: true},
  {run: anonymiseCustomer, weight: 2, isOwnerOnly: true},
  {run: importCsv, weight: 3, isOwnerOnly: true},
];
