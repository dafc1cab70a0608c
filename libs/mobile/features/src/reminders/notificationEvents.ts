import {
  addCalendarDays,
  getCurrentNotificationId,
  refreshReminder,
  getLocalDate,
} from '@holdall/domain';
import type { NotificationEvent } from '@holdall/services';
import { selectVaultLoadState } from '../app/appSlice';
import { loadVault } from '../app/launch';
import { refreshDeviceContext } from '../app/lifecycle';
import type { AppThunk } from '../store/types';
import { setPendingNotificationTap } from './notificationsSlice';
import { selectActiveReminderById } from './reminderSelectors';
import { readScheduleContext } from './scheduleContext';
import { completeReminder, snoozeReminder } from './updateReminders';

/** Also runs in a headless process, where nothing else loads the vault. */
export function handleNotificationEvent({
  type,
  notificationId,
  target,
}: NotificationEvent): AppThunk {
  return async (dispatch, getState, dependencies) => {
    dispatch(refreshDeviceContext());
    if (type === 'open') {
      dispatch(setPendingNotificationTap({ cardId: target?.cardId }));
      return;
    }
    if (selectVaultLoadState(getState()) !== 'ready') {
      await dispatch(loadVault());
    }
    const storedReminder = selectActiveReminderById(getState(), target?.reminderId);
    if (!storedReminder) {
      return;
    }
    const reminder = refreshReminder(storedReminder, readScheduleContext(dependencies));
    // The clock cannot identify the occurrence: iOS delivers at 09:00 in whichever zone it is in.
    const isCurrentOccurrence = notificationId === getCurrentNotificationId(reminder);
    if (type === 'done' && isCurrentOccurrence) {
      await dispatch(completeReminder(reminder.id));
    } else if (type === 'snooze' && (isCurrentOccurrence || reminder.state === 'fired')) {
      const tomorrow = addCalendarDays(getLocalDate(dependencies.clock.getNow()), 1);
      await dispatch(snoozeReminder(reminder.id, tomorrow));
    }
  };
}
