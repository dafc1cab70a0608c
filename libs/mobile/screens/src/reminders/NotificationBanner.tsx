import {
  requestReconciliation,
  selectHasSchedulingFailed,
  selectNotificationPermission,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import { AlertBanner } from '@holdall/ui';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useEnableNotifications } from './useEnableNotifications';

/** Explains why saved reminders will not notify. It renders nothing when they will. */
export function NotificationBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);
  const hasSchedulingFailed = useAppSelector(selectHasSchedulingFailed);
  const enableNotifications = useEnableNotifications();

  if (permission === 'denied' || permission === 'undetermined') {
    return (
      <AlertBanner
        tone="warning"
        icon={BellOff}
        title="Notifications are off"
        message="Your reminders are saved, but you’ll only see them when you open Holdall."
        action={{
          label: permission === 'denied' ? 'Open settings' : 'Turn on',
          onPress: enableNotifications,
        }}
      />
    );
  }
  if (hasSchedulingFailed) {
    return (
      <AlertBanner
        tone="danger"
        title="Notifications not set"
        message="Your reminders are saved, but some may not arrive."
        action={{ label: 'Try again', onPress: () => dispatch(requestReconciliation()) }}
      />
    );
  }
  return null;
}
