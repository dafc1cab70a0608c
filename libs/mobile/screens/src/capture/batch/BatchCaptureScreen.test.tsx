import { selectActiveCards } from '@holdall/features';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildSamplePhotoFile } from '../../../../../../dev/fakes/capture/sampleFiles';
import {
  listAttachedSamples,
  listDataFileLocations,
  saveCardWithFiles,
} from '../../../../../../test/attachments';
import { captureBatch, takePhotos } from '../../../../../../test/batchCapture';
import { completeUpgrade } from '../../../../../../test/completeUpgrade';
import {
  enterText,
  openTemplate,
  pressButton,
  relaunchApp,
  renderApp,
  runAndSettle,
} from '../../../../../../test/renderApp';

async function openReview(photoCount: number) {
  const app = await renderApp({ plan: 'plus' });
  await captureBatch(photoCount);
  await pressButton('Review');
  return app;
}

async function saveAsOneCard() {
  await pressButton('Make one card');
  await enterText('Title', 'Moving day');
  await pressButton('Save');
}

it('opens the camera after a free user buys Plus', async () => {
  await renderApp();
  await captureBatch(0);

  await completeUpgrade();

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

it('disables the shutter at 20 photos', async () => {
  const { fakes } = await renderApp({ plan: 'plus' });
  await captureBatch(0);
  fakes.filePicker.queueFiles(Array(19).fill(buildSamplePhotoFile('note')));
  await pressButton('Import instead');

  await takePhotos(1);

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

it('names every photo that an import refuses', async () => {
  const { fakes } = await renderApp({ plan: 'plus' });
  await captureBatch(0);
  const emptyPhoto = { mimeType: 'image/jpeg', bytes: new Uint8Array() };
  fakes.filePicker.queueFiles(['a.jpg', 'b.jpg'].map((name) => ({ ...emptyPhoto, name })));

  await pressButton('Import instead');

  expect(screen.getByRole('alert')).toHaveTextContent(/“a.jpg” is empty.*“b.jpg” is empty/);
});

it('reorders by a screen reader action', async () => {
  const app = await openReview(3);
  const event = { nativeEvent: { actionName: 'Move earlier' } };

  await runAndSettle(() =>
    fireEvent(screen.getByRole('button', { name: 'Photo 3' }), 'accessibilityAction', event),
  );
  await saveAsOneCard();

  expect(await listAttachedSamples(app)).toEqual(['receipt', 'productLabel', 'passport']);
});

it('keeps no file of a removed photo', async () => {
  const app = await openReview(2);

  await pressButton('Remove Photo 1');
  await saveAsOneCard();

  expect(listDataFileLocations(app)).toEqual(['attachments']);
});

it('appends the photos to a saved card', async () => {
  const app = await openReview(2);
  await runAndSettle(() => saveCardWithFiles(app, [buildSamplePhotoFile('note')]));

  await pressButton('Add to a saved card');
  await pressButton('Dishwasher');
  await pressButton('Save');

  expect(await listAttachedSamples(app)).toEqual(['note', 'receipt', 'passport']);
});

it('shows the saved card that received the photos', async () => {
  const app = await openReview(2);
  await runAndSettle(() => saveCardWithFiles(app, []));

  await pressButton('Add to a saved card');
  await pressButton('Dishwasher');
  await pressButton('Save');

  expect(screen.getByText('Attachments · 2')).toBeOnTheScreen();
});

it('returns the photos to the editor that opened it', async () => {
  const app = await renderApp({ plan: 'plus' });
  await openTemplate('IDs', 'Passport');
  await pressButton('Batch');
  await takePhotos(2);
  await pressButton('Review');

  await pressButton('Attach 2 photos');
  await pressButton('Save');

  expect(await listAttachedSamples(app)).toEqual(['receipt', 'passport']);
});

describe('one card per photo', () => {
  async function saveTwoCards() {
    const app = await openReview(2);
    await pressButton('One card per photo');
    await pressButton('Save 2 cards');
    return app;
  }

  it('creates a card for each photo', async () => {
    const { store } = await saveTwoCards();

    expect(selectActiveCards(store.getState())).toHaveLength(2);
  });

  it('leaves no draft file', async () => {
    expect(listDataFileLocations(await saveTwoCards())).toEqual(['attachments', 'attachments']);
  });
});

it('deletes the photos when the batch is discarded', async () => {
  const { fakes } = await renderApp({ plan: 'plus' });
  await captureBatch(2);

  await pressButton('Close');
  await pressButton('Discard');

  expect(fakes.fileSystem.listFilePaths()).toEqual([]);
});

it('keeps the photos in a draft when the process is killed', async () => {
  const app = await renderApp({ plan: 'plus' });
  await captureBatch(2);

  await relaunchApp(app);
  await pressButton(/^Untitled card/);

  expect(screen.getAllByHintText('Opens the attachment’s options')).toHaveLength(2);
});

it('keeps the photos in a draft when a link closes the viewer above the batch', async () => {
  const app = await renderApp({ plan: 'plus' });
  await captureBatch(2);
  await pressButton('Photo 1');

  await runAndSettle(() => app.fakes.launchActionQueue.sendLink('holdall://reminders'));

  expect(listDataFileLocations(app)).toEqual(['drafts', 'drafts']);
});
