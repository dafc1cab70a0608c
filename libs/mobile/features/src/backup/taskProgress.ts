export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Returns the options of a subtask that covers the fractions from `start` to `end` of its parent. */
export function createSubtaskOptions(
  { signal, onProgress }: TaskOptions,
  start: number,
  end: number,
): TaskOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + (end - start) * fraction) };
}
