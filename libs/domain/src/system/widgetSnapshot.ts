import type { CardSummary } from '../cards/card';
import { describeKeyDate, findPrimaryKeyDate, isFilledKeyDate } from '../cards/keyDates';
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

function buildRows(card: CardSummary, context: DateContext): WidgetRow[] {
  const { title, fields } = redactCard(card);
  return fields
    .filter((field) => isFilledKeyDate(field) && field.value >= context.today)
    .map((field) => ({
      cardId: card.id,
      title,
      caption: describeKeyDate(field, context),
      date: field.value,
    }));
}

/** `upcomingCards` is that group of groupCards, which is ordered by each card's next key date. */
export function buildWidgetSnapshot(
  upcomingCards: readonly CardSummary[],
  context: DateContext,
): WidgetSnapshot {
  let rows: WidgetRow[] = [];
  for (const card of upcomingCards) {
    const lastRow = rows[MAX_ROW_COUNT - 1];
    const nextKeyDate = findPrimaryKeyDate(card, context.today);
    if (lastRow && nextKeyDate && nextKeyDate.value >= lastRow.date) {
      break;
    }
    rows = [...rows, ...buildRows(card, context)]
      .sort((left, right) => compareStrings(left.date, right.date))
      .slice(0, MAX_ROW_COUNT);
  }
  return { rows };
}
