const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points: U+0301 in "é". */
const DIACRITIC = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]/g;

/** Lower-case letters that Unicode does not decompose. */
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
const REPLACEABLE_LETTER = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

export function isAsciiText(text: string): boolean {
  return !NON_ASCII_CHARACTER.test(text);
}

/** Removes case, accent and width differences: "Łódź Straße" becomes "lodz strasse". */
export function foldText(text: string): string {
  if (isAsciiText(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC, '')
    .replace(REPLACEABLE_LETTER, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}
