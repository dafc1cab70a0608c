import {
  diffCards,
  listRecentlyUpdatedCards,
  PLAN_LIMITS,
  type CardSummary,
} from '@holdall/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectLocale } from '../app/appSlice';
import { selectActiveCards, selectAllCards } from '../cards/cardSelectors';
import { patchCards } from '../cards/cardsSlice';
import { selectPlan } from '../plus/entitlementSlice';
import { selectIsAppLockEnabled } from '../privacy/appLockSlice';
import { selectSettings } from '../settings/settings';
import type { AppThunk, FeatureContext, RootState } from '../store/types';
import { startOutputSync } from './outputSync';
import { writeSystemSearch, type IndexContent } from './writeSystemSearch';

export const selectIndexedCardCount = createSelector(
  [selectActiveCards],
  (cards) => cards.filter((card) => card.isIndexed).length,
);

function selectEntryLimit(state: RootState): number {
  return selectSettings(state).spotlightEnabled ? PLAN_LIMITS.systemSearch[selectPlan(state)] : 0;
}

function selectIndexContent(state: RootState, capacity: number): IndexContent {
  const maxCount = Math.min(selectEntryLimit(state), capacity);
  return {
    cards: listRecentlyUpdatedCards(selectActiveCards(state), maxCount),
    format: { locale: selectLocale(state), isTitleOnly: selectIsAppLockEnabled(state) },
  };
}

function listIdsExcept(cards: CardSummary[], excludedCards: CardSummary[]): string[] {
  const excludedIds = new Set(excludedCards.map((card) => card.id));
  return cards.map((card) => card.id).filter((cardId) => !excludedIds.has(cardId));
}

function setIsIndexed(cardIds: string[], isIndexed: boolean): AppThunk {
  return async (dispatch, _getState, { cardRepository }) => {
    if (cardIds.length > 0) {
      await cardRepository.setIsIndexed(cardIds, isIndexed);
      dispatch(patchCards({ cardIds, changes: { isIndexed } }));
    }
  };
}

/** Sets `isIndexed` on `indexedCards`, and clears it on every other card and tombstone. */
function recordMembership(indexedCards: readonly CardSummary[]): AppThunk {
  return async (dispatch, getState) => {
    const recordedCards = selectAllCards(getState()).filter((card) => card.isIndexed);
    const { removedCards, addedCards } = diffCards(recordedCards, indexedCards);
    await dispatch(setIsIndexed(listIdsExcept(removedCards, addedCards), false));
    await dispatch(setIsIndexed(listIdsExcept(addedCards, removedCards), true));
  };
}

export function startSystemSearchSync(context: FeatureContext): void {
  const { systemSearch } = context.dependencies;
  let writtenContent: IndexContent | undefined;
  startOutputSync(context, {
    operation: 'updateSystemSearch',
    inputSelectors: [selectActiveCards, selectEntryLimit, selectIsAppLockEnabled, selectLocale],
    async updateOutput() {
      const capacity = await systemSearch.getCapacity();
      const content = selectIndexContent(context.getState(), capacity);
      const previousContent = writtenContent;
      // After a failed write, the content of the index is unknown.
      writtenContent = undefined;
      await writeSystemSearch(systemSearch, content, previousContent);
      writtenContent = content;
      await context.dispatch(recordMembership(content.cards));
    },
  });
}
