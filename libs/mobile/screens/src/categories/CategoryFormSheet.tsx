import { findCategoryNameError, type Category } from '@holdall/domain';
import { saveCategory, selectCategories, useAppDispatch, useAppSelector } from '@holdall/features';
import {
  ActionButton,
  ChipGroup,
  createThemedStyles,
  FormControl,
  FormInput,
  IconAction,
  ModalSheet,
  RADII,
} from '@holdall/ui';
import { useState, type ReactElement } from 'react';
import { getNamedIcon } from '../common/namedIcons';
import { useAsyncAction } from '../common/useAsyncAction';

const ICON_LABELS = {
  briefcase: 'Work',
  car: 'Car',
  'paw-print': 'Pets',
  'heart-pulse': 'Health',
  'graduation-cap': 'School',
  baby: 'Children',
  sprout: 'Garden',
  dumbbell: 'Sport',
  music: 'Music',
  utensils: 'Food',
  wallet: 'Money',
  wrench: 'Tools',
};

interface CategoryFormProps {
  /** The category to edit. Without one, the form creates a category. */
  category?: Category;
  onSave: (category: Category) => void;
}

function CategoryForm({ category, onSave }: CategoryFormProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const otherCategories = useAppSelector(selectCategories).filter(({ id }) => id !== category?.id);
  const [name, setName] = useState(category?.name ?? '');
  const [icon, setIcon] = useState(category?.icon ?? 'briefcase');
  const [nameError, setNameError] = useState<string>();

  const [submitForm, isSaving] = useAsyncAction(
    {
      operation: 'saveCategory',
      failureMessage: 'Couldn’t save this category.',
      onFailure: setNameError,
    },
    async () => {
      const error = findCategoryNameError(name, otherCategories);
      setNameError(error);
      if (error === undefined) {
        onSave(await dispatch(saveCategory({ id: category?.id, name, icon })));
      }
    },
  );

  return (
    <>
      <FormInput
        label="Category name"
        autoFocus={!category}
        value={name}
        error={nameError}
        onChangeText={setName}
      />
      <FormControl label="Icon">
        <ChipGroup>
          {Object.entries(ICON_LABELS).map(([iconName, label]) => (
            <IconAction
              key={iconName}
              role="radio"
              aria-checked={iconName === icon}
              label={label}
              icon={getNamedIcon(iconName)}
              color={iconName === icon ? 'onPrimaryFill' : 'text'}
              style={[styles.icon, iconName === icon && styles.selectedIcon]}
              onPress={() => setIcon(iconName)}
            />
          ))}
        </ChipGroup>
      </FormControl>
      <ActionButton label="Save category" isBusy={isSaving} onPress={submitForm} />
    </>
  );
}

export function CategoryFormSheet({
  onDismiss,
  ...formProps
}: CategoryFormProps & { onDismiss: () => void }): ReactElement {
  return (
    <ModalSheet title={formProps.category ? 'Edit category' : 'New category'} onDismiss={onDismiss}>
      <CategoryForm {...formProps} />
    </ModalSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  icon: { borderRadius: RADII.icon, backgroundColor: colors.subtleFill },
  selectedIcon: { backgroundColor: colors.primaryFill },
}));
