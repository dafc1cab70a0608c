import { ListGroup, TitledSection } from '@holdall/ui';
import type { ReactElement } from 'react';
import { ImportItem } from '../transfer/ImportItem';
import { useOpenVault } from './useOpenVault';

export function ImportSection(): ReactElement {
  return (
    <TitledSection title="From a file">
      <ListGroup>
        <ImportItem subtitle="From an iPhone or an Android phone" onImport={useOpenVault()} />
      </ListGroup>
    </TitledSection>
  );
}
