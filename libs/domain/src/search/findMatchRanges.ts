import { isAsciiText } from '../text/foldText';
import { toAlphanumeric } from '../text/toAlphanumeric';
import { parseSearchQuery, type QueryClause } from './searchQuery';
import { findWordMatches } from './searchTerms';
import { foldToken, tokenizeText, type Token } from './tokenizeText';

/** UTF-16 offsets in the original text. `end` is exclusive. */
export interface MatchRange {
  start: number;
  end: number;
}

/** The ranges of each query word that a text matches. */
export type RangesByWord = Map<string, MatchRange[]>;

/** A character with its combining marks: "e" followed by U+0301. */
const CHARACTER_CLUSTER = /.\p{M}*/gu;
/** One line without its terminator. */
const LINE = /.+/g;

/** Returns the original range of the folded character `offset` after the start of a token. */
function locateCharacter(tokens: readonly Token[], tokenIndex: number, offset: number): MatchRange {
  const token = tokens[tokenIndex];
  if (!token) {
    throw new Error(`tokenIndex ${tokenIndex} is outside ${tokens.length} tokens`);
  }
  if (offset >= token.folded.length) {
    return locateCharacter(tokens, tokenIndex + 1, offset - token.folded.length);
  }
  const range = { start: token.start, end: token.start };
  let foldedLength = 0;
  for (const cluster of token.source.match(CHARACTER_CLUSTER) ?? []) {
    range.start = range.end;
    range.end += cluster.length;
    foldedLength += foldToken(cluster).length;
    if (foldedLength > offset) {
      break;
    }
  }
  return range;
}

function findWordRanges(tokens: readonly Token[], word: string): MatchRange[] {
  return findWordMatches(tokens, word).map(({ tokenIndex, offset }) => ({
    start: locateCharacter(tokens, tokenIndex, offset).start,
    end: locateCharacter(tokens, tokenIndex, offset + word.length - 1).end,
  }));
}

/**
 * Replaces the ASCII lines that cannot match any of `words` by spaces, which keeps every offset.
 * No match crosses a line break, and tokenizing whole scanned texts would dominate a keystroke.
 */
function maskUnmatchedLines(text: string, words: string[]): string {
  const fragments = words.map(toAlphanumeric);
  return text.replace(LINE, (line) => {
    if (!isAsciiText(line)) {
      return line;
    }
    const characters = toAlphanumeric(line);
    const canMatch = fragments.some((fragment) => characters.includes(fragment));
    return canMatch ? line : ' '.repeat(line.length);
  });
}

export function findRangesByWord(text: string, clauses: readonly QueryClause[]): RangesByWord {
  const tokens = tokenizeText(maskUnmatchedLines(text, clauses.flat()));
  const rangesByWord: RangesByWord = new Map();
  for (const words of clauses) {
    const joinedRanges = words.length > 1 ? findWordRanges(tokens, words.join('')) : [];
    for (const word of words) {
      const wordRanges = findWordRanges(tokens, word);
      const ranges = wordRanges.length > 0 ? wordRanges : joinedRanges;
      if (ranges.length > 0) {
        rangesByWord.set(word, ranges);
      }
    }
  }
  return rangesByWord;
}

/** Returns the ranges in order, with those that touch or overlap merged. */
export function mergeRanges(rangesByWord: RangesByWord): MatchRange[] {
  const ranges = [...rangesByWord.values()].flat().sort((left, right) => left.start - right.start);
  const mergedRanges: MatchRange[] = [];
  for (const range of ranges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && range.start <= lastRange.end) {
      lastRange.end = Math.max(lastRange.end, range.end);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

/** Finds each word of `query` on its own, because a card can match them in different texts. */
export function findMatchRanges(text: string, query: string): MatchRange[] {
  return mergeRanges(findRangesByWord(text, parseSearchQuery(query)));
}
