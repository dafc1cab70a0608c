import { Decrypter } from 'age-encryption';
import {
  getFilePath,
  launchBackedUpVault,
  launchSecondPhone,
  launchVault,
  listBackupRecords,
  listServerBackups,
  listTemporaryFiles,
  readZipJson,
  RECOVERY_KEY,
} from '../../../../../../test/backup/backupDevice';
import { COMPLETE_VAULT, KAYAK } from '../../../../../../test/backup/completeVault';
import { buildCards, buildDraft } from '../../../../../../test/builders';
import { flushPromises, type TestStore } from '../../../../../../test/testDevice';
import { purgeCards } from '../../cards/purgeCards';
import { saveCard } from '../../cards/saveCard';
import { deleteAllData } from '../../privacy/deleteAllData';
import { completeBackupSetup, deleteCloudBackups } from './backupSetup';
import { selectBackupFailure, selectBackupPercent, selectBackupSetup } from './backupSlice';
import { backUpNow, cancelBackup } from './runBackup';

let app: TestStore;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  app = await launchBackedUpVault(COMPLETE_VAULT);
});
afterEach(() => jest.useRealTimers());

async function startBackup() {
  void app.store.dispatch(backUpNow());
  await flushPromises();
}

async function advanceTime(durationMs: number) {
  jest.advanceTimersByTime(durationMs);
  await flushPromises();
}

async function getLatestRecord() {
  return (await listBackupRecords(app))[0];
}

it('uploads the export ZIP as an age file that opens with the recovery key', async () => {
  const decrypter = new Decrypter();
  decrypter.addPassphrase(RECOVERY_KEY);

  const zipBytes = await decrypter.decrypt(listServerBackups(app)[0].bytes);

  expect(readZipJson(zipBytes, 'cards.json')).toHaveLength(2);
});

it('records the uploaded size', async () => {
  expect(await getLatestRecord()).toMatchObject({
    state: 'ok',
    bytes: listServerBackups(app)[0].bytes.length,
  });
});

it('leaves no temporary file', () => {
  expect(listTemporaryFiles(app)).toEqual([]);
});

it('requires Plus', async () => {
  const { store } = await launchVault({}, { plan: 'free' });

  expect(await store.dispatch(backUpNow())).toBe('plusRequired');
});

it('uploads once for two simultaneous requests', async () => {
  await Promise.all([app.store.dispatch(backUpNow()), app.store.dispatch(backUpNow())]);

  expect(listServerBackups(app)).toHaveLength(2);
});

it.each([
  ['network', 'offline', 'offline'],
  ['backupServer', 'timeout', 'timeout'],
  ['backupServer', 'unauthorized', 'unauthorized'],
  ['backupServer', 'forbidden', 'forbidden'],
  ['backupServer', 'unavailable', 'serverError'],
  ['fileSystem', 'full', 'diskFull'],
  ['keychain', 'locked', 'unknown'],
])('with %s %s, records the failure %s', async (name, value, error) => {
  app.fakes.outcomes.setOutcome(name, value);

  await startBackup();
  await advanceTime(15_000);

  expect(await getLatestRecord()).toMatchObject({ state: 'failed', error });
  expect(listTemporaryFiles(app)).toEqual([]);
});

it('signs in again when the session was revoked', async () => {
  app.fakes.backupHttpClient.storage.ownersByToken.clear();

  expect(await app.store.dispatch(backUpNow())).toBe('backedUp');
});

it('records notSignedIn when the user cancels the sign-in', async () => {
  await app.fakes.keychain.deleteSecret('sessionToken');
  app.fakes.outcomes.setOutcome('signIn', 'cancelled');

  await startBackup();

  expect(await getLatestRecord()).toMatchObject({ state: 'failed', error: 'notSignedIn' });
});

it('keeps a slow upload running for as long as it makes progress', async () => {
  const uploadFile = jest.spyOn(app.fakes.backupHttpClient, 'uploadFile');
  app.fakes.outcomes.setOutcome('backupServer', 'slow');
  await startBackup();

  for (const byteCount of [100, 200, 300, 400]) {
    await advanceTime(14_999);
    uploadFile.mock.calls[0][0].onProgress(byteCount);
  }

  expect((await getLatestRecord()).state).toBe('running');
});

it('holds no plain text while it uploads', async () => {
  app.fakes.outcomes.setOutcome('backupServer', 'slow');

  await startBackup();

  expect(listTemporaryFiles(app)).toEqual([expect.stringMatching(/\.age$/)]);
});

it('stops without showing a failure when it is cancelled', async () => {
  app.fakes.outcomes.setOutcome('backupServer', 'slow');
  await startBackup();

  await app.store.dispatch(cancelBackup());

  expect(selectBackupPercent(app.store.getState())).toBeUndefined();
  expect(selectBackupFailure(app.store.getState())).toBeUndefined();
});

it('fails and names the card when an attachment is unreadable', async () => {
  await app.fakes.fileSystem.deletePath(getFilePath(app, COMPLETE_VAULT.attachments[0]));

  await startBackup();

  expect(selectBackupFailure(app.store.getState())).toEqual({
    reason: 'attachmentUnreadable',
    cardId: KAYAK.id,
  });
  expect(listServerBackups(app)).toHaveLength(1);
});

