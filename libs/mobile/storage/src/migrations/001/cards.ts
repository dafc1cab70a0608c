export const CARD_STATEMENTS = [
  // row_id is explicit because VACUUM can renumber an implicit rowid, which the search index uses.
  `CREATE TABLE cards (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    category_id TEXT NOT NULL,
    template_id TEXT,
    pack_item_id TEXT,
    is_indexed INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    fields_json TEXT NOT NULL
  ) STRICT`,
  // Long text has its own table, so that launch reads none of its pages.
  `CREATE TABLE card_texts (
    card_id TEXT PRIMARY KEY REFERENCES cards (id) ON DELETE CASCADE,
    notes TEXT NOT NULL,
    scanned_text TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE custom_categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    icon TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE drafts (
    card_id TEXT PRIMARY KEY,
    draft_json TEXT NOT NULL
  ) STRICT`,
];
