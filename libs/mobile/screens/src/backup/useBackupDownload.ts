import type { DownloadOptions } from '@holdall/features';
import { useEffect, useRef, useState } from 'react';
import { usePrompt, type Prompt } from './usePrompt';

export interface BackupDownload {
  percent: number;
  keyPrompt: Prompt<{ rejectedKey?: string }, string> | undefined;
  cancelDownload: () => void;
}

type RunDownload = <Result>(task: (options: DownloadOptions) => Promise<Result>) => Promise<Result>;

/** Connects a thunk that downloads a backup to a DownloadView. Leaving the screen cancels it. */
export function useBackupDownload(): [
  download: BackupDownload | undefined,
  runDownload: RunDownload,
] {
  const [percent, setPercent] = useState<number>();
  const [keyPrompt, requestRecoveryKey] = usePrompt<{ rejectedKey?: string }, string>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const runDownload: RunDownload = async (task) => {
    controllerRef.current = new AbortController();
    setPercent(0);
    try {
      return await task({
        signal: controllerRef.current.signal,
        onProgress: (fraction) => setPercent(Math.round(fraction * 100)),
        requestRecoveryKey,
      });
    } finally {
      setPercent(undefined);
    }
  };

  function cancelDownload(): void {
    controllerRef.current?.abort();
  }

  return [percent === undefined ? undefined : { percent, keyPrompt, cancelDownload }, runDownload];
}
