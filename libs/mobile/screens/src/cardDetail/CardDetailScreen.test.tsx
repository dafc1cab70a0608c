import type { Card, Reminder } from '@holdall/domain';
import { screen } from '@testing-library/react-native';
import { buildKeyDateField } from '../../../../../test/builders';
import { completeUpgrade } from '../../../../../test/completeUpgrade';
import {
  buildPassport,
  buildReminder,
  buildReminders,
  buildVaultOptions,
  getMorningInstant,
  listPendingFireTimes,
} from '../../../../../test/reminders';
import { enterText, pressButton, renderApp } from '../../../../../test/renderApp';

async function openPassport(cards: Card[], reminders: Reminder[] = []) {
  const device = await renderApp(buildVaultOptions(cards, reminders));
  await pressButton(/^Passport/);
  return device;
}

it('shows each key date with its own status', async () => {
  const fields = [
    buildKeyDateField('2027-01-29'),
    buildKeyDateField('2027-01-02', { key: 'visaDate', label: 'Visa ends' }),
  ];

  await openPassport([buildPassport(undefined, { fields })]);

  expect(screen.getByLabelText('Visa ends: Sat 2 Jan 2027, Expired')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expiry date: Fri 29 Jan 2027, 20 days')).toBeOnTheScreen();
});

it('copies a key date', async () => {
  const { fakes } = await openPassport([buildPassport()]);

  await pressButton(/^Expiry date/);

  expect(fakes.clipboard.content.text).toBe('29 Jan 2027');
});

describe('the reminder offer', () => {
  it('sets the template’s lead time in one tap', async () => {
    const device = await openPassport([buildPassport('2028-03-01')]);

    await pressButton('Remind me 270 days before');

    expect(listPendingFireTimes(device)).toEqual([getMorningInstant('2027-06-05')]);
  });

  it('labels a reminder late when its time has passed', async () => {
    await openPassport([buildPassport()]);

    await pressButton('Remind me tomorrow, 09:00');

    expect(screen.getByText('Late')).toBeOnTheScreen();
  });

  it('says when the reminder falls after the key date', async () => {
    await openPassport([buildPassport('2027-01-09')]);

    await pressButton('Remind me tomorrow, 09:00');

    expect(screen.getByText(/That’s after the date itself, 9 Jan\./)).toBeOnTheScreen();
  });

  it('completes after a purchase at the limit', async () => {
    const otherCard = buildPassport(undefined, { title: 'Visa' });
    const device = await openPassport(
      [buildPassport('2028-03-01'), otherCard],
      buildReminders(otherCard, 3),
    );

    await pressButton('Remind me 270 days before');
    await completeUpgrade();

    expect(listPendingFireTimes(device)).toHaveLength(4);
  });
});

describe('Renew', () => {
  it('moves the reminder one term later', async () => {
    const card = buildPassport();
    const device = await openPassport([card], [buildReminder(card)]);

    await pressButton('Renew');
    await pressButton('Save renewal');

    expect(listPendingFireTimes(device)).toEqual([getMorningInstant('2037-01-15')]);
  });

  it('opens Upgrade at the limit and restarts a done reminder after the purchase', async () => {
    const card = buildPassport();
    const otherCard = buildPassport(undefined, { title: 'Visa' });
    const device = await openPassport(
      [card, otherCard],
      [{ ...buildReminder(card), state: 'done' }, ...buildReminders(otherCard, 3)],
    );

    await pressButton('Renew');
    await pressButton('Save renewal');
    await completeUpgrade();

    expect(listPendingFireTimes(device)).toContain(getMorningInstant('2037-01-15'));
  });

  it('shows the earlier date and number in the history', async () => {
    await openPassport([buildPassport()]);

    await pressButton('Renew');
    await enterText('Passport number, if it changed', 'Y5500123');
    await pressButton('Save renewal');

    expect(screen.getByLabelText('Passport number, sensitive: Y5500123')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Passport number (earlier), sensitive: X4821907K'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Expiry date (earlier): 29 Jan 2027')).toBeOnTheScreen();
  });
});

describe('Add to calendar', () => {
  it('shares a calendar file', async () => {
    const { fakes } = await openPassport([buildPassport()]);

    await pressButton('More actions');
    await pressButton('Add to calendar');

    expect(fakes.shareSheet.sharedFiles).toMatchObject([
      { fileName: 'holdall-dates.ics', mimeType: 'text/calendar' },
    ]);
  });

  it('is disabled when every key date is sensitive', async () => {
    await openPassport([
      buildPassport(undefined, {
        fields: [buildKeyDateField('2027-01-29', { isSensitive: true })],
      }),
    ]);

    await pressButton('More actions');

    expect(screen.getByRole('button', { name: /^Add to calendar/ })).toBeDisabled();
  });
});
