import assert from 'node:assert/strict';
import { DAY_MS } from '../src/domain/calendar';
import { NEW_STUDENT, testApp } from './support/appTest';
import { completeUntimedDrill, startFullTest } from './support/playerActions';
import { finishOnboarding } from './support/studyActions';

testApp(
  'acceptance check 1: a fresh install shows the Paywall and no way to a question',
  {},
  async app => {
    await app.waitForText('Yearly');
    assert.deepEqual(await app.page.getByRole('button').allInnerTexts(), [
      'Continue · $49.99 a year',
      'Restore purchases',
      'Terms',
      'Privacy',
    ]);
    assert.equal(await app.page.getByRole('tab').count(), 0);
  },
);

testApp(
  'acceptance check 2: buying lifetime opens Onboarding, and an offline relaunch opens Home',
  {},
  async app => {
    await app.tap(/^Lifetime/, 'radio');
    await app.tap('Continue · $89.99 once');
    await app.waitForText('When is your test?');
    await finishOnboarding(app);
    await app.runControl('setStoreOutcome', 'unreachable');
    await app.relaunch(400 * DAY_MS);
    await app.waitForText('Projected score');
  },
);

for (const [description, outcome, closedDayCount] of [
  ['the store reports it expired', 'expired', 0],
  ['it is past its grace with the store unreachable', 'unreachable', 370],
]) {
  testApp(
    `acceptance check 12: a yearly plan locks when ${description}, and progress returns on resubscribing`,
    {},
    async app => {
      await app.tap('Continue · $49.99 a year');
      await finishOnboarding(app);
      await app.tap(/^Warm up/);
      await completeUntimedDrill(app, 7);
      await app.runControl('setStoreOutcome', outcome);
      await app.relaunch(closedDayCount * DAY_MS);
      await app.waitForText('Your plan has ended, but your progress is saved.');
      if (outcome === 'unreachable') {
        await app.runControl('setStoreOutcome', 'succeed');
        await app.tap('Retry');
      }
      await app.tap('Continue · $49.99 a year');
      await app.openTab('Progress');
      await app.findRole('button', /^Quick 10.*7\/10/).waitFor();
    },
  );
}

testApp(
  'a refund that arrives during a test locks the app on foreground',
  NEW_STUDENT,
  async app => {
    await startFullTest(app);
    await app.runControl('setForeground', false);
    await app.runControl('setStoreOutcome', 'revoked');
    await app.runControl('setForeground', true);
    await app.waitForText('Yearly');
    assert.equal(await app.findRole('radio', /^A\. /).count(), 0);
  },
);
