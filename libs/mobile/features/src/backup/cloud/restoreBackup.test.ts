import { Encrypter } from 'age-encryption';
import { strToU8, zipSync } from 'fflate';
import { createHash } from 'node:crypto';
import {
  getFilePath,
  launchBackedUpVault,
  launchSecondPhone,
  listServerBackups,
  listStoredTitles,
  listTemporaryFiles,
  readStoredVault,
  RECOVERY_KEY,
  restoreFromServer,
} from '../../../../../../test/backup/backupDevice';
import { buildScan, COMPLETE_VAULT } from '../../../../../../test/backup/completeVault';
import { buildCard, buildDraft } from '../../../../../../test/builders';
import { relaunchStore, type TestStore } from '../../../../../../test/testDevice';
import { saveCard } from '../../cards/saveCard';
import { selectDraftById, storeDraft } from '../../drafts';
import { completeBackupSetup } from './backupSetup';
import { backUpNow } from './runBackup';

const OTHER_KEY = '0000-1111-2222-3333-4444-5555-6666';
const LOCAL_CARD = buildCard({ title: 'Local' });

let oldPhone: TestStore;
let newPhone: TestStore;

beforeEach(async () => {
  oldPhone = await launchBackedUpVault(COMPLETE_VAULT);
  newPhone = await launchSecondPhone(
    oldPhone,
    { cards: [LOCAL_CARD], attachments: [buildScan(LOCAL_CARD)] },
    { plan: 'free' },
  );
});

function replaceStoredBytes(bytes: Uint8Array) {
  const [backup] = listServerBackups(oldPhone);
  backup.bytes = bytes;
  backup.meta.sha256 = createHash('sha256').update(bytes).digest('hex');
}

async function storeNewerFormat() {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(RECOVERY_KEY);
  encrypter.setScryptWorkFactor(10);
  const manifest = strToU8('{"app":"holdall","formatVersion":2}');
  replaceStoredBytes(await encrypter.encrypt(zipSync({ 'manifest.json': manifest })));
}

it('reproduces every record, setting and file without Plus', async () => {
  await restoreFromServer(newPhone);

  expect(await readStoredVault(newPhone)).toEqual(await readStoredVault(oldPhone));
});

it('keeps the currency code of an amount', async () => {
  await restoreFromServer(newPhone);

  const { cards } = await readStoredVault(newPhone);
  expect(cards[1].fields[2]).toMatchObject({ value: '899.00', currency: 'NOK' });
});

it('schedules the restored reminders', async () => {
  newPhone.fakes.outcomes.setOutcome('notifications', 'granted');

  await restoreFromServer(newPhone);

  expect(newPhone.fakes.notifier.listPendingNotifications()[0].fireAt).toBe(
    new Date(2031, 1, 15, 9).toISOString(),
  );
});

it('repairs an attachment file that was damaged on the same phone', async () => {
  const { files } = await readStoredVault(oldPhone);
  await oldPhone.fakes.fileSystem.writeBytes(
    getFilePath(oldPhone, COMPLETE_VAULT.attachments[0]),
    new Uint8Array(300),
  );

  await restoreFromServer(oldPhone);

  expect((await readStoredVault(oldPhone)).files).toEqual(files);
});

it('discards the draft of a replaced card, and keeps that of a new card', async () => {
  const newDraft = buildDraft();
  await newPhone.store.dispatch(storeDraft(newDraft));
  await newPhone.store.dispatch(storeDraft(buildDraft({ id: LOCAL_CARD.id })));

  await restoreFromServer(newPhone);

  expect(selectDraftById(newPhone.store.getState(), LOCAL_CARD.id)).toBeUndefined();
  expect(selectDraftById(newPhone.store.getState(), newDraft.id)).toEqual(newDraft);
});

it('recognises an attachment that was backed up before its text was read', async () => {
  const sourcePhone = await launchBackedUpVault({
    cards: [LOCAL_CARD],
    attachments: [buildScan(LOCAL_CARD, { kind: 'text', mime: 'text/plain', bytes: 0 })],
  });
  const targetPhone = await launchSecondPhone(sourcePhone);
  await restoreFromServer(targetPhone);

  const { attachments } = await readStoredVault(await relaunchStore(targetPhone));

  expect(attachments[0].recognizedText).toBe('');
});

