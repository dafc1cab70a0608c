import { ConfirmationSheet } from '@holdall/ui';
import type { ReactElement } from 'react';

interface DiscardSheetProps {
  question?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an edited form closes. */
export function DiscardSheet({
  question = 'Discard your changes?',
  onConfirm,
  onCancel,
}: DiscardSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      question={question}
      consequence="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
