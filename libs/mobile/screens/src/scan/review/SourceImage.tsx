import {
  fitRegion,
  locateLine,
  type LineFrame,
  type ReviewItem,
  type ScannedPage,
} from '@holdall/domain';
import { APP_THEMES, createThemedStyles, RADII } from '@holdall/ui';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

interface SourceImageProps {
  pages: ScannedPage[];
  items: ReviewItem[];
  height: number;
  label: string;
}

interface Highlight {
  lineIndex: number;
  page: ScannedPage;
  frame: LineFrame;
  /** The ticked values that were read from the line. */
  items: ReviewItem[];
}

const HIGHLIGHT_PADDING = 2;
// Paper is light in both colour schemes, and only the dark scheme's amber reads as a highlighter.
const HIGHLIGHT_COLORS = APP_THEMES.dark.colors;

function listHighlights(pages: ScannedPage[], items: ReviewItem[]): Highlight[] {
  return [...new Set(items.flatMap((item) => item.lineIndexes))].flatMap((lineIndex) => {
    const location = locateLine(pages, lineIndex);
    const lineItems = items.filter(
      (item) => item.isIncluded && item.lineIndexes.includes(lineIndex),
    );
    return location?.line.frame
      ? { lineIndex, page: location.page, frame: location.line.frame, items: lineItems }
      : [];
  });
}

function scaleHighlight({ left, top, width, height }: LineFrame, scale: number): LineFrame {
  return {
    left: left * scale - HIGHLIGHT_PADDING,
    top: top * scale - HIGHLIGHT_PADDING,
    width: width * scale + 2 * HIGHLIGHT_PADDING,
    height: height * scale + 2 * HIGHLIGHT_PADDING,
  };
}

/** Shows the page of the first of `items`, zoomed to the lines that they were read from. */
export function SourceImage({
  pages,
  items,
  height,
  label,
}: SourceImageProps): ReactElement | null {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const allHighlights = listHighlights(pages, items);
  const page = allHighlights[0]?.page ?? pages[0];
  if (!page) {
    return null;
  }
  const highlights = allHighlights.filter((highlight) => highlight.page === page);
  const imageFrame = fitRegion(
    page.imageSize,
    highlights.map(({ frame }) => frame),
    { width, height },
  );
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
        {highlights
          .filter((highlight) => highlight.items.length > 0)
          .map((highlight) => (
            <View
              key={highlight.lineIndex}
              style={[
                styles.highlight,
                highlight.items.some((item) => item.isLowConfidence) &&
                  styles.lowConfidenceHighlight,
                scaleHighlight(highlight.frame, scale),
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
