import type {Grams, MinorUnits} from '../types/entities';

/** Shown for a weight, ratio or yield that does not exist yet. */
export const MISSING_VALUE = '–';
const MINUS_SIGN = '−';

const TWO_DECIMALS = {minimumFractionDigits: 2, maximumFractionDigits: 2};
const QUANTITY_FORMAT = new Intl.NumberFormat('en-IN', {
  maximumFractionDigits: 3,
});

// Constructing an `Intl.NumberFormat` is far slower than using one.
const amountFormatCache = new Map<string, Intl.NumberFormat>();

function getAmountFormat(
  currency: string,
  style: 'currency' | 'decimal',
): Intl.NumberFormat {
  const cacheKey = `${currency}:${style}`;
  let format = amountFormatCache.get(cacheKey);
  if (!format) {
    const locale = currency === 'INR' ? 'en-IN' : 'en-US';
    format = new Intl.NumberFormat(locale, {style, currency, ...TWO_DECIMALS});
    amountFormatCache.set(cacheKey, format);
  }
  return format;
}

/** Returns "₹11,23,000.00", or "−₹50.00" for a negative amount. */
export function formatAmount(
  amountMinor: MinorUnits,
  currency: string,
): string {
  const sign = amountMinor < 0 ? MINUS_SIGN : '';
  const format = getAmountFormat(currency, 'currency');
  return sign + format.format(Math.abs(amountMinor) / 100);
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
  const sign = amountMinor < 0 ? '-' : '';
  const format = getAmountFormat(currency, 'decimal');
  return sign + format.format(Math.abs(amountMinor) / 100);
}

/** Returns "₹" for INR, or the code itself for a currency without a symbol. */
export function getCurrencySymbol(currency: string): string {
  // Hermes on iOS has no `formatToParts`.
  return formatAmount(0, currency).replace('0.00', '').trim();
}

export function formatCount(count: number): string {
  return QUANTITY_FORMAT.format(count);
}

/** Returns the options of a plural translation whose number has digit grouping. */
export function getCountOptions(count: number) {
  return {count, formattedCount: formatCount(count)};
}

/** Returns kilograms without the unit or trailing zeros: "1,180" or "52.5". */
export function formatWeight(weightGrams: Grams | null): string {
  return weightGrams === null
    ? MISSING_VALUE
    : QUANTITY_FORMAT.format(weightGrams / 1000);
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
