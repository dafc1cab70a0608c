import { AppText, CategoryIcon, createThemedStyles, RADII, SPACING } from '@holdall/ui';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { HeroPanel } from '../plus/HeroPanel';
import type { IllustrationRow } from './introductionPanels';

// At a font scale of 1.
const STACK_WIDTH = 358;
const ROW_GAP = 20;

function TiltedRow({ row }: { row: IllustrationRow }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, { transform: [{ rotate: `${row.rotationDegrees}deg` }] }]}>
      <CategoryIcon icon={row.icon} tint={row.tint} />
      <View style={styles.text}>
        <AppText font="semibold">{row.title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {row.subtitle}
        </AppText>
      </View>
      {row.badge}
    </View>
  );
}

/** A stack of example rows, scaled down to the space that the panel's text leaves. */
export function PanelIllustration({ rows }: { rows: readonly IllustrationRow[] }): ReactElement {
  const styles = useStyles();
  const fontScale = Math.max(1, useWindowDimensions().fontScale);
  const stackWidth = STACK_WIDTH * fontScale;
  const [panelSize, setPanelSize] = useState<LayoutRectangle>();
  const [stackHeight, setStackHeight] = useState<number>();
  const scale =
    panelSize && stackHeight
      ? Math.min(1, panelSize.width / stackWidth, panelSize.height / stackHeight)
      : undefined;

  return (
    <HeroPanel
      aria-hidden
      style={styles.panel}
      onLayout={(event) => setPanelSize(event.nativeEvent.layout)}
    >
      <View
        style={[
          styles.stack,
          { width: stackWidth, gap: ROW_GAP * fontScale },
          scale ? { transform: [{ scale }] } : styles.unmeasured,
        ]}
        onLayout={(event) => setStackHeight(event.nativeEvent.layout.height)}
      >
        {rows.map((row) => (
          <TiltedRow key={row.title} row={row} />
        ))}
      </View>
    </HeroPanel>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', minHeight: 160 },
  stack: {
    position: 'absolute',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  unmeasured: { opacity: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.group,
    borderColor: colorScheme === 'dark' ? colors.panelTrack : colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 12px 24px ${colors.backdrop}`,
  },
  text: { flex: 1 },
}));
