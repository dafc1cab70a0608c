import {
  compareStrings,
  matchesCriteria,
  toCardCriteria,
  type SearchFilters,
} from '@holdall/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../app/appSlice';
import { selectActiveCards, selectCardGroups } from '../cards/cardSelectors';
import type { RootState } from '../store/types';

const RECENT_CARD_COUNT = 6;

export const selectRecentCards = createSelector([selectActiveCards], (cards) =>
  [...cards]
    .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt))
    .slice(0, RECENT_CARD_COUNT),
);

/** The cards that pass `filters`, in the Vault's order. */
export const selectFilteredCards = createSelector(
  [selectCardGroups, selectToday, (_state: RootState, filters: SearchFilters) => filters],
  ({ upcoming, expired, undated }, today, filters) => {
    const criteria = toCardCriteria(filters, today);
    return [...upcoming, ...expired, ...undated].filter((card) => matchesCriteria(card, criteria));
  },
);
