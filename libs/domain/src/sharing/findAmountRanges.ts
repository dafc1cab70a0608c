import { CURRENCY_WORDS } from '../money/currencies';
import type { OmittedRange } from './omitRanges';

/** A shorter number, as in "12 months", is an amount only beside a currency. */
const MIN_BARE_AMOUNT_LENGTH = 3;
const MAX_CURRENCY_LENGTH = 12;
/** The positions of a group separator, in Western and Indian grouping: "1|29|999". */
const GROUP_BOUNDARY = /\B(?=(?:\d{3})+$|(?:\d\d)+\d{3}$)/g;
/** "£" */
const CURRENCY_SIGN = /\p{Sc}/u;
/** The last word or symbol: "eur" in "paid eur ". */
const LAST_TERM = /([a-zł]+|\S)\s?$/;
/** The first word or symbol: "€" in " € each". */
const FIRST_TERM = /^\s?([a-zł]+|\S)/;

/** For "1299.50" the pattern matches "1,299.50", "1.299,5" and "1 299,50", but not "11299.50". */
function buildAmountPattern(amount: string): RegExp {
  const [integer = '', fraction = ''] = amount.match(/\d+/g) ?? [];
  const integerPattern = integer.replace(GROUP_BOUNDARY, "[.,'’\\s]?");
  const fractionPattern = fraction.endsWith('0') ? `[.,]${fraction}?` : `[.,]${fraction}`;
  const quantifier = Number(fraction) === 0 ? '?' : '';
  return new RegExp(
    `(?<!\\d[.,]?)${integerPattern}(?:${fractionPattern})${quantifier}(?![.,]?\\d)`,
    'g',
  );
}

function isBesideCurrency(text: string, { start, end }: OmittedRange): boolean {
  const textBefore = text.slice(Math.max(0, start - MAX_CURRENCY_LENGTH), start).toLowerCase();
  const textAfter = text.slice(end, end + MAX_CURRENCY_LENGTH).toLowerCase();
  const terms = [LAST_TERM.exec(textBefore)?.[1] ?? '', FIRST_TERM.exec(textAfter)?.[1] ?? ''];
  return terms.some((term) => CURRENCY_SIGN.test(term) || CURRENCY_WORDS.has(term));
}

/** Finds a stored `amount` with any separators, and without its trailing zeros. */
export function findAmountRanges(text: string, amount: string): OmittedRange[] {
  return [...text.matchAll(buildAmountPattern(amount))]
    .map((match) => ({ start: match.index, end: match.index + match[0].length }))
    .filter(
      (range) => range.end - range.start >= MIN_BARE_AMOUNT_LENGTH || isBesideCurrency(text, range),
    );
}
