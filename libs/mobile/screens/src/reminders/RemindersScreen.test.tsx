import { screen } from '@testing-library/react-native';
import {
  buildPassport,
  buildReminder,
  buildVaultOptions,
  getMorningInstant,
  listPendingFireTimes,
  returnToForeground,
} from '../../../../../test/reminders';
import {
  enterText,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  renderOnDevice,
  runAndSettle,
} from '../../../../../test/renderApp';
import { launchStore, type TestDeviceOptions } from '../../../../../test/testDevice';

const OVERDUE_OPTIONS = { now: new Date(2027, 0, 16, 10) };
const ANDROID_OPTIONS = { outcomes: { platform: 'android' } };

function buildOptions(options?: TestDeviceOptions) {
  const card = buildPassport();
  return buildVaultOptions([card], [buildReminder(card)], options);
}

async function openReminders(options?: TestDeviceOptions) {
  const device = await renderApp(buildOptions(options));
  await openTab('Reminders');
  return device;
}

describe('the list', () => {
  it('moves a reminder to Overdue and counts it on the tab when its time passes', async () => {
    const { clock } = await openReminders();

    await runAndSettle(() => clock.advanceDays(6));

    expect(screen.getByRole('heading', { name: 'Overdue · 1' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: /1 overdue/ })).toBeOnTheScreen();
  });

  it('snoozes an overdue reminder', async () => {
    const device = await openReminders(OVERDUE_OPTIONS);

    await pressButton('Snooze Passport');
    await pressButton(/^In 3 days/);

    expect(listPendingFireTimes(device)).toEqual([getMorningInstant('2027-01-19')]);
  });

  it('removes a reminder that is done', async () => {
    await openReminders(OVERDUE_OPTIONS);

    await pressButton('Done with Passport');

    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  });

  it('brings a deleted reminder back with Undo', async () => {
    const device = await openReminders();
    await pressButton('Reminder options for Passport');
    await pressButton('Delete reminder');

    await pressButton('Undo');

    expect(listPendingFireTimes(device)).toEqual([getMorningInstant('2027-01-15')]);
  });

  it('edits a reminder', async () => {
    const device = await openReminders();
    await pressButton('Reminder options for Passport');
    await pressButton('Edit reminder');

    await enterText('Days before', '2');
    await pressButton('Save reminder');

    expect(listPendingFireTimes(device)).toEqual([getMorningInstant('2027-01-27')]);
  });

  it.each(['January 2027, 1 date', 'Next 12 months · 1 date'])(
    'opens the cards of a month from "%s"',
    async (buttonName) => {
      await openReminders();

      await pressButton(buttonName);

      expect(screen.getByHintText('Opens the card')).toHaveTextContent(/^PassportExpires 29 Jan/);
    },
  );
});

describe('with the permission denied', () => {
  it('links to the system settings', async () => {
    const { fakes } = await openReminders({ outcomes: { notifications: 'denied' } });

    await pressButton('Open settings');

    expect(fakes.systemSettings.openCount).toBe(1);
  });

  it('removes the banner once the permission is granted', async () => {
    const device = await openReminders({ outcomes: { notifications: 'denied' } });

    device.fakes.outcomes.setOutcome('notifications', 'granted');
    await runAndSettle(() => returnToForeground(device));

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('a tap on a notification', () => {
  it('opens its card from a cold start', async () => {
    const device = await launchStore(buildOptions());
    const { notifier } = device.fakes;
    device.fakes.killProcess();
    device.clock.advanceDays(6);

    await notifier.emitEvent('open', notifier.listDeliveredNotifications()[0]);
    await renderOnDevice(device);

    expect(await screen.findByRole('heading', { name: 'Passport' })).toBeOnTheScreen();
  });

  it('opens the Reminders tab when it names no card', async () => {
    const { fakes } = await renderApp(buildOptions());
    const [notification] = fakes.notifier.listPendingNotifications();
    await pressButton(/^Passport/);

    await runAndSettle(() =>
      fakes.notifier.emitEvent('open', { ...notification, payload: { title: '', body: '' } }),
    );

    expect(screen.getByRole('heading', { name: 'This week · 1' })).toBeOnTheScreen();
  });
});

describe('on Android', () => {
  it('opens the hibernation settings from the offer', async () => {
    const { fakes } = await openReminders(ANDROID_OPTIONS);

    await pressButton('Open settings');

    expect(fakes.appHibernation.openCount).toBe(1);
  });

  it('offers the hibernation exemption only once', async () => {
    const device = await openReminders(ANDROID_OPTIONS);
    await pressButton('Not now');

    await relaunchApp(device);
    await openTab('Reminders');

    expect(screen.queryByText('Keep reminders working?')).toBeNull();
  });

  it('shows the exemption in Settings after the user has granted it', async () => {
    const device = await renderApp(ANDROID_OPTIONS);
    await openTab('Settings');

    device.fakes.outcomes.setOutcome('hibernation', 'exempt');
    await runAndSettle(() => returnToForeground(device));

    expect(screen.getByText('On. Android won’t pause Holdall')).toBeOnTheScreen();
  });
});
