import { selectActiveCards, selectActiveReminders, type AppStore } from '@holdall/features';
import { screen } from '@testing-library/react-native';
import {
  enterText,
  openTab,
  pressButton,
  pressElement,
  renderApp,
} from '../../../../../../test/renderApp';

/** The fake camera photographs a receipt, then a passport. */
async function reviewTwoPhotos() {
  const app = await renderApp({ plan: 'plus' });
  await openTab('Add');
  await pressButton('Batch');
  await pressButton('Take photo');
  await pressButton('Take photo');
  await pressButton('Review');
  await pressButton('One card per photo');
  return app;
}

function listTitles(store: AppStore) {
  return selectActiveCards(store.getState())
    .map(({ title }) => title)
    .sort();
}

it('saves a filled card for each photo, and returns to the Vault', async () => {
  const { store } = await reviewTwoPhotos();

  await pressButton('Save 2 cards');

  expect(listTitles(store)).toEqual(['Leo’s passport', 'Northway Sports receipt']);
  expect(screen.getByRole('heading', { name: 'Vault' })).toBeOnTheScreen();
});

it('sets the reminder of each card', async () => {
  const { store } = await reviewTwoPhotos();

  await pressButton('Save 2 cards');

  expect(
    selectActiveReminders(store.getState())
      .map(({ fieldKey }) => fieldKey)
      .sort(),
  ).toEqual(['expiryDate', 'returnDate']);
});

it('skips an unticked photo', async () => {
  const { store } = await reviewTwoPhotos();

  await pressElement('checkbox', 'Save Leo’s passport');
  await pressButton('Save 1 card');

  expect(listTitles(store)).toEqual(['Northway Sports receipt']);
});

it('keeps the changes made to one card', async () => {
  const { store } = await reviewTwoPhotos();

  await pressButton(/^Northway Sports receipt/);
  await pressButton(/Card title/);
  await enterText('Title', 'Running shoes');
  await pressButton('Confirm');
  await pressButton('Back');
  await pressButton('Save 2 cards');

  expect(listTitles(store)).toEqual(['Leo’s passport', 'Running shoes']);
});

it('saves every card on a retry after a failed save', async () => {
  const { store, fakes } = await reviewTwoPhotos();
  fakes.outcomes.setOutcome('database', 'full');
  await pressButton('Save 2 cards');
  fakes.outcomes.setOutcome('database', 'working');

  await pressButton('Save 2 cards');

  expect(listTitles(store)).toEqual(['Leo’s passport', 'Northway Sports receipt']);
});
