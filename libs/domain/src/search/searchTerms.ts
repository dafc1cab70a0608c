import { tokenizeText, type Token } from './tokenizeText';

/** A match can run at least this many characters past the end of its first token. */
export const MAX_JOINED_LENGTH = 32;

const MIN_FRAGMENT_LENGTH = 4;
/** A word that starts with MIN_FRAGMENT_LENGTH digits: "1907k". */
const FRAGMENT_WORD = /^\d{4}/;
/** Marks a term that starts inside a number, so that shorter words do not match it. */
const FRAGMENT_MARKER = '~';

/** Returns the token at `tokenIndex` with those joined to it: "sn4409b" in "SN-4409-B". */
function buildTerm(tokens: readonly Token[], tokenIndex: number): string {
  let continuation = '';
  for (let index = tokenIndex + 1; continuation.length < MAX_JOINED_LENGTH; index += 1) {
    const token = tokens[index];
    if (!token?.isJoined) {
      break;
    }
    continuation += token.folded;
  }
  return (tokens[tokenIndex]?.folded ?? '') + continuation;
}

function getMaxFragmentOffset(token: Token): number {
  return token.isNumber ? Math.max(0, token.folded.length - MIN_FRAGMENT_LENGTH) : 0;
}

/** Returns what the index stores for `text`: "X-48219" gives "x48219", "48219" and "~8219". */
export function listIndexTerms(text: string): string[] {
  const tokens = tokenizeText(text);
  const terms = new Set<string>();
  tokens.forEach((token, tokenIndex) => {
    const term = buildTerm(tokens, tokenIndex);
    terms.add(term);
    for (let offset = 1; offset <= getMaxFragmentOffset(token); offset += 1) {
      terms.add(FRAGMENT_MARKER + term.slice(offset));
    }
  });
  return [...terms];
}

/** A text matches the folded `word` when one of its index terms starts with one of these. */
export function listTermPrefixes(word: string): string[] {
  return FRAGMENT_WORD.test(word) ? [word, FRAGMENT_MARKER + word] : [word];
}

interface WordMatch {
  tokenIndex: number;
  /** The start of the match in the token's folded text. */
  offset: number;
}

/** Finds the folded `word` in `tokens` by the rule that the index applies to their terms. */
export function findWordMatches(tokens: readonly Token[], word: string): WordMatch[] {
  const isFragment = FRAGMENT_WORD.test(word);
  const matches: WordMatch[] = [];
  tokens.forEach((token, tokenIndex) => {
    const maxOffset = isFragment ? getMaxFragmentOffset(token) : 0;
    if (maxOffset === 0 && token.folded[0] !== word[0]) {
      return;
    }
    const offset = buildTerm(tokens, tokenIndex).indexOf(word);
    if (offset >= 0 && offset <= maxOffset) {
      matches.push({ tokenIndex, offset });
    }
  });
  return matches;
}
