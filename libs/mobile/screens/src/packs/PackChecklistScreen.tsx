import type { PackProgress } from '@holdall/domain';
import {
  selectPackProgress,
  setPacksSelected,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import {
  ActionButton,
  CardFan,
  EmptyView,
  LargeTitle,
  ListGroup,
  ScreenHeader,
  ScreenLayout,
  ScreenScrollView,
  SwitchItem,
} from '@holdall/ui';
import type { StaticScreenProps } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useAsyncAction } from '../common/useAsyncAction';
import { BackAction } from '../navigation/BackAction';
import { useUpgradeRequest } from '../plus/useUpgradeRequest';
import { ChecklistItem } from './ChecklistItem';
import { DismissedItems } from './DismissedItems';
import { SavedItemsTrack } from './SavedItemsTrack';
import { SAVE_CHOICES_OPTIONS } from './saveChoicesOptions';

function Checklist({ progress }: { progress: PackProgress }): ReactElement {
  const { pack, items, dismissedItems, isSelected } = progress;
  const dispatch = useAppDispatch();
  const [saveSelection] = useAsyncAction(SAVE_CHOICES_OPTIONS, (isOn: boolean) =>
    dispatch(setPacksSelected([pack.id], isOn)),
  );
  return (
    <>
      <SavedItemsTrack progress={progress} />
      {items.map((itemProgress) => (
        <ChecklistItem key={itemProgress.item.id} progress={itemProgress} />
      ))}
      <ListGroup>
        <SwitchItem
          title="Suggest on the Vault"
          subtitle="Lists this pack’s next cards there."
          isOn={isSelected}
          onChange={saveSelection}
        />
      </ListGroup>
      {dismissedItems.length > 0 && <DismissedItems items={dismissedItems} />}
    </>
  );
}

function LockedPack(): ReactElement {
  const requestUpgrade = useUpgradeRequest();
  return (
    <EmptyView
      illustration={<CardFan center={{ icon: Lock }} />}
      title="This pack is part of Plus"
      message="The cards you made from it are still in your vault."
    >
      <ActionButton label="See Plus" onPress={() => requestUpgrade('packs')} />
    </EmptyView>
  );
}

export function PackChecklistScreen({
  route,
}: StaticScreenProps<{ packId: string }>): ReactElement {
  const progress = useAppSelector((state) => selectPackProgress(state, route.params.packId));
  const { name, description } = progress.pack;
  return (
    <ScreenLayout>
      <ScreenHeader variant="collapsing" title={name} leading={<BackAction />} />
      <ScreenScrollView>
        <LargeTitle title={name} subtitle={description} />
        {/* A refund can lock the pack while it is open. */}
        {progress.isLocked ? <LockedPack /> : <Checklist progress={progress} />}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
