import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { GUTTER, SPACING } from '../theme/dimensions';
import { useScreenBodyStyles, useScreenScrollProps } from './ScreenLayout';

/** The space between the caret and the keyboard: a field's message and a ScreenFooter fit in it. */
const KEYBOARD_CLEARANCE = 120;

interface ScreenScrollViewProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A screen's body. It scrolls the focused input clear of the keyboard. */
export function ScreenScrollView({ children, contentStyle }: ScreenScrollViewProps): ReactElement {
  const bodyStyles = useScreenBodyStyles();
  return (
    <View style={[styles.frame, bodyStyles.frame]}>
      <KeyboardAwareScrollView
        {...useScreenScrollProps()}
        tabIndex={0}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, bodyStyles.content, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
  },
});
