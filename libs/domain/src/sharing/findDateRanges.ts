import type { CalendarDate } from '../dates/calendarDate';
import { DATE_STOP_WORDS, MONTH_NUMBER_BY_NAME, ORDINAL_WORDS } from '../dates/dateWords';
import { toAlphanumeric } from '../text/toAlphanumeric';
import type { OmittedRange } from './omitRanges';

/** A run of digits or of letters: "07MAR85" has "07", "MAR" and "85". */
const TOKEN = /\p{Nd}+|[\p{L}\u0300-\u036f]+/gu;
/** "85" or "1985". */
const YEAR = /^(\d\d){1,2}$/;
/** "7" or "07". */
const DAY_OR_MONTH = /^\d\d?$/;
/** Dates without separators: "850307", "19850307", "07031985". */
const UNSEPARATED_DATES = [
  /^(\d\d)(\d\d)(\d\d)$/,
  /^(\d{4})(\d\d)(\d\d)$/,
  /^(\d\d)(\d\d)(\d{4})$/,
];

interface Token extends OmittedRange {
  word: string;
}

/** Joins "twenty" and "first", and the two languages of a passport's "MAR/MARS". */
function joinWords(firstWord: string, secondWord: string): string | undefined {
  const month = MONTH_NUMBER_BY_NAME.get(firstWord);
  if (month !== undefined && month === MONTH_NUMBER_BY_NAME.get(secondWord)) {
    return firstWord;
  }
  const joinedWord = firstWord + secondWord;
  return ORDINAL_WORDS.includes(joinedWord) ? joinedWord : undefined;
}

function listTokens(text: string): Token[] {
  const tokens: Token[] = [];
  for (const match of text.matchAll(TOKEN)) {
    const word = toAlphanumeric(match[0]);
    const end = match.index + match[0].length;
    const previousToken = tokens.at(-1);
    const joinedWord = previousToken && joinWords(previousToken.word, word);
    if (previousToken && joinedWord) {
      previousToken.word = joinedWord;
      previousToken.end = end;
    } else if (!DATE_STOP_WORDS.has(word)) {
      tokens.push({ word, start: match.index, end });
    }
  }
  return tokens;
}

function buildDates(yearWord: string, monthWord: string, dayWord: string): CalendarDate[] {
  if (!YEAR.test(yearWord)) {
    return [];
  }
  const month = DAY_OR_MONTH.test(monthWord)
    ? Number(monthWord)
    : MONTH_NUMBER_BY_NAME.get(monthWord);
  const day = DAY_OR_MONTH.test(dayWord) ? Number(dayWord) : ORDINAL_WORDS.indexOf(dayWord) + 1;
  if (!month || month > 12 || day === 0 || day > 31) {
    return [];
  }
  const monthAndDay = [month, day].map((number) => String(number).padStart(2, '0')).join('-');
  const years = yearWord.length === 2 ? [`19${yearWord}`, `20${yearWord}`] : [yearWord];
  return years.map((year) => `${year}-${monthAndDay}`);
}

function listCandidates([first = '', second = '', third = '']: string[]): CalendarDate[] {
  return [
    ...buildDates(first, second, third),
    ...buildDates(third, second, first),
    ...buildDates(third, first, second),
  ];
}

/** `words` is the three components of a date, or one word without separators. */
function parseWords(words: string[]): CalendarDate[] {
  if (words.length === 1) {
    return UNSEPARATED_DATES.flatMap((pattern) =>
      listCandidates(pattern.exec(words.join(''))?.slice(1) ?? []),
    );
  }
  return words.length === 3 ? listCandidates(words) : [];
}

/** Returns every date that the whole of `text` can mean, in any component order and century. */
export function listDateReadings(text: string): CalendarDate[] {
  return parseWords(listTokens(text).map((token) => token.word));
}

/** Finds each range that can mean one of `dates`. The writer's locale is unknown. */
export function findDateRanges(text: string, dates: CalendarDate[]): OmittedRange[] {
  if (dates.length === 0) {
    return [];
  }
  const tokens = listTokens(text);
  const words = tokens.map((token) => token.word);
  return tokens.flatMap(({ start }, index) =>
    [1, 3]
      .filter((wordCount) =>
        parseWords(words.slice(index, index + wordCount)).some((date) => dates.includes(date)),
      )
      .map((wordCount) => ({
        start,
        end: Math.max(...tokens.slice(index, index + wordCount).map(({ end }) => end)),
      })),
  );
}
