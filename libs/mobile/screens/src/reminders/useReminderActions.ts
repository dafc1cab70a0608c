import {
  formatFireTime,
  isActiveReminder,
  type CalendarDate,
  type Reminder,
} from '@holdall/domain';
import {
  completeReminder,
  deleteReminder,
  selectDateContext,
  snoozeReminder,
  undoReminderChange,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import { useShowSnackbar } from '@holdall/ui';
import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';

interface ReminderActions {
  markDone: () => void;
  snoozeUntil: (date: CalendarDate) => void;
  removeReminder: () => void;
}

const ACTION_OPTIONS = {
  operation: 'saveReminder',
  failureMessage: 'Couldn’t change the reminder.',
} as const;

/** Each action confirms itself in a snackbar that offers Undo. */
export function useReminderActions(reminder: Reminder): ReminderActions {
  const dispatch = useAppDispatch();
  const dateContext = useAppSelector(selectDateContext);
  const showSnackbar = useShowSnackbar();
  const { haptics } = useServices();
  const [undoChange] = useAsyncAction(ACTION_OPTIONS, () => dispatch(undoReminderChange(reminder)));

  function confirmChange(message: string): void {
    haptics.playEffect('success');
    showSnackbar({ message, action: { label: 'Undo', onPress: undoChange } });
  }

  const [markDone] = useAsyncAction(ACTION_OPTIONS, async () => {
    const result = await dispatch(completeReminder(reminder.id));
    confirmChange(
      result && isActiveReminder(result)
        ? `Done. Next reminder ${formatFireTime(result.fireAt, dateContext)}`
        : 'Marked as done',
    );
  });
  const [snoozeUntil] = useAsyncAction(ACTION_OPTIONS, async (date: CalendarDate) => {
    const result = await dispatch(snoozeReminder(reminder.id, date));
    if (result) {
      confirmChange(`Snoozed until ${formatFireTime(result.fireAt, dateContext)}`);
    }
  });
  const [removeReminder] = useAsyncAction(ACTION_OPTIONS, async () => {
    await dispatch(deleteReminder(reminder.id));
    confirmChange('Reminder deleted');
  });
  return { markDone, snoozeUntil, removeReminder };
}
