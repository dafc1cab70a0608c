import {
  addCalendarDays,
  MAX_CALENDAR_DATE,
  toCalendarDate,
  type CalendarDate,
} from '../dates/calendarDate';
import { isFireTimeAhead } from './fireTime';
import { getCurrentOccurrence } from './occurrences';
import type { Reminder } from './reminder';

export interface SnoozeRange {
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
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
  const today = toCalendarDate(now);
  return fireDate > today ? fireDate : today;
}

/** Returns undefined when the reminder already fires on a key date that is still ahead. */
export function findSnoozeRange(reminder: Reminder, now: Date): SnoozeRange | undefined {
  const { dueDate, fireDate } = getCurrentOccurrence(reminder);
  const isKeyDateAhead = reminder.fieldKey !== undefined && isFireTimeAhead(dueDate, now);
  const maximumDate = isKeyDateAhead ? dueDate : MAX_CALENDAR_DATE;
  if (fireDate >= maximumDate) {
    return undefined;
  }
  const nextDate = addCalendarDays(getSnoozeStartDate(reminder, now), 1);
  return { minimumDate: nextDate < maximumDate ? nextDate : maximumDate, maximumDate };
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
    label: startDate === toCalendarDate(now) ? preset.labelFromToday : preset.labelFromFireDate,
    date: addCalendarDays(startDate, preset.dayCount),
  })).filter(({ date }) => date <= range.maximumDate);
  const isComplete =
    options.length === SNOOZE_PRESETS.length || options.at(-1)?.date === range.maximumDate;
  return isComplete ? options : [...options, { label: 'On the day', date: range.maximumDate }];
}
