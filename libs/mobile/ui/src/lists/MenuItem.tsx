import type { ReactElement } from 'react';
import { AppIcon, type IconComponent } from '../content/AppIcon';
import { ListItem, type ListItemProps } from './ListItem';

interface MenuItemProps extends Pick<ListItemProps, 'title' | 'subtitle' | 'isDisabled'> {
  icon: IconComponent;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A command in a sheet. */
export function MenuItem({
  icon,
  isDestructive = false,
  ...itemProps
}: MenuItemProps): ReactElement {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <ListItem
      {...itemProps}
      isCompact
      titleColor={color}
      leading={<AppIcon icon={icon} size={20} color={color} />}
    />
  );
}
