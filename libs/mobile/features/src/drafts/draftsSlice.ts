import type { CardDraft } from '@holdall/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { replaceVault } from '../app/actions';

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: [] as CardDraft[],
  reducers: {
    upsertDraft: (state, action: PayloadAction<CardDraft>) => [
      ...state.filter((draft) => draft.id !== action.payload.id),
      action.payload,
    ],
    removeDraft: (state, action: PayloadAction<string>) =>
      state.filter((draft) => draft.id !== action.payload),
  },
  extraReducers: (builder) =>
    builder.addCase(replaceVault, (_state, action) => action.payload.drafts),
  selectors: {
    selectDrafts: (state) => state,
    selectDraftById: (state, cardId: string) => state.find((draft) => draft.id === cardId),
  },
});

export const { upsertDraft, removeDraft } = draftsSlice.actions;
export const { selectDrafts, selectDraftById } = draftsSlice.selectors;
