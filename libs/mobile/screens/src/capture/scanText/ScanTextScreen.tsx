import { joinLines, type Attachment } from '@holdall/domain';
import {
  createPhotoAttachment,
  pickAttachments,
  recognizePage,
  reportFailure,
  useAppDispatch,
  type RecognizedPage,
} from '@holdall/features';
import type { FileSource } from '@holdall/services';
import { useShowSnackbar } from '@holdall/ui';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../../common/useAsyncAction';
import type { ScannedText } from '../../editor/editorInput';
import { useCloseScreen } from '../../navigation/BackAction';
import { CameraCapture } from '../CameraCapture';
import { ImportSourceSheet } from '../ImportSourceSheet';
import { useReturnToEditor } from '../useReturnToEditor';
import { LinePicker } from './LinePicker';
import { RecognitionProblemView, type RecognitionProblem } from './RecognitionProblemView';

/** `inputLabel` names the editor's focused input, unless that is Notes. */
type ScanTextParams = { cardId: string; inputLabel: string | undefined };

type ScanStep =
  | { name: 'camera' | 'recognizing' }
  | { name: 'problem'; attachment: Attachment; problem: RecognitionProblem }
  | { name: 'lines'; attachment: Attachment; page: RecognizedPage };

export function ScanTextScreen({ route }: StaticScreenProps<ScanTextParams>): ReactElement {
  const { cardId, inputLabel } = route.params;
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const returnToEditor = useReturnToEditor();
  const showSnackbar = useShowSnackbar();
  const [step, setStep] = useState<ScanStep>({ name: 'camera' });
  const [isImportSheetOpen, setIsImportSheetOpen] = useState(false);

  async function recognizeAttachment(attachment: Attachment): Promise<void> {
    setStep({ name: 'recognizing' });
    try {
      const page = await dispatch(recognizePage(attachment));
      setStep(
        page.lines.length > 0
          ? { name: 'lines', attachment, page }
          : { name: 'problem', attachment, problem: 'noText' },
      );
    } catch (error) {
      dispatch(reportFailure('recognizeText', error));
      setStep({ name: 'problem', attachment, problem: 'failed' });
    }
  }

  const [importFile, isImporting] = useAsyncAction(
    { operation: 'importFile', failureMessage: 'The file wasn’t imported.' },
    async (source: FileSource) => {
      setIsImportSheetOpen(false);
      const { attachments, notices } = await dispatch(pickAttachments(cardId, source, 1));
      const [attachment] = attachments;
      notices.forEach((message) => showSnackbar({ message }));
      // A text file and a locked PDF have no page to recognise.
      if (attachment && (attachment.kind === 'text' || notices.length > 0)) {
        returnToEditor(attachments);
      } else if (attachment) {
        await recognizeAttachment(attachment);
      }
    },
  );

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
  if (step.name === 'problem') {
    return (
      <RecognitionProblemView
        problem={step.problem}
        onRetake={() => setStep({ name: 'camera' })}
        onAttach={() => returnToEditor([step.attachment])}
        onClose={closeScreen}
      />
    );
  }
  return (
    <>
      <CameraCapture
        title="Scan text"
        hint="Fit the text inside the frame"
        busyMessage={step.name === 'recognizing' || isImporting ? 'Reading the text…' : undefined}
        onCapture={async (photoPath) =>
          recognizeAttachment(await dispatch(createPhotoAttachment(cardId, photoPath)))
        }
        onImport={() => setIsImportSheetOpen(true)}
        onClose={closeScreen}
      />
      {isImportSheetOpen && (
        <ImportSourceSheet onSelect={importFile} onDismiss={() => setIsImportSheetOpen(false)} />
      )}
    </>
  );
}
