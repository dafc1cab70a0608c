import type { BuiltInCategoryId } from '@holdall/domain';
import { selectCategoryById, useAppSelector } from '@holdall/features';
import { CategoryIcon, type TintName } from '@holdall/ui';
import type { ReactElement } from 'react';
import { getNamedIcon } from './namedIcons';

const CATEGORY_TINTS: Partial<Record<string, TintName>> = {
  ids: 'indigo',
  home: 'teal',
  contracts: 'blue',
  receipts: 'lime',
  travel: 'sky',
  sizes: 'fuchsia',
  products: 'orange',
  gifts: 'pink',
  other: 'slate',
} satisfies Record<BuiltInCategoryId, TintName>;

interface CardIconProps {
  categoryId: string;
  /** A template's icon, which replaces the category's own. */
  iconName?: string;
  size?: number;
}

export function CardIcon({ categoryId, iconName, size }: CardIconProps): ReactElement {
  const category = useAppSelector((state) => selectCategoryById(state, categoryId));
  return (
    <CategoryIcon
      icon={getNamedIcon(iconName ?? category.icon)}
      tint={CATEGORY_TINTS[category.id]}
      size={size}
    />
  );
}
