import { joinLines, type RecognizedLine } from '../../attachments/recognizedText';
import { MAX_NOTES_LENGTH } from '../../cards/card';
import { createBlankDraft, type CardDraft } from '../../cards/cardDraft';
import { truncateText } from '../../text/truncateText';

/** The draft that the editor opens for a document of no known kind. */
export function createUnrecognizedDraft(
  cardId: string,
  lines: readonly RecognizedLine[],
): CardDraft {
  return {
    ...createBlankDraft(cardId),
    notes: truncateText(joinLines(lines).trim(), MAX_NOTES_LENGTH),
  };
}
