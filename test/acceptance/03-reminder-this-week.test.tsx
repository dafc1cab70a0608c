import { screen } from '@testing-library/react-native';
import { buildPassport, getMorningInstant, listPendingFireTimes } from '../reminders';
import { enterText, openTab, pressButton, renderApp } from '../renderApp';

async function addReminderWith14LeadDays() {
  await pressButton(/^Passport/);
  await pressButton('Remind');
  await enterText('Days before', '14');
  await pressButton('Save reminder');
}

it('lists the reminder under This week', async () => {
  await renderApp({ cards: [buildPassport('2027-01-29')] });

  await addReminderWith14LeadDays();
  await pressButton('Back');
  await openTab('Reminders');

  expect(screen.getByRole('heading', { name: 'This week · 1' })).toBeOnTheScreen();
  expect(screen.getByText('Fri 15 Jan, 09:00 · 14 days before')).toBeOnTheScreen();
});

it('schedules the notification six days ahead at 09:00', async () => {
  const device = await renderApp({ cards: [buildPassport('2027-01-29')] });

  await addReminderWith14LeadDays();

  expect(listPendingFireTimes(device)).toEqual([getMorningInstant('2027-01-15')]);
});
