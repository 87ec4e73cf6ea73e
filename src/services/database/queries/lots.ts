import {ACTIVE_STAGES} from '../../../domain/stages';
import type {Lot, Stage, Timestamp} from '../../../types/entities';
import type {SqlReader} from '../Database';
import {selectEntities} from '../entityTables';
import {buildInStatements, createPlaceholders} from '../statements';
import {selectAggregateRow} from './aggregates';
import {createCondition, joinConditions, type SqlCondition} from './conditions';
import {CUSTOMER_NAME_COLUMN} from './nameColumns';
import {type Page, type PageRequest, selectKeysetPage} from './paging';
import {createLotCodeCondition, createNameCondition} from './search';

const SIMILAR_LOT_WINDOW_MS = 10 * 60_000;
/** Up to this many matching customers, sorting their lots is faster than scanning all lots. */
const MAX_CUSTOMER_LOOKUP_COUNT = 20;

export interface LotListItem extends Lot {
  /** Empty if the customer is anonymised or has not been synced yet. */
  customerName: string;
  /** The lot's newest notification log has failed, other than by being cancelled. */
  isUndelivered: boolean;
}

export interface LotFilter {
  stage?: Stage | null;
  customerId?: string;
  /** Matches the code, the alternate code or the customer's name. */
  searchText?: string;
}

type LotListRow = Omit<LotListItem, 'isUndelivered'> & {
  isUndelivered: number | null;
};

const SELECT_LOT_LIST_ROWS = `
  SELECT lots.*,
    ${CUSTOMER_NAME_COLUMN},
    (SELECT status = 'failed' AND error IS NOT 'cancelled'
     FROM notificationLogs WHERE lotId = lots.id
     ORDER BY messageSequence DESC, deliveryIndex DESC LIMIT 1) AS isUndelivered
  FROM lots`;

function decodeLotListItem(row: LotListRow): LotListItem {
  return {...row, isUndelivered: row.isUndelivered === 1};
}

async function createSearchCondition(
  reader: SqlReader,
  searchText: string,
): Promise<SqlCondition> {
  const {sql: nameSql, parameters} = createNameCondition(searchText);
  const customerIdsSql = `SELECT id FROM customers WHERE ${nameSql}`;
  const codeCondition = createLotCodeCondition(searchText);
  if (!codeCondition) {
    const customers = await reader.selectRows<{id: string}>(
      `${customerIdsSql} LIMIT ${MAX_CUSTOMER_LOOKUP_COUNT + 1}`,
      parameters,
    );
    if (customers.length <= MAX_CUSTOMER_LOOKUP_COUNT) {
      return createCondition(
        `lots.customerId IN ${createPlaceholders(customers.length)}`,
        ...customers.map(customer => customer.id),
      );
    }
  }
  return joinConditions('OR', [
    codeCondition,
    // The unary plus makes SQLite walk `lotsByUpdate` and stop at a full page.
    createCondition(`+lots.customerId IN (${customerIdsSql})`, ...parameters),
  ]);
}

/** Lists lots, most recently updated first. */
export async function listLots(
  reader: SqlReader,
  {stage, customerId, searchText}: LotFilter = {},
  pageRequest: PageRequest = {},
): Promise<Page<LotListItem>> {
  const page = await selectKeysetPage<'lots', LotListRow>(
    reader,
    {
      table: 'lots',
      selectSql: SELECT_LOT_LIST_ROWS,
      conditions: [
        createCondition('lots.deleted = 0'),
        stage ? createCondition('lots.stage = ?', stage) : null,
        customerId ? createCondition('lots.customerId = ?', customerId) : null,
        searchText?.trim()
          ? await createSearchCondition(reader, searchText)
          : null,
      ],
      sortColumns: ['lots.updatedAt', 'lots.code'],
      direction: 'DESC',
      getSortKey: lot => [lot.updatedAt, lot.code],
    },
    pageRequest,
  );
  return {...page, items: page.items.map(decodeLotListItem)};
}

/** Lists those of `lotIds` that still exist, in order of intake. */
export async function listLotsByIds(
  reader: SqlReader,
  lotIds: string[],
): Promise<LotListItem[]> {
  const statements = buildInStatements(
    `${SELECT_LOT_LIST_ROWS} WHERE deleted = 0 AND id`,
    lotIds,
  );
  const rows: LotListRow[] = [];
  for (const {sql, parameters} of statements) {
    rows.push(
      ...(await selectEntities<'lots', LotListRow>(
        reader,
        'lots',
        sql,
        parameters,
      )),
    );
  }
  return rows
    .map(decodeLotListItem)
    .sort((left, right) => left.createdAt - right.createdAt);
}

export async function hasAnyLot(reader: SqlReader): Promise<boolean> {
  const rows = await reader.selectRows(
    'SELECT 1 FROM lots WHERE deleted = 0 LIMIT 1',
  );
  return rows.length > 0;
}

/** Counts only `ACTIVE_STAGES`, because the other stages grow without bound. */
export function countActiveLots(
  reader: SqlReader,
): Promise<Partial<Record<Stage, number>>> {
  const columns = ACTIVE_STAGES.map(
    stage =>
      `(SELECT COUNT(*) FROM lots WHERE stage = '${stage}' AND deleted = 0) AS ${stage}`,
  );
  return selectAggregateRow(reader, `SELECT ${columns.join(', ')}`);
}

/** Finds another lot of the same customer and raw weight from the ten minutes before `now`. */
export async function findSimilarLot(
  reader: SqlReader,
  {id, customerId, rawGrams}: Pick<Lot, 'id' | 'customerId' | 'rawGrams'>,
  now: Timestamp,
): Promise<Lot | null> {
  const [lot] = await selectEntities(
    reader,
    'lots',
    `SELECT * FROM lots
     WHERE customerId = ? AND createdAt >= ? AND rawGrams = ? AND id <> ?
       AND deleted = 0 AND stage <> 'cancelled'
     ORDER BY createdAt DESC LIMIT 1`,
    [customerId, now - SIMILAR_LOT_WINDOW_MS, rawGrams, id],
  );
  return lot ?? null;
}
