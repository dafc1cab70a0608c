import {
  createBlankDraft,
  createDuplicateDraft,
  createTemplateDraft,
  getTemplate,
  toCardDraft,
  type CardDraft,
} from '@holdall/domain';
import { selectDefaultCurrency, selectLocale } from '../app/appSlice';
import { deleteScheduledFiles } from '../capture/deleteFiles';
import { enqueueCardWrite } from '../cards/cardWriteQueue';
import { loadCardDetails } from '../cards/loadCardDetails';
import type { AppThunk, SyncThunk } from '../store/types';
import { removeDraft, selectDraftById, upsertDraft } from './draftsSlice';

/** Persists an unsaved card. The Vault lists stored drafts until they are saved or discarded. */
export function storeDraft(draft: CardDraft): AppThunk {
  return async (dispatch, _getState, { draftRepository }) => {
    await draftRepository.upsertDraft(draft);
    dispatch(upsertDraft(draft));
  };
}

/** Also deletes the files that the draft added, whether or not it was stored. */
export function discardDraft(cardId: string): AppThunk {
  return enqueueCardWrite(async (dispatch, _getState, { draftRepository }) => {
    await draftRepository.deleteDraft(cardId);
    dispatch(removeDraft(cardId));
    await dispatch(deleteScheduledFiles([cardId]));
  });
}

/** Deletes the files that were added for `cardId`, unless a stored draft still needs them. */
export function releaseDraftFiles(cardId: string): AppThunk {
  return enqueueCardWrite(deleteScheduledFiles([cardId]));
}

export function prepareBlankDraft(): SyncThunk<CardDraft> {
  return (_dispatch, _getState, { createId }) => createBlankDraft(createId());
}

export function prepareTemplateDraft(templateId: string): SyncThunk<CardDraft> {
  return (_dispatch, getState, { createId }) =>
    createTemplateDraft(createId(), getTemplate(templateId), selectDefaultCurrency(getState()));
}

/** Resumes the card's stored draft when it has one. */
export function prepareEditDraft(cardId: string): AppThunk<CardDraft> {
  return async (dispatch, getState) => {
    const storedDraft = selectDraftById(getState(), cardId);
    if (storedDraft) {
      return storedDraft;
    }
    const { card, attachments } = await dispatch(loadCardDetails(cardId));
    return toCardDraft(card, attachments, selectLocale(getState()));
  };
}

export function prepareDuplicateDraft(cardId: string): AppThunk<CardDraft> {
  return async (dispatch, getState, { createId }) => {
    const { card } = await dispatch(loadCardDetails(cardId));
    return createDuplicateDraft(createId(), card, selectLocale(getState()));
  };
}
