import type {Outbox} from '../outbox/Outbox';
import {
  IS_UNCONFIRMED,
  IS_UNSYNCED,
  selectAggregateIds,
} from '../outbox/outboxTable';
import {rebaseAggregates} from '../outbox/rebase';
import {SYNC_TABLES} from './decodeChanges';

// In a replay it could arrive after the work that restored its row, and hide that work.
const DROP_SUPERSEDED_DELETES = `
  DELETE FROM outboxItems WHERE status = 'retained' AND op = 'delete' AND rowId IN (
    SELECT id FROM lots WHERE deleted = 0 UNION ALL SELECT id FROM customers WHERE deleted = 0)`;

/** Runs `outboxStatements`, drops the server's rows and the cursor, and applies the remaining items. */
async function resetServerRows(
  {database, memberId}: Outbox,
  outboxStatements: string[],
): Promise<void> {
  await database.runTransaction(async transaction => {
    for (const sql of outboxStatements) {
      await transaction.executeSql(sql);
    }
    for (const table of [...SYNC_TABLES, 'serverRows']) {
      await transaction.executeSql(`DELETE FROM ${table}`);
    }
    await transaction.executeSql(
      'UPDATE syncMetadata SET cursor = NULL, lastSyncedAt = NULL',
    );
    await rebaseAggregates(
      transaction,
      memberId,
      await selectAggregateIds(transaction, IS_UNCONFIRMED),
      [],
    );
  });
  database.changes.emit();
}

/** After a server restore: queues everything that this device sent, to be followed by a full pull. */
export function prepareReplay(outbox: Outbox): Promise<void> {
  return resetServerRows(outbox, [
    DROP_SUPERSEDED_DELETES,
    `UPDATE outboxItems SET status = 'pending', isReplay = 1, retainedAt = NULL WHERE NOT ${IS_UNSYNCED}`,
  ]);
}

/** Erases everything except this device's unsynced work. */
export function eraseFacilityData(outbox: Outbox): Promise<void> {
  return resetServerRows(outbox, [
    `DELETE FROM outboxItems WHERE NOT ${IS_UNSYNCED}`,
  ]);
}
