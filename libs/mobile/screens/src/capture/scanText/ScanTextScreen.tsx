import { joinLines, type Attachment } from '@holdall/domain';
import {
  recognizePage,
  reportFailure,
  useAppDispatch,
  type RecognizedPage,
  type ScanProblem,
} from '@holdall/features';
import { useShowSnackbar } from '@holdall/ui';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { ScannedText } from '../../editor/editorInput';
import { DocumentCamera } from '../DocumentCamera';
import { ScanProblemSheet } from '../ScanProblemSheet';
import { useReturnToEditor } from '../useReturnToEditor';
import { LinePicker } from './LinePicker';

/** `inputLabel` names the editor's focused input, unless that is Notes. */
type ScanTextParams = { cardId: string; inputLabel: string | undefined };

type ScanStep =
  | { name: 'camera' }
  | { name: 'problem'; attachment: Attachment; problem: ScanProblem }
  | { name: 'lines'; attachment: Attachment; page: RecognizedPage };

export function ScanTextScreen({ route }: StaticScreenProps<ScanTextParams>): ReactElement {
  const { cardId, inputLabel } = route.params;
  const dispatch = useAppDispatch();
  const returnToEditor = useReturnToEditor();
  const showSnackbar = useShowSnackbar();
  const [step, setStep] = useState<ScanStep>({ name: 'camera' });

  async function recognizeAttachment(attachment: Attachment): Promise<ScanStep> {
    try {
      const page = await dispatch(recognizePage(attachment));
      return page.lines.length > 0
        ? { name: 'lines', attachment, page }
        : { name: 'problem', attachment, problem: 'noText' };
    } catch (error) {
      dispatch(reportFailure('recognizeText', error));
      return { name: 'problem', attachment, problem: 'recognitionFailed' };
    }
  }

  async function handleDocument(attachment: Attachment, limitation?: string): Promise<void> {
    if (limitation !== undefined) {
      showSnackbar({ message: limitation });
    }
    // A text file and a locked PDF have no page to recognise.
    if (attachment.kind === 'text' || limitation !== undefined) {
      returnToEditor([attachment]);
    } else {
      setStep(await recognizeAttachment(attachment));
    }
  }

  function submitLines(
    attachment: Attachment,
    page: RecognizedPage,
    scannedText?: ScannedText,
  ): void {
    // A PDF's other pages are read in the background after saving.
    const recognizedText = attachment.kind === 'image' ? joinLines(page.lines) : undefined;
    returnToEditor([{ ...attachment, recognizedText }], scannedText);
  }

  if (step.name === 'lines') {
    return (
      <LinePicker
        page={step.page}
        inputLabel={inputLabel}
        onSubmit={(scannedText) => submitLines(step.attachment, step.page, scannedText)}
        onRetake={() => setStep({ name: 'camera' })}
      />
    );
  }
  return (
    <>
      <DocumentCamera
        title="Scan text"
        hint="Fit the text in the frame"
        busyMessage="Reading the text…"
        getCardId={() => cardId}
        onDocument={handleDocument}
      />
      {step.name === 'problem' && (
        <ScanProblemSheet
          problem={step.problem}
          onRetry={() => setStep({ name: 'camera' })}
          onAttach={() => returnToEditor([step.attachment])}
        />
      )}
    </>
  );
}
