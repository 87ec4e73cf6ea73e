import {getTimestampRange, type TimestampRange} from '../../../domain/dates';
import type {
  DateRange,
  MinorUnits,
  PaymentMethod,
} from '../../../types/entities';
import type {SqlReader} from '../Database';
import {selectAggregateRow} from './aggregates';
import {
  type BalanceTotals,
  calculateOpeningBalance,
  getBalanceTotals,
  PERIOD_MOVEMENT_COLUMNS,
  type PeriodBalance,
  type PeriodMovements,
} from './balances';
import {getLotReport, type LotReport} from './lotReport';
import {MEMBER_NAME_COLUMN} from './nameColumns';

export interface MethodPaymentTotal {
  method: PaymentMethod;
  paymentsMinor: MinorUnits;
}

export interface MemberPaymentTotal {
  memberId: string;
  memberName: string | null;
  paymentsMinor: MinorUnits;
}

/** The `BalanceTotals` are those at the end of `range`. */
export interface Report extends LotReport, PeriodBalance, BalanceTotals {
  range: DateRange;
  /** Largest first, as is `paymentsByMember`. */
  paymentsByMethod: MethodPaymentTotal[];
  paymentsByMember: MemberPaymentTotal[];
}

/** A void is deducted from the method and the member of the payment that it reverses. */
function listPaymentSubtotals(
  reader: SqlReader,
  {startAt, endAt}: TimestampRange,
): Promise<(MethodPaymentTotal & MemberPaymentTotal)[]> {
  return reader.selectRows(
    `SELECT method, byMemberId AS memberId, ${MEMBER_NAME_COLUMN}, -SUM(amountMinor) AS paymentsMinor
     FROM (
       SELECT entry.amountMinor AS amountMinor,
         COALESCE(voided.method, entry.method, 'other') AS method,
         COALESCE(voided.byMemberId, entry.byMemberId) AS byMemberId
       FROM ledgerEntries entry LEFT JOIN ledgerEntries voided ON voided.id = entry.reversedEntryId
       WHERE entry.at >= ? AND entry.at < ? AND entry.kind = 'payment' AND NOT entry.isOpeningBalance)
     GROUP BY method, byMemberId`,
    [startAt, endAt],
  );
}

/** Adds up the `subtotals` that share a `key`. Returns the non-zero sums, largest first. */
function mergeSubtotals<Total extends {paymentsMinor: MinorUnits}>(
  subtotals: Total[],
  key: keyof Total,
): Total[] {
  const totals = new Map<unknown, Total>();
  for (const subtotal of subtotals) {
    const previousMinor = totals.get(subtotal[key])?.paymentsMinor ?? 0;
    totals.set(subtotal[key], {
      ...subtotal,
      paymentsMinor: previousMinor + subtotal.paymentsMinor,
    });
  }
  return [...totals.values()]
    .filter(total => total.paymentsMinor !== 0)
    .sort((left, right) => right.paymentsMinor - left.paymentsMinor);
}

export async function getReport(
  reader: SqlReader,
  range: DateRange,
  timeZone: string,
): Promise<Report> {
  const timestampRange = getTimestampRange(range, timeZone);
  const movements = await selectAggregateRow<PeriodMovements>(
    reader,
    `SELECT ${PERIOD_MOVEMENT_COLUMNS} FROM ledgerEntries WHERE at >= ? AND at < ?`,
    [timestampRange.startAt, timestampRange.endAt],
  );
  const totals = await getBalanceTotals(reader, timestampRange.endAt);
  const closingBalanceMinor = totals.outstandingMinor - totals.creditMinor;
  const payments = await listPaymentSubtotals(reader, timestampRange);
  return {
    range,
    ...(await getLotReport(reader, range, timeZone)),
    ...movements,
    ...totals,
    openingBalanceMinor: calculateOpeningBalance(
      closingBalanceMinor,
      movements,
    ),
    closingBalanceMinor,
    paymentsByMethod: mergeSubtotals(
      payments.map(({method, paymentsMinor}) => ({method, paymentsMinor})),
      'method',
    ),
    paymentsByMember: mergeSubtotals(
      payments.map(({memberId, memberName, paymentsMinor}) => ({
        memberId,
        memberName,
        paymentsMinor,
      })),
      'memberId',
    ),
  };
}
