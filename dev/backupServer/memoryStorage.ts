import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type {
  BackupMetadata,
  BackupRepository,
  BackupState,
  MediaStorage,
  SessionRepository,
} from '../../apps/backend/src/storage/interfaces';

interface BackupRow {
  ownerId: string;
  state: BackupState;
  metadata: BackupMetadata;
}

export function createMemorySessionRepository(): SessionRepository {
  let sessions: { tokenHash: string; ownerId: string }[] = [];
  return {
    async insertSession(tokenHash, ownerId) {
      sessions.push({ tokenHash, ownerId });
    },
    findOwnerId: async (tokenHash) =>
      sessions.find((session) => session.tokenHash === tokenHash)?.ownerId,
    async deleteSession(tokenHash) {
      sessions = sessions.filter((session) => session.tokenHash !== tokenHash);
    },
    async deleteOwnerSessions(ownerId) {
      sessions = sessions.filter((session) => session.ownerId !== ownerId);
    },
  };
}

export function createMemoryBackupRepository(): BackupRepository {
  /** Latest first. */
  let rows: BackupRow[] = [];

  async function discardRows(isDiscarded: (row: BackupRow) => boolean): Promise<string[]> {
    const discardedRows = rows.filter(isDiscarded);
    for (const row of discardedRows) {
      row.state = 'discarded';
    }
    return discardedRows.map((row) => row.metadata.id);
  }

  return {
    async insertBackup(ownerId, backup) {
      rows.unshift({
        ownerId,
        state: 'uploading',
        metadata: { ...backup, createdAt: new Date().toISOString() },
      });
    },
    async completeBackup(backupId) {
      const row = rows.find(
        ({ metadata, state }) => metadata.id === backupId && state === 'uploading',
      );
      if (row) {
        row.state = 'complete';
      }
      return row?.metadata;
    },
    listBackups: async (ownerId) =>
      rows
        .filter((row) => row.ownerId === ownerId && row.state === 'complete')
        .map((row) => row.metadata),
    async discardBackups(backupIds) {
      await discardRows((row) => backupIds.includes(row.metadata.id));
    },
    discardOwnerBackups: (ownerId) => discardRows((row) => row.ownerId === ownerId),
    discardStaleUploads: (cutoff) =>
      discardRows(
        ({ state, metadata }) =>
          state === 'discarded' || (state === 'uploading' && new Date(metadata.createdAt) < cutoff),
      ),
    async deleteBackup(backupId) {
      rows = rows.filter((row) => row.metadata.id !== backupId);
    },
  };
}

export function createMemoryMediaStorage(): MediaStorage {
  const objects = new Map<string, Buffer>();
  return {
    async writeObject(key, body) {
      objects.set(key, await buffer(body));
    },
    async readObject(key) {
      const bytes = objects.get(key);
      if (!bytes) {
        throw new Error(`No object with key "${key}"`);
      }
      return Readable.from(bytes);
    },
    async deleteObject(key) {
      objects.delete(key);
    },
  };
}
