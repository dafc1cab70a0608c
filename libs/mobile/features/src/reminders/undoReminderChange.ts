import { applyAnchorDate, findDateField, getReminderRule, type Reminder } from '@holdall/domain';
import { selectCardById } from '../cards/cardSelectors';
import type { AppThunk } from '../store/types';
import { upsertReminders } from './remindersSlice';

/** Puts back the record from before a snooze, completion or deletion. It is exempt from the limit. */
export function undoReminderChange(previousReminder: Reminder): AppThunk {
  return async (dispatch, getState, { clock, reminderRepository }) => {
    const { fieldKey, anchorDate } = getReminderRule(previousReminder);
    // The card can be edited while Undo is on offer.
    const card = selectCardById(getState(), previousReminder.cardId);
    const date = fieldKey === undefined ? anchorDate : card && findDateField(card, fieldKey)?.value;
    if (!card || date === undefined) {
      return;
    }
    const reminder =
      date === anchorDate
        ? previousReminder
        : applyAnchorDate(previousReminder, date, clock.getNow());
    await reminderRepository.upsertReminder(reminder);
    dispatch(upsertReminders([reminder]));
  };
}
