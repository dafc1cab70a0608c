import type { CardDraft } from '@holdall/domain';
import {
  requestSpeechPermission,
  selectLifecycleState,
  selectLocale,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import { useShowSnackbar } from '@holdall/ui';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { resolveInput, type InputTarget } from './inputTarget';

export interface DictationStatus {
  inputLabel: string;
  partialText: string;
}

export interface Dictation {
  /** Defined while the microphone is open. */
  status: DictationStatus | undefined;
  startDictation: (target: InputTarget | undefined) => Promise<void>;
  stopDictation: () => void;
}

/** Writes speech into one input of the form as it is recognised. */
export function useDictation(form: UseFormReturn<CardDraft>): Dictation {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showSnackbar = useShowSnackbar();
  const { haptics, speechRecognizer } = useServices();
  const locale = useAppSelector(selectLocale);
  const isInBackground = useAppSelector((state) => selectLifecycleState(state) === 'background');
  const isVisible = useIsFocused() && !isInBackground;
  const [status, setStatus] = useState<DictationStatus>();

  // The microphone closes whenever the editor leaves the screen.
  useEffect(
    () => (isVisible ? () => speechRecognizer.stopListening() : undefined),
    [isVisible, speechRecognizer],
  );

  async function dictateInto(target: InputTarget | undefined): Promise<void> {
    const input = resolveInput(form.getValues(), target, locale);

    function writeText(text: string, isFinal: boolean): void {
      // The field can be moved or removed while the microphone is open.
      const currentInput = resolveInput(form.getValues(), input.target, locale);
      if (typeof currentInput.target === typeof input.target) {
        form.setValue(currentInput.path, input.buildValue(text), {
          shouldDirty: true,
          shouldTouch: isFinal,
          shouldValidate: isFinal,
        });
      }
    }

    setStatus({ inputLabel: input.label, partialText: '' });
    const transcript = await speechRecognizer.recognizeSpeech(locale, (partialText) => {
      setStatus({ inputLabel: input.label, partialText });
      writeText(partialText, false);
    });
    if (transcript !== '') {
      writeText(transcript, true);
    } else if (navigation.isFocused()) {
      showSnackbar({ message: 'Nothing was heard. Tap Voice to try again.' });
    }
  }

  const [startDictation] = useAsyncAction(
    { operation: 'recognizeSpeech', failureMessage: 'Voice input stopped.' },
    async (target: InputTarget | undefined) => {
      Keyboard.dismiss();
      if (!(await dispatch(requestSpeechPermission()))) {
        showSnackbar({
          message: 'Voice is off. You can still dictate with the keyboard’s microphone.',
        });
      } else if (navigation.isFocused()) {
        haptics.playEffect('selection');
        await dictateInto(target).finally(() => setStatus(undefined));
      }
    },
  );

  return { status, startDictation, stopDictation: () => speechRecognizer.stopListening() };
}
