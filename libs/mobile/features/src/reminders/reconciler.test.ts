import type { ReminderRule } from '@holdall/domain';
import { buildDraft } from '../../../../../test/builders';
import {
  buildPassport,
  buildReminder,
  buildReminders,
  buildVaultOptions,
  getMorningInstant,
  listPendingFireTimes,
  returnToForeground,
} from '../../../../../test/reminders';
import {
  flushPromises,
  launchStore,
  relaunchStore,
  type TestDeviceOptions,
} from '../../../../../test/testDevice';
import { setTimeZone } from '../../../../../test/timeZone';
import { createAppStore, saveCard, selectActiveReminders, selectHasSchedulingFailed } from '..';

function launchWithRules(rules: Partial<ReminderRule>[], options?: TestDeviceOptions) {
  const card = buildPassport('2027-03-01');
  return launchStore(
    buildVaultOptions(
      [card],
      rules.map((rule) => buildReminder(card, rule)),
      options,
    ),
  );
}

describe('at launch', () => {
  it('delivers exactly two notifications for leads 30 and 7 after five launches', async () => {
    const device = await launchWithRules([{ leadDays: 30 }, { leadDays: 7 }]);

    for (let launchCount = 1; launchCount < 5; launchCount += 1) {
      await relaunchStore(device);
    }
    device.clock.advanceDays(365);

    expect(device.fakes.notifier.listDeliveredNotifications()).toMatchObject([
      { fireAt: getMorningInstant('2027-01-30') },
      { fireAt: getMorningInstant('2027-02-22') },
    ]);
  });

  it('schedules lost notifications again with the same ids', async () => {
    const device = await launchWithRules([{ leadDays: 30 }, { leadDays: 7 }]);
    const expectedIds = selectActiveReminders(device.store.getState()).map(
      ({ notificationId }) => notificationId,
    );
    device.fakes.notifier.dropPendingNotifications();

    await relaunchStore(device);

    expect(device.fakes.notifier.listPendingNotifications().map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });

  it('does not deliver a fired reminder again, and keeps the one due tomorrow', async () => {
    const device = await launchWithRules([{ leadDays: 30 }, { leadDays: 29 }]);
    device.clock.setNow(new Date(2027, 0, 30, 12));

    await relaunchStore(device);

    expect(device.fakes.notifier.listDeliveredNotifications()).toHaveLength(1);
    expect(listPendingFireTimes(device)).toEqual([getMorningInstant('2027-01-31')]);
  });

  it('leaves the notification of an overdue reminder on display', async () => {
    const device = await launchWithRules([{ leadDays: 30 }]);
    device.clock.advanceDays(25);

    await relaunchStore(device);

    expect(await device.fakes.notifier.listNotificationIds()).toHaveLength(1);
  });

  it('cancels nothing before the vault has loaded', async () => {
    const device = await launchWithRules([{}]);
    device.fakes.killProcess();
    createAppStore(device.fakes);

    await returnToForeground(device);

    expect(listPendingFireTimes(device)).toHaveLength(1);
  });

  it('schedules although a full disk prevents storing the fired state', async () => {
    const device = await launchWithRules([{ leadDays: 30 }, { leadDays: 7 }]);
    device.clock.advanceDays(25);
    device.fakes.notifier.dropPendingNotifications();
    device.fakes.outcomes.setOutcome('database', 'full');

    await returnToForeground(device);

    expect(listPendingFireTimes(device)).toEqual([getMorningInstant('2027-02-22')]);
  });
});

describe('at the platform limit', () => {
  function launchWithReminderCount(reminderCount: number) {
    const card = buildPassport('2027-12-31');
    return launchStore(
      buildVaultOptions([card], buildReminders(card, reminderCount), { plan: 'plus' }),
    );
  }

  it.each([
    [49, 49, 'Passport'],
    [50, 50, 'Passport'],
    [51, 50, 'More reminders are due'],
  ])(
    'with %i reminders has %i pending, the last titled "%s"',
    async (reminderCount, pendingCount, title) => {
      const { fakes } = await launchWithReminderCount(reminderCount);

      const notifications = fakes.notifier.listPendingNotifications();

      expect(notifications).toHaveLength(pendingCount);
      expect(notifications.at(-1).payload.title).toBe(title);
    },
  );

  it('keeps all of 144 reminders and schedules the earliest', async () => {
    const device = await launchWithReminderCount(144);

    expect(selectActiveReminders(device.store.getState())).toHaveLength(144);
    expect(listPendingFireTimes(device).at(0)).toBe(getMorningInstant('2027-08-09'));
    expect(listPendingFireTimes(device).at(-1)).toBe(getMorningInstant('2027-09-27'));
  });

  it('refills the slots at launch', async () => {
    const device = await launchWithReminderCount(144);
    device.clock.setNow(new Date(2027, 8, 1));

    await relaunchStore(device);

    expect(listPendingFireTimes(device)).toHaveLength(50);
  });

  it('refills the slots on a notification event in a headless process', async () => {
    const device = await launchWithReminderCount(144);
    const { notifier } = device.fakes;
    device.fakes.killProcess();
    device.clock.setNow(new Date(2027, 8, 1));
    createAppStore(device.fakes);

    await notifier.emitEvent('delivered', notifier.listDeliveredNotifications().at(-1));

    expect(listPendingFireTimes(device)).toHaveLength(50);
  });

  it('leaves the delivered overflow notification on display while it refills the slots', async () => {
    const device = await launchWithReminderCount(144);
    const { notifier } = device.fakes;
    device.fakes.killProcess();
    device.clock.setNow(new Date(2027, 8, 27, 9));
    createAppStore(device.fakes);

    await notifier.emitEvent('delivered', notifier.listDeliveredNotifications().at(-1));

    expect(await notifier.listNotificationIds()).toContain('overflow@2027-09-27');
  });

  it('gives a distant reminder a slot before the later repeats of another', async () => {
    const device = await launchWithRules([
      { repeat: 'monthly' },
      { fieldKey: undefined, anchorDate: '2036-06-01', leadDays: 0 },
    ]);

    expect(listPendingFireTimes(device)).toContain(getMorningInstant('2036-06-01'));
  });

  it('delivers the repeats of an ignored series while the app stays closed', async () => {
    const { fakes, clock } = await launchWithRules([{ repeat: 'monthly', leadDays: 0 }]);
    fakes.killProcess();

    clock.setNow(new Date(2030, 1, 15));

    expect(fakes.notifier.listDeliveredNotifications()).toHaveLength(36);
  });
});

describe('after a change of time zone', () => {
  it('fires at 09:00 in the new zone after the next foreground', async () => {
    setTimeZone('Pacific/Auckland');
    const device = await launchWithRules([{ leadDays: 0 }]);

    setTimeZone('America/Los_Angeles');
    await returnToForeground(device);

    expect(listPendingFireTimes(device)).toEqual(['2027-03-01T17:00:00.000Z']);
  });

  it.each([
    ['west', 'Europe/London', 'America/Los_Angeles'],
    ['east', 'America/Los_Angeles', 'Europe/London'],
  ])(
    'delivers a repeat once when the phone moves %s on its fire date',
    async (_direction, firstZone, secondZone) => {
      setTimeZone(firstZone);
      const device = await launchWithRules([{ leadDays: 0, repeat: 'monthly' }]);
      device.clock.setNow(new Date('2027-04-01T12:00Z'));

      setTimeZone(secondZone);
      await relaunchStore(device);
      device.clock.advanceDays(2);

      const deliveredDates = device.fakes.notifier
        .listDeliveredNotifications()
        .map(({ fireAt }) => fireAt.slice(0, 10));
      expect(deliveredDates).toEqual(['2027-03-01', '2027-04-01']);
    },
  );
});

describe('when the system refuses', () => {
  it('schedules saved reminders once the permission is granted', async () => {
    const device = await launchWithRules([{}], { outcomes: { notifications: 'denied' } });

    device.fakes.outcomes.setOutcome('notifications', 'granted');
    await returnToForeground(device);

    expect(listPendingFireTimes(device)).toEqual([getMorningInstant('2027-02-15')]);
  });

  it('reports a rejected notification', async () => {
    const { store } = await launchWithRules([{}], {
      outcomes: { notificationScheduling: 'failed' },
    });

    expect(selectHasSchedulingFailed(store.getState())).toBe(true);
  });

  it('removes outdated text that it has no permission to replace', async () => {
    const card = buildPassport();
    const device = await launchStore(buildVaultOptions([card], [buildReminder(card)]));
    device.fakes.outcomes.setOutcome('notifications', 'denied');
    const { store } = await relaunchStore(device);

    await store.dispatch(
      saveCard(buildDraft({ id: card.id, title: 'Renamed', fields: card.fields })),
    );
    await flushPromises();

    expect(listPendingFireTimes(device)).toEqual([]);
  });
});
