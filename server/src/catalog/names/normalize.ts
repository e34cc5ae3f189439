/** Characters that Unicode decomposition does not reduce to ASCII. */
const REPLACEMENTS: Record<string, string> = {
  '&': ' and ',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const MARKS_AND_APOSTROPHES = /[\p{M}'‘’ʼ`]/gu;
/** Most names match this, and skipping the Unicode steps for them halves the time of a build. */
const PLAIN_WORDS = /^[a-z\d]+(?: [a-z\d]+)*$/i;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;

/** Returns lower-case words separated by single spaces, without accents or punctuation. */
export function normalizeName(text: string): string {
  if (PLAIN_WORDS.test(text)) {
    return text.toLowerCase();
  }
  return text
    .replaceAll('´', "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS_AND_APOSTROPHES, '')
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character])
    .replace(SEPARATORS, ' ')
    .trim();
}

export function splitWords(text: string): string[] {
  const normalized = normalizeName(text);
  return normalized === '' ? [] : normalized.split(' ');
}

/** Returns the lookup key of a name. It has no spaces, so "spiderman" equals "Spider-Man". */
export function getNameKey(text: string): string {
  return normalizeName(text).replaceAll(' ', '');
}

const NUMERAL_SPELLINGS = [
  ['one'],
  ['two', 'ii'],
  ['three', 'iii'],
  ['four', 'iv'],
  ['five', 'v'],
  ['six', 'vi'],
  ['seven', 'vii'],
  ['eight', 'viii'],
  ['nine', 'ix'],
  ['ten'],
  ['eleven'],
  ['twelve'],
  ['thirteen'],
];
const CANONICAL_WORDS = new Map([
  ...NUMERAL_SPELLINGS.flatMap((spellings, index) =>
    spellings.map((spelling): [string, string] => [spelling, String(index + 1)]),
  ),
  ['dr', 'doctor'],
  ['mister', 'mr'],
  ['versus', 'vs'],
  ...['and', 'part', 'pt', 'chapter', 'vol', 'volume'].map((word): [string, string] => [word, '']),
]);

/** Maps equivalent spellings to one, so that "Godfather Part II" equals "godfather 2". */
export function getCanonicalWord(word: string): string {
  return CANONICAL_WORDS.get(word) ?? word;
}

/** Returns the key of `words` as written and, where it differs, their canonical key. */
export function listKeys(words: readonly string[]): string[] {
  const key = words.join('');
  if (!words.some(word => CANONICAL_WORDS.has(word))) {
    return [key];
  }
  const canonicalWords = words.map(getCanonicalWord);
  // "It Chapter" is an unfinished name, not a spelling of "It".
  return canonicalWords.at(-1) === '' ? [key] : [key, canonicalWords.join('')];
}
