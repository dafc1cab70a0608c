import { formatCount } from '@holdall/domain';
import { selectCardCountByCategory, selectUsedCategories, useAppSelector } from '@holdall/features';
import { CategoryIcon, ListGroup, ModalSheet, RadioItem } from '@holdall/ui';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { CardIcon } from '../common/CardIcon';

const ICON_SIZE = 32;

interface CategoryFilterSheetProps {
  selectedCategoryId: string | undefined;
  onSelect: (categoryId: string | undefined) => void;
  onDismiss: () => void;
}

export function CategoryFilterSheet({
  selectedCategoryId,
  onSelect,
  onDismiss,
}: CategoryFilterSheetProps): ReactElement {
  const categories = useAppSelector(selectUsedCategories);
  const cardCounts = useAppSelector(selectCardCountByCategory);
  return (
    <ModalSheet title="Search in" onDismiss={onDismiss}>
      <ListGroup>
        <RadioItem
          leading={<CategoryIcon icon={LayoutGrid} size={ICON_SIZE} />}
          title="All categories"
          isSelected={selectedCategoryId === undefined}
          onPress={() => onSelect(undefined)}
        />
        {categories.map(({ id, name }) => (
          <RadioItem
            key={id}
            leading={<CardIcon categoryId={id} size={ICON_SIZE} />}
            title={name}
            subtitle={formatCount(cardCounts.get(id) ?? 0, 'card')}
            isSelected={id === selectedCategoryId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
