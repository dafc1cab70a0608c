import type { Field } from '@holdall/domain';
import { ConfirmationSheet } from '@holdall/ui';
import type { ReactElement } from 'react';

interface FieldRemovalSheetProps {
  field: Field;
  onConfirm: () => void;
  onCancel: () => void;
}

export function FieldRemovalSheet({
  field,
  onConfirm,
  onCancel,
}: FieldRemovalSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      question={`Remove “${field.label}”?`}
      consequence="Its value goes too, once you save the card."
      confirmLabel="Remove field"
      isDestructive
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
