import {
  deleteCard,
  discardDraft,
  prepareEditDraft,
  saveCard,
  selectActiveCards,
  storeDraft,
} from '@holdall/features';
import { buildSamplePhotoFile } from '../../../../../dev/fakes/capture/sampleFiles';
import {
  buildDraftWithFiles,
  listAttachedSamples,
  listDataFileLocations,
  saveCardWithFiles,
} from '../../../../../test/attachments';
import { buildCards, buildDraft } from '../../../../../test/builders';
import {
  flushPromises,
  launchStore,
  relaunchStore,
  type TestStore,
} from '../../../../../test/testDevice';

const RECEIPT = buildSamplePhotoFile('receipt');
const NOTE = buildSamplePhotoFile('note');
const POLICY = buildSamplePhotoFile('policy');

/** Stores a draft that replaces the saved receipt with a note and a policy. */
async function storeReplacingDraft(app: TestStore) {
  const cardId = await saveCardWithFiles(app, [RECEIPT]);
  const draft = await buildDraftWithFiles(app, [NOTE, POLICY], buildDraft({ id: cardId }));
  await app.store.dispatch(storeDraft(draft));
  return draft;
}

it('moves a draft’s files to permanent storage', async () => {
  const app = await launchStore();

  await saveCardWithFiles(app, [RECEIPT, NOTE]);

  expect(listDataFileLocations(app)).toEqual(['attachments', 'attachments']);
});

it('saves a new order', async () => {
  const app = await launchStore();
  const draft = await app.store.dispatch(
    prepareEditDraft(await saveCardWithFiles(app, [RECEIPT, NOTE])),
  );

  await app.store.dispatch(saveCard({ ...draft, attachments: draft.attachments.toReversed() }));

  expect(await listAttachedSamples(app)).toEqual(['note', 'receipt']);
});

it('deletes a removed attachment’s file and previews', async () => {
  const app = await launchStore();
  const cardId = await saveCardWithFiles(app, [RECEIPT]);

  await app.store.dispatch(saveCard(buildDraft({ id: cardId })));

  expect(app.fakes.fileSystem.listFilePaths()).toEqual([]);
});

it('accepts the same draft twice', async () => {
  const app = await launchStore();
  const draft = await buildDraftWithFiles(app, [RECEIPT]);

  await Promise.all([app.store.dispatch(saveCard(draft)), app.store.dispatch(saveCard(draft))]);

  expect(await listAttachedSamples(app)).toEqual(['receipt']);
});

it('writes no row for a file that is gone since the draft was made', async () => {
  const app = await launchStore();
  const staleDraft = await app.store.dispatch(
    prepareEditDraft(await saveCardWithFiles(app, [RECEIPT])),
  );
  await app.store.dispatch(saveCard({ ...staleDraft, attachments: [] }));

  await app.store.dispatch(saveCard(staleDraft));

  expect(await listAttachedSamples(app)).toEqual([]);
});

it('lets only one of two concurrent saves take the last free slot', async () => {
  const { store } = await launchStore({ cards: buildCards(24) });

  await Promise.all([
    store.dispatch(saveCard(buildDraft())),
    store.dispatch(saveCard(buildDraft())),
  ]);

  expect(selectActiveCards(store.getState())).toHaveLength(25);
});

it('opens every attachment after the storage root moves', async () => {
  const app = await launchStore();
  await saveCardWithFiles(app, [RECEIPT, NOTE]);

  app.fakes.fileSystem.moveContainer('/updated');

  expect(await listAttachedSamples(await relaunchStore(app))).toEqual(['receipt', 'note']);
});

describe('a discarded edit', () => {
  it('leaves no new file', async () => {
    const app = await launchStore();
    const draft = await storeReplacingDraft(app);

    await app.store.dispatch(discardDraft(draft.id));

    expect(listDataFileLocations(app)).toEqual(['attachments']);
  });

  it('removes no saved file', async () => {
    const app = await launchStore();
    const draft = await storeReplacingDraft(app);

    await app.store.dispatch(discardDraft(draft.id));

    expect(await listAttachedSamples(app)).toEqual(['receipt']);
  });
});

it('deletes at launch the files of a draft that was never stored', async () => {
  const app = await launchStore();
  await buildDraftWithFiles(app, [RECEIPT]);

  await relaunchStore(app);

  expect(app.fakes.fileSystem.listFilePaths()).toEqual([]);
});

it('keeps a file that is imported while the launch purges an expired card', async () => {
  const previousApp = await launchStore();
  await previousApp.store.dispatch(deleteCard(await saveCardWithFiles(previousApp, [RECEIPT])));
  previousApp.clock.advanceDays(31);
  const { deletePath } = previousApp.fakes.fileSystem;
  let resumePurge;
  const purgeDelay = new Promise((resolve) => {
    resumePurge = resolve;
  });
  jest
    .spyOn(previousApp.fakes.fileSystem, 'deletePath')
    .mockImplementation((path) =>
      path.includes('/attachments/') ? purgeDelay.then(() => deletePath(path)) : deletePath(path),
    );
  const app = await relaunchStore(previousApp);

  await buildDraftWithFiles(app, [NOTE]);
  resumePurge();
  await flushPromises();

  expect(listDataFileLocations(app)).toEqual(['drafts']);
});

it('keeps a file whose row is lost', async () => {
  const app = await launchStore();
  await saveCardWithFiles(app, [RECEIPT]);
  await app.fakes.database.executeSql('DELETE FROM attachments');

  await relaunchStore(app);

  expect(listDataFileLocations(app)).toEqual(['attachments']);
});

describe('a deleted card with 2 scans', () => {
  async function deleteAndAdvance(dayCount: number) {
    const app = await launchStore();
    await app.store.dispatch(deleteCard(await saveCardWithFiles(app, [RECEIPT, NOTE])));
    app.clock.advanceDays(dayCount);
    return relaunchStore(app);
  }

  it('keeps its files for 29 days', async () => {
    expect(listDataFileLocations(await deleteAndAdvance(29))).toHaveLength(2);
  });

  it('has no files after 31 days', async () => {
    const { fakes } = await deleteAndAdvance(31);

    expect(fakes.fileSystem.listFilePaths()).toEqual([]);
  });

  it.each(['attachments', 'card_texts', 'card_search'])(
    'has no rows in %s after 31 days',
    async (table) => {
      const { fakes } = await deleteAndAdvance(31);

      expect(await fakes.database.executeSql(`SELECT rowid FROM ${table}`)).toEqual([]);
    },
  );
});
