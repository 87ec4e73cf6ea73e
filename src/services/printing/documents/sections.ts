// The sections that several documents have in common.
import {formatLocalDateTime} from '../../../domain/dateFormatting';
import {formatAmount, formatWeight} from '../../../domain/numberFormatting';
import {formatShortPhone} from '../../../domain/phone';
import {buildUpiUri} from '../../../domain/upi';
import {i18n} from '../../../i18n';
import type {
  Customer,
  Facility,
  Grams,
  Language,
  MinorUnits,
  Timestamp,
} from '../../../types/entities';
import {
  collectBlocks,
  createCenteredText,
  createRow,
  DIVIDER,
  type Block,
  type TextStyle,
} from './blocks';

export interface DocumentOptions {
  facility: Facility;
  language: Language;
  issuedAt: Timestamp;
}

export function createDocumentContext(options: DocumentOptions) {
  return {
    ...options,
    t: i18n.getFixedT(options.language, ['printing', 'common']),
  };
}

export type DocumentContext = ReturnType<typeof createDocumentContext>;

export function buildHeader(
  {facility}: DocumentContext,
  title: string,
): Block[] {
  return [
    createCenteredText(facility.name, 'tall'),
    createCenteredText(facility.place),
    DIVIDER,
    createCenteredText(title.toUpperCase(), 'bold'),
  ];
}

/** The phone number identifies a customer whose name is printed transliterated. */
export function buildCustomerSection(
  {t}: DocumentContext,
  {name, phone}: Customer,
): Block[] {
  return collectBlocks(
    createCenteredText(name || t('common:removedCustomer'), 'tall'),
    phone !== null && createCenteredText(formatShortPhone(phone)),
    DIVIDER,
  );
}

export function buildWeightRow(
  {t}: DocumentContext,
  label: string,
  weightGrams: Grams | null,
  style: TextStyle,
): Block {
  const weight = formatWeight(weightGrams);
  return createRow(label, t('common:units.weight', {weight}), style);
}

/** States what the customer owes now and, if UPI is set up, offers a QR code for it. */
export function buildAmountDueSection(
  {facility, t}: DocumentContext,
  balanceMinor: MinorUnits,
): Block[] {
  const amount = formatAmount(Math.abs(balanceMinor), facility.currency);
  const label = t(
    balanceMinor < 0 ? 'documents.credit' : 'documents.amountDue',
  );
  const balanceRow = createRow(label, amount, 'tall');
  const upiUri = buildUpiUri(facility, balanceMinor);
  if (upiUri === null || facility.upiId === null) {
    return [balanceRow];
  }
  return [
    balanceRow,
    DIVIDER,
    createCenteredText(t('documents.payByUpi', {amount}), 'bold'),
    {kind: 'qrCode', content: upiUri},
    createCenteredText(facility.upiId),
  ];
}

export function buildFooter({
  facility,
  language,
  issuedAt,
  t,
}: DocumentContext): Block[] {
  const time = formatLocalDateTime(issuedAt, facility.timeZone, language);
  return [DIVIDER, createCenteredText(t('documents.issuedAt', {time}))];
}
