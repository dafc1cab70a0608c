import { fitRegion, type LineFrame, type ScannedPage } from '@holdall/domain';
import { APP_THEMES, createThemedStyles, RADII } from '@holdall/ui';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

const HIGHLIGHT_PADDING = 2;
// Paper is light in both colour schemes, and only the dark scheme's amber reads as a highlighter.
const HIGHLIGHT_COLORS = APP_THEMES.dark.colors;

interface HighlightedPageProps {
  page: ScannedPage;
  highlights: { frame: LineFrame; isLowConfidence?: boolean }[];
  /** The image is zoomed to these. Without any, the whole page is shown. */
  zoomFrames?: LineFrame[];
  height: number;
  label: string;
}

function scaleHighlight({ left, top, width, height }: LineFrame, scale: number): LineFrame {
  return {
    left: left * scale - HIGHLIGHT_PADDING,
    top: top * scale - HIGHLIGHT_PADDING,
    width: width * scale + 2 * HIGHLIGHT_PADDING,
    height: height * scale + 2 * HIGHLIGHT_PADDING,
  };
}

export function HighlightedPage({
  page,
  highlights,
  zoomFrames = [],
  height,
  label,
}: HighlightedPageProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const imageFrame = fitRegion(page.imageSize, zoomFrames, { width, height });
  const scale = imageFrame.width / page.imageSize.width;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.panel, { height }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden style={[styles.page, imageFrame]}>
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri: page.imageUri }}
          style={StyleSheet.absoluteFill}
        />
        {highlights.map(({ frame, isLowConfidence }, index) => (
          <View
            key={index}
            style={[
              styles.highlight,
              isLowConfidence && styles.lowConfidenceHighlight,
              scaleHighlight(frame, scale),
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.panel,
    borderColor: colors.divider,
    backgroundColor: colors.panel,
  },
  page: { position: 'absolute' },
  highlight: {
    position: 'absolute',
    borderRadius: 3,
    opacity: 0.35,
    backgroundColor: HIGHLIGHT_COLORS.accentFill,
  },
  lowConfidenceHighlight: { backgroundColor: HIGHLIGHT_COLORS.warningText },
}));
