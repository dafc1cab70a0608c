import { strToU8, unzipSync, zipSync } from 'fflate';
import {
  exportZip,
  importZip,
  launchVault,
  listStoredTitles,
  listTemporaryFiles,
  readStoredVault,
  readZipJson,
} from '../../../../../test/backup/backupDevice';
import { buildScan, COMPLETE_VAULT, KAYAK, SHOES } from '../../../../../test/backup/completeVault';
import { buildCard, buildCards, buildDraft } from '../../../../../test/builders';
import { selectActiveCards } from '../cards/cardSelectors';
import { storeDraft } from '../drafts/draftThunks';
import { importExport } from './importExport';

const OLDER_INSTANT = '2026-06-01T00:00:00.000Z';
const NEWER_INSTANT = '2027-01-08T00:00:00.000Z';
const [SCAN] = COMPLETE_VAULT.attachments;

let zipBytes: Uint8Array;
let exportedVault;

beforeAll(async () => {
  const app = await launchVault(COMPLETE_VAULT);
  exportedVault = await readStoredVault(app);
  zipBytes = await exportZip(app);
});

function replaceEntry(name: string, text: string | undefined) {
  const otherEntries = Object.entries(unzipSync(zipBytes)).filter(([path]) => path !== name);
  return zipSync({
    ...Object.fromEntries(otherEntries),
    ...(text !== undefined && { [name]: strToU8(text) }),
  });
}

function editManifest(changes: object) {
  return replaceEntry(
    'manifest.json',
    JSON.stringify({ ...readZipJson(zipBytes, 'manifest.json'), ...changes }),
  );
}

function editFirstRecord(name: string, changes: object) {
  const [record, ...otherRecords] = readZipJson(zipBytes, name);
  return replaceEntry(name, JSON.stringify([{ ...record, ...changes }, ...otherRecords]));
}

it('reproduces every record and file, but keeps the phone’s own settings', async () => {
  const app = await launchVault({});
  const { settings } = await readStoredVault(app);

  await importZip(app, zipBytes);

  expect(await readStoredVault(app)).toEqual({ ...exportedVault, settings });
});

it('adds nothing when the same export is imported twice', async () => {
  const app = await launchVault({});
  await importZip(app, zipBytes);
  const vault = await readStoredVault(app);

  await importZip(app, zipBytes);

  expect(await readStoredVault(app)).toEqual(vault);
});

it.each([
  ['older', OLDER_INSTANT, 'Shoes'],
  ['newer', NEWER_INSTANT, 'Local shoes'],
])('with a local card that is %s (%s), keeps "%s"', async (_age, updatedAt, expectedTitle) => {
  const app = await launchVault({ cards: [{ ...SHOES, title: 'Local shoes', updatedAt }] });

  await importZip(app, zipBytes);

  expect(await listStoredTitles(app)).toEqual([expectedTitle, 'Søren’s kayak']);
});

it('deletes the files of a replaced card', async () => {
  const app = await launchVault({
    cards: [{ ...SHOES, updatedAt: OLDER_INSTANT }],
    attachments: [buildScan(SHOES)],
  });

  await importZip(app, zipBytes);

  expect(app.fakes.fileSystem.listFilePaths()).toEqual([`/container/data/${SCAN.localPath}`]);
});

it('keeps an older card that has an unsaved edit', async () => {
  const app = await launchVault({
    cards: [{ ...SHOES, title: 'Local shoes', updatedAt: OLDER_INSTANT }],
  });
  await app.store.dispatch(storeDraft(buildDraft({ id: SHOES.id })));

  await importZip(app, zipBytes);

  expect(await listStoredTitles(app)).toContain('Local shoes');
});

it('brings back a card from Recently deleted', async () => {
  const app = await launchVault({ cards: [{ ...SHOES, deletedAt: NEWER_INSTANT }] });

  await importZip(app, zipBytes);

  expect(selectActiveCards(app.store.getState())).toHaveLength(2);
});

it('uses the local category with the same name', async () => {
  const category = { id: 'local', name: 'BOATS', icon: 'car', builtIn: false };
  const app = await launchVault({ customCategories: [category] });

  await importZip(app, zipBytes);

  expect(await readStoredVault(app)).toMatchObject({
    customCategories: [category],
    cards: [{ id: SHOES.id }, { categoryId: 'local' }],
  });
});

