import { AlertBanner, GUTTER, SPACING } from '@holdall/ui';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** A failure shown above the preview, because a snackbar would cover the shutter. */
export function CameraNotice({ messages }: { messages: string[] }): ReactElement | null {
  if (messages.length === 0) {
    return null;
  }
  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} style={styles.notice}>
      <AlertBanner tone="danger" message={messages.join('\n')} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 0, maxHeight: '30%', marginHorizontal: GUTTER, marginBottom: SPACING.sm },
});
