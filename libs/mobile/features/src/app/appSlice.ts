import { getLocalDate, type CalendarDate, type DateContext } from '@holdall/domain';
import type { LifecycleState } from '@holdall/services';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { replaceVault } from './actions';

export type VaultLoadState = 'loading' | 'ready' | 'newerSchema' | 'diskFull' | 'openFailed';

interface DeviceContext {
  /** An ISO instant, refreshed every minute and on foreground. Thunks read the clock instead. */
  now: string;
  /** Stored beside `now`, because it also changes with the time zone. */
  today: CalendarDate;
  locale: string;
  currency: string;
}

interface AppState extends DeviceContext {
  vaultLoadState: VaultLoadState;
  lifecycleState: LifecycleState;
  /** The number of open system screens that the app started: pickers, prompts, share sheets. */
  systemInteractionCount: number;
}

const EPOCH = new Date(0);

const initialState: AppState = {
  now: EPOCH.toISOString(),
  today: getLocalDate(EPOCH),
  locale: 'en-US',
  currency: 'USD',
  vaultLoadState: 'loading',
  lifecycleState: 'active',
  systemInteractionCount: 0,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    setDeviceContext: (state, action: PayloadAction<DeviceContext>) => ({
      ...state,
      ...action.payload,
    }),
    setVaultLoadState(state, action: PayloadAction<VaultLoadState>) {
      state.vaultLoadState = action.payload;
    },
    setLifecycleState(state, action: PayloadAction<LifecycleState>) {
      state.lifecycleState = action.payload;
    },
    beginSystemInteraction(state) {
      state.systemInteractionCount += 1;
    },
    endSystemInteraction(state) {
      state.systemInteractionCount -= 1;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(replaceVault, (state) => {
      state.vaultLoadState = 'ready';
    }),
  selectors: {
    selectNow: (state) => state.now,
    selectToday: (state) => state.today,
    selectLocale: (state) => state.locale,
    selectDefaultCurrency: (state) => state.currency,
    selectVaultLoadState: (state) => state.vaultLoadState,
    selectLifecycleState: (state) => state.lifecycleState,
    selectIsSystemInteractionOpen: (state) => state.systemInteractionCount > 0,
  },
});

export const {
  setDeviceContext,
  setVaultLoadState,
  setLifecycleState,
  beginSystemInteraction,
  endSystemInteraction,
} = appSlice.actions;

export const {
  selectNow,
  selectToday,
  selectLocale,
  selectDefaultCurrency,
  selectVaultLoadState,
  selectLifecycleState,
  selectIsSystemInteractionOpen,
} = appSlice.selectors;

export const selectDateContext = createSelector(
  [selectToday, selectLocale],
  (today, locale): DateContext => ({ today, locale }),
);
