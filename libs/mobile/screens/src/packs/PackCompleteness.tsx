import {
  describeFields,
  listActionableItems,
  listUnsavedItems,
  type ItemProgress,
  type PackProgress,
} from '@holdall/domain';
import { AppIcon, AppText, ListGroup, ProgressTrack, SPACING } from '@holdall/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IncompleteCardRow } from './IncompleteCardRow';
import { LockedItemsRow } from './LockedItemsRow';
import { UnsavedItemRow } from './UnsavedItemRow';

function IncompleteItemRow({ progress }: { progress: ItemProgress }): ReactElement {
  if (progress.fullestCard) {
    return <IncompleteCardRow card={progress.fullestCard} />;
  }
  return <UnsavedItemRow item={progress.item} subtitle={describeFields(progress.missingFields)} />;
}

export function PackCompleteness({ progress }: { progress: PackProgress }): ReactElement {
  const { pack, percent, isLocked, missingKeyCount } = progress;
  const lockedItems = isLocked ? listUnsavedItems(progress).map(({ item }) => item) : [];
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" font="semibold" style={styles.name}>
          {pack.name}
        </AppText>
        {missingKeyCount === 0 && <AppIcon icon={CircleCheck} size={18} color="successText" />}
        <AppText font="semibold">{percent}%</AppText>
      </View>
      <ProgressTrack percent={percent} label={pack.name} />
      {missingKeyCount > 0 && (
        <ListGroup style={styles.items}>
          {listActionableItems(progress).map((itemProgress) => (
            <IncompleteItemRow key={itemProgress.item.id} progress={itemProgress} />
          ))}
          {lockedItems.length > 0 && <LockedItemsRow packName={pack.name} items={lockedItems} />}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flex: 1 },
  items: { marginTop: SPACING.xs },
});
