import type { Reminder } from '@holdall/domain';
import type { Repositories } from '@holdall/storage';

export interface ReminderSnapshot {
  reminders: Reminder[];
}

export async function readReminderSnapshot(repositories: Repositories): Promise<ReminderSnapshot> {
  return { reminders: await repositories.reminderRepository.listReminders() };
}
