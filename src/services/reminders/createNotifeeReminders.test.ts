import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type InitialNotification,
  type NotificationSettings,
} from '@notifee/react-native';
import { createNotifeeReminders } from './createNotifeeReminders';
import type { Reminder, Reminders, ReminderTarget } from './Reminders';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@notifee/react-native/jest-mock'),
}));

const notifeeMock = jest.mocked(notifee);
const target: ReminderTarget = { kind: 'event', date: '2100-01-12' };
const notification = { data: { ...target } };
const reminder: Reminder = { id: 'rent', title: 'Pay rent', body: 'Today', triggerAt: new Date('2100-01-12'), target };

function waitForPress(reminders: Reminders): Promise<ReminderTarget> {
  return new Promise(resolve => reminders.subscribeToPresses(resolve));
}

beforeEach(() => {
  jest.clearAllMocks();
  notifeeMock.getInitialNotification.mockResolvedValue(null);
});

test('schedules an inexact alarm that carries the target', async () => {
  await createNotifeeReminders().replacePending([reminder], 'Reminders');

  expect(notifeeMock.createTriggerNotification.mock.calls).toMatchObject([
    [
      { id: 'rent', data: target, android: { channelId: 'reminders', pressAction: { id: 'default' } } },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: 4103395200000,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    ],
  ]);
});

test('an empty plan cancels the pending reminders', async () => {
  await createNotifeeReminders().replacePending([], 'Reminders');

  expect(notifeeMock.cancelTriggerNotifications.mock.calls).toEqual([[]]);
});

test('skips a reminder whose time has passed', async () => {
  await createNotifeeReminders().replacePending([{ ...reminder, triggerAt: new Date(0) }], 'Reminders');

  expect(notifeeMock.createTriggerNotification.mock.calls).toEqual([]);
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, false],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])('authorization status %i reads as permission %s', async (authorizationStatus, expectedResult) => {
  notifeeMock.getNotificationSettings.mockResolvedValue({ authorizationStatus } as NotificationSettings);

  expect(await createNotifeeReminders().hasPermission()).toBe(expectedResult);
});

test('reports the tap that launched the app', async () => {
  const launch: InitialNotification = { notification, pressAction: { id: 'default' } };
  notifeeMock.getInitialNotification.mockResolvedValue(launch);

  expect(await waitForPress(createNotifeeReminders())).toEqual(target);
});

test('reports a background tap that arrived before the subscription', async () => {
  const reminders = createNotifeeReminders();
  await notifeeMock.onBackgroundEvent.mock.calls[0]?.[0]({ type: EventType.PRESS, detail: { notification } });

  expect(await waitForPress(reminders)).toEqual(target);
});

test('does not report a delivery as a tap', () => {
  const listener = jest.fn();
  createNotifeeReminders().subscribeToPresses(listener);
  notifeeMock.onForegroundEvent.mock.calls[0]?.[0]({ type: EventType.DELIVERED, detail: { notification } });

  expect(listener).not.toHaveBeenCalled();
});
