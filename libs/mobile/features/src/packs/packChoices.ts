import type { PackChoices } from '@holdall/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { replaceVault } from '../app/actions';
import type { AppThunk } from '../store/types';

const initialState: PackChoices = { selectedPackIds: [], dismissedPackItemIds: [] };

export const packChoicesSlice = createSlice({
  name: 'packChoices',
  initialState,
  reducers: { setPackChoices: (_state, action: PayloadAction<PackChoices>) => action.payload },
  extraReducers: (builder) =>
    builder.addCase(replaceVault, (_state, action) => action.payload.packChoices),
});

const { setPackChoices } = packChoicesSlice.actions;

export const selectPackChoices = packChoicesSlice.selectSlice;

/** Reads inside the transaction, so that two quick changes do not overwrite each other. */
function setMembership(
  listName: keyof PackChoices,
  ids: readonly string[],
  isMember: boolean,
): AppThunk {
  return async (dispatch, _getState, { runTransaction }) => {
    const savedChoices = await runTransaction(async ({ packRepository }) => {
      const previousChoices = await packRepository.getPackChoices();
      const otherIds = previousChoices[listName].filter((id) => !ids.includes(id));
      const choices = {
        ...previousChoices,
        [listName]: isMember ? [...otherIds, ...ids] : otherIds,
      };
      await packRepository.setPackChoices(choices);
      return choices;
    });
    dispatch(setPackChoices(savedChoices));
  };
}

export function setPacksSelected(packIds: readonly string[], isSelected: boolean): AppThunk {
  return setMembership('selectedPackIds', packIds, isSelected);
}

export function setPackItemsDismissed(
  packItemIds: readonly string[],
  isDismissed: boolean,
): AppThunk {
  return setMembership('dismissedPackItemIds', packItemIds, isDismissed);
}