it('keeps the screen on for the download, but not for the key prompt', async () => {
  const states = new Map();

  await restoreFromServer(newPhone, {
    onProgress: () => states.set('download', newPhone.fakes.screenTimeout.isDisabled),
    async requestRecoveryKey() {
      states.set('prompt', newPhone.fakes.screenTimeout.isDisabled);
      return undefined;
    },
  });

  expect(Object.fromEntries(states)).toEqual({ download: true, prompt: false });
});

it('uses the key in the keychain without asking', async () => {
  const result = await restoreFromServer(oldPhone, { requestRecoveryKey: async () => undefined });

  expect(result.ok).toBe(true);
});

it('requires a sign-in after a reinstallation that kept the keychain', async () => {
  Object.assign(newPhone.fakes.keychain, oldPhone.fakes.keychain);
  newPhone.fakes.outcomes.setOutcome('signIn', 'cancelled');

  expect(await restoreFromServer(newPhone)).toMatchObject({ ok: false, reason: 'notSignedIn' });
});

it('asks again after a wrong key, and stores only the right one', async () => {
  const requestRecoveryKey = jest
    .fn()
    .mockResolvedValueOnce(OTHER_KEY)
    .mockResolvedValueOnce(RECOVERY_KEY);

  await restoreFromServer(newPhone, { requestRecoveryKey });

  expect(requestRecoveryKey).toHaveBeenLastCalledWith({ rejectedKey: OTHER_KEY });
  expect(await newPhone.fakes.keychain.getSecret('recoveryKey')).toBe(RECOVERY_KEY);
});

it('restores an earlier backup', async () => {
  await oldPhone.store.dispatch(saveCard(buildDraft({ title: 'Added later' })));
  await oldPhone.store.dispatch(backUpNow());

  await restoreFromServer(oldPhone, { index: 1 });

  expect(await listStoredTitles(oldPhone)).toEqual(['Shoes', 'Søren’s kayak']);
});

it('keeps the current key when an earlier backup needs a replaced one', async () => {
  await oldPhone.store.dispatch(completeBackupSetup(OTHER_KEY));
  await oldPhone.store.dispatch(backUpNow());

  const result = await restoreFromServer(oldPhone, { index: 1 });

  expect([result.ok, await oldPhone.fakes.keychain.getSecret('recoveryKey')]).toEqual([
    true,
    OTHER_KEY,
  ]);
});

it.each([
  {
    cause: 'a wrong key',
    reason: 'cancelled',
    options: {
      requestRecoveryKey: async ({ rejectedKey }) => (rejectedKey ? undefined : OTHER_KEY),
    },
  },
  {
    cause: 'a declined confirmation',
    reason: 'cancelled',
    options: { confirmRestore: async () => false },
  },
  {
    cause: 'a truncated archive',
    reason: 'damaged',
    arrange: () => replaceStoredBytes(listServerBackups(oldPhone)[0].bytes.slice(0, -1)),
  },
  {
    cause: 'a header changed in storage',
    reason: 'damaged',
    arrange: () => listServerBackups(oldPhone)[0].bytes.fill(0x41, 35, 45),
  },
  { cause: 'a newer format', reason: 'newerFormat', arrange: storeNewerFormat },
  {
    cause: 'a full disk',
    reason: 'diskFull',
    arrange: () => newPhone.fakes.outcomes.setOutcome('fileSystem', 'full'),
  },
  {
    cause: 'a full database',
    reason: 'diskFull',
    arrange: () => newPhone.fakes.outcomes.setOutcome('database', 'full'),
  },
])('leaves the vault unchanged after $cause', async ({ reason, arrange, options }) => {
  const vault = await readStoredVault(newPhone);
  await arrange?.();

  const result = await restoreFromServer(newPhone, options);

  expect(result).toMatchObject({ ok: false, reason });
  expect(await readStoredVault(newPhone)).toEqual(vault);
  expect(listTemporaryFiles(newPhone)).toEqual([]);
});
