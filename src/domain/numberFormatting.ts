import type {Grams, MinorUnits} from '../types/entities';
import {encodeAmount} from './decimal';

/** Shown for a weight, ratio or yield that does not exist yet. */
export const MISSING_VALUE = '–';
const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00a0';

// Hermes passes each `Intl` call to the operating system, where it is slow and its spacing
// differs between versions. Digits are therefore grouped here.
const THOUSANDS_GROUP_END = /\d(?=(?:\d{3})+$)/g;
const INDIAN_GROUP_END = /\d(?=(?:\d{2})*\d{3}$)/g;

const symbolsByCurrency = new Map<string, string>();

function groupDigits(numberText: string, groupEnd: RegExp): string {
  return numberText.replace(/\d+/, integerPart =>
    integerPart.replace(groupEnd, '$&,'),
  );
}

/** Returns "₹11,23,000.00", or "−₹50.00" for a negative amount. */
export function formatAmount(
  amountMinor: MinorUnits,
  currency: string,
): string {
  const sign = amountMinor < 0 ? MINUS_SIGN : '';
  const symbol = getCurrencySymbol(currency);
  const separator = /[A-Z]$/.test(symbol) ? NO_BREAK_SPACE : '';
  const digits = formatPlainAmount(Math.abs(amountMinor), currency);
  return sign + symbol + separator + digits;
}

/** Returns "+₹1,000.00" or "−₹600.00". Zero has no sign. */
export function formatSignedAmount(
  amountMinor: MinorUnits,
  currency: string,
): string {
  return (amountMinor > 0 ? '+' : '') + formatAmount(amountMinor, currency);
}

/** Returns ASCII without a currency symbol: "11,23,000.00" or "-50.00". */
export function formatPlainAmount(
  amountMinor: MinorUnits,
  currency: string,
): string {
  return groupDigits(
    encodeAmount(amountMinor),
    currency === 'INR' ? INDIAN_GROUP_END : THOUSANDS_GROUP_END,
  );
}

/** Returns "₹" for INR, or the code itself for a currency without a symbol. */
export function getCurrencySymbol(currency: string): string {
  let symbol = symbolsByCurrency.get(currency);
  if (symbol === undefined) {
    // Hermes on iOS has no `formatToParts`.
    symbol = new Intl.NumberFormat('en-US', {style: 'currency', currency})
      .format(0)
      .replace(/\s*0[.0]*$/, '');
    symbolsByCurrency.set(currency, symbol);
  }
  return symbol;
}

export function formatCount(count: number): string {
  return groupDigits(String(count), INDIAN_GROUP_END);
}

/** Returns the options of a plural translation whose number has digit grouping. */
export function getCountOptions(count: number) {
  return {count, formattedCount: formatCount(count)};
}

/** Returns kilograms without the unit or trailing zeros: "1,180" or "52.5". */
export function formatWeight(weightGrams: Grams | null): string {
  return weightGrams === null
    ? MISSING_VALUE
    : groupDigits(formatPlainWeight(weightGrams), INDIAN_GROUP_END);
}

/** Returns kilograms without grouping, as `parseWeight` reads them back: "1180". */
export function formatPlainWeight(weightGrams: Grams): string {
  return String(weightGrams / 1000);
}

export function formatRatio(ratioHundredths: number | null): string {
  return ratioHundredths === null
    ? MISSING_VALUE
    : (ratioHundredths / 100).toFixed(2);
}

export function formatYieldPercent(yieldPercent: number | null): string {
  return yieldPercent === null ? MISSING_VALUE : `${yieldPercent.toFixed(1)}%`;
}
