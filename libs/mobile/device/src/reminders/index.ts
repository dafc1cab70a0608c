import type { ReminderServices } from '@holdall/services';

export function createReminderServices(): ReminderServices {
  return {};
}
