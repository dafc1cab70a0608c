import { unzipSync } from 'fflate';
import {
  exportZip,
  getFilePath,
  launchVault,
  listTemporaryFiles,
  readZipJson,
} from '../../../../../test/backup/backupDevice';
import {
  buildScan,
  COMPLETE_VAULT,
  getAttachmentBytes,
  KAYAK,
  SHOES,
} from '../../../../../test/backup/completeVault';
import { buildCard } from '../../../../../test/builders';
import { relaunchStore } from '../../../../../test/testDevice';
import { setTimeZone } from '../../../../../test/timeZone';
import { selectSettings } from '../settings/settings';
import { exportVault } from './exportVault';

it('requires Plus', async () => {
  const { store } = await launchVault(COMPLETE_VAULT, { plan: 'free' });

  expect(await store.dispatch(exportVault())).toEqual({ status: 'plusRequired' });
});

it('writes the format version, categories, pack choices and settings to the manifest', async () => {
  const app = await launchVault(COMPLETE_VAULT, { now: new Date('2027-01-09T10:00:00Z') });

  const manifest = readZipJson(await exportZip(app), 'manifest.json');

  expect(manifest).toEqual({
    app: 'holdall',
    formatVersion: 1,
    createdAt: '2027-01-09T10:00:00.000Z',
    customCategories: COMPLETE_VAULT.customCategories,
    selectedPackIds: ['travel'],
    dismissedPackItemIds: ['travel.visa'],
    settings: COMPLETE_VAULT.settings,
  });
});

it('omits a deleted card with its reminders and attachments', async () => {
  const app = await launchVault({
    ...COMPLETE_VAULT,
    cards: [{ ...KAYAK, deletedAt: '2027-01-08T12:00:00.000Z' }, SHOES],
  });

  const zipBytes = await exportZip(app);

  expect(readZipJson(zipBytes, 'cards.json')).toMatchObject([{ title: 'Shoes' }]);
  expect(readZipJson(zipBytes, 'reminders.json')).toEqual([]);
  expect(Object.keys(unzipSync(zipBytes))).toEqual([
    'cards.json',
    'manifest.json',
    'reminders.json',
  ]);
});

it('names the file by the local date', async () => {
  setTimeZone('America/Los_Angeles');
  const app = await launchVault({}, { now: new Date('2027-06-30T23:30:00-07:00') });

  await exportZip(app);

  expect(app.fakes.shareSheet.sharedFiles[0].fileName).toBe('holdall-export-2027-06-30.zip');
});

it('writes distinct entries for equal display names, whatever the title', async () => {
  const cards = [buildCard({ title: '保'.repeat(120) }), buildCard()];
  const attachments = cards.flatMap((card) => [buildScan(card), buildScan(card)]);
  const app = await launchVault({ cards, attachments });

  const entries = unzipSync(await exportZip(app));

  expect(attachments.map(({ localPath }) => entries[localPath])).toEqual(
    attachments.map(getAttachmentBytes),
  );
});

it('exports four of five attachments when one is unreadable, and names its card', async () => {
  const attachments = [KAYAK, KAYAK, SHOES, SHOES, SHOES].map((card) => buildScan(card));
  const app = await launchVault({ ...COMPLETE_VAULT, attachments });
  await app.fakes.fileSystem.deletePath(getFilePath(app, attachments[1]));

  const result = await app.store.dispatch(exportVault());

  const entryPaths = Object.keys(unzipSync(app.fakes.shareSheet.sharedFiles[0].bytes));
  expect(entryPaths.filter((path) => path.startsWith('attachments/'))).toHaveLength(4);
  expect(result).toEqual({ status: 'shared', incompleteCardTitles: ['Søren’s kayak'] });
});

it.each([
  ['shared', '2027-01-09T10:00:00.000Z'],
  ['cancelled', undefined],
])('after the share sheet is %s, lastExportAt is %s', async (shareSheet, expected) => {
  const { store } = await launchVault(
    {},
    { now: new Date('2027-01-09T10:00:00Z'), outcomes: { shareSheet } },
  );

  await store.dispatch(exportVault());

  expect(selectSettings(store.getState()).lastExportAt).toBe(expected);
});

it('opens no share sheet after it is cancelled', async () => {
  const { store, fakes } = await launchVault(COMPLETE_VAULT);

  const result = await store.dispatch(exportVault(AbortSignal.abort()));

  expect([result.status, fakes.shareSheet.sharedFiles]).toEqual(['cancelled', []]);
});

it('rejects instead of sharing a ZIP that lacks an attachment', async () => {
  const { store, fakes } = await launchVault(COMPLETE_VAULT);
  const { createZip } = fakes.zipArchiver;
  fakes.zipArchiver.createZip = async (directory, zipPath) => {
    await fakes.fileSystem.deletePath(`${directory}/attachments`);
    await createZip(directory, zipPath);
  };

  await expect(store.dispatch(exportVault())).rejects.toThrow('expected 300');
});

it('rejects on a full disk instead of omitting attachments', async () => {
  const { store, fakes } = await launchVault(COMPLETE_VAULT);
  fakes.outcomes.setOutcome('fileSystem', 'full');

  await expect(store.dispatch(exportVault())).rejects.toThrow('ENOSPC');
});

it.each(['shared', 'cancelled', 'failed'])(
  'leaves no temporary file when sharing is %s',
  async (shareSheet) => {
    const app = await launchVault(COMPLETE_VAULT, { outcomes: { shareSheet } });

    await Promise.allSettled([app.store.dispatch(exportVault())]);

    expect(listTemporaryFiles(app)).toEqual([]);
  },
);

it('keeps the shared ZIP for the receiving app on Android', async () => {
  const app = await launchVault(COMPLETE_VAULT, { outcomes: { platform: 'android' } });

  await exportZip(app);

  expect(listTemporaryFiles(app)).toEqual([expect.stringMatching(/\.zip$/)]);
});

it('deletes the shared ZIP at the next launch on Android', async () => {
  const app = await launchVault(COMPLETE_VAULT, { outcomes: { platform: 'android' } });
  await exportZip(app);

  await relaunchStore(app);

  expect(listTemporaryFiles(app)).toEqual([]);
});
