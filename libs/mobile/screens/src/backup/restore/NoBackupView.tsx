import { signOut, useAppDispatch } from '@holdall/features';
import { ActionButton, EmptyView, ScreenScrollView } from '@holdall/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useAsyncAction } from '../../common/useAsyncAction';
import { CloudIllustration } from '../CloudIllustration';
import { ImportSection } from './ImportSection';

export function NoBackupView({ onSignOut }: { onSignOut: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const [changeAccount, isSigningOut] = useAsyncAction(
    { operation: 'signIn', failureMessage: 'Couldn’t sign out.' },
    async () => {
      await dispatch(signOut());
      onSignOut();
    },
  );
  return (
    <ScreenScrollView>
      <EmptyView
        illustration={<CloudIllustration icon={CloudOff} />}
        title="No backup found"
        message="This account has no backup. Check that it’s the one you used on your old phone."
      >
        <ActionButton
          label="Use another account"
          variant="secondary"
          isBusy={isSigningOut}
          onPress={changeAccount}
        />
      </EmptyView>
      <ImportSection />
    </ScreenScrollView>
  );
}
