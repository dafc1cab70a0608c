import type { ParseResult } from '../parseResult';
import { normalizeDigits } from '../text/normalizeDigits';
import { CURRENCY_WORDS } from './currencies';
import { getDecimalSeparator } from './decimalSeparator';

const ERROR_MESSAGES = {
  unreadable: 'Enter an amount in digits',
  negative: 'An amount can’t be negative',
  tooManyDecimals: 'Use at most two decimal places',
  invalidGrouping: 'Check the separators in this amount',
  tooLarge: 'Use at most 13 digits before the decimals',
};

/** With two decimals, the largest count that a double represents exactly. */
const MAX_INTEGER_DIGIT_COUNT = 13;
/** A currency sign with an optional country prefix: "£", "us$". */
const CURRENCY_SIGN = /[a-z]{0,3}\p{Sc}/gu;
/** A word with an optional abbreviation point: "kr.". */
const WORD = /(\p{L}+)\.?/gu;
/** Direction marks and other invisible characters in pasted text: U+200E. */
const FORMAT_CHARACTER = /\p{Cf}/gu;
/** The text before the first digit and after the last: "-¤" in "-¤12.50". */
const NON_DIGIT_AFFIX = /^\D+|\D+$/g;
/** The marked form of "12€50" and "12 euros 50". */
const CURRENCY_BEFORE_CENTS = /(\d) ?¤ ?(\d\d)$/;
/** A dash that stands for zero cents: "12,-", "500/-". */
const ZERO_CENTS_SUFFIX = /[.,:/][-–—]{1,2}$/;
/** "-5", "5-" or "(5)". */
const NEGATIVE_AMOUNT = /^[-−–]\s*[\d.,]|\d[-−]$|^\([\d., ]+\)$/;
/** Digits and separators only: "1'299.50". */
const AMOUNT_CHARACTERS = /^[\d.,'’ ]+$/;
/** Plain digits, or groups under one separator: "1299", "1.299.000", Indian "1,29,999". */
const GROUPED_INTEGER = /^\d*$|^[1-9]\d{0,2}([.,'’ ])(?:\d{3}\1)*\d{3}$|^[1-9]\d?(?:,\d\d)+,\d{3}$/;
const DIGIT = /\d/;
const DIGITS = /^\d*$/;
const NON_DIGIT = /\D/g;

/** Returns the index of the decimal separator in `amount`, or `amount.length` without one. */
function findDecimalIndex(amount: string, locale: string): number {
  const index = Math.max(amount.lastIndexOf('.'), amount.lastIndexOf(','));
  const separator = amount[index];
  if (separator === undefined) {
    return amount.length;
  }
  const isRepeated = amount.indexOf(separator) !== index;
  const isGroupSeparator =
    separator !== getDecimalSeparator(locale) && GROUPED_INTEGER.test(amount);
  return isRepeated || isGroupSeparator ? amount.length : index;
}

/** Replaces each currency sign and word with the generic currency sign, "¤". */
function markCurrency(text: string): string {
  return normalizeDigits(text)
    .toLowerCase()
    .replace(FORMAT_CHARACTER, '')
    .replace('٫', '.')
    .replace(CURRENCY_SIGN, '¤')
    .replace(WORD, (match, word: string) => (CURRENCY_WORDS.has(word) ? '¤' : match));
}

/** A currency before the cents is the decimal separator. Elsewhere between digits it is kept. */
function removeCurrency(text: string): string {
  const amount = markCurrency(text)
    .replace(NON_DIGIT_AFFIX, (affix) => affix.replaceAll('¤', ''))
    .trim()
    .replace(ZERO_CENTS_SUFFIX, '');
  return amount.replace(CURRENCY_BEFORE_CENTS, amount.includes('.') ? '$1,$2' : '$1.$2');
}

/** Parses a typed, pasted or dictated amount to a decimal string with two places. */
export function parseLocalizedAmount(text: string, locale: string): ParseResult {
  const amount = removeCurrency(text);
  if (NEGATIVE_AMOUNT.test(amount)) {
    return { ok: false, reason: ERROR_MESSAGES.negative };
  }
  if (!AMOUNT_CHARACTERS.test(amount) || !DIGIT.test(amount)) {
    return { ok: false, reason: ERROR_MESSAGES.unreadable };
  }
  const decimalIndex = findDecimalIndex(amount, locale);
  const integerPart = amount.slice(0, decimalIndex);
  const fractionPart = amount.slice(decimalIndex + 1);
  if (!GROUPED_INTEGER.test(integerPart) || !DIGITS.test(fractionPart)) {
    return { ok: false, reason: ERROR_MESSAGES.invalidGrouping };
  }
  if (fractionPart.length > 2) {
    return { ok: false, reason: ERROR_MESSAGES.tooManyDecimals };
  }
  const integerDigits = integerPart.replace(NON_DIGIT, '');
  if (integerDigits.length > MAX_INTEGER_DIGIT_COUNT) {
    return { ok: false, reason: ERROR_MESSAGES.tooLarge };
  }
  return { ok: true, value: `${Number(integerDigits)}.${fractionPart.padEnd(2, '0')}` };
}
