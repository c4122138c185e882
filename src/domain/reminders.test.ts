import { planReminders } from './reminders';
import { DEFAULT_SETTINGS } from './settings';

const NOW_MS = Date.parse('2027-03-10T15:00:00Z');

function planTimes(settings, overrides = {}) {
  return planReminders({
    now: { timeMs: NOW_MS, date: '2027-03-10' },
    timeZone: 'America/New_York',
    settings: { ...DEFAULT_SETTINGS, ...settings },
    isGoalMetToday: false,
    breakDeadlineMs: null,
    lockTimeMs: Infinity,
    ...overrides,
  }).map(reminder => new Date(reminder.timeMs).toISOString().slice(0, 16));
}

test('nothing is planned by default', () => {
  expect(planTimes({ testDate: '2027-04-01' })).toEqual([]);
});

test('the goal reminder is planned for 14 days', () => {
  expect(planTimes({ isGoalReminderOn: true })).toHaveLength(14);
});

test('the goal reminder keeps its local time across daylight saving', () => {
  expect(planTimes({ isGoalReminderOn: true }).slice(3, 5)).toEqual([
    '2027-03-13T23:00',
    '2027-03-14T22:00',
  ]);
});

test('the goal reminder skips today once the goal is met', () => {
  expect(
    planTimes({ isGoalReminderOn: true }, { isGoalMetToday: true })[0],
  ).toBe('2027-03-11T23:00');
});

test('a time that has passed today is not planned', () => {
  expect(
    planTimes({ isGoalReminderOn: true, reminderMinuteOfDay: 7 * 60 })[0],
  ).toBe('2027-03-11T12:00');
});

test('test reminders fall 7 days and 1 day before the test', () => {
  expect(planTimes({ isTestReminderOn: true, testDate: '2027-04-10' })).toEqual(
    ['2027-04-03T22:00', '2027-04-09T22:00'],
  );
});

test('the break warning falls a minute before the break ends', () => {
  expect(planTimes({}, { breakDeadlineMs: NOW_MS + 600_000 })).toEqual([
    '2027-03-10T15:09',
  ]);
});

test('nothing is planned for after access ends', () => {
  expect(
    planTimes(
      { isGoalReminderOn: true },
      { lockTimeMs: Date.parse('2027-03-12T00:00:00Z') },
    ),
  ).toHaveLength(2);
});
