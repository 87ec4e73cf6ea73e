import {transliterateText} from './transliteration';

const REPLACEMENTS: [RegExp, string][] = [
  [/₹/g, 'Rs '],
  [/€/g, 'EUR '],
  [/£/g, 'GBP '],
  [/[−‐‒–—•]/g, '-'],
  [/[‘’]/g, "'"],
  [/[“”]/g, '"'],
  [/×/g, 'x'],
  [/\u2044/g, '/'],
  [/[\s·]/g, ' '],
];

/**
 * Reduces `text` to one line of printable ASCII, because a printer executes a control character
 * as a command. A letter or digit of an unsupported script becomes "?"; the rest is dropped.
 */
export function toPrintableText(text: string): string {
  // NFKD separates accents from their letters. Without the space, "1½" would become "11/2".
  let result = transliterateText(text)
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKD');
  for (const [pattern, replacement] of REPLACEMENTS) {
    result = result.replace(pattern, replacement);
  }
  return result
    .replace(/[^ -~]/gu, character =>
      /[\p{L}\p{N}]/u.test(character) ? '?' : '',
    )
    .replace(/ +/g, ' ')
    .trim();
}
