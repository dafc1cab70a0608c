import { TOMBSTONE_RETENTION_DAYS, type CardSummary } from '@holdall/domain';
import { deleteCard, undoCardDeletion, useAppDispatch } from '@holdall/features';
import {
  ConfirmationSheet,
  IconAction,
  ListGroup,
  MenuItem,
  ModalSheet,
  useShowSnackbar,
} from '@holdall/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../common/useAsyncAction';
import { useCloseScreen } from '../navigation/BackAction';
import { CalendarMenuItem } from './CalendarMenuItem';

export function CardMenu({ card }: { card: CardSummary }): ReactElement {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const showSnackbar = useShowSnackbar();
  const [openSheet, setOpenSheet] = useState<'menu' | 'deletion'>();

  const [undoDeletion] = useAsyncAction(
    { operation: 'restoreCard', failureMessage: 'The card is still in Recently deleted.' },
    () => dispatch(undoCardDeletion(card.id)),
  );
  const [confirmDeletion, isDeleting] = useAsyncAction(
    { operation: 'deleteCard', failureMessage: 'Couldn’t delete this card.' },
    async () => {
      await dispatch(deleteCard(card.id));
      closeScreen();
      showSnackbar({ message: 'Card deleted', action: { label: 'Undo', onPress: undoDeletion } });
    },
  );

  return (
    <>
      <IconAction
        icon={Ellipsis}
        iconSize={22}
        color="text"
        label="More actions"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ModalSheet title={card.title} onDismiss={() => setOpenSheet(undefined)}>
          <ListGroup>
            <CalendarMenuItem card={card} onClose={() => setOpenSheet(undefined)} />
            <MenuItem
              icon={Trash}
              title="Delete"
              isDestructive
              onPress={() => setOpenSheet('deletion')}
            />
          </ListGroup>
        </ModalSheet>
      )}
      {openSheet === 'deletion' && (
        <ConfirmationSheet
          question="Delete this card?"
          consequence={`Its reminders stop. You can bring it back from Recently deleted, in Settings, for ${TOMBSTONE_RETENTION_DAYS} days.`}
          confirmLabel="Delete card"
          isDestructive
          isBusy={isDeleting}
          onConfirm={confirmDeletion}
          onCancel={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
