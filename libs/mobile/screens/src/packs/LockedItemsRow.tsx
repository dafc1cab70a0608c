import { formatCount, type PackItem } from '@holdall/domain';
import { CategoryIcon, IconAction, ListItem } from '@holdall/ui';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useUpgradeRequest } from '../plus/useUpgradeRequest';
import { useItemDismissal } from './useItemDismissal';

interface LockedItemsRowProps {
  packName: string;
  items: readonly PackItem[];
}

/** The unsaved items of a locked pack. Dismissing them lets a free user reach 100%. */
export function LockedItemsRow({ packName, items }: LockedItemsRowProps): ReactElement {
  const requestUpgrade = useUpgradeRequest();
  const { dismissItems } = useItemDismissal();
  return (
    <ListItem
      leading={<CategoryIcon icon={Lock} />}
      title={formatCount(items.length, 'more suggestion')}
      subtitle="Open this pack with Plus"
      action={
        <IconAction
          icon={X}
          label={`Not for me: the rest of ${packName}`}
          onPress={() => dismissItems(items, `The rest of ${packName} no longer counts`)}
        />
      }
      onPress={() => requestUpgrade('packs')}
    />
  );
}
