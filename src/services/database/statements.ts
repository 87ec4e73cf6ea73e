// Builds statements over any number of rows within the limits of Android 7's SQLite.
import type {SqlRow, SqlStatement, SqlValue} from '../../types/sqlite';
import {splitIntoChunks} from '../../utils/collections';
import type {SqlReader} from './Database';

const MAX_PARAMETER_COUNT = 999;

export function createPlaceholders(count: number): string {
  return `(${Array(count).fill('?').join(',')})`;
}

function encodeValue(value: unknown): SqlValue {
  if (
    value === null ||
    typeof value === 'string' ||
    typeof value === 'number'
  ) {
    return value;
  }
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

/** Inserts or replaces `rows`, which all have the same keys: the column names. */
export function buildReplaceStatements<Row extends object>(
  table: string,
  rows: Row[],
): SqlStatement[] {
  const [firstRow] = rows;
  if (!firstRow) {
    return [];
  }
  const columns = Object.keys(firstRow) as (keyof Row)[];
  const rowPlaceholders = createPlaceholders(columns.length);
  const chunkSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  return splitIntoChunks(rows, chunkSize).map(chunk => {
    const parameters: SqlValue[] = [];
    for (const row of chunk) {
      for (const column of columns) {
        parameters.push(encodeValue(row[column]));
      }
    }
    const values = Array(chunk.length).fill(rowPlaceholders).join(',');
    return {
      sql: `INSERT OR REPLACE INTO ${table} (${columns.join(',')}) VALUES ${values}`,
      parameters,
    };
  });
}

/** Completes `sqlPrefix`, which ends with a column name, with `IN (values)`. */
export function buildInStatements(
  sqlPrefix: string,
  values: string[],
): {sql: string; parameters: string[]}[] {
  return splitIntoChunks([...new Set(values)], MAX_PARAMETER_COUNT).map(
    chunk => ({
      sql: `${sqlPrefix} IN ${createPlaceholders(chunk.length)}`,
      parameters: chunk,
    }),
  );
}

export async function selectRowsIn<Row = SqlRow>(
  reader: SqlReader,
  sqlPrefix: string,
  values: string[],
): Promise<Row[]> {
  const chunks: Row[][] = [];
  for (const {sql, parameters} of buildInStatements(sqlPrefix, values)) {
    chunks.push(await reader.selectRows<Row>(sql, parameters));
  }
  return chunks.flat();
}
