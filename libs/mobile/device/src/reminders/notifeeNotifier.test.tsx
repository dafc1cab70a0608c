import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { flushPromises } from '../../../../../test/testDevice';
import { createNotifeeNotifier } from './notifeeNotifier';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {},
}));

const FIRE_AT = '2127-01-15T09:00:00.000Z';
const TARGET = { reminderId: 'reminder-1', cardId: 'card-1' };
const PAYLOAD = { title: 'R&D <b>pass</b>', body: 'Expires 29 Jan', target: TARGET };

beforeEach(() => {
  Object.assign(notifee, {
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(async () => ({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
    })),
    isChannelBlocked: jest.fn(async () => false),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    setNotificationCategories: jest.fn(),
  });
});

afterEach(() => jest.restoreAllMocks());

it('schedules an inexact alarm in milliseconds', async () => {
  await createNotifeeNotifier().scheduleNotification('id', FIRE_AT, PAYLOAD);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'id', data: TARGET }),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.UTC(2127, 0, 15, 9),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
});

it.each(['android', 'ios'] as const)(
  'builds a notification that notifee’s validator accepts on %s',
  async (platform) => {
    await createNotifeeNotifier().scheduleNotification('id', FIRE_AT, PAYLOAD);
    const [notification] = jest.mocked(notifee.createTriggerNotification).mock.calls[0];

    // notifee reads the platform when it is loaded.
    jest.isolateModules(() => {
      jest.replaceProperty(jest.requireActual('react-native').Platform, 'OS', platform);
      const validateNotification = jest.requireActual(
        '@notifee/react-native/dist/validators/validateNotification',
      ).default;

      expect(validateNotification(notification)[platform]).toMatchObject(notification[platform]);
    });
  },
);

it.each([
  ['android', 'R&amp;D &lt;b&gt;pass&lt;/b&gt;'],
  ['ios', 'R&D <b>pass</b>'],
] as const)('shows a title literally on %s', async (platform, expectedTitle) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createNotifeeNotifier().scheduleNotification('id', FIRE_AT, PAYLOAD);

  expect(jest.mocked(notifee.createTriggerNotification).mock.calls[0][0].title).toBe(expectedTitle);
});

it('returns denied when the user has blocked the channel', async () => {
  jest.mocked(notifee.isChannelBlocked).mockResolvedValue(true);

  expect(await createNotifeeNotifier().scheduleNotification('id', FIRE_AT, PAYLOAD)).toBe('denied');
});

it('reports a background action with its target', async () => {
  const listener = jest.fn();
  createNotifeeNotifier().setEventListener(listener);
  const [emitBackgroundEvent] = jest.mocked(notifee.onBackgroundEvent).mock.calls[0];

  await emitBackgroundEvent({
    type: EventType.ACTION_PRESS,
    detail: { pressAction: { id: 'snooze' }, notification: { id: 'id', data: TARGET } },
  });

  expect(listener).toHaveBeenCalledWith({ type: 'snooze', notificationId: 'id', target: TARGET });
});

it('does not report the creation of a trigger, which would start another reconciliation', async () => {
  const listener = jest.fn();
  createNotifeeNotifier().setEventListener(listener);
  const [emitBackgroundEvent] = jest.mocked(notifee.onBackgroundEvent).mock.calls[0];

  await emitBackgroundEvent({ type: EventType.TRIGGER_NOTIFICATION_CREATED, detail: {} });

  expect(listener).not.toHaveBeenCalled();
});

it('reports the tap that started the app on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue({ pressAction: { id: 'default' }, notification: { data: TARGET } });
  const listener = jest.fn();

  createNotifeeNotifier().setEventListener(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledWith({ type: 'open', target: TARGET });
});
