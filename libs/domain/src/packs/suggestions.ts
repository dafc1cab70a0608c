import type { Completeness, ItemProgress, PackProgress } from './completeness';

const MAX_SUGGESTIONS_PER_PACK = 2;

export function listUnsavedItems({ items }: PackProgress): ItemProgress[] {
  return items.filter(({ cards }) => cards.length === 0);
}

/** Returns the incomplete items that the user can open: in a locked pack, only their own cards. */
export function listActionableItems({ items, isLocked }: PackProgress): ItemProgress[] {
  const incompleteItems = items.filter(({ missingFields }) => missingFields.length > 0);
  return isLocked ? incompleteItems.filter(({ cards }) => cards.length > 0) : incompleteItems;
}

export function findNextItem({ packs }: Completeness): ItemProgress | undefined {
  return packs.flatMap(listActionableItems)[0];
}

/** Returns the next unsaved items of each selected, unlocked pack. */
export function listSuggestedItems(packs: readonly PackProgress[]): ItemProgress[] {
  return packs
    .filter((pack) => pack.isSelected && !pack.isLocked)
    .flatMap((pack) => listUnsavedItems(pack).slice(0, MAX_SUGGESTIONS_PER_PACK));
}
