import {
  AppText,
  ScreenHeader,
  ScreenLayout,
  ScreenScrollView,
  SPACING,
  StatusBadge,
} from '@holdall/ui';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackAction } from '../navigation/BackAction';
import type { LicenceNotice } from './licenceSections';

export function LicenceScreen({ route }: StaticScreenProps<LicenceNotice>): ReactElement {
  const { name, licence, text } = route.params;
  return (
    <ScreenLayout>
      <ScreenHeader variant="collapsing" title="Licence" leading={<BackAction />} />
      <ScreenScrollView>
        <AppText role="heading" variant="headline">
          {name}
        </AppText>
        <View style={styles.badge}>
          <StatusBadge label={licence} />
        </View>
        {text.split('\n\n').map((paragraph, index) => (
          <AppText key={index} selectable variant="small" color="secondaryText">
            {paragraph}
          </AppText>
        ))}
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'flex-start', marginBottom: SPACING.xs } });
