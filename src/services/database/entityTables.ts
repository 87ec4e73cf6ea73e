// Reads and writes whole entities in the synced tables.
import type {SyncTable} from '../../types/api';
import type {EntitiesByTable} from '../../types/entities';
import type {SqlRow, SqlStatement} from '../../types/sqlite';
import type {ReadParameter, SqlReader} from './Database';
import {buildReplaceStatements, selectRowsIn} from './statements';

const BOOLEAN_COLUMNS: Partial<Record<SyncTable, string[]>> = {
  facilities: ['staffCanTakePayments'],
  members: ['active'],
  customers: ['anonymised', 'deleted'],
  lots: ['deleted'],
  stageEvents: ['waivesCharge'],
  ledgerEntries: ['isOpeningBalance'],
  photos: ['deleted'],
};

const JSON_COLUMNS: Partial<Record<SyncTable, string[]>> = {
  facilities: ['channels', 'templates'],
  stageEvents: ['undoneEventIds'],
};

/** Converts the boolean and JSON columns of `row`. Columns that a join added pass through. */
function decodeEntity<Entity>(table: SyncTable, row: SqlRow): Entity {
  const entity: Record<string, unknown> = {...row};
  for (const column of BOOLEAN_COLUMNS[table] ?? []) {
    entity[column] = row[column] === 1;
  }
  for (const column of JSON_COLUMNS[table] ?? []) {
    entity[column] = JSON.parse(String(row[column]));
  }
  return entity as Entity;
}

/** Runs `sql`, which selects all columns of `table` and any `ExtraColumns`. */
export async function selectEntities<
  Table extends SyncTable,
  ExtraColumns = unknown,
>(
  reader: SqlReader,
  table: Table,
  sql: string,
  parameters: ReadParameter[] = [],
): Promise<(EntitiesByTable[Table] & ExtraColumns)[]> {
  const rows = await reader.selectRows(sql, parameters);
  return rows.map(row => decodeEntity(table, row));
}

/** Returns the entities whose `column` is one of `values`, deleted ones included. */
export async function findEntities<Table extends SyncTable>(
  reader: SqlReader,
  table: Table,
  column: keyof EntitiesByTable[Table] & string,
  values: string[],
): Promise<EntitiesByTable[Table][]> {
  const rows = await selectRowsIn(
    reader,
    `SELECT * FROM ${table} WHERE ${column}`,
    values,
  );
  return rows.map(row => decodeEntity(table, row));
}

export async function findEntity<Table extends SyncTable>(
  reader: SqlReader,
  table: Table,
  id: string,
): Promise<EntitiesByTable[Table] | null> {
  const [entity] = await findEntities(reader, table, 'id', [id]);
  return entity ?? null;
}

export function buildSaveStatements<Table extends SyncTable>(
  table: Table,
  entities: EntitiesByTable[Table][],
): SqlStatement[] {
  return buildReplaceStatements(table, entities);
}
