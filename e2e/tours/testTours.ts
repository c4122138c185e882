import { MINUTE_MS } from '../../src/domain/calendar';
import {
  answerQuestion,
  goToQuestion,
  openNavigator,
  readModuleQuestions,
  startFullTest,
  startMathModule,
  submitIncompleteModule,
  typeOnKeypad,
} from '../support/playerActions';
import { scrollPage, type Tour } from './tour';

export const TEST_TOURS: Tour[] = [
  {
    name: 'reading',
    options: { sample: 'newStudent' },
    isMain: true,
    async run(app, capture) {
      await app.tap('Full test');
      await capture('intro');
      await app.tap('Start the test');
      const questions = await readModuleQuestions(app);
      for (const question of questions.slice(0, 2)) {
        await answerQuestion(app, question, true);
        await app.tap('Next');
      }
      await app.tap('Highlight');
      await app
        .findText(/______/)
        .last()
        .click();
      await app.tap('Stop highlighting');
      await app.tap('Cross out choices', 'switch');
      await app.tap('Cross out A');
      await app.tap(/^B\. /, 'radio');
      await app.tap('Mark for review', 'checkbox');
      await scrollPage(app, -2000);
      await capture('question');
      await openNavigator(app);
      await capture('navigator');
      await app.tap('Submit module');
      await capture('submit');
      await app.tap('Keep working');
      await app.tap(
        new RegExp(
          `^Question ${Math.max(1, questions.findIndex(question => question.figure) + 1)},`,
        ),
      );
      await capture('figure');
    },
  },
  {
    name: 'stages',
    options: { sample: 'newStudent' },
    isMain: false,
    async run(app, capture) {
      await startFullTest(app);
      await app.tap(/Directions and text size$/);
      await capture('directions');
      await app.tap('Close');
      await app.tap('Text size');
      await capture('text-size');
      await app.tap('Close');
      await app.runControl('advanceTime', 27 * MINUTE_MS);
      await app.waitForText('5 minutes left');
      await capture('five-minute-warning');
      await app.tap('Leave');
      await capture('leave');
      await app.tap('Leave for now');
      await capture('resume-banner');
      await startFullTest(app);
      await capture('conflict');
      await app.relaunch(40 * MINUTE_MS);
      await capture('expired-module');
      await app.tap('Continue to Module 2');
      await submitIncompleteModule(app);
      await capture('break');
    },
  },
  {
    name: 'math',
    options: { sample: 'newStudent' },
    isMain: true,
    async run(app, capture) {
      await startMathModule(app);
      const questions = await readModuleQuestions(app);
      await goToQuestion(
        app,
        questions.findIndex(question => question.format === 'spr') + 1,
      );
      await typeOnKeypad(app, '-7/2');
      await capture('numeric-entry');
      await typeOnKeypad(app, '345');
      await capture('numeric-entry-refused');
      await goToQuestion(
        app,
        questions.findIndex(question => question.figure) + 1,
      );
      await capture('figure');
      await app.tap('Reference sheet');
      await capture('reference');
      await app.tap('Close');
      await app.tap('Calculator');
      await app.findRole('textbox', 'Expression 1').fill('y = x^2 − 4');
      await app.page.keyboard.press('Enter');
      await app.findRole('textbox', 'Expression 2').fill('y = x + 2');
      await capture('calculator');
      await app.tap('Expand calculator');
      await capture('calculator-expanded');
      await app.tap(/^more/i);
      await capture('calculator-functions');
      await app.findRole('textbox', 'Expression 2').fill('y ≥ kx + 2');
      await app.page.keyboard.press('Enter');
      await app.findRole('textbox', 'Expression 3').fill('x^^2');
      await app.tap('Hide keypad');
      await capture('calculator-slider-and-error');
      await app.tap('Table for expression 1');
      await capture('calculator-table');
      await app.tap('Back to expressions');
      await app.tap('Marked points');
      await capture('calculator-points');
    },
  },
  {
    name: 'results',
    options: { sample: 'threeWeeks' },
    isMain: true,
    async run(app, capture) {
      await app.openTab('Progress');
      await app.tap('See all sessions');
      await capture('history');
      await app.page
        .getByRole('button', { name: /^Full test/ })
        .first()
        .click();
      await capture('test');
      await app.tap(/^Wrong/, 'radio');
      await scrollPage(app, 300);
      await capture('wrong-list');
      await app.tap(/^Review \d+ mistakes/);
      await capture('reading-question');
      await scrollPage(app, 600);
      await capture('reading-rationale');
      await app.tap('Back');
      await scrollPage(app, 10_000);
      await app.tap(/Math Module 2/);
      await capture('math-question');
      await scrollPage(app, 450);
      await capture('math-rationale');
    },
  },
];
