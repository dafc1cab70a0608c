export const PACK_STATEMENTS = [
  `CREATE TABLE pack_choices (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    choices_json TEXT NOT NULL
  ) STRICT`,
];
