import { Linking } from 'react-native';
import { createPhoneReminders } from './phoneReminders';

// Importing Notifee throws without its native module.
jest.mock('@notifee/react-native', () => ({
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 'inexact' },
  AuthorizationStatus: { AUTHORIZED: 1, PROVISIONAL: 2 },
  TriggerType: { TIMESTAMP: 0 },
}));

const NOW_MS = Date.UTC(2027, 0, 10);

function createFixture() {
  const clock = { getTimeMs: jest.fn(() => NOW_MS) };
  const timestampsById = new Map<string, number>();
  const notifications = {
    cancelTriggerNotifications: jest.fn(async (ids: string[] = []) =>
      ids.forEach(id => timestampsById.delete(id)),
    ),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(async ({ id }, { timestamp }) => {
      if (timestamp <= clock.getTimeMs()) {
        throw new Error('trigger.timestamp is in the past.');
      }
      timestampsById.set(id, timestamp);
      return id;
    }),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    getTriggerNotificationIds: async () => [...timestampsById.keys()],
    isChannelBlocked: jest.fn(async () => false),
    onBackgroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  };
  return {
    clock,
    notifications,
    reminders: createPhoneReminders(clock, notifications),
    getSchedule: () => Object.fromEntries(timestampsById),
  };
}

function createReminder(id: string, delayMs: number) {
  return { id, timeMs: NOW_MS + delayMs, title: 'Title', body: 'Body' };
}

it('registers a background event handler on creation', () => {
  expect(createFixture().notifications.onBackgroundEvent).toHaveBeenCalledTimes(
    1,
  );
});

it('schedules an inexact alarm with a channel, an icon and a press action', async () => {
  const { reminders, notifications } = createFixture();
  await reminders.replaceSchedule([createReminder('daily', 5000)]);
  const [[channel]] = notifications.createChannel.mock.calls;
  expect(notifications.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Title',
      body: 'Body',
      android: {
        channelId: channel.id,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    }),
    { type: 0, timestamp: NOW_MS + 5000, alarmManager: { type: 'inexact' } },
  );
});

it('schedules nothing without permission', async () => {
  const { reminders, notifications, getSchedule } = createFixture();
  notifications.getNotificationSettings.mockResolvedValue({
    authorizationStatus: 0,
  });
  await reminders.replaceSchedule([createReminder('break', 5000)]);
  expect(getSchedule()).toEqual({});
});

it('overwrites by id and cancels only the other notifications', async () => {
  const { reminders, notifications, getSchedule } = createFixture();
  await reminders.replaceSchedule([
    createReminder('retained', 5000),
    createReminder('obsolete', 6000),
  ]);
  await reminders.replaceSchedule([createReminder('retained', 9000)]);
  expect(getSchedule()).toEqual({ retained: NOW_MS + 9000 });
  expect(notifications.cancelTriggerNotifications.mock.calls).toEqual([
    [['obsolete']],
  ]);
});

it('cancels a reminder that moved into the past', async () => {
  const { reminders, getSchedule } = createFixture();
  await reminders.replaceSchedule([createReminder('daily', 5000)]);
  await reminders.replaceSchedule([createReminder('daily', -5000)]);
  expect(getSchedule()).toEqual({});
});

it('skips a timestamp that passes during scheduling', async () => {
  const { reminders, notifications, clock, getSchedule } = createFixture();
  notifications.createChannel.mockImplementation(() =>
    clock.getTimeMs.mockReturnValue(NOW_MS + 3000),
  );
  await reminders.replaceSchedule([
    createReminder('first', 2000),
    createReminder('second', 9000),
  ]);
  expect(getSchedule()).toEqual({ second: NOW_MS + 9000 });
});

it('applies concurrent replacements in call order', async () => {
  const { reminders, getSchedule } = createFixture();
  await Promise.all([
    reminders.replaceSchedule([createReminder('daily', 5000)]),
    reminders.replaceSchedule([]),
  ]);
  expect(getSchedule()).toEqual({});
});

it.each([
  ['undetermined', -1, false, false],
  ['denied', 0, false, false],
  ['authorized', 1, false, true],
  ['provisional', 2, false, true],
  ['blocked channel', 1, true, false],
])(
  'maps the permission state: %s',
  async (_, authorizationStatus, isChannelBlocked, expected) => {
    const { reminders, notifications } = createFixture();
    notifications.getNotificationSettings.mockResolvedValue({
      authorizationStatus,
    });
    notifications.requestPermission.mockResolvedValue({ authorizationStatus });
    notifications.isChannelBlocked.mockResolvedValue(isChannelBlocked);
    expect(await reminders.hasPermission()).toBe(expected);
    expect(notifications.requestPermission).not.toHaveBeenCalled();
    expect(await reminders.requestPermission()).toBe(expected);
  },
);

it('opens the system settings of the app', async () => {
  await createFixture().reminders.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
