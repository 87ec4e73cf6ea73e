import fc from 'fast-check';
import {MAX_AMOUNT_MINOR, MAX_WEIGHT_GRAMS} from '../../../src/domain/limits';
import {
  formatAmount,
  formatPlainAmount,
  formatPlainWeight,
  formatSignedAmount,
} from '../../../src/domain/numberFormatting';
import {
  getWeightReadings,
  parseAmount,
  parseBagCount,
  parseRate,
  parseWeight,
} from '../../../src/domain/numberParsing';
import {PROPERTY_OPTIONS} from '../../support/properties';

describe('parseWeight', () => {
  test.each([
    ['52,5', 52_500],
    ['0.014', 14],
    [' 250 kg', 250_000],
    ['250Kgs.', 250_000],
    ['5000', 5_000_000],
    ['.5', 500],
    ['52.', 52_000],
    ['0,575', 575],
    ['1.250', 1250],
    ['1,250.5', 1_250_500],
    ['൫൨.൫ കിലോ', 52_500],
    ['௨௫௦', 250_000],
  ])('reads %j as %d g', (text, value) => {
    expect(parseWeight(text)).toEqual({value});
  });

  test.each([
    [' ', 'weightRequired'],
    ['0', 'weightNotPositive'],
    ['-5', 'weightNotPositive'],
    ['5000.001', 'weightTooLarge'],
    ['1,250', 'weightAmbiguous'],
    ['1.2345', 'weightTooPrecise'],
    ['52 5', 'weightInvalid'],
    ['1.2.3', 'weightInvalid'],
    ['1e3', 'weightInvalid'],
    ['500 g', 'weightInvalid'],
    ['.', 'weightInvalid'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseWeight(text)).toEqual({error});
  });

  test('offers both readings of an ambiguous weight', () => {
    expect(getWeightReadings('1,250 kg')).toEqual({
      whole: '1250',
      decimal: '1.250',
    });
  });

  test('reads back every prefilled weight', () => {
    fc.assert(
      fc.property(fc.integer({min: 1, max: MAX_WEIGHT_GRAMS}), value => {
        expect(parseWeight(formatPlainWeight(value))).toEqual({value});
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseAmount', () => {
  test.each([
    ['₹1,25,000.5', 12_500_050],
    ['125,000.50', 12_500_050],
    ['125.000,50', 12_500_050],
    ['1,250', 125_000],
    ['12,50', 1250],
    ['Rs. 600/-', 60_000],
    ['rs.50', 5000],
    ['INR 600', 60_000],
    ['൬൦൦ രൂപ', 60_000],
    ['ரூ.௬௦௦', 60_000],
    ['−50', -5000],
    ['-₹50', -5000],
    ['₹ -50', -5000],
    ['(50.00)', -5000],
    ['-0', 0],
  ])('reads %j as %d minor units', (text, value) => {
    expect(parseAmount(text)).toEqual({value});
  });

  test.each([
    ['', 'amountRequired'],
    ['1.250', 'amountTooPrecise'],
    ['100000000', 'amountTooLarge'],
    ['1,2,3', 'amountInvalid'],
    ['--5', 'amountInvalid'],
    ['₹.50', 'amountInvalid'],
    ['600+50', 'amountInvalid'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseAmount(text)).toEqual({error});
  });

  test.each([formatAmount, formatSignedAmount, formatPlainAmount])(
    'reads back every result of %p',
    format => {
      fc.assert(
        fc.property(
          fc.integer({min: -MAX_AMOUNT_MINOR, max: MAX_AMOUNT_MINOR}),
          fc.constantFrom('INR', 'USD'),
          (value, currency) => {
            expect(parseAmount(format(value, currency))).toEqual({value});
          },
        ),
        PROPERTY_OPTIONS,
      );
    },
  );
});

test.each([
  ['11,5', {value: 1150}],
  ['₹4.00/kg', {value: 400}],
  ['Rs 4/- per kg', {value: 400}],
  ['10000', {value: 1_000_000}],
  ['10000.01', {error: 'rateTooLarge'}],
  ['0', {error: 'rateNotPositive'}],
  ['4.125', {error: 'rateTooPrecise'}],
])('parseRate(%j) gives %j', (text, expected) => {
  expect(parseRate(text)).toEqual(expected);
});

test.each(['0', '1000', '2.5', '1e2'])('parseBagCount refuses %j', text => {
  expect(parseBagCount(text)).toEqual({error: 'bagCountInvalid'});
});
