import type { BackupServices } from '@holdall/services';
import type { FakeContext } from '../core';

export type FakeBackupServices = BackupServices;

export function createFakeBackupServices(context: FakeContext): FakeBackupServices {
  void context;
  return {};
}
