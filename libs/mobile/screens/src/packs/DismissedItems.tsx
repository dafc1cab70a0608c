import type { PackItem } from '@holdall/domain';
import { ListGroup, ListItem, TitledSection } from '@holdall/ui';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { InlineAction } from '../common/InlineAction';
import { useItemDismissal } from './useItemDismissal';

export function DismissedItems({ items }: { items: readonly PackItem[] }): ReactElement {
  const { restoreItems } = useItemDismissal();
  return (
    <TitledSection title="Not for me" count={items.length}>
      <ListGroup>
        {items.map((item) => (
          <ListItem
            key={item.id}
            isCompact
            title={item.title}
            titleColor="secondaryText"
            action={
              <InlineAction
                label="Bring back"
                accessibleLabel={`Bring back: ${item.title}`}
                largeTextIcon={RotateCcw}
                onPress={() => restoreItems([item])}
              />
            }
          />
        ))}
      </ListGroup>
    </TitledSection>
  );
}
