import { addCalendarDays, addCalendarMonths, type CalendarDate } from '../dates/calendarDate';
import type { DateContext } from '../dates/formatDate';
import { parseLocalizedDate } from '../dates/parseLocalizedDate';
import { formatCount } from '../text/formatCount';
import type { Field } from './card';

// The fields in this file belong to a draft, so their values are input text.

interface DateSuggestion {
  label: string;
  date: CalendarDate;
}

const RETURN_WINDOW_DAY_COUNTS = [14, 30, 90];
const TERM_YEAR_COUNTS = [1, 2, 5];

/** Matches a template's key or a label that the user wrote: "purchaseDate", "Bought on". */
const PURCHASE_DATE_NAME = /purchase|bought/i;
/** "startDate", "Date of issue" */
const START_DATE_NAME = /start|issue/i;
/** "returnDate", "Return by" */
const RETURN_DATE_NAME = /return/i;

function isDateFieldNamed(field: Field, namePattern: RegExp): boolean {
  return field.type === 'date' && (namePattern.test(field.key) || namePattern.test(field.label));
}

function parseDateInput(field: Field | undefined, locale: string): CalendarDate | undefined {
  const result = parseLocalizedDate(field?.value ?? '', locale);
  return result.ok ? result.value : undefined;
}

function isTermStart(field: Field): boolean {
  return isDateFieldNamed(field, PURCHASE_DATE_NAME) || isDateFieldNamed(field, START_DATE_NAME);
}

/** Returns the index of the purchase or start date that suggestions count from, or -1. */
export function findTermStartIndex(fields: readonly Field[]): number {
  return fields.findIndex(isTermStart);
}

/** Offsets count from `termStartField`, or from today while that has no valid date. */
export function listDateSuggestions(
  field: Field,
  termStartField: Field | undefined,
  { today, locale }: DateContext,
): DateSuggestion[] {
  if (isTermStart(field)) {
    return [
      { label: 'Today', date: today },
      { label: 'Yesterday', date: addCalendarDays(today, -1) },
    ];
  }
  const startDate = parseDateInput(termStartField, locale) ?? today;
  if (isDateFieldNamed(field, RETURN_DATE_NAME)) {
    return RETURN_WINDOW_DAY_COUNTS.map((dayCount) => ({
      label: `+${formatCount(dayCount, 'day')}`,
      date: addCalendarDays(startDate, dayCount),
    }));
  }
  if (!field.isKeyDate) {
    return [];
  }
  return TERM_YEAR_COUNTS.map((yearCount) => ({
    label: `+${formatCount(yearCount, 'year')}`,
    date: addCalendarMonths(startDate, yearCount * 12),
  }));
}

/** Returns a user-facing warning when `field` is a return date before the purchase date. */
export function findReturnDateWarning(
  field: Field,
  termStartField: Field | undefined,
  locale: string,
): string | undefined {
  if (
    !termStartField ||
    !isDateFieldNamed(termStartField, PURCHASE_DATE_NAME) ||
    !isDateFieldNamed(field, RETURN_DATE_NAME)
  ) {
    return undefined;
  }
  const returnDate = parseDateInput(field, locale);
  const purchaseDate = parseDateInput(termStartField, locale);
  return returnDate && purchaseDate && returnDate < purchaseDate
    ? 'This is before the purchase date'
    : undefined;
}
