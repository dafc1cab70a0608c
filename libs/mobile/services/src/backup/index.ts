import type { Cryptography, ZipEntry } from '@holdall/domain';
import type { HttpClient } from './httpClient';

export * from './httpClient';

export interface ZipArchiver {
  /** Puts the contents of `sourceDirectory` at the root of a new ZIP. `zipPath` must not exist. */
  createZip(sourceDirectory: string, zipPath: string): Promise<void>;
  listEntries(zipPath: string): Promise<ZipEntry[]>;
  extractZip(zipPath: string, targetDirectory: string): Promise<void>;
}

export interface ZipPicker {
  /** Opens the system's file picker, and copies the chosen file to `targetPath`. */
  pickZip(targetPath: string): Promise<'picked' | 'cancelled'>;
}

/** `other` is any connection but unmetered Wi-Fi, or one whose state is not known yet. */
type ConnectionType = 'wifi' | 'other' | 'offline';

export interface Connectivity {
  getConnectionType(): Promise<ConnectionType>;
}

export interface ScreenTimeout {
  /** While the timeout is disabled, the screen stays on as long as the app is in the foreground. */
  setTimeoutDisabled(isDisabled: boolean): void;
}

export type SecretName = 'sessionToken' | 'recoveryKey';

export interface Keychain {
  /** Resolves undefined only when the item is missing or permanently unreadable. A locked keychain rejects. */
  getSecret(name: SecretName): Promise<string | undefined>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}

export interface IdentityProvider {
  name: 'apple' | 'google';
  /**
   * Shows the platform's sign-in, and resolves undefined when the user cancels. The token's
   * `nonce` claim is the lower-case SHA-256 hex of `nonce`.
   */
  requestIdToken(nonce: string): Promise<string | undefined>;
}

export interface BackupServices {
  backupHttpClient: HttpClient;
  connectivity: Connectivity;
  cryptography: Cryptography;
  identityProvider: IdentityProvider;
  keychain: Keychain;
  screenTimeout: ScreenTimeout;
  zipArchiver: ZipArchiver;
  zipPicker: ZipPicker;
}
