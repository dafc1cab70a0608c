import {
  requestNotificationPermission,
  runSystemInteraction,
  selectNotificationPermission,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';

/** Returns a press handler that prompts while the system allows it, and otherwise opens its settings. */
export function useEnableNotifications(): () => void {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);
  const { systemSettings } = useServices();
  const [enableNotifications] = useAsyncAction(
    { operation: 'openSystemSettings', failureMessage: 'Couldn’t open your phone’s settings.' },
    () =>
      dispatch(
        permission === 'undetermined'
          ? requestNotificationPermission()
          : runSystemInteraction(() => systemSettings.openAppSettings()),
      ),
  );
  return enableNotifications;
}
