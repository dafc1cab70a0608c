import { revealRecoveryKey, useAppDispatch } from '@holdall/features';
import { ActionButton, CategoryIcon, ListItem, ModalSheet, useShowSnackbar } from '@holdall/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../../common/useAsyncAction';
import { FAILURE_MESSAGES } from '../failureMessages';
import { RecoveryKeyPanel } from './RecoveryKeyPanel';

export function RecoveryKeyItem(): ReactElement {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const [recoveryKey, setRecoveryKey] = useState<string>();

  function hideKey(): void {
    setRecoveryKey(undefined);
  }

  const [showKey] = useAsyncAction(
    { operation: 'authenticate', failureMessage: 'Couldn’t show your recovery key.' },
    async () => {
      const result = await dispatch(revealRecoveryKey());
      if (result.status === 'revealed') {
        setRecoveryKey(result.recoveryKey);
      } else if (result.status === 'missing') {
        showSnackbar({ message: FAILURE_MESSAGES.keyMissing });
      }
    },
  );

  return (
    <>
      <ListItem
        leading={<CategoryIcon icon={KeyRound} tint="violet" />}
        title="Recovery key"
        hasChevron
        onPress={showKey}
      />
      {recoveryKey !== undefined && (
        <ModalSheet
          title="Your recovery key"
          message="You need it to restore on a new phone. Keep a copy in a password manager or on paper."
          footer={<ActionButton label="Done" onPress={hideKey} />}
          onDismiss={hideKey}
        >
          <RecoveryKeyPanel recoveryKey={recoveryKey} />
        </ModalSheet>
      )}
    </>
  );
}
