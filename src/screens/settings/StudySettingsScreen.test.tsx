import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  createOnboardedPhone,
  pressControl,
  readStoredRecord,
  renderApp,
} from '../../../dev/testing/renderApp';
import { DARK_THEME_COLORS } from '../../theme/colors';

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createOnboardedPhone();
  const app = await phone.launchApp();
  app.completeSession(app.actions.planDrill({ kind: 'quick10' }), () => true);
  await app.actions.saveNow();
  await renderApp(phone);
  await pressControl('Settings');
});

function listReminderIds() {
  return phone.services.reminders.schedule.map(reminder => reminder.id);
}

test.each([
  ['Test date', '31', 'button', { testDate: '2027-03-31' }],
  ['Daily goal', '40', 'radio', { dailyGoal: 40 }],
  ['Target score', '1500', 'radio', { targetScore: 1500 }],
])('%s is stored', async (rowName, optionName, role, expectedSettings) => {
  await pressControl(rowName);
  await pressControl(optionName, role);
  expect(readStoredRecord(phone, 'settings')).toMatchObject(expectedSettings);
});

test.each([
  ['2× time', { timeMultiplier: 2 }],
  ['Largest', { readingScale: 1.3 }],
])('the preference "%s" is stored', async (optionName, expectedSettings) => {
  await pressControl(optionName, 'radio');
  expect(readStoredRecord(phone, 'settings')).toMatchObject(expectedSettings);
});

test('the dark theme applies at once', async () => {
  await pressControl('Dark', 'radio');
  expect(screen.getByText('Your goals')).toHaveStyle({
    color: DARK_THEME_COLORS.text,
  });
});

test('shows the plan, the disclaimer and the version', () => {
  [
    'Lifetime plan',
    /not linked to or endorsed by/,
    /^Version \d+\.\d+\.\d+$/,
  ].forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
});

test('Manage subscription opens the store', async () => {
  const openStore = jest.spyOn(
    phone.services.billing,
    'openSubscriptionManagement',
  );
  await pressControl('Manage subscription');
  expect(openStore).toHaveBeenCalledTimes(1);
});

test('Restore purchases reports its result', async () => {
  await pressControl('Restore purchases');
  expect(screen.getByText('Your purchase is restored.')).toBeOnTheScreen();
});

test('Licenses opens the text of a license', async () => {
  await pressControl('Licenses');
  await pressControl('Source Serif 4');
  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

describe('Reset progress', () => {
  test.each([
    ['Keep my progress', 1],
    ['Erase everything', 0],
  ])(
    '"%s" at the second confirmation leaves %i sessions',
    async (buttonName, sessionCount) => {
      await pressControl('Reset progress');
      await pressControl('Reset');
      await pressControl(buttonName);
      expect(phone.readStoredSessions()).toHaveLength(sessionCount);
    },
  );
});

describe('reminders', () => {
  test('permission is requested only when one is turned on', async () => {
    expect(phone.services.reminders.permissionRequestCount).toBe(0);
    await pressControl('Daily reminder', 'switch');
    expect(phone.services.reminders.permissionRequestCount).toBe(1);
  });

  test('the daily reminder is scheduled at the chosen time', async () => {
    await pressControl('Daily reminder', 'switch');
    await pressControl('Reminder time');
    await pressControl('4:00 PM', 'radio');
    expect(phone.services.reminders.schedule[0].timeMs).toBe(
      Date.parse('2027-03-01T16:00:00-05:00'),
    );
  });

  test('meeting the goal removes today’s reminder', async () => {
    await pressControl('Daily reminder', 'switch');
    await pressControl('Daily goal');
    await pressControl('10', 'radio');
    expect(listReminderIds()[0]).toBe('goal-2027-03-02');
  });

  test('test date reminders follow the test date', async () => {
    await pressControl('Test date reminders', 'switch');
    await pressControl('Test date');
    await pressControl('31');
    expect(listReminderIds()).toEqual(['test-7', 'test-1']);
  });

  test('turning a reminder off cancels it', async () => {
    await pressControl('Daily reminder', 'switch');
    await pressControl('Daily reminder', 'switch');
    expect(listReminderIds()).toEqual([]);
  });

  test('a refusal leaves the reminder off and links to the system settings', async () => {
    phone.services.reminders.isPermitted = false;
    await pressControl('Daily reminder', 'switch');
    await pressControl('Open settings');
    expect(phone.services.reminders.settingsOpenCount).toBe(1);
    expect(
      screen.getByRole('switch', { name: 'Daily reminder' }),
    ).not.toBeChecked();
  });

  test('none is pending once the app locks', async () => {
    await pressControl('Daily reminder', 'switch');
    phone.services.billing.setOutcome('revoked');
    await pressControl('Restore purchases');
    await advanceTimers();
    expect(listReminderIds()).toEqual([]);
  });
});
