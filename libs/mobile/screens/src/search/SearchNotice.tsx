import { CardFan, EmptyView, ScreenScrollView, type IconComponent } from '@holdall/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const MIN_ILLUSTRATED_WINDOW_HEIGHT = 660;

interface SearchNoticeProps {
  icon: IconComponent;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Replaces the list. It omits its illustration when that would push the actions out of view. */
export function SearchNotice({ icon, ...viewProps }: SearchNoticeProps): ReactElement {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isWindowTall = useWindowDimensions().height >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  return (
    <ScreenScrollView contentStyle={isKeyboardVisible && styles.topAligned}>
      <EmptyView
        {...viewProps}
        illustration={isWindowTall && !isKeyboardVisible && <CardFan center={{ icon }} />}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ topAligned: { flexGrow: 0 } });
