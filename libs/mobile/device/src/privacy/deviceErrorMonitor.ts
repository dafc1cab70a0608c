import type { ErrorMonitor } from '@holdall/services';

export const deviceErrorMonitor: ErrorMonitor = {
  addUncaughtErrorListener(listener) {
    const previousHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      try {
        listener(error);
      } finally {
        previousHandler(error, isFatal);
      }
    });
  },
};
