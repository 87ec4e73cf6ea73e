import {MAX_TIMESTAMP} from '../../../domain/dates';
import type {MinorUnits, Timestamp} from '../../../types/entities';
import type {SqlReader} from '../Database';
import {selectAggregateRow} from './aggregates';

export interface BalanceTotals {
  /** The sum of the positive balances. */
  outstandingMinor: MinorUnits;
  owingCustomerCount: number;
  /** The sum of the negative balances, as a positive amount. */
  creditMinor: MinorUnits;
  creditCustomerCount: number;
}

/** opening + charges + adjustments − payments = closing. Each figure is net of reversals. */
export interface PeriodBalance {
  /** Includes the opening balances that were imported during the period. */
  openingBalanceMinor: MinorUnits;
  chargesMinor: MinorUnits;
  adjustmentsMinor: MinorUnits;
  /** Positive for money received. */
  paymentsMinor: MinorUnits;
  closingBalanceMinor: MinorUnits;
}

export type PeriodMovements = Pick<
  PeriodBalance,
  'chargesMinor' | 'adjustmentsMinor' | 'paymentsMinor'
>;

/** Aggregates ledger entries into `PeriodMovements`. */
export const PERIOD_MOVEMENT_COLUMNS = `
  COALESCE(SUM(CASE WHEN kind = 'charge' AND NOT isOpeningBalance THEN amountMinor END), 0) AS chargesMinor,
  COALESCE(SUM(CASE WHEN kind = 'adjustment' AND NOT isOpeningBalance THEN amountMinor END), 0) AS adjustmentsMinor,
  COALESCE(SUM(CASE WHEN kind = 'payment' AND NOT isOpeningBalance THEN -amountMinor END), 0) AS paymentsMinor`;

const BALANCE_TOTAL_COLUMNS = `
  COALESCE(SUM(MAX(balanceMinor, 0)), 0) AS outstandingMinor,
  COALESCE(SUM(balanceMinor > 0), 0) AS owingCustomerCount,
  COALESCE(SUM(MAX(-balanceMinor, 0)), 0) AS creditMinor,
  COALESCE(SUM(balanceMinor < 0), 0) AS creditCustomerCount`;

export function calculateOpeningBalance(
  closingBalanceMinor: MinorUnits,
  {chargesMinor, adjustmentsMinor, paymentsMinor}: PeriodMovements,
): MinorUnits {
  return closingBalanceMinor - chargesMinor - adjustmentsMinor + paymentsMinor;
}

/** Sums the customer's entries dated before `endAt`, by default all of them. */
export async function getCustomerBalance(
  reader: SqlReader,
  customerId: string,
  endAt: Timestamp = MAX_TIMESTAMP,
): Promise<MinorUnits> {
  const {balanceMinor} = await selectAggregateRow<{balanceMinor: MinorUnits}>(
    reader,
    `SELECT COALESCE(SUM(amountMinor), 0) AS balanceMinor
     FROM ledgerEntries WHERE customerId = ? AND at < ?`,
    [customerId, endAt],
  );
  return balanceMinor;
}

/** Totals the balances over the entries dated before `endAt`, by default all of them. */
export async function getBalanceTotals(
  reader: SqlReader,
  endAt: Timestamp = MAX_TIMESTAMP,
): Promise<BalanceTotals> {
  const laterEntries = await reader.selectRows(
    'SELECT 1 FROM ledgerEntries WHERE at >= ? LIMIT 1',
    [endAt],
  );
  if (laterEntries.length === 0) {
    return selectAggregateRow(
      reader,
      `SELECT ${BALANCE_TOTAL_COLUMNS} FROM customerBalances`,
    );
  }
  // The OFFSET stops SQLite from inlining the subquery and summing each balance four times.
  return selectAggregateRow(
    reader,
    `SELECT ${BALANCE_TOTAL_COLUMNS} FROM (
       SELECT balanceMinor - (
         SELECT COALESCE(SUM(amountMinor), 0) FROM ledgerEntries
         WHERE customerId = customerBalances.customerId AND at >= ?) AS balanceMinor
       FROM customerBalances LIMIT -1 OFFSET 0)`,
    [endAt],
  );
}
