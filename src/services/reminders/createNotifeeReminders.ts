import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import { createTaskQueue } from '../../shared/sync/createTaskQueue';
import { reminderKinds, type Reminder, type Reminders, type ReminderTarget } from './Reminders';

const CHANNEL_ID = 'reminders';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function readTarget(notification: Notification | undefined): ReminderTarget | undefined {
  const kind = reminderKinds.find(candidate => candidate === notification?.data?.kind);
  const date = notification?.data?.date;
  return kind && typeof date === 'string' ? { kind, date } : undefined;
}

function scheduleReminder({ id, title, body, triggerAt, target }: Reminder): Promise<string> {
  return notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { ...target },
      android: { channelId: CHANNEL_ID, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    },
    // An inexact alarm fires during Doze, and needs no exact-alarm permission.
    {
      type: TriggerType.TIMESTAMP,
      timestamp: triggerAt.getTime(),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Call it while the entry module loads: notifee requires its background handler before the first event. */
export function createNotifeeReminders(): Reminders {
  const runInOrder = createTaskQueue();
  let pressListener: ((target: ReminderTarget) => void) | undefined;
  /** A tap that arrived before the app subscribed. */
  let undeliveredTarget: ReminderTarget | undefined;

  function deliverPress(target: ReminderTarget | undefined): void {
    if (target && pressListener) {
      pressListener(target);
    } else if (target) {
      undeliveredTarget = target;
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      deliverPress(readTarget(detail.notification));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    // notifee.openNotificationSettings does nothing on iOS.
    openSystemSettings: () => Linking.openSettings(),

    replacePending: (reminders, channelName) =>
      runInOrder(async () => {
        await notifee.createChannel({
          id: CHANNEL_ID,
          name: channelName,
          importance: AndroidImportance.HIGH,
          sound: 'default',
        });
        await notifee.cancelTriggerNotifications();
        for (const reminder of reminders) {
          // notifee throws for a past timestamp, and one can pass while this task is queued.
          if (reminder.triggerAt.getTime() > Date.now()) {
            await scheduleReminder(reminder);
          }
        }
      }),

    subscribeToPresses(listener) {
      pressListener = listener;
      void notifee.getInitialNotification().then(launch => {
        const target = undeliveredTarget ?? readTarget(launch?.notification);
        undeliveredTarget = undefined;
        deliverPress(target);
      });
      return () => {
        pressListener = undefined;
      };
    },
  };
}
