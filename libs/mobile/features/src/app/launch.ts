import { classifyError } from '@holdall/domain';
import { NewerSchemaError } from '@holdall/storage';
import type { AppThunk } from '../store/types';
import { completeLaunch, replaceVault, reportFailure } from './actions';
import { setVaultLoadState, type VaultLoadState } from './appSlice';
import { refreshDeviceContext } from './lifecycle';
import { deleteTemporaryFiles } from './temporaryFiles';
import { readVaultSnapshot } from './vaultSnapshot';

/** Opens the database and replaces the store's records with its rows. */
export function loadVault(): AppThunk {
  return async (dispatch, _getState, { openStorage, runTransaction }) => {
    await openStorage();
    dispatch(replaceVault(await runTransaction(readVaultSnapshot)));
  };
}

function getFailureStatus(error: unknown): VaultLoadState {
  if (error instanceof NewerSchemaError) {
    return 'newerSchema';
  }
  return classifyError(error) === 'diskFull' ? 'diskFull' : 'openFailed';
}

export function launchApp(): AppThunk {
  return async (dispatch, _getState, { fileSystem }) => {
    dispatch(refreshDeviceContext());
    await deleteTemporaryFiles(fileSystem).catch((error) =>
      dispatch(reportFailure('deleteFiles', error)),
    );
    try {
      await dispatch(loadVault());
      dispatch(completeLaunch());
    } catch (error) {
      dispatch(reportFailure('loadVault', error));
      dispatch(setVaultLoadState(getFailureStatus(error)));
    }
  };
}
