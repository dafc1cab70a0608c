import {
  addCalendarDays,
  MAX_CALENDAR_DATE,
  getLocalDate,
  type CalendarDate,
} from '../dates/calendarDate';
import { isFireTimeAhead } from './fireTime';
import { findNextRepeatDates, getCurrentOccurrence } from './occurrences';
import type { Reminder } from './reminder';

interface SnoozeLimit {
  maximumDate: CalendarDate;
  limitReason?: 'keyDate' | 'nextRepeat';
}

export interface SnoozeRange extends SnoozeLimit {
  minimumDate: CalendarDate;
}

interface SnoozeOption {
  label: string;
  date: CalendarDate;
}

const SNOOZE_PRESETS = [
  { dayCount: 1, labelFromToday: 'Tomorrow', labelFromFireDate: 'A day later' },
  { dayCount: 3, labelFromToday: 'In 3 days', labelFromFireDate: '3 days later' },
  { dayCount: 7, labelFromToday: 'In a week', labelFromFireDate: 'A week later' },
];

/** A snooze only postpones, so it counts from the fire date while that is still ahead. */
function getSnoozeStartDate(reminder: Reminder, now: Date): CalendarDate {
  const { fireDate } = getCurrentOccurrence(reminder);
  const today = getLocalDate(now);
  return fireDate > today ? fireDate : today;
}

/** A snooze must not pass a key date that is still ahead, or replace the next repeat. */
function getSnoozeLimit(reminder: Reminder, now: Date): SnoozeLimit {
  const { dueDate, fireDate } = getCurrentOccurrence(reminder);
  const nextFireDate = findNextRepeatDates(reminder, fireDate)?.fireDate;
  const limit: SnoozeLimit =
    reminder.fieldKey !== undefined && isFireTimeAhead(dueDate, now)
      ? { maximumDate: dueDate, limitReason: 'keyDate' }
      : { maximumDate: MAX_CALENDAR_DATE };
  return nextFireDate !== undefined && nextFireDate <= limit.maximumDate
    ? { maximumDate: addCalendarDays(nextFireDate, -1), limitReason: 'nextRepeat' }
    : limit;
}

/** Returns undefined when no later 09:00 is within the limit. */
export function findSnoozeRange(reminder: Reminder, now: Date): SnoozeRange | undefined {
  const limit = getSnoozeLimit(reminder, now);
  const { maximumDate } = limit;
  if (
    getCurrentOccurrence(reminder).fireDate >= maximumDate ||
    !isFireTimeAhead(maximumDate, now)
  ) {
    return undefined;
  }
  const nextDate = addCalendarDays(getSnoozeStartDate(reminder, now), 1);
  return { ...limit, minimumDate: nextDate < maximumDate ? nextDate : maximumDate };
}

export function clampSnoozeDate(
  date: CalendarDate,
  { minimumDate, maximumDate }: SnoozeRange,
): CalendarDate {
  if (date < minimumDate) {
    return minimumDate;
  }
  return date > maximumDate ? maximumDate : date;
}

/** The key date itself replaces the presets that would pass it. */
export function listSnoozeOptions(reminder: Reminder, now: Date): SnoozeOption[] {
  const range = findSnoozeRange(reminder, now);
  if (!range) {
    return [];
  }
  const startDate = getSnoozeStartDate(reminder, now);
  const options = SNOOZE_PRESETS.map((preset) => ({
    label: startDate === getLocalDate(now) ? preset.labelFromToday : preset.labelFromFireDate,
    date: addCalendarDays(startDate, preset.dayCount),
  })).filter(({ date }) => date <= range.maximumDate);
  const isKeyDateMissing =
    range.limitReason === 'keyDate' &&
    options.length < SNOOZE_PRESETS.length &&
    options.at(-1)?.date !== range.maximumDate;
  return isKeyDateMissing
    ? [...options, { label: 'On the day', date: range.maximumDate }]
    : options;
}
