import { addCalendarDays, getLocalDate, type CalendarDate } from '../dates/calendarDate';
import { computeFireTime, toFireAt } from './fireTime';
import {
  alignFireAt,
  buildNotificationId,
  findNextOccurrence,
  findRepeatDateAfter,
  getCurrentOccurrence,
  getReminderRule,
  type Occurrence,
  type ReminderRule,
  type ScheduleContext,
} from './occurrences';
import { isActiveReminder, type Reminder } from './reminder';

function moveToOccurrence(
  reminder: Reminder,
  occurrence: Occurrence,
  state: Reminder['state'],
): Reminder {
  return {
    ...reminder,
    ...getReminderRule(reminder),
    ...occurrence,
    state,
    notificationId: buildNotificationId(reminder.id, occurrence.fireDate),
    isLate: false,
  };
}

/** A repeating rule whose anchor date has passed starts at its next due date. */
export function computeFirstOccurrence(
  rule: ReminderRule,
  now: Date,
): Occurrence & { isLate: boolean } {
  const yesterday = addCalendarDays(getLocalDate(now), -1);
  const dueDate = findRepeatDateAfter(rule, yesterday) ?? rule.anchorDate;
  const { fireAt, isLate } = computeFireTime({ keyDate: dueDate, leadDays: rule.leadDays, now });
  return { dueDate, fireDate: getLocalDate(new Date(fireAt)), fireAt, isLate };
}

export function createReminder(
  { id, cardId }: Pick<Reminder, 'id' | 'cardId'>,
  rule: ReminderRule,
  now: Date,
): Reminder {
  const occurrence = computeFirstOccurrence(rule, now);
  const notificationId = buildNotificationId(id, occurrence.fireDate);
  return { id, cardId, ...rule, ...occurrence, state: 'scheduled', notificationId };
}

export function hasReminderRule(reminder: Reminder, rule: ReminderRule): boolean {
  const currentRule = getReminderRule(reminder);
  return (
    currentRule.fieldKey === rule.fieldKey &&
    currentRule.anchorDate === rule.anchorDate &&
    currentRule.leadDays === rule.leadDays &&
    currentRule.repeat === rule.repeat &&
    currentRule.repeatInterval === rule.repeatInterval
  );
}

/**
 * Applies the clock and the time zone. The current occurrence of an ignored series becomes the
 * latest one that has fired. Returns the same object when nothing changes.
 */
export function refreshReminder(reminder: Reminder, context: ScheduleContext): Reminder {
  if (!isActiveReminder(reminder)) {
    return reminder;
  }
  const current = getCurrentOccurrence(reminder);
  if (current.fireAt > context.now) {
    const fireAt = alignFireAt(current.fireAt, current.fireDate, context.now);
    return fireAt === current.fireAt ? reminder : { ...reminder, fireAt };
  }
  let firedReminder: Reminder =
    reminder.state === 'fired' ? reminder : { ...reminder, state: 'fired' };
  let next = findNextOccurrence(reminder, current, context);
  while (next && next.fireAt <= context.now) {
    firedReminder = moveToOccurrence(reminder, next, 'fired');
    next = findNextOccurrence(reminder, next, context);
  }
  return firedReminder;
}

/** Rolls a refreshed repeating reminder forward, and finishes any other. */
export function applyCompletion(reminder: Reminder, context: ScheduleContext): Reminder {
  const next = findNextOccurrence(reminder, getCurrentOccurrence(reminder), context);
  return next
    ? moveToOccurrence(reminder, next, 'scheduled')
    : { ...reminder, state: 'done', notificationId: undefined };
}

/** `fireDate` must be inside the range that findSnoozeRange returns. */
export function applySnooze(reminder: Reminder, fireDate: CalendarDate): Reminder {
  const { dueDate } = getCurrentOccurrence(reminder);
  return moveToOccurrence(reminder, { dueDate, fireDate, fireAt: toFireAt(fireDate) }, 'snoozed');
}

/** Restarts `reminder` from a new anchor date, whatever its state. */
export function applyAnchorDate(reminder: Reminder, anchorDate: CalendarDate, now: Date): Reminder {
  return createReminder(reminder, { ...getReminderRule(reminder), anchorDate }, now);
}
