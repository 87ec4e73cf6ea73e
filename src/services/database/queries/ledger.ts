import {getTimestampRange} from '../../../domain/dates';
import type {
  DateRange,
  LedgerEntry,
  MinorUnits,
  Timestamp,
} from '../../../types/entities';
import type {SqlReader} from '../Database';
import {selectEntities} from '../entityTables';
import {selectAggregateRow} from './aggregates';
import {getCustomerBalance} from './balances';
import {createCondition} from './conditions';
import {MEMBER_NAME_COLUMN} from './nameColumns';
import {type Page, type PageRequest, selectKeysetPage} from './paging';

export interface LedgerLine extends LedgerEntry {
  /** The customer's balance after this entry. */
  balanceMinor: MinorUnits;
  memberName: string | null;
  isReversed: boolean;
}

export interface Statement {
  range: DateRange;
  /** The balance brought forward from before `range`. */
  openingBalanceMinor: MinorUnits;
  /** Oldest first. */
  lines: LedgerLine[];
  closingBalanceMinor: MinorUnits;
}

interface LedgerRow extends LedgerEntry {
  sortSequence: number;
  memberName: string | null;
  isReversed: number;
}

/** Orders entries of the same time: by change sequence, then unsynced ones as they were saved. */
export const LEDGER_SORT_SEQUENCE =
  'COALESCE(changeSequence, 1000000000000 + rowid)';

const SELECT_LEDGER_ROWS = `
  SELECT *, ${LEDGER_SORT_SEQUENCE} AS sortSequence, ${MEMBER_NAME_COLUMN},
    EXISTS (SELECT 1 FROM ledgerEntries WHERE reversedEntryId = entry.id) AS isReversed
  FROM ledgerEntries entry`;

/** Adds the running balance to `rows`, which are oldest first. */
function buildLedgerLines(
  rows: LedgerRow[],
  openingBalanceMinor: MinorUnits,
): LedgerLine[] {
  let balanceMinor = openingBalanceMinor;
  return rows.map(row => {
    balanceMinor += row.amountMinor;
    return {...row, isReversed: row.isReversed === 1, balanceMinor};
  });
}

async function getBalanceBeforeRow(
  reader: SqlReader,
  row: LedgerRow,
): Promise<MinorUnits> {
  const {balanceMinor} = await selectAggregateRow<{balanceMinor: MinorUnits}>(
    reader,
    `SELECT COALESCE(SUM(amountMinor), 0) AS balanceMinor FROM ledgerEntries
     WHERE customerId = ? AND at <= ?
       AND (at < ? OR ${LEDGER_SORT_SEQUENCE} < CAST(? AS INTEGER))`,
    [row.customerId, row.at, row.at, row.sortSequence],
  );
  return balanceMinor;
}

/** Lists the customer's ledger, newest first. */
export async function listLedgerLines(
  reader: SqlReader,
  customerId: string,
  pageRequest: PageRequest = {},
): Promise<Page<LedgerLine>> {
  const {items, nextCursor} = await selectKeysetPage<
    'ledgerEntries',
    LedgerRow
  >(
    reader,
    {
      table: 'ledgerEntries',
      selectSql: SELECT_LEDGER_ROWS,
      conditions: [createCondition('customerId = ?', customerId)],
      sortColumns: ['at', LEDGER_SORT_SEQUENCE],
      direction: 'DESC',
      getSortKey: row => [row.at, row.sortSequence],
    },
    pageRequest,
  );
  const ascendingRows = items.reverse();
  const [oldestRow] = ascendingRows;
  const openingBalanceMinor = oldestRow
    ? await getBalanceBeforeRow(reader, oldestRow)
    : 0;
  return {
    items: buildLedgerLines(ascendingRows, openingBalanceMinor).reverse(),
    nextCursor,
  };
}

export async function getStatement(
  reader: SqlReader,
  customerId: string,
  range: DateRange,
  timeZone: string,
): Promise<Statement> {
  const {startAt, endAt} = getTimestampRange(range, timeZone);
  const openingBalanceMinor = await getCustomerBalance(
    reader,
    customerId,
    startAt,
  );
  const rows = await selectEntities<'ledgerEntries', LedgerRow>(
    reader,
    'ledgerEntries',
    `${SELECT_LEDGER_ROWS} WHERE customerId = ? AND at >= ? AND at < ? ORDER BY at, sortSequence`,
    [customerId, startAt, endAt],
  );
  const lines = buildLedgerLines(rows, openingBalanceMinor);
  return {
    range,
    openingBalanceMinor,
    lines,
    closingBalanceMinor: lines.at(-1)?.balanceMinor ?? openingBalanceMinor,
  };
}

export async function findFirstEntryTime(
  reader: SqlReader,
  customerId: string,
): Promise<Timestamp | null> {
  const {at} = await selectAggregateRow<{at: Timestamp | null}>(
    reader,
    'SELECT MIN(at) AS at FROM ledgerEntries WHERE customerId = ?',
    [customerId],
  );
  return at;
}
