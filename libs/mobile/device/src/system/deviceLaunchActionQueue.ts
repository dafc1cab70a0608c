import type { LaunchActionQueue } from '@holdall/services';
import NativeLaunchActions from '../specs/NativeLaunchActions';

/** A damaged record must not block the queue. The store reports it as invalid and removes it. */
function parseRecord(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

export const deviceLaunchActionQueue: LaunchActionQueue = {
  async listActions() {
    const actions = await NativeLaunchActions.listActions();
    return actions.map(({ json, ...action }) => ({ ...action, record: parseRecord(json) }));
  },
  removeAction: (actionId) => NativeLaunchActions.removeAction(actionId),
  addActionListener(listener) {
    NativeLaunchActions.onActionQueued(listener);
    NativeLaunchActions.observeQueue();
  },
};
