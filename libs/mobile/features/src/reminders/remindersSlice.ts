import type { Reminder } from '@holdall/domain';
import { createAction } from '@reduxjs/toolkit';

export const setCardReminders = createAction<{ cardId: string; reminders: Reminder[] }>(
  'reminders/setCardReminders',
);
