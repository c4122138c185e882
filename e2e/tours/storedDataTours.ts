import { DAY_MS } from '../../src/domain/calendar';
import type { AppDriver } from '../support/appDriver';
import { readModuleQuestions, startFullTest } from '../support/playerActions';
import { finishOnboarding } from '../support/studyActions';
import type { Tour } from './tour';

async function damageSessions(app: AppDriver): Promise<void> {
  const keys = Object.keys(await app.readStoredData()).filter(key =>
    key.startsWith('session/'),
  );
  await app.page.evaluate(
    entries => window.previewControls.database.setMany(entries),
    Object.fromEntries(keys.map(key => [key, '{'])),
  );
}

export const STORED_DATA_TOURS: Tour[] = [
  {
    name: 'stored-results',
    options: { sample: 'oneTest' },
    isMain: false,
    async run(app, capture) {
      await app.openTab('Progress');
      await app.runControl('setStorageMode', 'unreadable');
      await app.tap(/^Full test/);
      await app.waitForText('Couldn’t open these results');
      await capture('unreadable');
      await app.runControl('setStorageMode', 'working');
      await damageSessions(app);
      await app.tap('Retry');
      await app.waitForText('These results are damaged');
      await capture('damaged');
      await app.tap('Go back');
      await app.page.evaluate(() => {
        window.previewControls.database.getMany = () => new Promise(() => {});
      });
      await app.tap(/^Full test/);
      await capture('loading');
    },
  },
  {
    name: 'later-launch',
    options: {},
    isMain: false,
    async run(app, capture) {
      await app.tap(/^Continue/);
      await finishOnboarding(app);
      await startFullTest(app);
      const [question] = await readModuleQuestions(app);
      const entries = Object.entries(await app.readStoredData()).map(
        ([key, text]) => [
          key,
          text?.replaceAll(`"${question?.id}"`, '"removed-001"'),
        ],
      );
      await app.runControl('replaceStoredData', Object.fromEntries(entries));
      await app.relaunch();
      await app.tap(/^Resume/);
      await app.waitForText('This question was retired');
      await capture('retired-question');
      await app.runControl('setStoreOutcome', 'slow');
      await app.runControl('addClosedTime', 400 * DAY_MS);
      await app.page.reload();
      await app.findRole('progressbar', 'Opening Upslope').waitFor();
      await capture('loading');
    },
  },
];
