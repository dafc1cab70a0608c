import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../content/AppText';
import { SPACING } from '../theme/dimensions';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';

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
      <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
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
