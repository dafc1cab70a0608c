import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../content/AppText';
import { createThemedStyles } from '../theme/appTheme';
import { GUTTER, SPACING } from '../theme/dimensions';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { IsScrolledContext } from './ScreenLayout';

interface ScreenHeaderProps {
  title: string;
  /**
   * `large` shows a large title that shrinks on scroll. `collapsing` shows the title only after the
   * body's own LargeTitle has scrolled away. `bar` always shows it, above a divider.
   */
  variant: 'large' | 'collapsing' | 'bar';
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  variant,
  leading,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const isCollapsed = use(IsScrolledContext) || variant === 'bar';
  const titleProps = {
    role: 'heading',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  } as const;

  if (variant === 'large') {
    return (
      <View style={[styles.header, styles.largeHeader, isCollapsed && styles.collapsedHeader]}>
        <AppText
          {...titleProps}
          variant={isCollapsed ? 'title' : 'largeTitle'}
          style={styles.largeTitle}
        >
          {title}
        </AppText>
        {trailing}
      </View>
    );
  }
  return (
    <View style={[styles.header, isCollapsed && styles.collapsedHeader]}>
      <View style={styles.side}>{leading}</View>
      {isCollapsed && (
        <AppText {...titleProps} font="semibold" style={styles.barTitle}>
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.trailingSide, !trailing && styles.emptySide]}>
        {trailing}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  largeHeader: { minHeight: 62, paddingHorizontal: GUTTER },
  collapsedHeader: { borderColor: colors.divider },
  // The padding keeps descenders inside the box that numberOfLines clips.
  largeTitle: { flex: 1, paddingVertical: SPACING.xs },
  barTitle: { flexShrink: 1 },
  side: { flexGrow: 1, flexBasis: 0, minWidth: 100, flexDirection: 'row', alignItems: 'center' },
  trailingSide: { justifyContent: 'flex-end' },
  emptySide: { minWidth: 0 },
}));
