import { addFailureReason, BackupError, toBackupFailure } from '@holdall/domain';
import type { Connectivity } from '@holdall/services';
import { reportFailure } from '../../app/actions';
import { runSystemInteraction } from '../../app/lifecycle';
import type { AppThunk } from '../../store/types';
import type { TaskOptions } from '../taskProgress';
import { createSession, deleteSession, type ApiContext } from './backupApi';
import { selectBackupSetup, updateBackupSetup } from './backupSlice';

type ApiCall<Result> = (context: ApiContext) => Promise<Result>;

export async function assertOnline(connectivity: Connectivity): Promise<void> {
  if ((await connectivity.getConnectionType()) === 'offline') {
    throw new BackupError('offline', 'The device has no network connection');
  }
}

function signIn(options: TaskOptions): AppThunk {
  return async (
    dispatch,
    _getState,
    { backupHttpClient, createId, identityProvider, keychain },
  ) => {
    const nonce = createId();
    const idToken = await dispatch(
      runSystemInteraction(() => identityProvider.requestIdToken(nonce)),
    ).catch((error) => {
      throw addFailureReason(error, 'notSignedIn');
    });
    if (idToken === undefined) {
      throw new BackupError('notSignedIn', 'The user cancelled the sign-in');
    }
    const token = await createSession(
      { ...options, httpClient: backupHttpClient },
      { provider: identityProvider.name, idToken, nonce },
    );
    await keychain.setSecret('sessionToken', token);
    dispatch(updateBackupSetup({ hasSignedIn: true }));
  };
}

/**
 * Ignores the token of an earlier installation. iOS keeps it and the recovery key after the app is
 * deleted, so reinstalling and restoring would otherwise bypass the app lock.
 */
export function findSessionToken(): AppThunk<string | undefined> {
  return async (_dispatch, getState, { keychain }) =>
    selectBackupSetup(getState()).hasSignedIn ? keychain.getSecret('sessionToken') : undefined;
}

/** Runs `call` with the stored session token, and shows no prompt. A 401 deletes the token. */
export function callWithSession<Result>(
  call: ApiCall<Result>,
  options: TaskOptions = {},
): AppThunk<Result> {
  return async (dispatch, _getState, { backupHttpClient, connectivity, keychain }) => {
    await assertOnline(connectivity);
    const token = await dispatch(findSessionToken());
    if (token === undefined) {
      throw new BackupError('notSignedIn', 'This installation has no sessionToken');
    }
    try {
      return await call({ ...options, httpClient: backupHttpClient, token });
    } catch (error) {
      if (toBackupFailure(error).reason === 'unauthorized') {
        await keychain.deleteSecret('sessionToken');
      }
      throw error;
    }
  };
}

/** Like callWithSession, but shows the platform's sign-in when the session is missing or revoked. */
export function callWithSignIn<Result>(
  call: ApiCall<Result>,
  options: TaskOptions = {},
): AppThunk<Result> {
  return async (dispatch) => {
    try {
      return await dispatch(callWithSession(call, options));
    } catch (error) {
      const { reason } = toBackupFailure(error);
      if (reason !== 'notSignedIn' && reason !== 'unauthorized') {
        throw error;
      }
      await dispatch(signIn(options));
      return dispatch(callWithSession(call, options));
    }
  };
}

/** Deletes the token first, so signing out also works offline. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, { backupHttpClient, keychain }) => {
    const token = await keychain.getSecret('sessionToken');
    if (token !== undefined) {
      await keychain.deleteSecret('sessionToken');
      await deleteSession({ httpClient: backupHttpClient, token }).catch((error) =>
        dispatch(reportFailure('signIn', error)),
      );
    }
  };
}
