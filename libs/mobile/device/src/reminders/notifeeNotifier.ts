import type { NotificationPayload } from '@holdall/domain';
import type {
  NotificationEvent,
  NotificationListener,
  NotificationPermission,
  Notifier,
} from '@holdall/services';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';
/** With this id, notifee opens the launcher activity. */
const OPEN_ACTION_ID = 'default';
const ACTIONS = [
  { id: 'snooze', title: 'Snooze' },
  { id: 'done', title: 'Done' },
] as const;

const EVENT_TYPES: Partial<Record<EventType, NotificationEvent['type']>> = {
  [EventType.PRESS]: 'open',
  [EventType.DELIVERED]: 'delivered',
  [EventType.DISMISSED]: 'dismissed',
};

/** On Android, notifee parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;')
    : text;
}

function buildNotification(id: string, { title, body, target }: NotificationPayload): Notification {
  const actions = target ? ACTIONS : [];
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { ...target },
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      pressAction: { id: OPEN_ACTION_ID },
      actions: actions.map((action) => ({ title: action.title, pressAction: { id: action.id } })),
    },
    ios: { sound: 'default', ...(target && { categoryId: CATEGORY_ID }) },
  };
}

async function forwardEvent(
  { type, detail }: Event,
  listener: NotificationListener,
): Promise<void> {
  const eventType =
    type === EventType.ACTION_PRESS
      ? ACTIONS.find(({ id }) => id === detail.pressAction?.id)?.id
      : EVENT_TYPES[type];
  if (eventType === undefined) {
    return;
  }
  const { reminderId, cardId } = detail.notification?.data ?? {};
  const hasTarget = typeof reminderId === 'string' && typeof cardId === 'string';
  await listener({
    type: eventType,
    notificationId: detail.notification?.id,
    target: hasTarget ? { reminderId, cardId } : undefined,
  });
}

/** iOS reports the tap that started the app as an ordinary event. */
async function forwardAndroidLaunchTap(listener: NotificationListener): Promise<void> {
  const detail = await notifee.getInitialNotification();
  if (detail?.pressAction?.id === OPEN_ACTION_ID) {
    await forwardEvent({ type: EventType.PRESS, detail }, listener);
  }
}

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

export function createNotifeeNotifier(): Notifier {
  let isConfigured = false;

  /** Each call does nothing on the other platform. */
  async function configureChannelAndActions(): Promise<void> {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: 'Reminders',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.setNotificationCategories([{ id: CATEGORY_ID, actions: [...ACTIONS] }]);
    isConfigured = true;
  }

  return {
    async scheduleNotification(id, fireAt, payload) {
      if ((await getPermission()) !== 'granted') {
        return 'denied';
      }
      if (!isConfigured) {
        await configureChannelAndActions();
      }
      await notifee.createTriggerNotification(buildNotification(id, payload), {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.parse(fireAt),
        // notifee silently drops an exact alarm without a permission that Android 14 denies.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
      return 'scheduled';
    },

    cancelNotification: (id) => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),

    async listNotificationIds() {
      const pendingIds = await notifee.getTriggerNotificationIds();
      const displayedNotifications = await notifee.getDisplayedNotifications();
      return [...pendingIds, ...displayedNotifications.flatMap(({ id }) => id ?? [])];
    },

    getPermission,

    async requestPermission() {
      await notifee.requestPermission();
      return getPermission();
    },

    setEventListener(listener) {
      notifee.onBackgroundEvent((event) => forwardEvent(event, listener));
      notifee.onForegroundEvent((event) => void forwardEvent(event, listener));
      if (Platform.OS === 'android') {
        void forwardAndroidLaunchTap(listener);
      }
    },
  };
}
