import type {Mutation, OutboxItem, OutboxTable} from '../../types/outbox';
import type {SqlRow, SqlStatement} from '../../types/sqlite';
import {generateId} from '../../utils/generateId';
import type {ReadParameter, SqlReader} from '../database/Database';
import {
  buildInStatements,
  buildReplaceStatements,
} from '../database/statements';

/** Matches the items whose effects are shown on top of the server's rows. */
export const IS_UNCONFIRMED = "status IN ('pending', 'failed', 'acknowledged')";
/** Matches the items that the server does not have. */
export const IS_UNSYNCED = "status IN ('pending', 'failed')";

/** The tables whose items can change a lot's stage, charge or messages. */
export const LOT_WORK_TABLES: OutboxTable[] = [
  'lots',
  'stageEvents',
  'notificationLogs',
];

export interface OutboxCounts {
  pendingCount: number;
  failedCount: number;
}

/** Returns the lot's id for lot work, the reversed entry's id for a void, otherwise `rowId`. */
export function getAggregateId(mutation: Mutation): string {
  if (mutation.table === 'ledgerEntries') {
    return mutation.payload.reversedEntryId ?? mutation.rowId;
  }
  const {table, rowId, lotId} = mutation;
  return lotId !== null && LOT_WORK_TABLES.includes(table) ? lotId : rowId;
}

export function filterItems<Table extends OutboxTable>(
  items: OutboxItem[],
  table: Table,
) {
  return items.filter(
    (item): item is Extract<OutboxItem, {table: Table}> => item.table === table,
  );
}

export function buildEnqueueStatements(mutations: Mutation[]): SqlStatement[] {
  const createdAt = Date.now();
  const rows = mutations.map(mutation => ({
    id: generateId(),
    tableName: mutation.table,
    rowId: mutation.rowId,
    op: mutation.op,
    payload: mutation.payload,
    aggregateId: getAggregateId(mutation),
    lotId: mutation.lotId,
    customerId: mutation.customerId,
    createdAt,
  }));
  return buildReplaceStatements('outboxItems', rows);
}

function decodeItem({
  tableName,
  payload,
  isReplay,
  ...columns
}: SqlRow): OutboxItem {
  return {
    ...columns,
    table: tableName,
    payload: JSON.parse(String(payload)),
    isReplay: isReplay === 1,
  } as OutboxItem;
}

/** Returns the items that match `condition`, oldest first. A negative `limit` means all. */
export async function selectItems(
  reader: SqlReader,
  condition: string,
  parameters: ReadParameter[] = [],
  limit = -1,
): Promise<OutboxItem[]> {
  const rows = await reader.selectRows(
    `SELECT * FROM outboxItems WHERE ${condition} ORDER BY sequence LIMIT ${limit}`,
    parameters,
  );
  return rows.map(decodeItem);
}

/** Returns the unconfirmed items of `aggregateIds`. Each aggregate's items are oldest first. */
export async function selectUnconfirmedItems(
  reader: SqlReader,
  aggregateIds: string[],
): Promise<OutboxItem[]> {
  const chunks: OutboxItem[][] = [];
  // The unary plus keeps SQLite off the status index, which is the slow one in a large outbox.
  for (const {sql, parameters} of buildInStatements(
    `+${IS_UNCONFIRMED} AND aggregateId`,
    aggregateIds,
  )) {
    chunks.push(await selectItems(reader, sql, parameters));
  }
  return chunks.flat();
}

export async function selectAggregateIds(
  reader: SqlReader,
  condition: string,
): Promise<string[]> {
  const rows = await reader.selectRows<{aggregateId: string}>(
    `SELECT aggregateId FROM outboxItems WHERE ${condition}`,
  );
  return rows.map(row => row.aggregateId);
}

export async function countUnsyncedItems(
  reader: SqlReader,
): Promise<OutboxCounts> {
  const [counts] = await reader.selectRows<OutboxCounts>(
    `SELECT TOTAL(status = 'pending') AS pendingCount, TOTAL(status = 'failed') AS failedCount
     FROM outboxItems WHERE ${IS_UNSYNCED}`,
  );
  return counts ?? {pendingCount: 0, failedCount: 0};
}
