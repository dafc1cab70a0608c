import type { Settings } from '@holdall/domain';

export interface Clipboard {
  copyText(text: string): Promise<void>;
  /** iOS keeps `text` on the device and removes it after `expirySeconds`. Android hides its preview. */
  copySensitiveText(text: string, expirySeconds: number): Promise<void>;
}

/** `none` means that the phone has no passcode, and so cannot authenticate anyone. */
export type AuthenticationMethod = 'faceId' | 'touchId' | 'biometrics' | 'passcode' | 'none';

export interface DeviceAuthenticator {
  getMethod(): Promise<AuthenticationMethod>;
  /** Accepts any enrolled biometric or the passcode. Resolves false when cancelled or refused. */
  requestAuthentication(reason: string): Promise<boolean>;
}

export interface NativeWindow {
  /** Sets the colour scheme of the keyboard, system sheets and the app switcher cover. */
  setAppearance(appearance: Settings['appearance']): void;
  /** Hides an open document viewer or share sheet without closing it. iOS only. */
  setContentScreensHidden(isHidden: boolean): void;
  /**
   * Closes the native screens that would show vault content above the lock screen: the document
   * viewer and share sheet on iOS, and the date picker on Android.
   */
  dismissContentScreens(): Promise<void>;
}

export interface ErrorMonitor {
  /** `listener` runs before the process ends, and must finish its work synchronously. */
  addUncaughtErrorListener(listener: (error: unknown) => void): void;
}

export interface PrivacyServices {
  clipboard: Clipboard;
  deviceAuthenticator: DeviceAuthenticator;
  errorMonitor: ErrorMonitor;
  nativeWindow: NativeWindow;
}
