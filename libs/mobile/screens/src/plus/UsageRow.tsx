import { PLAN_LIMITS } from '@holdall/domain';
import { AppText, ListRowLayout, ProgressTrack, SPACING } from '@holdall/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMIT_LABELS } from './limitText';

interface UsageRowProps {
  limitName: 'cards' | 'reminders';
  /** Can exceed the limit after a restore or a refund. */
  usedCount: number;
}

export function UsageRow({ limitName, usedCount }: UsageRowProps): ReactElement {
  const label = LIMIT_LABELS[limitName];
  const limit = PLAN_LIMITS[limitName].free;
  return (
    <ListRowLayout>
      <View style={styles.text}>
        <AppText variant="small" font="semibold">
          {label}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {usedCount} of {limit} used
        </AppText>
      </View>
      <ProgressTrack percent={Math.min(100, (usedCount * 100) / limit)} label={`${label} used`} />
    </ListRowLayout>
  );
}

const styles = StyleSheet.create({
  text: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
});
