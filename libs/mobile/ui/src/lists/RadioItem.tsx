import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { AppIcon } from '../content/AppIcon';
import { ListItem, type ListItemProps } from './ListItem';

interface RadioItemProps extends Pick<ListItemProps, 'title' | 'subtitle' | 'leading'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioItem({ isSelected, ...itemProps }: RadioItemProps): ReactElement {
  return (
    <ListItem
      {...itemProps}
      isCompact
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <AppIcon icon={Check} size={20} color="accentText" />}
    />
  );
}
