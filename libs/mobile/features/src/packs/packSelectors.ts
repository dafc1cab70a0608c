import {
  computeCompleteness,
  listOtherIncompleteCards,
  listPackProgress,
  listSuggestedItems,
  type PackProgress,
} from '@holdall/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectActiveCards } from '../cards/cardSelectors';
import { selectPlan } from '../plus/entitlementSlice';
import type { RootState } from '../store/types';
import { selectPackChoices } from './packChoices';

export const selectAllPackProgress = createSelector(
  [selectActiveCards, selectPackChoices, selectPlan],
  listPackProgress,
);

export function selectPackProgress(state: RootState, packId: string): PackProgress {
  const progress = selectAllPackProgress(state).find(({ pack }) => pack.id === packId);
  if (!progress) {
    throw new Error(`Unknown packId "${packId}"`);
  }
  return progress;
}

export const selectCompleteness = createSelector([selectAllPackProgress], computeCompleteness);

export const selectSuggestedItems = createSelector([selectAllPackProgress], listSuggestedItems);

export const selectOtherIncompleteCards = createSelector(
  [selectActiveCards, selectCompleteness],
  listOtherIncompleteCards,
);
