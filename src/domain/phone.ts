import {type CountryCode, parsePhoneNumberFromString} from 'libphonenumber-js';
import type {ParseResult} from './inputErrors';
import {normalizeNumericText} from './text';

export const DEFAULT_COUNTRY: CountryCode = 'IN';
const E164_PATTERN = /^\+[1-9]\d{6,14}$/;
const PHONE_FRAGMENT = /^[+( ]*\d[\d ()-]*$/;

/** Tells whether `text` can be a phone number or a part of one. */
export function isPhoneFragment(text: string): boolean {
  return PHONE_FRAGMENT.test(normalizeNumericText(text));
}

/** Parses a phone number into E.164. `country` applies when `text` has no calling code. */
export function parsePhone(
  text: string,
  country: CountryCode = DEFAULT_COUNTRY,
): ParseResult<string> {
  const numberText = normalizeNumericText(text).replace(/[()]/g, '');
  if (numberText === '') {
    return {error: 'phoneRequired'};
  }
  const phone = parsePhoneNumberFromString(numberText, {
    defaultCountry: country,
    extract: false,
  });
  return phone?.isValid() && !phone.ext && E164_PATTERN.test(phone.number)
    ? {value: phone.number}
    : {error: 'phoneInvalid'};
}

/** Formats an E.164 `phone` as "+91 90000 00163". */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** Like `formatPhone`, but an Indian number has no calling code: "90000 00163". */
export function formatShortPhone(phone: string): string {
  return formatPhone(phone).replace(/^\+91 /, '');
}
