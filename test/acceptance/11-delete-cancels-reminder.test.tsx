import { screen } from '@testing-library/react-native';
import {
  buildPassport,
  buildReminder,
  buildVaultOptions,
  getMorningInstant,
  listPendingFireTimes,
} from '../reminders';
import { openTab, pressButton, renderApp, runAndSettle } from '../renderApp';

async function deleteCardWithReminder() {
  const card = buildPassport();
  const device = await renderApp(buildVaultOptions([card], [buildReminder(card)]));
  await pressButton(/^Passport/);
  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete card');
  return device;
}

it('removes the reminder from the Reminders tab', async () => {
  await deleteCardWithReminder();

  await openTab('Reminders');

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
});

it('fires no notification', async () => {
  const { clock, fakes } = await deleteCardWithReminder();

  await runAndSettle(() => clock.advanceDays(25));

  expect(fakes.notifier.listDeliveredNotifications()).toEqual([]);
});

it('schedules the reminder again after Undo', async () => {
  const device = await deleteCardWithReminder();

  await pressButton('Undo');

  expect(listPendingFireTimes(device)).toEqual([getMorningInstant('2027-01-15')]);
});
