import type { ReminderRule } from '@holdall/domain';
import { createAppStore, selectActiveReminders } from '..';
import {
  buildPassport,
  buildReminder,
  buildVaultOptions,
  getMorningInstant,
  listPendingFireTimes,
} from '../../../../../test/reminders';
import { launchStore, relaunchStore } from '../../../../../test/testDevice';
import { setTimeZone } from '../../../../../test/timeZone';

/** Delivers a reminder on 2027-01-15, then starts a process that mounts no interface. */
async function startHeadlessAfterDelivery(rule?: Partial<ReminderRule>) {
  const card = buildPassport();
  const device = await launchStore(buildVaultOptions([card], [buildReminder(card, rule)]));
  device.fakes.killProcess();
  device.clock.setNow(new Date(2027, 0, 15, 9, 30));
  createAppStore(device.fakes);
  const { notifier } = device.fakes;
  return { device, notifier, notification: notifier.listDeliveredNotifications()[0] };
}

it('snoozes until tomorrow', async () => {
  const { device, notifier, notification } = await startHeadlessAfterDelivery();

  await notifier.emitEvent('snooze', notification);

  expect(listPendingFireTimes(device)).toEqual([getMorningInstant('2027-01-16')]);
});

it('stores a reminder as done', async () => {
  const { device, notifier, notification } = await startHeadlessAfterDelivery();

  await notifier.emitEvent('done', notification);

  const { store } = await relaunchStore(device);
  expect(selectActiveReminders(store.getState())).toEqual([]);
});

it('removes the displayed notification after its action', async () => {
  const { notifier, notification } = await startHeadlessAfterDelivery();

  await notifier.emitEvent('done', notification);

  expect(await notifier.listNotificationIds()).toEqual([]);
});

it('rolls a series forward once when the same event arrives twice', async () => {
  const { device, notifier, notification } = await startHeadlessAfterDelivery({ repeat: 'yearly' });

  await Promise.all([
    notifier.emitEvent('done', notification),
    notifier.emitEvent('done', notification),
  ]);

  expect(listPendingFireTimes(device)[0]).toBe(getMorningInstant('2028-01-15'));
});

it('keeps a dismissed reminder overdue', async () => {
  const { device, notifier, notification } = await startHeadlessAfterDelivery();

  await notifier.emitEvent('dismissed', notification);

  const { store } = await relaunchStore(device);
  expect(selectActiveReminders(store.getState())).toMatchObject([{ state: 'fired' }]);
});

it('keeps the latest repeat overdue after Done on an earlier notification', async () => {
  const { device, notifier, notification } = await startHeadlessAfterDelivery({
    repeat: 'monthly',
  });
  device.clock.setNow(new Date(2027, 1, 15, 10));

  await notifier.emitEvent('done', notification);

  const { store } = await relaunchStore(device);
  expect(selectActiveReminders(store.getState())).toMatchObject([
    { state: 'fired', fireDate: '2027-02-14' },
  ]);
});

it('snoozes a notification that iOS delivered early, in a time zone further east', async () => {
  setTimeZone('Europe/London');
  const card = buildPassport();
  const device = await launchStore(buildVaultOptions([card], [buildReminder(card)]));
  const [notification] = device.fakes.notifier.listPendingNotifications();
  setTimeZone('Asia/Tokyo');
  device.clock.setNow(new Date('2027-01-15T09:30+09:00'));

  await device.fakes.notifier.emitEvent('snooze', notification);

  expect(listPendingFireTimes(device)).toEqual(['2027-01-16T00:00:00.000Z']);
});

it('keeps the next repeat when a snooze would fall on its fire date', async () => {
  const { device, notifier, notification } = await startHeadlessAfterDelivery({
    repeat: 'monthly',
  });
  device.clock.setNow(new Date(2027, 1, 13, 10));

  await notifier.emitEvent('snooze', notification);

  expect(notifier.listPendingNotifications()[0].payload.body).toBe('Expires 28 Feb, in 14 days');
});
