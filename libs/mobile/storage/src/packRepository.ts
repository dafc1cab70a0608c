import type { SqlDatabase } from '@holdall/services';

export type PackRepository = object;

export function createPackRepository(database: SqlDatabase): PackRepository {
  void database;
  return {};
}
