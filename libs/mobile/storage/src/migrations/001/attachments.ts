export const ATTACHMENT_STATEMENTS = [
  `CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    card_id TEXT NOT NULL REFERENCES cards (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    local_path TEXT NOT NULL,
    mime TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    page_order INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    display_name TEXT,
    recognized_text TEXT
  ) STRICT`,
  'CREATE INDEX attachments_by_card ON attachments (card_id, page_order)',
];
