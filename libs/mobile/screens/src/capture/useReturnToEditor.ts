import type { Attachment } from '@holdall/domain';
import { StackActions } from '@react-navigation/native';
import type { EditorInput, ScannedText } from '../editor/editorInput';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Returns a function that closes the screen and hands its result to the editor below it. */
export function useReturnToEditor(): (
  attachments: Attachment[],
  scannedText?: ScannedText,
) => void {
  const navigation = useAppNavigation();
  return (attachments, scannedText) => {
    const input: EditorInput = { type: 'captured', attachments, scannedText };
    // A second call, from a double tap, would attach everything twice.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('CardEditor', { input }, { merge: true }));
    }
  };
}
