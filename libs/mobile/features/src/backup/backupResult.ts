import {
  BackupError,
  toBackupFailure,
  type BackupFailure,
  type OperationName,
} from '@holdall/domain';
import { reportFailure } from '../app/actions';
import type { AppThunk } from '../store/types';

export type BackupResult<Value> = { ok: true; value: Value } | ({ ok: false } & BackupFailure);

/** Converts the rejection of `thunk` to a result, and records it unless the user cancelled. */
export function catchBackupFailure<Value>(
  operation: OperationName,
  thunk: AppThunk<Value>,
): AppThunk<BackupResult<Value>> {
  return async (dispatch) => {
    try {
      return { ok: true, value: await dispatch(thunk) };
    } catch (error) {
      const failure = toBackupFailure(error);
      if (failure.reason !== 'cancelled') {
        dispatch(reportFailure(operation, error));
      }
      return { ok: false, ...failure };
    }
  };
}

export function createCancellationError(): BackupError {
  return new BackupError('cancelled', 'The user cancelled the operation');
}

/** React Native's AbortSignal has no throwIfAborted method. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw createCancellationError();
  }
}
