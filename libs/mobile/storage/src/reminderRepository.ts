import type { SqlDatabase } from '@holdall/services';

export type ReminderRepository = object;

export function createReminderRepository(database: SqlDatabase): ReminderRepository {
  void database;
  return {};
}
