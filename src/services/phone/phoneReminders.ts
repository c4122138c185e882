import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import type { Reminder } from '../../domain/reminders';
import type { Clock, Reminders } from '../types';
import { createSerialQueue } from './serialQueue';

const CHANNEL = {
  id: 'study-reminders',
  name: 'Study reminders',
  sound: 'default',
};
/** Notifee throws for a past timestamp and truncates timestamps to seconds on iOS. */
const MIN_LEAD_TIME_MS = 1000;

export type NotificationModule = Pick<
  typeof notifee,
  | 'cancelTriggerNotifications'
  | 'createChannel'
  | 'createTriggerNotification'
  | 'getNotificationSettings'
  | 'getTriggerNotificationIds'
  | 'isChannelBlocked'
  | 'onBackgroundEvent'
  | 'requestPermission'
>;

/** Call this while the bundle is evaluated: Android delivers background events without mounting the app. */
export function createPhoneReminders(
  clock: Pick<Clock, 'getTimeMs'>,
  notifications: NotificationModule = notifee,
): Reminders {
  const enqueueTask = createSerialQueue();
  // Notifee requires a handler. A press only opens the app, which needs no code.
  notifications.onBackgroundEvent(() => Promise.resolve());

  async function isPermitted({ authorizationStatus }: NotificationSettings) {
    const isAuthorized =
      authorizationStatus === AuthorizationStatus.AUTHORIZED ||
      authorizationStatus === AuthorizationStatus.PROVISIONAL;
    return isAuthorized && !(await notifications.isChannelBlocked(CHANNEL.id));
  }

  async function hasPermission() {
    return isPermitted(await notifications.getNotificationSettings());
  }

  function isUpcoming(reminder: Reminder) {
    return reminder.timeMs >= clock.getTimeMs() + MIN_LEAD_TIME_MS;
  }

  function scheduleReminder({ id, title, body, timeMs }: Reminder) {
    return notifications.createTriggerNotification(
      {
        id,
        title,
        body,
        android: {
          channelId: CHANNEL.id,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: timeMs,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  }

  async function replaceSchedule(reminders: readonly Reminder[]) {
    const pendingIds = await notifications.getTriggerNotificationIds();
    const retainedIds = reminders.filter(isUpcoming).map(({ id }) => id);
    const obsoleteIds = pendingIds.filter(id => !retainedIds.includes(id));
    if (obsoleteIds.length > 0) {
      await notifications.cancelTriggerNotifications(obsoleteIds);
    }
    // iOS rejects a request without permission, and the break warning never asks for it.
    if (retainedIds.length === 0 || !(await hasPermission())) {
      return;
    }
    await notifications.createChannel(CHANNEL);
    for (const reminder of reminders) {
      // Time advances during the preceding native calls.
      if (isUpcoming(reminder)) {
        await scheduleReminder(reminder);
      }
    }
  }

  return {
    hasPermission,
    requestPermission: async () =>
      isPermitted(await notifications.requestPermission()),
    replaceSchedule: reminders => enqueueTask(() => replaceSchedule(reminders)),
    // Notifee's openNotificationSettings does nothing on iOS.
    openSystemSettings: () => Linking.openSettings(),
  };
}
