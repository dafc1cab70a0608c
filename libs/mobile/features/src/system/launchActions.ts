import { launchActionSchema, type LaunchAction } from '@holdall/domain';
import type { QueuedLaunchAction } from '@holdall/services';
import { createTaskQueue } from '@holdall/storage';
import { reportFailure, resetInstallation } from '../app/actions';
import { selectLifecycleState } from '../app/appSlice';
import { selectIsAppLocked } from '../privacy/appLockSlice';
import type { AppThunk, FeatureContext, RootState } from '../store/types';
import { handleLaunchAction } from './handleLaunchAction';
import { addLaunchResult, selectIsVaultCurrent, type LaunchResult } from './systemSlice';

/** An app in the background may lock when it returns, so it handles no action either. */
function selectCanHandleActions(state: RootState): boolean {
  return (
    selectIsVaultCurrent(state) &&
    selectLifecycleState(state) === 'active' &&
    !selectIsAppLocked(state)
  );
}

/** An action that fails stays in the queue. An invalid one, with no `action`, is removed. */
function processAction(
  queuedAction: QueuedLaunchAction,
  action: LaunchAction | undefined,
): AppThunk {
  return async (dispatch, _getState, { launchActionQueue }) => {
    try {
      const result: LaunchResult | undefined = action
        ? await dispatch(handleLaunchAction(queuedAction, action))
        : { type: 'unknownLink' };
      if (result) {
        dispatch(addLaunchResult(result));
      }
    } catch (error) {
      dispatch(reportFailure('handleLaunchAction', error));
      dispatch(addLaunchResult({ type: 'failed' }));
      return;
    }
    await launchActionQueue.removeAction(queuedAction.id);
  };
}

function processQueue(): AppThunk {
  return async (dispatch, getState, { launchActionQueue }) => {
    const entries = (await launchActionQueue.listActions())
      .map((queuedAction) => ({
        queuedAction,
        action: launchActionSchema.safeParse(queuedAction.record).data,
      }))
      .sort((left, right) => (left.action?.queuedAt ?? 0) - (right.action?.queuedAt ?? 0));
    for (const { queuedAction, action } of entries) {
      if (selectCanHandleActions(getState())) {
        await dispatch(processAction(queuedAction, action));
      }
    }
  };
}

function clearQueue(): AppThunk {
  return async (_dispatch, _getState, { launchActionQueue }) => {
    for (const { id } of await launchActionQueue.listActions()) {
      await launchActionQueue.removeAction(id);
    }
  };
}

export function startLaunchActions({
  dispatch,
  dependencies,
  startListening,
}: FeatureContext): void {
  const enqueueTask = createTaskQueue();

  async function runSerially(thunk: AppThunk): Promise<void> {
    await enqueueTask(() => dispatch(thunk)).catch((error) =>
      dispatch(reportFailure('handleLaunchAction', error)),
    );
  }

  dependencies.launchActionQueue.addActionListener(() => runSerially(processQueue()));
  startListening({
    predicate: (_action, state, previousState) =>
      selectCanHandleActions(state) && !selectCanHandleActions(previousState),
    effect: () => runSerially(processQueue()),
  });
  startListening({ actionCreator: resetInstallation, effect: () => runSerially(clearQueue()) });
}
