import { formatCount, formatInstant } from '@holdall/domain';
import {
  backUpNow,
  cancelBackup,
  selectActiveCards,
  selectBackupPercent,
  selectBackupSetup,
  selectDateContext,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import {
  CategoryIcon,
  ConfirmationSheet,
  ListItem,
  ProgressTrack,
  SPACING,
  useShowSnackbar,
} from '@holdall/ui';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineAction } from '../../common/InlineAction';
import { useAsyncAction } from '../../common/useAsyncAction';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PlusBadge } from '../../plus/PlusBadge';
import { useUpgradeRequest } from '../../plus/useUpgradeRequest';

const BACKUP_ICON_SIZE = 40;
const BACKUP_ICON = <CategoryIcon icon={CloudUpload} tint="teal" size={BACKUP_ICON_SIZE} />;

function BackupProgressItem({ percent }: { percent: number }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <>
      <ListItem
        leading={BACKUP_ICON}
        title={`Backing up… ${percent}%`}
        subtitle="Keep Holdall open"
        action={
          <InlineAction
            label="Cancel"
            accessibleLabel="Cancel backup"
            largeTextIcon={X}
            onPress={() => dispatch(cancelBackup())}
          />
        }
      />
      <View style={styles.progress}>
        <ProgressTrack percent={percent} label="Backup progress" />
      </View>
    </>
  );
}

export function BackupStatusItem({ isLocked }: { isLocked: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showSnackbar = useShowSnackbar();
  const requestUpgrade = useUpgradeRequest();
  const percent = useAppSelector(selectBackupPercent);
  const { lastBackup } = useAppSelector(selectBackupSetup);
  const dateContext = useAppSelector(selectDateContext);
  const cardCount = useAppSelector((state) => selectActiveCards(state).length);
  const [isConfirmingCardLoss, setIsConfirmingCardLoss] = useState(false);
  const subtitle = lastBackup
    ? `Last backup ${formatInstant(lastBackup.createdAt, dateContext)}`
    : 'Not backed up yet';

  const [startBackup] = useAsyncAction(
    { operation: 'backUp', failureMessage: 'Couldn’t back up.' },
    async (isCardLossConfirmed: boolean) => {
      setIsConfirmingCardLoss(false);
      if (isLocked && !(await requestUpgrade('backup'))) {
        return;
      }
      const outcome = await dispatch(backUpNow({ isCardLossConfirmed }));
      if (outcome === 'backedUp') {
        showSnackbar({ message: 'Backup complete' });
      } else if (outcome === 'mostCardsMissing') {
        setIsConfirmingCardLoss(true);
      } else if (outcome === 'setupRequired' || outcome === 'otherInstallation') {
        navigation.navigate('BackupSetup');
      }
    },
  );

  if (percent !== undefined) {
    return <BackupProgressItem percent={percent} />;
  }
  return (
    <>
      <ListItem
        leading={BACKUP_ICON}
        title="Back up now"
        subtitle={subtitle}
        badge={isLocked && <PlusBadge />}
        hasChevron={isLocked || !lastBackup}
        onPress={() => startBackup(false)}
      />
      {isConfirmingCardLoss && lastBackup && (
        <ConfirmationSheet
          question="Back up with fewer cards?"
          consequence={`Your last backup has ${formatCount(lastBackup.cardCount, 'card')}, and this phone now has ${cardCount}. If you didn’t mean to remove them, use Restore instead.`}
          confirmLabel="Back up anyway"
          isDestructive
          onConfirm={() => startBackup(true)}
          onCancel={() => setIsConfirmingCardLoss(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The track starts under the title.
  progress: {
    paddingLeft: SPACING.lg + BACKUP_ICON_SIZE + SPACING.md,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
