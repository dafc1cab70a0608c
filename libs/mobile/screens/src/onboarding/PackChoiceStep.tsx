import { formatCount } from '@holdall/domain';
import { completeOnboarding, useAppDispatch } from '@holdall/features';
import {
  ActionButton,
  HeaderAction,
  LargeTitle,
  ScreenFooter,
  ScreenHeader,
  ScreenLayout,
  ScreenScrollView,
} from '@holdall/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useAsyncAction } from '../common/useAsyncAction';
import { SAVE_CHOICES_OPTIONS } from '../packs/saveChoicesOptions';
import { PackChoiceList } from './PackChoiceList';
import { useAndroidBackHandler } from './useAndroidBackHandler';

interface PackChoiceStepProps {
  packIds: readonly string[];
  onChange: (packIds: string[]) => void;
  onBack: () => void;
}

export function PackChoiceStep({ packIds, onChange, onBack }: PackChoiceStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const [finishOnboarding, isFinishing] = useAsyncAction(SAVE_CHOICES_OPTIONS, () =>
    dispatch(completeOnboarding(packIds)),
  );
  useAndroidBackHandler(onBack);

  return (
    <ScreenLayout>
      <ScreenHeader
        variant="collapsing"
        title="Where to start?"
        leading={<HeaderAction icon={ChevronLeft} label="Back" onPress={onBack} />}
      />
      <ScreenScrollView>
        <LargeTitle
          title="Where to start?"
          subtitle="Pick any packs you like, and Holdall suggests what to save first. You can change this later."
        />
        <PackChoiceList selectedPackIds={packIds} onChange={onChange} />
      </ScreenScrollView>
      <ScreenFooter>
        <ActionButton
          label={
            packIds.length === 0
              ? 'Start without a pack'
              : `Start with ${formatCount(packIds.length, 'pack')}`
          }
          isBusy={isFinishing}
          onPress={finishOnboarding}
        />
      </ScreenFooter>
    </ScreenLayout>
  );
}
