import type { Repositories } from '@holdall/storage';

export type ReminderSnapshot = object;

export async function readReminderSnapshot(repositories: Repositories): Promise<ReminderSnapshot> {
  void repositories;
  return {};
}
