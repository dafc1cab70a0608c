import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';

/** A date without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

export const MIN_CALENDAR_DATE = '1900-01-01';
export const MAX_CALENDAR_DATE = '2200-12-31';
export const MILLISECONDS_PER_DAY = 86_400_000;

export const calendarDateSchema = z.iso
  .date()
  .refine((date) => date >= MIN_CALENDAR_DATE && date <= MAX_CALENDAR_DATE);

/** Returns the date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns `hour`:00 on `date` in the device's time zone. Daylight saving never skips noon. */
export function toLocalInstant(date: CalendarDate, hour = 12): Date {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  const day = Number(date.slice(8, 10));
  return new Date(year, monthIndex, day, hour);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getLocalDate(addDays(toLocalInstant(date), dayCount));
}

/** Clamps to the end of a shorter month: 2027-01-31 plus 1 month is 2027-02-28. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return getLocalDate(addMonths(toLocalInstant(date), monthCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  // Date.parse reads a date-only string as UTC, where every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function countFullMonthsBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInMonths(toLocalInstant(endDate), toLocalInstant(startDate));
}
