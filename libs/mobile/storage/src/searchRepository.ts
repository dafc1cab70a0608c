import type { SqlDatabase } from '@holdall/services';

export type SearchRepository = object;

export function createSearchRepository(database: SqlDatabase): SearchRepository {
  void database;
  return {};
}
