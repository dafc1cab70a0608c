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
  // A restore commits its settings here with its cards, because the key-value store cannot join
  // the transaction. The row is deleted once they are applied.
  `CREATE TABLE restored_settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    settings_json TEXT NOT NULL
  ) STRICT`,
];
