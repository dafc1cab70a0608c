import { z } from 'zod';
import { foldText } from '../text/foldText';

const MAX_CATEGORY_NAME_LENGTH = 30;

export const categorySchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1).max(MAX_CATEGORY_NAME_LENGTH),
  /** A Lucide icon name. */
  icon: z.string(),
  builtIn: z.boolean(),
});

export type Category = z.infer<typeof categorySchema>;

export const OTHER_CATEGORY = {
  id: 'other',
  name: 'Other',
  icon: 'shapes',
  builtIn: true,
} as const;

export const BUILT_IN_CATEGORIES = [
  { id: 'ids', name: 'IDs', icon: 'id-card', builtIn: true },
  { id: 'home', name: 'Home', icon: 'house', builtIn: true },
  { id: 'contracts', name: 'Contracts', icon: 'file-text', builtIn: true },
  { id: 'receipts', name: 'Receipts', icon: 'receipt', builtIn: true },
  { id: 'travel', name: 'Travel', icon: 'plane', builtIn: true },
  { id: 'sizes', name: 'Sizes', icon: 'ruler', builtIn: true },
  { id: 'products', name: 'Products', icon: 'package', builtIn: true },
  { id: 'gifts', name: 'Gifts', icon: 'gift', builtIn: true },
  OTHER_CATEGORY,
] as const satisfies readonly Category[];

export type BuiltInCategoryId = (typeof BUILT_IN_CATEGORIES)[number]['id'];

/** Returns a user-facing message when `name` is empty, too long or used by `otherCategories`. */
export function findCategoryNameError(
  name: string,
  otherCategories: readonly Category[],
): string | undefined {
  const trimmedName = name.trim();
  if (trimmedName === '') {
    return 'Give the category a name';
  }
  if (trimmedName.length > MAX_CATEGORY_NAME_LENGTH) {
    return `Use at most ${MAX_CATEGORY_NAME_LENGTH} characters`;
  }
  const isDuplicate = otherCategories.some(
    (category) => foldText(category.name) === foldText(trimmedName),
  );
  return isDuplicate ? 'You already have a category with this name' : undefined;
}
