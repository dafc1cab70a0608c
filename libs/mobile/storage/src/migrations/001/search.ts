export const SEARCH_STATEMENTS = [
  // rowid is cards.row_id. The columns receive folded terms, so the tokenizer only splits at spaces.
  // Queries use no phrases, so the index needs neither the text nor token positions.
  `CREATE VIRTUAL TABLE card_search USING fts5 (
    title, fields, body,
    content = '', contentless_delete = 1, detail = column,
    tokenize = 'ascii tokenchars ''+~''', prefix = '1 2 3'
  )`,
  `CREATE TABLE card_key_dates (
    card_row_id INTEGER NOT NULL REFERENCES cards (row_id) ON DELETE CASCADE,
    key_date TEXT NOT NULL,
    PRIMARY KEY (card_row_id, key_date)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER delete_card_search_entry AFTER DELETE ON cards BEGIN
    DELETE FROM card_search WHERE rowid = old.row_id;
  END`,
];
