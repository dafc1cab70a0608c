import { z } from 'zod';
import type { BackupFailureReason } from './backupError';

/** The server refuses a larger upload. */
export const MAX_BACKUP_BYTES = 2_000_000_000;

/** A retry keeps the trigger of the attempt that failed. */
export type BackupTrigger = 'manual' | 'automatic';

/** One attempt to back up. */
export interface BackupRecord {
  id: string;
  trigger: BackupTrigger;
  startedAt: string;
  finishedAt?: string;
  bytes: number;
  state: 'running' | 'ok' | 'failed';
  error?: BackupFailureReason;
  /** The card that caused `error`. */
  errorCardId?: string;
}

/** What the server knows about a stored backup. */
export const cloudBackupSchema = z.object({
  id: z.string().min(1),
  bytes: z.int().nonnegative(),
  sha256: z.string(),
  createdAt: z.iso.datetime(),
});

export type CloudBackup = z.infer<typeof cloudBackupSchema>;
