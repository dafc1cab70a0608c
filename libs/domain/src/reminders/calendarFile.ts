import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import ICAL from 'ical.js';
import type { CardSummary, Field } from '../cards/card';
import { listKeyDates } from '../cards/keyDates';
import { addCalendarDays } from '../dates/calendarDate';
import { redactCard } from '../sharing';
import { FIRE_HOUR } from './fireTime';
import { getSuggestedLeadDays } from './leadDays';
import type { Reminder } from './reminder';

const SECONDS_PER_HOUR = 3_600;
/** Characters that iCalendar text forbids and ical.js does not escape: "\r". */
const CONTROL_CHARACTERS = /\p{Cc}+/gu;

interface CalendarOptions {
  /** The card's active reminders, which become alarms. */
  reminders: readonly Reminder[];
  defaultLeadDays: number;
  now: Date;
}

/** A key date without a reminder gets the suggested lead time. */
function listAlarmLeadDays(
  card: CardSummary,
  field: Field,
  { reminders, defaultLeadDays }: CalendarOptions,
): number[] {
  const leadDayCounts = reminders
    .filter(({ fieldKey }) => fieldKey === field.key)
    .map(({ leadDays }) => leadDays);
  return leadDayCounts.length > 0
    ? [...new Set(leadDayCounts)]
    : [getSuggestedLeadDays(card, field.key, defaultLeadDays)];
}

function buildAlarm(description: string, leadDays: number): ICAL.Component {
  // An all-day event starts at midnight, and the trigger is relative to that.
  const offsetSeconds = (FIRE_HOUR - leadDays * 24) * SECONDS_PER_HOUR;
  const alarm = new ICAL.Component('valarm');
  alarm.addPropertyWithValue('action', 'DISPLAY');
  alarm.addPropertyWithValue('description', description);
  alarm.addPropertyWithValue('trigger', ICAL.Duration.fromSeconds(offsetSeconds));
  return alarm;
}

function buildEvent(
  redactedCard: CardSummary,
  field: Field,
  options: CalendarOptions,
): ICAL.Component {
  const { id, title, createdAt, updatedAt } = redactedCard;
  const summary = `${title}: ${field.label}`.replace(CONTROL_CHARACTERS, ' ');
  // A calendar replaces the event with the same UID only when its sequence number has grown.
  const sequenceNumber = Math.floor((Date.parse(updatedAt) - Date.parse(createdAt)) / 1_000);
  const event = new ICAL.Component('vevent');
  event.addPropertyWithValue('uid', `${id}-${encodeURIComponent(field.key)}@holdall.app`);
  event.addPropertyWithValue('dtstamp', ICAL.Time.fromJSDate(options.now, true));
  event.addPropertyWithValue('sequence', Math.max(0, sequenceNumber));
  event.addPropertyWithValue('dtstart', ICAL.Time.fromDateString(field.value));
  event.addPropertyWithValue('dtend', ICAL.Time.fromDateString(addCalendarDays(field.value, 1)));
  event.addPropertyWithValue('summary', summary);
  event.addPropertyWithValue('transp', 'TRANSPARENT');
  for (const leadDays of listAlarmLeadDays(redactedCard, field, options)) {
    event.addSubcomponent(buildAlarm(summary, leadDays));
  }
  return event;
}

export function countCalendarEvents(card: CardSummary): number {
  return listKeyDates(redactCard(card)).length;
}

/** Returns an iCalendar file with an all-day event for each key date that is not sensitive. */
export function buildCalendarFile(card: CardSummary, options: CalendarOptions): Uint8Array {
  const { title, fields } = redactCard(card);
  const redactedCard = { ...card, title, fields };
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Holdall//Key dates//EN');
  for (const field of listKeyDates(redactedCard)) {
    calendar.addSubcomponent(buildEvent(redactedCard, field, options));
  }
  return utf8fromStringLoose(ICAL.stringify(calendar.toJSON()));
}
