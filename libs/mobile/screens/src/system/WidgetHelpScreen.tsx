import type { PlatformName } from '@holdall/services';
import {
  AlertBanner,
  AppText,
  createThemedStyles,
  LargeTitle,
  ListGroup,
  ListRowLayout,
  RADII,
  ScreenHeader,
  ScreenLayout,
  ScreenScrollView,
  TitledSection,
} from '@holdall/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../common/services';
import { BackAction } from '../navigation/BackAction';
import { WidgetPicture } from './WidgetPicture';

const SETUP_STEPS = {
  ios: [
    'Touch and hold an empty part of your Home Screen.',
    'Tap Edit, then Add Widget. On iOS 16 and 17, tap +.',
    'Find Holdall, choose small or medium, and tap Add Widget.',
  ],
  android: [
    'Touch and hold an empty part of your home screen.',
    'Tap Widgets and find Holdall.',
    'Drag Coming up into place. Make it taller to see more dates.',
  ],
} satisfies Record<PlatformName, string[]>;

function StepNumber({ value }: { value: number }): ReactElement {
  return (
    <View style={useStyles().stepNumber}>
      <AppText variant="caption" font="semibold">
        {value}
      </AppText>
    </View>
  );
}

export function WidgetHelpScreen(): ReactElement {
  const { platform } = useServices();
  return (
    <ScreenLayout>
      <ScreenHeader variant="collapsing" title="Widget" leading={<BackAction />} />
      <ScreenScrollView>
        <LargeTitle
          title="Widget"
          subtitle="Your next expiries and renewals on your home screen, one tap from their cards."
        />
        <WidgetPicture />
        <TitledSection title="How to add it">
          <ListGroup>
            {SETUP_STEPS[platform].map((step, index) => (
              <ListRowLayout
                key={step}
                accessible
                isCompact
                leading={<StepNumber value={index + 1} />}
              >
                <AppText variant="small">{step}</AppText>
              </ListRowLayout>
            ))}
          </ListGroup>
        </TitledSection>
        <AlertBanner
          tone="sensitive"
          message="The widget shows titles and key dates, even with app lock on. Mark a date as sensitive to keep it off the widget."
        />
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    borderRadius: RADII.round,
    backgroundColor: colors.subtleFill,
  },
}));
