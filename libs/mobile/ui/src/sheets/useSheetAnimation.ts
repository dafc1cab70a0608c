import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS } from '../theme/dimensions';

const DISMISS_DISTANCE = 96;
/** In points per second. */
const DISMISS_VELOCITY = 800;
const SLIDE_TIMING = { duration: DURATIONS.transition };
const FADE_TIMING = { duration: DURATIONS.fade, reduceMotion: ReduceMotion.Never };

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

interface SheetAnimation {
  /** Closes the sheet, then calls `onDismiss`. */
  animateDismissal: () => void;
  dragGesture: ReturnType<typeof usePanGesture>;
  backdropStyle: AnimatedViewStyle;
  sheetStyle: AnimatedViewStyle;
}

/** Opens a sheet on mount. It slides, or fades under Reduce Motion. */
export function useSheetAnimation(onDismiss: () => void): SheetAnimation {
  const windowHeight = useWindowDimensions().height;
  const isMotionReduced = useReducedMotion();
  const timing = isMotionReduced ? FADE_TIMING : SLIDE_TIMING;
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  function animateDismissal(): void {
    openFraction.set(
      withTiming(0, timing, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(onDismiss);
        }
      }),
    );
  }

  // Runs on every render, so that a sheet which its owner keeps mounted after onDismiss reopens.
  useEffect(() => {
    if (openFraction.get() === 0) {
      openFraction.set(withTiming(1, timing));
    }
  });

  const dragGesture = usePanGesture({
    onUpdate: (event) => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      'worklet';
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(animateDismissal);
      }
      dragOffset.set(withTiming(0, timing));
    },
  });

  const backdropStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: openFraction.get() }));
  const sheetStyle = useAnimatedStyle<ViewStyle>(() => {
    const slideOffset = isMotionReduced ? 0 : (1 - openFraction.get()) * windowHeight;
    return {
      opacity: isMotionReduced ? openFraction.get() : 1,
      transform: [{ translateY: slideOffset + dragOffset.get() }],
    };
  });

  return { animateDismissal, dragGesture, backdropStyle, sheetStyle };
}
