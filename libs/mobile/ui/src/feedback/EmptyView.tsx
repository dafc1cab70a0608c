import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../content/AppText';
import { SPACING } from '../theme/dimensions';

interface EmptyViewProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** ActionButtons. */
  children?: ReactNode;
}

/** An empty, error or permission state. Inside a ScreenScrollView it is centred vertically. */
export function EmptyView({
  illustration,
  title,
  message,
  children,
}: EmptyViewProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.block}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText variant="small" color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
      {children && <View style={styles.block}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  block: { gap: SPACING.sm, width: '100%', maxWidth: 310 },
});
