import { createUnrecognizedDraft } from '@holdall/domain';
import { discardScanFiles, storeScanDraft, useAppDispatch, type Scan } from '@holdall/features';
import { useState, type ReactElement } from 'react';
import { ScanProblemSheet } from '../capture/ScanProblemSheet';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ScanCamera } from './ScanCamera';
import { SingleScanReview } from './SingleScanReview';

/** Scan it: the camera, then the review of what it read. */
export function ScanScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [scan, setScan] = useState<Scan>();

  function openEditor({ attachment, lines }: Scan): void {
    navigation.replace('CardEditor', {
      draft: createUnrecognizedDraft(attachment.cardId, lines),
      input: { type: 'captured', attachments: [attachment] },
    });
  }

  function showScan(nextScan: Scan): void {
    if (nextScan.problem) {
      setScan(nextScan);
    } else if (nextScan.review.typeId === 'detail') {
      openEditor(nextScan);
    } else {
      setScan(nextScan);
      void dispatch(storeScanDraft(nextScan));
    }
  }

  function discardScan({ attachment }: Scan): void {
    setScan(undefined);
    void dispatch(discardScanFiles([attachment]));
  }

  if (scan && !scan.problem) {
    return <SingleScanReview initialScan={scan} onRetake={() => discardScan(scan)} />;
  }
  return (
    <>
      <ScanCamera onRead={showScan} />
      {scan?.problem && (
        <ScanProblemSheet
          problem={scan.problem}
          onRetry={() => discardScan(scan)}
          onAttach={() => openEditor(scan)}
        />
      )}
    </>
  );
}
