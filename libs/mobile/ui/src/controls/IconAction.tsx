import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon, type IconComponent } from '../content/AppIcon';
import type { ColorName } from '../theme/colors';
import { RADII, TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { TouchTarget, type TouchTargetProps } from './TouchTarget';

interface IconActionProps extends Omit<TouchTargetProps, 'children'> {
  icon: IconComponent;
  label: string;
  color?: ColorName;
  iconSize?: number;
}

export function IconAction({
  icon,
  label,
  color = 'secondaryText',
  iconSize = 20,
  style,
  ...targetProps
}: IconActionProps): ReactElement {
  return (
    <TouchTarget aria-label={label} style={[styles.target, style]} {...targetProps}>
      <AppIcon icon={icon} size={iconSize} color={color} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADII.round,
  },
});
