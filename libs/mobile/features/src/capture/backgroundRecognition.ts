import { joinRecognizedTexts, type Attachment } from '@holdall/domain';
import { reportFailure } from '../app/actions';
import { patchCards } from '../cards/cardsSlice';
import { createThunkQueue } from '../store/createThunkQueue';
import type { AppThunk } from '../store/types';
import { extractAttachmentText } from './recognizeText';

/** A file that crashes the recogniser must not crash every launch. */
const MAX_ATTEMPT_COUNT = 3;

const enqueueRecognition = createThunkQueue();

/** Leaves `updatedAt` alone, because the user has changed nothing. */
function storeRecognizedText({ id, cardId }: Attachment, text: string): AppThunk {
  return async (_dispatch, _getState, { runTransaction }) => {
    await runTransaction(async ({ attachmentRepository, cardRepository }) => {
      await attachmentRepository.setRecognizedText(id, text);
      // The attachment or its card may have been removed while the recogniser ran.
      const attachments = await attachmentRepository.listCardAttachments(cardId);
      const card = await cardRepository.findCard(cardId);
      if (card && attachments.some((attachment) => attachment.id === id)) {
        await cardRepository.upsertCard({ ...card, scannedText: joinRecognizedTexts(attachments) });
      }
    });
  };
}

function recognizeAttachment(attachment: Attachment): AppThunk {
  return async (dispatch, _getState, { attachmentRepository }) => {
    if (await attachmentRepository.recordRecognitionAttempt(attachment.id)) {
      const text = await dispatch(extractAttachmentText(attachment));
      await dispatch(storeRecognizedText(attachment, text));
    }
  };
}

/** Works through the attachments that were saved without text. It never rejects. */
export function recognizePendingAttachments(): AppThunk {
  return enqueueRecognition(async (dispatch, _getState, { attachmentRepository }) => {
    function handleFailure(error: unknown): [] {
      dispatch(reportFailure('recognizeText', error));
      return [];
    }

    const attachments = await attachmentRepository
      .listPendingRecognitions(MAX_ATTEMPT_COUNT)
      .catch(handleFailure);
    for (const [index, attachment] of attachments.entries()) {
      await dispatch(recognizeAttachment(attachment)).catch(handleFailure);
      // A new summary object reloads the open card and the search results. It also wakes every
      // listener on cards, so it follows only the card's last attachment.
      if (attachments[index + 1]?.cardId !== attachment.cardId) {
        dispatch(patchCards({ cardIds: [attachment.cardId], changes: {} }));
      }
    }
  });
}
