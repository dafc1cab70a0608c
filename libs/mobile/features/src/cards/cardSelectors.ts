import {
  compareStrings,
  groupCards,
  isLimitReached,
  regroupCards,
  type CalendarDate,
  type CardGrouping,
  type CardGroups,
  type CardSummary,
} from '@holdall/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../app/appSlice';
import { selectCategories } from '../categories/categoriesSlice';
import { selectPlan } from '../plus/entitlementSlice';
import type { RootState } from '../store/types';
import { cardsSlice } from './cardsSlice';

/** Includes tombstones. */
export const selectAllCards = cardsSlice.selectSlice;

/** Includes tombstones. */
export const selectCardsById = createSelector(
  [selectAllCards],
  (cards): ReadonlyMap<string, CardSummary> => new Map(cards.map((card) => [card.id, card])),
);

/** Finds a tombstone too. For many lookups, use selectCardsById. */
export function selectCardById(state: RootState, cardId: string): CardSummary | undefined {
  return selectAllCards(state).find((card) => card.id === cardId);
}

export const selectActiveCards = createSelector([selectAllCards], (cards) =>
  cards.filter((card) => card.deletedAt === undefined),
);

/** The latest deletion comes first. */
export const selectDeletedCards = createSelector([selectAllCards], (cards) =>
  cards
    .filter((card): card is CardSummary & { deletedAt: string } => card.deletedAt !== undefined)
    .sort((left, right) => compareStrings(right.deletedAt, left.deletedAt)),
);

/** Returns a groupCards that reuses its last result, so that a save does not sort the vault. */
function createIncrementalGrouping(): (cards: CardSummary[], today: CalendarDate) => CardGroups {
  let previous: CardGrouping | undefined;
  return (cards, today) => {
    const groups = previous ? regroupCards(previous, cards, today) : groupCards(cards, today);
    previous = { cards, today, groups };
    return groups;
  };
}

export const selectCardGroups = createSelector(
  [selectActiveCards, selectToday],
  createIncrementalGrouping(),
);

export const selectCardCountByCategory = createSelector([selectActiveCards], (cards) => {
  const cardCounts = new Map<string, number>();
  for (const { categoryId } of cards) {
    cardCounts.set(categoryId, (cardCounts.get(categoryId) ?? 0) + 1);
  }
  return cardCounts;
});

/** The categories that have an active card. */
export const selectUsedCategories = createSelector(
  [selectCategories, selectCardCountByCategory],
  (categories, cardCounts) => categories.filter((category) => cardCounts.has(category.id)),
);

export function selectIsCardLimitReached(state: RootState): boolean {
  return isLimitReached('cards', selectPlan(state), selectActiveCards(state).length);
}
