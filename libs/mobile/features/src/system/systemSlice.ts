import type { CardDraft, IncomingFile, MainTabName } from '@holdall/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { completeLaunch, replaceVault, resetInstallation } from '../app/actions';

/** What the interface shows for a handled launch action. */
export type LaunchResult =
  | { type: 'tab'; tabName: MainTabName }
  | { type: 'card'; cardId: string }
  | { type: 'editor'; draft: CardDraft }
  | { type: 'files'; files: IncomingFile[] }
  | { type: 'tooManyFiles'; maxFileCount: number }
  | { type: 'cardSaved'; draft: CardDraft }
  | { type: 'cardLimitReached'; draft: CardDraft }
  | { type: 'cardIncomplete'; draft: CardDraft }
  | { type: 'unknownLink' }
  | { type: 'failed' };

interface SystemState {
  /** While `erased`, the store still holds the cards that "Delete all data" has removed. */
  vaultPhase: 'launching' | 'current' | 'erased';
  launchResults: LaunchResult[];
}

const initialState: SystemState = { vaultPhase: 'launching', launchResults: [] };

export const systemSlice = createSlice({
  name: 'system',
  initialState,
  reducers: {
    addLaunchResult(state, action: PayloadAction<LaunchResult>) {
      state.launchResults.push(action.payload);
    },
    removeNextLaunchResult(state) {
      state.launchResults.shift();
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(completeLaunch, (state) => {
        state.vaultPhase = 'current';
      })
      .addCase(resetInstallation, (): SystemState => ({ vaultPhase: 'erased', launchResults: [] }))
      .addCase(replaceVault, (state) => {
        if (state.vaultPhase === 'erased') {
          state.vaultPhase = 'current';
        }
      }),
  selectors: {
    selectIsVaultCurrent: (state) => state.vaultPhase === 'current',
    selectNextLaunchResult: (state) => state.launchResults.at(0),
  },
});

export const { addLaunchResult, removeNextLaunchResult } = systemSlice.actions;
export const { selectIsVaultCurrent, selectNextLaunchResult } = systemSlice.selectors;
