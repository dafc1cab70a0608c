import {
  BackupError,
  hasLostMostCards,
  MAX_BACKUP_BYTES,
  toBackupFailure,
  type CloudBackup,
  type VaultContent,
} from '@holdall/domain';
import type { AppThunk } from '../../store/types';
import { encryptFile, type EncryptedFile } from '../archive/fileEncryption';
import { readVaultContent, readVaultFingerprint } from '../archive/readVault';
import { runInStagingDirectory } from '../archive/stagingDirectory';
import { writeArchive } from '../archive/writeArchive';
import { createSubtaskOptions, type TaskOptions } from '../taskProgress';
import { fetchLatestBackup, uploadBackupFile } from './backupApi';
import {
  selectBackupSetup,
  updateBackupSetup,
  type BackupQuestion,
  type BackupSetup,
} from './backupSlice';
import { assertOnline, callWithSession, callWithSignIn } from './session';

export interface UploadOptions {
  /** The user has just asked for this backup, so it may lead to sign-in or set-up. */
  isInteractive: boolean;
  /** The user has agreed to back up a vault that has lost most of its cards. */
  isCardLossConfirmed?: boolean;
}

export type UploadOutcome =
  | { status: 'uploaded'; bytes: number }
  | { status: 'setupRequired' }
  | { status: 'confirmationRequired'; question: BackupQuestion };

function assertWithinSizeLimit(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'tooLarge',
      `The backup has ${byteCount} bytes; maximum is ${MAX_BACKUP_BYTES}`,
    );
  }
}

function isFromOtherInstallation(backup: CloudBackup, setup: BackupSetup): boolean {
  return backup.id !== setup.knownBackupId && backup.sha256 !== setup.lastUploadSha256;
}

function uploadAndVerify(file: EncryptedFile, task: TaskOptions): AppThunk {
  return async (dispatch) => {
    assertWithinSizeLimit(file.bytes);
    dispatch(updateBackupSetup({ lastUploadSha256: file.sha256 }));
    const stored = await dispatch(
      callWithSession((context) => uploadBackupFile(context, file), task),
    );
    dispatch(updateBackupSetup({ knownBackupId: stored.id }));
    if (stored.bytes !== file.bytes || stored.sha256 !== file.sha256) {
      throw new BackupError(
        'incompleteUpload',
        `The server stored ${stored.bytes} bytes (${stored.sha256}); expected ${file.bytes} (${file.sha256})`,
      );
    }
  };
}

/** Resolves with the size of the uploaded file. */
function encryptAndUpload(
  vault: VaultContent,
  recoveryKey: string,
  task: TaskOptions,
): AppThunk<number> {
  return (dispatch, _getState, dependencies) =>
    dispatch(
      runInStagingDirectory(async (directory) => {
        const zipPath = `${directory}/backup.zip`;
        await dispatch(
          writeArchive(vault, { zipPath, isStrict: true, ...createSubtaskOptions(task, 0, 0.1) }),
        );
        const file = await encryptFile(dependencies, {
          inputPath: zipPath,
          outputPath: `${directory}/backup.age`,
          recoveryKey,
          ...createSubtaskOptions(task, 0.1, 0.2),
        });
        // The upload can take minutes, so the plain text does not wait for it.
        await dependencies.fileSystem.deletePath(zipPath);
        await dispatch(uploadAndVerify(file, createSubtaskOptions(task, 0.2, 1)));
        return file.bytes;
      }),
    );
}

function uploadSnapshot(
  recoveryKey: string,
  options: UploadOptions,
  task: TaskOptions,
): AppThunk<UploadOutcome> {
  return async (dispatch, getState, { clock }) => {
    // Read first, so that an edit between the two reads counts as a change.
    const fingerprint = await dispatch(readVaultFingerprint());
    const vault = await dispatch(readVaultContent());
    const cardCount = vault.cards.length;
    const backedUpCardCount = selectBackupSetup(getState()).lastBackup?.cardCount ?? 0;
    if (!options.isCardLossConfirmed && hasLostMostCards(cardCount, backedUpCardCount)) {
      return { status: 'confirmationRequired', question: 'mostCardsMissing' };
    }
    assertWithinSizeLimit(vault.attachments.reduce((sum, { bytes }) => sum + bytes, 0));

    try {
      const bytes = await dispatch(encryptAndUpload(vault, recoveryKey, task));
      const createdAt = clock.getNow().toISOString();
      dispatch(updateBackupSetup({ lastBackup: { createdAt, cardCount, fingerprint } }));
      return { status: 'uploaded', bytes };
    } catch (error) {
      // An edit during the backup can delete a file that the snapshot names.
      const isSnapshotStale =
        toBackupFailure(error).reason === 'attachmentUnreadable' &&
        (await dispatch(readVaultFingerprint())) !== fingerprint;
      if (isSnapshotStale) {
        return dispatch(uploadSnapshot(recoveryKey, options, task));
      }
      throw error;
    }
  };
}

/** Uploads the vault, unless that could displace a backup that the user still needs. */
export function uploadVault(options: UploadOptions, task: TaskOptions): AppThunk<UploadOutcome> {
  return async (dispatch, getState, { connectivity, keychain }) => {
    await assertOnline(connectivity);
    const setup = selectBackupSetup(getState());
    const recoveryKey = setup.isSetUp ? await keychain.getSecret('recoveryKey') : undefined;
    if (recoveryKey === undefined) {
      if (options.isInteractive) {
        return { status: 'setupRequired' };
      }
      throw new BackupError(
        setup.isSetUp ? 'keyMissing' : 'notSignedIn',
        'No confirmed recoveryKey is available',
      );
    }

    const callApi = options.isInteractive ? callWithSignIn : callWithSession;
    const latestBackup = await dispatch(callApi(fetchLatestBackup, task));
    if (latestBackup && isFromOtherInstallation(latestBackup, setup)) {
      return { status: 'confirmationRequired', question: 'otherInstallation' };
    }
    dispatch(updateBackupSetup({ knownBackupId: latestBackup?.id }));
    return dispatch(uploadSnapshot(recoveryKey, options, task));
  };
}
