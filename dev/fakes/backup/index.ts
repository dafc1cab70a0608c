import type { BackupServices } from '@holdall/services';
import type { FakeContext } from '../core';
import { createFakeBackupServer, type FakeBackupServer } from './fakeBackupServer';
import { createFakeIdentityProvider } from './fakeIdentityProvider';
import { createFakeKeychain } from './fakeKeychain';
import { createFakeScreenTimeout, type FakeScreenTimeout } from './fakeScreenTimeout';
import { createFakeZipArchiver } from './fakeZipArchiver';
import { createFakeZipPicker, type FakeZipPicker } from './fakeZipPicker';
import { portableCryptography } from './portableCryptography';

export interface FakeBackupServices extends BackupServices {
  backupHttpClient: FakeBackupServer;
  screenTimeout: FakeScreenTimeout;
  zipPicker: FakeZipPicker;
}

export function createFakeBackupServices(context: FakeContext): FakeBackupServices {
  const getConnectionType = context.outcomes.declareOutcome('network', [
    'wifi',
    'other',
    'offline',
  ]);
  return {
    backupHttpClient: createFakeBackupServer(context),
    connectivity: { getConnectionType: async () => getConnectionType() },
    cryptography: portableCryptography,
    identityProvider: createFakeIdentityProvider(context),
    keychain: createFakeKeychain(context),
    screenTimeout: createFakeScreenTimeout(),
    zipArchiver: createFakeZipArchiver(context.fileSystem),
    zipPicker: createFakeZipPicker(context.fileSystem),
  };
}
