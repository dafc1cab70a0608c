import type { PackProgress } from '@holdall/domain';
import { AppText, ProgressTrack, SPACING } from '@holdall/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeSavedItems } from './progressText';

/** Counts ticked items, unlike the completeness percent, which counts their required keys. */
export function SavedItemsTrack({ progress }: { progress: PackProgress }): ReactElement {
  const { savedItemCount, items } = progress;
  const percent = items.length === 0 ? 100 : (savedItemCount * 100) / items.length;
  return (
    <View style={styles.container}>
      <AppText variant="caption" color="secondaryText">
        {describeSavedItems(progress)}
      </AppText>
      <View aria-hidden>
        <ProgressTrack percent={percent} label="Cards saved" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs } });
