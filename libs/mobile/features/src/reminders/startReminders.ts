import { createTaskQueue } from '@holdall/storage';
import { reportFailure } from '../app/actions';
import type { FeatureContext } from '../store/types';
import { startHibernationStatus } from './hibernation';
import { handleNotificationEvent } from './notificationEvents';
import { startReconciler } from './reconciler';

export function startReminders(context: FeatureContext): void {
  const { dispatch, dependencies } = context;
  const reconcileNotifications = startReconciler(context);
  const enqueueEvent = createTaskQueue();
  startHibernationStatus(context);
  dependencies.notifier.setEventListener(async (event) => {
    await enqueueEvent(() => dispatch(handleNotificationEvent(event))).catch((error) =>
      dispatch(reportFailure('saveReminder', error)),
    );
    await reconcileNotifications();
  });
}
