import type { PlatformName } from '@holdall/services';
import { readPersistedValue } from '@holdall/storage';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { completeLaunch } from '../app/actions';
import { selectIsSystemInteractionOpen, setLifecycleState } from '../app/appSlice';
import type { AppThunk, FeatureContext, RootState, SyncThunk } from '../store/types';
import {
  PERSISTED_APP_LOCK,
  selectAppLock,
  selectIsAppLocked,
  selectIsAppLockEnabled,
  setLockSettings,
  setLockStatus,
} from './appLockSlice';
import { refreshAuthenticationMethod, unlockApp } from './appLockThunks';

/** Bounded, because the user can leave a picker for the home screen without the app knowing. */
const SYSTEM_INTERACTION_TIMEOUT_MINUTES = 5;

interface BackgroundPeriod {
  startTime: number;
  timeoutMinutes: number;
  /** Android's passcode prompt can be an activity of its own. Cancelling must not reopen it. */
  isCausedByUnlockPrompt: boolean;
}

function describeBackgroundPeriod(
  state: RootState,
  platform: PlatformName,
  now: Date,
): BackgroundPeriod {
  const { settings, status } = selectAppLock(state);
  // On iOS a picker, share sheet or prompt never sends the app to the background.
  const isCausedByApp = platform === 'android' && selectIsSystemInteractionOpen(state);
  return {
    startTime: now.getTime(),
    timeoutMinutes: Math.max(
      settings.timeoutMinutes,
      isCausedByApp ? SYSTEM_INTERACTION_TIMEOUT_MINUTES : 0,
    ),
    isCausedByUnlockPrompt: isCausedByApp && status === 'authenticating',
  };
}

function lockIfTimedOut({ startTime, timeoutMinutes }: BackgroundPeriod): SyncThunk {
  return (dispatch, getState, { clock }) => {
    const { settings, status } = selectAppLock(getState());
    const elapsedTime = clock.getNow().getTime() - startTime;
    // A negative elapsedTime means that the clock was set back.
    const hasTimedOut = elapsedTime < 0 || elapsedTime >= minutesToMilliseconds(timeoutMinutes);
    if (settings.isEnabled && status === 'unlocked' && hasTimedOut) {
      dispatch(setLockStatus('locked'));
    }
  };
}

function handleAppOpened(): AppThunk {
  return async (dispatch, getState) => {
    if (selectIsAppLocked(getState())) {
      await dispatch(unlockApp());
    } else {
      await dispatch(refreshAuthenticationMethod());
    }
  };
}

export function startAutoLock({
  dispatch,
  getState,
  dependencies,
  startListening,
}: FeatureContext): void {
  const { clock, keyValueStore, nativeWindow, platform } = dependencies;
  const settings = readPersistedValue(keyValueStore, PERSISTED_APP_LOCK);
  dispatch(setLockSettings(settings));
  dispatch(setLockStatus(settings.isEnabled ? 'locked' : 'unlocked'));
  startListening({ actionCreator: completeLaunch, effect: () => dispatch(handleAppOpened()) });
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsAppLocked(state) && !selectIsAppLocked(previousState),
    effect: () => nativeWindow.dismissContentScreens(),
  });

  let currentPeriod: BackgroundPeriod | undefined;
  startListening({
    actionCreator: setLifecycleState,
    effect: async ({ payload: lifecycleState }) => {
      if (lifecycleState === 'background') {
        currentPeriod ??= describeBackgroundPeriod(getState(), platform, clock.getNow());
        // A native screen would otherwise show on return until the timeout is evaluated.
        nativeWindow.setContentScreensHidden(selectIsAppLockEnabled(getState()));
        dispatch(lockIfTimedOut(currentPeriod));
      } else if (lifecycleState === 'active' && currentPeriod) {
        const endedPeriod = currentPeriod;
        currentPeriod = undefined;
        dispatch(lockIfTimedOut(endedPeriod));
        nativeWindow.setContentScreensHidden(selectIsAppLocked(getState()));
        if (!endedPeriod.isCausedByUnlockPrompt) {
          await dispatch(handleAppOpened());
        }
      }
    },
  });
}
