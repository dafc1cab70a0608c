import { CategoryIcon, ListGroup, ListItem } from '@holdall/ui';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { CloudIllustration } from '../CloudIllustration';

export function BackupBenefits(): ReactElement {
  return (
    <>
      <CloudIllustration icon={CloudUpload} />
      <ListGroup>
        <ListItem
          leading={<CategoryIcon icon={KeyRound} tint="violet" />}
          title="Only you can read it"
          subtitle="It’s encrypted on this phone, with a recovery key that we never see."
        />
        <ListItem
          leading={<CategoryIcon icon={RefreshCw} tint="teal" />}
          title="It keeps itself up to date"
          subtitle="On Wi-Fi, once a day, when you open Holdall. The last three backups are kept."
        />
        <ListItem
          leading={<CategoryIcon icon={UserRoundCheck} tint="sky" />}
          title="No new account"
          subtitle="Signing in only finds your backup. We don’t store your name or email address."
        />
      </ListGroup>
    </>
  );
}
