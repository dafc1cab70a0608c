import type { PackItem } from '@holdall/domain';
import { AppIcon, ListItem } from '@holdall/ui';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { CardIcon } from '../common/CardIcon';
import { useAddItemCard } from './useAddItemCard';

export function UnsavedItemRow({
  item,
  subtitle,
}: {
  item: PackItem;
  subtitle: string;
}): ReactElement {
  const addItemCard = useAddItemCard();
  return (
    <ListItem
      leading={<CardIcon categoryId={item.categoryId} iconName={item.icon} />}
      title={item.title}
      subtitle={subtitle}
      trailing={<AppIcon icon={Plus} color="secondaryText" />}
      accessibilityHint="Starts this card"
      onPress={() => addItemCard(item)}
    />
  );
}
