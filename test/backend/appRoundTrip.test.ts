import {
  backUpNow,
  completeBackupSetup,
  deleteCloudBackups,
  listCloudBackups,
  restoreBackup,
  saveCard,
} from '@holdall/features';
import { request as createRequest } from 'node:http';
import { createFetchHttpClient } from '../../dev/fakes/backup/fetchHttpClient';
import {
  createVaultDevice,
  listStoredTitles,
  readStoredVault,
  RECOVERY_KEY,
  restoreFromServer,
} from '../backup/backupDevice';
import { COMPLETE_VAULT } from '../backup/completeVault';
import { buildDraft } from '../builders';
import { relaunchStore } from '../testDevice';
import { startTestServer } from './startTestServer';

let server;
let subject: string;
let oldPhone;

async function launchPhone(phoneSubject: string, vault = {}) {
  const device = await createVaultDevice(vault, { isFreshInstall: true });
  device.fakes.backupHttpClient = createFetchHttpClient(server.url, device.fakes.fileSystem);
  device.fakes.identityProvider.requestIdToken = (nonce) =>
    server.signIdToken({ subject: phoneSubject, nonce, provider: 'apple' });
  return relaunchStore(device);
}

/** Sends the first half of the file with chunked encoding, then closes the connection. */
async function uploadFirstHalf({ path, headers, filePath }) {
  const bytes = await oldPhone.fakes.fileSystem.readBytes(filePath);
  return new Promise((_resolve, reject) => {
    const request = createRequest(server.url + path, { method: 'POST', headers }).on(
      'error',
      reject,
    );
    request.write(bytes.subarray(0, bytes.length / 2), () => request.destroy());
  });
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stopServer());

beforeEach(async () => {
  subject = crypto.randomUUID();
  oldPhone = await launchPhone(subject, COMPLETE_VAULT);
  await oldPhone.store.dispatch(completeBackupSetup(RECOVERY_KEY));
  await oldPhone.store.dispatch(backUpNow());
});

it('restores the vault byte for byte with only the sign-in and the recovery key', async () => {
  const newPhone = await launchPhone(subject);

  await restoreFromServer(newPhone);

  expect(await readStoredVault(newPhone)).toEqual(await readStoredVault(oldPhone));
});

it('gives another owner no backup, even with its id and key', async () => {
  const {
    value: [backup],
  } = await oldPhone.store.dispatch(listCloudBackups());
  const otherPhone = await launchPhone(crypto.randomUUID());
  const options = {
    isLatest: true,
    requestRecoveryKey: async () => RECOVERY_KEY,
    confirmRestore: async () => true,
  };

  const result = await otherPhone.store.dispatch(restoreBackup(backup, options));

  expect(result).toMatchObject({ ok: false, reason: 'notFound' });
});

it('keeps the previous backup when an upload is interrupted', async () => {
  await oldPhone.store.dispatch(saveCard(buildDraft({ title: 'Added later' })));
  oldPhone.fakes.backupHttpClient.uploadFile = uploadFirstHalf;

  const outcome = await oldPhone.store.dispatch(backUpNow());
  await restoreFromServer(oldPhone);

  expect(outcome).toBe('failed');
  expect(await listStoredTitles(oldPhone)).toEqual(['Shoes', 'Søren’s kayak']);
});

it('restores an earlier backup', async () => {
  await oldPhone.store.dispatch(saveCard(buildDraft({ title: 'Added later' })));
  await oldPhone.store.dispatch(backUpNow());

  await restoreFromServer(oldPhone, { index: 1 });

  expect(await listStoredTitles(oldPhone)).toEqual(['Shoes', 'Søren’s kayak']);
});

it('deletes the cloud backup', async () => {
  await oldPhone.store.dispatch(deleteCloudBackups());

  expect(await oldPhone.store.dispatch(listCloudBackups())).toEqual({ ok: true, value: [] });
});
