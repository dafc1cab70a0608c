import { deleteAllData, useAppDispatch } from '@holdall/features';
import { AlertBanner, CategoryIcon, ConfirmationSheet, ListItem } from '@holdall/ui';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../common/useAsyncAction';

function DeleteAllDataSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const [failureMessage, setFailureMessage] = useState<string>();
  const [deleteData, isDeleting] = useAsyncAction(
    {
      operation: 'deleteAllData',
      failureMessage: 'Couldn’t delete everything.',
      onFailure: setFailureMessage,
    },
    async () => {
      setFailureMessage(undefined);
      // On success, onboarding replaces this screen.
      await dispatch(deleteAllData());
    },
  );
  return (
    <ConfirmationSheet
      question="Delete all data?"
      consequence="Every card, attachment, draft, reminder and setting is erased from this phone. This can’t be undone."
      confirmLabel="Delete everything"
      isDestructive
      isBusy={isDeleting}
      onConfirm={deleteData}
      // The deletion cannot be cancelled, and a failure is shown in this sheet.
      onCancel={isDeleting ? () => undefined : onClose}
    >
      {failureMessage === undefined ? (
        <AlertBanner
          title="What stays"
          message="Your purchase, exports you’ve saved, and any cloud backup with its recovery key. To remove a backup, delete it under Backup first."
        />
      ) : (
        <AlertBanner tone="danger" message={failureMessage} />
      )}
    </ConfirmationSheet>
  );
}

export function DeleteAllDataItem(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListItem
        leading={<CategoryIcon icon={Eraser} tint="red" />}
        title="Delete all data"
        titleColor="danger"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DeleteAllDataSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
