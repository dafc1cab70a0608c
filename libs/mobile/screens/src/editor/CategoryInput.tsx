import type { CardDraft, Category } from '@holdall/domain';
import { selectCategories, selectCategoryById, useAppSelector } from '@holdall/features';
import {
  ActionButton,
  FormControl,
  ListGroup,
  ModalSheet,
  RadioItem,
  SelectBox,
} from '@holdall/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { CategoryFormSheet } from '../categories/CategoryFormSheet';
import { CardIcon } from '../common/CardIcon';

export function CategoryInput(): ReactElement {
  const { field } = useController<CardDraft, 'categoryId'>({ name: 'categoryId' });
  const categories = useAppSelector(selectCategories);
  const selectedCategory = useAppSelector((state) => selectCategoryById(state, field.value));
  const [openSheet, setOpenSheet] = useState<'list' | 'form'>();

  function selectCategory(category: Category): void {
    field.onChange(category.id);
    setOpenSheet(undefined);
  }

  return (
    <FormControl label="Category">
      <SelectBox
        label="Category"
        value={selectedCategory.name}
        leading={<CardIcon categoryId={selectedCategory.id} size={32} />}
        onPress={() => setOpenSheet('list')}
      />
      {openSheet === 'list' && (
        <ModalSheet
          title="Category"
          footer={
            <ActionButton
              label="New category"
              icon={Plus}
              variant="secondary"
              onPress={() => setOpenSheet('form')}
            />
          }
          onDismiss={() => setOpenSheet(undefined)}
        >
          <ListGroup>
            {categories.map((category) => (
              <RadioItem
                key={category.id}
                leading={<CardIcon categoryId={category.id} size={32} />}
                title={category.name}
                isSelected={category.id === selectedCategory.id}
                onPress={() => selectCategory(category)}
              />
            ))}
          </ListGroup>
        </ModalSheet>
      )}
      {openSheet === 'form' && (
        <CategoryFormSheet onSave={selectCategory} onDismiss={() => setOpenSheet(undefined)} />
      )}
    </FormControl>
  );
}
