import { CURRENCY_WORDS } from '../money/currencies';
import { normalizeDigits } from '../text/normalizeDigits';
import type { OmittedRange } from './omitRanges';

/** A shorter number, as in "12 months", is an amount only beside a currency. */
const MIN_BARE_AMOUNT_LENGTH = 3;
const MAX_CURRENCY_LENGTH = 12;
/** The positions of a group separator, in Western and Indian grouping: "1|29|999". */
const GROUP_BOUNDARY = /\B(?=(?:\d{3})+$|(?:\d\d)+\d{3}$)/g;
/** As in "1,299", "1’299" and "١٬٢٩٩". */
const GROUP_SEPARATOR = "[.,'’\u066c\\s]";
/** As in "12.50", "12€50" and "١٢٫٥٠". */
const DECIMAL_SEPARATOR = '[.,€\u066b]';
/** Digits and separators that normalise to one character each, which keeps offsets: "٣", "３", "，". */
const NON_ASCII_NUMBER_CHARACTER = /[\u0660-\u0669\u06f0-\u06f9\uff0c-\uff19]/g;
/** "£" */
const CURRENCY_SIGN = /\p{Sc}/u;
/** The last word or symbol: "eur" in "paid eur ". */
const LAST_TERM = /([a-zł]+|\S)\s?$/;
/** The first word or symbol: "€" in " € each". */
const FIRST_TERM = /^\s?([a-zł]+|\S)/;

/** Matches `numberPattern` only where it is not part of a longer number. */
function buildWholeNumberPattern(numberPattern: string): string {
  return `(?<!\\d[.,]?)${numberPattern}(?![.,]?\\d)`;
}

/** For "1299.50" the pattern matches "1,299.50", "1.299,5" and "1 299,50", but not "11299.50". */
function buildAmountPattern(amount: string): string {
  const [integer = '', fraction] = amount.match(/\d+/g) ?? [];
  const integerPattern = integer.replace(GROUP_BOUNDARY, `${GROUP_SEPARATOR}?`);
  if (fraction === undefined) {
    return buildWholeNumberPattern(integerPattern);
  }
  const fractionPattern = `${DECIMAL_SEPARATOR}${fraction}${fraction.endsWith('0') ? '?' : ''}`;
  const quantifier = Number(fraction) === 0 ? '?' : '';
  const numberPattern = `${integerPattern}(?:${fractionPattern})${quantifier}`;
  // In the CSV row "2,1299.50,4" the commas do not continue the number.
  const cellPattern = `(?<!\\d)${integer}\\.${fraction}(?!\\d)`;
  return `${buildWholeNumberPattern(numberPattern)}|${cellPattern}`;
}

function isBesideCurrency(text: string, { start, end }: OmittedRange): boolean {
  const textBefore = text.slice(Math.max(0, start - MAX_CURRENCY_LENGTH), start).toLowerCase();
  const textAfter = text.slice(end, end + MAX_CURRENCY_LENGTH).toLowerCase();
  const terms = [LAST_TERM.exec(textBefore)?.[1] ?? '', FIRST_TERM.exec(textAfter)?.[1] ?? ''];
  return terms.some((term) => CURRENCY_SIGN.test(term) || CURRENCY_WORDS.has(term));
}

/** Finds a stored `amount` with any separators, and without its trailing zeros. */
export function findAmountRanges(text: string, amount: string): OmittedRange[] {
  const normalizedText = text.replace(NON_ASCII_NUMBER_CHARACTER, normalizeDigits);
  return [...normalizedText.matchAll(new RegExp(buildAmountPattern(amount), 'g'))]
    .map((match) => ({ start: match.index, end: match.index + match[0].length }))
    .filter(
      (range) => range.end - range.start >= MIN_BARE_AMOUNT_LENGTH || isBesideCurrency(text, range),
    );
}
