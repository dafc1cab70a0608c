import type { BackupFailure } from '@holdall/domain';
import { deleteCloudBackups, useAppDispatch } from '@holdall/features';
import { CategoryIcon, ConfirmationSheet, ListItem, useShowSnackbar } from '@holdall/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../common/useAsyncAction';
import { FailureBanner } from './FailureBanner';

export function DeleteBackupItem({ onDelete }: { onDelete?: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const [sheet, setSheet] = useState<{ failure?: BackupFailure }>();

  const [deleteBackups, isDeleting] = useAsyncAction(
    { operation: 'deleteBackup', failureMessage: 'Couldn’t delete your backup.' },
    async () => {
      const result = await dispatch(deleteCloudBackups());
      setSheet(result.ok ? undefined : { failure: result });
      if (result.ok) {
        showSnackbar({ message: 'Cloud backup deleted' });
        onDelete?.();
      }
    },
  );

  return (
    <>
      <ListItem
        leading={<CategoryIcon icon={CloudOff} tint="red" />}
        title="Delete cloud backup"
        titleColor="danger"
        onPress={() => setSheet({})}
      />
      {sheet && (
        <ConfirmationSheet
          question="Delete your cloud backup?"
          consequence="Every backup is deleted for good, you’re signed out, and backup is turned off. The cards on this phone stay."
          confirmLabel="Delete all backups"
          isDestructive
          isBusy={isDeleting}
          onConfirm={deleteBackups}
          onCancel={() => setSheet(undefined)}
        >
          {sheet.failure && (
            <FailureBanner title="Couldn’t delete your backup" failure={sheet.failure} />
          )}
        </ConfirmationSheet>
      )}
    </>
  );
}
