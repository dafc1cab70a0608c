import type { Settings } from '@holdall/domain';
import type {
  Clipboard,
  DeviceAuthenticator,
  ErrorMonitor,
  NativeWindow,
  PrivacyServices,
} from '@holdall/services';
import type { FakeContext } from '../core';

interface FakeClipboard extends Clipboard {
  /** Only sensitive text has `expirySeconds`. */
  content?: { text: string; expirySeconds?: number };
}

interface FakeDeviceAuthenticator extends DeviceAuthenticator {
  requestedReasons: string[];
}

interface FakeErrorMonitor extends ErrorMonitor {
  emitUncaughtError(error: unknown): void;
}

interface FakeNativeWindow extends NativeWindow {
  appearance: Settings['appearance'];
  areContentScreensHidden: boolean;
  dismissalCount: number;
}

export interface FakePrivacyServices extends PrivacyServices {
  clipboard: FakeClipboard;
  deviceAuthenticator: FakeDeviceAuthenticator;
  errorMonitor: FakeErrorMonitor;
  nativeWindow: FakeNativeWindow;
}

function createFakeClipboard(): FakeClipboard {
  return {
    async copyText(text) {
      this.content = { text };
    },
    async copySensitiveText(text, expirySeconds) {
      this.content = { text, expirySeconds };
    },
  };
}

function createFakeDeviceAuthenticator({
  outcomes,
  platform,
}: FakeContext): FakeDeviceAuthenticator {
  const getScreenLock = outcomes.declareOutcome('screenLock', ['biometrics', 'passcode', 'none']);
  const getOutcome = outcomes.declareOutcome('authentication', ['success', 'cancelled', 'failed']);
  const requestedReasons: string[] = [];
  return {
    requestedReasons,
    getMethod: async () =>
      getScreenLock() === 'biometrics' && platform === 'ios' ? 'faceId' : getScreenLock(),
    async requestAuthentication(reason) {
      if (getScreenLock() === 'none' || getOutcome() === 'failed') {
        throw new Error('The authentication prompt failed to open');
      }
      requestedReasons.push(reason);
      return getOutcome() === 'success';
    },
  };
}

function createFakeErrorMonitor({ addProcessExitListener }: FakeContext): FakeErrorMonitor {
  const listeners = new Set<(error: unknown) => void>();
  addProcessExitListener(() => listeners.clear());
  return {
    addUncaughtErrorListener: (listener) => listeners.add(listener),
    emitUncaughtError: (error) => listeners.forEach((listener) => listener(error)),
  };
}

function createFakeNativeWindow(): FakeNativeWindow {
  return {
    appearance: 'system',
    areContentScreensHidden: false,
    dismissalCount: 0,
    setAppearance(appearance) {
      this.appearance = appearance;
    },
    setContentScreensHidden(isHidden) {
      this.areContentScreensHidden = isHidden;
    },
    async dismissContentScreens() {
      this.dismissalCount += 1;
    },
  };
}

export function createFakePrivacyServices(context: FakeContext): FakePrivacyServices {
  return {
    clipboard: createFakeClipboard(),
    deviceAuthenticator: createFakeDeviceAuthenticator(context),
    errorMonitor: createFakeErrorMonitor(context),
    nativeWindow: createFakeNativeWindow(),
  };
}
