import { BUILT_IN_CATEGORIES, formatCount, type Category } from '@holdall/domain';
import {
  deleteCategory,
  selectCardCountByCategory,
  selectCustomCategories,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import {
  ActionButton,
  ConfirmationSheet,
  IconAction,
  LargeTitle,
  ListGroup,
  ListItem,
  ScreenFooter,
  ScreenHeader,
  ScreenLayout,
  ScreenScrollView,
  TitledSection,
  type ListItemProps,
} from '@holdall/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { CardIcon } from '../common/CardIcon';
import { useAsyncAction } from '../common/useAsyncAction';
import { BackAction } from '../navigation/BackAction';
import { CategoryFormSheet } from './CategoryFormSheet';

type OpenSheet = { name: 'form'; category?: Category } | { name: 'removal'; category: Category };

function CategoryRow({
  category,
  action,
}: { category: Category } & Pick<ListItemProps, 'action'>): ReactElement {
  const cardCount = useAppSelector(selectCardCountByCategory).get(category.id) ?? 0;
  return (
    <ListItem
      leading={<CardIcon categoryId={category.id} />}
      title={category.name}
      subtitle={formatCount(cardCount, 'card')}
      action={action}
    />
  );
}

export function CategoriesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const customCategories = useAppSelector(selectCustomCategories);
  const [openSheet, setOpenSheet] = useState<OpenSheet>();

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  const [confirmRemoval, isRemoving] = useAsyncAction(
    { operation: 'saveCategory', failureMessage: 'Couldn’t remove this category.' },
    async (category: Category) => {
      await dispatch(deleteCategory(category.id));
      closeSheet();
    },
  );

  return (
    <ScreenLayout>
      <ScreenHeader variant="collapsing" title="Categories" leading={<BackAction />} />
      <ScreenScrollView>
        <LargeTitle title="Categories" subtitle="Add your own, like Work or Pets." />
        {customCategories.length > 0 && (
          <TitledSection title="Yours">
            <ListGroup>
              {customCategories.map((category) => (
                <CategoryRow
                  key={category.id}
                  category={category}
                  action={
                    <>
                      <IconAction
                        icon={Pencil}
                        label={`Edit ${category.name}`}
                        onPress={() => setOpenSheet({ name: 'form', category })}
                      />
                      <IconAction
                        icon={Trash}
                        label={`Remove ${category.name}`}
                        onPress={() => setOpenSheet({ name: 'removal', category })}
                      />
                    </>
                  }
                />
              ))}
            </ListGroup>
          </TitledSection>
        )}
        <TitledSection title="Built in">
          <ListGroup>
            {BUILT_IN_CATEGORIES.map((category) => (
              <CategoryRow key={category.id} category={category} />
            ))}
          </ListGroup>
        </TitledSection>
      </ScreenScrollView>
      <ScreenFooter>
        <ActionButton
          label="New category"
          icon={Plus}
          onPress={() => setOpenSheet({ name: 'form' })}
        />
      </ScreenFooter>
      {openSheet?.name === 'form' && (
        <CategoryFormSheet
          category={openSheet.category}
          onSave={closeSheet}
          onDismiss={closeSheet}
        />
      )}
      {openSheet?.name === 'removal' && (
        <ConfirmationSheet
          question={`Remove “${openSheet.category.name}”?`}
          consequence="Its cards are kept, and move to Other."
          confirmLabel="Remove category"
          isDestructive
          isBusy={isRemoving}
          onConfirm={() => confirmRemoval(openSheet.category)}
          onCancel={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}
