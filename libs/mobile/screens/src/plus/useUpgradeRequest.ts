import type { LimitName } from '@holdall/domain';
import { selectPlan, useAppStore } from '@holdall/features';
import { useAppNavigation } from '../navigation/useAppNavigation';

/**
 * Returns a function that opens Upgrade for `limitName`. It resolves when the calling screen is
 * focused again, with whether the user has Plus, so the caller can complete the blocked action.
 */
export function useUpgradeRequest(): (limitName: LimitName) => Promise<boolean> {
  const navigation = useAppNavigation();
  const store = useAppStore();
  return (limitName) =>
    new Promise((resolve) => {
      const removeListener = navigation.addListener('focus', () => {
        removeListener();
        resolve(selectPlan(store.getState()) === 'plus');
      });
      navigation.navigate('Upgrade', { limitName });
    });
}
