import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../theme/appTheme';
import type { ColorName } from '../theme/colors';
import { RADII, SPACING } from '../theme/dimensions';
import { AppIcon, type IconComponent } from './AppIcon';
import { AppText } from './AppText';

const TONE_COLORS = {
  neutral: { background: 'subtleFill', foreground: 'secondaryText' },
  warning: { background: 'warningTint', foreground: 'warningText' },
  danger: { background: 'danger', foreground: 'onDanger' },
  success: { background: 'successTint', foreground: 'successText' },
  sensitive: { background: 'sensitiveTint', foreground: 'sensitiveText' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface StatusBadgeProps {
  label: string;
  tone?: keyof typeof TONE_COLORS;
  icon?: IconComponent;
}

export function StatusBadge({ label, tone = 'neutral', icon }: StatusBadgeProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <AppIcon icon={icon} size={13} color={foreground} />}
      <AppText variant="label" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 24,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.round,
  },
});
