export { selectCategories, selectCategoryById, selectCustomCategories } from './categoriesSlice';
export * from './categoryThunks';
