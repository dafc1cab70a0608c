import { toAlphanumeric } from '../text/toAlphanumeric';
import type { OmittedRange } from './omitRanges';

/** A code point and its combining accents: "e" followed by U+0301. */
const ACCENTED_CHARACTER = /[\s\S][\u0300-\u036f]*/gu;

/** Element N is the range in `text` that produces code unit N of `toAlphanumeric(text)`. */
function listSourceRanges(text: string): OmittedRange[] {
  const literalLengths = new Map<string, number>();
  const sourceRanges: OmittedRange[] = [];
  let start = 0;
  for (const character of text.match(ACCENTED_CHARACTER) ?? []) {
    const literalLength = literalLengths.get(character) ?? toAlphanumeric(character).length;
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

/** Finds `literals`, which are results of toAlphanumeric, in any case, spacing and punctuation. */
export function findLiteralRanges(text: string, literals: string[]): OmittedRange[] {
  if (literals.length === 0) {
    return [];
  }
  const textLiteral = toAlphanumeric(text);
  const sourceRanges = listSourceRanges(text);
  return literals.flatMap((literal) =>
    listOccurrenceIndexes(textLiteral, literal).map((index) => ({
      start: sourceRanges[index]?.start ?? 0,
      end: sourceRanges[index + literal.length - 1]?.end ?? text.length,
    })),
  );
}
