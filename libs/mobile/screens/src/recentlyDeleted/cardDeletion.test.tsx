import { screen } from '@testing-library/react-native';
import { buildCard } from '../../../../../test/builders';
import {
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  renderOnDevice,
} from '../../../../../test/renderApp';
import { listStoredCards } from '../../../../../test/storedCards';

async function deleteOnlyCard() {
  const app = await renderApp({ cards: [buildCard({ title: 'Dishwasher' })] });
  await pressButton(/^Dishwasher/);
  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete card');
  return app;
}

async function openDeletedCard() {
  await openTab('Settings');
  await pressButton(/^Recently deleted/);
  await pressButton(/^Dishwasher/);
}

it('removes a deleted card from the Vault', async () => {
  await deleteOnlyCard();

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

it('returns the card on Undo', async () => {
  await deleteOnlyCard();

  await pressButton('Undo');

  expect(screen.getByHintText('Opens the card')).toHaveTextContent(/^Dishwasher/);
});

it('restores a card from Recently deleted', async () => {
  const app = await deleteOnlyCard();
  await openDeletedCard();

  await pressButton('Restore');
  await relaunchApp(app);

  expect(screen.getByHintText('Opens the card')).toHaveTextContent(/^Dishwasher/);
});

it('deletes a card for good after a confirmation', async () => {
  const app = await deleteOnlyCard();
  await openDeletedCard();

  await pressButton('Delete for good');
  await pressButton('Delete for good');

  expect(await listStoredCards(app)).toEqual([]);
});

it.each([
  [29, 1],
  [30, 0],
])('%i days after a deletion, keeps %i tombstones', async (dayCount, expectedCount) => {
  const app = await deleteOnlyCard();
  screen.unmount();

  app.clock.advanceDays(dayCount);
  await renderOnDevice(app);

  expect(await listStoredCards(app)).toHaveLength(expectedCount);
});
