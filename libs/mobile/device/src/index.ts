import type { Services } from '@holdall/services';
import { createBackupServices, type BackupConfig } from './backup';
import { createCaptureServices } from './capture';
import { createCoreServices } from './core';
import { createPlusServices } from './plus';
import { createPrivacyServices } from './privacy';
import { createReminderServices } from './reminders';
import { createSystemServices } from './system';

export type { BackupConfig };

export function createDeviceServices(backupConfig: BackupConfig): Services {
  return {
    ...createCoreServices(),
    ...createBackupServices(backupConfig),
    ...createCaptureServices(),
    ...createPlusServices(),
    ...createPrivacyServices(),
    ...createReminderServices(),
    ...createSystemServices(),
  };
}
