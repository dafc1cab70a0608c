import {
  addDiagnosticRecord,
  classifyError,
  diagnosticRecordSchema,
  formatDiagnosticRecord,
  type DiagnosticEvent,
  type DiagnosticRecord,
} from '@holdall/domain';
import { readPersistedValue, writePersistedValue, type PersistedValue } from '@holdall/storage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { completeLaunch, reportFailure, resetInstallation } from '../app/actions';
import { runSystemInteraction } from '../app/lifecycle';
import type { AppThunk, FeatureContext, SyncThunk } from '../store/types';

const PERSISTED_DIAGNOSTICS: PersistedValue<DiagnosticRecord[]> = {
  key: 'diagnostics',
  schema: diagnosticRecordSchema.array(),
  defaultValue: [],
};

export const diagnosticsSlice = createSlice({
  name: 'diagnostics',
  initialState: PERSISTED_DIAGNOSTICS.defaultValue,
  reducers: { setRecords: (_state, action: PayloadAction<DiagnosticRecord[]>) => action.payload },
  extraReducers: (builder) => builder.addCase(resetInstallation, () => []),
});

const { setRecords } = diagnosticsSlice.actions;

/** The latest record comes first. */
export const selectDiagnosticRecords = diagnosticsSlice.selectSlice;

export function recordDiagnosticEvent(event: DiagnosticEvent): SyncThunk {
  return (dispatch, getState, { clock, keyValueStore }) => {
    const previousRecords = selectDiagnosticRecords(getState());
    const records = addDiagnosticRecord(previousRecords, event, clock.getNow());
    if (records !== previousRecords) {
      // The state changes first. A failed write is itself reported, and its repeat is then ignored.
      dispatch(setRecords(records));
      writePersistedValue(keyValueStore, PERSISTED_DIAGNOSTICS, records);
    }
  };
}

export function clearDiagnostics(): SyncThunk {
  return (dispatch, _getState, { keyValueStore }) => {
    keyValueStore.removeKey(PERSISTED_DIAGNOSTICS.key);
    dispatch(setRecords([]));
  };
}

export function shareDiagnostics(appVersion: string): AppThunk {
  return async (dispatch, getState, { platform, shareSheet }) => {
    const lines = selectDiagnosticRecords(getState()).map(formatDiagnosticRecord);
    const report = [`Holdall ${appVersion} (${platform})`, ...lines].join('\n');
    await dispatch(runSystemInteraction(() => shareSheet.shareText(report)));
  };
}

export function startDiagnostics({ dispatch, dependencies, startListening }: FeatureContext): void {
  dispatch(setRecords(readPersistedValue(dependencies.keyValueStore, PERSISTED_DIAGNOSTICS)));
  dependencies.errorMonitor.addUncaughtErrorListener((error) =>
    dispatch(recordDiagnosticEvent({ name: 'uncaughtError', errorCode: classifyError(error) })),
  );
  startListening({
    actionCreator: completeLaunch,
    effect: () => dispatch(recordDiagnosticEvent({ name: 'appLaunched' })),
  });
  startListening({
    actionCreator: reportFailure,
    effect: ({ payload }) =>
      dispatch(recordDiagnosticEvent({ name: 'operationFailed', ...payload })),
  });
}
