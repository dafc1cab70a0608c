import { screen } from '@testing-library/react-native';
import { enterText, openTemplate, pressButton, renderApp } from '../renderApp';

async function saveCompletePassport() {
  await openTemplate('IDs', 'Passport');
  await enterText('Passport number', 'X4821907K');
  await enterText('Expiry date', '01/03/2031');
  await pressButton('Save');
  await pressButton('Back');
}

it('shows Travel at 25% with one of its four items filled', async () => {
  await renderApp();
  await saveCompletePassport();

  await pressButton(/Completeness/);

  expect(screen.getByRole('progressbar', { name: 'Travel documents' })).toHaveAccessibilityValue({
    now: 25,
  });
});

it('lists the three missing items', async () => {
  await renderApp();
  await saveCompletePassport();

  await pressButton(/Completeness/);

  const rows = screen.getAllByHintText('Starts this card');
  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveTextContent(/^Travel insurance/);
  expect(rows[1]).toHaveTextContent(/^Visa or travel permit/);
  expect(rows[2]).toHaveTextContent(/^Packing list/);
});
