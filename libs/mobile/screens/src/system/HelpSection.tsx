import { CategoryIcon, ListGroup, ListItem, TitledSection } from '@holdall/ui';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useServices } from '../common/services';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function HelpSection(): ReactElement {
  const navigation = useAppNavigation();
  const { platform } = useServices();
  return (
    <TitledSection title="On your phone">
      <ListGroup>
        <ListItem
          leading={<CategoryIcon icon={LayoutDashboard} />}
          title="Widget"
          subtitle="Next dates on your home screen"
          hasChevron
          onPress={() => navigation.navigate('WidgetHelp')}
        />
        <ListItem
          leading={<CategoryIcon icon={Zap} />}
          title="Shortcuts"
          subtitle={
            platform === 'ios' ? 'Save a card by asking Siri' : 'Start a card from the app icon'
          }
          hasChevron
          onPress={() => navigation.navigate('ShortcutHelp')}
        />
      </ListGroup>
    </TitledSection>
  );
}
