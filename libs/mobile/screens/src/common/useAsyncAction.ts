import { classifyError, type OperationName } from '@holdall/domain';
import { reportFailure, useAppDispatch } from '@holdall/features';
import { useShowSnackbar } from '@holdall/ui';
import { useRef, useState } from 'react';
import { useServices } from './services';

interface AsyncActionOptions {
  operation: OperationName;
  /** A sentence for the user. Advice that fits the error is appended to it. */
  failureMessage: string;
  /** Replaces the snackbar. */
  onFailure?: (message: string) => void;
}

/**
 * Wraps a press handler. The returned function ignores calls while `action` runs, and on failure
 * records a diagnostic event and tells the user.
 */
export function useAsyncAction<Parameters extends unknown[]>(
  { operation, failureMessage, onFailure }: AsyncActionOptions,
  action: (...parameters: Parameters) => Promise<void>,
): [runAction: (...parameters: Parameters) => Promise<void>, isRunning: boolean] {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const { haptics } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);

  function handleFailure(error: unknown): void {
    dispatch(reportFailure(operation, error));
    haptics.playEffect('error');
    const advice =
      classifyError(error) === 'diskFull'
        ? 'Your phone is out of space. Free some up and try again.'
        : 'Please try again.';
    const message = `${failureMessage} ${advice}`;
    if (onFailure) {
      onFailure(message);
    } else {
      showSnackbar({ message });
    }
  }

  async function runAction(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      handleFailure(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