it('refuses a vault over 2 GB before copying a file', async () => {
  await app.fakes.database.executeSql('UPDATE attachments SET bytes = 2000000001');

  await startBackup();

  expect(await getLatestRecord()).toMatchObject({ state: 'failed', error: 'tooLarge' });
});

it('uploads no archive that a restore would refuse', async () => {
  await app.fakes.database.executeSql("UPDATE cards SET title = ''");

  await startBackup();

  expect(listServerBackups(app)).toHaveLength(1);
});

it('names a card that a restore would refuse', async () => {
  const fields = [KAYAK.fields[0], KAYAK.fields[0]];
  const { store } = await launchBackedUpVault({ cards: [{ ...KAYAK, fields }] });

  expect(selectBackupFailure(store.getState())).toEqual({ reason: 'damaged', cardId: KAYAK.id });
});

it('uploads nothing when the system evicts a staged attachment from the cache', async () => {
  const { createZip } = app.fakes.zipArchiver;
  app.fakes.zipArchiver.createZip = async (directory, zipPath) => {
    await app.fakes.fileSystem.deletePath(`${directory}/attachments`);
    await createZip(directory, zipPath);
  };

  const outcome = await app.store.dispatch(backUpNow());

  expect(outcome).toBe('failed');
  expect(listServerBackups(app)).toHaveLength(1);
});

it('succeeds when the user removes an attachment during the backup', async () => {
  const { copyFile } = app.fakes.fileSystem;
  jest.spyOn(app.fakes.fileSystem, 'copyFile').mockImplementationOnce(async (...paths) => {
    await app.store.dispatch(saveCard(buildDraft({ id: KAYAK.id, attachments: [] })));
    await copyFile(...paths);
  });

  expect(await app.store.dispatch(backUpNow())).toBe('backedUp');
});

it('keeps the screen on while it uploads', async () => {
  app.fakes.outcomes.setOutcome('backupServer', 'slow');

  await startBackup();

  expect(app.fakes.screenTimeout.isDisabled).toBe(true);
});

it('restores the screen timeout after a failure', async () => {
  app.fakes.outcomes.setOutcome('backupServer', 'unavailable');

  await startBackup();

  expect(app.fakes.screenTimeout.isDisabled).toBe(false);
});

it('keeps the last backup time when the server answers 201 but stores fewer bytes', async () => {
  const { lastBackup } = selectBackupSetup(app.store.getState());
  app.fakes.backupHttpClient.uploadFile = async ({ headers }) => ({
    status: 201,
    bodyText: JSON.stringify({
      ...listServerBackups(app)[0].meta,
      sha256: headers['X-Archive-Sha256'],
      bytes: 10,
    }),
  });
  app.clock.advanceDays(1);

  await startBackup();

  expect(await getLatestRecord()).toMatchObject({ state: 'failed', error: 'incompleteUpload' });
  expect(selectBackupSetup(app.store.getState()).lastBackup).toEqual(lastBackup);
});

it('recognises its own upload after the response was lost', async () => {
  const { uploadFile } = app.fakes.backupHttpClient;
  jest.spyOn(app.fakes.backupHttpClient, 'uploadFile').mockImplementationOnce(async (request) => {
    await uploadFile(request);
    throw new Error('Connection reset');
  });
  await startBackup();

  expect(await app.store.dispatch(backUpNow())).toBe('backedUp');
});

it('uploads nothing over another installation’s backup', async () => {
  const { store } = await launchSecondPhone(app);
  await store.dispatch(completeBackupSetup(RECOVERY_KEY));

  expect(await store.dispatch(backUpNow())).toBe('otherInstallation');
  expect(listServerBackups(app)).toHaveLength(1);
});

it.each([
  [2, 'backedUp'],
  [3, 'mostCardsMissing'],
])('after losing %i of 4 cards, the outcome is %s', async (lostCount, expected) => {
  const cards = buildCards(4);
  const { store } = await launchBackedUpVault({ cards });
  await store.dispatch(purgeCards(cards.slice(0, lostCount).map(({ id }) => id)));

  expect(await store.dispatch(backUpNow())).toBe(expected);
});

describe('Delete all data', () => {
  describe('during an upload', () => {
    beforeEach(async () => {
      app.fakes.outcomes.setOutcome('backupServer', 'slow');
      await startBackup();
      await app.store.dispatch(deleteAllData());
      await flushPromises();
    });

    it('turns backup off', () => {
      expect(app.store.getState().backup).toEqual({ setup: { isSetUp: false, isAutomatic: true } });
    });

    it('signs out', async () => {
      expect(await app.fakes.keychain.getSecret('sessionToken')).toBeUndefined();
      expect(app.fakes.backupHttpClient.storage.ownersByToken.size).toBe(0);
    });

    it('leaves no backup record', async () => {
      expect(await listBackupRecords(app)).toEqual([]);
    });
  });

  it('keeps the cloud backup and its key', async () => {
    await app.store.dispatch(deleteAllData());
    await flushPromises();

    expect(listServerBackups(app)).toHaveLength(1);
    expect(await app.fakes.keychain.getSecret('recoveryKey')).toBe(RECOVERY_KEY);
  });
});

it('empties the server and turns backup off when the cloud backup is deleted', async () => {
  await app.store.dispatch(deleteCloudBackups());

  expect(listServerBackups(app)).toEqual([]);
  expect(selectBackupSetup(app.store.getState())).toEqual({ isSetUp: false, isAutomatic: true });
});
