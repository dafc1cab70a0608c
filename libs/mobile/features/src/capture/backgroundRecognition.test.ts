import { prepareEditDraft, saveCard } from '@holdall/features';
import {
  buildSamplePdfFile,
  buildSamplePhotoFile,
  buildTextFile,
} from '../../../../../dev/fakes/capture/sampleFiles';
import { loadOnlyCard, saveCardWithFiles } from '../../../../../test/attachments';
import { buildDraft } from '../../../../../test/builders';
import {
  flushPromises,
  launchStore,
  relaunchStore,
  type TestStore,
} from '../../../../../test/testDevice';

const NOTE = buildSamplePhotoFile('note');
const NOTE_TEXT = 'Spare key is with\nPriya next door\nGreen bin on Fridays';

async function getScannedText(app: TestStore) {
  return (await loadOnlyCard(app)).card.scannedText;
}

/** Returns a function that lets the recogniser answer with `text`. */
function deferRecognition({ fakes }: TestStore) {
  let resolveResult;
  const result = new Promise((resolve) => {
    resolveResult = resolve;
  });
  jest.spyOn(fakes.textRecognizer, 'recognizeText').mockReturnValueOnce(result);
  return async (text: string) => {
    resolveResult({ lines: [{ text, frame: null }] });
    await flushPromises();
  };
}

it('stores the text of an image', async () => {
  const app = await launchStore();

  await saveCardWithFiles(app, [NOTE]);

  expect(await getScannedText(app)).toBe(NOTE_TEXT);
});

it('reads every page of a scanned PDF', async () => {
  const app = await launchStore();

  await saveCardWithFiles(app, [buildSamplePdfFile('note', { pages: ['blank', 'note'] })]);

  expect(await getScannedText(app)).toBe(NOTE_TEXT);
});

it('uses a PDF’s text layer without the recogniser', async () => {
  const app = await launchStore({ outcomes: { textRecognition: 'failed' } });

  await saveCardWithFiles(app, [buildSamplePdfFile('note', { hasTextLayer: true })]);

  expect(await getScannedText(app)).toBe(NOTE_TEXT);
});

it('stores the first 100,000 characters of a text file', async () => {
  const app = await launchStore();

  await saveCardWithFiles(app, [buildTextFile('socks '.repeat(50_000))]);

  expect(await getScannedText(app)).toHaveLength(100_000);
});

it('saves without waiting for the recogniser', async () => {
  const app = await launchStore({ outcomes: { textRecognition: 'pending' } });

  await saveCardWithFiles(app, [NOTE]);

  expect((await loadOnlyCard(app)).attachments).toHaveLength(1);
});

it('resumes after the process is killed', async () => {
  const app = await launchStore({ outcomes: { textRecognition: 'pending' } });
  await saveCardWithFiles(app, [NOTE]);
  app.fakes.outcomes.setOutcome('textRecognition', 'working');

  const relaunchedApp = await relaunchStore(app);

  expect(await getScannedText(relaunchedApp)).toBe(NOTE_TEXT);
});

it('stops after 3 failed attempts', async () => {
  const app = await launchStore({ outcomes: { textRecognition: 'failed' } });
  const recognizeText = jest.spyOn(app.fakes.textRecognizer, 'recognizeText');
  await saveCardWithFiles(app, [NOTE]);

  for (let launchCount = 0; launchCount < 5; launchCount += 1) {
    await relaunchStore(app);
  }

  expect(recognizeText).toHaveBeenCalledTimes(3);
});

it('removes the text of a removed attachment', async () => {
  const app = await launchStore();
  const cardId = await saveCardWithFiles(app, [buildSamplePhotoFile('receipt'), NOTE]);
  const draft = await app.store.dispatch(prepareEditDraft(cardId));

  await app.store.dispatch(saveCard({ ...draft, attachments: draft.attachments.slice(1) }));

  expect(await getScannedText(app)).toBe(NOTE_TEXT);
});

it('drops text that arrives after its attachment was removed', async () => {
  const app = await launchStore();
  const finishRecognition = deferRecognition(app);
  const cardId = await saveCardWithFiles(app, [NOTE]);
  await app.store.dispatch(saveCard(buildDraft({ id: cardId })));

  await finishRecognition('Late text');

  expect(await getScannedText(app)).toBe('');
});

it('keeps text that arrived while the card was being edited', async () => {
  const app = await launchStore();
  const finishRecognition = deferRecognition(app);
  const draft = await app.store.dispatch(prepareEditDraft(await saveCardWithFiles(app, [NOTE])));
  await finishRecognition('Late text');

  await app.store.dispatch(saveCard({ ...draft, title: 'Edited' }));

  expect((await loadOnlyCard(app)).card).toMatchObject({
    title: 'Edited',
    scannedText: 'Late text',
  });
});
