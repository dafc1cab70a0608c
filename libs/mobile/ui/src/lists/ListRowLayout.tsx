import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { TouchTarget } from '../controls/TouchTarget';
import { createThemedStyles } from '../theme/appTheme';
import { SPACING } from '../theme/dimensions';
import { useIsLargeText } from '../theme/useIsLargeText';

export interface ListRowLayoutProps extends AccessibilityProps {
  children: ReactNode;
  leading?: ReactNode;
  /** Static content at the end of the pressable area: a badge or an indicator. */
  trailing?: ReactNode;
  /** A control of its own beside the pressable area. */
  action?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  isCompact?: boolean;
}

/** The frame of a row with custom content. Its divider starts after `leading`. */
export function ListRowLayout({
  children,
  leading,
  trailing,
  action,
  onPress,
  isDisabled,
  isCompact = false,
  ...accessibilityProps
}: ListRowLayoutProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const endPadding = isLargeText ? SPACING.sm : SPACING.lg;
  const mainStyle = [styles.main, isLargeText && styles.largeTextMain];
  const content = (
    <>
      {leading}
      <View
        style={[
          styles.body,
          isCompact && styles.compactBody,
          !action && { paddingRight: endPadding },
        ]}
      >
        <View style={styles.content}>{children}</View>
        {trailing}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <TouchTarget
          {...accessibilityProps}
          isDisabled={isDisabled}
          style={mainStyle}
          onPress={onPress}
        >
          {content}
        </TouchTarget>
      ) : (
        <View {...accessibilityProps} style={mainStyle}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  largeTextMain: { gap: SPACING.sm, paddingLeft: SPACING.md },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 64,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  compactBody: { minHeight: 52 },
  content: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
