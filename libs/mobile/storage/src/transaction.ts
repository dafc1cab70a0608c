import type { SqlDatabase } from '@holdall/services';

export async function runInTransaction<Result>(
  database: SqlDatabase,
  task: () => Promise<Result>,
): Promise<Result> {
  await database.executeSql('BEGIN');
  try {
    const result = await task();
    await database.executeSql('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already. ROLLBACK then
    // rejects, and that rejection must not replace `error`.
    await Promise.allSettled([database.executeSql('ROLLBACK')]);
    throw error;
  }
}
