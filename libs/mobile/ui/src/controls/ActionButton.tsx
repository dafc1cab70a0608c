import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppIcon, type IconComponent } from '../content/AppIcon';
import { AppText } from '../content/AppText';
import { useAppTheme } from '../theme/appTheme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { TouchTarget } from './TouchTarget';

const VARIANT_COLORS = {
  primary: { background: 'primaryFill', foreground: 'onPrimaryFill' },
  secondary: { background: 'subtleFill', foreground: 'text' },
  accent: { background: 'accentFill', foreground: 'onAccentFill' },
  danger: { background: 'danger', foreground: 'onDanger' },
  text: { background: undefined, foreground: 'text' },
} as const;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconComponent;
  accessibleLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibleLabel = label,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ActionButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <TouchTarget
      aria-label={accessibleLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        background && { backgroundColor: colors[background] },
        style,
      ]}
      onPress={onPress}
    >
      {/* The label stays in the layout while busy, so the width does not change. */}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <AppIcon icon={icon} size={isCompact ? 18 : 20} color={foreground} />}
        <AppText
          variant={isCompact ? 'small' : 'body'}
          font="semibold"
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  compactButton: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.md },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
