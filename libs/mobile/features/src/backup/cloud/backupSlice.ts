import type { BackupFailure } from '@holdall/domain';
import { readPersistedValue, writePersistedValue, type PersistedValue } from '@holdall/storage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { SyncThunk } from '../../store/types';

const backupSetupSchema = z.object({
  /** The user has confirmed a recovery key, or restored with one. */
  isSetUp: z.boolean(),
  isAutomatic: z.boolean(),
  /** This installation has passed the platform's sign-in. */
  hasSignedIn: z.boolean().optional(),
  /** The backup that this installation last uploaded or restored, or agreed to supersede. */
  knownBackupId: z.string().optional(),
  /** Identifies an upload that the server stored but whose response never arrived. */
  lastUploadSha256: z.string().optional(),
  /** The vault as it was last uploaded or restored. */
  lastBackup: z
    .object({ createdAt: z.iso.datetime(), cardCount: z.int(), fingerprint: z.string() })
    .optional(),
});

export type BackupSetup = z.infer<typeof backupSetupSchema>;

/** What the user must confirm before the next upload. */
export type BackupQuestion = 'otherInstallation' | 'mostCardsMissing';

interface BackupState {
  setup: BackupSetup;
  /** Defined while a backup runs. */
  percent?: number;
  failure?: BackupFailure;
  question?: BackupQuestion;
}

const PERSISTED_BACKUP_SETUP: PersistedValue<BackupSetup> = {
  key: 'backupSetup',
  schema: backupSetupSchema,
  defaultValue: { isSetUp: false, isAutomatic: true },
};

const initialState: BackupState = { setup: PERSISTED_BACKUP_SETUP.defaultValue };

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    setBackupSetup(state, action: PayloadAction<BackupSetup>) {
      state.setup = action.payload;
    },
    /** Replaces the progress, the failure and the question. */
    setBackupStatus(state, { payload }: PayloadAction<Omit<BackupState, 'setup'>>) {
      state.percent = payload.percent;
      state.failure = payload.failure;
      state.question = payload.question;
    },
  },
  selectors: {
    selectBackupSetup: (state) => state.setup,
    selectBackupPercent: (state) => state.percent,
    selectBackupFailure: ({ failure }) => (failure?.reason === 'cancelled' ? undefined : failure),
    selectBackupQuestion: (state) => state.question,
  },
});

const { setBackupSetup } = backupSlice.actions;

export const { setBackupStatus } = backupSlice.actions;
export const { selectBackupSetup, selectBackupPercent, selectBackupFailure, selectBackupQuestion } =
  backupSlice.selectors;

export function loadBackupSetup(): SyncThunk {
  return (dispatch, _getState, { keyValueStore }) => {
    dispatch(setBackupSetup(readPersistedValue(keyValueStore, PERSISTED_BACKUP_SETUP)));
  };
}

export function updateBackupSetup(changes: Partial<BackupSetup>): SyncThunk {
  return (dispatch, getState, { keyValueStore }) => {
    const setup = { ...selectBackupSetup(getState()), ...changes };
    writePersistedValue(keyValueStore, PERSISTED_BACKUP_SETUP, setup);
    dispatch(setBackupSetup(setup));
  };
}

export function clearBackupSetup(): SyncThunk {
  return (dispatch, _getState, { keyValueStore }) => {
    keyValueStore.removeKey(PERSISTED_BACKUP_SETUP.key);
    dispatch(loadBackupSetup());
    dispatch(setBackupStatus({}));
  };
}
