import type { SqlDatabase } from '@holdall/services';

export type BackupRepository = object;

export function createBackupRepository(database: SqlDatabase): BackupRepository {
  void database;
  return {};
}
