import { RADII, SPACING, useAppTheme } from '@holdall/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Pagination } from 'react-native-reanimated-carousel';

const DOT_SHAPE = { width: 8, height: 8, borderRadius: RADII.round };

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
  /** The carousel's position in pages, which is fractional during a swipe. */
  progress: SharedValue<number>;
}

export function PageIndicator({
  pageIndex,
  pageCount,
  progress,
}: PageIndicatorProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View accessible role="img" aria-label={`Page ${pageIndex + 1} of ${pageCount}`}>
      <Pagination
        count={pageCount}
        progress={progress}
        containerStyle={styles.dots}
        dotStyle={{ ...DOT_SHAPE, opacity: 0.4, backgroundColor: colors.controlOutline }}
        activeDotStyle={{ ...DOT_SHAPE, opacity: 1, backgroundColor: colors.primaryFill }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
