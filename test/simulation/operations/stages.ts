import * as repository from '../../../src/services/repositories/stageEventRepository';
import {STAGES} from '../invariants/oracle';
import {drawPayment, recordSavedEntry} from './ledger';
import {pickRow, requireApplicable, type Operation} from './operation';

function isActive({stage}): boolean {
  return stage !== 'picked_up' && stage !== 'cancelled';
}

function drawWeight({random}, lot): number {
  return random.drawInteger(1000, Math.floor(lot.rawGrams / 3));
}

function drawAdvance(world, lot) {
  const stage = STAGES[STAGES.indexOf(lot.stage) + 1];
  return {
    eventId: world.random.drawUuid(),
    lotId: lot.id,
    stage,
    weightGrams:
      stage === 'dried' || world.random.drawBoolean(20)
        ? drawWeight(world, lot)
        : null,
    chamber: stage === 'drying' ? 'A' : null,
  };
}

function recordSavedEvent({history}, {eventId, lotId, weightGrams = null}) {
  history.savedRows.push({
    table: 'stageEvents',
    id: eventId,
    values: {lotId, weightGrams},
  });
}

async function saveAdvances(device, world, lots, payment?) {
  const advances = lots.map(lot => drawAdvance(world, lot));
  await repository.advanceLots(device.workspace, advances, payment);
  advances.forEach(advance => recordSavedEvent(world, advance));
}

async function saveEvent(device, world, saveInput, fields) {
  const input = {eventId: world.random.drawUuid(), ...fields};
  await saveInput(device.workspace, input);
  recordSavedEvent(world, input);
}

export async function advanceLot(device, world) {
  await saveAdvances(device, world, [await pickRow(device, 'lots', isActive)]);
}

async function advanceBatch(device, world) {
  const {stage} = await pickRow(device, 'lots', isActive);
  const lots = (await device.listRows('lots')).filter(
    lot => lot.stage === stage && !lot.deleted,
  );
  requireApplicable(lots.length > 1);
  await saveAdvances(device, world, lots);
}

async function pickUpWithPayment(device, world) {
  const lot = await pickRow(device, 'lots', ({stage}) => stage === 'ready');
  const customer = await pickRow(
    device,
    'customers',
    ({id}) => id === lot.customerId,
  );
  const payment = drawPayment(device, world, customer);
  await saveAdvances(device, world, [lot], payment);
  recordSavedEntry(world, payment.entryId, customer.id, -payment.amountMinor);
}

async function logWeight(device, world) {
  const lot = await pickRow(device, 'lots', ({stage}) => stage !== 'cancelled');
  await saveEvent(device, world, repository.logWeight, {
    lotId: lot.id,
    weightGrams: drawWeight(world, lot),
  });
}

async function cancelLot(device, world) {
  const isOwner = device.profile.member.role === 'owner';
  const lot = await pickRow(device, 'lots', isActive);
  await saveEvent(device, world, repository.cancelLot, {
    lotId: lot.id,
    reason: 'Taken back',
    waivesCharge: isOwner && world.random.drawBoolean(),
  });
}

async function rollBackLot(device, world) {
  const lot = await pickRow(device, 'lots', ({stage}) => stage !== 'received');
  await saveEvent(device, world, repository.rollBackLot, {
    lotId: lot.id,
    fromStage: lot.stage,
    reason: 'Wrong lot',
  });
}

export const STAGE_OPERATIONS: Operation[] = [
  {run: advanceLot, weight: 24},
  {run: advanceBatch, weight: 8},
  {run: pickUpWithPayment, weight: 10},
  {run: logWeight, weight: 5},
  {run: cancelLot, weight: 3},
  {run: rollBackLot, weight: 12, isOwnerOnly: true},
];
