import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/appTheme';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/dimensions';

const COLLAPSE_SCROLL_OFFSET = 32;

export const IsScrolledContext = createContext(false);
const BottomInsetContext = createContext(0);
const SetIsScrolledContext = createContext<((isScrolled: boolean) => void) | undefined>(undefined);

interface ScreenLayoutProps {
  /** A ScreenHeader, a ScreenScrollView or GroupedList, and optionally a ScreenFooter. */
  children: ReactNode;
  /** The tab bar applies the bottom inset of a tab's screen. */
  hasTabBar?: boolean;
}

/** Owns the page colour, the safe area and the maximum width. */
export function ScreenLayout({ children, hasTabBar = false }: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.page, insetStyle]}>
      <View style={styles.column}>
        <SetIsScrolledContext value={setIsScrolled}>
          <IsScrolledContext value={isScrolled}>
            <BottomInsetContext value={insetStyle.paddingBottom}>{children}</BottomInsetContext>
          </IsScrolledContext>
        </SetIsScrolledContext>
      </View>
    </View>
  );
}

/** Returns the props that connect a scroll view to the enclosing screen's header. */
export function useScreenScrollProps(): Pick<
  ScrollViewProps,
  'onScroll' | 'scrollEventThrottle' | 'keyboardShouldPersistTaps'
> {
  const setIsScrolled = use(SetIsScrolledContext);
  // The header expands again when a scrolled body is replaced by another.
  useEffect(() => () => setIsScrolled?.(false), [setIsScrolled]);
  return {
    onScroll: (event) =>
      setIsScrolled?.(event.nativeEvent.contentOffset.y > COLLAPSE_SCROLL_OFFSET),
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'handled',
  };
}

/** Returns the styles that let a body scroll under the home bar, and end above it. */
export function useScreenBodyStyles(): { frame: ViewStyle; content: ViewStyle } {
  const bottomInset = use(BottomInsetContext);
  return {
    frame: { marginBottom: -bottomInset },
    content: { paddingBottom: bottomInset + SPACING.xl },
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
