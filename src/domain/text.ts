// The code point of each script's zero ends in hexadecimal 6: Devanagari, Tamil, Malayalam.
const INDIC_DIGITS = /[\u0966-\u096f\u0be6-\u0bef\u0d66-\u0d6f]/g;
// Text pasted from contacts and chats carries zero-width and directional marks.
const FORMAT_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const LATIN_LETTER = /[A-Za-zÀ-ÖØ-öø-ɏ]/;
const WORD_SEPARATORS = /[\s!-&(-/:-@[-`{-~]+/;
// The vowel signs and other combining marks of Devanagari, Tamil and Malayalam.
const LEADING_COMBINING_MARKS =
  /^[\u0900-\u0903\u093a-\u094f\u0b82\u0bbe-\u0bcd\u0bd7\u0d00-\u0d03\u0d3e-\u0d4d\u0d57]*/;
// Devanagari and Malayalam join consonants with a virama; Tamil does so only in "ஸ்ரீ".
const LEADING_CONJUNCT = /^(?:(?:.[\u094d\u0d4d])+.|[ஸஶ]்ர)/;

/** Normalizes free text as the server does. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Reduces a typed or pasted number to ASCII digits, hyphens and single spaces. */
export function normalizeNumericText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INDIC_DIGITS, digit => String((digit.charCodeAt(0) - 6) % 16))
    .replace(FORMAT_CHARACTERS, '')
    .replace(DASHES, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

// Hermes has no `Intl.Segmenter`.
function getFirstGrapheme(word: string): string {
  const base = LEADING_CONJUNCT.exec(word)?.[0] ?? Array.from(word)[0] ?? '';
  const marks = LEADING_COMBINING_MARKS.exec(word.slice(base.length))?.[0];
  return base + (marks ?? '');
}

/** Returns up to two letters of a Latin name ("RT"), or the first syllable of another ("സാ"). */
export function getInitials(name: string): string {
  const graphemes = normalizeText(name)
    .split(WORD_SEPARATORS)
    .filter(word => word !== '')
    .map(getFirstGrapheme);
  const [firstGrapheme = ''] = graphemes;
  if (!LATIN_LETTER.test(firstGrapheme)) {
    return firstGrapheme;
  }
  return graphemes
    .filter(grapheme => LATIN_LETTER.test(grapheme))
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
