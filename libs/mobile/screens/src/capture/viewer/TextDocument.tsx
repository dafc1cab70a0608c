import { limitRecognizedText, MAX_RECOGNIZED_TEXT_LENGTH } from '@holdall/domain';
import { AlertBanner, AppText, createThemedStyles, GUTTER, RADII, SPACING } from '@holdall/ui';
import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

/** Up to 2,000 characters that end at a line end where there is one: "a\nb" in "a\nb\n". */
const TEXT_BLOCK = /[^]{1,2000}(?:\n|$)|[^]{1,2000}/gu;
const FINAL_LINE_END = /\n$/;

/** Renders blocks, because iOS draws nothing for a text view that is too tall. */
export function TextDocument({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const blocks = useMemo(() => limitRecognizedText(text).match(TEXT_BLOCK) ?? [], [text]);
  return (
    <View style={styles.page}>
      {text.length > MAX_RECOGNIZED_TEXT_LENGTH && (
        <AlertBanner message="This is the beginning of a long file. Open the original to read it all." />
      )}
      <FlatList
        data={blocks}
        renderItem={({ item }) => <AppText selectable>{item.replace(FINAL_LINE_END, '')}</AppText>}
        style={styles.document}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  document: { borderRadius: RADII.panel, backgroundColor: colors.surface },
  content: { padding: SPACING.lg },
}));
