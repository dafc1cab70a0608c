import { isLimitReached } from '@holdall/domain';
import {
  selectBackupSetup,
  selectPlan,
  setAutomaticBackup,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import { CategoryIcon, ListGroup, ListItem, SwitchItem, TitledSection } from '@holdall/ui';
import History from 'lucide-react-native/icons/history';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { DeleteBackupItem } from './DeleteBackupItem';
import { RecoveryKeyItem } from './recoveryKey/RecoveryKeyItem';
import { BackupNotice } from './status/BackupNotice';
import { BackupStatusItem } from './status/BackupStatusItem';
import { ExportItem } from './transfer/ExportItem';
import { ImportItem } from './transfer/ImportItem';

export function BackupSection(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { isSetUp, isAutomatic } = useAppSelector(selectBackupSetup);
  const isLocked = isLimitReached('backup', useAppSelector(selectPlan));
  return (
    <TitledSection title="Backup">
      <BackupNotice />
      <ListGroup>
        <BackupStatusItem isLocked={isLocked} />
        {isSetUp && !isLocked && (
          <SwitchItem
            leading={<CategoryIcon icon={RefreshCw} />}
            title="Daily backup"
            subtitle="On Wi-Fi, after a change"
            isOn={isAutomatic}
            onChange={(isOn) => dispatch(setAutomaticBackup(isOn))}
          />
        )}
        {isSetUp && <RecoveryKeyItem />}
        {isSetUp && <DeleteBackupItem />}
      </ListGroup>
      <ListGroup>
        <ListItem
          leading={<CategoryIcon icon={History} />}
          title="Restore"
          hasChevron
          onPress={() => navigation.navigate('Restore')}
        />
        <ExportItem />
        <ImportItem />
      </ListGroup>
    </TitledSection>
  );
}
