import type { Attachment } from '@holdall/domain';
import { createPhotoAttachment, pickAttachments, useAppDispatch } from '@holdall/features';
import type { FileSource } from '@holdall/services';
import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../common/useAsyncAction';
import { CameraCapture } from './CameraCapture';
import { ImportSourceSheet } from './ImportSourceSheet';

interface DocumentCameraProps {
  title: string;
  hint: string;
  /** Shown during an import and while `onDocument` runs. */
  busyMessage: string;
  /** Returns the id of the draft that owns the next attachment. */
  getCardId: () => string;
  /** `limitation` tells the user what cannot be read from an imported file, such as a locked PDF. */
  onDocument: (attachment: Attachment, limitation?: string) => Promise<void>;
}

/** A camera screen that produces one attachment, from a photo or an imported file. */
export function DocumentCamera({
  title,
  hint,
  busyMessage,
  getCardId,
  onDocument,
}: DocumentCameraProps): ReactElement {
  const dispatch = useAppDispatch();
  const [notices, setNotices] = useState<string[]>([]);
  const [isImportSheetOpen, setIsImportSheetOpen] = useState(false);

  function showFailure(message: string): void {
    setNotices([message]);
  }

  const [readDocument, isReading] = useAsyncAction(
    {
      operation: 'recognizeText',
      failureMessage: 'Couldn’t read the document.',
      onFailure: showFailure,
    },
    onDocument,
  );

  const [importFile, isImporting] = useAsyncAction(
    {
      operation: 'importFile',
      failureMessage: 'Couldn’t import the file.',
      onFailure: showFailure,
    },
    async (source: FileSource) => {
      setIsImportSheetOpen(false);
      setNotices([]);
      const imported = await dispatch(pickAttachments(getCardId(), source, 1));
      if (imported.attachments[0]) {
        await readDocument(imported.attachments[0], imported.notices[0]);
      } else {
        setNotices(imported.notices);
      }
    },
  );

  async function readPhoto(photoPath: string): Promise<void> {
    await readDocument(await dispatch(createPhotoAttachment(getCardId(), photoPath)));
  }

  return (
    <>
      <CameraCapture
        title={title}
        hint={hint}
        busyMessage={isReading || isImporting ? busyMessage : undefined}
        notices={notices}
        onNoticesChange={setNotices}
        onCapture={readPhoto}
        onImport={() => setIsImportSheetOpen(true)}
      />
      {isImportSheetOpen && (
        <ImportSourceSheet onSelect={importFile} onDismiss={() => setIsImportSheetOpen(false)} />
      )}
    </>
  );
}
