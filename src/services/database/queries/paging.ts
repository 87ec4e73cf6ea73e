import type {SyncTable} from '../../../types/api';
import type {EntitiesByTable} from '../../../types/entities';
import type {ReadParameter, SqlReader} from '../Database';
import {selectEntities} from '../entityTables';
import {createCondition, joinConditions, type SqlCondition} from './conditions';

const DEFAULT_PAGE_SIZE = 50;

/** Opaque to callers: a row offset, or the sort key of the previous page's last row. */
export type PageCursor = number | SortKey;
type SortKey = [ReadParameter, ReadParameter];

export interface PageRequest {
  /** The previous page's `nextCursor`. Null or absent for the first page. */
  cursor?: PageCursor | null;
  pageSize?: number;
}

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

interface KeysetQuery<Table, Item> {
  table: Table;
  /** The statement up to its WHERE clause. */
  selectSql: string;
  selectParameters?: ReadParameter[];
  conditions: (SqlCondition | null)[];
  /** Two expressions that together identify a row. */
  sortColumns: [string, string];
  /** Groups by `sortColumns`, for a `selectSql` with aggregates. */
  isGrouped?: boolean;
  direction: 'ASC' | 'DESC';
  getSortKey(item: Item): SortKey;
}

function createKeysetCondition(
  [firstColumn, secondColumn]: [string, string],
  [firstValue, secondValue]: SortKey,
  direction: 'ASC' | 'DESC',
): SqlCondition {
  const operator = direction === 'ASC' ? '>' : '<';
  const secondPlaceholder =
    typeof secondValue === 'number' ? 'CAST(? AS INTEGER)' : '?';
  return createCondition(
    `${firstColumn} ${operator}= ?
     AND (${firstColumn} ${operator} ? OR ${secondColumn} ${operator} ${secondPlaceholder})`,
    firstValue,
    firstValue,
    secondValue,
  );
}

/** Selects a page whose cost does not depend on how many pages precede it. */
export async function selectKeysetPage<
  Table extends SyncTable,
  Item extends EntitiesByTable[Table],
>(
  reader: SqlReader,
  query: KeysetQuery<Table, Item>,
  {cursor, pageSize = DEFAULT_PAGE_SIZE}: PageRequest,
): Promise<Page<Item>> {
  const {sortColumns, direction, selectParameters = []} = query;
  const where = joinConditions('AND', [
    // First, because SQLite seeks to the first bound that it finds for an indexed column.
    Array.isArray(cursor)
      ? createKeysetCondition(sortColumns, cursor, direction)
      : null,
    ...query.conditions,
  ]);
  const groupBy = query.isGrouped ? `GROUP BY ${sortColumns.join(', ')}` : '';
  const orderBy = sortColumns
    .map(column => `${column} ${direction}`)
    .join(', ');
  const rows = await selectEntities<Table, Item>(
    reader,
    query.table,
    `${query.selectSql} WHERE ${where.sql} ${groupBy} ORDER BY ${orderBy} LIMIT ?`,
    [...selectParameters, ...where.parameters, pageSize + 1],
  );
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor:
      lastItem && rows.length > pageSize ? query.getSortKey(lastItem) : null,
  };
}

/** Pages a query sorted by a computed value. `selectItems` binds `LIMIT ? OFFSET ?`. */
export async function selectOffsetPage<Item>(
  {cursor, pageSize = DEFAULT_PAGE_SIZE}: PageRequest,
  selectItems: (limit: number, offset: number) => Promise<Item[]>,
): Promise<Page<Item>> {
  const offset = typeof cursor === 'number' ? cursor : 0;
  const rows = await selectItems(pageSize + 1, offset);
  return {
    items: rows.slice(0, pageSize),
    nextCursor: rows.length > pageSize ? offset + pageSize : null,
  };
}
