import { screen } from '@testing-library/react-native';
import { listDataFileLocations } from '../../../../../../test/attachments';
import {
  enterText,
  openTemplate,
  pressButton,
  pressElement,
  renderApp,
} from '../../../../../../test/renderApp';
import { searchTitles } from '../../../../../../test/searchTitles';

async function openScanText(outcomes: Record<string, string> = {}) {
  const app = await renderApp({ outcomes: { cameraDocument: 'productLabel', ...outcomes } });
  await openTemplate('Home', 'Appliance');
  await enterText('Title', 'Laundry');
  await enterText('Serial number', '');
  await pressButton('Scan text');
  return app;
}

it('puts the picked line’s value into the focused field', async () => {
  await openScanText({ camera: 'undetermined' });
  await pressButton('Take photo');

  await pressElement('checkbox', 'Serial No: HW26-558201');
  await pressButton('Add to Serial number');

  expect(screen.getByLabelText('Serial number')).toHaveDisplayValue('HW26-558201');
});

it('adds the picked lines to notes in reading order', async () => {
  await openScanText();
  await pressButton('Take photo');

  await pressElement('checkbox', 'Model: WM-8400');
  await pressElement('checkbox', 'HALDEN');
  await pressButton('Add to Notes');

  expect(screen.getByLabelText('Notes')).toHaveProp('value', 'HALDEN\nModel: WM-8400');
});

it('makes lines that were not picked searchable', async () => {
  const { store } = await openScanText();
  await pressButton('Take photo');

  await pressButton('Just attach the photo');
  await pressButton('Save');

  expect(await searchTitles(store, '2100w')).toEqual(['Laundry']);
});

it('leaves no file of a retaken photo when the editor is cancelled', async () => {
  const { fakes } = await openScanText();
  await pressButton('Take photo');
  await pressButton('Retake');
  await pressButton('Close');

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(fakes.fileSystem.listFilePaths()).toEqual([]);
});

it('switches the torch on', async () => {
  await openScanText();

  await pressElement('switch', 'Torch');

  expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
});

it.each([
  ['missing', 'No camera found'],
  ['failed', 'The camera didn’t start'],
])('explains a camera that is %s', async (camera, expected) => {
  await openScanText({ camera });

  expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
});

it.each([
  ['noText', 'No text found'],
  ['failed', 'Couldn’t read the text'],
])('explains the recognition outcome %s', async (textRecognition, expected) => {
  await openScanText({ textRecognition });

  await pressButton('Take photo');

  expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
});

it('attaches a photo without text on request', async () => {
  const app = await openScanText({ textRecognition: 'noText' });
  await pressButton('Take photo');

  await pressButton('Attach it anyway');
  await pressButton('Save');

  expect(listDataFileLocations(app)).toEqual(['attachments']);
});

it('says that the disk is full', async () => {
  await openScanText({ fileSystem: 'full' });

  await pressButton('Take photo');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^Couldn’t save the photo. Your phone is out of space/,
  );
});

it('clears a failure on the next photo', async () => {
  const { fakes } = await openScanText({ fileSystem: 'full', textRecognition: 'pending' });
  await pressButton('Take photo');
  fakes.outcomes.setOutcome('fileSystem', 'working');

  await pressButton('Take photo');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
