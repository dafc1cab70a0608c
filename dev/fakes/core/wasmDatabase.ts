import type { SqlDatabase, SqlValue } from '@holdall/services';
import type { Database } from '@sqlite.org/sqlite-wasm';
import type { FakeOutcomes } from '../fakeOutcomes';

/** "INSERT INTO cards ..." */
const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)\b/i;

/** Runs the app's real SQL on sqlite-wasm. */
export function createWasmDatabase(connection: Database, outcomes: FakeOutcomes): SqlDatabase {
  const getOutcome = outcomes.declareOutcome('database', ['working', 'full', 'unreadable']);
  return {
    async executeSql<Row>(sql: string, parameters: SqlValue[] = []) {
      if (getOutcome() === 'unreadable') {
        throw new Error('SQLITE_NOTADB: file is not a database');
      }
      if (getOutcome() === 'full' && WRITE_STATEMENT.test(sql)) {
        throw new Error('SQLITE_FULL: database or disk is full');
      }
      return connection.selectObjects(sql, parameters.length > 0 ? parameters : undefined) as Row[];
    },
  };
}
