import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppIcon, type IconComponent } from '../content/AppIcon';
import { AppText } from '../content/AppText';
import { createThemedStyles } from '../theme/appTheme';
import { GUTTER, RADII, SPACING, TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { TouchTarget } from './TouchTarget';

const CHIP_HEIGHT = 36;
const VERTICAL_HIT_SLOP = (TOUCH_TARGET_SIZE - CHIP_HEIGHT) / 2;

interface FilterChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  accessibleLabel?: string;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
}

export function FilterChip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  accessibleLabel,
  icon,
  trailingIcon,
}: FilterChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimaryFill' : 'text';
  return (
    <TouchTarget
      role={role}
      aria-label={accessibleLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      style={[styles.chip, isSelected && styles.selectedChip]}
      onPress={onPress}
    >
      {icon && <AppIcon icon={icon} size={16} color={color} />}
      <AppText variant="small" font="medium" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <AppIcon icon={trailingIcon} size={16} color={color} />}
    </TouchTarget>
  );
}

/** One line of chips that scrolls through the gutters. */
export function ScrollingChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  // hitSlop does not extend past the parent's bounds.
  scrollerContent: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: VERTICAL_HIT_SLOP,
  },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingVertical: VERTICAL_HIT_SLOP,
  },
}));
