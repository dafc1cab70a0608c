import { foldText, isAsciiText } from '../text/foldText';
import { normalizeDigits } from '../text/normalizeDigits';

/** A run of letters, a run of digits, or one character of a script that has no spaces. */
export interface Token {
  /** The token as written, at `start` in the text. */
  source: string;
  start: number;
  folded: string;
  isNumber: boolean;
  hasSpaceBefore: boolean;
  /** Whether a match can continue from the previous token into this one. */
  isJoined: boolean;
}

/** "4471", "Straße", "C++". The bounds keep the size of the index linear in the text. */
const CHARACTER_RUN = /(\p{N}{1,64})|\p{L}[\p{L}\p{M}]{0,63}\+{0,3}/gu;
/** One Thai, Lao, Myanmar, Khmer, Korean, Japanese or Chinese character: "保". */
const UNSPACED_CHARACTER =
  /([\u0e00-\u0eff\u1000-\u109f\u1100-\u11ff\u1780-\u17ff\u3005-\u9fff\uac00-\ud7ff\uf900-\ufaff\uff66-\uff9f\u{20000}-\u{3ffff}])/u;
/** Punctuation inside a folded run: the brackets of "⑴", the modifier apostrophe of "Oʼbrien". */
const FOLDED_PUNCTUATION = /[^a-z0-9+\u00c0-\u02b8\u02c0-\u1fff\u2070-\uffff]/g;
/** A space, a tab or a line break. */
const WHITESPACE = /\s/;
/** A short gap on one line, as in "SN 4471", "SN - 4471" and "(0113) 496". */
const CODE_GAP = /^.{1,3}$/;

export function foldToken(source: string): string {
  return isAsciiText(source)
    ? source.toLowerCase()
    : foldText(normalizeDigits(source)).replace(FOLDED_PUNCTUATION, '');
}

function splitRun(run: string): string[] {
  return isAsciiText(run) ? [run] : run.split(UNSPACED_CHARACTER);
}

/** Tokens are joined across punctuation ("Wi-Fi"), and across a space beside a number ("SN 4471"). */
function createToken(
  text: string,
  { source, start, isNumber }: Pick<Token, 'source' | 'start' | 'isNumber'>,
  previous: Token | undefined,
): Token {
  const gap = previous ? text.slice(previous.start + previous.source.length, start) : '';
  const hasSpaceBefore = WHITESPACE.test(gap);
  const isCodeGap = (isNumber || previous?.isNumber === true) && CODE_GAP.test(gap);
  const isJoined = previous !== undefined && (!hasSpaceBefore || isCodeGap);
  return { source, start, folded: foldToken(source), isNumber, hasSpaceBefore, isJoined };
}

/** The one normalisation behind the index, the query and the highlighter. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  // matchAll would clone the expression for every text.
  for (let match = CHARACTER_RUN.exec(text); match; match = CHARACTER_RUN.exec(text)) {
    const isNumber = match[1] !== undefined;
    let start = match.index;
    for (const source of splitRun(match[0])) {
      const token = createToken(text, { source, start, isNumber }, tokens.at(-1));
      if (token.folded !== '') {
        tokens.push(token);
      }
      start += source.length;
    }
  }
  return tokens;
}
