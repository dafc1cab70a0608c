import { ActionButton, AlertBanner, ModalSheet } from '@holdall/ui';
import type { ReactElement } from 'react';

interface ImportNoticeSheetProps {
  notices: string[];
  onDismiss: () => void;
}

export function ImportNoticeSheet({ notices, onDismiss }: ImportNoticeSheetProps): ReactElement {
  return (
    <ModalSheet
      title={notices.length === 1 ? 'Check this file' : 'Check these files'}
      footer={<ActionButton label="OK" onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      {notices.map((notice, index) => (
        <AlertBanner key={index} tone="warning" message={notice} />
      ))}
    </ModalSheet>
  );
}
