import { selectToday, selectWidgetSnapshot, useAppSelector } from '@holdall/features';
import { createThemedStyles, RADII, SPACING } from '@holdall/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../common/services';
import { HelpPicture } from './HelpPicture';
import { MediumWidgetDrawing, SmallWidgetDrawing } from './WidgetDrawings';

const VISIBLE_ROW_COUNT = 3;

function BlankIconRow({
  iconCount,
  isRound,
}: {
  iconCount: number;
  isRound?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.iconRow}>
      {Array.from({ length: iconCount }, (_, index) => (
        <View key={index} style={[styles.icon, isRound && styles.roundIcon]} />
      ))}
    </View>
  );
}

/** A home screen with the platform's widget sizes, drawn from the snapshot that the widget reads. */
export function WidgetPicture(): ReactElement {
  const styles = useStyles();
  const { platform } = useServices();
  const today = useAppSelector(selectToday);
  const rows = useAppSelector(selectWidgetSnapshot).rows.slice(0, VISIBLE_ROW_COUNT);
  const rowsText = rows.map((row) => `${row.title}, ${row.caption}`).join('; ') || 'No dates ahead';
  return (
    <HelpPicture description={`Your widget today: ${rowsText}`}>
      <MediumWidgetDrawing rows={rows} today={today} />
      {platform === 'ios' ? (
        <View style={styles.secondRow}>
          <View style={styles.smallWidget}>
            <SmallWidgetDrawing rows={rows} today={today} />
          </View>
          <View style={styles.iconGrid}>
            <BlankIconRow iconCount={2} />
            <BlankIconRow iconCount={2} />
          </View>
        </View>
      ) : (
        <BlankIconRow iconCount={4} isRound />
      )}
    </HelpPicture>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  secondRow: { flexDirection: 'row', gap: SPACING.md },
  smallWidget: { width: 156 },
  iconGrid: { flex: 1, justifyContent: 'space-evenly' },
  iconRow: { flexDirection: 'row', justifyContent: 'space-around', gap: SPACING.sm },
  icon: {
    flex: 1,
    maxWidth: 56,
    aspectRatio: 1,
    borderRadius: RADII.group,
    opacity: 0.6,
    backgroundColor: colors.panelTrack,
  },
  roundIcon: { borderRadius: RADII.round },
}));
