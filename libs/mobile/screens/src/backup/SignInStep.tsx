import type { BackupFailure, CloudBackup } from '@holdall/domain';
import { listBackupsIfSignedIn, listCloudBackups, useAppDispatch } from '@holdall/features';
import { LargeTitle, LoadingPlaceholder, ScreenScrollView } from '@holdall/ui';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { BodyWithActions } from '../common/BodyWithActions';
import { useAsyncAction } from '../common/useAsyncAction';
import { FailureBanner } from './FailureBanner';
import { SignInButton } from './SignInButton';

const ACTION_OPTIONS = { operation: 'signIn', failureMessage: 'Couldn’t sign in.' } as const;

interface SignInStepProps {
  title: string;
  subtitle: string;
  children: ReactNode;
  /** Receives the owner's backups, latest first. */
  onSignIn: (backups: CloudBackup[]) => void | Promise<void>;
  onFailure?: (failure: BackupFailure) => Promise<void>;
}

/** The first step of set-up and of Restore. It is skipped when a session exists. */
export function SignInStep({
  title,
  subtitle,
  children,
  onSignIn,
  onFailure,
}: SignInStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const [failure, setFailure] = useState<BackupFailure>();
  const [isCheckingSession, setIsCheckingSession] = useState(true);

  const [signIn, isSigningIn] = useAsyncAction(ACTION_OPTIONS, async () => {
    setFailure(undefined);
    const result = await dispatch(listCloudBackups());
    if (result.ok) {
      await onSignIn(result.value);
    } else {
      setFailure(result);
      await onFailure?.(result);
    }
  });

  const [resumeSession] = useAsyncAction(ACTION_OPTIONS, async () => {
    const backups = await dispatch(listBackupsIfSignedIn());
    if (backups) {
      await onSignIn(backups);
    }
  });
  const handleMount = useEffectEvent(resumeSession);
  useEffect(() => {
    void handleMount().then(() => setIsCheckingSession(false));
  }, []);

  if (isCheckingSession) {
    return (
      <ScreenScrollView>
        <LargeTitle title={title} subtitle="Looking for your backups…" />
        <LoadingPlaceholder />
      </ScreenScrollView>
    );
  }
  const actions = (
    <>
      <FailureBanner title="Backup unavailable" failure={failure} />
      <SignInButton isBusy={isSigningIn} onPress={signIn} />
    </>
  );
  return (
    <BodyWithActions actions={actions}>
      <LargeTitle title={title} subtitle={subtitle} />
      {children}
    </BodyWithActions>
  );
}
