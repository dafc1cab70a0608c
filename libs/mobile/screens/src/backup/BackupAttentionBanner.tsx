import { isRecentBackup, isTransientFailure } from '@holdall/domain';
import {
  selectBackupFailure,
  selectBackupQuestion,
  selectBackupSetup,
  selectToday,
  useAppSelector,
} from '@holdall/features';
import { AlertBanner } from '@holdall/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Tells the Vault's user that daily backups need their action, or that retries keep failing. */
export function BackupAttentionBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const { isSetUp, isAutomatic, lastBackup } = useAppSelector(selectBackupSetup);
  const question = useAppSelector(selectBackupQuestion);
  const failure = useAppSelector(selectBackupFailure);
  const today = useAppSelector(selectToday);
  const hasRecentBackup = lastBackup !== undefined && isRecentBackup(lastBackup.createdAt, today);
  const isFailing = failure !== undefined && !(isTransientFailure(failure) && hasRecentBackup);
  const isBlocked = question !== undefined || isFailing;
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
