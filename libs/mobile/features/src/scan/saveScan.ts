import {
  createBlankDraft,
  excludeLowConfidenceItems,
  formatFieldInput,
  getReviewTitle,
  getTemplate,
  listReviewedFields,
  mergeScannedFields,
  toCardDraft,
  type Attachment,
  type CardDraft,
} from '@holdall/domain';
import { reportFailure } from '../app/actions';
import { selectLocale } from '../app/appSlice';
import { copyAttachment } from '../capture/draftAttachments';
import { enqueueCardWrite } from '../cards/cardWriteQueue';
import { loadCardDetails } from '../cards/loadCardDetails';
import { saveCard, type SaveCardResult } from '../cards/saveCard';
import { selectDraftById } from '../drafts/draftsSlice';
import { discardDraft, storeDraft } from '../drafts/draftThunks';
import type { AppThunk } from '../store/types';
import type { Scan } from './readScan';

/** `addedToDraft`: the updated card has unsaved edits, which the user finishes in the editor. */
export type SaveScanResult = SaveCardResult | 'addedToDraft';

/** Field values are in the stored format. */
function buildNewCard({ attachment, review }: Scan): CardDraft {
  return {
    ...createBlankDraft(attachment.cardId),
    title: getReviewTitle(review),
    categoryId: getTemplate(review.typeId).categoryId,
    templateId: review.typeId,
    fields: listReviewedFields(review),
    attachments: [attachment],
  };
}

/**
 * Stores a scan under review as a draft, so that it survives the process being killed. The editor
 * has no Check marker, so low-confidence values stay empty. Never rejects.
 */
export function storeScanDraft(scan: Scan): AppThunk {
  return enqueueCardWrite(async (dispatch, getState) => {
    const card = buildNewCard({ ...scan, review: excludeLowConfidenceItems(scan.review) });
    const draft = toCardDraft(card, card.attachments, selectLocale(getState()));
    await dispatch(storeDraft(draft)).catch((error) => dispatch(reportFailure('saveDraft', error)));
  });
}

function updateCard({ attachment, review }: Scan, cardId: string): AppThunk<SaveCardResult> {
  return async (dispatch) => {
    const { card, attachments } = await dispatch(loadCardDetails(cardId));
    const { id, title, categoryId, templateId, notes } = card;
    const fields = mergeScannedFields(card.fields, listReviewedFields(review));
    const copy = await dispatch(copyAttachment(attachment, cardId));
    const addedAttachment = { ...copy, recognizedText: attachment.recognizedText };
    return dispatch(
      saveCard({
        id,
        title,
        categoryId,
        templateId,
        notes,
        fields,
        attachments: [...attachments, addedAttachment],
      }),
    );
  };
}

function updateStoredDraft(
  { attachment, review }: Scan,
  draft: CardDraft,
): AppThunk<SaveScanResult> {
  return async (dispatch, getState) => {
    const locale = selectLocale(getState());
    const scannedFields = listReviewedFields(review).map((field) => ({
      ...field,
      value: formatFieldInput(field, locale),
    }));
    const copy = await dispatch(copyAttachment(attachment, draft.id));
    await dispatch(
      storeDraft({
        ...draft,
        fields: mergeScannedFields(draft.fields, scannedFields),
        attachments: [...draft.attachments, copy],
      }),
    );
    return 'addedToDraft';
  };
}

/** Saves a reviewed scan as a new card, or into the card `updatedCardId`. */
export function saveScan(scan: Scan, updatedCardId?: string): AppThunk<SaveScanResult> {
  return async (dispatch, getState) => {
    if (updatedCardId === undefined) {
      return dispatch(saveCard(buildNewCard(scan)));
    }
    // saveCard deletes the card's stored draft, which would lose its edits.
    const storedDraft = selectDraftById(getState(), updatedCardId);
    const result = await dispatch(
      storedDraft ? updateStoredDraft(scan, storedDraft) : updateCard(scan, updatedCardId),
    );
    await dispatch(discardScanFiles([scan.attachment]));
    return result;
  };
}

/** Never rejects: the next launch deletes the files that remain. */
export function discardScanFiles(attachments: readonly Attachment[]): AppThunk {
  return async (dispatch) => {
    for (const { cardId } of attachments) {
      await dispatch(discardDraft(cardId)).catch((error) =>
        dispatch(reportFailure('deleteFiles', error)),
      );
    }
  };
}
