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
import { useFocusEffect } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useAsyncAction } from '../common/useAsyncAction';
import { SAVE_CHOICES_OPTIONS } from '../packs/saveChoicesOptions';
import { PackChoiceList } from './PackChoiceList';

/** Onboarding is the only route in the stack, so Android's Back would otherwise close the app. */
function useHardwareBack(onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

export function PackChoiceStep({ onBack }: { onBack: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const [packIds, setPackIds] = useState<string[]>([]);
  const [finishOnboarding, isFinishing] = useAsyncAction(SAVE_CHOICES_OPTIONS, () =>
    dispatch(completeOnboarding(packIds)),
  );
  useHardwareBack(onBack);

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
        <PackChoiceList selectedPackIds={packIds} onChange={setPackIds} />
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
