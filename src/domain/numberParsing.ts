import type {Grams, MinorUnits} from '../types/entities';
import type {ParseResult} from './inputErrors';
import {
  MAX_AMOUNT_MINOR,
  MAX_BAG_COUNT,
  MAX_RATE_MINOR,
  MAX_WEIGHT_GRAMS,
} from './limits';
import {normalizeNumericText} from './text';

const QUANTITIES = {
  weight: {decimalPlaces: 3, maximum: MAX_WEIGHT_GRAMS},
  amount: {decimalPlaces: 2, maximum: MAX_AMOUNT_MINOR},
  rate: {decimalPlaces: 2, maximum: MAX_RATE_MINOR},
};

// Each captures the integer part and the fraction. The first match wins.
const NUMBER_NOTATIONS = [
  /^(\d*)(?:\.(\d*))?$/, // 52.5
  /^([1-9]\d{0,2}(?:[, ]\d{2,3})*[, ]\d{3})(?:\.(\d*))?$/, // 1,25,000.5
  /^(\d*),(\d*)$/, // 52,5
  /^([1-9]\d{0,2}(?:[. ]\d{3})+),(\d*)$/, // 125.000,5
];

const COMMA_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2},\d{3}$/;
const WEIGHT_UNIT = / ?(?:kgs?|kilos?|കിലോ|கிலோ)\.?$/i;
const PER_KILOGRAM = / ?(?:\/|per) ?kg$/i;
const CURRENCY_MARK = '(?:[₹$€£]|rupees?|inr|rs|രൂപ|രൂ|ரூபாய்|ரூ)';
// The dot of "Rs.50" ends an abbreviation; the dot of "₹.50" could be a decimal point.
const CURRENCY_PREFIX = new RegExp(
  `^([+-]?) ?(?:(?:rs|രൂ|ரூ)\\.|${CURRENCY_MARK}(?! ?\\.)) ?`,
  'i',
);
const CURRENCY_SUFFIX = new RegExp(` ?${CURRENCY_MARK}\\.?$`, 'i');
const WHOLE_RUPEES_SUFFIX = / ?\/[-=]$/;
const ACCOUNTING_NEGATIVE = /^\((.*)\)$/;

/** Parses a signed decimal into an integer count of the `quantity`'s smallest unit. */
function parseScaledInteger(
  text: string,
  quantity: keyof typeof QUANTITIES,
): ParseResult<number> {
  if (text === '') {
    return {error: `${quantity}Required`};
  }
  const unsignedText = text.replace(/^[+-] ?/, '');
  const match = NUMBER_NOTATIONS.map(notation =>
    notation.exec(unsignedText),
  ).find(result => result !== null);
  if (!match || !/\d/.test(unsignedText)) {
    return {error: `${quantity}Invalid`};
  }

  const {decimalPlaces, maximum} = QUANTITIES[quantity];
  const [, integerPart = '', fraction = ''] = match;
  if (fraction.length > decimalPlaces) {
    return {error: `${quantity}TooPrecise`};
  }
  const magnitude = Number(
    integerPart.replace(/\D/g, '') + fraction.padEnd(decimalPlaces, '0'),
  );
  if (magnitude > maximum) {
    return {error: `${quantity}TooLarge`};
  }
  const isNegative = text.startsWith('-') && magnitude > 0;
  return {value: isNegative ? -magnitude : magnitude};
}

function parsePositiveInteger(
  text: string,
  quantity: keyof typeof QUANTITIES,
): ParseResult<number> {
  const result = parseScaledInteger(text, quantity);
  return result.error || result.value > 0
    ? result
    : {error: `${quantity}NotPositive`};
}

function stripWeightUnit(text: string): string {
  return normalizeNumericText(text).replace(WEIGHT_UNIT, '');
}

function stripCurrency(text: string): string {
  return normalizeNumericText(text)
    .replace(ACCOUNTING_NEGATIVE, '-$1')
    .replace(WHOLE_RUPEES_SUFFIX, '')
    .replace(CURRENCY_PREFIX, '$1')
    .replace(CURRENCY_SUFFIX, '');
}

/** Parses kilograms into grams. "1,250" is refused, because it can mean 1250 or 1.250. */
export function parseWeight(text: string): ParseResult<Grams> {
  const numberText = stripWeightUnit(text);
  return COMMA_BEFORE_THREE_DIGITS.test(numberText)
    ? {error: 'weightAmbiguous'}
    : parsePositiveInteger(numberText, 'weight');
}

/** Returns both readings of a `text` refused as `weightAmbiguous`, for the message. */
export function getWeightReadings(text: string): {
  whole: string;
  decimal: string;
} {
  const numberText = stripWeightUnit(text);
  return {
    whole: numberText.replace(',', ''),
    decimal: numberText.replace(',', '.'),
  };
}

/** Parses an amount, which may be zero or negative, into minor units. */
export function parseAmount(text: string): ParseResult<MinorUnits> {
  return parseScaledInteger(stripCurrency(text), 'amount');
}

/** Parses a rate per kilogram into minor units. */
export function parseRate(text: string): ParseResult<MinorUnits> {
  const numberText = stripCurrency(text.trim().replace(PER_KILOGRAM, ''));
  return parsePositiveInteger(numberText, 'rate');
}

export function parseBagCount(text: string): ParseResult<number> {
  const digits = normalizeNumericText(text);
  const bagCount = Number(digits);
  return /^\d+$/.test(digits) && bagCount >= 1 && bagCount <= MAX_BAG_COUNT
    ? {value: bagCount}
    : {error: 'bagCountInvalid'};
}
