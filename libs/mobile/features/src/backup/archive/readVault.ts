import {
  computeVaultFingerprint,
  filterVaultCards,
  type LocalVault,
  type VaultContent,
} from '@holdall/domain';
import type { Repositories } from '@holdall/storage';
import { selectSettings } from '../../settings/settings';
import type { AppThunk } from '../../store/types';

async function readRelatedRecords(
  repositories: Repositories,
): Promise<Omit<VaultContent, 'cards' | 'settings'>> {
  return {
    attachments: await repositories.attachmentRepository.listAttachments(),
    reminders: await repositories.reminderRepository.listReminders(),
    customCategories: await repositories.categoryRepository.listCustomCategories(),
    ...(await repositories.packRepository.getPackChoices()),
  };
}

/** Includes tombstones and drafts, but no notes or scanned text. */
export async function readLocalVault(repositories: Repositories): Promise<LocalVault> {
  return {
    cards: await repositories.cardRepository.listCardSummaries(),
    drafts: await repositories.draftRepository.listDrafts(),
    ...(await readRelatedRecords(repositories)),
  };
}

/** Reads what an archive holds, in one transaction. */
export function readVaultContent(): AppThunk<VaultContent> {
  return async (_dispatch, getState, { runTransaction }) => {
    const vault = await runTransaction(async (repositories) => ({
      cards: await repositories.cardRepository.listCards(),
      ...(await readRelatedRecords(repositories)),
      settings: selectSettings(getState()),
    }));
    return filterVaultCards(vault, (card) => card.deletedAt === undefined);
  };
}

export function readVaultFingerprint(): AppThunk<string> {
  return async (_dispatch, getState, { cryptography, runTransaction }) => {
    const vault = await runTransaction(readLocalVault);
    return computeVaultFingerprint(cryptography, {
      ...vault,
      settings: selectSettings(getState()),
    });
  };
}
