import { screen } from '@testing-library/react-native';
import { buildCard, buildCards, buildKeyDateField } from '../../../../../test/builders';
import { listCardRows } from '../../../../../test/listRows';
import { pressElement, renderApp, runAndSettle } from '../../../../../test/renderApp';

it('lists only the cards of the selected category', async () => {
  await renderApp({
    cards: [buildCard({ title: 'Dishwasher' }), buildCard({ title: 'Boots', categoryId: 'sizes' })],
  });

  await pressElement('radio', 'Sizes');

  expect(screen.getByHintText('Opens the card')).toHaveTextContent(/^Boots/);
});

it('marks a card expired at the midnight after its key date', async () => {
  const { clock } = await renderApp({
    cards: [buildCard({ fields: [buildKeyDateField('2027-01-09')] })],
  });

  await runAndSettle(() => clock.setNow(new Date(2027, 0, 10)));

  expect(screen.getByRole('heading', { name: 'Expired · 1' })).toBeOnTheScreen();
});

it('renders only the visible part of 1,000 cards', async () => {
  await renderApp({ cards: buildCards(1000) });

  expect(listCardRows().length).toBeGreaterThan(0);
  expect(listCardRows().length).toBeLessThan(40);
});
