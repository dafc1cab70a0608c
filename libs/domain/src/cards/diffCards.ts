import type { CardSummary } from './card';

/** Returns what remains of each list without their common prefix and suffix. */
export function diffCards(
  previousCards: readonly CardSummary[],
  cards: readonly CardSummary[],
): { removedCards: CardSummary[]; addedCards: CardSummary[] } {
  let start = 0;
  let previousEnd = previousCards.length;
  let end = cards.length;
  while (start < end && previousCards[start] === cards[start]) {
    start += 1;
  }
  while (start < end && previousCards[previousEnd - 1] === cards[end - 1]) {
    previousEnd -= 1;
    end -= 1;
  }
  return {
    removedCards: previousCards.slice(start, previousEnd),
    addedCards: cards.slice(start, end),
  };
}
