import type { AppDriver } from '../support/appDriver';
import { leavePlayer, startFullTest } from '../support/playerActions';
import { finishOnboarding } from '../support/studyActions';
import { scrollPage, type Tour } from './tour';

const INJECTED_ERROR_MESSAGE = 'Injected render error';

/** Makes the player throw as it opens, and discards the console error that React logs for it. */
async function captureRenderError(
  app: AppDriver,
  capture: (stateName: string) => Promise<void>,
): Promise<void> {
  await leavePlayer(app);
  await app.page.evaluate(message => {
    window.previewControls.services.wakeLock.setEnabled = () => {
      throw new Error(message);
    };
  }, INJECTED_ERROR_MESSAGE);
  await app.tap(/^Resume/);
  await app.waitForText('Something went wrong');
  const unexpectedViolations = app.violations
    .splice(0)
    .filter(text => !text.includes(INJECTED_ERROR_MESSAGE));
  app.violations.push(...unexpectedViolations);
  await capture('render-error');
}

export const PURCHASE_TOURS: Tour[] = [
  {
    name: 'first-run',
    options: {},
    isMain: true,
    async run(app, capture) {
      await app.waitForText('Yearly');
      await capture('paywall');
      await app.tap(/^Continue/);
      await app.tap('20');
      await capture('test-date');
      await app.tap('Continue');
      await capture('daily-goal');
      await app.tap('Continue');
      await capture('target-score');
      await app.tap('Start studying');
      await capture('home');
    },
  },
  {
    name: 'paywall',
    options: { storeOutcome: 'slow' },
    isMain: false,
    async run(app, capture) {
      await capture('loading');
      await app.waitForText('Can’t reach the store');
      await capture('unreachable');
      await app.runControl('setStoreOutcome', 'pending');
      await app.tap('Retry');
      await app.tap('Restore purchases');
      await app.waitForText('No previous purchase found.');
      await capture('nothing-to-restore');
      await app.tap(/^Continue/);
      await scrollPage(app, 400);
      await capture('pending');
      await app.tap('Terms');
      await capture('terms');
      await app.tap('Back');
      await app.tap('Privacy');
      await capture('privacy');
      await app.tap('Back');
      await app.runControl('setStoreOutcome', 'slow');
      await app.tap(/^Continue/);
      await capture('purchasing');
    },
  },
  {
    name: 'settings',
    options: { sample: 'threeWeeks' },
    isMain: true,
    async run(app, capture) {
      await app.tap('Settings');
      await app.tap(/^Daily reminder/, 'switch');
      await capture('top');
      await app.tap(/^Test date [A-Z]/);
      await capture('test-date');
      await app.tap('Done');
      await app.tap(/^Reminder time/);
      await capture('reminder-time');
      await app.tap('Done');
      await app.runControl('setNotificationsPermitted', false);
      await app.tap(/^Test date reminders/, 'switch');
      await capture('notifications-refused');
      await app.tap('Not now');
      await scrollPage(app, 5000);
      await capture('bottom');
      await app.tap(/^Reset progress/);
      await app.tap('Reset');
      await capture('reset');
      await app.tap('Keep my progress');
      await app.tap('Licenses');
      await capture('licenses');
    },
  },
  {
    name: 'problems',
    options: {},
    isMain: false,
    async run(app, capture) {
      await app.tap(/^Continue/);
      await finishOnboarding(app);
      await app.tap('Settings');
      await app.tap('Change plan');
      await capture('change-plan');
      await app.page.evaluate(() =>
        window.previewControls.database.setMany({ bookmarks: '{"wic' }),
      );
      await app.relaunch();
      await capture('damaged-record');
      await app.tap('OK');
      await app.runControl('setStorageMode', 'full');
      await startFullTest(app);
      await capture('storage-full');
      await captureRenderError(app, capture);
      await app.runControl('setStorageMode', 'unreadable');
      await app.relaunch();
      await capture('storage-unreadable');
      await app.runControl('setStorageMode', 'working');
      await app.runControl('setStoreOutcome', 'expired');
      await app.tap('Retry');
      await app.waitForText('Yearly');
      await capture('lapsed');
      await app.page.evaluate(() =>
        window.previewControls.database.setMany({ formatVersion: '99' }),
      );
      await app.relaunch();
      await capture('newer-format');
    },
  },
];
