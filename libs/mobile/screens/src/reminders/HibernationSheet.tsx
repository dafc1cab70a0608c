import {
  dismissHibernationOffer,
  runSystemInteraction,
  selectIsHibernationOfferDue,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import { ConfirmationSheet } from '@holdall/ui';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';

export function HibernationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { appHibernation } = useServices();
  const [openSettings] = useAsyncAction(
    { operation: 'openSystemSettings', failureMessage: 'Couldn’t open your phone’s settings.' },
    async () => {
      await dispatch(runSystemInteraction(() => appHibernation.openSettings()));
      onClose();
    },
  );
  return (
    <ConfirmationSheet
      question="Keep reminders working?"
      consequence="Android pauses apps you haven’t opened for a few months, and their reminders stop. To prevent that, turn off “Pause app activity if unused” or “Manage app if unused” for Holdall."
      confirmLabel="Open settings"
      cancelLabel="Not now"
      onConfirm={openSettings}
      onCancel={onClose}
    />
  );
}

/** Offers the exemption once, after the first reminder that can notify. */
export function HibernationOfferSheet(): ReactElement | null {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isOfferDue = useAppSelector(selectIsHibernationOfferDue);
  return isFocused && isOfferDue ? (
    <HibernationSheet onClose={() => dispatch(dismissHibernationOffer())} />
  ) : null;
}
