import type { Attachment } from '@holdall/domain';
import { discardScanFiles, readScan, useAppDispatch, type Scan } from '@holdall/features';
import type { ReactElement } from 'react';
import { DocumentCamera } from '../capture/DocumentCamera';
import { useServices } from '../common/services';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Takes a photo or imports a file, and reads it. */
export function ScanCamera({ onRead }: { onRead: (scan: Scan) => void }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { createId } = useServices();

  async function readAttachment(attachment: Attachment): Promise<void> {
    const scan = await dispatch(readScan(attachment));
    // The user can close the screen while the recogniser runs.
    if (navigation.isFocused()) {
      onRead(scan);
    } else {
      await dispatch(discardScanFiles([attachment]));
    }
  }

  return (
    <DocumentCamera
      title="Scan it"
      hint="Fit the whole document in the frame"
      busyMessage="Reading the details…"
      getCardId={createId}
      onDocument={readAttachment}
    />
  );
}
