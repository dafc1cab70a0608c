import { formatCount } from '@holdall/domain';
import {
  selectActiveCards,
  selectIndexedCardCount,
  selectIsAppLockEnabled,
  selectSettings,
  updateSettings,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import { CategoryIcon, SwitchItem } from '@holdall/ui';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useServices } from '../common/services';

function useIndexDescription(): string {
  const { platform } = useServices();
  const cardCount = useAppSelector((state) => selectActiveCards(state).length);
  const indexedCount = useAppSelector(selectIndexedCardCount);
  const isAppLockEnabled = useAppSelector(selectIsAppLockEnabled);
  const isPartial = indexedCount > 0 && indexedCount < cardCount;
  const scope = isPartial ? `your latest ${formatCount(indexedCount, 'card')}` : 'your cards';
  if (platform === 'android') {
    return `Titles of ${scope}, if your launcher supports it`;
  }
  return isAppLockEnabled
    ? `Only the titles of ${scope}, as app lock is on`
    : `Spotlight finds ${scope}, without sensitive details`;
}

export function SystemSearchItem(): ReactElement {
  const dispatch = useAppDispatch();
  const { spotlightEnabled } = useAppSelector(selectSettings);
  const indexDescription = useIndexDescription();
  return (
    <SwitchItem
      leading={<CategoryIcon icon={Search} />}
      title="Show in phone search"
      subtitle={spotlightEnabled ? indexDescription : 'Cards are found only in Holdall'}
      isOn={spotlightEnabled}
      onChange={(isOn) => dispatch(updateSettings({ spotlightEnabled: isOn }))}
    />
  );
}
