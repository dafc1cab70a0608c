import { formatCount, formatInstant, type BackupFailure, type CloudBackup } from '@holdall/domain';
import {
  findBackupKey,
  selectActiveCards,
  selectDateContext,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import { ActionButton, ConfirmationSheet, EmptyView } from '@holdall/ui';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState, type ReactElement } from 'react';
import { BodyWithActions } from '../../common/BodyWithActions';
import { useAsyncAction } from '../../common/useAsyncAction';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CloudIllustration } from '../CloudIllustration';
import { DownloadView } from '../DownloadView';
import { FailureBanner } from '../FailureBanner';
import { useBackupDownload } from '../useBackupDownload';
import { StartOverButton } from './StartOverButton';

interface ExistingBackupStepProps {
  backup: CloudBackup;
  /** The user wants this phone's vault backed up, and `recoveryKey` opens `backup`. */
  onKeyFound: (recoveryKey: string) => void;
  onStartOver: () => void;
}

export function ExistingBackupStep({
  backup,
  onKeyFound,
  onStartOver,
}: ExistingBackupStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const dateContext = useAppSelector(selectDateContext);
  const cardCount = useAppSelector((state) => selectActiveCards(state).length);
  const [download, runDownload] = useBackupDownload();
  const [isConfirming, setIsConfirming] = useState(false);
  const [failure, setFailure] = useState<BackupFailure>();

  const [findKey] = useAsyncAction(
    { operation: 'backUp', failureMessage: 'Couldn’t check your recovery key.' },
    async () => {
      setIsConfirming(false);
      const result = await runDownload((options) => dispatch(findBackupKey(backup, options)));
      if (result.ok) {
        onKeyFound(result.value);
      } else {
        setFailure(result);
      }
    },
  );

  if (download) {
    return <DownloadView download={download} />;
  }
  const actions = (
    <>
      <ActionButton label="Restore it" onPress={() => navigation.replace('Restore')} />
      <ActionButton
        label="Back up this phone instead"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <StartOverButton onConfirm={onStartOver} />
    </>
  );
  return (
    <>
      <BodyWithActions actions={actions}>
        <FailureBanner title="Couldn’t open your backup" failure={failure} />
        <EmptyView
          illustration={<CloudIllustration icon={CloudCheck} />}
          title="You already have a backup"
          message={`Last backup ${formatInstant(backup.createdAt, dateContext)}. Nothing is uploaded until you choose.`}
        />
      </BodyWithActions>
      {isConfirming && (
        <ConfirmationSheet
          question="Back up this phone instead?"
          consequence={`This phone’s vault, with ${formatCount(cardCount, 'card')}, becomes your latest backup. Only the last three backups are kept.`}
          confirmLabel="Back up this phone"
          isDestructive
          onConfirm={findKey}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
