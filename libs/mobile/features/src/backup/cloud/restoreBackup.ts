import type { CloudBackup } from '@holdall/domain';
import { reportFailure } from '../../app/actions';
import type { AppThunk } from '../../store/types';
import { extractArchive } from '../archive/extractArchive';
import { replaceVaultWithArchive } from '../archive/installArchive';
import { readVaultFingerprint } from '../archive/readVault';
import { runInStagingDirectory } from '../archive/stagingDirectory';
import {
  catchBackupFailure,
  createCancellationError,
  throwIfAborted,
  type BackupResult,
} from '../backupResult';
import { fetchBackupList } from './backupApi';
import { completeBackupSetup } from './backupSetup';
import { updateBackupSetup } from './backupSlice';
import { downloadBackup, type DownloadOptions } from './downloadBackup';
import { cancelBackup } from './runBackup';
import { callWithSession, callWithSignIn, findSessionToken } from './session';

export interface BackupSummary {
  createdAt: string;
  cardCount: number;
  attachmentCount: number;
}

export interface RestoreOptions extends DownloadOptions {
  /** An earlier backup may use a replaced key, which must not overwrite the current one. */
  isLatest: boolean;
  /** Called once the backup has been validated. The vault is replaced if it resolves true. */
  confirmRestore: (summary: BackupSummary) => Promise<boolean | undefined>;
}

/** Signs in if necessary. The latest backup comes first. */
export function listCloudBackups(): AppThunk<BackupResult<CloudBackup[]>> {
  return catchBackupFailure('signIn', callWithSignIn(fetchBackupList));
}

/** Shows no prompt. After a failure, listCloudBackups signs in or returns the cause. */
export function listBackupsIfSignedIn(): AppThunk<CloudBackup[] | undefined> {
  return async (dispatch) => {
    const result = await dispatch(
      catchBackupFailure('signIn', async () => {
        const isSignedIn = (await dispatch(findSessionToken())) !== undefined;
        return isSignedIn ? dispatch(callWithSession(fetchBackupList)) : undefined;
      }),
    );
    return result.ok ? result.value : undefined;
  };
}

/** Makes later backups continue from the restored one. */
function adoptBackup(
  backup: CloudBackup,
  {
    recoveryKey,
    cardCount,
    isLatest,
  }: { recoveryKey: string; cardCount: number; isLatest: boolean },
): AppThunk {
  return async (dispatch, _getState, { keychain }) => {
    const currentKey = isLatest ? undefined : await keychain.getSecret('recoveryKey');
    await dispatch(completeBackupSetup(currentKey ?? recoveryKey, backup));
    const fingerprint = await dispatch(readVaultFingerprint());
    dispatch(
      updateBackupSetup({ lastBackup: { createdAt: backup.createdAt, cardCount, fingerprint } }),
    );
  };
}

/** Replaces the vault with `backup`. It needs no Plus, and a failure leaves the vault unchanged. */
export function restoreBackup(
  backup: CloudBackup,
  options: RestoreOptions,
): AppThunk<BackupResult<BackupSummary>> {
  return (dispatch, _getState, dependencies) => {
    async function downloadAndReplace(directory: string): Promise<BackupSummary> {
      await dispatch(cancelBackup());
      const zipPath = `${directory}/backup.zip`;
      const recoveryKey = await dispatch(downloadBackup(backup, zipPath, options));
      const archive = await extractArchive(dependencies, zipPath, `${directory}/extracted`);
      const cardCount = archive.cards.length;
      const summary = {
        createdAt: backup.createdAt,
        cardCount,
        attachmentCount: archive.attachments.length,
      };
      throwIfAborted(options.signal);
      if (!(await options.confirmRestore(summary))) {
        throw createCancellationError();
      }
      await dispatch(replaceVaultWithArchive(archive));
      await dispatch(
        adoptBackup(backup, { recoveryKey, cardCount, isLatest: options.isLatest }),
      ).catch((error) => dispatch(reportFailure('restoreBackup', error)));
      return summary;
    }

    return dispatch(catchBackupFailure('restoreBackup', runInStagingDirectory(downloadAndReplace)));
  };
}
