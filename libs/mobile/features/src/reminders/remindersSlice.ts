import type { Reminder } from '@holdall/domain';
import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import { replaceVault } from '../app/actions';
import { removeCards } from '../cards/cardsSlice';

// As in cardsSlice, the reducers build plain arrays so that Immer creates no proxy per record.

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: [] as Reminder[],
  reducers: {
    upsertReminders(state, action: PayloadAction<Reminder[]>) {
      const changedIds = new Set(action.payload.map(({ id }) => id));
      return freeze(
        original(state)
          .filter(({ id }) => !changedIds.has(id))
          .concat(action.payload),
      );
    },
    setCardReminders(state, { payload }: PayloadAction<{ cardId: string; reminders: Reminder[] }>) {
      return freeze(
        original(state)
          .filter(({ cardId }) => cardId !== payload.cardId)
          .concat(payload.reminders),
      );
    },
    removeReminder: (state, action: PayloadAction<string>) =>
      freeze(original(state).filter(({ id }) => id !== action.payload)),
  },
  extraReducers: (builder) =>
    builder
      .addCase(replaceVault, (_state, action) => freeze(action.payload.reminders))
      .addCase(removeCards, (state, action) => {
        const removedCardIds = new Set(action.payload);
        return freeze(original(state).filter(({ cardId }) => !removedCardIds.has(cardId)));
      }),
});

export const { upsertReminders, setCardReminders, removeReminder } = remindersSlice.actions;
