import { addCalendarDays, isOverdueReminder, toCalendarDate } from '@holdall/domain';
import type { NotificationEvent } from '@holdall/services';
import { selectVaultStatus } from '../app/appSlice';
import { loadVault } from '../app/launch';
import { refreshDeviceContext } from '../app/lifecycle';
import type { AppThunk } from '../store/types';
import { setPendingNotificationTap } from './notificationsSlice';
import { selectActiveReminderById } from './reminderSelectors';
import { completeReminder, snoozeReminder } from './updateReminders';

/** Also runs in a headless process, where nothing else loads the vault. */
export function handleNotificationEvent({ type, target }: NotificationEvent): AppThunk {
  return async (dispatch, getState, { clock }) => {
    dispatch(refreshDeviceContext());
    if (type === 'open') {
      dispatch(setPendingNotificationTap({ cardId: target?.cardId }));
      return;
    }
    if (selectVaultStatus(getState()) !== 'ready') {
      await dispatch(loadVault());
    }
    const now = clock.getNow();
    const reminder = selectActiveReminderById(getState(), target?.reminderId);
    // A repeated event must not skip the next occurrence of a series.
    if (!reminder || !isOverdueReminder(reminder, now.toISOString())) {
      return;
    }
    if (type === 'done') {
      await dispatch(completeReminder(reminder.id));
    } else if (type === 'snooze') {
      await dispatch(snoozeReminder(reminder.id, addCalendarDays(toCalendarDate(now), 1)));
    }
  };
}
