import type { SampleName } from '../../dev/sampleHistories';
import { DAY_MS } from '../../src/domain/calendar';
import {
  answerQuestion,
  readModuleQuestions,
  submitIncompleteModule,
} from '../support/playerActions';
import { findBrowseRows } from '../support/studyActions';
import { scrollPage, type Tour } from './tour';

function createTabTour(sample: SampleName): Tour {
  return {
    name: `tabs-${sample}`,
    options: { sample },
    isMain: sample === 'threeWeeks',
    async run(app, capture) {
      for (const tabName of [
        'Home',
        'Practice',
        'Review',
        'Browse',
        'Progress',
      ]) {
        await app.openTab(tabName);
        await capture(tabName.toLowerCase());
      }
      await scrollPage(app, 760);
      await capture('progress-middle');
      await scrollPage(app, 5000);
      await capture('progress-bottom');
    },
  };
}

export const STUDY_TOURS: Tour[] = [
  ...(['newStudent', 'oneTest', 'threeWeeks', 'heavyYear'] as const).map(
    createTabTour,
  ),
  {
    name: 'drills',
    options: { sample: 'threeWeeks' },
    isMain: true,
    async run(app, capture) {
      await app.openTab('Practice');
      for (const title of ['Module practice', 'Domain drill', 'Custom drill']) {
        await app.tap(new RegExp(`^${title}`));
        await capture(title.toLowerCase().replace(' ', '-'));
        await app.tap('Back');
      }
      await app.tap(/^Quick 10/);
      for (const [index, question] of (await readModuleQuestions(app))
        .slice(0, 2)
        .entries()) {
        await answerQuestion(app, question, index === 0);
        await app.tap('Check');
        await capture(index === 0 ? 'correct' : 'wrong');
        await app.tap('Next');
      }
      await submitIncompleteModule(app);
      await capture('summary');
      await app.tap('Done');
      await app.openTab('Progress');
      await app.tap(/^Problem-Solving and Data Analysis \d+%/);
      await capture('domain-mastery');
    },
  },
  {
    name: 'flashcards',
    options: { sample: 'newStudent' },
    isMain: true,
    async run(app, capture) {
      await app.openTab('Review');
      await app.tap(/^Algebra/);
      await capture('front');
      await app.tap('Flip');
      await capture('back');
      await app.tap('Don’t know');
      await app.relaunch(DAY_MS);
      await app.tap(/^Flashcards/);
      await app.tap('Flip');
      await app.tap('Know');
      await capture('round-complete');
    },
  },
  {
    name: 'browse',
    options: { sample: 'threeWeeks' },
    isMain: false,
    async run(app, capture) {
      await app.openTab('Browse');
      await app.tap('Search');
      await app.findRole('searchbox', 'Search questions').fill('riverr');
      await capture('search');
      await app.tap('Filters');
      await app.tap('Algebra', 'checkbox');
      await capture('filters');
      await app.tap(/^Show \d/);
      await app.findRole('searchbox', 'Search questions').fill('xqzvw');
      await capture('no-match');
      await app.tap('Clear search and filters');
      await app.tap('Unseen', 'checkbox');
      await findBrowseRows(app).first().click();
      await capture('unseen-question');
    },
  },
];
