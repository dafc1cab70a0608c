import { PLAN_LIMITS } from '@holdall/domain';
import { retryShortcutDraft, useAppDispatch } from '@holdall/features';
import { useShowSnackbar } from '@holdall/ui';
import { useAsyncAction } from '../common/useAsyncAction';
import { useUpgradeRequest } from '../plus/useUpgradeRequest';

/** Returns a function that says a shortcut's card is waiting as a draft, and offers Plus to save it. */
export function useCardLimitNotice(): (cardId: string) => void {
  const dispatch = useAppDispatch();
  const requestUpgrade = useUpgradeRequest();
  const showSnackbar = useShowSnackbar();
  const [upgradeAndSave] = useAsyncAction(
    { operation: 'saveCard', failureMessage: 'Your card is still a draft.' },
    async (cardId: string) => {
      if (await requestUpgrade('cards')) {
        await dispatch(retryShortcutDraft(cardId));
      }
    },
  );
  return (cardId) =>
    showSnackbar({
      message: `You’ve used all ${PLAN_LIMITS.cards.free} free cards. The new one is a draft in your Vault.`,
      action: { label: 'Get Plus', onPress: () => upgradeAndSave(cardId) },
    });
}
