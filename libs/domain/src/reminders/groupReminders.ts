import { addCalendarDays, toLocalInstant, type CalendarDate } from '../dates/calendarDate';
import { compareStrings } from '../text/compareStrings';
import type { Reminder } from './reminder';

/** "This week" is today and this many days after it. */
export const THIS_WEEK_DAYS = 7;

type ReminderGroups = Record<'overdue' | 'thisWeek' | 'later', Reminder[]>;

export function compareFireTimes(left: { fireAt: string }, right: { fireAt: string }): number {
  return compareStrings(left.fireAt, right.fireAt);
}

/** Each group is in chronological order. `now` is an ISO instant. */
export function groupReminders(
  activeReminders: readonly Reminder[],
  now: string,
  today: CalendarDate,
): ReminderGroups {
  const weekEnd = toLocalInstant(addCalendarDays(today, THIS_WEEK_DAYS + 1), 0).toISOString();
  const reminders = [...activeReminders].sort(compareFireTimes);
  return {
    overdue: reminders.filter(({ fireAt }) => fireAt <= now),
    thisWeek: reminders.filter(({ fireAt }) => fireAt > now && fireAt < weekEnd),
    later: reminders.filter(({ fireAt }) => fireAt >= weekEnd),
  };
}
