import { isPackLocked, PACKS, type Pack } from '@holdall/domain';
import { selectPlan, useAppSelector } from '@holdall/features';
import { CheckIndicator, ListGroup, ListItem, useIsLargeText } from '@holdall/ui';
import type { ReactElement } from 'react';
import { CardIcon } from '../common/CardIcon';
import { PlusBadge } from '../plus/PlusBadge';
import { useUpgradeRequest } from '../plus/useUpgradeRequest';

interface PackChoiceListProps {
  selectedPackIds: readonly string[];
  onChange: (packIds: string[]) => void;
}

export function PackChoiceList({ selectedPackIds, onChange }: PackChoiceListProps): ReactElement {
  const plan = useAppSelector(selectPlan);
  const isLargeText = useIsLargeText();
  const requestUpgrade = useUpgradeRequest();

  async function togglePack(pack: Pack): Promise<void> {
    if (selectedPackIds.includes(pack.id)) {
      onChange(selectedPackIds.filter((packId) => packId !== pack.id));
    } else if (!isPackLocked(pack, plan) || (await requestUpgrade('packs'))) {
      onChange([...selectedPackIds, pack.id]);
    }
  }

  return (
    <ListGroup>
      {PACKS.map((pack) => {
        const isSelected = selectedPackIds.includes(pack.id);
        const isLocked = isPackLocked(pack, plan);
        return (
          <ListItem
            key={pack.id}
            role="checkbox"
            aria-checked={isSelected}
            leading={!isLargeText && <CardIcon categoryId={pack.categoryId} />}
            title={pack.name}
            subtitle={pack.description}
            badge={isLocked && <PlusBadge />}
            trailing={!isLocked && <CheckIndicator isChecked={isSelected} />}
            onPress={() => togglePack(pack)}
          />
        );
      })}
    </ListGroup>
  );
}
