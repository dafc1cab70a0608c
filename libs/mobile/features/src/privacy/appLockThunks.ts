import type { AuthenticationMethod } from '@holdall/services';
import { writePersistedValue } from '@holdall/storage';
import { reportFailure } from '../app/actions';
import { runSystemInteraction } from '../app/lifecycle';
import type { AppThunk, SyncThunk } from '../store/types';
import {
  PERSISTED_APP_LOCK,
  selectAppLock,
  setAuthenticationMethod,
  setLockSettings,
  setLockStatus,
  type AppLockSettings,
  type LockTimeoutMinutes,
} from './appLockSlice';
import { recordDiagnosticEvent } from './diagnostics';

export function refreshAuthenticationMethod(): AppThunk<AuthenticationMethod> {
  return async (dispatch, _getState, { deviceAuthenticator }) => {
    const method = await deviceAuthenticator.getMethod();
    dispatch(setAuthenticationMethod(method));
    return method;
  };
}

/**
 * Shows the system's prompt with `reason`. A phone without a passcode resolves true: removing the
 * passcode required it, and refusing would lock the owner out of their data.
 */
export function authenticateOwner(reason: string): AppThunk<boolean> {
  return async (dispatch, _getState, { deviceAuthenticator }) => {
    if ((await dispatch(refreshAuthenticationMethod())) === 'none') {
      return true;
    }
    return dispatch(runSystemInteraction(() => deviceAuthenticator.requestAuthentication(reason)));
  };
}

export function unlockApp(): AppThunk {
  return async (dispatch, getState) => {
    const { status } = selectAppLock(getState());
    if (status === 'unlocked' || status === 'authenticating') {
      return;
    }
    dispatch(setLockStatus('authenticating'));
    try {
      const isOwner = await dispatch(authenticateOwner('Unlock Holdall'));
      dispatch(setLockStatus(isOwner ? 'unlocked' : 'locked'));
    } catch (error) {
      dispatch(setLockStatus('promptFailed'));
      dispatch(reportFailure('authenticate', error));
    }
    if (selectAppLock(getState()).status === 'unlocked') {
      dispatch(recordDiagnosticEvent({ name: 'appUnlocked' }));
    }
  };
}

function updateLockSettings(changes: Partial<AppLockSettings>): SyncThunk {
  return (dispatch, getState, { keyValueStore }) => {
    const settings = { ...selectAppLock(getState()).settings, ...changes };
    writePersistedValue(keyValueStore, PERSISTED_APP_LOCK, settings);
    dispatch(setLockSettings(settings));
  };
}

/** Enabling also authenticates, which proves that the prompt works before the app depends on it. */
export function setAppLockEnabled(
  isEnabled: boolean,
): AppThunk<'changed' | 'cancelled' | 'passcodeRequired'> {
  return async (dispatch) => {
    if (isEnabled && (await dispatch(refreshAuthenticationMethod())) === 'none') {
      return 'passcodeRequired';
    }
    if (
      !(await dispatch(authenticateOwner(isEnabled ? 'Turn on app lock' : 'Turn off app lock')))
    ) {
      return 'cancelled';
    }
    dispatch(updateLockSettings({ isEnabled }));
    return 'changed';
  };
}

export function setLockTimeout(timeoutMinutes: LockTimeoutMinutes): SyncThunk {
  return updateLockSettings({ timeoutMinutes });
}
