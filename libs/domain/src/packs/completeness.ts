import type { CardSummary } from '../cards/card';
import type { FieldDefinition } from '../cards/fields';
import type { Plan } from '../limits/limits';
import { listMissingCardFields, listMissingItemFields } from './missingFields';
import { isPackLocked, type Pack, type PackItem } from './pack';
import { PACKS } from './packCatalog';
import type { PackChoices } from './packChoices';

export interface ItemProgress {
  item: PackItem;
  cards: readonly CardSummary[];
  /** The card that counts for the item; undefined when it has none. */
  fullestCard: CardSummary | undefined;
  missingFields: readonly FieldDefinition[];
}

interface KeyTotals {
  /** Filled required keys over all required keys, rounded down. An empty total is 100. */
  percent: number;
  missingKeyCount: number;
}

export interface PackProgress extends KeyTotals {
  pack: Pack;
  isLocked: boolean;
  isSelected: boolean;
  /** The items that count, which excludes `dismissedItems`. */
  items: readonly ItemProgress[];
  dismissedItems: readonly PackItem[];
  /** The number of items that have a card. */
  savedItemCount: number;
}

export interface Completeness extends KeyTotals {
  /** The packs that the totals cover. */
  packs: readonly PackProgress[];
}

function groupCardsByPackItemId(cards: readonly CardSummary[]): Map<string, CardSummary[]> {
  const groups = new Map<string, CardSummary[]>();
  for (const card of cards) {
    if (card.packItemId !== undefined) {
      const group = groups.get(card.packItemId) ?? [];
      group.push(card);
      groups.set(card.packItemId, group);
    }
  }
  return groups;
}

function computeItemProgress(item: PackItem, cards: readonly CardSummary[]): ItemProgress {
  let fullestCard = cards[0];
  let missingFields = listMissingItemFields(item, fullestCard?.fields ?? []);
  for (const card of cards) {
    if (missingFields.length === 0) {
      break;
    }
    const cardMissingFields = listMissingCardFields(card);
    if (cardMissingFields.length < missingFields.length) {
      fullestCard = card;
      missingFields = cardMissingFields;
    }
  }
  return { item, cards, fullestCard, missingFields };
}

function sumKeyTotals(items: readonly ItemProgress[]): KeyTotals {
  const requiredKeyCount = items.reduce((sum, { item }) => sum + item.requiredKeys.length, 0);
  const missingKeyCount = items.reduce((sum, { missingFields }) => sum + missingFields.length, 0);
  const filledKeyCount = requiredKeyCount - missingKeyCount;
  const percent =
    requiredKeyCount === 0 ? 100 : Math.floor((filledKeyCount * 100) / requiredKeyCount);
  return { percent, missingKeyCount };
}

/** Returns the progress of every pack. A dismissed item counts again once it has a card. */
export function listPackProgress(
  activeCards: readonly CardSummary[],
  { selectedPackIds, dismissedPackItemIds }: PackChoices,
  plan: Plan,
): PackProgress[] {
  const cardsByItemId = groupCardsByPackItemId(activeCards);

  function isDismissed({ id }: PackItem): boolean {
    return dismissedPackItemIds.includes(id) && !cardsByItemId.has(id);
  }

  return PACKS.map((pack) => {
    const items = pack.items
      .filter((item) => !isDismissed(item))
      .map((item) => computeItemProgress(item, cardsByItemId.get(item.id) ?? []));
    return {
      ...sumKeyTotals(items),
      pack,
      isLocked: isPackLocked(pack, plan),
      isSelected: selectedPackIds.includes(pack.id),
      items,
      dismissedItems: pack.items.filter(isDismissed),
      savedItemCount: items.filter(({ cards }) => cards.length > 0).length,
    };
  });
}

/** Covers the packs that are selected or have a card; with none, the unlocked packs. */
export function computeCompleteness(allPacks: readonly PackProgress[]): Completeness {
  const startedPacks = allPacks.filter((pack) => pack.isSelected || pack.savedItemCount > 0);
  const packs = startedPacks.length > 0 ? startedPacks : allPacks.filter((pack) => !pack.isLocked);
  return { ...sumKeyTotals(packs.flatMap((pack) => pack.items)), packs };
}

/** Returns the cards with an empty required field that count for no item, last added first. */
export function listOtherIncompleteCards(
  activeCards: readonly CardSummary[],
  { packs }: Completeness,
): CardSummary[] {
  const countedCards = new Set(packs.flatMap((pack) => pack.items).map((item) => item.fullestCard));
  return activeCards
    .filter((card) => !countedCards.has(card) && listMissingCardFields(card).length > 0)
    .reverse();
}
