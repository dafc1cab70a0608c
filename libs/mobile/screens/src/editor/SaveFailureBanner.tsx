import { AlertBanner, GUTTER, SPACING } from '@holdall/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** Hidden while the keyboard is open: on a small phone, the two leave no room for the form. */
export function SaveFailureBanner({ message }: { message: string }): ReactElement | null {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <AlertBanner tone="danger" title="Not saved" message={message} />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: GUTTER, paddingTop: SPACING.md } });
