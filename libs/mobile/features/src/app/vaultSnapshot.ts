import type { CardDraft, CardSummary, Category, PackChoices, Reminder } from '@holdall/domain';
import type { Repositories } from '@holdall/storage';

/** The records that the store holds. Notes, scanned text and attachments load on demand. */
export interface VaultSnapshot {
  cards: CardSummary[];
  customCategories: Category[];
  drafts: CardDraft[];
  reminders: Reminder[];
  packChoices: PackChoices;
}

export async function readVaultSnapshot(repositories: Repositories): Promise<VaultSnapshot> {
  return {
    cards: await repositories.cardRepository.listCardSummaries(),
    customCategories: await repositories.categoryRepository.listCustomCategories(),
    drafts: await repositories.draftRepository.listDrafts(),
    reminders: await repositories.reminderRepository.listReminders(),
    packChoices: await repositories.packRepository.getPackChoices(),
  };
}
