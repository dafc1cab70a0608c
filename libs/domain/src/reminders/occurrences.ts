import {
  addCalendarDays,
  addCalendarMonths,
  MAX_CALENDAR_DATE,
  getLocalDate,
  type CalendarDate,
} from '../dates/calendarDate';
import { toFireAt } from './fireTime';
import type { Reminder } from './reminder';

/** One notification of a reminder. */
export interface Occurrence {
  dueDate: CalendarDate;
  fireDate: CalendarDate;
  fireAt: string;
}

/** What the user chooses; every occurrence follows from it. */
export interface ReminderRule extends Pick<Reminder, 'fieldKey' | 'leadDays' | 'repeat'> {
  anchorDate: CalendarDate;
  repeatInterval: number;
}

export interface ScheduleContext {
  /** An ISO instant. */
  now: string;
  /** The instants last handed to the system, by notification id. */
  scheduledFireTimes: Readonly<Record<string, string>>;
}

export function buildNotificationId(reminderId: string, fireDate: CalendarDate): string {
  return `${reminderId}@${fireDate}`;
}

/** An imported reminder can lack the optional dates; they then follow from `fireAt`. */
export function getCurrentOccurrence(reminder: Reminder): Occurrence {
  const fireDate = reminder.fireDate ?? getLocalDate(new Date(reminder.fireAt));
  const dueDate =
    reminder.dueDate ?? reminder.anchorDate ?? addCalendarDays(fireDate, reminder.leadDays);
  return { dueDate, fireDate, fireAt: reminder.fireAt };
}

export function getCurrentNotificationId(reminder: Reminder): string {
  return buildNotificationId(reminder.id, getCurrentOccurrence(reminder).fireDate);
}

export function getReminderRule(reminder: Reminder): ReminderRule {
  const { fieldKey, leadDays, repeat, repeatInterval = 1 } = reminder;
  const anchorDate = reminder.anchorDate ?? getCurrentOccurrence(reminder).dueDate;
  return { fieldKey, anchorDate, leadDays, repeat, repeatInterval };
}

/** Ignores the day of the month: there is 1 month from 2027-01-31 to 2027-02-01. */
export function countCalendarMonthsBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  const yearCount = Number(endDate.slice(0, 4)) - Number(startDate.slice(0, 4));
  return yearCount * 12 + Number(endDate.slice(5, 7)) - Number(startDate.slice(5, 7));
}

/** Returns the first due date of a repeating `rule` after `date`. */
export function findRepeatDateAfter(
  rule: ReminderRule,
  date: CalendarDate,
): CalendarDate | undefined {
  if (rule.repeat === 'none') {
    return undefined;
  }
  const periodMonths = rule.repeatInterval * (rule.repeat === 'yearly' ? 12 : 1);
  const elapsedMonths = Math.max(0, countCalendarMonthsBetween(rule.anchorDate, date));
  const offsetMonths = elapsedMonths - (elapsedMonths % periodMonths);
  const candidateDate = addCalendarMonths(rule.anchorDate, offsetMonths);
  const dueDate =
    candidateDate > date
      ? candidateDate
      : addCalendarMonths(rule.anchorDate, offsetMonths + periodMonths);
  return dueDate <= MAX_CALENDAR_DATE ? dueDate : undefined;
}

/**
 * Moves a scheduled instant to 09:00 in the current time zone, unless either has passed: moving it
 * across `now` would deliver the notification twice, or never.
 */
export function alignFireAt(
  scheduledFireAt: string | undefined,
  fireDate: CalendarDate,
  now: string,
): string {
  const localFireAt = toFireAt(fireDate);
  if (scheduledFireAt === undefined || (scheduledFireAt > now && localFireAt > now)) {
    return localFireAt;
  }
  return scheduledFireAt;
}

/** Returns the dates of the first repeat that fires after `fireDate`. */
export function findNextRepeatDates(
  reminder: Reminder,
  fireDate: CalendarDate,
): Omit<Occurrence, 'fireAt'> | undefined {
  if (reminder.repeat === 'none') {
    return undefined;
  }
  const coveredDate = addCalendarDays(fireDate, reminder.leadDays);
  const dueDate = findRepeatDateAfter(getReminderRule(reminder), coveredDate);
  return dueDate === undefined
    ? undefined
    : { dueDate, fireDate: addCalendarDays(dueDate, -reminder.leadDays) };
}

export function findNextOccurrence(
  reminder: Reminder,
  previous: Occurrence,
  { now, scheduledFireTimes }: ScheduleContext,
): Occurrence | undefined {
  const dates = findNextRepeatDates(reminder, previous.fireDate);
  if (!dates) {
    return undefined;
  }
  const scheduledFireAt = scheduledFireTimes[buildNotificationId(reminder.id, dates.fireDate)];
  return { ...dates, fireAt: alignFireAt(scheduledFireAt, dates.fireDate, now) };
}
