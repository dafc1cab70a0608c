import { isLimitReached } from '@holdall/domain';
import { selectPlan, useAppStore } from '@holdall/features';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useUpgradeRequest } from '../../plus/useUpgradeRequest';

/** Returns a function that opens batch capture, by way of Upgrade on the free plan. */
export function useOpenBatchCapture(editorCardId?: string): () => Promise<void> {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const requestUpgrade = useUpgradeRequest();
  return async () => {
    const isLocked = isLimitReached('batchCapture', selectPlan(store.getState()));
    if (!isLocked || (await requestUpgrade('batchCapture'))) {
      navigation.navigate('BatchCapture', { editorCardId });
    }
  };
}
