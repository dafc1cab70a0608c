import type { ScreenTimeout } from '@holdall/services';

export interface FakeScreenTimeout extends ScreenTimeout {
  isDisabled: boolean;
}

export function createFakeScreenTimeout(): FakeScreenTimeout {
  const screenTimeout: FakeScreenTimeout = {
    isDisabled: false,
    setTimeoutDisabled(isDisabled) {
      screenTimeout.isDisabled = isDisabled;
    },
  };
  return screenTimeout;
}
