import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon, type IconComponent } from '../content/AppIcon';
import { AppText } from '../content/AppText';
import { TouchTarget } from '../controls/TouchTarget';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';

interface HeaderActionProps {
  label: string;
  onPress: () => void;
  accessibleLabel?: string;
  icon?: IconComponent;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function HeaderAction({
  label,
  onPress,
  accessibleLabel,
  icon,
  isPrimary = false,
  isDisabled,
}: HeaderActionProps): ReactElement {
  return (
    <TouchTarget
      aria-label={accessibleLabel}
      isDisabled={isDisabled}
      style={[styles.action, icon && styles.actionWithIcon]}
      onPress={onPress}
    >
      {icon && <AppIcon icon={icon} size={26} />}
      <AppText
        font={isPrimary ? 'semibold' : 'regular'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  actionWithIcon: { paddingHorizontal: SPACING.xs },
});
