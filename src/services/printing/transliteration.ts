// Malayalam and Tamil to Latin letters, spelled as names usually are: സാജു is "Saju".

/** Parses space-separated `source:latin` pairs. */
function parseTable(...rows: string[]): Map<string, string> {
  const pairs = rows.flatMap(row => row.split(' '));
  return new Map(pairs.map(pair => pair.split(':') as [string, string]));
}

/** Consonants and irregular clusters. Each has the inherent vowel "a" unless a sign follows. */
const CONSONANTS = parseTable(
  'ക:k ഖ:kh ഗ:g ഘ:gh ങ:ng ച:ch ഛ:chh ജ:j ഝ:jh ഞ:nj ട:t ഠ:th ഡ:d ഢ:dh ണ:n',
  'ത:th ഥ:th ദ:d ധ:dh ന:n പ:p ഫ:ph ബ:b ഭ:bh മ:m യ:y ര:r റ:r ല:l ള:l ഴ:zh',
  'വ:v ശ:sh ഷ:sh സ:s ഹ:h',
  'ങ്ക:nk ങ്ങ:ng ച്ച:ch ഞ്ച:nch ഞ്ജ:nj ഞ്ഞ:nj ണ്ട:nd ത്ത:th ന്റ:nt ൻ്റ:nt മ്പ:mb റ്റ:tt',
  'க:g ங:ng ச:s ஜ:j ஞ:gn ட:d ண:n த:th ந:n ன:n ப:p ம:m ய:y ர:r ற:r ல:l',
  'ள:l ழ:zh வ:v ஶ:s ஷ:sh ஸ:s ஹ:h',
  'க்க:kk ங்க:ng ச்ச:ch ஞ்ச:nj ட்ச:tch ட்ட:tt த்த:th ம்ப:mb ற்ற:tr ன்ற:ndr ஸ்ட:st ஃப:f',
);

/** These Tamil stops are voiceless at the start of a word and before a virama. */
const VOICELESS_CONSONANTS = parseTable('க:k ட:t');

const VOWEL_SIGNS = parseTable(
  'ാ:a ി:i ീ:ee ു:u ൂ:oo ൃ:ri െ:e േ:e ൈ:ai ൊ:o ോ:o ൌ:au ൗ:au',
  'ா:a ி:i ீ:ee ு:u ூ:oo ெ:e ே:e ை:ai ொ:o ோ:o ௌ:au',
);

const VIRAMAS = ['\u0d4d', '\u0bcd'];

/** Independent vowels, chillus, anusvara and visarga: none has an inherent vowel. */
const STANDALONE_LETTERS = parseTable(
  'അ:a ആ:a ഇ:i ഈ:ee ഉ:u ഊ:oo ഋ:ri എ:e ഏ:e ഐ:ai ഒ:o ഓ:o ഔ:au',
  'ൺ:n ൻ:n ർ:r ൽ:l ൾ:l ൿ:k ം:m ഃ:h',
  'அ:a ஆ:a இ:i ஈ:ee உ:u ஊ:oo எ:e ஏ:e ஐ:ai ஒ:o ஓ:o ஔ:au ஂ:m ஃ:h',
);

function joinLongestFirst(alternatives: Iterable<string>): string {
  return [...alternatives]
    .sort((left, right) => right.length - left.length)
    .join('|');
}

const JOINER_PATTERN = /\u200c|\u200d/g;
const WORD_PATTERN = /[\u0b80-\u0bff\u0d00-\u0d7f]+/g;
const SYLLABLE_PATTERN = new RegExp(
  `(${joinLongestFirst(CONSONANTS.keys())})` +
    `(${joinLongestFirst([...VOWEL_SIGNS.keys(), ...VIRAMAS])})?`,
  'g',
);

function transliterateSyllable(
  _syllable: string,
  consonant: string,
  sign: string = '',
  offset: number,
): string {
  const hasVirama = VIRAMAS.includes(sign);
  const voicelessForm =
    offset === 0 || hasVirama ? VOICELESS_CONSONANTS.get(consonant) : undefined;
  const vowel = hasVirama ? '' : (VOWEL_SIGNS.get(sign) ?? 'a');
  return `${voicelessForm ?? CONSONANTS.get(consonant)}${vowel}`;
}

function transliterateWord(word: string): string {
  const latinWord = [...word.replace(SYLLABLE_PATTERN, transliterateSyllable)]
    .map(letter => STANDALONE_LETTERS.get(letter) ?? letter)
    .join('');
  return latinWord.charAt(0).toUpperCase() + latinWord.slice(1);
}

/** Replaces each Malayalam or Tamil word with a capitalised Latin spelling. */
export function transliterateText(text: string): string {
  return text
    .normalize('NFC')
    .replace(JOINER_PATTERN, '')
    .replace(WORD_PATTERN, transliterateWord);
}
