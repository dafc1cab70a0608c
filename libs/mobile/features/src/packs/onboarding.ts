import { readPersistedValue, writePersistedValue, type PersistedValue } from '@holdall/storage';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { replaceVault, resetInstallation } from '../app/actions';
import { selectActiveCards } from '../cards/cardSelectors';
import { upsertCard } from '../cards/cardsSlice';
import type { AppThunk, FeatureContext, RootState, SyncThunk } from '../store/types';
import { setPacksSelected } from './packChoices';

const onboardingSchema = z.object({ isComplete: z.boolean() });
type OnboardingState = z.infer<typeof onboardingSchema>;

export const PERSISTED_ONBOARDING: PersistedValue<OnboardingState> = {
  key: 'onboarding',
  schema: onboardingSchema,
  defaultValue: { isComplete: false },
};

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState: PERSISTED_ONBOARDING.defaultValue,
  reducers: { setOnboarding: (_state, action: PayloadAction<OnboardingState>) => action.payload },
});

const { setOnboarding } = onboardingSlice.actions;

/** A vault that has a card needs no onboarding, whether a restore or a shortcut added it. */
export function selectIsOnboardingComplete(state: RootState): boolean {
  return onboardingSlice.selectSlice(state).isComplete || selectActiveCards(state).length > 0;
}

function saveOnboarding(onboarding: OnboardingState): SyncThunk {
  return (dispatch, _getState, { keyValueStore }) => {
    writePersistedValue(keyValueStore, PERSISTED_ONBOARDING, onboarding);
    dispatch(setOnboarding(onboarding));
  };
}

export function completeOnboarding(packIds: readonly string[]): AppThunk {
  return async (dispatch) => {
    await dispatch(setPacksSelected(packIds, true));
    dispatch(saveOnboarding({ isComplete: true }));
  };
}

export function startOnboarding({
  dispatch,
  getState,
  dependencies,
  startListening,
}: FeatureContext): void {
  dispatch(setOnboarding(readPersistedValue(dependencies.keyValueStore, PERSISTED_ONBOARDING)));
  startListening({
    matcher: isAnyOf(replaceVault, upsertCard),
    // Without the stored flag, deleting the last card would reopen onboarding.
    effect: () => {
      const state = getState();
      if (!onboardingSlice.selectSlice(state).isComplete && selectIsOnboardingComplete(state)) {
        dispatch(saveOnboarding({ isComplete: true }));
      }
    },
  });
  startListening({
    actionCreator: resetInstallation,
    effect: () => dispatch(saveOnboarding({ isComplete: false })),
  });
}
