import { OTHER_CATEGORY, type CardSummary } from '@holdall/domain';
import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import { replaceVault } from '../app/actions';
import { removeCategory } from '../categories/categoriesSlice';

// The reducers build plain arrays and freeze them shallowly. Immer would otherwise create a proxy
// for every card on each change, and deep-freeze every field at launch.

export const cardsSlice = createSlice({
  name: 'cards',
  initialState: [] as CardSummary[],
  reducers: {
    upsertCard(state, { payload: card }: PayloadAction<CardSummary>) {
      const cards = [...original(state)];
      // An edited card keeps its index, which lets regroupCards find the change.
      const index = cards.findIndex(({ id }) => id === card.id);
      cards[index === -1 ? cards.length : index] = card;
      return freeze(cards);
    },
    patchCards(state, action: PayloadAction<{ cardIds: string[]; changes: Partial<CardSummary> }>) {
      const changedIds = new Set(action.payload.cardIds);
      return freeze(
        original(state).map((card) =>
          changedIds.has(card.id) ? { ...card, ...action.payload.changes } : card,
        ),
      );
    },
    removeCards(state, action: PayloadAction<string[]>) {
      const removedIds = new Set(action.payload);
      return freeze(original(state).filter((card) => !removedIds.has(card.id)));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(replaceVault, (_state, action) => freeze(action.payload.cards))
      .addCase(removeCategory, (state, action) =>
        freeze(
          original(state).map((card) =>
            card.categoryId === action.payload ? { ...card, categoryId: OTHER_CATEGORY.id } : card,
          ),
        ),
      ),
});

export const { upsertCard, patchCards, removeCards } = cardsSlice.actions;
