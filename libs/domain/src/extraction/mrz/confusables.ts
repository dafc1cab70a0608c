/** Letters that recognisers return for the digits of the OCR-B typeface. */
export const DIGIT_BY_LETTER: Readonly<Record<string, string>> = {
  O: '0',
  Q: '0',
  D: '0',
  I: '1',
  L: '1',
  T: '1',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
};

export const LETTER_BY_DIGIT: Readonly<Record<string, string>> = {
  0: 'O',
  1: 'I',
  2: 'Z',
  5: 'S',
  6: 'G',
  8: 'B',
};

export function convertToDigits(text: string): string {
  return [...text].map((character) => DIGIT_BY_LETTER[character] ?? character).join('');
}

export function convertToLetters(text: string): string {
  return [...text].map((character) => LETTER_BY_DIGIT[character] ?? character).join('');
}
