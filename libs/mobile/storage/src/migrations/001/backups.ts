export const BACKUP_STATEMENTS = [
  `CREATE TABLE backup_records (
    sequence_number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    trigger_name TEXT NOT NULL,
    started_at TEXT NOT NULL,
    finished_at TEXT,
    bytes INTEGER NOT NULL,
    state TEXT NOT NULL,
    error TEXT,
    error_card_id TEXT
  ) STRICT`,
  // A restore or import changes files and settings too, which a transaction cannot cover. Each
  // entry records work that remains, so that the next launch completes it after a crash.
  `CREATE TABLE restore_journal (
    id TEXT PRIMARY KEY,
    entry_json TEXT NOT NULL
  ) STRICT`,
];
