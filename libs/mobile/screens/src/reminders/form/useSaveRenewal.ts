import { describeSavedReminder, type Renewal } from '@holdall/domain';
import {
  renewCard,
  saveReminder,
  selectDateContext,
  selectFieldReminders,
  useAppStore,
} from '@holdall/features';
import { useShowSnackbar } from '@holdall/ui';
import { useUpgradeRequest } from '../../plus/useUpgradeRequest';

/** The renewal is always saved. Upgrade opens when a done reminder has no room to start again. */
export function useSaveRenewal(cardId: string): (renewal: Renewal) => Promise<void> {
  const { dispatch, getState } = useAppStore();
  const requestUpgrade = useUpgradeRequest();
  const showSnackbar = useShowSnackbar();

  return async (renewal) => {
    const blockedRules = await dispatch(renewCard(cardId, renewal));
    if (blockedRules.length > 0 && (await requestUpgrade('reminders'))) {
      await Promise.all(blockedRules.map((rule) => dispatch(saveReminder({ cardId, rule }))));
    }
    const [reminder] = selectFieldReminders(getState(), cardId, renewal.fieldKey);
    const reminderText = reminder
      ? describeSavedReminder(reminder, selectDateContext(getState()))
      : 'The new date has no reminder yet.';
    showSnackbar({ message: `Renewed. ${reminderText}` });
  };
}
