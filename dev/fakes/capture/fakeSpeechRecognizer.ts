import type { SpeechRecognizer } from '@holdall/services';
import type { FakeContext } from '../core';

export interface FakeSpeechRecognizer extends SpeechRecognizer {
  /** Replaces the transcript of the open session. */
  speakText(text: string): void;
  isListening(): boolean;
}

interface SpeechSession {
  transcript: string;
  onPartialText: (text: string) => void;
  resolve: (text: string) => void;
}

export function createFakeSpeechRecognizer({
  outcomes,
  addProcessExitListener,
}: FakeContext): FakeSpeechRecognizer {
  const getOutcome = outcomes.declareOutcome('speech', [
    'granted',
    'deniedAtPrompt',
    'denied',
    'unavailable',
    'failed',
  ]);
  const getUtterance = outcomes.declareOutcome('utterance', [
    'Spare key is with Priya',
    '3rd March 2030',
    '49.99',
    'silence',
  ]);
  let session: SpeechSession | undefined;
  addProcessExitListener(() => {
    session = undefined;
  });

  function speakText(text: string): void {
    if (session) {
      session.transcript = text;
      session.onPartialText(text);
    }
  }

  return {
    speakText,
    isListening: () => session !== undefined,
    isAvailable: async () => getOutcome() !== 'denied' && getOutcome() !== 'unavailable',
    async requestPermission() {
      if (getOutcome() === 'deniedAtPrompt') {
        outcomes.setOutcome('speech', 'denied');
      }
      return getOutcome() !== 'denied';
    },
    async recognizeSpeech(_locale, onPartialText) {
      if (getOutcome() !== 'granted' || session) {
        throw new Error(`The speech recogniser is busy or has outcome "${getOutcome()}"`);
      }
      return new Promise((resolve) => {
        session = { transcript: '', onPartialText, resolve };
        if (getUtterance() !== 'silence') {
          speakText(getUtterance());
        }
      });
    },
    stopListening() {
      session?.resolve(session.transcript);
      session = undefined;
    },
  };
}
