import { addKeyDateReminder } from '@holdall/features';
import { screen } from '@testing-library/react-native';
import { buildCard, buildKeyDateField } from '../../../../../test/builders';
import { enterText, pressButton, renderApp, runAndSettle } from '../../../../../test/renderApp';

async function editCardWithReminder() {
  const card = buildCard({ title: 'Visa', fields: [buildKeyDateField('2028-06-02')] });
  const { store } = await renderApp({ cards: [card] });
  await runAndSettle(() =>
    store.dispatch(addKeyDateReminder({ cardId: card.id, fieldKey: 'expiryDate', leadDays: 30 })),
  );
  await pressButton(/^Visa/);
  await pressButton('Edit');
}

it('names the reminders of a date before removing it', async () => {
  await editCardWithReminder();

  await pressButton('Expiry date options');
  await pressButton('Remove');

  expect(
    screen.getByText('Its date and 1 reminder go too, once you save the card.'),
  ).toBeOnTheScreen();
});

it('warns that an emptied date loses its reminders', async () => {
  await editCardWithReminder();

  await enterText('Expiry date', '');

  expect(screen.getByText('Saving without a date removes its reminders')).toBeOnTheScreen();
});
