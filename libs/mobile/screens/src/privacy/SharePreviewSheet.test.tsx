import { screen } from '@testing-library/react-native';
import { buildCard, buildSerialField } from '../../../../../test/builders';
import { pressButton, pressElement, renderApp } from '../../../../../test/renderApp';

async function openSharePreview(shareSheet = 'shared') {
  const card = buildCard({ fields: [buildSerialField('SN-4471')], notes: 'Quote sn 4471' });
  const app = await renderApp({ cards: [card], outcomes: { shareSheet } });
  await pressButton(/^Dishwasher/);
  await pressButton('Share');
  return app;
}

it('previews redacted notes when the switch is on', async () => {
  await openSharePreview();

  await pressElement('switch', 'Include notes');

  expect(screen.getByText('Dishwasher Quote [omitted]')).toBeOnTheScreen();
});

it('shares the notes that it previews', async () => {
  const { fakes } = await openSharePreview();
  await pressElement('switch', 'Include notes');

  await pressButton('Share');

  expect(fakes.shareSheet.sharedTexts).toEqual(['Dishwasher\n\nQuote [omitted]']);
});

it('starts with the notes switch off every time', async () => {
  await openSharePreview();
  await pressElement('switch', 'Include notes');
  await pressButton('Cancel');

  await pressButton('Share');

  expect(screen.getByRole('switch', { name: 'Include notes' })).not.toBeChecked();
});

it('keeps the preview without an error when the system sheet is cancelled', async () => {
  await openSharePreview('cancelled');

  await pressButton('Share');

  expect(screen.getByLabelText('Share this card?')).not.toHaveTextContent(/Couldn’t/);
});

it('says when the system sheet fails', async () => {
  await openSharePreview('failed');

  await pressButton('Share');

  expect(screen.getByText('Couldn’t share this card. Please try again.')).toBeOnTheScreen();
});
