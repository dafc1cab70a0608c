import { generateRecoveryKey, type CloudBackup } from '@holdall/domain';
import { authenticateOwner } from '../../privacy';
import type { AppThunk, SyncThunk } from '../../store/types';
import { runInStagingDirectory } from '../archive/stagingDirectory';
import { catchBackupFailure, type BackupResult } from '../backupResult';
import { deleteAllBackups } from './backupApi';
import { clearBackupSetup, setBackupStatus, updateBackupSetup } from './backupSlice';
import { downloadBackup, type DownloadOptions } from './downloadBackup';
import { cancelBackup } from './runBackup';
import { callWithSignIn, signOut } from './session';

type RevealKeyResult =
  { status: 'revealed'; recoveryKey: string } | { status: 'missing' | 'denied' };

/** Nothing stores or uses the key until completeBackupSetup receives it. */
export function createRecoveryKey(): SyncThunk<string> {
  return (_dispatch, _getState, { cryptography }) => generateRecoveryKey(cryptography);
}

/** Reads the stored key, and returns it after device authentication. */
export function revealRecoveryKey(): AppThunk<RevealKeyResult> {
  return async (dispatch, _getState, { keychain }) => {
    const recoveryKey = await keychain.getSecret('recoveryKey');
    if (recoveryKey === undefined) {
      return { status: 'missing' };
    }
    const isOwner = await dispatch(authenticateOwner('Show your recovery key'));
    return isOwner ? { status: 'revealed', recoveryKey } : { status: 'denied' };
  };
}

/** Finds the key that opens `backup`, so that this installation's backups share it. */
export function findBackupKey(
  backup: CloudBackup,
  options: DownloadOptions,
): AppThunk<BackupResult<string>> {
  return catchBackupFailure('backUp', (dispatch) =>
    dispatch(
      runInStagingDirectory((directory) =>
        dispatch(downloadBackup(backup, `${directory}/backup.zip`, options)),
      ),
    ),
  );
}

/** `knownBackup` is the backup that the next upload may supersede without asking. */
export function completeBackupSetup(recoveryKey: string, knownBackup?: CloudBackup): AppThunk {
  return async (dispatch, _getState, { keychain }) => {
    // A write is a delete and an add, so an unchanged key is not put at risk.
    if ((await keychain.getSecret('recoveryKey')) !== recoveryKey) {
      await keychain.setSecret('recoveryKey', recoveryKey);
    }
    dispatch(updateBackupSetup({ isSetUp: true, knownBackupId: knownBackup?.id }));
    dispatch(setBackupStatus({}));
  };
}

export function setAutomaticBackup(isAutomatic: boolean): SyncThunk {
  return updateBackupSetup({ isAutomatic });
}

/** Keeps the recovery key: a cloud backup may still need it, and iCloud would sync its deletion. */
export function turnOffBackup(): AppThunk {
  return async (dispatch, _getState, { backupRepository }) => {
    await dispatch(cancelBackup());
    dispatch(clearBackupSetup());
    await Promise.all([backupRepository.deleteAllBackupRecords(), dispatch(signOut())]);
  };
}

/** Deletes every backup on the server, and turns backup off. It needs no Plus. */
export function deleteCloudBackups(): AppThunk<BackupResult<void>> {
  return catchBackupFailure('deleteBackup', async (dispatch, _getState, { keychain }) => {
    await dispatch(cancelBackup());
    await dispatch(callWithSignIn(deleteAllBackups));
    // The server has revoked the session already.
    await keychain.deleteSecret('sessionToken');
    await dispatch(turnOffBackup());
  });
}
