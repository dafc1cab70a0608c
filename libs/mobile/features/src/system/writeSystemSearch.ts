import {
  buildSystemSearchEntry,
  computeSystemSearchCheckpoint,
  diffCards,
  type CardSummary,
  type SystemSearchFormat,
} from '@holdall/domain';
import type { SystemSearch } from '@holdall/services';

export interface IndexContent {
  cards: readonly CardSummary[];
  format: SystemSearchFormat;
}

/** Bounds the time for which building entries blocks the JavaScript thread. */
const BATCH_SIZE = 100;

async function applyChanges(
  systemSearch: SystemSearch,
  { cards, format }: IndexContent,
  changedCards: readonly CardSummary[],
  deletedCardIds: string[],
): Promise<void> {
  const batchCount = Math.max(1, Math.ceil(changedCards.length / BATCH_SIZE));
  for (let batchIndex = 0; batchIndex < batchCount; batchIndex += 1) {
    const batchCards = changedCards.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE);
    const isLastBatch = batchIndex === batchCount - 1;
    await systemSearch.applyBatch({
      entries: batchCards.map((card) => buildSystemSearchEntry(card, format)),
      deletedCardIds: batchIndex === 0 ? deletedCardIds : [],
      // An interrupted update leaves no checkpoint, so the next one rebuilds the index.
      checkpoint: isLastBatch ? computeSystemSearchCheckpoint(cards, format) : '',
    });
  }
}

/** Rebuilds the index, unless its checkpoint shows that it already holds `content`. */
async function ensureContent(systemSearch: SystemSearch, content: IndexContent): Promise<void> {
  const storedCheckpoint = await systemSearch.readCheckpoint();
  if (storedCheckpoint !== computeSystemSearchCheckpoint(content.cards, content.format)) {
    await systemSearch.applyBatch({ entries: [], deletedCardIds: [], checkpoint: '' });
    await systemSearch.deleteAllEntries();
    await applyChanges(systemSearch, content, content.cards, []);
  }
}

function isSameFormat(left: SystemSearchFormat, right: SystemSearchFormat): boolean {
  return left.locale === right.locale && left.isTitleOnly === right.isTitleOnly;
}

/** Sends only the difference when `previousContent`, which the index holds now, is known. */
export async function writeSystemSearch(
  systemSearch: SystemSearch,
  content: IndexContent,
  previousContent: IndexContent | undefined,
): Promise<void> {
  if (!previousContent || !isSameFormat(previousContent.format, content.format)) {
    return ensureContent(systemSearch, content);
  }
  const { removedCards, addedCards } = diffCards(previousContent.cards, content.cards);
  const unmatchedCards = new Map(removedCards.map((card) => [card.id, card]));
  const changedCards: CardSummary[] = [];
  for (const card of addedCards) {
    const previousCard = unmatchedCards.get(card.id);
    unmatchedCards.delete(card.id);
    if (previousCard?.title !== card.title || previousCard.fields !== card.fields) {
      changedCards.push(card);
    }
  }
  if (changedCards.length > 0 || unmatchedCards.size > 0) {
    await applyChanges(systemSearch, content, changedCards, [...unmatchedCards.keys()]);
  }
}
