import {MAX_TIMESTAMP} from '../../../domain/dates';
import type {Customer, MinorUnits, Timestamp} from '../../../types/entities';
import type {SqlReader} from '../Database';
import {selectEntities} from '../entityTables';
import {createCondition, joinConditions, type SqlCondition} from './conditions';
import {type Page, type PageRequest, selectOffsetPage} from './paging';
import {createNameCondition, createPhoneCondition} from './search';

export type CustomerSortOrder = 'name' | 'amount' | 'oldestDebt';

export interface CustomerFilter {
  /** Matches the name or the phone number. */
  searchText?: string;
  sortOrder?: CustomerSortOrder;
}

export interface CustomerListItem extends Customer {
  balanceMinor: MinorUnits;
  /** Only in the `oldestDebt` order. Null for a customer who owes nothing. */
  oldestDebtAt?: Timestamp | null;
}

export interface CustomerPickerItem extends Customer {
  /** Null for a customer without lots. */
  lastLotAt: Timestamp | null;
}

const BALANCE = `COALESCE(
  (SELECT balanceMinor FROM customerBalances WHERE customerId = customers.id), 0)`;
const NAME_ORDER = "name = '', name COLLATE NOCASE, customers.id";

// Payments settle the oldest debts first, so the unpaid debts are the newest ones that add up
// to the balance. Each step of the recursion moves one debt back, until `uncoveredMinor` is
// used up or no debt is left. A reversed entry and its reversal are not debts.
const PREVIOUS_DEBT = `
  SELECT customerRowId, walk.customerId, balanceMinor, COALESCE(uncoveredMinor - amountMinor, 0),
    COALESCE(at, debtAt), amountMinor, debt.rowid
  FROM walk LEFT JOIN ledgerEntries debt ON debt.rowid = (
    SELECT rowid FROM ledgerEntries entry
    WHERE customerId = walk.customerId AND amountMinor > 0 AND at <= debtAt
      AND (at < debtAt OR amountMinor < debtMinor OR (amountMinor = debtMinor AND rowid < debtRowId))
      AND reversedEntryId IS NULL
      AND NOT EXISTS (SELECT 1 FROM ledgerEntries WHERE reversedEntryId = entry.id)
    ORDER BY at DESC, amountMinor DESC, rowid DESC LIMIT 1)
  WHERE uncoveredMinor > 0`;

function buildListSql(sortOrder: CustomerSortOrder, whereSql: string): string {
  switch (sortOrder) {
    case 'name':
      return `
        SELECT *, ${BALANCE} AS balanceMinor FROM customers WHERE rowid IN (
          SELECT rowid FROM customers WHERE ${whereSql} ORDER BY ${NAME_ORDER} LIMIT ? OFFSET ?)
        ORDER BY ${NAME_ORDER}`;
    case 'amount':
      return `
        SELECT *, ${BALANCE} AS balanceMinor FROM customers WHERE ${whereSql}
        ORDER BY balanceMinor DESC, ${NAME_ORDER} LIMIT ? OFFSET ?`;
    case 'oldestDebt':
      return `
        WITH RECURSIVE walk (
          customerRowId, customerId, balanceMinor, uncoveredMinor, debtAt, debtMinor, debtRowId) AS (
          SELECT customerRowId, id, balanceMinor, balanceMinor, ${MAX_TIMESTAMP}, 0, 0 FROM (
            SELECT rowid AS customerRowId, id, ${BALANCE} AS balanceMinor
            FROM customers WHERE ${whereSql} GROUP BY rowid)
          UNION ALL ${PREVIOUS_DEBT})
        SELECT customers.*, balanceMinor, NULLIF(debtAt, ${MAX_TIMESTAMP}) AS oldestDebtAt
        FROM walk JOIN customers ON customers.rowid = customerRowId WHERE uncoveredMinor <= 0
        ORDER BY debtAt, ${NAME_ORDER} LIMIT ? OFFSET ?`;
  }
}

function createListCondition(searchText: string): SqlCondition {
  return joinConditions('AND', [
    createCondition('customers.deleted = 0'),
    searchText.trim()
      ? joinConditions('OR', [
          createNameCondition(searchText),
          createPhoneCondition(searchText),
        ])
      : null,
  ]);
}

export function listCustomers(
  reader: SqlReader,
  {searchText = '', sortOrder = 'name'}: CustomerFilter = {},
  pageRequest: PageRequest = {},
): Promise<Page<CustomerListItem>> {
  const where = createListCondition(searchText);
  return selectOffsetPage(pageRequest, (limit, offset) =>
    selectEntities<'customers', CustomerListItem>(
      reader,
      'customers',
      buildListSql(sortOrder, where.sql),
      [...where.parameters, limit, offset],
    ),
  );
}

/** Lists the customers who can bring a lot, those with the most recent intake first. */
export function listPickerCustomers(
  reader: SqlReader,
  searchText = '',
  pageRequest: PageRequest = {},
): Promise<Page<CustomerPickerItem>> {
  const where = createListCondition(searchText);
  return selectOffsetPage(pageRequest, (limit, offset) =>
    selectEntities<'customers', CustomerPickerItem>(
      reader,
      'customers',
      `SELECT *, (SELECT createdAt FROM lots WHERE customerId = customers.id AND deleted = 0
                  ORDER BY createdAt DESC LIMIT 1) AS lastLotAt
       FROM customers WHERE ${where.sql} AND name <> ''
       ORDER BY lastLotAt DESC, ${NAME_ORDER} LIMIT ? OFFSET ?`,
      [...where.parameters, limit, offset],
    ),
  );
}

/** Lists the customers, other than `excludedCustomerId`, who have the E.164 `phone`. */
export function listCustomersWithPhone(
  reader: SqlReader,
  phone: string,
  excludedCustomerId = '',
): Promise<Customer[]> {
  return selectEntities(
    reader,
    'customers',
    `SELECT * FROM customers WHERE phone = ? AND id <> ? AND deleted = 0 ORDER BY ${NAME_ORDER}`,
    [phone, excludedCustomerId],
  );
}

export async function hasCustomers(reader: SqlReader): Promise<boolean> {
  const rows = await reader.selectRows(
    'SELECT 1 FROM customers WHERE deleted = 0 LIMIT 1',
  );
  return rows.length > 0;
}
