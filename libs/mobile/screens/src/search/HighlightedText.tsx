import type { TextSegment } from '@holdall/domain';
import { createThemedStyles, FONT_FAMILIES } from '@holdall/ui';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

/** Renders inside a text element, whose size it inherits. */
export function HighlightedText({ segments }: { segments: TextSegment[] }): ReactElement {
  const styles = useStyles();
  return (
    <>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: {
    fontFamily: FONT_FAMILIES.semibold,
    color: colors.text,
    backgroundColor: colors.searchHighlight,
  },
}));
