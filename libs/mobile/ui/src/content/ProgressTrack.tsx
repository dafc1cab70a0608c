import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/appTheme';
import { DURATIONS, RADII } from '../theme/dimensions';

interface ProgressTrackProps {
  /** 0 to 100. */
  percent: number;
  label: string;
}

export function ProgressTrack({ percent, label }: ProgressTrackProps): ReactElement {
  const styles = useStyles();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: DURATIONS.transition }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    borderRadius: RADII.round,
    overflow: 'hidden',
    backgroundColor: colors.subtleFill,
  },
  fill: { height: '100%', borderRadius: RADII.round, backgroundColor: colors.accentFill },
}));
