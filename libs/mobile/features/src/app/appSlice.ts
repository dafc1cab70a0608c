import { toCalendarDate, type CalendarDate, type DateContext } from '@holdall/domain';
import type { LifecycleState } from '@holdall/services';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { replaceVault } from './actions';

export type VaultStatus = 'loading' | 'ready' | 'newerSchema' | 'diskFull' | 'openFailed';

interface DeviceContext {
  /** An ISO instant, refreshed every minute and on foreground. Thunks read the clock instead. */
  now: string;
  /** Stored beside `now`, because it also changes with the time zone. */
  today: CalendarDate;
  locale: string;
  currency: string;
}

interface AppState extends DeviceContext {
  vaultStatus: VaultStatus;
  lifecycleState: LifecycleState;
  /** The number of open system screens that the app started: pickers, prompts, share sheets. */
  systemInteractionCount: number;
}

const EPOCH = new Date(0);

const initialState: AppState = {
  now: EPOCH.toISOString(),
  today: toCalendarDate(EPOCH),
  locale: 'en-US',
  currency: 'USD',
  vaultStatus: 'loading',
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
    setVaultStatus(state, action: PayloadAction<VaultStatus>) {
      state.vaultStatus = action.payload;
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
      state.vaultStatus = 'ready';
    }),
  selectors: {
    selectNow: (state) => state.now,
    selectToday: (state) => state.today,
    selectLocale: (state) => state.locale,
    selectDefaultCurrency: (state) => state.currency,
    selectVaultStatus: (state) => state.vaultStatus,
    selectLifecycleState: (state) => state.lifecycleState,
    selectIsSystemInteractionOpen: (state) => state.systemInteractionCount > 0,
  },
});

export const {
  setDeviceContext,
  setVaultStatus,
  setLifecycleState,
  beginSystemInteraction,
  endSystemInteraction,
} = appSlice.actions;

export const {
  selectNow,
  selectToday,
  selectLocale,
  selectDefaultCurrency,
  selectVaultStatus,
  selectLifecycleState,
  selectIsSystemInteractionOpen,
} = appSlice.selectors;

export const selectDateContext = createSelector(
  [selectToday, selectLocale],
  (today, locale): DateContext => ({ today, locale }),
);
