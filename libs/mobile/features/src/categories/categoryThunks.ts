import { categorySchema, OTHER_CATEGORY, type Category } from '@holdall/domain';
import type { AppThunk } from '../store/types';
import { removeCategory, upsertCategory } from './categoriesSlice';

/** Creates a category when `input.id` is missing. */
export function saveCategory(input: {
  id?: string;
  name: string;
  icon: string;
}): AppThunk<Category> {
  return async (dispatch, _getState, { categoryRepository, createId }) => {
    const category = categorySchema.parse({
      id: input.id ?? createId(),
      name: input.name.trim(),
      icon: input.icon,
      builtIn: false,
    });
    await categoryRepository.upsertCategory(category);
    dispatch(upsertCategory(category));
    return category;
  };
}

/** Moves the category's cards to Other. */
export function deleteCategory(categoryId: string): AppThunk {
  return async (dispatch, _getState, { runTransaction }) => {
    await runTransaction(async ({ cardRepository, categoryRepository }) => {
      await cardRepository.moveCardsToCategory(categoryId, OTHER_CATEGORY.id);
      await categoryRepository.deleteCategory(categoryId);
    });
    dispatch(removeCategory(categoryId));
  };
}
