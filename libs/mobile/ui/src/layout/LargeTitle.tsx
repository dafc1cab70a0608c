import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../content/AppText';
import { SPACING } from '../theme/dimensions';

/** The first element of the body below a `collapsing` ScreenHeader. */
export function LargeTitle({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: string;
}): ReactElement {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="largeTitle">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="small" color="secondaryText">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs } });
