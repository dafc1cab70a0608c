import { formatByteCount, formatInstant, type CloudBackup } from '@holdall/domain';
import { selectDateContext, useAppSelector } from '@holdall/features';
import { CategoryIcon, ListItem } from '@holdall/ui';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

interface BackupRowProps {
  backup: CloudBackup;
  isLatest: boolean;
  onPress: () => void;
}

export function BackupRow({ backup, isLatest, onPress }: BackupRowProps): ReactElement {
  const dateContext = useAppSelector(selectDateContext);
  return (
    <ListItem
      leading={
        isLatest ? <CategoryIcon icon={CloudCheck} tint="teal" /> : <CategoryIcon icon={History} />
      }
      title={isLatest ? 'Latest backup' : 'Earlier backup'}
      subtitle={`Made ${formatInstant(backup.createdAt, dateContext)} · ${formatByteCount(backup.bytes)}`}
      hasChevron
      onPress={onPress}
    />
  );
}
