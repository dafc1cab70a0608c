import { formatCount, type PackProgress } from '@holdall/domain';
import {
  AppText,
  createThemedStyles,
  RADII,
  SPACING,
  StatusBadge,
  TouchTarget,
  useIsLargeText,
} from '@holdall/ui';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardIcon } from '../common/CardIcon';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { PlusBadge } from '../plus/PlusBadge';
import { useUpgradeRequest } from '../plus/useUpgradeRequest';
import { SavedItemsTrack } from './SavedItemsTrack';

export function PackTile({ progress }: { progress: PackProgress }): ReactElement {
  const { pack, isLocked, missingKeyCount } = progress;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useAppNavigation();
  const requestUpgrade = useUpgradeRequest();

  async function openPack(): Promise<void> {
    if (!isLocked || (await requestUpgrade('packs'))) {
      navigation.navigate('PackChecklist', { packId: pack.id });
    }
  }

  return (
    <TouchTarget style={[styles.tile, isLargeText && styles.wideTile]} onPress={openPack}>
      <View style={styles.topRow}>
        <CardIcon categoryId={pack.categoryId} size={48} />
        {isLocked && <PlusBadge />}
        {!isLocked && missingKeyCount === 0 && (
          <StatusBadge label="Done" tone="success" icon={Check} />
        )}
      </View>
      <AppText font="semibold" style={styles.name}>
        {pack.name}
      </AppText>
      {isLocked ? (
        <AppText variant="caption" color="secondaryText">
          {formatCount(pack.items.length, 'card')}
        </AppText>
      ) : (
        <SavedItemsTrack progress={progress} />
      )}
    </TouchTarget>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACING.md,
    minHeight: 184,
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.group,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: '100%' },
  // The negative margin lets the badge fit beside the icon on a 320 pt screen.
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginRight: -SPACING.sm,
  },
  name: { flexGrow: 1 },
}));
