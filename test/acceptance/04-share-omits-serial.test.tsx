import { screen, within } from '@testing-library/react-native';
import { buildCard, buildField, buildSerialField } from '../builders';
import { pressButton, renderApp } from '../renderApp';

async function openSharePreview() {
  const card = buildCard({
    fields: [buildField({ value: 'DW-600' }), buildSerialField('SN-4471')],
  });
  const app = await renderApp({ cards: [card] });
  await pressButton(/^Dishwasher/);
  await pressButton('Share');
  return app;
}

it('omits the serial from the preview', async () => {
  await openSharePreview();

  expect(screen.getByLabelText('Share this card?')).not.toHaveTextContent(/4471/);
});

it('lists the serial as omitted', async () => {
  await openSharePreview();

  const omittedList = within(screen.getByLabelText('Share this card?')).getByRole('alert');
  expect(omittedList).toHaveTextContent('OmittedSerial number');
});

it('shares the text without the serial', async () => {
  const { fakes } = await openSharePreview();

  await pressButton('Share');

  expect(fakes.shareSheet.sharedTexts).toEqual(['Dishwasher\nModel: DW-600']);
});
