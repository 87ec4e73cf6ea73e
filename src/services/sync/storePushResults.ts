import type {PushResult} from '../../types/api';
import type {OutboxItem} from '../../types/outbox';
import type {SqlStatement} from '../../types/sqlite';
import {indexById} from '../../utils/collections';
import {isJsonEqual} from '../../utils/objects';
import {buildInStatements} from '../database/statements';
import type {Outbox} from '../outbox/Outbox';
import {rebaseAggregates} from '../outbox/rebase';

/** Returns the payload with the code, rate or hold that the server chose, which a replay must repeat. */
function getFinalPayload(
  item: OutboxItem,
  {row}: PushResult,
): OutboxItem['payload'] {
  if (item.table === 'lots' && item.payload.code && row && 'code' in row) {
    return {
      ...item.payload,
      code: row.code,
      alternateCode: row.alternateCode ?? undefined,
    };
  }
  if (
    item.table === 'stageEvents' &&
    item.payload.ratePerKg &&
    row &&
    'ratePerKg' in row
  ) {
    return {...item.payload, ratePerKg: row.ratePerKg};
  }
  if (item.table === 'ledgerEntries' && row && 'status' in row) {
    return {...item.payload, isHeld: true};
  }
  return item.payload;
}

export async function storePushResults(
  {database, memberId}: Outbox,
  items: OutboxItem[],
  results: PushResult[],
): Promise<void> {
  const resultsById = indexById(results);
  const appliedIds: string[] = [];
  const changedAggregateIds: string[] = [];
  const statements: SqlStatement[] = [];

  for (const item of items) {
    const result = resultsById.get(item.id);
    if (result?.status === 'applied') {
      appliedIds.push(item.id);
      const finalPayload = getFinalPayload(item, result);
      if (!isJsonEqual(finalPayload, item.payload)) {
        changedAggregateIds.push(item.aggregateId);
        statements.push({
          sql: 'UPDATE outboxItems SET payload = ? WHERE id = ?',
          parameters: [JSON.stringify(finalPayload), item.id],
        });
      }
    } else if (result) {
      statements.push({
        sql: 'UPDATE outboxItems SET status = ?, lastError = ?, attempts = attempts + 1 WHERE id = ?',
        parameters: [
          result.status === 'blocked' ? 'pending' : 'failed',
          result.errorCode ?? 'invalid_payload',
          item.id,
        ],
      });
    }
  }

  await database.runTransaction(transaction =>
    rebaseAggregates(transaction, memberId, changedAggregateIds, [
      ...statements,
      ...buildInStatements(
        "UPDATE outboxItems SET status = 'acknowledged', lastError = NULL WHERE id",
        appliedIds,
      ),
    ]),
  );
  database.changes.emit();
}
