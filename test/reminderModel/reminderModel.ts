import type { ReminderRule } from '@holdall/domain';

// The expected behaviour of reminders, written without the app's date and scheduling code. Each
// reminder is an explicit list of future occurrences.

const MILLISECONDS_PER_DAY = 86_400_000;
const SERIES_LENGTH_MONTHS = 240;

interface ModelOccurrence {
  dueDate: string;
  fireDate: string;
  fireTime: number;
}

export interface ModelCard {
  id: string;
  keyDate: string;
  deletionTime?: number;
}

export interface ModelReminder {
  id: string;
  card: ModelCard;
  rule: ReminderRule;
  isDeleted: boolean;
  /** The occurrence that has fired and is neither snoozed nor done. */
  overdue?: ModelOccurrence;
  upcoming: ModelOccurrence[];
}

export function addDays(date: string, dayCount: number) {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

function addMonths(date: string, monthCount: number) {
  const [year, month, day] = date.split('-').map(Number);
  const sameDayTime = Date.UTC(year, month - 1 + monthCount, day);
  const monthEndTime = Date.UTC(year, month + monthCount, 0);
  return new Date(Math.min(sameDayTime, monthEndTime)).toISOString().slice(0, 10);
}

export function getLocalDate(now: Date) {
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

function getMorningTime(date: string) {
  return new Date(`${date}T09:00`).getTime();
}

function buildOccurrence(dueDate: string, fireDate: string): ModelOccurrence {
  return { dueDate, fireDate, fireTime: getMorningTime(fireDate) };
}

function listDueDates({ anchorDate, repeat, repeatInterval }: ReminderRule, today: string) {
  if (repeat === 'none') {
    return [anchorDate];
  }
  const periodMonths = repeatInterval * (repeat === 'yearly' ? 12 : 1);
  return Array.from({ length: SERIES_LENGTH_MONTHS / repeatInterval }, (_, index) =>
    addMonths(anchorDate, index * periodMonths),
  ).filter((date) => date >= today);
}

export function isActive({ card, overdue, upcoming }: ModelReminder) {
  return card.deletionTime === undefined && (overdue !== undefined || upcoming.length > 0);
}

export function applyRule(reminder: ModelReminder, rule: ReminderRule, now: Date) {
  const today = getLocalDate(now);
  reminder.rule = rule;
  reminder.overdue = undefined;
  reminder.upcoming = listDueDates(rule, today).map((dueDate) =>
    buildOccurrence(dueDate, addDays(dueDate, -rule.leadDays)),
  );
  const [first] = reminder.upcoming;
  if (first.fireTime <= now.getTime()) {
    const late = buildOccurrence(first.dueDate, addDays(today, now.getHours() < 9 ? 0 : 1));
    reminder.upcoming = [
      late,
      ...reminder.upcoming.filter(({ fireDate }) => fireDate > late.fireDate),
    ];
  }
}

export function applyDone(reminder: ModelReminder) {
  if (reminder.overdue) {
    reminder.overdue = undefined;
  } else {
    reminder.upcoming.shift();
  }
}

/** Postpones one occurrence and removes none. Returns the date that the user asks for. */
export function applySnooze(reminder: ModelReminder, dayCount: number, now: Date) {
  const [{ dueDate, fireDate }, ...repeats] = [reminder.overdue ?? [], reminder.upcoming].flat();
  const requestedDate = addDays([fireDate, getLocalDate(now)].sort()[1], dayCount);
  const upperBounds = [requestedDate];
  if (reminder.rule.fieldKey !== undefined && getMorningTime(dueDate) > now.getTime()) {
    upperBounds.push(dueDate);
  }
  if (repeats.length > 0) {
    upperBounds.push(addDays(repeats[0].fireDate, -1));
  }
  const snoozed = buildOccurrence(dueDate, upperBounds.sort()[0]);
  if (snoozed.fireDate > fireDate && snoozed.fireTime > now.getTime()) {
    reminder.overdue = undefined;
    reminder.upcoming = [snoozed, ...repeats];
  }
  return requestedDate;
}

/** An occurrence whose local 09:00 has passed keeps its instant. */
export function applyTimeZone(reminder: ModelReminder, now: Date) {
  for (const occurrence of reminder.upcoming) {
    if (getMorningTime(occurrence.fireDate) > now.getTime()) {
      occurrence.fireTime = getMorningTime(occurrence.fireDate);
    }
  }
}

/** Returns the deliveries up to `now`, each as "INSTANT REMINDER_ID". */
export function takeDueDeliveries(reminder: ModelReminder, now: Date) {
  const deliveries: string[] = [];
  while (reminder.upcoming[0]?.fireTime <= now.getTime()) {
    reminder.overdue = reminder.upcoming.shift();
    deliveries.push(`${new Date(reminder.overdue.fireTime).toISOString()} ${reminder.id}`);
  }
  return reminder.card.deletionTime === undefined ? deliveries : [];
}
