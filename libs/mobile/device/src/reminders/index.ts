import type { ReminderServices } from '@holdall/services';
import { deviceAppHibernation } from './deviceAppHibernation';
import { createNotifeeNotifier } from './notifeeNotifier';

export function createReminderServices(): ReminderServices {
  return { appHibernation: deviceAppHibernation, notifier: createNotifeeNotifier() };
}
