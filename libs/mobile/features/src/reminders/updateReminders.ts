import {
  applyCompletion,
  applySnooze,
  clampSnoozeDate,
  findSnoozeRange,
  isActiveReminder,
  refreshReminder,
  type CalendarDate,
  type Reminder,
  type ScheduleContext,
} from '@holdall/domain';
import type { AppThunk } from '../store/types';
import { removeReminder, upsertReminders } from './remindersSlice';
import { readScheduleContext } from './scheduleContext';

/**
 * Refreshes the active reminders among `reminderIds`, applies `update` and returns the results. It
 * reads the rows in its transaction, so it cannot overwrite a concurrent change.
 */
export function updateReminders(
  reminderIds: string[],
  update: (reminder: Reminder, context: ScheduleContext) => Reminder = (reminder) => reminder,
): AppThunk<Reminder[]> {
  return async (dispatch, _getState, dependencies) => {
    const context = readScheduleContext(dependencies);
    const updatedReminders = await dependencies.runTransaction(async ({ reminderRepository }) => {
      const storedReminders = await reminderRepository.listRemindersByIds(reminderIds);
      const reminders = storedReminders
        .filter(isActiveReminder)
        .map((reminder) => update(refreshReminder(reminder, context), context));
      for (const reminder of reminders) {
        await reminderRepository.upsertReminder(reminder);
      }
      return reminders;
    });
    if (updatedReminders.length > 0) {
      dispatch(upsertReminders(updatedReminders));
    }
    return updatedReminders;
  };
}

/** Returns the finished reminder, or a repeating one at its next occurrence. */
export function completeReminder(reminderId: string): AppThunk<Reminder | undefined> {
  return async (dispatch) => {
    const [reminder] = await dispatch(updateReminders([reminderId], applyCompletion));
    return reminder;
  };
}

/** A `date` after a key date that is still ahead becomes that key date. */
export function snoozeReminder(
  reminderId: string,
  date: CalendarDate,
): AppThunk<Reminder | undefined> {
  return async (dispatch, _getState, { clock }) => {
    const [snoozedReminder] = await dispatch(
      updateReminders([reminderId], (reminder) => {
        const range = findSnoozeRange(reminder, clock.getNow());
        return range ? applySnooze(reminder, clampSnoozeDate(date, range)) : reminder;
      }),
    );
    return snoozedReminder;
  };
}

export function deleteReminder(reminderId: string): AppThunk {
  return async (dispatch, _getState, { reminderRepository }) => {
    await reminderRepository.deleteReminder(reminderId);
    dispatch(removeReminder(reminderId));
  };
}
