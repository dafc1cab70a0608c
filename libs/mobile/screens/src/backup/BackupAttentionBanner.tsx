import { isTransientFailure } from '@holdall/domain';
import {
  selectBackupFailure,
  selectBackupQuestion,
  selectBackupSetup,
  useAppSelector,
} from '@holdall/features';
import { AlertBanner } from '@holdall/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Tells the Vault's user that daily backups have stopped and will not resume by themselves. */
export function BackupAttentionBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const { isSetUp, isAutomatic } = useAppSelector(selectBackupSetup);
  const question = useAppSelector(selectBackupQuestion);
  const failure = useAppSelector(selectBackupFailure);
  const isBlocked =
    question !== undefined || (failure !== undefined && !isTransientFailure(failure));
  if (!isSetUp || !isAutomatic || !isBlocked) {
    return null;
  }
  return (
    <AlertBanner
      tone="warning"
      icon={CloudOff}
      message="Your backup needs attention"
      action={{
        label: 'Review',
        onPress: () => navigation.navigate('Tabs', { screen: 'Settings' }),
      }}
    />
  );
}
