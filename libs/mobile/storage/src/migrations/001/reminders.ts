export const REMINDER_STATEMENTS = [
  `CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    card_id TEXT NOT NULL REFERENCES cards (id) ON DELETE CASCADE,
    field_key TEXT,
    fire_at TEXT NOT NULL,
    lead_days INTEGER NOT NULL,
    repeat TEXT NOT NULL,
    state TEXT NOT NULL,
    notification_id TEXT,
    repeat_interval INTEGER,
    anchor_date TEXT,
    due_date TEXT,
    fire_date TEXT,
    is_late INTEGER
  ) STRICT`,
  'CREATE INDEX reminders_by_card ON reminders (card_id)',
];
