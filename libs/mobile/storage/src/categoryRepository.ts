import type { Category } from '@holdall/domain';
import type { SqlDatabase } from '@holdall/services';

/** Stores the user's own categories. The built-in ones are constants. */
export interface CategoryRepository {
  listCustomCategories(): Promise<Category[]>;
  upsertCategory(category: Category): Promise<void>;
  deleteCategory(categoryId: string): Promise<void>;
}

export function createCategoryRepository(database: SqlDatabase): CategoryRepository {
  return {
    async listCustomCategories() {
      const rows = await database.executeSql<Omit<Category, 'builtIn'>>(
        'SELECT id, name, icon FROM custom_categories',
      );
      return rows.map((row) => ({ ...row, builtIn: false }));
    },

    async upsertCategory({ id, name, icon }) {
      await database.executeSql(
        'INSERT OR REPLACE INTO custom_categories (id, name, icon) VALUES (?, ?, ?)',
        [id, name, icon],
      );
    },

    async deleteCategory(categoryId) {
      await database.executeSql('DELETE FROM custom_categories WHERE id = ?', [categoryId]);
    },
  };
}
