import type { Readable } from 'node:stream';

export interface BackupMetadata {
  id: string;
  bytes: number;
  sha256: string;
  createdAt: string;
}

export interface SessionRepository {
  insertSession(tokenHash: string, ownerId: string): Promise<void>;
  findOwnerId(tokenHash: string): Promise<string | undefined>;
  deleteSession(tokenHash: string): Promise<void>;
  deleteOwnerSessions(ownerId: string): Promise<void>;
}

/** A row exists before its object is written and until that is deleted, so no object is orphaned. */
export type BackupState = 'uploading' | 'complete' | 'discarded';

export interface BackupRepository {
  /** Inserts a row in the state `uploading`. */
  insertBackup(ownerId: string, backup: Omit<BackupMetadata, 'createdAt'>): Promise<void>;
  /** Resolves with undefined when the backup was discarded during its upload. */
  completeBackup(backupId: string): Promise<BackupMetadata | undefined>;
  /** Returns the complete backups, latest first. */
  listBackups(ownerId: string): Promise<BackupMetadata[]>;
  discardBackups(backupIds: string[]): Promise<void>;
  /** Includes running uploads. Returns the ids. */
  discardOwnerBackups(ownerId: string): Promise<string[]>;
  /** Discards uploads that began before `cutoff`. Returns the ids of all discarded backups. */
  discardStaleUploads(cutoff: Date): Promise<string[]>;
  deleteBackup(backupId: string): Promise<void>;
}

export interface MediaStorage {
  writeObject(key: string, body: Readable, byteCount: number): Promise<void>;
  readObject(key: string): Promise<Readable>;
  /** Accepts a missing key. */
  deleteObject(key: string): Promise<void>;
}

export interface ArchiveStorage {
  backupRepository: BackupRepository;
  mediaStorage: MediaStorage;
}
