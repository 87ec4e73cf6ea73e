import {requireApplicable, type Operation} from './operation';

/** Returns the items for which the sync screen offers Retry or Discard. */
export async function listItemsWithErrors(device) {
  return (await device.listUnsyncedItems()).filter(
    item => item.lastError !== null,
  );
}

export async function discardItem(device, item) {
  await device.workspace.outbox.discardItem(item);
  device.hasDiscardedItem = true;
  device.world.history.abandonedRowIds.add(item.rowId);
}

export async function retryAllItems(device) {
  const items = await listItemsWithErrors(device);
  await device.workspace.outbox.retryItems(items.map(item => item.id));
}

async function retryFailedItem(device, {random}) {
  const item = requireApplicable(
    random.pickItem(await listItemsWithErrors(device)),
  );
  await device.workspace.outbox.retryItems([item.id]);
}

async function discardFailedItem(device, {random}) {
  await discardItem(
    device,
    requireApplicable(random.pickItem(await listItemsWithErrors(device))),
  );
}

export const OUTBOX_OPERATIONS: Operation[] = [
  {run: retryFailedItem, weight: 15},
  {run: discardFailedItem, weight: 15},
];
