import type { BackupServices } from '@holdall/services';
import { Platform } from 'react-native';
import NativeScreenTimeout from '../specs/NativeScreenTimeout';
import { appleIdentityProvider } from './appleIdentityProvider';
import { createDeviceConnectivity } from './deviceConnectivity';
import { deviceCryptography } from './deviceCryptography';
import { createDeviceHttpClient } from './deviceHttpClient';
import { deviceKeychain } from './deviceKeychain';
import { deviceZipArchiver } from './deviceZipArchiver';
import { deviceZipPicker } from './deviceZipPicker';
import { createGoogleIdentityProvider } from './googleIdentityProvider';

export interface BackupConfig {
  serverUrl: string;
  /** Without it, sign-in fails on Android. */
  googleWebClientId?: string;
}

export function createBackupServices({
  serverUrl,
  googleWebClientId = '',
}: BackupConfig): BackupServices {
  return {
    backupHttpClient: createDeviceHttpClient(serverUrl),
    connectivity: createDeviceConnectivity(),
    cryptography: deviceCryptography,
    identityProvider:
      Platform.OS === 'android'
        ? createGoogleIdentityProvider(googleWebClientId)
        : appleIdentityProvider,
    keychain: deviceKeychain,
    screenTimeout: NativeScreenTimeout,
    zipArchiver: deviceZipArchiver,
    zipPicker: deviceZipPicker,
  };
}
