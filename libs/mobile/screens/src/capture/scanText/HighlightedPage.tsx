import type { RecognizedLine } from '@holdall/domain';
import type { RecognizedPage } from '@holdall/features';
import { createThemedStyles, RADII, SPACING, useAppTheme } from '@holdall/ui';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

interface HighlightedPageProps {
  page: RecognizedPage;
  highlightedLines: RecognizedLine[];
}

export function HighlightedPage({ page, highlightedLines }: HighlightedPageProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const frames = highlightedLines.flatMap((line) => line.frame ?? []);
  return (
    <View aria-hidden style={styles.panel}>
      <View style={styles.page}>
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri: page.imageUri }}
          resizeMode="contain"
          style={styles.page}
        />
        {/* A viewBox is fitted and centred exactly as the image is. */}
        <View style={StyleSheet.absoluteFill}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${page.imageSize.width} ${page.imageSize.height}`}
          >
            {frames.map(({ left, top, width, height }, index) => (
              <Rect
                key={index}
                x={left}
                y={top}
                width={width}
                height={height}
                fill={colors.accentFill}
                stroke={colors.accentFill}
                strokeWidth={height / 3}
                strokeLinejoin="round"
                opacity={0.35}
              />
            ))}
          </Svg>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    aspectRatio: 1.9,
    padding: SPACING.sm,
    borderRadius: RADII.panel,
    backgroundColor: colors.panel,
  },
  page: { flex: 1 },
}));
