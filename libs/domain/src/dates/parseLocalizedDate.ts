import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import type { ParseResult } from '../parseResult';
import { foldText } from '../text/foldText';
import { normalizeDigits } from '../text/normalizeDigits';
import { MAX_CALENDAR_DATE, MIN_CALENDAR_DATE } from './calendarDate';
import { getDateOrder, isDayBeforeMonth } from './dateOrder';
import { DATE_STOP_WORDS, MONTH_NUMBER_BY_NAME, ORDINAL_WORDS, WEEKDAY_WORDS } from './dateWords';

/** Digit strings. A missing `day` means the last day of the month. */
interface DateComponents {
  year: string;
  month: string;
  day?: string;
}

interface DateTokens {
  numbers: string[];
  namedMonth: number | undefined;
}

type DateError = keyof typeof ERROR_MESSAGES;

const ERROR_MESSAGES = {
  unreadable: 'Enter a date, like 3 March 2030',
  missingYear: 'Add the full year, like 2028',
  outOfRange: 'Use a date between 1900 and 2200',
  invalidDate: 'That is not a calendar date. Check the day and month',
};

const TWO_DIGIT_YEAR_PIVOT = 50;
/** A trailing time of day with an optional zone: "t10:15:00.000z", " at 9:30 pm". */
const TIME_SUFFIX = /(?:t| at | )\d{1,2}:\d{2}[\d:.]* ?(?:[ap]m)? ?(?:z|[+-][\d:]{2,5})?$/;
/** The separator in a compound ordinal: "twenty-first". */
const COMPOUND_ORDINAL_PREFIX = /(twenty|thirty)[ -]/;
/** A run of digits or of letters: "03mar2030" has three. */
const TOKEN = /\d+|\p{L}+/gu;
const DIGITS = /^\d+$/;
/** Eight digits that start with a year and a month: "20280307". */
const COMPACT_YEAR_FIRST_DATE = /^((?:19|2[0-2])\d\d)(0[1-9]|1[0-2])(\d\d)$/;
/** Eight digits that end with a year: "07032028". */
const COMPACT_YEAR_LAST_DATE = /^(\d\d)(\d\d)(\d{4})$/;

/** Returns undefined when `text` has a word that cannot be part of a date, or two months. */
function tokenizeDate(text: string): DateTokens | undefined {
  const normalizedText = foldText(normalizeDigits(text))
    .trim()
    .replace(TIME_SUFFIX, '')
    .replace(COMPOUND_ORDINAL_PREFIX, '$1')
    .replace(COMPACT_YEAR_FIRST_DATE, '$1 $2 $3')
    .replace(COMPACT_YEAR_LAST_DATE, '$1 $2 $3');
  const numbers: string[] = [];
  const monthNames: string[] = [];
  for (const token of normalizedText.match(TOKEN) ?? []) {
    if (DIGITS.test(token)) {
      numbers.push(token);
    } else if (ORDINAL_WORDS.includes(token)) {
      numbers.push(String(ORDINAL_WORDS.indexOf(token) + 1));
    } else if (MONTH_NUMBER_BY_NAME.has(token)) {
      monthNames.push(token);
    } else if (!DATE_STOP_WORDS.has(token) && !WEEKDAY_WORDS.has(token)) {
      return undefined;
    }
  }
  // "mar" also abbreviates Tuesday in French, Spanish and Italian.
  if (monthNames[0] === 'mar' && monthNames.length + numbers.length > 3) {
    monthNames.shift();
  }
  // Passports print the month in two languages: "03 MAY/MAI 30".
  const months = [...new Set(monthNames.map((name) => MONTH_NUMBER_BY_NAME.get(name)))];
  return months.length > 1 ? undefined : { numbers, namedMonth: months[0] };
}

function assignNamedMonthComponents(numbers: string[], month: string): DateComponents | DateError {
  const [first, second] = numbers;
  if (first === undefined || numbers.length > 2) {
    return 'unreadable';
  }
  if (second === undefined) {
    return first.length === 4 ? { year: first, month } : 'missingYear';
  }
  return first.length === 4
    ? { year: first, month, day: second }
    : { year: second, month, day: first };
}

function assignNumericComponents(numbers: string[], locale: string): DateComponents | DateError {
  const [first, second, third] = numbers;
  if (first === undefined || second === undefined || numbers.length > 3) {
    return 'unreadable';
  }
  if (third === undefined) {
    if (first.length === 4) {
      return { year: first, month: second };
    }
    return second.length === 4 ? { year: second, month: first } : 'missingYear';
  }
  if (first.length === 4 || (getDateOrder(locale) === 'yearFirst' && third.length !== 4)) {
    return { year: first, month: second, day: third };
  }
  // A component above 12 cannot be the month, so the locale decides only the ambiguous case.
  const isMonthFirst = Number(second) > 12 || (Number(first) <= 12 && !isDayBeforeMonth(locale));
  return isMonthFirst
    ? { year: third, month: first, day: second }
    : { year: third, month: second, day: first };
}

function expandYear(year: string): string {
  if (year.length !== 2) {
    return year;
  }
  return Number(year) < TWO_DIGIT_YEAR_PIVOT ? `20${year}` : `19${year}`;
}

function buildFailure(error: DateError): ParseResult {
  return { ok: false, reason: ERROR_MESSAGES[error] };
}

function validateComponents(components: DateComponents): ParseResult {
  const year = expandYear(components.year);
  if (year.length !== 4) {
    return buildFailure(year.length < 4 ? 'missingYear' : 'outOfRange');
  }
  const month = Number(components.month);
  const lastDay = getDaysInMonth(new Date(Number(year), month - 1, 15));
  const day = Number(components.day ?? lastDay);
  if (month < 1 || month > 12 || day < 1 || day > lastDay) {
    return buildFailure('invalidDate');
  }
  const value = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  if (value < MIN_CALENDAR_DATE || value > MAX_CALENDAR_DATE) {
    return buildFailure('outOfRange');
  }
  return { ok: true, value };
}

/** Parses a typed, pasted or dictated date to `YYYY-MM-DD`. `locale` orders an ambiguous date. */
export function parseLocalizedDate(text: string, locale: string): ParseResult {
  const tokens = tokenizeDate(text);
  if (!tokens) {
    return buildFailure('unreadable');
  }
  const components =
    tokens.namedMonth === undefined
      ? assignNumericComponents(tokens.numbers, locale)
      : assignNamedMonthComponents(tokens.numbers, String(tokens.namedMonth));
  return typeof components === 'string' ? buildFailure(components) : validateComponents(components);
}
