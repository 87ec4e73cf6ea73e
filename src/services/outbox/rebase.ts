// The synced tables hold the server's rows with the unconfirmed outbox items applied on top.
// Every change to either goes through `rebaseAggregates`, which keeps that true.
import type {SyncTable} from '../../types/api';
import type {SqlStatement} from '../../types/sqlite';
import {groupBy} from '../../utils/collections';
import type {Transaction} from '../database/Database';
import {buildSaveStatements} from '../database/entityTables';
import {
  buildInStatements,
  buildReplaceStatements,
  selectRowsIn,
} from '../database/statements';
import {selectUnconfirmedItems} from './outboxTable';
import type {LocalChange} from './projection/localChange';
import {projectLots} from './projection/projectLots';
import {projectRows} from './projection/projectRows';

interface StoredServerRow {
  aggregateId: string;
  tableName: SyncTable;
  rowId: string;
  /** The entity as JSON; null if the server has not sent the row. */
  entity: string | null;
}

async function restoreServerRows(
  transaction: Transaction,
  aggregateIds: string[],
): Promise<void> {
  const serverRows = await selectRowsIn<StoredServerRow>(
    transaction,
    'SELECT * FROM serverRows WHERE aggregateId',
    aggregateIds,
  );
  for (const [table, rows] of groupBy(serverRows, row => row.tableName)) {
    const localRowIds = rows
      .filter(row => row.entity === null)
      .map(row => row.rowId);
    const entities = rows.flatMap(row =>
      row.entity === null ? [] : JSON.parse(row.entity),
    );
    await transaction.executeStatements([
      ...buildInStatements(`DELETE FROM ${table} WHERE id`, localRowIds),
      ...buildSaveStatements(table, entities),
    ]);
  }
  await transaction.executeStatements(
    buildInStatements(
      'DELETE FROM serverRows WHERE aggregateId',
      serverRows.map(row => row.aggregateId),
    ),
  );
}

async function saveLocalChanges(
  transaction: Transaction,
  changes: LocalChange[],
): Promise<void> {
  const serverRows = changes.map(
    ({aggregateId, table, entity, serverEntity}): StoredServerRow => ({
      aggregateId,
      tableName: table,
      rowId: entity.id,
      entity: serverEntity ? JSON.stringify(serverEntity) : null,
    }),
  );
  await transaction.executeStatements(
    buildReplaceStatements('serverRows', serverRows),
  );
  for (const [table, tableChanges] of groupBy(
    changes,
    change => change.table,
  )) {
    await transaction.executeStatements(
      buildSaveStatements(
        table,
        tableChanges.map(change => change.entity),
      ),
    );
  }
}

/**
 * Takes the local effects off `aggregateIds`, runs `statements`, which change their server rows
 * or their outbox items, and applies the items that are still unconfirmed again.
 */
export async function rebaseAggregates(
  transaction: Transaction,
  memberId: string,
  aggregateIds: string[],
  statements: SqlStatement[],
): Promise<void> {
  await restoreServerRows(transaction, aggregateIds);
  await transaction.executeStatements(statements);
  const items = await selectUnconfirmedItems(transaction, aggregateIds);
  await saveLocalChanges(
    transaction,
    await projectRows(transaction, items, memberId),
  );
  // Lots come second, because their predicted messages depend on the projected customers.
  await saveLocalChanges(
    transaction,
    await projectLots(transaction, items, memberId),
  );
}
