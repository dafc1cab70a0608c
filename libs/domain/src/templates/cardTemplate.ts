import type { BuiltInCategoryId } from '../cards/categories';
import type { FieldDefinition } from '../cards/fields';

export interface CardTemplate {
  /** Stored in `Card.templateId`; never change or reuse one. */
  id: string;
  name: string;
  categoryId: BuiltInCategoryId;
  /** A Lucide icon name. */
  icon: string;
  /** The title placeholder, for a template whose name is too generic to be the initial title. */
  titleExample?: string;
  fields: readonly FieldDefinition[];
  /** Suggested reminder lead time in days, by field key. */
  leadDays?: Readonly<Record<string, number>>;
  /** The usual interval between renewals. */
  termMonths?: number;
}
