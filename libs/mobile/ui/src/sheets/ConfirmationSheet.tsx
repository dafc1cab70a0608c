import type { ReactElement, ReactNode } from 'react';
import { ActionButton } from '../controls/ActionButton';
import { ModalSheet } from './ModalSheet';

interface ConfirmationSheetProps {
  question: string;
  consequence: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  children?: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationSheet({
  question,
  consequence,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy,
  children,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps): ReactElement {
  return (
    <ModalSheet
      title={question}
      message={consequence}
      onDismiss={onCancel}
      footer={
        <>
          <ActionButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <ActionButton label={cancelLabel} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      {children}
    </ModalSheet>
  );
}
