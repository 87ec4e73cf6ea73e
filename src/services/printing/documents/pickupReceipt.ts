import {
  formatAmount,
  formatRatio,
  formatWeight,
} from '../../../domain/numberFormatting';
import {sumWeights} from '../../../domain/weights';
import type {
  Customer,
  HeldPayment,
  LedgerEntry,
  Lot,
  MinorUnits,
} from '../../../types/entities';
import {
  collectBlocks,
  createDetail,
  createRow,
  DIVIDER,
  type Block,
  type PrintDocument,
} from './blocks';
import {
  buildAmountDueSection,
  buildCustomerSection,
  buildFooter,
  buildHeader,
  buildWeightRow,
  type DocumentContext,
} from './sections';

export interface PickupReceiptData {
  customer: Customer;
  lots: Lot[];
  /** A held payment is one that awaits the owner's approval. */
  payment: LedgerEntry | HeldPayment | null;
  /** The sum of the ledger, which excludes a held payment. */
  balanceMinor: MinorUnits;
}

function buildLotBlocks(context: DocumentContext, lot: Lot): Block[] {
  const {t} = context;
  return [
    buildWeightRow(context, lot.code, lot.dryGrams, 'bold'),
    createDetail(
      t('receipt.rawWeight', {weight: formatWeight(lot.rawGrams)}),
      t('receipt.ratio', {ratio: formatRatio(lot.ratioHundredths)}),
    ),
  ];
}

function buildPaymentRow(
  {facility, t}: DocumentContext,
  payment: LedgerEntry | HeldPayment,
): Block {
  const method = t(`common:methods.${payment.method ?? 'other'}`);
  return createRow(
    t('receipt.paid', {method}),
    formatAmount(-payment.amountMinor, facility.currency),
    'bold',
  );
}

export function buildPickupReceipt(
  context: DocumentContext,
  {customer, lots, payment, balanceMinor}: PickupReceiptData,
): PrintDocument {
  const {t} = context;
  const totalDryGrams = sumWeights(lots).dryGrams;
  const isPaymentHeld = payment !== null && 'status' in payment;
  // The customer has handed over a held payment too, so the receipt must not ask for it again.
  const amountDueMinor =
    balanceMinor + (isPaymentHeld ? payment.amountMinor : 0);

  return collectBlocks(
    ...buildHeader(context, t('receipt.title')),
    ...buildCustomerSection(context, customer),
    ...lots.flatMap(lot => buildLotBlocks(context, lot)),
    buildWeightRow(context, t('receipt.totalDryWeight'), totalDryGrams, 'tall'),
    DIVIDER,
    payment !== null && buildPaymentRow(context, payment),
    isPaymentHeld && createDetail(t('receipt.awaitingApproval'), ''),
    ...buildAmountDueSection(context, amountDueMinor),
    ...buildFooter(context),
  );
}
