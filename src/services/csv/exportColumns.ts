// Each function maps a row to its cells, in column order. The keys name the headings' translations.
import {formatLocalTime} from '../../domain/dateFormatting';
import {getLocalDate} from '../../domain/dates';
import {encodeAmount} from '../../domain/decimal';
import {formatPlainWeight, formatRatio} from '../../domain/numberFormatting';
import {formatShortPhone} from '../../domain/phone';
import {calculateYieldPercent} from '../../domain/weights';
import {i18n} from '../../i18n';
import type {csv} from '../../i18n/locales/en/csv';
import type {Facility, Language, Timestamp} from '../../types/entities';
import {mapOptional} from '../../utils/objects';
import type {
  BalanceExportRow,
  LedgerExportRow,
  LotExportRow,
} from '../database/queries/exports';
import {getEntryDetail, getEntryTitle} from '../entryDescription';
import type {CsvCell} from './csvText';

export type ExportColumn = keyof typeof csv.columns;
export type ExportRecord = Partial<Record<ExportColumn, CsvCell>>;

export interface ExportLocale extends Pick<Facility, 'currency' | 'timeZone'> {
  language: Language;
}

function getTimeCells(at: Timestamp, {timeZone}: ExportLocale): ExportRecord {
  return {
    date: getLocalDate(at, timeZone),
    time: formatLocalTime(at, timeZone),
  };
}

function getCustomerCells(
  name: string,
  phone: string | null,
  {language}: ExportLocale,
): ExportRecord {
  return {
    customer: name || i18n.getFixedT(language)('removedCustomer'),
    // The space in a formatted number keeps Excel from showing it as 9.19E+11.
    phone: mapOptional(phone, formatShortPhone),
  };
}

export function createLotRecord(
  lot: LotExportRow,
  locale: ExportLocale,
): ExportRecord {
  return {
    lot: lot.code,
    ...getTimeCells(lot.createdAt, locale),
    ...getCustomerCells(lot.customerName, lot.customerPhone, locale),
    stage: i18n.getFixedT(locale.language)(`stages.${lot.stage}`),
    bagCount: lot.bagCount,
    rawKg: formatPlainWeight(lot.rawGrams),
    dryKg: mapOptional(lot.dryGrams, formatPlainWeight),
    ratio: mapOptional(lot.ratioHundredths, formatRatio),
    yieldPercent: calculateYieldPercent(lot.rawGrams, lot.dryGrams),
    charge: encodeAmount(lot.chargeMinor),
    note: lot.gradeNote,
  };
}

export function createLedgerRecord(
  entry: LedgerExportRow,
  locale: ExportLocale,
): ExportRecord {
  const {language, currency} = locale;
  const t = i18n.getFixedT(language, ['csv', 'common']);
  const kind = entry.isOpeningBalance ? 'openingBalance' : entry.kind;
  return {
    ...getTimeCells(entry.at, locale),
    ...getCustomerCells(entry.customerName, entry.customerPhone, locale),
    kind: t(`entryKinds.${kind}`),
    amount: encodeAmount(entry.amountMinor),
    method: entry.method && t(`common:methods.${entry.method}`),
    lot: entry.lotCode,
    description: getEntryTitle(entry, language),
    detail: getEntryDetail(entry, currency, language),
    note: entry.note,
    member: entry.memberName,
  };
}

export function createBalanceRecord(
  customer: BalanceExportRow,
  locale: ExportLocale,
): ExportRecord {
  return {
    ...getCustomerCells(customer.name, customer.phone, locale),
    openingBalance: encodeAmount(customer.openingBalanceMinor),
    charges: encodeAmount(customer.chargesMinor),
    adjustments: encodeAmount(customer.adjustmentsMinor),
    payments: encodeAmount(customer.paymentsMinor),
    closingBalance: encodeAmount(customer.closingBalanceMinor),
  };
}
