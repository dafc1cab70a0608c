import type { SqlDatabase } from '@holdall/services';
import { migrateDatabase } from './migrations/migrateDatabase';
import { runInTransaction } from './transaction';

// Views and virtual tables have rootpage 0 and come first: a virtual table drops its shadow tables.
const SELECT_DROP_STATEMENTS = `
  SELECT printf('DROP %s IF EXISTS "%w"', type, name) AS statement
  FROM sqlite_schema
  WHERE type IN ('table', 'view') AND name NOT GLOB 'sqlite_*'
  ORDER BY rootpage`;

async function dropSchema(database: SqlDatabase): Promise<void> {
  const rows = await database.executeSql<{ statement: string }>(SELECT_DROP_STATEMENTS);
  for (const { statement } of rows) {
    await database.executeSql(statement);
  }
  await database.executeSql('PRAGMA user_version = 0');
}

/**
 * Leaves the schema of a new installation, with no earlier content in free pages or the
 * write-ahead log. Call it outside a transaction, with sole use of the connection.
 */
export async function eraseDatabase(database: SqlDatabase): Promise<void> {
  // With foreign keys on, DROP TABLE first deletes and cascades row by row.
  await database.executeSql('PRAGMA foreign_keys = OFF');
  try {
    await runInTransaction(database, () => dropSchema(database));
    await database.executeSql('VACUUM');
    await database.executeSql('PRAGMA wal_checkpoint(TRUNCATE)');
  } finally {
    // This also turns foreign keys on again.
    await migrateDatabase(database);
  }
}
