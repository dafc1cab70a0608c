import type { BuiltInCategoryId } from '../cards/categories';
import type { FieldDefinition } from '../cards/fields';
import type { Plan } from '../limits/limits';

export interface PackItem {
  /** Stored in `Card.packItemId` and in the pack choices; never change or reuse one. */
  id: string;
  packId: string;
  templateId: string;
  title: string;
  /** Tells the user why the card is worth saving. */
  reason: string;
  categoryId: BuiltInCategoryId;
  /** A Lucide icon name. */
  icon: string;
  templateFields: readonly FieldDefinition[];
  requiredKeys: readonly string[];
}

export interface Pack {
  id: string;
  name: string;
  description: string;
  /** Supplies the pack's icon and tint. */
  categoryId: BuiltInCategoryId;
  free: boolean;
  items: readonly PackItem[];
}

export function isPackLocked(pack: Pack, plan: Plan): boolean {
  return !pack.free && plan === 'free';
}
