import { classifyError } from '../diagnostics/failure';

/** Why a backup, restore, export or import stopped. Each reason has its own message. */
export type BackupFailureReason =
  | 'cancelled'
  | 'interrupted'
  | 'offline'
  | 'notSignedIn'
  | 'unreachable'
  | 'timeout'
  | 'unauthorized'
  | 'forbidden'
  | 'serverError'
  | 'notFound'
  | 'tooLarge'
  | 'incompleteUpload'
  | 'keyMissing'
  | 'attachmentUnreadable'
  | 'notAnArchive'
  | 'damaged'
  | 'newerFormat'
  | 'diskFull'
  | 'unknown';

const TRANSIENT_REASONS: readonly BackupFailureReason[] = [
  'interrupted',
  'offline',
  'unreachable',
  'timeout',
  'forbidden',
  'serverError',
  'incompleteUpload',
];

export interface BackupFailure {
  reason: BackupFailureReason;
  /** The card that is invalid, or whose attachment is unreadable. */
  cardId?: string;
}

export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(
    reason: BackupFailureReason,
    message: string,
    { cardId, cause }: { cardId?: string; cause?: unknown } = {},
  ) {
    super(message, { cause });
    this.failure = { reason, cardId };
  }
}

export function toBackupFailure(error: unknown): BackupFailure {
  if (error instanceof BackupError) {
    return error.failure;
  }
  return { reason: classifyError(error) === 'diskFull' ? 'diskFull' : 'unknown' };
}

/** Returns whether a retry can succeed without any action by the user. */
export function isTransientFailure({ reason }: BackupFailure): boolean {
  return TRANSIENT_REASONS.includes(reason);
}

/** Gives a library's error the `reason` that its context implies, unless it has one of its own. */
export function addFailureReason(error: unknown, reason: BackupFailureReason): unknown {
  return toBackupFailure(error).reason === 'unknown'
    ? new BackupError(reason, String(error), { cause: error })
    : error;
}
