/** Speech-to-text that runs on the device; audio never leaves it. */
export interface SpeechRecognizer {
  /** False when permission is denied, or the phone has no on-device model for `locale`. */
  isAvailable(locale: string): Promise<boolean>;
  /** Prompts on first use. Resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
  /**
   * Listens until `stopListening` or until the system ends the session, then resolves with the
   * transcript, which is empty after silence. `onPartialText` receives the whole text so far.
   */
  recognizeSpeech(locale: string, onPartialText: (text: string) => void): Promise<string>;
  /** Does nothing without a session. */
  stopListening(): void;
}
