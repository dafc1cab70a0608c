import type { CardSummary, Field } from '../cards/card';
import { countDaysBetween, getLocalDate } from '../dates/calendarDate';
import {
  formatLocalizedDate,
  formatCompactDate,
  formatInstant,
  formatTime,
  type DateContext,
} from '../dates/formatDate';
import { THIS_WEEK_DAYS } from './groupReminders';
import { describeLeadDays } from './leadDays';
import {
  getCurrentOccurrence,
  getReminderRule,
  type Occurrence,
  type ReminderRule,
} from './occurrences';
import type { Reminder } from './reminder';

/** Returns the filled date field that `fieldKey` names. */
export function findDateField(
  card: Pick<CardSummary, 'fields'>,
  fieldKey: string | undefined,
): Field | undefined {
  return card.fields.find(
    ({ key, type, value }) => key === fieldKey && type === 'date' && value !== '',
  );
}

/** For the middle of a sentence: "tomorrow, 09:00", "Fri 15 Jan, 09:00", "14 Feb, 09:00". */
export function formatFireTime(fireAt: string, context: DateContext): string {
  const instant = new Date(fireAt);
  const fireDate = getLocalDate(instant);
  const dayCount = countDaysBetween(context.today, fireDate);
  if (dayCount <= 1 || dayCount > THIS_WEEK_DAYS) {
    return formatInstant(fireAt, context);
  }
  return `${formatLocalizedDate(fireDate, context.locale, 'weekdayShort')}, ${formatTime(instant, context.locale)}`;
}

/** "every 3 months", "every year", "14 days before", "once" */
export function describeReminderRule({
  fieldKey,
  leadDays,
  repeat,
  repeatInterval,
}: ReminderRule): string {
  if (repeat === 'none') {
    return fieldKey === undefined ? 'once' : describeLeadDays(leadDays);
  }
  const unit = repeat === 'yearly' ? 'year' : 'month';
  return repeatInterval === 1 ? `every ${unit}` : `every ${repeatInterval} ${unit}s`;
}

/** For the middle of a sentence: "tomorrow, 09:00 · 3 days before". */
export function describeReminder(reminder: Reminder, context: DateContext): string {
  const fireTimeText = formatFireTime(reminder.fireAt, context);
  // A late reminder does not fire at its lead time.
  if (reminder.isLate && reminder.repeat === 'none') {
    return fireTimeText;
  }
  const detail =
    reminder.state === 'snoozed' ? 'snoozed' : describeReminderRule(getReminderRule(reminder));
  return `${fireTimeText} · ${detail}`;
}

/** Explains a late occurrence, and says so when it falls after the date that it is about. */
export function describeLateOccurrence(
  { dueDate, fireDate, fireAt }: Occurrence,
  context: DateContext,
): string {
  const explanation = `That time has passed, so this reminder comes late: ${formatFireTime(fireAt, context)}.`;
  return fireDate > dueDate
    ? `${explanation} That’s after the date itself, ${formatCompactDate(dueDate, context)}.`
    : explanation;
}

/** The confirmation that follows every way of setting a reminder. */
export function describeSavedReminder(reminder: Reminder, context: DateContext): string {
  return reminder.isLate
    ? describeLateOccurrence(getCurrentOccurrence(reminder), context)
    : `Reminder set for ${formatFireTime(reminder.fireAt, context)}.`;
}
