import type { AuthenticationMethod } from '@holdall/services';
import type { PersistedValue } from '@holdall/storage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { resetInstallation } from '../app/actions';

export const LOCK_TIMEOUT_MINUTES = [0, 1, 5, 15] as const;
export type LockTimeoutMinutes = (typeof LOCK_TIMEOUT_MINUTES)[number];

export interface AppLockSettings {
  isEnabled: boolean;
  timeoutMinutes: LockTimeoutMinutes;
}

export const PERSISTED_APP_LOCK: PersistedValue<AppLockSettings> = {
  key: 'appLock',
  schema: z.object({ isEnabled: z.boolean(), timeoutMinutes: z.literal(LOCK_TIMEOUT_MINUTES) }),
  defaultValue: { isEnabled: false, timeoutMinutes: 1 },
};

/** The app is locked in every status except `unlocked`. */
type LockStatus = 'unlocked' | 'locked' | 'authenticating' | 'promptFailed';

interface AppLockState {
  settings: AppLockSettings;
  status: LockStatus;
  /** Undefined until the device has answered. */
  method?: AuthenticationMethod;
}

const initialState: AppLockState = {
  settings: PERSISTED_APP_LOCK.defaultValue,
  status: 'unlocked',
};

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState,
  reducers: {
    setLockSettings(state, action: PayloadAction<AppLockSettings>) {
      state.settings = action.payload;
    },
    setLockStatus(state, action: PayloadAction<LockStatus>) {
      state.status = action.payload;
    },
    setAuthenticationMethod(state, action: PayloadAction<AuthenticationMethod>) {
      state.method = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(resetInstallation, ({ method }) => ({ ...initialState, method })),
  selectors: {
    selectIsAppLocked: (state) => state.status !== 'unlocked',
    selectIsAppLockEnabled: (state) => state.settings.isEnabled,
  },
});

export const { setLockSettings, setLockStatus, setAuthenticationMethod } = appLockSlice.actions;
export const { selectIsAppLocked, selectIsAppLockEnabled } = appLockSlice.selectors;
export const selectAppLock = appLockSlice.selectSlice;
