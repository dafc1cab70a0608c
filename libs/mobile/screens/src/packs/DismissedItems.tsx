import type { PackItem } from '@holdall/domain';
import { ActionButton, ListGroup, ListItem, TitledSection } from '@holdall/ui';
import type { ReactElement } from 'react';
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
              <ActionButton
                label="Bring back"
                accessibleLabel={`Bring back: ${item.title}`}
                variant="text"
                isCompact
                onPress={() => restoreItems([item])}
              />
            }
          />
        ))}
      </ListGroup>
    </TitledSection>
  );
}
