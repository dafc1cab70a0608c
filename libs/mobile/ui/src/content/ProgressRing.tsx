import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useAppTheme } from '../theme/appTheme';
import { DURATIONS } from '../theme/dimensions';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING_SIZES = {
  regular: { diameter: 68, strokeWidth: 7, textVariant: 'body' },
  large: { diameter: 104, strokeWidth: 10, textVariant: 'headline' },
} as const;

interface ProgressRingProps {
  /** 0 to 100. */
  percent: number;
  label: string;
  size?: keyof typeof RING_SIZES;
}

/** Drawn in the colours of a SummaryPanel. */
export function ProgressRing({
  percent,
  label,
  size = 'regular',
}: ProgressRingProps): ReactElement {
  const { colors } = useAppTheme();
  const { diameter, strokeWidth, textVariant } = RING_SIZES[size];
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth, fill: 'none' };

  const dashOffset = useSharedValue(circumference);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
  useEffect(() => {
    dashOffset.set(
      withTiming(circumference * (1 - percent / 100), { duration: DURATIONS.transition }),
    );
  }, [circumference, dashOffset, percent]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <View style={styles.circles}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.panelTrack} />
          {percent > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors.accentFill}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {percent === 100 ? (
        <AppIcon icon={Check} size={diameter / 2.5} color="panelText" />
      ) : (
        <AppText variant={textVariant} font="bold" color="panelText" allowFontScaling={false}>
          {percent}%
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
