import type { Card, CardSummary } from '../cards/card';
import { BUILT_IN_CATEGORIES, type Category } from '../cards/categories';
import { foldText } from '../text/foldText';
import { filterVaultCards, type VaultContent } from './archiveFormat';
import { BackupError } from './backupError';

export type LocalVault = Omit<VaultContent, 'cards' | 'settings'> & {
  /** Includes tombstones. */
  cards: CardSummary[];
  drafts: { id: string }[];
};

export interface ImportPlan {
  /** The records to write. Each card replaces the local one with its id. */
  changes: Omit<VaultContent, 'settings'>;
  addedCount: number;
  updatedCount: number;
  keptCount: number;
}

function isImportedCardPreferred(importedCard: Card, localCard: CardSummary | undefined): boolean {
  if (!localCard) {
    return true;
  }
  const ageDifference = Date.parse(importedCard.updatedAt) - Date.parse(localCard.updatedAt);
  // An equal version brings a deleted card back, as it would once the tombstone is purged.
  return localCard.deletedAt === undefined ? ageDifference > 0 : ageDifference >= 0;
}

/** Maps the id of each imported category that exists locally, by id or by name, to the local id. */
function matchCategories(
  importedCategories: Category[],
  localCategories: Category[],
): Map<string, string> {
  const localIds = new Map<string, string>();
  for (const { id, name } of importedCategories) {
    const match =
      localCategories.find((category) => category.id === id) ??
      localCategories.find((category) => foldText(category.name) === foldText(name));
    if (match) {
      localIds.set(id, match.id);
    }
  }
  return localIds;
}

/** A record never moves between cards, so such an archive would overwrite another card's record. */
function assertSameOwners(
  importedRecords: { id: string; cardId: string }[],
  localRecords: { id: string; cardId: string }[],
): void {
  const localCardIds = new Map(localRecords.map(({ id, cardId }) => [id, cardId]));
  const conflict = importedRecords.find(
    ({ id, cardId }) => (localCardIds.get(id) ?? cardId) !== cardId,
  );
  if (conflict) {
    throw new BackupError('damaged', `Record ${conflict.id} belongs to another local card`);
  }
}

/** Merges by card id and keeps the newer card. A card with an unsaved edit counts as newer. */
export function planImport(imported: VaultContent, local: LocalVault): ImportPlan {
  assertSameOwners(imported.attachments, local.attachments);
  assertSameOwners(imported.reminders, local.reminders);
  const localCards = new Map(local.cards.map((card) => [card.id, card]));
  const draftIds = new Set(local.drafts.map((draft) => draft.id));
  const { cards, attachments, reminders } = filterVaultCards(
    imported,
    (card) => !draftIds.has(card.id) && isImportedCardPreferred(card, localCards.get(card.id)),
  );
  const categoryIds = matchCategories(imported.customCategories, [
    ...BUILT_IN_CATEGORIES,
    ...local.customCategories,
  ]);
  const updatedCount = cards
    .map((card) => localCards.get(card.id))
    .filter((localCard) => localCard && localCard.deletedAt === undefined).length;
  return {
    changes: {
      cards: cards.map((card) => ({
        ...card,
        categoryId: categoryIds.get(card.categoryId) ?? card.categoryId,
      })),
      attachments,
      reminders,
      customCategories: imported.customCategories.filter(({ id }) => !categoryIds.has(id)),
      selectedPackIds: [...new Set([...local.selectedPackIds, ...imported.selectedPackIds])],
      dismissedPackItemIds: [
        ...new Set([...local.dismissedPackItemIds, ...imported.dismissedPackItemIds]),
      ],
    },
    addedCount: cards.length - updatedCount,
    updatedCount,
    keptCount: imported.cards.length - cards.length,
  };
}
