import { getLaunchBackupAction, isLimitReached, type BackupRecord } from '@holdall/domain';
import { selectPlan } from '../../plus/entitlementSlice';
import type { AppThunk } from '../../store/types';
import { readVaultFingerprint } from '../archive/readVault';
import { selectBackupSetup, setBackupStatus } from './backupSlice';
import { runBackup } from './runBackup';

/** A record that is still running at launch belongs to a process that was killed. */
function recoverLatestRecord(): AppThunk<BackupRecord | undefined> {
  return async (_dispatch, _getState, { backupRepository }) => {
    const [record] = await backupRepository.listBackupRecords();
    if (record?.state !== 'running') {
      return record;
    }
    const failedRecord: BackupRecord = { ...record, state: 'failed', error: 'interrupted' };
    await backupRepository.upsertBackupRecord(failedRecord);
    return failedRecord;
  };
}

/** Retries a failed backup or makes the daily one. It never shows a prompt. */
export function backUpAtLaunch(): AppThunk {
  return async (dispatch, getState, { clock, connectivity }) => {
    const latestRecord = await dispatch(recoverLatestRecord());
    if (isLimitReached('backup', selectPlan(getState()))) {
      return;
    }
    if (latestRecord?.error) {
      dispatch(
        setBackupStatus({
          failure: { reason: latestRecord.error, cardId: latestRecord.errorCardId },
        }),
      );
    }
    const { isSetUp, isAutomatic, lastBackup } = selectBackupSetup(getState());
    const action = getLaunchBackupAction({
      latestRecord,
      isAutomatic: isSetUp && isAutomatic,
      isOnWifi: (await connectivity.getConnectionType()) === 'wifi',
      now: clock.getNow(),
    });
    if (action === 'retry' && latestRecord) {
      await dispatch(runBackup(latestRecord.trigger, { isInteractive: false }));
    } else if (
      action === 'backUpIfChanged' &&
      (await dispatch(readVaultFingerprint())) !== lastBackup?.fingerprint
    ) {
      await dispatch(runBackup('automatic', { isInteractive: false }));
    }
  };
}
