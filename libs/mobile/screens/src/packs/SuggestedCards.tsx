import { selectSuggestedItems, useAppSelector } from '@holdall/features';
import { ListGroup, TitledSection } from '@holdall/ui';
import type { ReactElement } from 'react';
import { UnsavedItemRow } from './UnsavedItemRow';

export function SuggestedCards(): ReactElement | null {
  const suggestedItems = useAppSelector(selectSuggestedItems);
  if (suggestedItems.length === 0) {
    return null;
  }
  return (
    <TitledSection title="Next from your packs">
      <ListGroup>
        {suggestedItems.map(({ item }) => (
          <UnsavedItemRow key={item.id} item={item} subtitle={item.reason} />
        ))}
      </ListGroup>
    </TitledSection>
  );
}
