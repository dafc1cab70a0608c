import { BackupError, type CloudBackup } from '@holdall/domain';
import type { AppThunk } from '../../store/types';
import { hashFile, tryDecryptFile } from '../archive/fileEncryption';
import { createCancellationError, throwIfAborted } from '../backupResult';
import { createSubtaskOptions, type TaskOptions } from '../taskProgress';
import { downloadBackupFile } from './backupApi';
import { runWithoutScreenTimeout } from './screenTimeout';
import { callWithSignIn } from './session';

export interface DownloadOptions extends TaskOptions {
  /**
   * Called while no key opens the backup. `rejectedKey` is the previous answer. Resolves with a
   * key from parseRecoveryKey, or with undefined to cancel.
   */
  requestRecoveryKey: (request: { rejectedKey?: string }) => Promise<string | undefined>;
}

/** Downloads `backup`, decrypts it to `zipPath`, and resolves with the key that opened it. */
export function downloadBackup(
  backup: CloudBackup,
  zipPath: string,
  options: DownloadOptions,
): AppThunk<string> {
  return async (dispatch, _getState, dependencies) => {
    const encryptedPath = `${zipPath}.age`;

    function tryRecoveryKey(recoveryKey: string): Promise<boolean> {
      return tryDecryptFile(dependencies, {
        inputPath: encryptedPath,
        outputPath: zipPath,
        recoveryKey,
        ...createSubtaskOptions(options, 0.8, 1),
      });
    }

    async function requestMatchingKey(rejectedKey?: string): Promise<string> {
      throwIfAborted(options.signal);
      const typedKey = await options.requestRecoveryKey({ rejectedKey });
      if (typedKey === undefined) {
        throw createCancellationError();
      }
      return (await tryRecoveryKey(typedKey)) ? typedKey : requestMatchingKey(typedKey);
    }

    await dispatch(
      runWithoutScreenTimeout(
        callWithSignIn(
          (context) => downloadBackupFile(context, backup, encryptedPath),
          createSubtaskOptions(options, 0, 0.8),
        ),
      ),
    );
    // Without this check, damage to the header would look like a wrong key.
    const sha256 = await hashFile(dependencies, encryptedPath);
    if (sha256 !== backup.sha256) {
      throw new BackupError(
        'damaged',
        `The download has SHA-256 ${sha256}; expected ${backup.sha256}`,
      );
    }
    const storedKey = await dependencies.keychain.getSecret('recoveryKey');
    const recoveryKey =
      storedKey && (await tryRecoveryKey(storedKey)) ? storedKey : await requestMatchingKey();
    await dependencies.fileSystem.deletePath(encryptedPath);
    return recoveryKey;
  };
}
