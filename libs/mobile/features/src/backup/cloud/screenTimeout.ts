import type { AppThunk } from '../../store/types';

/** When the screen turns off, the system suspends the app, and a running transfer fails. */
export function runWithoutScreenTimeout<Result>(thunk: AppThunk<Result>): AppThunk<Result> {
  return async (dispatch, _getState, { screenTimeout }) => {
    screenTimeout.setTimeoutDisabled(true);
    try {
      return await dispatch(thunk);
    } finally {
      screenTimeout.setTimeoutDisabled(false);
    }
  };
}
