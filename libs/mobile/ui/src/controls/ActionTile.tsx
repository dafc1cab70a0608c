import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppIcon, type IconComponent } from '../content/AppIcon';
import { AppText } from '../content/AppText';
import { createThemedStyles } from '../theme/appTheme';
import { RADII, SPACING } from '../theme/dimensions';
import { useIsLargeText } from '../theme/useIsLargeText';
import { TouchTarget } from './TouchTarget';

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <TouchTarget style={[styles.tile, isLargeText && styles.wideTile]} onPress={onPress}>
      <AppIcon icon={icon} />
      <AppText variant="caption" font="medium" align="center">
        {label}
      </AppText>
    </TouchTarget>
  );
}

/** Lays out tiles in one row, or two to a row with large text. */
export function ActionTileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 64,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.group,
    backgroundColor: colors.subtleFill,
  },
  wideTile: { flexBasis: '40%' },
}));
