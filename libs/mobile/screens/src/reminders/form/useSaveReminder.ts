import { describeSavedReminder, type ReminderRule } from '@holdall/domain';
import {
  requestNotificationPermission,
  saveReminder,
  selectDateContext,
  useAppStore,
} from '@holdall/features';
import { useShowSnackbar } from '@holdall/ui';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useUpgradeRequest } from '../../plus/useUpgradeRequest';

/** Returns a function that saves the form's rule, and resolves with whether it was saved. */
export function useSaveReminder(
  cardId: string,
  reminderId: string | undefined,
): (rule: ReminderRule) => Promise<boolean> {
  const { dispatch, getState } = useAppStore();
  const navigation = useAppNavigation();
  const requestUpgrade = useUpgradeRequest();
  const showSnackbar = useShowSnackbar();

  return async (rule) => {
    const saveThunk = saveReminder({ cardId, rule, reminderId });
    let result = await dispatch(saveThunk);
    if (result.status === 'reminderLimitReached' && (await requestUpgrade('reminders'))) {
      result = await dispatch(saveThunk);
    }
    if (result.status === 'reminderLimitReached') {
      return false;
    }
    if (result.status === 'duplicate') {
      showSnackbar({ message: 'You already have this reminder. Choose a different time.' });
      return false;
    }
    await dispatch(requestNotificationPermission());
    const addAnotherAction = {
      label: 'Add another',
      onPress: () => navigation.navigate('ReminderForm', { cardId, fieldKey: rule.fieldKey }),
    };
    showSnackbar({
      message: describeSavedReminder(result.reminder, selectDateContext(getState())),
      // The late notice needs the snackbar's whole width on a small phone.
      action: result.reminder.isLate ? undefined : addAnotherAction,
    });
    return true;
  };
}
