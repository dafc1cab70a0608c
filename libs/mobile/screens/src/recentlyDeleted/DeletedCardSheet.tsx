import type { CardSummary } from '@holdall/domain';
import { purgeCards, restoreDeletedCard, useAppDispatch } from '@holdall/features';
import { ConfirmationSheet, ListGroup, MenuItem, ModalSheet, useShowSnackbar } from '@holdall/ui';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../common/useAsyncAction';
import { useRetryAfterUpgrade } from '../plus/useRetryAfterUpgrade';

interface DeletedCardSheetProps {
  card: CardSummary;
  onClose: () => void;
}

export function DeletedCardSheet({ card, onClose }: DeletedCardSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const retryAfterUpgrade = useRetryAfterUpgrade();
  const [isConfirmingPurge, setIsConfirmingPurge] = useState(false);

  const [restoreCard] = useAsyncAction(
    { operation: 'restoreCard', failureMessage: 'Couldn’t restore this card.' },
    async () => {
      const result = await retryAfterUpgrade(() => dispatch(restoreDeletedCard(card.id)));
      onClose();
      if (result === 'restored') {
        showSnackbar({ message: 'Card restored to your vault' });
      }
    },
  );
  const [purgeCard, isPurging] = useAsyncAction(
    { operation: 'purgeCards', failureMessage: 'Couldn’t delete this card.' },
    async () => {
      await dispatch(purgeCards([card.id]));
      onClose();
    },
  );

  if (isConfirmingPurge) {
    return (
      <ConfirmationSheet
        question="Delete this card for good?"
        consequence="The card and its attachments are removed from this phone. This can’t be undone."
        confirmLabel="Delete for good"
        isDestructive
        isBusy={isPurging}
        onConfirm={purgeCard}
        onCancel={onClose}
      />
    );
  }
  return (
    <ModalSheet title={card.title} onDismiss={onClose}>
      <ListGroup>
        <MenuItem icon={Undo2} title="Restore" onPress={restoreCard} />
        <MenuItem
          icon={Trash}
          title="Delete for good"
          isDestructive
          onPress={() => setIsConfirmingPurge(true)}
        />
      </ListGroup>
    </ModalSheet>
  );
}
