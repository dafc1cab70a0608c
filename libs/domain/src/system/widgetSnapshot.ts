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

/** Far more than a widget shows, so that later rows move up while the app stays closed. */
const MAX_ROW_COUNT = 50;

function groupCardsByUpcomingDate(
  cards: readonly CardSummary[],
  today: CalendarDate,
): Map<CalendarDate, Set<CardSummary>> {
  const cardsByDate = new Map<CalendarDate, Set<CardSummary>>();
  for (const card of cards) {
    for (const field of card.fields) {
      if (isFilledKeyDate(field) && field.value >= today) {
        const dateCards = cardsByDate.get(field.value) ?? new Set();
        cardsByDate.set(field.value, dateCards.add(card));
      }
    }
  }
  return cardsByDate;
}

function buildRows(card: CardSummary, date: CalendarDate, context: DateContext): WidgetRow[] {
  const { title, fields } = redactCard(card);
  return fields
    .filter((field) => isFilledKeyDate(field) && field.value === date)
    .map((field) => ({ cardId: card.id, title, caption: describeKeyDate(field, context), date }));
}

/** Sorts and redacts only the cards that it needs for MAX_ROW_COUNT rows. */
export function buildWidgetSnapshot(
  cards: readonly CardSummary[],
  context: DateContext,
): WidgetSnapshot {
  const cardsByDate = groupCardsByUpcomingDate(cards, context.today);
  const rows: WidgetRow[] = [];
  for (const date of [...cardsByDate.keys()].sort()) {
    const dateCards = [...(cardsByDate.get(date) ?? [])];
    for (const card of dateCards.sort((left, right) => compareStrings(left.id, right.id))) {
      rows.push(...buildRows(card, date, context));
      if (rows.length >= MAX_ROW_COUNT) {
        return { rows: rows.slice(0, MAX_ROW_COUNT) };
      }
    }
  }
  return { rows };
}
