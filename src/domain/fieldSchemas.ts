// Each schema turns an input's text into the value to store. An issue's message is an `InputError`.
import {z} from 'zod/v3';
import type {Lot} from '../types/entities';
import type {InputError, ParseResult} from './inputErrors';
import {
  MAX_LABEL_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from './limits';
import {
  parseAmount,
  parseBagCount,
  parseRate,
  parseWeight,
} from './numberParsing';
import {parsePhone} from './phone';
import {parseServerAddress} from './serverAddress';
import {findUnknownVariables} from './templates';
import {countCodePoints, normalizeNumericText, normalizeText} from './text';
import {UPI_ID_PATTERN} from './upi';
import {type LotWeights, validateWeights} from './weights';

type Parser<Value> = (text: string) => ParseResult<Value>;

export function createField<Value>(parseText: Parser<Value>) {
  return z.string().transform((text, context): Value => {
    const result = parseText(text);
    if (result.error) {
      // Without `fatal`, a later `refine` would still run and add a second issue.
      context.addIssue({code: 'custom', message: result.error, fatal: true});
      return z.NEVER;
    }
    return result.value;
  });
}

/** Blank text gives null. */
function createOptionalField<Value>(parseText: Parser<Value>) {
  return createField<Value | null>(text =>
    text.trim() === '' ? {value: null} : parseText(text),
  );
}

function createRequiredField(parseText: Parser<string>, error: InputError) {
  return createField(text => (text.trim() === '' ? {error} : parseText(text)));
}

function createTextParser(
  maxLength: number,
  error: InputError,
): Parser<string> {
  return text => {
    const value = normalizeText(text);
    return countCodePoints(value) > maxLength ? {error} : {value};
  };
}

function matchPattern(
  value: string,
  pattern: RegExp,
  error: InputError,
): ParseResult<string> {
  return pattern.test(value) ? {value} : {error};
}

const parseLabel = createTextParser(MAX_LABEL_LENGTH, 'labelTooLong');
const parseName = createTextParser(MAX_NAME_LENGTH, 'nameTooLong');
const parseShortText = createTextParser(
  MAX_SHORT_TEXT_LENGTH,
  'shortTextTooLong',
);
const parseLongText = createTextParser(MAX_LONG_TEXT_LENGTH, 'longTextTooLong');

export const nameField = createRequiredField(parseName, 'nameRequired');
export const placeField = createRequiredField(parseName, 'placeRequired');
export const reasonField = createRequiredField(
  parseShortText,
  'reasonRequired',
);
export const chamberField = createOptionalField(parseLabel);
/** A lot's grade note or a ledger entry's note. */
export const noteField = createOptionalField(parseShortText);
export const customerNotesField = createOptionalField(parseLongText);
/** Null selects the default template. */
export const templateField = createOptionalField(text =>
  findUnknownVariables(text).length > 0
    ? {error: 'templateVariableUnknown'}
    : parseLongText(text),
);

export const customerIdField = z
  .string()
  .min(1, 'customerRequired' satisfies InputError);
export const phoneField = createField(parsePhone);
export const optionalPhoneField = createOptionalField(parsePhone);
export const serverAddressField = createField(parseServerAddress);
export const otpCodeField = createField(text =>
  matchPattern(
    normalizeNumericText(text).replace(/[ -]/g, ''),
    /^\d{6}$/,
    'otpCodeInvalid',
  ),
);
export const currencyField = createField(text =>
  matchPattern(text.trim().toUpperCase(), /^[A-Z]{3}$/, 'currencyInvalid'),
);
export const upiIdField = createOptionalField(text =>
  matchPattern(text.trim(), UPI_ID_PATTERN, 'upiIdInvalid'),
);

export const paymentMethodField = z.enum(['cash', 'bank', 'upi', 'other']);
export const rateField = createField(parseRate);
export const optionalRateField = createOptionalField(parseRate);
/** Positive, as typed. */
export const paymentAmountField = createField(parseAmount).refine(
  amountMinor => amountMinor > 0,
  'amountNotPositive' satisfies InputError,
);
export const optionalPaymentAmountField = createOptionalField(
  parseAmount,
).refine(
  amountMinor => amountMinor === null || amountMinor > 0,
  'amountNotPositive' satisfies InputError,
);
/** Negative when a minus sign was typed or pasted. */
export const adjustmentAmountField = createField(parseAmount).refine(
  amountMinor => amountMinor !== 0,
  'amountZero' satisfies InputError,
);

export const bagCountField = createOptionalField(parseBagCount);
/** The raw weight of a new lot. */
export const weightField = createField(parseWeight);

/** The edited raw weight of `lot`. */
export function createRawWeightField({
  dryGrams,
  stage,
}: Pick<Lot, 'dryGrams' | 'stage'>) {
  return weightField.refine(
    rawGrams =>
      !validateWeights({rawGrams, weightGrams: dryGrams, stage}).error,
    'rawBelowDry' satisfies InputError,
  );
}

/** A required weight in `lot.stage`, for Log weight. */
export function createLoggedWeightField(lot: Omit<LotWeights, 'weightGrams'>) {
  return createField(text => parseMeasuredWeight(text, lot));
}

/** The weight on entering `transition.stage`. Only Dried requires one. */
export function createTransitionWeightField(
  transition: Omit<LotWeights, 'weightGrams'>,
): z.ZodType<number | null, z.ZodTypeDef, string> {
  return transition.stage === 'dried'
    ? createLoggedWeightField(transition)
    : createOptionalField(text => parseMeasuredWeight(text, transition));
}

function parseMeasuredWeight(
  text: string,
  {rawGrams, stage}: Omit<LotWeights, 'weightGrams'>,
): ParseResult<number> {
  const result = parseWeight(text);
  const {error} = validateWeights({
    rawGrams,
    weightGrams: result.value ?? null,
    stage,
  });
  return error ? {error} : result;
}
