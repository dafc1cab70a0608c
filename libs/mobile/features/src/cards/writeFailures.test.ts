import {
  deleteCard,
  discardDraft,
  prepareEditDraft,
  purgeCards,
  saveCard,
  selectActiveCards,
  selectDeletedCards,
  selectDrafts,
  storeDraft,
} from '@holdall/features';
import {
  buildSamplePdfFile,
  buildSamplePhotoFile,
} from '../../../../../dev/fakes/capture/sampleFiles';
import { buildDraftWithFiles, readSampleNames } from '../../../../../test/attachments';
import { buildDraft } from '../../../../../test/builders';
import { collectFailureOutcomes, FAILURE_MODES } from '../../../../../test/injectFailures';
import { flushPromises, type TestStore } from '../../../../../test/testDevice';

const POLICY = buildSamplePdfFile('policy');

/** Returns the id of Boiler. No operation changes Kettle. */
async function saveTwoCards(app: TestStore) {
  const drafts = [
    await buildDraftWithFiles(
      app,
      [buildSamplePhotoFile('receipt')],
      buildDraft({ title: 'Boiler' }),
    ),
    await buildDraftWithFiles(app, [buildSamplePhotoFile('note')], buildDraft({ title: 'Kettle' })),
  ];
  await Promise.all(drafts.map((draft) => app.store.dispatch(saveCard(draft))));
  await flushPromises();
  return drafts[0].id;
}

async function prepareSave(app: TestStore) {
  const id = await saveTwoCards(app);
  const draft = await buildDraftWithFiles(app, [POLICY], buildDraft({ id, title: 'Heater' }));
  await app.store.dispatch(storeDraft(draft));
  return () => app.store.dispatch(saveCard(draft));
}

async function prepareImport(app: TestStore) {
  const draft = await app.store.dispatch(prepareEditDraft(await saveTwoCards(app)));
  return async () =>
    app.store.dispatch(storeDraft(await buildDraftWithFiles(app, [POLICY], draft)));
}

async function prepareDeletion(app: TestStore) {
  const id = await saveTwoCards(app);
  await app.store.dispatch(
    storeDraft(await buildDraftWithFiles(app, [POLICY], buildDraft({ id }))),
  );
  return () => app.store.dispatch(deleteCard(id));
}

async function preparePurge(app: TestStore) {
  const id = await saveTwoCards(app);
  await app.store.dispatch(deleteCard(id));
  return () => app.store.dispatch(purgeCards([id]));
}

function listAttachmentRows({ fakes }: TestStore) {
  return fakes.database.executeSql<{ cardId: string; localPath: string }>(
    'SELECT card_id AS cardId, local_path AS localPath FROM attachments ORDER BY page_order',
  );
}

/** Names each card and the content of its files. Rejects when a row's file is missing. */
async function describeCards(app: TestStore) {
  const state = app.store.getState();
  const rows = await listAttachmentRows(app);
  const descriptions = [...selectActiveCards(state), ...selectDeletedCards(state)].map(
    async ({ id, title, deletedAt }) => {
      const sampleNames = await readSampleNames(
        app,
        rows.filter(({ cardId }) => cardId === id),
      );
      return `${title}${deletedAt ? ' (deleted)' : ''}: ${sampleNames.join()}`;
    },
  );
  return (await Promise.all(descriptions)).sort();
}

async function countTombstonesAndDrafts({ store }: TestStore) {
  const state = store.getState();
  return [
    `tombstones: ${selectDeletedCards(state).length}`,
    `drafts: ${selectDrafts(state).length}`,
  ];
}

async function saveDraftsAndDescribeCards(app: TestStore) {
  for (const draft of selectDrafts(app.store.getState())) {
    await app.store.dispatch(saveCard(draft));
  }
  return describeCards(app);
}

async function discardDraftsAndListUnreferencedFiles(app: TestStore) {
  for (const draft of selectDrafts(app.store.getState())) {
    await app.store.dispatch(discardDraft(draft.id));
  }
  const rows = await listAttachmentRows(app);
  return app.fakes.fileSystem
    .listFilePaths()
    .filter((path) => !rows.some(({ localPath }) => path.includes(localPath)));
}

describe.each(FAILURE_MODES)('after failure mode "%s" at each write, and a relaunch', (mode) => {
  it('a save leaves the old or the new card, with its files', async () => {
    expect(await collectFailureOutcomes(mode, prepareSave, describeCards)).toEqual([
      'Boiler: receipt; Kettle: note',
      'Heater: policy; Kettle: note',
    ]);
  });

  it('a save can be repeated from its draft', async () => {
    expect(await collectFailureOutcomes(mode, prepareSave, saveDraftsAndDescribeCards)).toEqual([
      'Heater: policy; Kettle: note',
    ]);
  });

  it('a file import adds the whole file or none', async () => {
    expect(await collectFailureOutcomes(mode, prepareImport, saveDraftsAndDescribeCards)).toEqual([
      'Boiler: receipt,policy; Kettle: note',
      'Boiler: receipt; Kettle: note',
    ]);
  });

  it('a deletion leaves the card or its tombstone, with its files', async () => {
    expect(await collectFailureOutcomes(mode, prepareDeletion, describeCards)).toEqual([
      'Boiler (deleted): receipt; Kettle: note',
      'Boiler: receipt; Kettle: note',
    ]);
  });

  it('a deletion discards the draft only together with the card', async () => {
    expect(await collectFailureOutcomes(mode, prepareDeletion, countTombstonesAndDrafts)).toEqual([
      'tombstones: 0; drafts: 1',
      'tombstones: 1; drafts: 0',
    ]);
  });

  it('a purge leaves the tombstone with its files, or nothing', async () => {
    expect(await collectFailureOutcomes(mode, preparePurge, describeCards)).toEqual([
      'Boiler (deleted): receipt; Kettle: note',
      'Kettle: note',
    ]);
  });

  it.each([
    ['save', prepareSave],
    ['file import', prepareImport],
    ['deletion', prepareDeletion],
    ['purge', preparePurge],
  ])('a %s leaks no file', async (_name, prepareOperation) => {
    expect(
      await collectFailureOutcomes(mode, prepareOperation, discardDraftsAndListUnreferencedFiles),
    ).toEqual(['']);
  });
});
