import {
  compareFireTimes,
  groupKeyDatesByMonth,
  groupReminders,
  isActiveReminder,
  isLimitReached,
  isOverdueReminder,
  type Reminder,
} from '@holdall/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectNow, selectToday } from '../app/appSlice';
import { selectActiveCards, selectDeletedCards } from '../cards/cardSelectors';
import { selectPlan } from '../plus/entitlementSlice';
import type { RootState } from '../store/types';
import { remindersSlice } from './remindersSlice';

/** Includes finished reminders and those of tombstones. */
const selectAllReminders = remindersSlice.selectSlice;

/** A tombstone's reminders keep their state and are only left out here, so Undo brings them back. */
export const selectActiveReminders = createSelector(
  [selectAllReminders, selectDeletedCards],
  (reminders, deletedCards) => {
    const deletedCardIds = new Set(deletedCards.map(({ id }) => id));
    return reminders.filter(
      (reminder) => isActiveReminder(reminder) && !deletedCardIds.has(reminder.cardId),
    );
  },
);

export function selectActiveReminderById(
  state: RootState,
  reminderId: string | undefined,
): Reminder | undefined {
  return selectActiveReminders(state).find(({ id }) => id === reminderId);
}

/** The card's active reminders, in chronological order. */
export const selectCardReminders = createSelector(
  [selectActiveReminders, (_state: RootState, cardId: string) => cardId],
  (reminders, cardId) =>
    reminders.filter((reminder) => reminder.cardId === cardId).sort(compareFireTimes),
);

/** The field's active reminders, in chronological order. */
export const selectFieldReminders = createSelector(
  [selectCardReminders, (_state: RootState, _cardId: string, fieldKey: string) => fieldKey],
  (reminders, fieldKey) => reminders.filter((reminder) => reminder.fieldKey === fieldKey),
);

export const selectReminderGroups = createSelector(
  [selectActiveReminders, selectNow, selectToday],
  groupReminders,
);

export const selectOverdueReminderCount = createSelector(
  [selectActiveReminders, selectNow],
  (reminders, now) => reminders.filter((reminder) => isOverdueReminder(reminder, now)).length,
);

export const selectKeyDateMonths = createSelector(
  [selectActiveCards, selectToday],
  groupKeyDatesByMonth,
);

/** The one limit check of every path that adds active reminders. */
export function selectCanAddReminders(state: RootState, addedCount: number): boolean {
  const countBeforeLast = selectActiveReminders(state).length + addedCount - 1;
  return addedCount === 0 || !isLimitReached('reminders', selectPlan(state), countBeforeLast);
}

/** Returns whether the plan allows the reminders that return with the tombstone `cardId`. */
export function selectCanRestoreReminders(state: RootState, cardId: string): boolean {
  const reminders = selectAllReminders(state).filter(
    (reminder) => reminder.cardId === cardId && isActiveReminder(reminder),
  );
  return selectCanAddReminders(state, reminders.length);
}
