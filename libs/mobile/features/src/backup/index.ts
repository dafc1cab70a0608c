export type { BackupResult } from './backupResult';
export {
  selectBackupFailure,
  selectBackupPercent,
  selectBackupQuestion,
  selectBackupSetup,
  type BackupQuestion,
} from './cloud/backupSlice';
export * from './cloud/backupSetup';
export { backUpNow, cancelBackup, recordSetupFailure } from './cloud/runBackup';
export type { DownloadOptions } from './cloud/downloadBackup';
export * from './cloud/restoreBackup';
export { signOut } from './cloud/session';
export * from './exportVault';
export * from './importExport';
