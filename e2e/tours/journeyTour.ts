import { DAY_MS } from '../../src/domain/calendar';
import type { AppDriver } from '../support/appDriver';
import {
  answerQuestion,
  completeTimedModule,
  completeUntimedDrill,
  leavePlayer,
  readModuleQuestions,
  startFullTest,
} from '../support/playerActions';
import { scrollPage, type Tour } from './tour';

async function completeDomainDrill(
  app: AppDriver,
  domain: string,
  correctCount: number,
): Promise<void> {
  await app.openTab('Practice');
  await app.tap(/^Domain drill/);
  await app.tap(domain, 'radio');
  await app.tap('20', 'radio');
  await app.tap(/^Start/);
  await completeTimedModule(app, correctCount);
}

/** Three weeks of one student: buy, onboard, drill, review, test, lapse and resubscribe. */
export const JOURNEY_TOUR: Tour = {
  name: 'journey',
  options: {},
  isMain: false,
  async run(app, capture) {
    await app.tap(/^Monthly/, 'radio');
    await app.tap(/^Continue/);
    await app.tap('20');
    await app.tap('Continue');
    await app.tap('Continue');
    await app.tap('Start studying');

    await completeDomainDrill(app, 'Algebra', 20);
    await app.tap('Wrong 0', 'radio');
    await capture('no-mistakes');
    await app.tap('Done');
    await completeDomainDrill(app, 'Expression of Ideas', 17);
    await app.tap('Done');
    await app.openTab('Review');
    await capture('nothing-due');
    await app.openTab('Home');
    await capture('drill-estimate');

    await app.relaunch(DAY_MS);
    await app.tap(/^Review 3 missed/);
    await app.tap('Leave');
    await capture('leave-untimed');
    await app.tap('Keep working');
    await completeUntimedDrill(app, 2);
    await capture('review-summary');

    await app.relaunch(6 * DAY_MS);
    await startFullTest(app);
    await completeTimedModule(app, 15);
    await capture('easier-module');
    await completeTimedModule(app, 24);
    await app.tap('Skip break and start Math');
    await completeTimedModule(app, 19);
    const [question] = await readModuleQuestions(app);
    if (question !== undefined) {
      await answerQuestion(app, question, true);
    }
    await app.tap('Leave');
    await app.tap('End without a score');
    await capture('end-confirmation');
    await app.tap('Keep working');
    await leavePlayer(app);
    await app.openTab('Browse');
    await app.tap('Missed', 'checkbox');
    await app.page
      .getByRole('button', { name: /^(Boundaries|Form, Structure)/ })
      .first()
      .click();
    await capture('withheld-question');

    await app.relaunch(DAY_MS);
    await capture('last-module-expired');
    await app.tap('See my score');
    await capture('first-score');

    await app.runControl('setStoreOutcome', 'expired');
    await app.relaunch(13 * DAY_MS);
    await app.tap(/^Continue/);
    await app.waitForText('Test date passed — set a new one');
    await capture('resubscribed');
    await app.openTab('Progress');
    await scrollPage(app, 900);
    await capture('progress');
  },
};
