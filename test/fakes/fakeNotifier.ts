import {
  compareFireTimes,
  MAX_PENDING_NOTIFICATIONS,
  type PlannedNotification,
} from '@holdall/domain';
import type {
  NotificationEvent,
  NotificationListener,
  NotificationPermission,
  Notifier,
} from '@holdall/services';
import type { FakeContext } from '../../dev/fakes/core';

export interface FakeNotifier extends Notifier {
  permissionRequestCount: number;
  /** In chronological order. */
  listPendingNotifications(): PlannedNotification[];
  /** Everything delivered up to the clock's current time, whether or not the app was running. */
  listDeliveredNotifications(): PlannedNotification[];
  /** Simulates a reboot or force-stop after which the system has lost its alarms. */
  dropPendingNotifications(): void;
  /** Without a running app, the event is kept for the next launch. */
  emitEvent(type: NotificationEvent['type'], notification: PlannedNotification): Promise<void>;
}

export function createFakeNotifier({
  clock,
  outcomes,
  addProcessExitListener,
}: FakeContext): FakeNotifier {
  const getPermissionOutcome = outcomes.declareOutcome('notifications', [
    'granted',
    'denied',
    'grantedOnRequest',
    'deniedOnRequest',
  ]);
  const getSchedulingOutcome = outcomes.declareOutcome('notificationScheduling', ['ok', 'failed']);
  const pendingById = new Map<string, PlannedNotification>();
  const displayedIds = new Set<string>();
  const deliveredNotifications: PlannedNotification[] = [];
  const launchEvents: NotificationEvent[] = [];
  let eventListener: NotificationListener | undefined;
  addProcessExitListener(() => {
    eventListener = undefined;
  });

  function getPermission(): NotificationPermission {
    const outcome = getPermissionOutcome();
    return outcome === 'granted' || outcome === 'denied' ? outcome : 'undetermined';
  }

  /** Every method that reads or changes notifications calls this first, so the fake needs no timer. */
  function deliverDueNotifications(): void {
    const now = clock.getNow().toISOString();
    const dueNotifications = [...pendingById.values()].filter(({ fireAt }) => fireAt <= now);
    for (const notification of dueNotifications.sort(compareFireTimes)) {
      pendingById.delete(notification.id);
      displayedIds.add(notification.id);
      deliveredNotifications.push(notification);
    }
  }

  return {
    permissionRequestCount: 0,

    async scheduleNotification(id, fireAt, payload) {
      deliverDueNotifications();
      if (getPermission() !== 'granted') {
        return 'denied';
      }
      if (getSchedulingOutcome() === 'failed') {
        throw new Error(`The system rejected notification ${id}`);
      }
      if (new Date(fireAt) <= clock.getNow()) {
        throw new Error(`fireAt ${fireAt} is not in the future`);
      }
      if (!pendingById.has(id) && pendingById.size >= MAX_PENDING_NOTIFICATIONS) {
        throw new Error(`More than ${MAX_PENDING_NOTIFICATIONS} pending notifications`);
      }
      pendingById.set(id, { id, fireAt, payload });
      return 'scheduled';
    },

    async cancelNotification(id) {
      deliverDueNotifications();
      pendingById.delete(id);
      displayedIds.delete(id);
    },

    async cancelAllNotifications() {
      this.dropPendingNotifications();
      displayedIds.clear();
    },

    async listNotificationIds() {
      deliverDueNotifications();
      return [...pendingById.keys(), ...displayedIds];
    },

    getPermission: async () => getPermission(),

    async requestPermission() {
      this.permissionRequestCount += 1;
      if (getPermission() === 'undetermined') {
        outcomes.setOutcome(
          'notifications',
          getPermissionOutcome() === 'grantedOnRequest' ? 'granted' : 'denied',
        );
      }
      return getPermission();
    },

    setEventListener(listener) {
      eventListener = listener;
      launchEvents.splice(0).forEach((event) => void listener(event));
    },

    listPendingNotifications() {
      deliverDueNotifications();
      return [...pendingById.values()].sort(compareFireTimes);
    },

    listDeliveredNotifications() {
      deliverDueNotifications();
      return [...deliveredNotifications];
    },

    dropPendingNotifications() {
      deliverDueNotifications();
      pendingById.clear();
    },

    async emitEvent(type, { id, payload }) {
      const event = { type, notificationId: id, target: payload.target };
      if (eventListener) {
        await eventListener(event);
      } else {
        launchEvents.push(event);
      }
    },
  };
}
