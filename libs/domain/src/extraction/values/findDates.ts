import { countDaysBetween, type CalendarDate } from '../../dates/calendarDate';
import { parseLocalizedDate } from '../../dates/parseLocalizedDate';
import { createDetail, type ExtractedDetail } from '../extraction';
import type { TextCell } from '../layout/groupRows';
import { listLabelledCells } from '../layout/labelledCells';
import type { ParsedDocument } from '../parseDocument';
import { DATE_PATTERNS } from './datePatterns';
import type { DateOrderInference } from './inferDateOrder';

export interface DateMatch {
  value: CalendarDate;
  /** The reading with day and month exchanged; equal to `value` when there is only one. */
  alternativeValue: CalendarDate;
  isOrderSettled: boolean;
  lineIndex: number;
}

const DAY_FIRST_LOCALE = 'en-GB';
const MONTH_FIRST_LOCALE = 'en-US';
/** Every date has one: "26". */
const DIGIT_PAIR = /\d\d/;
/** Two masked dates with no word between them: "¤ ¤". */
const ADJACENT_DATES = /¤[^a-z¤]{0,5}¤/;

function parseDateMatch(
  text: string,
  lineIndex: number,
  order: DateOrderInference,
): DateMatch | undefined {
  const dayFirst = parseLocalizedDate(text, DAY_FIRST_LOCALE);
  const monthFirst = parseLocalizedDate(text, MONTH_FIRST_LOCALE);
  if (!dayFirst.ok || !monthFirst.ok) {
    return undefined;
  }
  // Regions that write the month first rarely separate with points.
  const isMonthFirst = order.isMonthFirst && !text.includes('.');
  const isAmbiguous = dayFirst.value !== monthFirst.value;
  return {
    value: isMonthFirst ? monthFirst.value : dayFirst.value,
    alternativeValue: isMonthFirst ? dayFirst.value : monthFirst.value,
    isOrderSettled: !isAmbiguous || (order.isSettled && isMonthFirst === order.isMonthFirst),
    lineIndex,
  };
}

/** Returns the dates in `cell` from left to right, in the first format that yields any. */
export function findDates(cell: TextCell, order: DateOrderInference): DateMatch[] {
  if (!DIGIT_PAIR.test(cell.foldedText)) {
    return [];
  }
  for (const pattern of DATE_PATTERNS) {
    const texts = cell.foldedText.match(pattern) ?? [];
    const dates = texts.flatMap((text) => parseDateMatch(text, cell.lineIndex, order) ?? []);
    if (dates.length > 0) {
      return dates;
    }
  }
  return [];
}

function maskDates(foldedText: string): string {
  return DATE_PATTERNS.reduce((text, pattern) => text.replace(pattern, '¤'), foldedText);
}

function sortDates(dates: readonly DateMatch[]): DateMatch[] {
  return [...dates].sort((first, second) => countDaysBetween(second.value, first.value));
}

export function listLabelledDates(document: ParsedDocument, label: RegExp): DateMatch[] {
  return listLabelledCells(document.rows, label).flatMap((cell) =>
    findDates(cell, document.dateOrder),
  );
}

/**
 * A recogniser can merge the columns of a table into one line of several dates. `preference` then
 * selects one, with low confidence.
 */
export function findLabelledDate(
  { rows, dateOrder }: ParsedDocument,
  label: RegExp,
  preference: 'earliest' | 'latest',
): ExtractedDetail | undefined {
  for (const cell of listLabelledCells(rows, label)) {
    const dates = findDates(cell, dateOrder);
    const isMergedRow = dates.length > 1 && ADJACENT_DATES.test(maskDates(cell.foldedText));
    const date = isMergedRow ? sortDates(dates).at(preference === 'latest' ? -1 : 0) : dates[0];
    if (date) {
      return createDetail(date.value, date.isOrderSettled && !isMergedRow, [date]);
    }
  }
  return undefined;
}
