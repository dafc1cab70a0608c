import { LIGHT_COLORS } from '@holdall/ui';
import { screen, within } from '@testing-library/react-native';
import { buildCard, buildKeyDateField } from '../builders';
import { listCardRows } from '../listRows';
import { enterText, openTemplate, pressButton, renderApp } from '../renderApp';

async function createPassportExpiringIn20Days() {
  await openTemplate('IDs', 'Passport');
  await enterText('Expiry date', '29/01/2027');
  await pressButton('Save');
  await pressButton('Back');
}

it('shows an amber badge for a key date 20 days ahead', async () => {
  await renderApp();

  await createPassportExpiringIn20Days();

  const row = screen.getByHintText('Opens the card');
  expect(within(row).getByText('20 days')).toHaveStyle({ color: LIGHT_COLORS.warningText });
});

it('lists the card before later and undated cards', async () => {
  await renderApp({
    cards: [
      buildCard({ title: 'Shoes' }),
      buildCard({ title: 'Visa', fields: [buildKeyDateField('2027-06-01')] }),
    ],
  });

  await createPassportExpiringIn20Days();

  expect(listCardRows()[0]).toHaveTextContent(/^Passport/);
});
