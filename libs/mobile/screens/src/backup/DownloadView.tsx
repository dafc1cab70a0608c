import { ActionButton, EmptyView, ProgressTrack, ScreenScrollView } from '@holdall/ui';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { CloudIllustration } from './CloudIllustration';
import { RecoveryKeyForm } from './recoveryKey/RecoveryKeyForm';
import type { BackupDownload } from './useBackupDownload';

/** The body of a screen while a backup is downloaded and decrypted. */
export function DownloadView({ download }: { download: BackupDownload }): ReactElement {
  const { percent, keyPrompt, cancelDownload } = download;
  if (keyPrompt && !keyPrompt.isAnswered) {
    return (
      <RecoveryKeyForm
        rejectedKey={keyPrompt.question.rejectedKey}
        onSubmit={keyPrompt.submitAnswer}
        onCancel={() => keyPrompt.submitAnswer()}
      />
    );
  }
  return (
    <ScreenScrollView>
      <EmptyView
        illustration={<CloudIllustration icon={CloudDownload} />}
        title="Opening your backup…"
        message="Keep Holdall open. It checks the backup before anything changes."
      >
        <ProgressTrack percent={percent} label="Download progress" />
        <ActionButton label="Cancel" variant="text" onPress={cancelDownload} />
      </EmptyView>
    </ScreenScrollView>
  );
}
