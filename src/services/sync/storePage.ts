import type {PullResponse} from '../../types/api';
import type {SqlStatement} from '../../types/sqlite';
import type {SqlReader} from '../database/Database';
import {buildSaveStatements} from '../database/entityTables';
import {buildInStatements} from '../database/statements';
import type {Outbox} from '../outbox/Outbox';
import {IS_UNCONFIRMED, selectAggregateIds} from '../outbox/outboxTable';
import {rebaseAggregates} from '../outbox/rebase';
import {decodeChanges, SYNC_TABLES} from './decodeChanges';
import {planScrubStatements} from './scrubAnonymisedCustomers';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export function isPageEmpty({changes, tombstones}: PullResponse): boolean {
  return (
    tombstones.length === 0 &&
    SYNC_TABLES.every(table => changes[table].length === 0)
  );
}

export function buildCursorStatement(page: PullResponse): SqlStatement {
  return {
    sql: `UPDATE syncMetadata SET cursor = ?, lastSyncedAt = COALESCE(?, lastSyncedAt),
          lastLotNumber = MAX(lastLotNumber, ?), availableChannels = ?`,
    parameters: [
      page.cursor,
      page.hasMore ? null : Date.now(),
      page.lastLotNumber,
      JSON.stringify(page.availableChannels),
    ],
  };
}

async function planPageStatements(
  reader: SqlReader,
  page: PullResponse,
): Promise<SqlStatement[]> {
  const rowStatements = SYNC_TABLES.flatMap(table => [
    ...buildInStatements(
      `DELETE FROM ${table} WHERE id`,
      page.tombstones
        .filter(tombstone => tombstone.table === table)
        .map(tombstone => tombstone.rowId),
    ),
    ...buildSaveStatements(table, decodeChanges(page.changes, table)),
  ]);
  const scrubStatements = await planScrubStatements(
    reader,
    page.changes.customers,
  );
  return [...rowStatements, ...scrubStatements, buildCursorStatement(page)];
}

function buildConfirmStatements(): SqlStatement[] {
  const now = Date.now();
  return [
    {
      sql: "UPDATE outboxItems SET status = 'retained', retainedAt = ? WHERE status = 'acknowledged'",
      parameters: [now],
    },
    {
      sql: 'DELETE FROM outboxItems WHERE retainedAt < ?',
      parameters: [now - RETENTION_MS],
    },
  ];
}

function collectAggregateIds({
  changes,
  tombstones,
}: PullResponse): Set<string | null> {
  return new Set([
    ...tombstones.map(tombstone => tombstone.rowId),
    ...SYNC_TABLES.flatMap(table => changes[table].map(row => row.id)),
    ...[
      ...changes.stageEvents,
      ...changes.ledgerEntries,
      ...changes.notificationLogs,
    ].map(row => row.lotId),
    ...changes.ledgerEntries.map(row => row.reversedEntryId),
  ]);
}

/** Stores the page in one native batch, unless the outbox has unconfirmed items. */
async function storePageInBatch(
  {database}: Outbox,
  page: PullResponse,
): Promise<boolean> {
  let isStored = false;
  await database.runBatch(async reader => {
    const unconfirmedRows = await reader.selectRows(
      `SELECT id FROM outboxItems WHERE ${IS_UNCONFIRMED} LIMIT 1`,
    );
    isStored = unconfirmedRows.length === 0;
    return isStored ? planPageStatements(reader, page) : [];
  });
  return isStored;
}

function storePageUnderItems(
  {database, memberId}: Outbox,
  page: PullResponse,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const pageAggregateIds = collectAggregateIds(page);
    const unconfirmedIds = await selectAggregateIds(
      transaction,
      IS_UNCONFIRMED,
    );
    const changedIds = unconfirmedIds.filter(id => pageAggregateIds.has(id));
    const statements = await planPageStatements(transaction, page);
    if (page.hasMore) {
      return rebaseAggregates(transaction, memberId, changedIds, statements);
    }
    // The pull started after the push, so its last page completes the acknowledged items' effects.
    const confirmedIds = await selectAggregateIds(
      transaction,
      "status = 'acknowledged'",
    );
    return rebaseAggregates(
      transaction,
      memberId,
      [...changedIds, ...confirmedIds],
      [...statements, ...buildConfirmStatements()],
    );
  });
}

/** Stores a pulled page and its cursor atomically. Unconfirmed local work stays on top. */
export async function storePage(
  outbox: Outbox,
  page: PullResponse,
): Promise<void> {
  if (!(await storePageInBatch(outbox, page))) {
    await storePageUnderItems(outbox, page);
  }
}
