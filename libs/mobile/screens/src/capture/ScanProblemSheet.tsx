import type { ScanProblem } from '@holdall/features';
import { ActionButton, ModalSheet } from '@holdall/ui';
import type { ReactElement } from 'react';

export const SCAN_PROBLEM_TEXTS = {
  noText: {
    title: 'No text found',
    message: 'Lay the document flat in good light, and move close enough for it to fill the frame.',
  },
  locked: {
    title: 'This PDF is locked',
    message:
      'Holdall can’t read a PDF that needs a password. Use an unlocked copy, or attach this one and type the details.',
  },
  recognitionFailed: {
    title: 'Couldn’t read the text',
    message: 'Try again, or attach the document and type the details.',
  },
} satisfies Record<ScanProblem, { title: string; message: string }>;

interface ScanProblemSheetProps {
  problem: ScanProblem;
  onRetry: () => void;
  onAttach: () => void;
}

export function ScanProblemSheet({
  problem,
  onRetry,
  onAttach,
}: ScanProblemSheetProps): ReactElement {
  return (
    <ModalSheet
      {...SCAN_PROBLEM_TEXTS[problem]}
      footer={
        <>
          <ActionButton label="Try again" onPress={onRetry} />
          <ActionButton label="Attach it anyway" variant="secondary" onPress={onAttach} />
        </>
      }
      onDismiss={onRetry}
    />
  );
}
