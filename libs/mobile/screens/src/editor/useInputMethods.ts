import type { CardDraft } from '@holdall/domain';
import { selectLocale, useAppSelector } from '@holdall/features';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useOpenBatchCapture } from '../capture/batch/useOpenBatchCapture';
import { useAppNavigation } from '../navigation/useAppNavigation';
import type { EditorInput, ScannedText } from './editorInput';
import { resolveInput, type InputTarget, type ResolvedInput } from './inputTarget';
import { useDictation, type Dictation } from './useDictation';
import { useFileImport, type FileImport } from './useFileImport';

export interface InputMethods {
  dictation: Dictation;
  fileImport: FileImport;
  isImportSheetOpen: boolean;
  setIsImportSheetOpen: (isOpen: boolean) => void;
  reportFocus: (target: InputTarget) => void;
  openKeyboard: () => void;
  startVoice: () => void;
  openScanText: () => void;
  openBatchCapture: () => void;
}

/** Connects the toolbar's input methods, and `input` from other screens, to the form. */
export function useInputMethods(
  form: UseFormReturn<CardDraft>,
  cardId: string,
  input: EditorInput | undefined,
): InputMethods {
  const navigation = useAppNavigation();
  const locale = useAppSelector(selectLocale);
  const dictation = useDictation(form);
  const fileImport = useFileImport(form, cardId);
  const openBatchCapture = useOpenBatchCapture(cardId);
  const [isImportSheetOpen, setIsImportSheetOpen] = useState(false);
  // It outlasts the focus, which an input loses as soon as the camera or the microphone opens.
  const lastFocusRef = useRef<InputTarget>(undefined);

  function resolveTarget(target = lastFocusRef.current): ResolvedInput {
    return resolveInput(form.getValues(), target, locale);
  }

  function insertScannedText({ text, destination }: ScannedText): void {
    const { path, buildValue } = resolveTarget(destination === 'notes' ? 'notes' : undefined);
    form.setValue(path, buildValue(text), {
      shouldDirty: true,
      shouldTouch: true,
      shouldValidate: true,
    });
  }

  const handleInput = useEffectEvent((request: EditorInput) => {
    switch (request.type) {
      case 'voice':
        return dictation.startDictation(undefined);
      case 'import':
        return setIsImportSheetOpen(true);
      case 'incomingFiles':
        return fileImport.receiveFiles(request.files);
      case 'captured':
        if (request.scannedText) {
          insertScannedText(request.scannedText);
        }
        return fileImport.addAttachments(request.attachments);
    }
  });
  useEffect(() => {
    if (input) {
      void handleInput(input);
    }
  }, [input]);

  return {
    dictation,
    fileImport,
    isImportSheetOpen,
    setIsImportSheetOpen,
    reportFocus(target) {
      lastFocusRef.current = target;
      dictation.stopDictation();
    },
    openKeyboard: () => form.setFocus(resolveTarget().path),
    startVoice: () => dictation.startDictation(lastFocusRef.current),
    openScanText() {
      const { target, label } = resolveTarget();
      Keyboard.dismiss();
      navigation.navigate('ScanText', {
        cardId,
        inputLabel: target === 'notes' ? undefined : label,
      });
    },
    openBatchCapture() {
      Keyboard.dismiss();
      void openBatchCapture();
    },
  };
}
