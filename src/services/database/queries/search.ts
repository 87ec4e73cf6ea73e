// Conditions that match what a user types into a search field. No character is a wildcard.
import {MAX_SHORT_TEXT_LENGTH} from '../../../domain/limits';
import {isPhoneFragment} from '../../../domain/phone';
import {normalizeNumericText, normalizeText} from '../../../domain/text';
import {createCondition, type SqlCondition} from './conditions';

// Captures the number and the device suffix of "L-0142-B", "l142" or "142 b".
const LOT_CODE_FRAGMENT = /^(?:L[- ]*)?(?:(\d+)[- ]*([A-Z]*))?$/;
const TRUNK_PREFIX = /^0(?=[1-9]\d{3})/;

function createGlobTerm(character: string): string {
  const upperCase = character.toUpperCase();
  const lowerCase = character.toLowerCase();
  if (upperCase !== lowerCase) {
    return `[${lowerCase}${upperCase}]`;
  }
  return '*?['.includes(character) ? `[${character}]` : character;
}

/** Uses GLOB with both cases of each letter, because LIKE folds only ASCII letters. */
export function createNameCondition(searchText: string): SqlCondition {
  // SQLite refuses a very long pattern. The truncated text is still longer than any name.
  const fragment = normalizeText(searchText)
    .replace(/\s+/g, ' ')
    .slice(0, MAX_SHORT_TEXT_LENGTH);
  const pattern = Array.from(fragment, createGlobTerm).join('');
  return createCondition('customers.name GLOB ?', `*${pattern}*`);
}

/** Null when `searchText` cannot be part of a phone number. */
export function createPhoneCondition(searchText: string): SqlCondition | null {
  if (!isPhoneFragment(searchText)) {
    return null;
  }
  const digits = normalizeNumericText(searchText)
    .replace(/\D/g, '')
    .replace(TRUNK_PREFIX, '');
  return createCondition('instr(customers.phone, ?)', digits);
}

/** Null when `searchText` cannot be part of a lot code. */
export function createLotCodeCondition(
  searchText: string,
): SqlCondition | null {
  const match = LOT_CODE_FRAGMENT.exec(
    normalizeNumericText(searchText).toUpperCase(),
  );
  if (!match) {
    return null;
  }
  const [, digits = '', suffix] = match;
  const fragment = suffix ? `${digits}-${suffix}` : digits;
  return createCondition(
    'instr(lots.code, ?) OR instr(lots.alternateCode, ?)',
    fragment,
    fragment,
  );
}
