import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../content/AppText';
import { createThemedStyles } from '../theme/appTheme';
import { DURATIONS, GUTTER, MAX_CONTENT_WIDTH, RADII, SPACING } from '../theme/dimensions';
import { useSheetRegistration } from './SheetHost';

const DISMISS_DISTANCE = 96;
/** In points per second. */
const DISMISS_VELOCITY = 800;
const SLIDE_TIMING = { duration: DURATIONS.transition };
const FADE_TIMING = { duration: DURATIONS.fade, reduceMotion: ReduceMotion.Never };

export interface ModalSheetProps {
  title: string;
  message?: string;
  /** Scrolls. It renders in the SheetHost, so it sees no context that the screen provides. */
  children?: ReactNode;
  /** Buttons that stay visible below `children`. */
  footer?: ReactNode;
  onDismiss: () => void;
}

function SheetView({ title, message, children, footer, onDismiss }: ModalSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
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

  useSheetRegistration(animateDismissal);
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

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const sheetStyle = useAnimatedStyle(() => {
    const slideOffset = isMotionReduced ? 0 : (1 - openFraction.get()) * windowHeight;
    return {
      opacity: isMotionReduced ? openFraction.get() : 1,
      transform: [{ translateY: slideOffset + dragOffset.get() }],
    };
  });

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={animateDismissal}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          role="button"
          aria-label="Close sheet"
          style={StyleSheet.absoluteFill}
          onPress={animateDismissal}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, GUTTER) }, sheetStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <AppText role="heading" variant="title" numberOfLines={3}>
                {title}
              </AppText>
            </View>
          </GestureDetector>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              message === undefined && styles.contentWithoutMessage,
            ]}
          >
            {message !== undefined && (
              <AppText variant="small" color="secondaryText">
                {message}
              </AppText>
            )}
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A bottom sheet. It is open while it is mounted. */
export function ModalSheet(props: ModalSheetProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <SheetView {...props} />
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
    backgroundColor: colors.surface,
  },
  header: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: SPACING.xs },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: RADII.round,
    opacity: 0.7,
    backgroundColor: colors.controlOutline,
  },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
  contentWithoutMessage: { paddingTop: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.lg },
}));
