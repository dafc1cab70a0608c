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
  'CREATE INDEX attachments_by_path ON attachments (local_path)',
  // A journal, so that a kill between a commit and the deletion of its files leaks none of them.
  `CREATE TABLE file_deletions (
    card_id TEXT NOT NULL,
    local_path TEXT NOT NULL,
    PRIMARY KEY (card_id, local_path)
  ) STRICT`,
  `CREATE TABLE pending_recognitions (
    attachment_id TEXT PRIMARY KEY REFERENCES attachments (id) ON DELETE CASCADE,
    attempt_count INTEGER NOT NULL
  ) STRICT`,
];
