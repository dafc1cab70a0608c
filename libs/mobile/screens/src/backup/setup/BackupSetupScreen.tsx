import type { CloudBackup } from '@holdall/domain';
import {
  backUpNow,
  completeBackupSetup,
  createRecoveryKey,
  recordSetupFailure,
  revealRecoveryKey,
  useAppDispatch,
} from '@holdall/features';
import { ScreenHeader, ScreenLayout } from '@holdall/ui';
import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../../common/useAsyncAction';
import { BackAction, useCloseScreen } from '../../navigation/BackAction';
import { SignInStep } from '../SignInStep';
import { BackupBenefits } from './BackupBenefits';
import { ExistingBackupStep } from './ExistingBackupStep';
import { SaveKeyStep } from './SaveKeyStep';

type SetupStep =
  | { name: 'signIn' }
  | { name: 'existingBackup'; backup: CloudBackup }
  | { name: 'saveKey'; recoveryKey: string; isNewKey: boolean; backup?: CloudBackup };

export function BackupSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const [step, setStep] = useState<SetupStep>({ name: 'signIn' });

  function showNewKey(backup?: CloudBackup): void {
    setStep({
      name: 'saveKey',
      recoveryKey: dispatch(createRecoveryKey()),
      isNewKey: true,
      backup,
    });
  }

  async function handleSignIn([latestBackup]: CloudBackup[]): Promise<void> {
    if (latestBackup) {
      setStep({ name: 'existingBackup', backup: latestBackup });
      return;
    }
    const result = await dispatch(revealRecoveryKey());
    if (result.status === 'revealed') {
      setStep({ name: 'saveKey', recoveryKey: result.recoveryKey, isNewKey: false });
    } else if (result.status === 'missing') {
      showNewKey();
    }
  }

  const [finishSetup] = useAsyncAction(
    { operation: 'backUp', failureMessage: 'Couldn’t store your recovery key.' },
    async (recoveryKey: string, backup?: CloudBackup) => {
      await dispatch(completeBackupSetup(recoveryKey, backup));
      closeScreen();
      await dispatch(backUpNow());
    },
  );

  return (
    <ScreenLayout key={step.name}>
      <ScreenHeader variant="collapsing" title="Cloud backup" leading={<BackAction />} />
      {step.name === 'signIn' && (
        <SignInStep
          title="Cloud backup"
          subtitle="Lose your phone, and still get everything back."
          onSignIn={handleSignIn}
          onFailure={(failure) => dispatch(recordSetupFailure(failure))}
        >
          <BackupBenefits />
        </SignInStep>
      )}
      {step.name === 'existingBackup' && (
        <ExistingBackupStep
          backup={step.backup}
          onKeyFound={(recoveryKey) => finishSetup(recoveryKey, step.backup)}
          onStartOver={() => showNewKey(step.backup)}
        />
      )}
      {step.name === 'saveKey' && (
        <SaveKeyStep
          recoveryKey={step.recoveryKey}
          onConfirm={() => finishSetup(step.recoveryKey, step.backup)}
          onStartOver={step.isNewKey ? undefined : () => showNewKey()}
        />
      )}
    </ScreenLayout>
  );
}
