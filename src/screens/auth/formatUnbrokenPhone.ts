import {formatPhone} from '../../domain/phone';

/** Formats `phone` with no-break spaces, so that a sentence does not wrap inside it. */
export function formatUnbrokenPhone(phone: string): string {
  return formatPhone(phone).replace(/ /g, '\u00a0');
}
