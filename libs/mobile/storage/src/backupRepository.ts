import {
  settingsSchema,
  type BackupFailureReason,
  type BackupRecord,
  type Settings,
} from '@holdall/domain';
import type { SqlDatabase } from '@holdall/services';

const MAX_RECORD_COUNT = 20;

export interface BackupRepository {
  /** Latest first. */
  listBackupRecords(): Promise<BackupRecord[]>;
  /** Keeps only the latest records. */
  upsertBackupRecord(record: BackupRecord): Promise<void>;
  deleteBackupRecord(recordId: string): Promise<void>;
  deleteAllBackupRecords(): Promise<void>;
  findRestoredSettings(): Promise<Settings | undefined>;
  setRestoredSettings(settings: Settings): Promise<void>;
  clearRestoredSettings(): Promise<void>;
}

interface BackupRecordRow {
  id: string;
  trigger_name: BackupRecord['trigger'];
  started_at: string;
  finished_at: string | null;
  bytes: number;
  state: BackupRecord['state'];
  error: BackupFailureReason | null;
  error_card_id: string | null;
}

function decodeRecordRow(row: BackupRecordRow): BackupRecord {
  return {
    id: row.id,
    trigger: row.trigger_name,
    startedAt: row.started_at,
    finishedAt: row.finished_at ?? undefined,
    bytes: row.bytes,
    state: row.state,
    error: row.error ?? undefined,
    errorCardId: row.error_card_id ?? undefined,
  };
}

export function createBackupRepository(database: SqlDatabase): BackupRepository {
  return {
    async listBackupRecords() {
      const rows = await database.executeSql<BackupRecordRow>(
        'SELECT * FROM backup_records ORDER BY sequence_number DESC',
      );
      return rows.map(decodeRecordRow);
    },

    async upsertBackupRecord(record) {
      await database.executeSql(
        `INSERT OR REPLACE INTO backup_records (id, trigger_name, started_at, finished_at, bytes,
          state, error, error_card_id)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          record.id,
          record.trigger,
          record.startedAt,
          record.finishedAt ?? null,
          record.bytes,
          record.state,
          record.error ?? null,
          record.errorCardId ?? null,
        ],
      );
      await database.executeSql(
        `DELETE FROM backup_records WHERE id NOT IN
          (SELECT id FROM backup_records ORDER BY sequence_number DESC LIMIT ?)`,
        [MAX_RECORD_COUNT],
      );
    },

    async deleteBackupRecord(recordId) {
      await database.executeSql('DELETE FROM backup_records WHERE id = ?', [recordId]);
    },

    async deleteAllBackupRecords() {
      await database.executeSql('DELETE FROM backup_records');
    },

    async findRestoredSettings() {
      const [row] = await database.executeSql<{ settings_json: string }>(
        'SELECT settings_json FROM restored_settings',
      );
      return row && settingsSchema.parse(JSON.parse(row.settings_json));
    },

    async setRestoredSettings(settings) {
      await database.executeSql(
        'INSERT OR REPLACE INTO restored_settings (id, settings_json) VALUES (1, ?)',
        [JSON.stringify(settings)],
      );
    },

    async clearRestoredSettings() {
      await database.executeSql('DELETE FROM restored_settings');
    },
  };
}
