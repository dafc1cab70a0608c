import {
  createReminder,
  findDateField,
  hasReminderRule,
  type Reminder,
  type ReminderRule,
} from '@holdall/domain';
import { selectCardById } from '../cards/cardSelectors';
import type { AppThunk } from '../store/types';
import { selectCanAddReminders, selectCardReminders } from './reminderSelectors';
import { upsertReminders } from './remindersSlice';

interface SaveReminderRequest {
  cardId: string;
  rule: ReminderRule;
  /** The reminder to edit. */
  reminderId?: string;
}

type SaveReminderResult =
  | { status: 'saved' | 'unchanged' | 'duplicate'; reminder: Reminder }
  | { status: 'reminderLimitReached' };

export interface KeyDateReminderRequest {
  cardId: string;
  fieldKey: string;
  leadDays: number;
}

/** Adds or edits a reminder. Editing an active one is exempt from the limit. */
export function saveReminder({
  cardId,
  rule,
  reminderId,
}: SaveReminderRequest): AppThunk<SaveReminderResult> {
  return async (dispatch, getState, { clock, createId, runTransaction }) => {
    // The checks run in the transaction, so that concurrent saves see each other's result.
    const result = await runTransaction(
      async ({ reminderRepository }): Promise<SaveReminderResult> => {
        const cardReminders = selectCardReminders(getState(), cardId);
        const equalReminder = cardReminders.find((reminder) => hasReminderRule(reminder, rule));
        if (equalReminder) {
          return {
            status: equalReminder.id === reminderId ? 'unchanged' : 'duplicate',
            reminder: equalReminder,
          };
        }
        const isAddition = !cardReminders.some(({ id }) => id === reminderId);
        if (isAddition && !selectCanAddReminders(getState(), 1)) {
          return { status: 'reminderLimitReached' };
        }
        const reminder = createReminder(
          { id: reminderId ?? createId(), cardId },
          rule,
          clock.getNow(),
        );
        await reminderRepository.upsertReminder(reminder);
        return { status: 'saved', reminder };
      },
    );
    if (result.status === 'saved') {
      dispatch(upsertReminders([result.reminder]));
    }
    return result;
  };
}

/** Adds a reminder that does not repeat. An equal one that exists already counts as saved. */
export function addKeyDateReminder({
  cardId,
  fieldKey,
  leadDays,
}: KeyDateReminderRequest): AppThunk<'saved' | 'reminderLimitReached'> {
  return async (dispatch, getState) => {
    const card = selectCardById(getState(), cardId);
    const field = card && findDateField(card, fieldKey);
    if (!field) {
      throw new Error(`Card ${cardId} has no filled date field with fieldKey "${fieldKey}"`);
    }
    const rule: ReminderRule = {
      fieldKey,
      anchorDate: field.value,
      leadDays,
      repeat: 'none',
      repeatInterval: 1,
    };
    const { status } = await dispatch(saveReminder({ cardId, rule }));
    return status === 'reminderLimitReached' ? status : 'saved';
  };
}
