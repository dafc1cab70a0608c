import type { CloudBackup } from '@holdall/domain';
import { CategoryIcon, ListGroup, ListItem, ScreenHeader, ScreenLayout } from '@holdall/ui';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { BackAction } from '../../navigation/BackAction';
import { CloudIllustration } from '../CloudIllustration';
import { SignInStep } from '../SignInStep';
import { BackupListStep } from './BackupListStep';
import { ImportSection } from './ImportSection';
import { NoBackupView } from './NoBackupView';

export function RestoreScreen(): ReactElement {
  const [backups, setBackups] = useState<CloudBackup[]>();

  return (
    <ScreenLayout>
      <ScreenHeader variant="collapsing" title="Restore" leading={<BackAction />} />
      {!backups && (
        <SignInStep
          title="Restore"
          subtitle="Sign in as you did when you set up backup. You don’t need Plus to restore."
          onSignIn={setBackups}
        >
          <CloudIllustration icon={CloudDownload} />
          <ListGroup>
            <ListItem
              leading={<CategoryIcon icon={KeyRound} tint="violet" />}
              title="Have your key ready"
              subtitle="Holdall asks for your recovery key if it isn’t on this phone."
            />
          </ListGroup>
          <ImportSection />
        </SignInStep>
      )}
      {backups?.length === 0 && <NoBackupView onSignOut={() => setBackups(undefined)} />}
      {backups && backups.length > 0 && (
        <BackupListStep backups={backups} onDelete={() => setBackups([])} />
      )}
    </ScreenLayout>
  );
}
