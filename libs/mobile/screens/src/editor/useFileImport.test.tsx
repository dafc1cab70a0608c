import { selectDrafts } from '@holdall/features';
import { screen } from '@testing-library/react-native';
import {
  buildSamplePdfFile,
  buildSamplePhotoFile,
  buildTextFile,
  type FakeFile,
} from '../../../../../dev/fakes/capture/sampleFiles';
import {
  listAttachedSamples,
  listDataFileLocations,
  loadOnlyCard,
} from '../../../../../test/attachments';
import {
  enterText,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  runAndSettle,
} from '../../../../../test/renderApp';

async function importIntoNewCard(files: FakeFile[]) {
  const app = await renderApp();
  app.fakes.filePicker.queueFiles(files);
  await openTab('Add');
  await pressButton('Import');
  await pressButton('Files');
  return app;
}

it('appends a text file to notes', async () => {
  await importIntoNewCard([buildTextFile('\ufeffSocks\r\nHat\r\n')]);

  expect(screen.getByLabelText('Notes')).toHaveProp('value', 'Socks\nHat');
});

it('titles an untitled card after the file', async () => {
  await importIntoNewCard([buildTextFile('Socks')]);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Packing list');
});

describe('a text file that is too long for notes', () => {
  const longFile = buildTextFile('x'.repeat(30_000));

  it('is reported', async () => {
    await importIntoNewCard([longFile]);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /too long for Notes, which hold its beginning/,
    );
  });

  it('is attached whole', async () => {
    const app = await importIntoNewCard([longFile]);

    await pressButton('OK');
    await pressButton('Save');

    expect((await loadOnlyCard(app)).attachments).toMatchObject([{ bytes: 30_000 }]);
  });
});

it('reorders attachments from their menu', async () => {
  const app = await importIntoNewCard([buildSamplePdfFile('policy'), buildSamplePhotoFile('note')]);

  await pressButton('policy.pdf');
  await pressButton('Move later');
  await pressButton('Save');

  expect(await listAttachedSamples(app)).toEqual(['note', 'policy']);
});

it('leaves no file when the card is discarded', async () => {
  const { fakes } = await importIntoNewCard([buildSamplePdfFile('policy')]);

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(fakes.fileSystem.listFilePaths()).toEqual([]);
});

it('keeps an imported file through a process kill', async () => {
  const app = await importIntoNewCard([buildSamplePdfFile('policy')]);
  await runAndSettle(() => app.fakes.appLifecycle.setState('background'));

  const relaunchedApp = await relaunchApp(app);
  await pressButton(/^policy/);
  await pressButton('Save');

  expect(await listAttachedSamples(relaunchedApp)).toEqual(['policy']);
});

it('saves the file once a full disk has room again', async () => {
  const app = await importIntoNewCard([buildSamplePdfFile('policy')]);
  app.fakes.outcomes.setOutcome('fileSystem', 'full');
  await pressButton('Save');
  app.fakes.outcomes.setOutcome('fileSystem', 'working');

  await pressButton('Save');

  expect(await listAttachedSamples(app)).toEqual(['policy']);
});

it('leaves no draft when the form changes during a slow save', async () => {
  const { fakes, store } = await importIntoNewCard([buildSamplePdfFile('policy')]);
  let finishDeletion;
  const deletion = new Promise<void>((resolve) => {
    finishDeletion = resolve;
  });
  jest.spyOn(fakes.fileSystem, 'deletePath').mockResolvedValueOnce().mockReturnValueOnce(deletion);
  await pressButton('Save');

  await enterText('Notes', 'Late edit');
  await runAndSettle(() => fakes.appLifecycle.setState('inactive'));
  await runAndSettle(finishDeletion);

  expect(selectDrafts(store.getState())).toEqual([]);
});

it('disables Save until the picker has delivered its files', async () => {
  const { fakes } = await renderApp();
  jest.spyOn(fakes.filePicker, 'pickFiles').mockReturnValue(new Promise(() => undefined));
  await openTab('Add');
  await pressButton('Import');

  await pressButton('Photo library');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

describe('a link that arrives while the viewer covers the editor', () => {
  async function sendLinkOverViewer() {
    const app = await importIntoNewCard([buildSamplePdfFile('policy')]);
    await pressButton('policy.pdf');
    await pressButton('View');
    await runAndSettle(() => app.fakes.launchActionQueue.sendLink('holdall://reminders'));
    return app;
  }

  it('opens its destination', async () => {
    await sendLinkOverViewer();

    expect(screen.getByRole('tab', { name: /^Reminders/ })).toBeSelected();
  });

  it('keeps the card as a draft', async () => {
    const { store } = await sendLinkOverViewer();

    expect(selectDrafts(store.getState())).toMatchObject([{ title: 'policy' }]);
  });

  it('keeps the imported file', async () => {
    expect(listDataFileLocations(await sendLinkOverViewer())).toEqual(['drafts']);
  });
});
