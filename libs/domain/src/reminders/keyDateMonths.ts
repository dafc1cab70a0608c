import { format } from 'date-fns/format';
import type { CardSummary, Field } from '../cards/card';
import { isFilledKeyDate } from '../cards/keyDates';
import { addCalendarMonths, toLocalInstant, type CalendarDate } from '../dates/calendarDate';
import { compareStrings } from '../text/compareStrings';
import { countCalendarMonthsBetween } from './occurrences';

const MONTH_COUNT = 12;

export interface KeyDateEntry {
  card: CardSummary;
  field: Field;
}

export interface KeyDateMonth {
  /** "January 2027" */
  name: string;
  /** In chronological order. */
  entries: KeyDateEntry[];
}

/** Groups the key dates from `today` on into the current month and the 11 that follow. */
export function groupKeyDatesByMonth(
  cards: readonly CardSummary[],
  today: CalendarDate,
): KeyDateMonth[] {
  const months = Array.from({ length: MONTH_COUNT }, (_, monthIndex): KeyDateMonth => ({
    name: format(toLocalInstant(addCalendarMonths(today, monthIndex)), 'MMMM yyyy'),
    entries: [],
  }));
  for (const card of cards) {
    for (const field of card.fields) {
      if (isFilledKeyDate(field) && field.value >= today) {
        months[countCalendarMonthsBetween(today, field.value)]?.entries.push({ card, field });
      }
    }
  }
  for (const { entries } of months) {
    entries.sort((left, right) => compareStrings(left.field.value, right.field.value));
  }
  return months;
}
