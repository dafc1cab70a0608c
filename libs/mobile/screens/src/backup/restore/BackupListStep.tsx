import { formatCount, type BackupFailure, type CloudBackup } from '@holdall/domain';
import { restoreBackup, useAppDispatch, type BackupSummary } from '@holdall/features';
import {
  LargeTitle,
  ListGroup,
  ScreenScrollView,
  TitledSection,
  useShowSnackbar,
} from '@holdall/ui';
import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../../common/useAsyncAction';
import { DeleteBackupItem } from '../DeleteBackupItem';
import { DownloadView } from '../DownloadView';
import { FailureBanner } from '../FailureBanner';
import { useBackupDownload } from '../useBackupDownload';
import { usePrompt } from '../usePrompt';
import { BackupRow } from './BackupRow';
import { ImportSection } from './ImportSection';
import { RestoreConfirmation } from './RestoreConfirmation';
import { useOpenVault } from './useOpenVault';

interface BackupListStepProps {
  /** Latest first. */
  backups: CloudBackup[];
  onDelete: () => void;
}

export function BackupListStep({ backups, onDelete }: BackupListStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const openVault = useOpenVault();
  const [download, runDownload] = useBackupDownload();
  const [confirmation, confirmRestore, closeConfirmation] = usePrompt<BackupSummary, true>();
  const [failure, setFailure] = useState<BackupFailure>();

  const [startRestore] = useAsyncAction(
    { operation: 'restoreBackup', failureMessage: 'Couldn’t restore this backup.' },
    async (backup: CloudBackup) => {
      const isLatest = backup === backups[0];
      const result = await runDownload((options) =>
        dispatch(restoreBackup(backup, { ...options, isLatest, confirmRestore })),
      );
      if (result.ok) {
        showSnackbar({ message: `Restored ${formatCount(result.value.cardCount, 'card')}` });
        openVault();
      } else {
        closeConfirmation();
        setFailure(result);
      }
    },
  );

  if (confirmation) {
    return <RestoreConfirmation prompt={confirmation} />;
  }
  if (download) {
    return <DownloadView download={download} />;
  }
  return (
    <ScreenScrollView>
      <LargeTitle
        title="Restore"
        subtitle="Choose a backup. You’ll see what it holds before anything is replaced."
      />
      <FailureBanner
        title="Couldn’t restore this backup"
        failure={failure}
        note="Your vault is unchanged."
      />
      <ListGroup>
        {backups.map((backup, index) => (
          <BackupRow
            key={backup.id}
            backup={backup}
            isLatest={index === 0}
            onPress={() => startRestore(backup)}
          />
        ))}
      </ListGroup>
      <ImportSection />
      <TitledSection title="Manage">
        <ListGroup>
          <DeleteBackupItem onDelete={onDelete} />
        </ListGroup>
      </TitledSection>
    </ScreenScrollView>
  );
}
