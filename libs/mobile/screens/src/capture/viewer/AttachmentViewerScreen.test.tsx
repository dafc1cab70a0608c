import { screen } from '@testing-library/react-native';
import {
  buildLockedPdfFile,
  buildSamplePdfFile,
  buildSamplePhotoFile,
  buildTextFile,
  type FakeFile,
} from '../../../../../../dev/fakes/capture/sampleFiles';
import { saveCardWithFiles } from '../../../../../../test/attachments';
import { pressButton, renderApp, runAndSettle } from '../../../../../../test/renderApp';

async function openCardWithFiles(files: FakeFile[]) {
  const app = await renderApp();
  await runAndSettle(() => saveCardWithFiles(app, files));
  await pressButton(/^Dishwasher/);
  return app;
}

it('opens on the tapped attachment', async () => {
  await openCardWithFiles([buildSamplePhotoFile('receipt'), buildSamplePhotoFile('note')]);

  await pressButton('note.jpg');

  expect(screen.getByRole('img', { name: 'note.jpg' })).toBeOnTheScreen();
});

it('pages through a PDF', async () => {
  await openCardWithFiles([buildSamplePdfFile('policy', { pages: ['policy', 'note', 'blank'] })]);
  await pressButton('policy.pdf');

  await pressButton('Next');

  expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
});

it('shows a text file', async () => {
  await openCardWithFiles([buildTextFile('Socks')]);

  await pressButton('Packing list.txt');

  expect(screen.getByText('Socks')).toBeOnTheScreen();
});

it('hands a locked PDF to the system viewer', async () => {
  const { fakes } = await openCardWithFiles([buildLockedPdfFile()]);
  await pressButton('Payslip.pdf');

  await pressButton('Open PDF');

  expect(fakes.documentViewer.openedPaths).toEqual([expect.stringMatching(/\/Document\.pdf$/)]);
});

it('says when no app can open the original', async () => {
  const { fakes } = await openCardWithFiles([buildLockedPdfFile()]);
  fakes.outcomes.setOutcome('documentViewer', 'noViewer');
  await pressButton('Payslip.pdf');

  await pressButton('Open original');

  expect(screen.getByText('No app on this phone can open this kind of file.')).toBeOnTheScreen();
});

it('explains a missing file', async () => {
  const { fakes } = await openCardWithFiles([buildSamplePdfFile('policy')]);
  await fakes.fileSystem.deletePath(`${fakes.fileSystem.getDataDirectory()}/attachments`);

  await pressButton('policy.pdf');

  expect(screen.getByRole('heading', { name: 'This file can’t be shown' })).toBeOnTheScreen();
});
