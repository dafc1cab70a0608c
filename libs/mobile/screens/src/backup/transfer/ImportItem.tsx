import { formatCount, type BackupFailure } from '@holdall/domain';
import { importExport, useAppDispatch, type ImportPreview } from '@holdall/features';
import { ActionButton, CategoryIcon, ListItem, ModalSheet, useShowSnackbar } from '@holdall/ui';
import FileInput from 'lucide-react-native/icons/file-input';
import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../../common/useAsyncAction';
import { FailureBanner } from '../FailureBanner';
import { usePrompt } from '../usePrompt';
import { ImportPreviewSheet } from './ImportPreviewSheet';

export function ImportItem({
  subtitle,
  onImport,
}: {
  subtitle?: string;
  onImport?: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const [preview, confirmImport, closePreview] = usePrompt<ImportPreview, true>();
  const [failure, setFailure] = useState<BackupFailure>();

  function clearFailure(): void {
    setFailure(undefined);
  }

  const [startImport, isImporting] = useAsyncAction(
    { operation: 'importExport', failureMessage: 'Couldn’t import this file.' },
    async () => {
      const result = await dispatch(importExport(confirmImport));
      closePreview();
      if (result.ok) {
        showSnackbar({
          message: `Imported ${formatCount(result.value.changes.cards.length, 'card')}`,
        });
        onImport?.();
      } else if (result.reason !== 'cancelled') {
        setFailure(result);
      }
    },
  );

  return (
    <>
      <ListItem
        leading={<CategoryIcon icon={FileInput} />}
        title="Import an export"
        subtitle={isImporting && !preview ? 'Opening…' : subtitle}
        hasChevron
        onPress={startImport}
      />
      {preview && <ImportPreviewSheet prompt={preview} />}
      {failure && (
        <ModalSheet
          title="Couldn’t import this file"
          footer={<ActionButton label="OK" onPress={clearFailure} />}
          onDismiss={clearFailure}
        >
          <FailureBanner title="Your vault is unchanged" failure={failure} />
        </ModalSheet>
      )}
    </>
  );
}
