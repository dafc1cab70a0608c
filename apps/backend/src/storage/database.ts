import { Kysely, Migrator, PostgresDialect, sql, type Generated, type Migration } from 'kysely';
import pg from 'pg';
import type { BackupState } from './interfaces';

export interface Tables {
  sessions: { token_hash: string; owner_id: string };
  backups: {
    id: string;
    owner_id: string;
    state: BackupState;
    bytes: number;
    sha256: string;
    created_at: Generated<Date>;
  };
}

export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;

/** Applied in key order. Never edit a released entry. */
const MIGRATIONS: Record<string, Migration> = {
  '001-sessions-and-backups': {
    async up(database) {
      await sql`
        CREATE TABLE sessions (token_hash text PRIMARY KEY, owner_id text NOT NULL);
        CREATE INDEX sessions_by_owner ON sessions (owner_id);
        CREATE TABLE backups (
          id uuid PRIMARY KEY,
          owner_id text NOT NULL,
          state text NOT NULL CHECK (state IN ('uploading', 'complete', 'discarded')),
          bytes integer NOT NULL,
          sha256 text NOT NULL,
          created_at timestamptz NOT NULL DEFAULT now()
        );
        CREATE INDEX backups_by_owner ON backups (owner_id, created_at);
        CREATE INDEX incomplete_backups ON backups (created_at) WHERE state <> 'complete';
      `.execute(database);
    },
  },
};

export function connectDatabase(
  databaseUrl: string,
  onIdleError: (error: Error) => void,
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without a listener, a dropped idle connection terminates the process.
  pool.on('error', onIdleError);
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** Migrator holds a lock, so instances can start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { rows } = await sql<{ name: string }>`SELECT current_schema() AS name`.execute(database);
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
    // By default, Migrator accepts a migration table from any schema of the database.
    migrationTableSchema: rows[0]?.name,
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`SELECT 1`.execute(database);
}
