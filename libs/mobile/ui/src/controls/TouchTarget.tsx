import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  type AccessibilityProps,
  type Insets,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppTheme } from '../theme/appTheme';

export interface TouchTargetProps extends AccessibilityProps {
  children: ReactNode;
  onPress: () => void;
  isDisabled?: boolean;
  hitSlop?: Insets | number;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a ripple on Android and a highlight on iOS, clipped to `style`. */
export function TouchTarget({
  children,
  onPress,
  isDisabled = false,
  style,
  ...otherProps
}: TouchTargetProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      role="button"
      {...otherProps}
      borderless
      disabled={isDisabled}
      // Paper derives a borderless ripple from `borderless`, which Android would not clip.
      background={{ color: colors.pressedOverlay, foreground: true }}
      rippleColor={colors.pressedOverlay}
      underlayColor={colors.pressedOverlay}
      style={[style, isDisabled && !otherProps['aria-busy'] && styles.disabled]}
      onPress={() => onPress()}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } });
