import { CardFan, EmptyView, ScreenScrollView, type IconComponent } from '@holdall/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

interface SearchNoticeProps {
  icon: IconComponent;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Replaces the list. While the keyboard is open, it is compact so that its actions stay visible. */
export function SearchNotice({ icon, ...viewProps }: SearchNoticeProps): ReactElement {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <ScreenScrollView contentStyle={isKeyboardVisible && styles.topAligned}>
      <EmptyView
        {...viewProps}
        illustration={!isKeyboardVisible && <CardFan center={{ icon }} />}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ topAligned: { flexGrow: 0 } });
