import type { CardDraft } from '@holdall/domain';
import { loadCardDetails, pickAttachments, saveCard, selectActiveCards } from '@holdall/features';
import { readSampleTrailer, type FakeFile } from '../dev/fakes/capture/sampleFiles';
import { buildDraft } from './builders';
import { flushPromises, type TestDevice, type TestStore } from './testDevice';

export function importFiles({ store, fakes }: TestStore, cardId: string, files: FakeFile[]) {
  fakes.filePicker.queueFiles(files);
  return store.dispatch(pickAttachments(cardId, 'files', 20));
}

export async function buildDraftWithFiles(
  app: TestStore,
  files: FakeFile[],
  draft: CardDraft = buildDraft(),
): Promise<CardDraft> {
  const { attachments } = await importFiles(app, draft.id, files);
  return { ...draft, attachments: [...draft.attachments, ...attachments] };
}

/** Returns the card's id once background recognition has finished. */
export async function saveCardWithFiles(app: TestStore, files: FakeFile[]) {
  const draft = await buildDraftWithFiles(app, files);
  await app.store.dispatch(saveCard(draft));
  await flushPromises();
  return draft.id;
}

export function loadOnlyCard({ store }: TestStore) {
  const [card, ...otherCards] = selectActiveCards(store.getState());
  if (!card || otherCards.length > 0) {
    throw new Error('loadOnlyCard requires exactly 1 active card');
  }
  return store.dispatch(loadCardDetails(card.id));
}

/** Names the sample document in each file. Rejects when a file is missing. */
export async function readSampleNames(
  { fakes: { fileSystem } }: TestDevice,
  attachments: { localPath: string }[],
) {
  const contents = await Promise.all(
    attachments.map(({ localPath }) =>
      fileSystem.readBytes(`${fileSystem.getDataDirectory()}/${localPath}`),
    ),
  );
  return contents.map((bytes) => readSampleTrailer(bytes)?.pages[0]);
}

export async function listAttachedSamples(app: TestStore) {
  return readSampleNames(app, (await loadOnlyCard(app)).attachments);
}

/** Returns the top-level directory of each file in the data directory. */
export function listDataFileLocations({ fakes: { fileSystem } }: TestDevice) {
  const prefix = `${fileSystem.getDataDirectory()}/`;
  return fileSystem
    .listFilePaths()
    .filter((path) => path.startsWith(prefix))
    .map((path) => path.slice(prefix.length).split('/')[0]);
}
