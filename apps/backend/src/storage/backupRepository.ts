import { sql, type Selectable } from 'kysely';
import type { Database, Tables } from './database';
import type { BackupMetadata, BackupRepository } from './interfaces';

function decodeBackupRow(row: Selectable<Tables['backups']>): BackupMetadata {
  return {
    id: row.id,
    bytes: row.bytes,
    sha256: row.sha256,
    createdAt: row.created_at.toISOString(),
  };
}

export function createBackupRepository(database: Database): BackupRepository {
  const discardQuery = database.updateTable('backups').set({ state: 'discarded' }).returning('id');
  return {
    async insertBackup(ownerId, backup) {
      await database
        .insertInto('backups')
        .values({ ...backup, owner_id: ownerId, state: 'uploading' })
        .execute();
    },

    async completeBackup(backupId) {
      const row = await database
        .updateTable('backups')
        .set({ state: 'complete', created_at: sql`now()` })
        .where('id', '=', backupId)
        .where('state', '=', 'uploading')
        .returningAll()
        .executeTakeFirst();
      return row && decodeBackupRow(row);
    },

    async listBackups(ownerId) {
      const rows = await database
        .selectFrom('backups')
        .selectAll()
        .where('owner_id', '=', ownerId)
        .where('state', '=', 'complete')
        .orderBy('created_at', 'desc')
        .orderBy('id')
        .execute();
      return rows.map(decodeBackupRow);
    },

    async discardBackups(backupIds) {
      if (backupIds.length > 0) {
        await discardQuery.where('id', 'in', backupIds).execute();
      }
    },

    async discardOwnerBackups(ownerId) {
      const rows = await discardQuery.where('owner_id', '=', ownerId).execute();
      return rows.map((row) => row.id);
    },

    async discardStaleUploads(cutoff) {
      const rows = await discardQuery
        .where('state', '<>', 'complete')
        .where((where) => where('state', '=', 'discarded').or('created_at', '<', cutoff))
        .execute();
      return rows.map((row) => row.id);
    },

    async deleteBackup(backupId) {
      await database.deleteFrom('backups').where('id', '=', backupId).execute();
    },
  };
}
