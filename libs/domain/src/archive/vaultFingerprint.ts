import type { CardSummary } from '../cards/card';
import { hashText, type Cryptography } from './age/cryptography';
import type { VaultContent } from './archiveFormat';

type FingerprintInput = Omit<VaultContent, 'cards' | 'attachments'> & { cards: CardSummary[] };

/**
 * Returns a hash that changes with every edit to what a backup holds. It omits what the app
 * updates by itself: `isIndexed`, `notificationId`, the state `fired` and `lastExportAt`.
 */
export function computeVaultFingerprint(
  cryptography: Cryptography,
  vault: FingerprintInput,
): string {
  const { lastExportAt, ...settings } = vault.settings;
  const sections = [
    // Removing a category moves its cards without changing updatedAt.
    vault.cards
      .filter((card) => card.deletedAt === undefined)
      .map(({ id, updatedAt, categoryId }) => `${id} ${updatedAt} ${categoryId}`),
    vault.reminders.map(({ notificationId, state, ...reminder }) =>
      JSON.stringify([reminder, state === 'done']),
    ),
    vault.customCategories.map((category) => JSON.stringify(category)),
    vault.selectedPackIds,
    vault.dismissedPackItemIds,
  ];
  const sortedSections = sections.map((section) => [...section].sort());
  return hashText(cryptography, JSON.stringify([sortedSections, settings]));
}
