import type {PushItem, PushResult} from '../../types/api';
import type {OutboxItem} from '../../types/outbox';
import {buildInStatements} from '../database/statements';
import {HttpError} from '../http/HttpError';
import type {ApiClient} from '../http/apiClient';
import type {Outbox} from '../outbox/Outbox';
import {selectItems} from '../outbox/outboxTable';
import type {LotCodeRequests} from './LotCodeRequests';
import {storePushResults} from './storePushResults';

const BATCH_SIZE = 500;

interface PushOptions {
  cursor: string | null;
  lotCodeRequests: LotCodeRequests;
}

function encodeItem(
  item: OutboxItem,
  lotCodeRequests: LotCodeRequests,
): PushItem {
  const {id, table, rowId, op, isReplay} = item;
  const isCodeAwaited = table === 'lots' && lotCodeRequests.isAwaited(rowId);
  const payload = isCodeAwaited
    ? {...item.payload, assignCode: true}
    : item.payload;
  const createdAt = new Date(item.createdAt).toISOString();
  return {id, table, rowId, op, isReplay, createdAt, payload} as PushItem;
}

async function sendBatch(
  outbox: Outbox,
  api: ApiClient,
  items: OutboxItem[],
  {cursor, lotCodeRequests}: PushOptions,
): Promise<PushResult[]> {
  try {
    const {results} = await api.sync.pushItems({
      sentAt: new Date(Date.now()).toISOString(),
      cursor,
      items: items.map(item => encodeItem(item, lotCodeRequests)),
    });
    return results;
  } catch (error) {
    if (error instanceof HttpError && error.isPermanent) {
      return items.map(({id}) => ({
        id,
        status: 'rejected',
        errorCode: error.serverErrorCode,
      }));
    }
    await outbox.database.runBatch(async () =>
      buildInStatements(
        'UPDATE outboxItems SET attempts = attempts + 1 WHERE id',
        items.map(item => item.id),
      ),
    );
    throw error;
  }
}

/** Sends each pending item once, oldest first. */
export async function pushItems(
  outbox: Outbox,
  api: ApiClient,
  options: PushOptions,
): Promise<void> {
  let lastSequence = 0;
  while (true) {
    const items = await selectItems(
      outbox.database,
      "status = 'pending' AND tableName != 'photoUploads' AND sequence > ?",
      [lastSequence],
      BATCH_SIZE,
    );
    const lastItem = items.at(-1);
    if (!lastItem) {
      return;
    }
    await storePushResults(
      outbox,
      items,
      await sendBatch(outbox, api, items, options),
    );
    items.forEach(item => options.lotCodeRequests.settleRequest(item.rowId));
    lastSequence = lastItem.sequence;
  }
}
