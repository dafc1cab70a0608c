import { countDaysUntilPurge } from '@holdall/domain';
import { isAnyOf } from '@reduxjs/toolkit';
import { completeLaunch, enterForeground, reportFailure } from '../app/actions';
import { deleteScheduledFiles } from '../capture/deleteFiles';
import { removeDraft, selectDrafts } from '../drafts/draftsSlice';
import type { AppThunk, FeatureContext } from '../store/types';
import { selectDeletedCards } from './cardSelectors';
import { removeCards } from './cardsSlice';
import { enqueueCardWrite } from './cardWriteQueue';

/** Permanently deletes cards, with everything that belongs to them. */
export function purgeCards(cardIds: string[]): AppThunk {
  return enqueueCardWrite(async (dispatch, getState, { runTransaction }) => {
    const draftIds = selectDrafts(getState())
      .map((draft) => draft.id)
      .filter((draftId) => cardIds.includes(draftId));
    await runTransaction(async ({ attachmentRepository, cardRepository, draftRepository }) => {
      for (const draftId of draftIds) {
        await draftRepository.deleteDraft(draftId);
      }
      await attachmentRepository.scheduleCardFileDeletions(cardIds);
      await cardRepository.deleteCards(cardIds);
    });
    draftIds.forEach((draftId) => dispatch(removeDraft(draftId)));
    dispatch(removeCards(cardIds));
    await dispatch(deleteScheduledFiles(cardIds));
  });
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
