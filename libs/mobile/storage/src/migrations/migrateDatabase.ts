import type { SqlDatabase } from '@holdall/services';
import { runInTransaction } from '../transaction';
import { ATTACHMENT_STATEMENTS } from './001/attachments';
import { BACKUP_STATEMENTS } from './001/backups';
import { CARD_STATEMENTS } from './001/cards';
import { PACK_STATEMENTS } from './001/packs';
import { REMINDER_STATEMENTS } from './001/reminders';
import { SEARCH_STATEMENTS } from './001/search';

/** The statements at index N upgrade `user_version` N to N + 1. Never edit a released entry. */
const MIGRATIONS: readonly string[][] = [
  [
    ...CARD_STATEMENTS,
    ...SEARCH_STATEMENTS,
    ...REMINDER_STATEMENTS,
    ...ATTACHMENT_STATEMENTS,
    ...PACK_STATEMENTS,
    ...BACKUP_STATEMENTS,
  ],
];

const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // With NORMAL, a power loss can roll back a save that the user has seen confirmed.
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
  // Android 12 and earlier give SQLite no temporary directory, so a statement journal over 64 KiB
  // would fail with SQLITE_IOERR_GETTEMPPATH.
  'PRAGMA temp_store = MEMORY',
];

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`Unsupported user_version ${schemaVersion}; maximum is ${MIGRATIONS.length}`);
  }
}

/** Configures the connection and applies pending migrations. A newer database is left unchanged. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.executeSql<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(schemaVersion);
  }
  for (const pragma of CONNECTION_PRAGMAS) {
    await database.executeSql(pragma);
  }
  if (schemaVersion === MIGRATIONS.length) {
    return;
  }
  await runInTransaction(database, async () => {
    for (const statement of MIGRATIONS.slice(schemaVersion).flat()) {
      await database.executeSql(statement);
    }
    await database.executeSql(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
