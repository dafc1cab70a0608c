import { formatCount } from '@holdall/domain';
import { selectDeletedCards, useAppSelector } from '@holdall/features';
import { CategoryIcon, ListGroup, ListItem, TitledSection } from '@holdall/ui';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function CardsSection(): ReactElement {
  const navigation = useAppNavigation();
  const deletedCount = useAppSelector((state) => selectDeletedCards(state).length);
  return (
    <TitledSection title="Cards">
      <ListGroup>
        <ListItem
          leading={<CategoryIcon icon={Shapes} />}
          title="Categories"
          hasChevron
          onPress={() => navigation.navigate('Categories')}
        />
        <ListItem
          leading={<CategoryIcon icon={Trash} />}
          title="Recently deleted"
          subtitle={deletedCount > 0 && formatCount(deletedCount, 'card')}
          hasChevron
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </ListGroup>
    </TitledSection>
  );
}
