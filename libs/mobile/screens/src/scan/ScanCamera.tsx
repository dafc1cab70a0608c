import type { Attachment } from '@holdall/domain';
import {
  createPhotoAttachment,
  discardScanFiles,
  pickAttachments,
  readScan,
  useAppDispatch,
  type Scan,
} from '@holdall/features';
import type { FileSource } from '@holdall/services';
import { useShowSnackbar } from '@holdall/ui';
import { useState, type ReactElement } from 'react';
import { CameraCapture } from '../capture/CameraCapture';
import { ImportSourceSheet } from '../capture/ImportSourceSheet';
import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';
import { useCloseScreen } from '../navigation/BackAction';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Takes a photo or imports a file, and reads it. */
export function ScanCamera({ onRead }: { onRead: (scan: Scan) => void }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const closeScreen = useCloseScreen();
  const showSnackbar = useShowSnackbar();
  const { createId } = useServices();
  const [isImportSheetOpen, setIsImportSheetOpen] = useState(false);

  const [readAttachment, isReading] = useAsyncAction(
    { operation: 'recognizeText', failureMessage: 'Couldn’t read the document.' },
    async (attachment: Attachment) => {
      const scan = await dispatch(readScan(attachment));
      // The user can close the screen while the recogniser runs.
      if (navigation.isFocused()) {
        onRead(scan);
      } else {
        await dispatch(discardScanFiles([attachment]));
      }
    },
  );

  const [importFile] = useAsyncAction(
    { operation: 'importFile', failureMessage: 'Couldn’t import the file.' },
    async (source: FileSource) => {
      setIsImportSheetOpen(false);
      const { attachments, notices } = await dispatch(pickAttachments(createId(), source, 1));
      if (attachments[0]) {
        await readAttachment(attachments[0]);
      } else if (notices[0]) {
        showSnackbar({ message: notices[0] });
      }
    },
  );

  async function readPhoto(photoPath: string): Promise<void> {
    await readAttachment(await dispatch(createPhotoAttachment(createId(), photoPath)));
  }

  return (
    <>
      <CameraCapture
        title="Scan it"
        hint="Fit the whole document in the frame"
        busyMessage={isReading ? 'Reading the details…' : undefined}
        onCapture={readPhoto}
        onImport={() => setIsImportSheetOpen(!isReading)}
        onClose={closeScreen}
      />
      {isImportSheetOpen && (
        <ImportSourceSheet onSelect={importFile} onDismiss={() => setIsImportSheetOpen(false)} />
      )}
    </>
  );
}
