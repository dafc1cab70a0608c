import { AppText, SPACING, type IconComponent } from '@holdall/ui';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { HeroPanel } from './HeroPanel';
import { PlusIcon } from './PlusIcon';

/** In a shorter window, the comparison needs the icon's space. */
const MIN_ICON_WINDOW_HEIGHT = 700;

interface UpgradeHeadingProps {
  title: string;
  message: string;
  icon?: IconComponent;
}

export function UpgradeHeading({ title, message, icon }: UpgradeHeadingProps): ReactElement {
  const hasIcon = useWindowDimensions().height >= MIN_ICON_WINDOW_HEIGHT;
  return (
    <HeroPanel style={styles.panel}>
      {hasIcon && <PlusIcon icon={icon} />}
      <AppText
        role="heading"
        variant="largeTitle"
        color="panelText"
        style={hasIcon && styles.title}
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
