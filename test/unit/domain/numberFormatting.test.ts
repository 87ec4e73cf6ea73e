import fc from 'fast-check';
import {MAX_AMOUNT_MINOR} from '../../../src/domain/limits';
import {
  formatAmount,
  formatPlainAmount,
  formatRatio,
  formatSignedAmount,
  formatWeight,
  formatYieldPercent,
  getCurrencySymbol,
} from '../../../src/domain/numberFormatting';
import {PROPERTY_OPTIONS} from '../../support/properties';

test.each([
  [112_300_000, 'INR', '₹11,23,000.00'],
  [112_300_000, 'USD', '$1,123,000.00'],
  [-5000, 'INR', '−₹50.00'],
  [-0, 'INR', '₹0.00'],
])('formats %d minor units of %s as %s', (amountMinor, currency, expected) => {
  expect(formatAmount(amountMinor, currency)).toBe(expected);
});

test.each([
  [100_000, '+₹1,000.00'],
  [-60_000, '−₹600.00'],
  [0, '₹0.00'],
])('signs %d minor units as %s', (amountMinor, expected) => {
  expect(formatSignedAmount(amountMinor, 'INR')).toBe(expected);
});

test.each([
  ['INR', 'en-IN'],
  ['USD', 'en-US'],
  ['LKR', 'en-US'],
])('any amount of %s is formatted as in the %s locale', (currency, locale) => {
  const reference = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
  });

  fc.assert(
    fc.property(fc.integer({min: 0, max: MAX_AMOUNT_MINOR}), amountMinor => {
      expect(formatAmount(amountMinor, currency)).toBe(
        reference.format(amountMinor / 100),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a plain amount has only ASCII characters', () => {
  expect(formatPlainAmount(-12_500_050, 'INR')).toBe('-1,25,000.50');
});

test.each([
  ['INR', '₹'],
  ['LKR', 'LKR'],
])('the symbol of %s is %s', (currency, expected) => {
  expect(getCurrencySymbol(currency)).toBe(expected);
});

test.each([
  [1_180_000, '1,180'],
  [52_500, '52.5'],
  [14, '0.014'],
  [null, '–'],
])('formats %p grams as %s', (weightGrams, expected) => {
  expect(formatWeight(weightGrams)).toBe(expected);
});

test.each([
  [490, '4.90'],
  [null, '–'],
])('formats the ratio %p as %s', (ratioHundredths, expected) => {
  expect(formatRatio(ratioHundredths)).toBe(expected);
});

test('a yield has one decimal', () => {
  expect(formatYieldPercent(20)).toBe('20.0%');
});
