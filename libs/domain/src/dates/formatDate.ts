import { format } from 'date-fns/format';
import { countDaysBetween, getLocalDate, toLocalInstant, type CalendarDate } from './calendarDate';
import { getDateOrder } from './dateOrder';

export type DateStyle = keyof typeof DATE_PATTERNS;

export interface DateContext {
  today: CalendarDate;
  locale: string;
}

// Every style names the month, so a displayed date is never ambiguous.
const DATE_PATTERNS = {
  short: { dayFirst: 'd MMM', monthFirst: 'MMM d' },
  medium: { dayFirst: 'd MMM yyyy', monthFirst: 'MMM d, yyyy' },
  long: { dayFirst: 'd MMMM yyyy', monthFirst: 'MMMM d, yyyy' },
  weekdayShort: { dayFirst: 'EEE d MMM', monthFirst: 'EEE, MMM d' },
  weekdayMedium: { dayFirst: 'EEE d MMM yyyy', monthFirst: 'EEE, MMM d, yyyy' },
};

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

export function formatLocalizedDate(
  date: CalendarDate,
  locale: string,
  style: DateStyle = 'medium',
): string {
  const { dayFirst, monthFirst } = DATE_PATTERNS[style];
  return format(
    toLocalInstant(date),
    getDateOrder(locale) === 'monthFirst' ? monthFirst : dayFirst,
  );
}

/** Omits the current year: "29 Jan", "2 Jun 2028". */
export function formatCompactDate(date: CalendarDate, { today, locale }: DateContext): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatLocalizedDate(date, locale, isCurrentYear ? 'short' : 'medium');
}

export function formatTime(instant: Date, locale: string): string {
  return format(instant, getDateOrder(locale) === 'monthFirst' ? 'h:mm a' : 'HH:mm');
}

/** Formats an ISO instant for the middle of a sentence: "today, 09:12", "14 Feb, 09:00". */
export function formatInstant(isoInstant: string, context: DateContext): string {
  const instant = new Date(isoInstant);
  const date = getLocalDate(instant);
  const dayText =
    RELATIVE_DAY_NAMES[countDaysBetween(context.today, date)] ?? formatCompactDate(date, context);
  return `${dayText}, ${formatTime(instant, context.locale)}`;
}
