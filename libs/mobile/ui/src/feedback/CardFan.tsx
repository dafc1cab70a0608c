import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CategoryIcon, type CategoryIconProps } from '../content/CategoryIcon';
import { createThemedStyles } from '../theme/appTheme';
import { RADII, SPACING } from '../theme/dimensions';

interface CardFanProps {
  center: CategoryIconProps;
  left?: CategoryIconProps;
  right?: CategoryIconProps;
}

function MiniatureCard({
  icon,
  style,
}: {
  icon?: CategoryIconProps;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {icon ? <CategoryIcon {...icon} /> : <View style={styles.emptyIcon} />}
      <View style={[styles.line, styles.longLine]} />
      <View style={styles.line} />
    </View>
  );
}

/** The illustration of an EmptyView: three fanned cards. */
export function CardFan({ center, left, right }: CardFanProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.fan}>
      <MiniatureCard icon={left} style={styles.leftCard} />
      <MiniatureCard icon={right} style={styles.rightCard} />
      <MiniatureCard icon={center} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fan: { alignItems: 'center', width: 260, height: 130 },
  card: {
    position: 'absolute',
    gap: SPACING.sm,
    width: 88,
    height: 104,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.group,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  leftCard: { top: 18, left: 12, transform: [{ rotate: '-12deg' }] },
  rightCard: { top: 18, right: 12, transform: [{ rotate: '12deg' }] },
  emptyIcon: {
    width: 40,
    height: 40,
    borderRadius: RADII.icon,
    backgroundColor: colors.subtleFill,
  },
  line: { width: '60%', height: 8, borderRadius: RADII.round, backgroundColor: colors.subtleFill },
  longLine: { width: '100%', marginTop: SPACING.xs },
}));
