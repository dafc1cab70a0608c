import type { BackupServices } from '@holdall/services';

export interface BackupConfig {
  serverUrl: string;
}

export function createBackupServices(config: BackupConfig): BackupServices {
  void config;
  return {};
}
