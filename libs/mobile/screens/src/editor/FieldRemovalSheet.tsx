import { formatCount, type Field } from '@holdall/domain';
import { ConfirmationSheet } from '@holdall/ui';
import type { ReactElement } from 'react';

interface FieldRemovalSheetProps {
  field: Field;
  reminderCount: number;
  onConfirm: () => void;
  onCancel: () => void;
}

export function FieldRemovalSheet({
  field,
  reminderCount,
  onConfirm,
  onCancel,
}: FieldRemovalSheetProps): ReactElement {
  const removedContent =
    reminderCount === 0
      ? 'Its value goes'
      : `Its date and ${formatCount(reminderCount, 'reminder')} go`;
  return (
    <ConfirmationSheet
      question={`Remove “${field.label}”?`}
      consequence={`${removedContent} too, once you save the card.`}
      confirmLabel="Remove field"
      isDestructive
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
