import type { Attachment } from '@holdall/domain';
import { discardScanFiles, readScan, useAppDispatch, type Scan } from '@holdall/features';
import { useEffect, useState } from 'react';

export interface BatchEntry {
  scan: Scan;
  status: 'included' | 'excluded' | 'saved';
}

interface BatchScans {
  /** Grows as each attachment is read. */
  entries: BatchEntry[];
  isEdited: boolean;
  updateEntry: (entryIndex: number, changes: Partial<BatchEntry>) => void;
}

/** Reads `attachments` one at a time, and deletes their draft files when the screen closes. */
export function useBatchScans(attachments: readonly Attachment[]): BatchScans {
  const dispatch = useAppDispatch();
  const [entries, setEntries] = useState<BatchEntry[]>([]);
  const [isEdited, setIsEdited] = useState(false);

  useEffect(() => {
    let isMounted = true;
    async function readAttachments(): Promise<void> {
      for (const attachment of attachments) {
        const scan = await dispatch(readScan(attachment));
        if (!isMounted) {
          return;
        }
        setEntries((current) => [...current, { scan, status: 'included' }]);
      }
    }
    const reading = readAttachments();
    return () => {
      isMounted = false;
      void reading.then(() => dispatch(discardScanFiles(attachments)));
    };
  }, [attachments, dispatch]);

  function updateEntry(entryIndex: number, changes: Partial<BatchEntry>): void {
    setIsEdited(true);
    setEntries((current) =>
      current.map((entry, index) => (index === entryIndex ? { ...entry, ...changes } : entry)),
    );
  }

  return { entries, isEdited, updateEntry };
}
