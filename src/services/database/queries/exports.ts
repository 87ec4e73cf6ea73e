// Paged readers for the CSV files.
import {getTimestampRange} from '../../../domain/dates';
import type {
  Customer,
  DateRange,
  LedgerEntry,
  Lot,
} from '../../../types/entities';
import type {SqlReader} from '../Database';
import {
  calculateOpeningBalance,
  PERIOD_MOVEMENT_COLUMNS,
  type PeriodBalance,
} from './balances';
import {createCondition, createRangeCondition} from './conditions';
import {LEDGER_SORT_SEQUENCE} from './ledger';
import {CUSTOMER_NAME_COLUMN, MEMBER_NAME_COLUMN} from './nameColumns';
import {type Page, type PageRequest, selectKeysetPage} from './paging';

interface CustomerColumns {
  customerName: string;
  customerPhone: string | null;
}

export type LotExportRow = Lot & CustomerColumns;
export type LedgerExportRow = LedgerEntry &
  CustomerColumns & {memberName: string | null; sortSequence: number};
export type BalanceExportRow = Customer & PeriodBalance;

const CUSTOMER_COLUMNS = `${CUSTOMER_NAME_COLUMN},
  (SELECT phone FROM customers WHERE id = customerId) AS customerPhone`;

/** Lists the lots received in `range`, oldest first. */
export function listLotExportRows(
  reader: SqlReader,
  range: DateRange,
  timeZone: string,
  pageRequest: PageRequest = {},
): Promise<Page<LotExportRow>> {
  return selectKeysetPage<'lots', LotExportRow>(
    reader,
    {
      table: 'lots',
      selectSql: `SELECT *, ${CUSTOMER_COLUMNS} FROM lots`,
      conditions: [
        createCondition('deleted = 0'),
        createRangeCondition('createdAt', getTimestampRange(range, timeZone)),
      ],
      sortColumns: ['createdAt', 'id'],
      direction: 'ASC',
      getSortKey: lot => [lot.createdAt, lot.id],
    },
    pageRequest,
  );
}

/** Lists all customers' entries in `range`, oldest first. */
export function listLedgerExportRows(
  reader: SqlReader,
  range: DateRange,
  timeZone: string,
  pageRequest: PageRequest = {},
): Promise<Page<LedgerExportRow>> {
  return selectKeysetPage<'ledgerEntries', LedgerExportRow>(
    reader,
    {
      table: 'ledgerEntries',
      selectSql: `SELECT *, ${CUSTOMER_COLUMNS}, ${MEMBER_NAME_COLUMN},
        ${LEDGER_SORT_SEQUENCE} AS sortSequence FROM ledgerEntries`,
      conditions: [
        createRangeCondition('at', getTimestampRange(range, timeZone)),
      ],
      sortColumns: ['at', LEDGER_SORT_SEQUENCE],
      direction: 'ASC',
      getSortKey: entry => [entry.at, entry.sortSequence],
    },
    pageRequest,
  );
}

/** Lists every customer, by name, with their figures for `range`. */
export async function listBalanceExportRows(
  reader: SqlReader,
  range: DateRange,
  timeZone: string,
  pageRequest: PageRequest = {},
): Promise<Page<BalanceExportRow>> {
  const {startAt, endAt} = getTimestampRange(range, timeZone);
  const page = await selectKeysetPage<
    'customers',
    Omit<BalanceExportRow, 'openingBalanceMinor'>
  >(
    reader,
    {
      table: 'customers',
      selectSql: `
        SELECT customers.*, ${PERIOD_MOVEMENT_COLUMNS},
          (SELECT COALESCE(SUM(amountMinor), 0) FROM ledgerEntries
           WHERE customerId = customers.id AND at < ?) AS closingBalanceMinor
        FROM customers LEFT JOIN ledgerEntries ON customerId = customers.id AND at >= ? AND at < ?`,
      selectParameters: [endAt, startAt, endAt],
      conditions: [createCondition('deleted = 0')],
      sortColumns: ['name COLLATE NOCASE', 'customers.id'],
      isGrouped: true,
      direction: 'ASC',
      getSortKey: customer => [customer.name, customer.id],
    },
    pageRequest,
  );
  const items = page.items.map(row => ({
    ...row,
    openingBalanceMinor: calculateOpeningBalance(row.closingBalanceMinor, row),
  }));
  return {...page, items};
}
