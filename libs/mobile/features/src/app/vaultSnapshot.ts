import type { CardDraft, CardSummary, Category } from '@holdall/domain';
import type { Repositories } from '@holdall/storage';
import { readPackSnapshot, type PackSnapshot } from '../packs/packSnapshot';
import { readReminderSnapshot, type ReminderSnapshot } from '../reminders/reminderSnapshot';

/** The records that the store holds. Notes, scanned text and attachments load on demand. */
export interface VaultSnapshot extends ReminderSnapshot, PackSnapshot {
  cards: CardSummary[];
  customCategories: Category[];
  drafts: CardDraft[];
}

export async function readVaultSnapshot(repositories: Repositories): Promise<VaultSnapshot> {
  return {
    cards: await repositories.cardRepository.listCardSummaries(),
    customCategories: await repositories.categoryRepository.listCustomCategories(),
    drafts: await repositories.draftRepository.listDrafts(),
    ...(await readReminderSnapshot(repositories)),
    ...(await readPackSnapshot(repositories)),
  };
}
