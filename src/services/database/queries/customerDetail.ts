import {calculateAverageRatio} from '../../../domain/weights';
import type {Customer, Grams, Lot, MinorUnits} from '../../../types/entities';
import type {SqlReader} from '../Database';
import {findEntity, selectEntities} from '../entityTables';
import {selectAggregateRow} from './aggregates';
import {listHeldPayments, type HeldPaymentListItem} from './heldPayments';

export interface CustomerDetail {
  customer: Customer;
  balanceMinor: MinorUnits;
  /** Total raw ÷ total dry over the customer's dried lots, or null without one. */
  usualRatioHundredths: number | null;
  lotCount: number;
  entryCount: number;
  /** In order of intake. */
  readyLots: Lot[];
  pendingHeldPayments: HeldPaymentListItem[];
  /** The total of `pendingHeldPayments`, as a positive amount. */
  heldMinor: MinorUnits;
}

interface LotTotals {
  lotCount: number;
  driedRawGrams: Grams;
  dryGrams: Grams;
}

/** Null if the customer does not exist or is deleted. */
export async function findCustomerDetail(
  reader: SqlReader,
  customerId: string,
): Promise<CustomerDetail | null> {
  const customer = await findEntity(reader, 'customers', customerId);
  if (!customer || customer.deleted) {
    return null;
  }
  const ledgerTotals = await selectAggregateRow<
    Pick<CustomerDetail, 'balanceMinor' | 'entryCount'>
  >(
    reader,
    `SELECT COALESCE(SUM(amountMinor), 0) AS balanceMinor, COUNT(*) AS entryCount
     FROM ledgerEntries WHERE customerId = ?`,
    [customerId],
  );
  const {lotCount, driedRawGrams, dryGrams} =
    await selectAggregateRow<LotTotals>(
      reader,
      `SELECT COUNT(*) AS lotCount,
       TOTAL(CASE WHEN stage <> 'cancelled' AND dryGrams > 0 THEN rawGrams END) AS driedRawGrams,
       TOTAL(CASE WHEN stage <> 'cancelled' THEN dryGrams END) AS dryGrams
     FROM lots WHERE customerId = ? AND deleted = 0`,
      [customerId],
    );
  const readyLots = await selectEntities(
    reader,
    'lots',
    `SELECT * FROM lots WHERE customerId = ? AND stage = 'ready' AND deleted = 0
     ORDER BY createdAt`,
    [customerId],
  );
  const pendingHeldPayments = await listHeldPayments(
    reader,
    'pending',
    customerId,
  );
  return {
    customer,
    ...ledgerTotals,
    usualRatioHundredths: calculateAverageRatio(driedRawGrams, dryGrams),
    lotCount,
    readyLots,
    pendingHeldPayments,
    heldMinor: pendingHeldPayments.reduce(
      (sum, payment) => sum - payment.amountMinor,
      0,
    ),
  };
}
