import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/appTheme';
import { DURATIONS, RADII } from '../theme/dimensions';

const THUMB_TRAVEL = 20;

/** Draws a switch. The enclosing row has the role and handles the press. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS.fade }) }],
  }));
  return (
    <View aria-hidden style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.activeThumb, positionStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 52,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.round,
    borderColor: colors.controlOutline,
    backgroundColor: colors.subtleFill,
  },
  activeTrack: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
  thumb: {
    width: 16,
    height: 16,
    margin: 4,
    borderRadius: RADII.round,
    backgroundColor: colors.controlOutline,
  },
  activeThumb: { width: 24, height: 24, margin: 0, backgroundColor: colors.surface },
}));
