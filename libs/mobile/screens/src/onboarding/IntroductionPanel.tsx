import { AppText, GUTTER, MAX_BAR_FONT_SCALE, SPACING } from '@holdall/ui';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { PanelContent } from './introductionPanels';
import { PanelIllustration } from './PanelIllustration';

/** Below this width, a line of a title does not fit in the `largeTitle` variant. */
const MIN_LARGE_TITLE_WIDTH = 350;

interface IntroductionPanelProps {
  content: PanelContent;
  width: number;
}

export function IntroductionPanel({ content, width }: IntroductionPanelProps): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <PanelIllustration rows={content.rows} />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={width < MIN_LARGE_TITLE_WIDTH ? 'headline' : 'largeTitle'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {content.title}
        </AppText>
        <AppText color="secondaryText">{content.message}</AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  text: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
