import { createTestPhone } from '../../dev/testing/storeHarness';
import { DAY_MS, MINUTE_MS } from '../domain/calendar';
import { getRemainingMs } from '../domain/session/timer';
import { createStudyStore } from './createStudyStore';

let phone;
let app;

beforeEach(async () => {
  phone = createTestPhone({ billingOptions: {} });
  app = await phone.launchApp();
});

afterEach(() => jest.useRealTimers());

async function reopenWithStore(outcome, closedMs = 0) {
  await app.actions.saveNow();
  phone.services.billing.setOutcome(outcome);
  phone.clock.advanceTime(closedMs);
  app = await phone.launchApp();
}

function isUnlocked() {
  return app.getState().bank !== null;
}

test('the bank is not loaded before a purchase', async () => {
  const loadBank = jest.fn();
  await createStudyStore({ ...phone.services, loadBank }).actions.launch();
  expect(loadBank).not.toHaveBeenCalled();
});

test('no session can start while the app is locked', () => {
  expect(() => app.actions.startSession({ type: 'fullTest' })).toThrow(
    'locked',
  );
});

test.each([
  ['succeed', 'purchased', true],
  ['cancel', 'cancelled', false],
  ['fail', 'failed', false],
  ['pending', 'pending', false],
  ['unreachable', 'failed', false],
])(
  'the store outcome %s gives the status %s',
  async (outcome, status, expectedUnlocked) => {
    phone.services.billing.setOutcome(outcome);
    expect(await app.actions.purchasePlan('yearly')).toBe(status);
    expect(isUnlocked()).toBe(expectedUnlocked);
  },
);

test.each([
  ['unreachable', 33, true],
  ['unreachable', 35, false],
  ['nothingToRestore', 33, true],
  ['expired', 0, false],
  ['revoked', 0, false],
  ['succeed', 400, true],
])(
  'with the store outcome %s, a monthly plan after %i days has isUnlocked = %s',
  async (outcome, dayCount, expectedUnlocked) => {
    await app.actions.purchasePlan('monthly');
    await reopenWithStore(outcome, dayCount * DAY_MS);
    expect(isUnlocked()).toBe(expectedUnlocked);
  },
);

test('lifetime stays unlocked offline', async () => {
  await app.actions.purchasePlan('lifetime');
  await reopenWithStore('unreachable', 3000 * DAY_MS);
  expect(isUnlocked()).toBe(true);
});

test('setting the clock back does not revive a lapsed subscription', async () => {
  await app.actions.purchasePlan('monthly');
  await reopenWithStore('unreachable', 40 * DAY_MS);
  await reopenWithStore('unreachable', -39 * DAY_MS);
  expect(isUnlocked()).toBe(false);
});

test('a store request times out after 5 seconds, and the cached entitlement applies', async () => {
  await app.actions.purchasePlan('monthly');
  jest.useFakeTimers();
  phone.services.billing.setOutcome('slow');
  const refresh = app.actions.refreshEntitlement();
  await jest.advanceTimersByTimeAsync(5000);
  await refresh;
  expect(isUnlocked()).toBe(true);
});

test('an "expired" answer that was requested before a purchase does not lock the app', async () => {
  let resolveAnswer;
  phone.services.billing.getEntitlement = () =>
    new Promise(resolve => (resolveAnswer = resolve));
  const refresh = app.actions.refreshEntitlement();
  await app.actions.purchasePlan('monthly');
  resolveAnswer({ ...app.getState().entitlement, active: false });
  await refresh;
  expect(isUnlocked()).toBe(true);
});

test('locked time is not charged to a running session', async () => {
  await app.actions.purchasePlan('monthly');
  const sessionId = app.startSession({ type: 'fullTest' });
  await reopenWithStore('expired', 2 * MINUTE_MS);
  await reopenWithStore('expired', 5 * DAY_MS);
  await app.actions.purchasePlan('monthly');
  expect(
    getRemainingMs(
      app.requireSession(sessionId).timer,
      phone.clock.getTimeMs(),
    ),
  ).toBe(30 * MINUTE_MS);
});

test('resetting progress erases it and keeps the purchase and settings', async () => {
  await app.actions.purchasePlan('lifetime');
  app.actions.updateSettings({ dailyGoal: 35 });
  app.completeSession({ type: 'fullTest' }, () => false);
  await app.actions.saveNow();
  app.actions.resetProgress();
  await reopenWithStore('unreachable');
  expect(app.getState()).toMatchObject({
    settings: { dailyGoal: 35 },
    entitlement: { active: true },
    summaries: { testScores: [] },
  });
  expect([...phone.memory.entries.keys()].sort()).toEqual([
    'entitlement',
    'formatVersion',
    'settings',
    'summaries',
  ]);
});
