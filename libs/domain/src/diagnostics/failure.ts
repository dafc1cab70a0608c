/** The operations whose failure the diagnostic log can name. */
export const OPERATION_NAMES = [
  'authenticate',
  'backUp',
  'buyPlus',
  'capturePhoto',
  'copyValue',
  'deleteAllData',
  'deleteBackup',
  'deleteCard',
  'deleteFiles',
  'exportVault',
  'handleLaunchAction',
  'importExport',
  'importFile',
  'loadCard',
  'loadPrice',
  'loadVault',
  'openAttachment',
  'openSystemSettings',
  'purgeCards',
  'readPersistedValue',
  'recognizeSpeech',
  'recognizeText',
  'renderScreen',
  'renderThumbnail',
  'restoreBackup',
  'restoreCard',
  'restorePurchase',
  'runListener',
  'saveCard',
  'saveCategory',
  'saveDraft',
  'savePackChoices',
  'saveReminder',
  'scheduleNotifications',
  'searchCards',
  'shareContent',
  'signIn',
  'updateSystemSearch',
  'updateWidget',
] as const;

export const ERROR_CODES = [
  'diskFull',
  'databaseCorrupt',
  'fileNotFound',
  'typeError',
  'unknown',
] as const;

export type OperationName = (typeof OPERATION_NAMES)[number];
type ErrorCode = (typeof ERROR_CODES)[number];

/** SQLite: "database or disk is full"; Android: "ENOSPC"; iOS: "there isn’t enough space". */
const DISK_FULL_MESSAGE = /disk is full|ENOSPC|no space left|enough space|out of space/i;
/** SQLite: "database disk image is malformed", "file is not a database". */
const DATABASE_CORRUPT_MESSAGE = /disk image is malformed|not a database/i;
/** "ENOENT: no such file or directory" */
const FILE_NOT_FOUND_MESSAGE = /ENOENT|no such file/i;

/** Reduces `error` to a fixed code, because its message can contain card content. */
export function classifyError(error: unknown): ErrorCode {
  const message = error instanceof Error ? error.message : String(error);
  if (DISK_FULL_MESSAGE.test(message)) {
    return 'diskFull';
  }
  if (DATABASE_CORRUPT_MESSAGE.test(message)) {
    return 'databaseCorrupt';
  }
  if (FILE_NOT_FOUND_MESSAGE.test(message)) {
    return 'fileNotFound';
  }
  return error instanceof TypeError ? 'typeError' : 'unknown';
}
