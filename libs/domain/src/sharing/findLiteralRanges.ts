import { foldText } from '../text/foldText';
import { normalizeDigits } from '../text/normalizeDigits';
import type { OmittedRange } from './omitRanges';

/** A shorter value, such as the size "32", occurs in unrelated text too often. */
const MIN_LITERAL_LENGTH = 4;
/** Spaces, punctuation, symbols and invisible characters: " -" in "qp -77". */
const NON_ALPHANUMERIC = /[^\p{L}\p{N}]+/gu;
/** A code point and its combining accents: "e" followed by U+0301. */
const ACCENTED_CHARACTER = /[\s\S][\u0300-\u036f]*/gu;

/** Keeps the letters and digits, without case or accents: "QP 771-0452" becomes "qp7710452". */
export function toLiteral(text: string): string {
  return foldText(normalizeDigits(text)).replace(NON_ALPHANUMERIC, '');
}

/** Element N is the range in `text` that produces code unit N of `toLiteral(text)`. */
function listSourceRanges(text: string): OmittedRange[] {
  const literalLengths = new Map<string, number>();
  const sourceRanges: OmittedRange[] = [];
  let start = 0;
  for (const character of text.match(ACCENTED_CHARACTER) ?? []) {
    const literalLength = literalLengths.get(character) ?? toLiteral(character).length;
    literalLengths.set(character, literalLength);
    for (let count = 0; count < literalLength; count += 1) {
      sourceRanges.push({ start, end: start + character.length });
    }
    start += character.length;
  }
  return sourceRanges;
}

/** Includes overlapping occurrences. */
function listOccurrenceIndexes(text: string, literal: string): number[] {
  const indexes: number[] = [];
  for (let index = text.indexOf(literal); index >= 0; index = text.indexOf(literal, index + 1)) {
    indexes.push(index);
  }
  return indexes;
}

/** Finds `literals`, which are results of toLiteral, in any case, spacing and punctuation. */
export function findLiteralRanges(text: string, literals: string[]): OmittedRange[] {
  if (literals.length === 0) {
    return [];
  }
  const textLiteral = toLiteral(text);
  const presentLiterals = literals.filter(
    (literal) => literal.length >= MIN_LITERAL_LENGTH && textLiteral.includes(literal),
  );
  if (presentLiterals.length === 0) {
    return [];
  }
  const sourceRanges = listSourceRanges(text);
  return presentLiterals.flatMap((literal) =>
    listOccurrenceIndexes(textLiteral, literal).map((index) => ({
      start: sourceRanges[index]?.start ?? 0,
      end: sourceRanges[index + literal.length - 1]?.end ?? text.length,
    })),
  );
}
