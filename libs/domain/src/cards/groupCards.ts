import type { CalendarDate } from '../dates/calendarDate';
import { compareStrings } from '../text/compareStrings';
import type { CardSummary } from './card';
import { diffCards } from './diffCards';
import { findPrimaryKeyDate } from './keyDates';

type GroupName = 'upcoming' | 'expired' | 'undated';

export type CardGroups = Record<GroupName, CardSummary[]>;

/** The arguments and the result of groupCards. */
export interface CardGrouping {
  cards: readonly CardSummary[];
  today: CalendarDate;
  groups: CardGroups;
}

interface SortEntry {
  card: CardSummary;
  groupName: GroupName;
  /** Empty for a card without a key date. */
  keyDate: CalendarDate;
}

/** Each removal or insertion is linear, so a larger change is cheaper to sort from scratch. */
const MAX_INCREMENTAL_CHANGE_COUNT = 100;

function toSortEntry(card: CardSummary, today: CalendarDate): SortEntry {
  const keyDate = findPrimaryKeyDate(card, today)?.value;
  if (keyDate === undefined) {
    return { card, groupName: 'undated', keyDate: '' };
  }
  return { card, groupName: keyDate < today ? 'expired' : 'upcoming', keyDate };
}

/** Both entries belong to the same group. */
function compareEntries(left: SortEntry, right: SortEntry): number {
  const dateDirection = left.groupName === 'expired' ? -1 : 1;
  return (
    dateDirection * compareStrings(left.keyDate, right.keyDate) ||
    compareStrings(right.card.updatedAt, left.card.updatedAt)
  );
}

/** Upcoming dates ascend and expired dates descend; ties put the latest update first. */
export function groupCards(cards: readonly CardSummary[], today: CalendarDate): CardGroups {
  const entries = cards.map((card) => toSortEntry(card, today));
  function listGroup(groupName: GroupName): CardSummary[] {
    return entries
      .filter((entry) => entry.groupName === groupName)
      .sort(compareEntries)
      .map((entry) => entry.card);
  }
  return {
    upcoming: listGroup('upcoming'),
    expired: listGroup('expired'),
    undated: listGroup('undated'),
  };
}

function findInsertionIndex(group: CardSummary[], entry: SortEntry, today: CalendarDate): number {
  let low = 0;
  let high = group.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const middleCard = group[middle];
    if (middleCard && compareEntries(toSortEntry(middleCard, today), entry) <= 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Groups like groupCards, but after a small change moves only the cards that changed. */
export function regroupCards(
  previous: CardGrouping,
  cards: readonly CardSummary[],
  today: CalendarDate,
): CardGroups {
  const { removedCards, addedCards } = diffCards(previous.cards, cards);
  const changeCount = removedCards.length + addedCards.length;
  if (today !== previous.today || changeCount > MAX_INCREMENTAL_CHANGE_COUNT) {
    return groupCards(cards, today);
  }
  const { upcoming, expired, undated } = previous.groups;
  const groups = { upcoming: [...upcoming], expired: [...expired], undated: [...undated] };
  for (const card of removedCards) {
    const group = groups[toSortEntry(card, today).groupName];
    group.splice(group.indexOf(card), 1);
  }
  for (const card of addedCards) {
    const entry = toSortEntry(card, today);
    const group = groups[entry.groupName];
    group.splice(findInsertionIndex(group, entry, today), 0, card);
  }
  return groups;
}
