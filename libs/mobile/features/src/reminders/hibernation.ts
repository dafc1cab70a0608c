import type { HibernationStatus } from '@holdall/services';
import { readPersistedValue, writePersistedValue, type PersistedValue } from '@holdall/storage';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { completeLaunch, enterForeground, resetInstallation } from '../app/actions';
import type { FeatureContext, RootState, SyncThunk } from '../store/types';
import { selectNotificationPermission } from './notificationsSlice';
import { selectActiveReminders } from './reminderSelectors';

interface HibernationState {
  status: HibernationStatus;
  wasExemptionOffered: boolean;
}

const PERSISTED_OFFER: PersistedValue<boolean> = {
  key: 'wasHibernationExemptionOffered',
  schema: z.boolean(),
  defaultValue: false,
};

const initialState: HibernationState = { status: 'unavailable', wasExemptionOffered: false };

export const hibernationSlice = createSlice({
  name: 'hibernation',
  initialState,
  reducers: {
    patchHibernation: (state, action: PayloadAction<Partial<HibernationState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(resetInstallation, (state) => {
      state.wasExemptionOffered = false;
    }),
  selectors: { selectHibernationStatus: (state) => state.status },
});

const { patchHibernation } = hibernationSlice.actions;

export const { selectHibernationStatus } = hibernationSlice.selectors;

export function selectIsHibernationOfferDue(state: RootState): boolean {
  const { status, wasExemptionOffered } = hibernationSlice.selectSlice(state);
  return (
    status === 'enabled' &&
    !wasExemptionOffered &&
    selectNotificationPermission(state) === 'granted' &&
    selectActiveReminders(state).length > 0
  );
}

export function dismissHibernationOffer(): SyncThunk {
  return (dispatch, _getState, { keyValueStore }) => {
    writePersistedValue(keyValueStore, PERSISTED_OFFER, true);
    dispatch(patchHibernation({ wasExemptionOffered: true }));
  };
}

export function startHibernationStatus({
  dispatch,
  dependencies,
  startListening,
}: FeatureContext): void {
  const { appHibernation, keyValueStore } = dependencies;
  dispatch(
    patchHibernation({ wasExemptionOffered: readPersistedValue(keyValueStore, PERSISTED_OFFER) }),
  );
  startListening({
    matcher: isAnyOf(completeLaunch, enterForeground),
    effect: async () => {
      dispatch(patchHibernation({ status: await appHibernation.getStatus() }));
    },
  });
}
