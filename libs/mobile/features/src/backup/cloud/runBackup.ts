import {
  isLimitReached,
  type BackupFailure,
  type BackupRecord,
  type BackupTrigger,
} from '@holdall/domain';
import { reportFailure } from '../../app/actions';
import { selectPlan } from '../../plus/entitlementSlice';
import type { AppThunk, Dependencies } from '../../store/types';
import { catchBackupFailure, type BackupResult } from '../backupResult';
import { setBackupStatus, type BackupQuestion } from './backupSlice';
import { runWithoutScreenTimeout } from './screenTimeout';
import { uploadVault, type UploadOptions, type UploadOutcome } from './uploadVault';

type BackupOutcome = 'backedUp' | 'failed' | 'plusRequired' | 'setupRequired' | BackupQuestion;

interface RunningBackup {
  controller: AbortController;
  outcome: Promise<BackupOutcome>;
}

/** At most one for each store. It is not serialisable, so it is not in the state. */
const runningBackups = new WeakMap<Dependencies, RunningBackup>();

function createRunningRecord(
  { clock, createId }: Dependencies,
  trigger: BackupTrigger,
): BackupRecord {
  const startedAt = clock.getNow().toISOString();
  return { id: createId(), trigger, startedAt, bytes: 0, state: 'running' };
}

function finishRecord(record: BackupRecord, result: BackupResult<UploadOutcome>): AppThunk {
  return (_dispatch, _getState, { backupRepository, clock }) => {
    const finishedRecord = { ...record, finishedAt: clock.getNow().toISOString() };
    if (!result.ok) {
      return backupRepository.upsertBackupRecord({
        ...finishedRecord,
        state: 'failed',
        error: result.reason,
        errorCardId: result.cardId,
      });
    }
    return result.value.status === 'uploaded'
      ? backupRepository.upsertBackupRecord({
          ...finishedRecord,
          state: 'ok',
          bytes: result.value.bytes,
        })
      : backupRepository.deleteBackupRecord(record.id);
  };
}

function recordBackupAttempt(
  trigger: BackupTrigger,
  options: UploadOptions,
  signal: AbortSignal,
): AppThunk<BackupOutcome> {
  return async (dispatch, _getState, dependencies) => {
    const record = createRunningRecord(dependencies, trigger);

    function showProgress(fraction: number): void {
      dispatch(setBackupStatus({ percent: Math.round(fraction * 100) }));
    }

    showProgress(0);
    const result = await dispatch(
      catchBackupFailure('backUp', async () => {
        await dependencies.backupRepository.upsertBackupRecord(record);
        return dispatch(uploadVault(options, { signal, onProgress: showProgress }));
      }),
    );
    await dispatch(finishRecord(record, result)).catch((error) =>
      dispatch(reportFailure('backUp', error)),
    );

    if (!result.ok) {
      dispatch(setBackupStatus({ failure: { reason: result.reason, cardId: result.cardId } }));
      return 'failed';
    }
    if (result.value.status === 'confirmationRequired') {
      dispatch(setBackupStatus({ question: result.value.question }));
      return result.value.question;
    }
    dispatch(setBackupStatus({}));
    return result.value.status === 'uploaded' ? 'backedUp' : 'setupRequired';
  };
}

/** Joins the running backup, if there is one. It never rejects; a failure is in the state. */
export function runBackup(trigger: BackupTrigger, options: UploadOptions): AppThunk<BackupOutcome> {
  return async (dispatch, getState, dependencies) => {
    if (isLimitReached('backup', selectPlan(getState()))) {
      return 'plusRequired';
    }
    const runningBackup = runningBackups.get(dependencies);
    if (runningBackup) {
      return runningBackup.outcome;
    }
    const controller = new AbortController();
    const outcome = dispatch(recordBackupAttempt(trigger, options, controller.signal)).finally(() =>
      runningBackups.delete(dependencies),
    );
    runningBackups.set(dependencies, { controller, outcome });
    return outcome;
  };
}

/** Only a backup that the user asked for delays the phone's own lock. */
export function backUpNow({ isCardLossConfirmed = false } = {}): AppThunk<BackupOutcome> {
  return runWithoutScreenTimeout(runBackup('manual', { isInteractive: true, isCardLossConfirmed }));
}

/** Records a backup that the user asked for but that failed while it was being set up. */
export function recordSetupFailure({ reason }: BackupFailure): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    await dispatch(
      finishRecord(createRunningRecord(dependencies, 'manual'), { ok: false, reason }),
    );
    dispatch(setBackupStatus({ failure: { reason } }));
  };
}

/** Resolves when the running backup, if any, has stopped. */
export function cancelBackup(): AppThunk {
  return async (_dispatch, _getState, dependencies) => {
    const runningBackup = runningBackups.get(dependencies);
    runningBackup?.controller.abort();
    await runningBackup?.outcome;
  };
}
