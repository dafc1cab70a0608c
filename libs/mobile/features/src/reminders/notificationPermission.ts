import { reportFailure } from '../app/actions';
import { runSystemInteraction } from '../app/lifecycle';
import type { AppThunk } from '../store/types';
import { requestReconciliation } from './reconciler';

/** Never rejects: the reminder is saved either way, and a banner shows a missing permission. */
export function requestNotificationPermission(): AppThunk {
  return async (dispatch, _getState, { notifier }) => {
    try {
      if ((await notifier.getPermission()) !== 'granted') {
        await dispatch(runSystemInteraction(() => notifier.requestPermission()));
        dispatch(requestReconciliation());
      }
    } catch (error) {
      dispatch(reportFailure('scheduleNotifications', error));
    }
  };
}
