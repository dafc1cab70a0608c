import type { SpeechRecognizer } from '@holdall/services';
import NativeSpeech from '../specs/NativeSpeech';

export const deviceSpeechRecognizer: SpeechRecognizer = {
  isAvailable: (locale) => NativeSpeech.isAvailable(locale),
  requestPermission: () => NativeSpeech.requestPermission(),
  async recognizeSpeech(locale, onPartialText) {
    const subscription = NativeSpeech.onPartialText(onPartialText);
    try {
      return await NativeSpeech.recognizeSpeech(locale);
    } finally {
      subscription.remove();
    }
  },
  stopListening: () => NativeSpeech.stopListening(),
};
