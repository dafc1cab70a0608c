import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../content/AppText';
import { useDoubleTapGuard } from '../controls/useDoubleTapGuard';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { createThemedStyles } from '../theme/appTheme';
import { GUTTER, MAX_CONTENT_WIDTH, RADII, SPACING } from '../theme/dimensions';
import { useIsLargeText } from '../theme/useIsLargeText';
import { useSheetRegistration } from './SheetHost';
import { SheetScrollView } from './SheetScrollView';
import { useSheetAnimation } from './useSheetAnimation';

interface ModalSheetProps {
  title: string;
  message?: string;
  /** Scrolls. It renders in the SheetHost, so it sees no context that the screen provides. */
  children?: ReactNode;
  /** Buttons that stay visible below `children`. With large text they scroll with it. */
  footer?: ReactNode;
  onDismiss: () => void;
}

function SheetView({ title, message, children, footer, onDismiss }: ModalSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const bottomPadding = Math.max(insets.bottom, GUTTER);
  const { animateDismissal, dragGesture, backdropStyle, sheetStyle } = useSheetAnimation(onDismiss);
  useSheetRegistration(animateDismissal);
  useAnnouncement(title);

  // A tap outside is also how a keyboard is closed, and that must not discard the typed text.
  function handleBackdropPress(): void {
    if (KeyboardController.isVisible()) {
      Keyboard.dismiss();
    } else {
      animateDismissal();
    }
  }

  return (
    <View
      {...useDoubleTapGuard(title)}
      // A collapsed view would not receive VoiceOver's escape gesture.
      collapsable={false}
      role="dialog"
      aria-modal
      aria-label={title}
      style={styles.dialog}
      onAccessibilityEscape={animateDismissal}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          role="button"
          aria-label="Close sheet"
          style={StyleSheet.absoluteFill}
          onPress={handleBackdropPress}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom padding, except for one gutter.
        keyboardVerticalOffset={GUTTER - bottomPadding}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View style={[styles.sheet, { paddingBottom: bottomPadding }, sheetStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <AppText role="heading" variant="title" numberOfLines={3}>
                {title}
              </AppText>
            </View>
          </GestureDetector>
          <SheetScrollView
            contentStyle={[styles.content, message === undefined && styles.contentWithoutMessage]}
          >
            {message !== undefined && (
              <AppText variant="small" color="secondaryText">
                {message}
              </AppText>
            )}
            {children}
            {isLargeText && footer}
          </SheetScrollView>
          {footer && !isLargeText && <View style={styles.footer}>{footer}</View>}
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
  // axe-core ranks any positive zIndex, such as a sortable tile's, above a sheet without one.
  dialog: { ...StyleSheet.absoluteFill, zIndex: 100 },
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
