import type { AppLifecycle, LifecycleState } from '@holdall/services';

export interface FakeAppLifecycle extends AppLifecycle {
  setState(state: LifecycleState): void;
}

export function createFakeAppLifecycle(
  addProcessExitListener: (listener: () => void) => void,
): FakeAppLifecycle {
  const listeners = new Set<(state: LifecycleState) => void>();
  addProcessExitListener(() => listeners.clear());
  return {
    addStateListener: (listener) => listeners.add(listener),
    setState: (state) => listeners.forEach((listener) => listener(state)),
  };
}
