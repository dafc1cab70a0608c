import type { PlannedNotification } from '@holdall/domain';
import type { Notifier } from '@holdall/services';

/** Makes `notifications` pending, and removes every other notification except `retainedIds`. */
export type NotificationWriter = (
  notifications: PlannedNotification[],
  retainedIds: string[],
) => Promise<void>;

export function createNotificationWriter(notifier: Notifier): NotificationWriter {
  // It starts empty, so each launch schedules everything again: after a force-stop, Android still
  // lists notifications whose alarms are gone.
  const scheduledJsonById = new Map<string, string>();

  async function scheduleNotification(notification: PlannedNotification): Promise<void> {
    const { id, fireAt, payload } = notification;
    if ((await notifier.scheduleNotification(id, fireAt, payload)) === 'scheduled') {
      scheduledJsonById.set(id, JSON.stringify(notification));
    } else {
      // An earlier version, whose text may be outdated, would appear once the permission returns.
      await notifier.cancelNotification(id);
    }
  }

  return async (notifications, retainedIds) => {
    const existingIds = new Set(await notifier.listNotificationIds());
    const expectedIds = new Set([...notifications.map(({ id }) => id), ...retainedIds]);
    const obsoleteIds = [...existingIds].filter((id) => !expectedIds.has(id));
    await Promise.all(obsoleteIds.map((id) => notifier.cancelNotification(id)));

    const changedNotifications = notifications.filter(
      (notification) =>
        !existingIds.has(notification.id) ||
        scheduledJsonById.get(notification.id) !== JSON.stringify(notification),
    );
    const results = await Promise.allSettled(changedNotifications.map(scheduleNotification));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
  };
}
