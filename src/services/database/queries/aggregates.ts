import type {ReadParameter, SqlReader} from '../Database';

/** Runs an aggregate query without GROUP BY, which always returns one row. */
export async function selectAggregateRow<Row>(
  reader: SqlReader,
  sql: string,
  parameters: ReadParameter[] = [],
): Promise<Row> {
  const [row] = await reader.selectRows<Row>(sql, parameters);
  if (!row) {
    throw new Error(`Aggregate query returned no row: ${sql}`);
  }
  return row;
}
