import { CategoryIcon, ListGroup, ListItem, TitledSection } from '@holdall/ui';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { SystemSearchItem } from '../system/SystemSearchItem';
import { AppLockItems } from './AppLockItems';

export function PrivacySection(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <TitledSection title="Privacy">
      <ListGroup>
        <AppLockItems />
        <SystemSearchItem />
        <ListItem
          leading={<CategoryIcon icon={ShieldCheck} tint="violet" />}
          title="Your privacy"
          subtitle="What stays here, and what leaves"
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
    </TitledSection>
  );
}
