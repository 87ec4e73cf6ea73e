import * as photoRepository from '../../../src/services/photos/photoRepository';
import * as repository from '../../../src/services/repositories/lotRepository';
import {resendNotification} from '../../../src/services/repositories/notificationRepository';
import {pickRow, type Operation} from './operation';

async function drawLotFields(device, {random}) {
  return {
    customerId: (await pickRow(device, 'customers')).id,
    // A wide range, so that a correction can fall below another device's dry weight.
    rawGrams: random.drawInteger(10_000, random.pickItem([60_000, 600_000])),
    bagCount: random.drawBoolean() ? random.drawInteger(1, 20) : null,
    gradeNote: random.drawBoolean()
      ? `Grade ${random.drawInteger(1, 9999)}`
      : null,
  };
}

export async function createLot(device, world) {
  const id = world.random.drawUuid();
  const {code} = await repository.createLot(
    device.workspace,
    id,
    await drawLotFields(device, world),
  );
  world.history.savedRows.push({table: 'lots', id});
  world.history.shownLotCodes.set(id, code);
}

async function editLot(device, world) {
  const {id} = await pickRow(device, 'lots');
  await repository.updateLot(
    device.workspace,
    id,
    world.random.pickFields(await drawLotFields(device, world)),
  );
}

async function deleteLot(device) {
  const {id} = await pickRow(device, 'lots');
  await repository.deleteLot(device.workspace, id);
}

async function resendMessage(device) {
  const log = await pickRow(
    device,
    'notificationLogs',
    ({status}) => status === 'failed',
  );
  await resendNotification(device.workspace, log);
}

async function addPhoto(device, {history}) {
  const {id: lotId} = await pickRow(device, 'lots');
  const id = await device.addPhoto(lotId);
  history.savedRows.push({table: 'photos', id, values: {lotId}});
}

async function deletePhoto(device, {history}) {
  const {id} = await pickRow(device, 'photos');
  await photoRepository.deletePhoto(device.workspace, id);
  history.abandonedRowIds.add(id);
}

export const LOT_OPERATIONS: Operation[] = [
  {run: createLot, weight: 6},
  {run: editLot, weight: 14},
  {run: deleteLot, weight: 6, isOwnerOnly: true},
  {run: resendMessage, weight: 12},
  {run: addPhoto, weight: 4},
  {run: deletePhoto, weight: 5, isOwnerOnly: true},
];
