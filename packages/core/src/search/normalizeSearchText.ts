/** Lower-case letters that Unicode normalisation doesn't reduce to a base letter. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};

/** Combining accents, apostrophes, and the keys of `LETTER_REPLACEMENTS`. */
const FOLDED_CHARACTER = /[\u0300-\u036f'‘’ʼ´`ßæœøłđðþħıς]/g;

/** A run of whitespace, dashes, and full stops or commas that end a word. */
const WORD_SEPARATOR = /(?:[\s\u2010-\u2015-]|[.,](?!\S))+/g;

/** Most names need only lower case, and this test costs less than the replacements. */
const NORMALIZED_ASCII_TEXT = /^[a-z0-9]+(?: [a-z0-9]+)*$/;

/** Removes case, accents and apostrophes, and leaves one space between words. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (NORMALIZED_ASCII_TEXT.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(FOLDED_CHARACTER, (character) => LETTER_REPLACEMENTS[character] ?? '')
    .replace(WORD_SEPARATOR, ' ')
    .trim();
}

/** Orders by code unit. `localeCompare` is too slow on Hermes; compare normalised text instead. */
export function compareSortKeys(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
