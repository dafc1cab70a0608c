import { ActionButton, ConfirmationSheet } from '@holdall/ui';
import { useState, type ReactElement } from 'react';

export function StartOverButton({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionButton
        label="Start over with a new key"
        variant="text"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          question="Start over with a new key?"
          consequence="Holdall forgets the old key. Any backups made with it won’t open with the new one, and are deleted as new backups replace them."
          confirmLabel="Make a new key"
          isDestructive
          onConfirm={onConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
