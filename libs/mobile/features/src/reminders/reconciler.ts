import { listFiredNotificationIds, planNotifications, refreshReminder } from '@holdall/domain';
import { createCoalescedTask, createTaskQueue } from '@holdall/storage';
import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { enterForeground, reportFailure, resetInstallation } from '../app/actions';
import { selectLocale, selectVaultLoadState } from '../app/appSlice';
import { selectAllCards } from '../cards/cardSelectors';
import type { AppThunk, FeatureContext, RootState } from '../store/types';
import { setHasSchedulingFailed, setNotificationPermission } from './notificationsSlice';
import { createNotificationWriter, type NotificationWriter } from './notificationWriter';
import { selectActiveReminders } from './reminderSelectors';
import { readScheduleContext, writeScheduledFireTimes } from './scheduleContext';
import { updateReminders } from './updateReminders';

export const requestReconciliation = createAction('notifications/requestReconciliation');

const isReconciliationTrigger = isAnyOf(enterForeground, requestReconciliation);

function hasPlanInputChanged(state: RootState, previousState: RootState): boolean {
  return (
    state.reminders !== previousState.reminders ||
    state.cards !== previousState.cards ||
    selectLocale(state) !== selectLocale(previousState)
  );
}

function reconcileNotifications(writeNotifications: NotificationWriter): AppThunk {
  return async (dispatch, getState, dependencies) => {
    dispatch(setNotificationPermission(await dependencies.notifier.getPermission()));
    const state = getState();
    const context = readScheduleContext(dependencies);
    const storedReminders = selectActiveReminders(state);
    const reminders = storedReminders.map((reminder) => refreshReminder(reminder, context));

    const changedReminders = reminders.filter(
      (reminder, index) => reminder !== storedReminders[index],
    );
    if (changedReminders.length > 0) {
      // A full disk must not stop the scheduling below.
      await dispatch(updateReminders(changedReminders.map(({ id }) => id))).catch((error) =>
        dispatch(reportFailure('saveReminder', error)),
      );
    }

    const notifications = planNotifications(reminders, {
      ...context,
      cards: selectAllCards(state),
      locale: selectLocale(state),
    });
    writeScheduledFireTimes(dependencies, notifications);
    await writeNotifications(notifications, listFiredNotificationIds(reminders));
  };
}

/**
 * Keeps the system's notifications equal to the stored reminders: at launch, on foreground and
 * after each change. The returned function requests a run and resolves when it has finished.
 */
export function startReconciler({
  dispatch,
  getState,
  dependencies,
  startListening,
}: FeatureContext): () => Promise<void> {
  const writeNotifications = createNotificationWriter(dependencies.notifier);
  const enqueueTask = createTaskQueue();
  const enqueueReconciliation = createCoalescedTask(enqueueTask, runReconciliation);

  async function runReconciliation(): Promise<void> {
    // A store without its vault has no reminders, and would cancel every notification.
    if (selectVaultLoadState(getState()) !== 'ready') {
      return;
    }
    try {
      await dispatch(reconcileNotifications(writeNotifications));
      dispatch(setHasSchedulingFailed(false));
    } catch (error) {
      dispatch(reportFailure('scheduleNotifications', error));
      dispatch(setHasSchedulingFailed(true));
    }
  }

  startListening({
    predicate: (action, state, previousState) =>
      isReconciliationTrigger(action) || hasPlanInputChanged(state, previousState),
    effect: enqueueReconciliation,
  });
  startListening({
    actionCreator: resetInstallation,
    effect: () => enqueueTask(() => dependencies.notifier.cancelAllNotifications()),
  });
  return enqueueReconciliation;
}
