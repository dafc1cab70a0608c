import { selectActiveCards } from '@holdall/features';
import { screen } from '@testing-library/react-native';
import { buildCards } from '../builders';
import { completeUpgrade } from '../completeUpgrade';
import { enterText, openTemplate, pressButton, relaunchApp, renderApp } from '../renderApp';

async function saveNewCard() {
  await openTemplate('Home', 'Appliance');
  await enterText('Title', 'Tumble dryer');
  await pressButton('Save');
}

it('opens Upgrade for a 26th free card and names the limit', async () => {
  await renderApp({ cards: buildCards(25) });

  await saveNewCard();

  expect(screen.getByRole('heading', { name: 'Holdall Plus' })).toBeOnTheScreen();
  expect(screen.getByText(/You’ve used all 25 free cards/)).toBeOnTheScreen();
});

it('leaves the 25 cards unchanged', async () => {
  const app = await renderApp({ cards: buildCards(25) });
  const expectedCards = selectActiveCards(app.store.getState());

  await saveNewCard();

  const { store } = await relaunchApp(app);
  expect(selectActiveCards(store.getState())).toEqual(expectedCards);
});

it('keeps the draft when Upgrade is closed', async () => {
  await renderApp({ cards: buildCards(25) });
  await saveNewCard();

  await pressButton('Close');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tumble dryer');
});

it('saves the 26th card after the purchase', async () => {
  const { store } = await renderApp({ cards: buildCards(25) });
  await saveNewCard();

  await completeUpgrade();

  expect(screen.getByRole('heading', { name: 'Tumble dryer' })).toBeOnTheScreen();
  expect(selectActiveCards(store.getState())).toHaveLength(26);
});
