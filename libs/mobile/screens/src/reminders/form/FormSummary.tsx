import {
  AppIcon,
  AppText,
  createThemedStyles,
  RADII,
  SummaryPanel,
  type IconComponent,
} from '@holdall/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface FormSummaryProps {
  icon: IconComponent;
  cardTitle: string;
  headline: string;
  detail: string;
}

/** The outcome of the form's current values. */
export function FormSummary({ icon, cardTitle, headline, detail }: FormSummaryProps): ReactElement {
  const styles = useStyles();
  return (
    <SummaryPanel
      leading={
        <View style={styles.icon}>
          <AppIcon icon={icon} color="onAccentFill" />
        </View>
      }
    >
      <View accessible aria-live="polite">
        <AppText variant="overline" color="panelSecondaryText" numberOfLines={1}>
          {cardTitle}
        </AppText>
        <AppText variant="title" color="panelText">
          {headline}
        </AppText>
        <AppText variant="caption" color="panelSecondaryText">
          {detail}
        </AppText>
      </View>
    </SummaryPanel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: RADII.group,
    backgroundColor: colors.accentFill,
  },
}));
