import { createNodeStyleCryptography, type Attachment, type VaultContent } from '@holdall/domain';
import {
  backUpNow,
  completeBackupSetup,
  createAppStore,
  exportVault,
  importExport,
  listCloudBackups,
  restoreBackup,
  selectSettings,
  updateSettings,
  type RestoreOptions,
} from '@holdall/features';
import { createStorage } from '@holdall/storage';
import { strFromU8, unzipSync } from 'fflate';
import nodeCrypto from 'node:crypto';
import {
  createTestDevice,
  flushPromises,
  relaunchStore,
  type TestDevice,
  type TestDeviceOptions,
  type TestStore,
} from '../testDevice';
import { getAttachmentBytes } from './completeVault';

export const RECOVERY_KEY = '7K2M-9QXD-40TB-H1ZR-C8WN-5EVA-G3PY';

/** Node's cryptography with a synchronous scrypt, so that flushPromises covers a whole backup. */
const testCryptography = createNodeStyleCryptography({
  ...nodeCrypto,
  scrypt: (passphrase, salt, keyLength, options, callback) =>
    callback(null, nodeCrypto.scryptSync(passphrase, salt, keyLength, options)),
});

/** Creates a device that holds `vault` and its files. The plan defaults to Plus. */
export async function createVaultDevice(
  vault: Partial<VaultContent>,
  options: TestDeviceOptions = {},
) {
  const {
    attachments = [],
    reminders = [],
    customCategories = [],
    selectedPackIds = [],
    dismissedPackItemIds = [],
  } = vault;
  const device = await createTestDevice({
    plan: 'plus',
    cards: vault.cards,
    async seedRows({
      attachmentRepository,
      reminderRepository,
      categoryRepository,
      packRepository,
    }) {
      await Promise.all(attachments.map(attachmentRepository.upsertAttachment));
      await Promise.all(reminders.map(reminderRepository.upsertReminder));
      await Promise.all(customCategories.map(categoryRepository.upsertCategory));
      await packRepository.setPackChoices({ selectedPackIds, dismissedPackItemIds });
    },
    ...options,
  });
  const { fakes } = device;
  fakes.cryptography = testCryptography;
  await fakes.fileSystem.createDirectory(`${fakes.fileSystem.getDataDirectory()}/attachments`);
  for (const attachment of attachments) {
    await fakes.fileSystem.writeBytes(
      getFilePath(device, attachment),
      getAttachmentBytes(attachment),
    );
  }
  createAppStore(fakes).dispatch(updateSettings(vault.settings ?? {}));
  return device;
}

export async function launchVault(vault: Partial<VaultContent>, options?: TestDeviceOptions) {
  return relaunchStore(await createVaultDevice(vault, options));
}

/** Launches `vault` with backup set up and one backup on the server. */
export async function launchBackedUpVault(
  vault: Partial<VaultContent>,
  options?: TestDeviceOptions,
) {
  const app = await launchVault(vault, options);
  await app.store.dispatch(completeBackupSetup(RECOVERY_KEY));
  await app.store.dispatch(backUpNow());
  return app;
}

/** Launches another phone that reaches the server of `device`. */
export async function launchSecondPhone(
  device: TestDevice,
  vault: Partial<VaultContent> = {},
  options?: TestDeviceOptions,
) {
  const app = await launchVault(vault, options);
  app.fakes.backupHttpClient.storage = device.fakes.backupHttpClient.storage;
  return app;
}

export function getFilePath({ fakes }: TestDevice, { localPath }: Attachment) {
  return `${fakes.fileSystem.getDataDirectory()}/${localPath}`;
}

export function listTemporaryFiles({ fakes }: TestDevice) {
  return fakes.fileSystem.listFilePaths().filter((path) => path.includes('/temporary/'));
}

export function listBackupRecords({ fakes }: TestDevice) {
  return createStorage(fakes.database).backupRepository.listBackupRecords();
}

export function listServerBackups({ fakes }: TestDevice) {
  return fakes.backupHttpClient.storage.backups;
}

/** Reads every row and attachment file. It omits `isIndexed`, which each phone maintains itself. */
export async function readStoredVault(app: TestStore) {
  const storage = createStorage(app.fakes.database);
  const cards = await storage.cardRepository.listCards();
  const attachments = await storage.attachmentRepository.listAttachments();
  const files = await Promise.all(
    attachments.map((attachment) => app.fakes.fileSystem.readBytes(getFilePath(app, attachment))),
  );
  return {
    cards: cards
      .map(({ isIndexed, ...card }) => card)
      .sort((left, right) => left.title.localeCompare(right.title)),
    attachments,
    files: files.map((bytes) => Buffer.from(bytes).toString('hex')),
    reminders: await storage.reminderRepository.listReminders(),
    customCategories: await storage.categoryRepository.listCustomCategories(),
    ...(await storage.packRepository.getPackChoices()),
    settings: selectSettings(app.store.getState()),
  };
}

export async function listStoredTitles(app: TestStore) {
  return (await readStoredVault(app)).cards.map((card) => card.title);
}

export async function exportZip({ store, fakes }: TestStore) {
  await store.dispatch(exportVault());
  return fakes.shareSheet.sharedFiles.at(-1).bytes;
}

export function readZipJson(zipBytes: Uint8Array, name: string) {
  return JSON.parse(strFromU8(unzipSync(zipBytes)[name]));
}

export async function importZip({ store, fakes }: TestStore, zipBytes: Uint8Array) {
  fakes.zipPicker.queuedFiles.push(zipBytes);
  const result = await store.dispatch(importExport(async () => true));
  await flushPromises();
  return result;
}

/** Restores as a user who types RECOVERY_KEY once and confirms. `index` 0 is the latest backup. */
export async function restoreFromServer(
  { store }: TestStore,
  { index = 0, ...options }: Partial<RestoreOptions> & { index?: number } = {},
) {
  const backups = await store.dispatch(listCloudBackups());
  if (!backups.ok) {
    return backups;
  }
  const result = await store.dispatch(
    restoreBackup(backups.value[index], {
      isLatest: index === 0,
      requestRecoveryKey: async ({ rejectedKey }) => (rejectedKey ? undefined : RECOVERY_KEY),
      confirmRestore: async () => true,
      ...options,
    }),
  );
  await flushPromises();
  return result;
}
