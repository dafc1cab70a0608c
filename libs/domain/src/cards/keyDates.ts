import { countDaysBetween, countFullMonthsBetween, type CalendarDate } from '../dates/calendarDate';
import { formatCompactDate, type DateContext } from '../dates/formatDate';
import { formatCount } from '../text/formatCount';
import type { Card, Field } from './card';

export const EXPIRING_SOON_DAYS = 30;

type KeyDateStatus = 'upcoming' | 'expiringSoon' | 'expired';

interface KeyDateBadge {
  status: KeyDateStatus;
  label: string;
}

const MAX_DAY_LABEL_COUNT = 61;
const MAX_MONTH_LABEL_COUNT = 23;

/** Sentence forms of the templates' date labels. */
const DATE_PHRASES = new Map([
  ['Expiry date', { future: 'Expires', past: 'Expired' }],
  ['End date', { future: 'Ends', past: 'Ended' }],
  ['Renewal date', { future: 'Renews', past: 'Was due' }],
  ['Warranty ends', { future: 'Warranty ends', past: 'Warranty ended' }],
]);

export function isFilledKeyDate(field: Field): boolean {
  return field.isKeyDate && field.type === 'date' && field.value !== '';
}

/** Returns the filled key dates of `card` in chronological order. */
export function listKeyDates(card: Pick<Card, 'fields'>): Field[] {
  return card.fields
    .filter(isFilledKeyDate)
    .sort((left, right) => countDaysBetween(right.value, left.value));
}

/** Returns the earliest key date from `today` on, or the latest one when all have passed. */
export function findPrimaryKeyDate(
  card: Pick<Card, 'fields'>,
  today: CalendarDate,
): Field | undefined {
  const keyDates = listKeyDates(card);
  return keyDates.find((field) => field.value >= today) ?? keyDates.at(-1);
}

function formatRemainingTime(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount <= MAX_DAY_LABEL_COUNT) {
    return dayCount === 0 ? 'Today' : formatCount(dayCount, 'day');
  }
  const monthCount = countFullMonthsBetween(today, date);
  return monthCount <= MAX_MONTH_LABEL_COUNT
    ? formatCount(monthCount, 'month')
    : formatCount(Math.floor(monthCount / 12), 'year');
}

/** A key date is valid through its own day. */
export function getKeyDateBadge(date: CalendarDate, today: CalendarDate): KeyDateBadge {
  if (date < today) {
    return { status: 'expired', label: 'Expired' };
  }
  const isExpiringSoon = countDaysBetween(today, date) <= EXPIRING_SOON_DAYS;
  return {
    status: isExpiringSoon ? 'expiringSoon' : 'upcoming',
    label: formatRemainingTime(date, today),
  };
}

export function getDateBadge(
  card: Pick<Card, 'fields'>,
  today: CalendarDate,
): KeyDateBadge | undefined {
  const keyDate = findPrimaryKeyDate(card, today);
  return keyDate && getKeyDateBadge(keyDate.value, today);
}

/** Describes a filled date field: "Expires 29 Jan", "Return by 13 Jan". */
export function describeKeyDate(
  field: Pick<Field, 'label' | 'value'>,
  context: DateContext,
): string {
  const tense = field.value < context.today ? 'past' : 'future';
  const phrase = DATE_PHRASES.get(field.label)?.[tense] ?? field.label;
  return `${phrase} ${formatCompactDate(field.value, context)}`;
}
