import type { LaunchActionQueue } from '@holdall/services';
import NativeLaunchActions from '../specs/NativeLaunchActions';

export const deviceLaunchActionQueue: LaunchActionQueue = {
  async listActions() {
    const actions = await NativeLaunchActions.listActions();
    return actions.map(({ json, ...action }) => ({ ...action, record: JSON.parse(json) }));
  },
  removeAction: (actionId) => NativeLaunchActions.removeAction(actionId),
  addActionListener(listener) {
    NativeLaunchActions.onActionQueued(listener);
    NativeLaunchActions.observeQueue();
  },
};
