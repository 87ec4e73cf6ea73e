import * as repository from '../../../src/services/repositories/ledgerRepository';
import {getPersonalMarker} from './customers';
import {pickRow, requireApplicable, type Operation} from './operation';

export function drawPayment({profile}, {random}, customer) {
  requireApplicable(
    profile.member.role === 'owner' || profile.facility.staffCanTakePayments,
  );
  return {
    entryId: random.drawUuid(),
    customerId: customer.id,
    amountMinor: random.drawInteger(1, 500_000),
    method: random.pickItem(['cash', 'upi']),
    note: customer.anonymised ? null : getPersonalMarker(customer.id),
    at: Date.now(),
  };
}

export function recordSavedEntry(
  {history},
  id: string,
  customerId: string,
  amountMinor: number,
) {
  history.savedRows.push({
    table: 'ledgerEntries',
    id,
    values: {customerId, amountMinor},
  });
}

async function recordPayment(device, world) {
  const customer = await pickRow(device, 'customers');
  const payment = drawPayment(device, world, customer);
  await repository.recordPayment(device.workspace, payment);
  recordSavedEntry(world, payment.entryId, customer.id, -payment.amountMinor);
}

async function addAdjustment(device, world) {
  const {random} = world;
  const {id: customerId} = await pickRow(device, 'customers');
  const entryId = random.drawUuid();
  const amountMinor = random.pickItem([-1, 1]) * random.drawInteger(1, 50_000);
  await repository.addAdjustment(device.workspace, {
    entryId,
    customerId,
    amountMinor,
    reason: 'Discount',
    note: null,
    at: Date.now(),
  });
  recordSavedEntry(world, entryId, customerId, amountMinor);
}

async function voidEntry(device, world) {
  const entry = await pickRow(
    device,
    'ledgerEntries',
    ({kind, reversedEntryId}) => kind !== 'charge' && reversedEntryId === null,
  );
  const reversalId = world.random.drawUuid();
  await repository.voidEntry(device.workspace, {
    reversalId,
    entryId: entry.id,
    reason: 'Mistyped',
  });
  recordSavedEntry(world, reversalId, entry.customerId, -entry.amountMinor);
}

async function reviewHeldPayment(device, {random}) {
  const {id} = await pickRow(
    device,
    'heldPayments',
    ({status}) => status === 'pending',
  );
  await repository.reviewHeldPayment(
    device.workspace,
    id,
    random.pickItem(['accepted', 'dismissed']),
  );
}

export const LEDGER_OPERATIONS: Operation[] = [
  {run: recordPayment, weight: 14},
  {run: addAdjustment, weight: 2, isOwnerOnly: true},
  {run: voidEntry, weight: 6, isOwnerOnly: true},
  {run: reviewHeldPayment, weight: 80, isOwnerOnly: true},
];
