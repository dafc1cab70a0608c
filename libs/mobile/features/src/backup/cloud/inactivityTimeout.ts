import { BackupError } from '@holdall/domain';
import { createCancellationError, throwIfAborted } from '../backupResult';

const INACTIVITY_TIMEOUT_MS = 15_000;

/**
 * Runs `request`, and rejects when `parentSignal` aborts or the request goes 15 s without calling
 * `resetTimeout`. It does not wait for an aborted request: an iOS download may never settle.
 */
export function runWithInactivityTimeout<Result>(
  parentSignal: AbortSignal | undefined,
  request: (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;

  const result = new Promise<Result>((resolve, reject) => {
    function abortRequest(error: BackupError): void {
      if (!isSettled) {
        reject(error);
        controller.abort();
      }
    }

    function resetTimeout(): void {
      clearTimeout(timer);
      timer = setTimeout(
        () =>
          abortRequest(new BackupError('timeout', `No progress for ${INACTIVITY_TIMEOUT_MS} ms`)),
        INACTIVITY_TIMEOUT_MS,
      );
    }

    throwIfAborted(parentSignal);
    parentSignal?.addEventListener('abort', () => abortRequest(createCancellationError()));
    resetTimeout();
    request(controller.signal, resetTimeout).then(resolve, reject);
  });

  return result.finally(() => {
    isSettled = true;
    clearTimeout(timer);
  });
}
