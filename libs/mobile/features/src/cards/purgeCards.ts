import { countDaysUntilPurge } from '@holdall/domain';
import { isAnyOf } from '@reduxjs/toolkit';
import { completeLaunch, enterForeground, reportFailure } from '../app/actions';
import { discardDraft } from '../drafts/draftThunks';
import type { AppThunk, FeatureContext } from '../store/types';
import { selectDeletedCards } from './cardSelectors';
import { removeCards } from './cardsSlice';

/** Permanently deletes cards, with everything that belongs to them. */
export function purgeCards(cardIds: string[]): AppThunk {
  return async (dispatch, _getState, { cardRepository }) => {
    for (const cardId of cardIds) {
      await dispatch(discardDraft(cardId));
    }
    await cardRepository.deleteCards(cardIds);
    dispatch(removeCards(cardIds));
  };
}

function purgeExpiredTombstones(): AppThunk {
  return async (dispatch, getState, { clock }) => {
    const expiredCards = selectDeletedCards(getState()).filter(
      (card) => countDaysUntilPurge(card.deletedAt, clock.getNow()) === 0,
    );
    if (expiredCards.length > 0) {
      await dispatch(purgeCards(expiredCards.map((card) => card.id)));
    }
  };
}

export function startTombstonePurge({ dispatch, startListening }: FeatureContext): void {
  startListening({
    matcher: isAnyOf(completeLaunch, enterForeground),
    effect: async () => {
      await dispatch(purgeExpiredTombstones()).catch((error) =>
        dispatch(reportFailure('purgeCards', error)),
      );
    },
  });
}
