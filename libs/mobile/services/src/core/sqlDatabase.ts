export type SqlValue = string | number | null;

/** One SQLite connection. It opens on first use, so a failure to open rejects that call. */
export interface SqlDatabase {
  /** Runs one statement with `?` placeholders. The caller asserts the `Row` type. */
  executeSql<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}
