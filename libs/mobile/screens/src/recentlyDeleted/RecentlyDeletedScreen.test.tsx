import { screen } from '@testing-library/react-native';
import { completeUpgrade } from '../../../../../test/completeUpgrade';
import {
  buildPassport,
  buildReminders,
  buildVaultOptions,
  listPendingFireTimes,
} from '../../../../../test/reminders';
import { openTab, pressButton, renderApp } from '../../../../../test/renderApp';

async function openRecentlyDeleted(reminderCount = 1) {
  const card = buildPassport(undefined, { deletedAt: new Date(2027, 0, 7, 10).toISOString() });
  const device = await renderApp(buildVaultOptions([card], buildReminders(card, reminderCount)));
  await openTab('Settings');
  await pressButton(/^Recently deleted/);
  return device;
}

it('shows how long a card is kept', async () => {
  await openRecentlyDeleted();

  expect(screen.getByText('28 days left')).toBeOnTheScreen();
});

it('restores a card with its reminder', async () => {
  const device = await openRecentlyDeleted();

  await pressButton(/^Passport/);
  await pressButton('Restore');

  expect(listPendingFireTimes(device)).toHaveLength(1);
});

it('opens Upgrade when the card’s reminders exceed the limit, and restores after the purchase', async () => {
  const device = await openRecentlyDeleted(4);

  await pressButton(/^Passport/);
  await pressButton('Restore');
  await completeUpgrade();

  expect(listPendingFireTimes(device)).toHaveLength(4);
});
