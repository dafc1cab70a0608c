import { CategoryIcon, ListGroup, ListItem, TitledSection } from '@holdall/ui';
import Activity from 'lucide-react-native/icons/activity';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { AppearanceItem } from './AppearanceItem';
import { DeleteAllDataItem } from './DeleteAllDataItem';

export function GeneralSection(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <TitledSection title="General">
      <ListGroup>
        <AppearanceItem />
        <ListItem
          leading={<CategoryIcon icon={Activity} />}
          title="Diagnostics"
          subtitle="Kept on this phone only"
          hasChevron
          onPress={() => navigation.navigate('Diagnostics')}
        />
        <ListItem
          leading={<CategoryIcon icon={Info} />}
          title="About"
          subtitle="Version and licences"
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
      <ListGroup>
        <DeleteAllDataItem />
      </ListGroup>
    </TitledSection>
  );
}
