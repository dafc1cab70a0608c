import {
  AppLogo,
  AppText,
  GroupedList,
  ListItem,
  ScreenHeader,
  ScreenLayout,
  SPACING,
  StatusBadge,
} from '@holdall/ui';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../common/services';
import { BackAction } from '../navigation/BackAction';
import { useAppNavigation } from '../navigation/useAppNavigation';
import about from './about.generated.json';
import { listLicenceSections } from './licenceSections';

function AboutHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <AppLogo size={88} />
      <AppText role="heading" variant="headline">
        Holdall
      </AppText>
      <StatusBadge label={`Version ${about.version}`} />
      <AppText variant="small" color="secondaryText" align="center">
        Save a detail once, find it in seconds, and get warned before it expires.
      </AppText>
    </View>
  );
}

export function AboutScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { platform } = useServices();
  const sections = useMemo(() => listLicenceSections(platform), [platform]);
  return (
    <ScreenLayout>
      <ScreenHeader variant="collapsing" title="About" leading={<BackAction />} />
      <GroupedList
        header={<AboutHeader />}
        sections={sections}
        getItemKey={(notice) => notice.name}
        renderItem={(notice) => (
          <ListItem
            isCompact
            title={notice.name}
            subtitle={notice.licence}
            hasChevron
            onPress={() => navigation.navigate('Licence', notice)}
          />
        )}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xl },
});
