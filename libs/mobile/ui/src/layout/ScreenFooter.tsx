import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/appTheme';
import { GUTTER, SPACING } from '../theme/dimensions';

interface ScreenFooterProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Actions below a screen's body. They stay above the keyboard. */
export function ScreenFooter({ children, style }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.footer, style]}>
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.page,
  },
}));
