import { ActionButton } from '@holdall/ui';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function BrowsePacksButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ActionButton
      label="Browse packs"
      variant="secondary"
      onPress={() => navigation.navigate('Packs')}
    />
  );
}
