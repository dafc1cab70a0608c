import { describeSavedReminder } from '@holdall/domain';
import {
  addKeyDateReminder,
  requestNotificationPermission,
  selectDateContext,
  selectFieldReminders,
  useAppStore,
  type KeyDateReminderRequest,
} from '@holdall/features';
import { useShowSnackbar } from '@holdall/ui';
import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';
import { useRetryAfterUpgrade } from '../plus/useRetryAfterUpgrade';

/**
 * Returns a function that adds a reminder to a saved card. It opens Upgrade at the limit, says when
 * the reminder fires or why it failed, and asks for the notification permission. It never rejects.
 */
export function useAddKeyDateReminder(): (request: KeyDateReminderRequest) => Promise<void> {
  const { dispatch, getState } = useAppStore();
  const { haptics } = useServices();
  const retryAfterUpgrade = useRetryAfterUpgrade();
  const showSnackbar = useShowSnackbar();

  const [addReminder] = useAsyncAction(
    { operation: 'saveReminder', failureMessage: 'Couldn’t set the reminder.' },
    async (request: KeyDateReminderRequest) => {
      await retryAfterUpgrade(() => dispatch(addKeyDateReminder(request)));
      const reminder = selectFieldReminders(getState(), request.cardId, request.fieldKey).find(
        ({ leadDays }) => leadDays === request.leadDays,
      );
      if (reminder) {
        haptics.playEffect('success');
        await dispatch(requestNotificationPermission());
        showSnackbar({ message: describeSavedReminder(reminder, selectDateContext(getState())) });
      }
    },
  );
  return addReminder;
}
