import type { SqlDatabase, SqlValue } from '@holdall/services';
import { open, type DB } from '@op-engineering/op-sqlite';

export function createSqliteDatabase(): SqlDatabase {
  let connection: DB | undefined;
  return {
    async executeSql<Row>(sql: string, parameters?: SqlValue[]) {
      connection ??= open({ name: 'vault.sqlite' });
      const { rows } = await connection.execute(sql, parameters);
      return rows as Row[];
    },
  };
}
