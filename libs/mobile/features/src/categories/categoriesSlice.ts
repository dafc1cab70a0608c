import {
  BUILT_IN_CATEGORIES,
  compareStrings,
  foldText,
  OTHER_CATEGORY,
  type Category,
} from '@holdall/domain';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { replaceVault } from '../app/actions';
import type { RootState } from '../store/types';

export const categoriesSlice = createSlice({
  name: 'customCategories',
  initialState: [] as Category[],
  reducers: {
    upsertCategory: (state, action: PayloadAction<Category>) => [
      ...state.filter((category) => category.id !== action.payload.id),
      action.payload,
    ],
    removeCategory: (state, action: PayloadAction<string>) =>
      state.filter((category) => category.id !== action.payload),
  },
  extraReducers: (builder) =>
    builder.addCase(replaceVault, (_state, action) => action.payload.customCategories),
});

export const { upsertCategory, removeCategory } = categoriesSlice.actions;

export const selectCustomCategories = createSelector([categoriesSlice.selectSlice], (categories) =>
  [...categories].sort((left, right) => compareStrings(foldText(left.name), foldText(right.name))),
);

export const selectCategories = createSelector(
  [selectCustomCategories],
  (customCategories): Category[] => [...BUILT_IN_CATEGORIES, ...customCategories],
);

/** An unknown `categoryId` resolves to Other. */
export function selectCategoryById(state: RootState, categoryId: string): Category {
  return selectCategories(state).find((category) => category.id === categoryId) ?? OTHER_CATEGORY;
}
