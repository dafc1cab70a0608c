import type { CalendarDate } from '../dates/calendarDate';
import { compareStrings } from '../text/compareStrings';
import type { CardSummary } from './card';
import { findPrimaryKeyDate } from './keyDates';

export type CardGroups = Record<'upcoming' | 'expired' | 'undated', CardSummary[]>;

interface SortEntry {
  card: CardSummary;
  /** Empty for a card without a key date. */
  keyDate: CalendarDate;
}

function sortEntries(entries: SortEntry[], dateDirection: 1 | -1): CardSummary[] {
  return entries
    .sort(
      (left, right) =>
        dateDirection * compareStrings(left.keyDate, right.keyDate) ||
        compareStrings(right.card.updatedAt, left.card.updatedAt),
    )
    .map((entry) => entry.card);
}

/** Upcoming dates ascend and expired dates descend; ties put the latest update first. */
export function groupCards(cards: readonly CardSummary[], today: CalendarDate): CardGroups {
  const entries = cards.map((card) => ({
    card,
    keyDate: findPrimaryKeyDate(card, today)?.value ?? '',
  }));
  const upcomingEntries = entries.filter(({ keyDate }) => keyDate >= today);
  const expiredEntries = entries.filter(({ keyDate }) => keyDate !== '' && keyDate < today);
  const undatedEntries = entries.filter(({ keyDate }) => keyDate === '');
  return {
    upcoming: sortEntries(upcomingEntries, 1),
    expired: sortEntries(expiredEntries, -1),
    undated: sortEntries(undatedEntries, 1),
  };
}
