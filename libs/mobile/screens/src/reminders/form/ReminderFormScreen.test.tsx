import { screen } from '@testing-library/react-native';
import { completeUpgrade } from '../../../../../../test/completeUpgrade';
import {
  buildPassport,
  buildReminders,
  buildVaultOptions,
  getMorningInstant,
  listPendingFireTimes,
} from '../../../../../../test/reminders';
import {
  enterText,
  openTab,
  pressButton,
  pressElement,
  renderApp,
} from '../../../../../../test/renderApp';
import type { TestDeviceOptions } from '../../../../../../test/testDevice';

async function openForm(options?: TestDeviceOptions) {
  const device = await renderApp({ cards: [buildPassport('2028-03-01')], ...options });
  await pressButton(/^Passport/);
  await pressButton('Remind');
  return device;
}

it('shows when the template’s lead time fires', async () => {
  await openForm();

  expect(screen.getByText('Sat 5 Jun 2027')).toBeOnTheScreen();
  expect(screen.getByText('At 09:00 · 270 days before')).toBeOnTheScreen();
});

it('starts at the default lead time from Settings', async () => {
  await renderApp({ cards: [buildPassport(undefined, { templateId: undefined })] });
  await openTab('Settings');
  await pressButton(/^Default reminder/);
  await pressElement('radio', '7 days before');

  await openTab('Vault');
  await pressButton(/^Passport/);
  await pressButton('Remind');

  expect(screen.getByLabelText('Days before')).toHaveDisplayValue('7');
});

it('says when a late reminder falls after the key date', async () => {
  await openForm({ cards: [buildPassport('2027-01-09')] });

  expect(
    screen.getByText(/tomorrow, 09:00\. That’s after the date itself, 9 Jan\./),
  ).toBeOnTheScreen();
});

it('shows an invalid lead time beside its input', async () => {
  await openForm();

  await enterText('Days before', '366');
  await pressButton('Save reminder');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 0 to 365');
});

it('saves a date of its own that repeats every 3 months', async () => {
  const device = await openForm();

  await pressElement('radio', 'Another date');
  await enterText('Remind me on', '31 Jan 2027');
  await pressElement('radio', 'Monthly');
  await enterText('Months between reminders', '3');
  await pressButton('Save reminder');

  expect(listPendingFireTimes(device).slice(0, 3)).toEqual(
    ['2027-01-31', '2027-04-30', '2027-07-31'].map(getMorningInstant),
  );
});

it('makes a second reminder with Add another', async () => {
  const device = await openForm();
  await pressButton('Save reminder');

  await pressButton('Add another');
  await pressElement('radio', '30 days before');
  await pressButton('Save reminder');

  expect(listPendingFireTimes(device)).toEqual(['2027-06-05', '2028-01-31'].map(getMorningInstant));
});

it('refuses a reminder that the date already has', async () => {
  await openForm();
  await pressButton('Save reminder');
  await pressButton('Add another');

  await pressButton('Save reminder');

  expect(screen.getByText(/^You already have this reminder/)).toBeOnTheScreen();
});

it('asks for the permission only after the first reminder is saved', async () => {
  const device = await openForm({ outcomes: { notifications: 'grantedOnRequest' } });
  expect(device.fakes.notifier.permissionRequestCount).toBe(0);

  await pressButton('Save reminder');

  expect(device.fakes.notifier.permissionRequestCount).toBe(1);
  expect(listPendingFireTimes(device)).toHaveLength(1);
});

it('keeps the reminder and shows a banner when the permission is refused', async () => {
  await openForm({ outcomes: { notifications: 'deniedOnRequest' } });

  await pressButton('Save reminder');

  expect(screen.getByText('Reminder 5 Jun, 09:00 · 270 days before')).toBeOnTheScreen();
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

it('opens Upgrade for a fourth reminder and saves it after the purchase', async () => {
  const card = buildPassport('2028-03-01');
  const device = await openForm(buildVaultOptions([card], buildReminders(card, 3)));

  await pressButton('Save reminder');
  await completeUpgrade();

  expect(listPendingFireTimes(device)).toHaveLength(4);
});

it('keeps the input after a failed save', async () => {
  const { fakes } = await openForm();
  await enterText('Days before', '45');
  fakes.outcomes.setOutcome('database', 'full');

  await pressButton('Save reminder');

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Days before')).toHaveDisplayValue('45');
});

it('asks before discarding input', async () => {
  await openForm();
  await enterText('Days before', '45');

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'Passport' })).toBeOnTheScreen();
});