it('ignores the free plan’s card limit', async () => {
  const app = await launchVault({ cards: buildCards(25) }, { plan: 'free' });

  await importZip(app, zipBytes);

  expect(selectActiveCards(app.store.getState())).toHaveLength(27);
});

it('previews the counts', async () => {
  const app = await launchVault({ cards: [{ ...SHOES, updatedAt: OLDER_INSTANT }] });
  const confirmImport = jest.fn(async () => false);
  app.fakes.zipPicker.queuedFiles.push(zipBytes);

  await app.store.dispatch(importExport(confirmImport));

  expect(confirmImport).toHaveBeenCalledWith(
    expect.objectContaining({ addedCount: 1, updatedCount: 1, keptCount: 0 }),
  );
});

it('changes nothing when the user declines', async () => {
  const app = await launchVault({ cards: [{ ...SHOES, updatedAt: OLDER_INSTANT }] });
  app.fakes.zipPicker.queuedFiles.push(zipBytes);

  await app.store.dispatch(importExport(async () => false));

  expect(await listStoredTitles(app)).toEqual(['Shoes']);
});

it.each([
  ['a file that is no ZIP', 'damaged', () => strToU8('Dear Maya')],
  ['a truncated ZIP', 'damaged', () => zipBytes.slice(0, -40)],
  ['a ZIP without a manifest', 'notAnArchive', () => replaceEntry('manifest.json', undefined)],
  ['another app’s manifest', 'notAnArchive', () => replaceEntry('manifest.json', '{"name":"x"}')],
  ['a newer format', 'newerFormat', () => editManifest({ formatVersion: 2, settings: [] })],
  ['invalid JSON', 'damaged', () => replaceEntry('cards.json', '[{')],
  ['a missing document', 'damaged', () => replaceEntry('reminders.json', undefined)],
  ['a missing attachment file', 'damaged', () => replaceEntry(SCAN.localPath, undefined)],
  ['an attachment of the wrong size', 'damaged', () => replaceEntry(SCAN.localPath, 'short')],
  ['an entry outside the archive', 'damaged', () => replaceEntry('../outside.txt', 'text')],
  [
    'a localPath outside attachments/',
    'damaged',
    () =>
      editFirstRecord('cards.json', {
        attachments: [{ ...SCAN, localPath: 'attachments/../cards.json' }],
      }),
  ],
  [
    'two attachments with one file',
    'damaged',
    () => editFirstRecord('cards.json', { attachments: [SCAN, { ...SCAN, id: SHOES.id }] }),
  ],
  [
    'a card id that is a path',
    'damaged',
    () => editFirstRecord('cards.json', { id: '../attachments' }),
  ],
  ['a duplicate card id', 'damaged', () => editFirstRecord('cards.json', { id: SHOES.id })],
  [
    'an impossible date',
    'damaged',
    () => editFirstRecord('cards.json', { fields: [{ ...KAYAK.fields[0], value: '2027-02-30' }] }),
  ],
  [
    'a reminder of an unknown card',
    'damaged',
    () => editFirstRecord('reminders.json', { cardId: SCAN.id }),
  ],
  [
    'a category with a built-in id',
    'damaged',
    () =>
      editManifest({ customCategories: [{ id: 'home', name: 'X', icon: 'car', builtIn: false }] }),
  ],
])('refuses %s as %s', async (_description, reason, createFile) => {
  const app = await launchVault({ cards: [buildCard({ title: 'Local' })] });

  const result = await importZip(app, createFile());

  expect(result).toMatchObject({ ok: false, reason });
  expect(await listStoredTitles(app)).toEqual(['Local']);
  expect(listTemporaryFiles(app)).toEqual([]);
});

it('refuses an attachment id that belongs to another local card', async () => {
  const card = buildCard();
  const app = await launchVault({ cards: [card], attachments: [buildScan(card, { id: SCAN.id })] });

  expect(await importZip(app, zipBytes)).toMatchObject({ ok: false, reason: 'damaged' });
});

it('refuses an oversized entry before extracting it', async () => {
  const app = await launchVault({});
  const extractZip = jest.spyOn(app.fakes.zipArchiver, 'extractZip');
  app.fakes.zipArchiver.listEntries = async () => [{ path: 'manifest.json', size: 200_000_001 }];

  const result = await importZip(app, zipBytes);

  expect(result).toMatchObject({ ok: false, reason: 'tooLarge' });
  expect(extractZip).not.toHaveBeenCalled();
});
