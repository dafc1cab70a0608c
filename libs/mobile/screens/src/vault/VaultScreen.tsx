import { selectActiveCards, useAppSelector } from '@holdall/features';
import { ScreenHeader, ScreenLayout } from '@holdall/ui';
import type { ReactElement } from 'react';
import { PacksButton } from '../packs/PacksButton';
import { EmptyVault } from './EmptyVault';
import { VaultList } from './VaultList';

export function VaultScreen(): ReactElement {
  const hasCards = useAppSelector((state) => selectActiveCards(state).length > 0);
  return (
    <ScreenLayout hasTabBar>
      <ScreenHeader variant="large" title="Vault" trailing={hasCards && <PacksButton />} />
      {hasCards ? <VaultList /> : <EmptyVault />}
    </ScreenLayout>
  );
}
