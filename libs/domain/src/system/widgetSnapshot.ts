import type { CardSummary } from '../cards/card';
import { describeKeyDate, isFilledKeyDate } from '../cards/keyDates';
import type { CalendarDate } from '../dates/calendarDate';
import type { DateContext } from '../dates/formatDate';
import { redactCard } from '../sharing/redactCard';
import { compareStrings } from '../text/compareStrings';

export interface WidgetRow {
  cardId: string;
  title: string;
  /** "Expires 29 Jan" */
  caption: string;
  /** The widget counts the days itself, and drops the row after this date. */
  date: CalendarDate;
}

/** WidgetSnapshot.swift and WidgetSnapshot.kt read this as JSON. */
export interface WidgetSnapshot {
  rows: WidgetRow[];
}

interface UpcomingDate {
  card: CardSummary;
  fieldKey: string;
  date: CalendarDate;
}

/** Far more than a widget shows, so that later rows move up while the app stays closed. */
const MAX_ROW_COUNT = 50;

function listUpcomingDates(cards: readonly CardSummary[], today: CalendarDate): UpcomingDate[] {
  const upcomingDates: UpcomingDate[] = [];
  for (const card of cards) {
    for (const field of card.fields) {
      if (isFilledKeyDate(field) && field.value >= today) {
        upcomingDates.push({ card, fieldKey: field.key, date: field.value });
      }
    }
  }
  return upcomingDates.sort(
    (left, right) =>
      compareStrings(left.date, right.date) || compareStrings(left.card.id, right.card.id),
  );
}

/** Redacts cards in date order and stops at MAX_ROW_COUNT, because redaction is the costly step. */
export function buildWidgetSnapshot(
  cards: readonly CardSummary[],
  context: DateContext,
): WidgetSnapshot {
  const rows: WidgetRow[] = [];
  for (const { card, fieldKey, date } of listUpcomingDates(cards, context.today)) {
    const { title, fields } = redactCard(card);
    const keyDate = fields.find((field) => field.key === fieldKey && isFilledKeyDate(field));
    if (keyDate) {
      rows.push({ cardId: card.id, title, caption: describeKeyDate(keyDate, context), date });
    }
    if (rows.length === MAX_ROW_COUNT) {
      break;
    }
  }
  return { rows };
}
