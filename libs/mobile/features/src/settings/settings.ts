import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@holdall/domain';
import { readPersistedValue, writePersistedValue, type PersistedValue } from '@holdall/storage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { resetInstallation } from '../app/actions';
import type { FeatureContext, SyncThunk } from '../store/types';

const PERSISTED_SETTINGS: PersistedValue<Settings> = {
  key: 'settings',
  schema: settingsSchema,
  defaultValue: DEFAULT_SETTINGS,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: { setSettings: (_state, action: PayloadAction<Settings>) => action.payload },
  extraReducers: (builder) => builder.addCase(resetInstallation, () => DEFAULT_SETTINGS),
});

const { setSettings } = settingsSlice.actions;

export const selectSettings = settingsSlice.selectSlice;

export function updateSettings(changes: Partial<Settings>): SyncThunk {
  return (dispatch, getState, { keyValueStore }) => {
    const settings = settingsSchema.parse({ ...selectSettings(getState()), ...changes });
    writePersistedValue(keyValueStore, PERSISTED_SETTINGS, settings);
    dispatch(setSettings(settings));
  };
}

export function startSettings({ dispatch, dependencies }: FeatureContext): void {
  dispatch(setSettings(readPersistedValue(dependencies.keyValueStore, PERSISTED_SETTINGS)));
}
