import type { CardSummary } from '../cards/card';
import { formatFieldValue } from '../cards/fields';
import { redactCard } from '../sharing/redactCard';
import { findTemplate } from '../templates';
import { compareStrings } from '../text/compareStrings';

export interface SystemSearchEntry {
  cardId: string;
  title: string;
  description: string;
}

export interface SystemSearchFormat {
  locale: string;
  isTitleOnly: boolean;
}

/** Increase it when a change here or in redactCard alters entries, so that every index is rebuilt. */
const ENTRY_VERSION = 1;
/** Keeps the sum of the checksum and one more card within the safe integers. */
const CHECKSUM_MODULUS = 2 ** 48;

/** Cards are immutable, so after an edit only one timestamp is parsed. */
const checksumsByCard = new WeakMap<CardSummary, number>();

function compareNewestFirst(left: CardSummary, right: CardSummary): number {
  return compareStrings(right.updatedAt, left.updatedAt) || compareStrings(left.id, right.id);
}

/** Returns the `maxCount` most recently updated cards, in no particular order. */
export function listRecentlyUpdatedCards(
  cards: readonly CardSummary[],
  maxCount: number,
): readonly CardSummary[] {
  if (cards.length <= maxCount) {
    return cards;
  }
  // This runs after every edit, so it makes one pass instead of sorting the vault.
  const recentCards = cards.slice(0, maxCount).sort(compareNewestFirst);
  for (const card of cards.slice(maxCount)) {
    const oldestCard = recentCards.at(-1);
    if (oldestCard && compareNewestFirst(card, oldestCard) < 0) {
      const index = recentCards.findIndex((recentCard) => compareNewestFirst(card, recentCard) < 0);
      recentCards.splice(index, 0, card);
      recentCards.pop();
    }
  }
  return recentCards;
}

/** Leaves out the fields that the user added, whose labels the sensitivity rule may not recognise. */
export function buildSystemSearchEntry(
  card: CardSummary,
  { locale, isTitleOnly }: SystemSearchFormat,
): SystemSearchEntry {
  const { title, fields } = redactCard(card);
  if (isTitleOnly) {
    return { cardId: card.id, title, description: '' };
  }
  const templateKeys = new Set(findTemplate(card.templateId)?.fields.map((field) => field.key));
  const description = fields
    .filter((field) => field.value !== '' && templateKeys.has(field.key))
    .map((field) => `${field.label}: ${formatFieldValue(field, locale)}`)
    .join(' · ');
  return { cardId: card.id, title, description };
}

function getCardChecksum(card: CardSummary): number {
  let checksum = checksumsByCard.get(card);
  if (checksum === undefined) {
    checksum = parseInt(card.id.slice(0, 8), 16) + Date.parse(card.updatedAt);
    checksumsByCard.set(card, checksum);
  }
  return checksum;
}

/** Identifies the entries of `cards` without building them. The order of `cards` has no effect. */
export function computeSystemSearchCheckpoint(
  cards: readonly CardSummary[],
  { locale, isTitleOnly }: SystemSearchFormat,
): string {
  let checksum = 0;
  for (const card of cards) {
    checksum = (checksum + getCardChecksum(card)) % CHECKSUM_MODULUS;
  }
  return [ENTRY_VERSION, locale, isTitleOnly, cards.length, checksum].join(':');
}
