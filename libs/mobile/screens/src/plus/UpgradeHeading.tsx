import { AppText, MAX_BAR_FONT_SCALE, SPACING, type IconComponent } from '@holdall/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HeroPanel } from './HeroPanel';
import { PlusIcon } from './PlusIcon';

interface UpgradeHeadingProps {
  title: string;
  message: string;
  icon?: IconComponent;
}

export function UpgradeHeading({ title, message, icon }: UpgradeHeadingProps): ReactElement {
  return (
    <HeroPanel style={styles.panel}>
      <PlusIcon icon={icon} />
      <AppText
        role="heading"
        variant="largeTitle"
        color="panelText"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant="small" color="panelSecondaryText">
        {message}
      </AppText>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, padding: SPACING.xl },
  title: { marginTop: SPACING.sm },
});
