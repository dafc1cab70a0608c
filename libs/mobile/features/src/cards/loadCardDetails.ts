import type { Attachment, Card } from '@holdall/domain';
import type { AppThunk } from '../store/types';

export interface CardDetails {
  card: Card;
  attachments: Attachment[];
}

/** Reads what the store does not hold: notes, scanned text and attachments. */
export function loadCardDetails(cardId: string): AppThunk<CardDetails> {
  return async (_dispatch, _getState, { cardRepository, attachmentRepository }) => {
    const card = await cardRepository.getCard(cardId);
    return { card, attachments: await attachmentRepository.listCardAttachments(cardId) };
  };
}
