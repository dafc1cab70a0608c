import { getLocalDate } from '@holdall/domain';
import type { AppThunk, FeatureContext, SyncThunk } from '../store/types';
import { enterForeground } from './actions';
import {
  beginSystemInteraction,
  endSystemInteraction,
  setDeviceContext,
  setLifecycleState,
} from './appSlice';

export function refreshDeviceContext(): SyncThunk {
  return (dispatch, _getState, { clock, region }) => {
    const now = clock.getNow();
    dispatch(
      setDeviceContext({
        now: now.toISOString(),
        today: getLocalDate(now),
        locale: region.getLocale(),
        currency: region.getCurrency(),
      }),
    );
  };
}

/** Wraps a call that opens a system screen, so that leaving the app for it does not lock the app. */
export function runSystemInteraction<Result>(interaction: () => Promise<Result>): AppThunk<Result> {
  return async (dispatch) => {
    dispatch(beginSystemInteraction());
    try {
      return await interaction();
    } finally {
      dispatch(endSystemInteraction());
    }
  };
}

export function startLifecycle({ dispatch, dependencies }: FeatureContext): void {
  let wasInBackground = false;
  dispatch(refreshDeviceContext());
  dependencies.clock.addMinuteListener(() => dispatch(refreshDeviceContext()));
  dependencies.appLifecycle.addStateListener((lifecycleState) => {
    dispatch(refreshDeviceContext());
    dispatch(setLifecycleState(lifecycleState));
    if (lifecycleState === 'background') {
      wasInBackground = true;
    } else if (lifecycleState === 'active' && wasInBackground) {
      wasInBackground = false;
      dispatch(enterForeground());
    }
  });
}
