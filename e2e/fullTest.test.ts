import assert from 'node:assert/strict';
import { MINUTE_MS } from '../src/domain/calendar';
import { NEW_STUDENT, testApp } from './support/appTest';
import {
  answerQuestion,
  completeTimedModule,
  goToQuestion,
  openNavigator,
  readModuleQuestions,
  startFullTest,
  startMathModule,
  submitIncompleteModule,
  typeOnKeypad,
} from './support/playerActions';

async function waitForHeader(app, title) {
  await app.findRole('button', `${title}. Directions and text size`).waitFor();
}

testApp(
  'a student sits all 98 questions to a score and reviews a mistake',
  NEW_STUDENT,
  async app => {
    await startFullTest(app);
    await completeTimedModule(app, 21);
    await completeTimedModule(app, 21);
    await app.tap('Skip break and start Math');
    await completeTimedModule(app, 18);
    await completeTimedModule(app, 15);
    for (const text of [
      'Test 1 results',
      '1310',
      '670',
      '640',
      '21/27 then 21/27',
      '18/22 then 15/22',
      'Wrong 23',
    ]) {
      await app.waitForText(text);
    }
    await app.tap('Review 23 mistakes');
    for (const text of [
      'Question 22',
      'Your answer',
      'Correct answer',
      'How to solve it',
    ]) {
      await app.waitForText(text);
    }
  },
);

for (const [correctCount, routeName] of [
  [20, 'Harder'],
  [10, 'Easier'],
]) {
  testApp(
    `acceptance check 3: ${correctCount} of 27 correct leads to the ${routeName} Module 2`,
    NEW_STUDENT,
    async app => {
      await startFullTest(app);
      await completeTimedModule(app, correctCount);
      await waitForHeader(app, `Reading Module 2. ${routeName}`);
    },
  );
}

testApp(
  'acceptance check 5: the navigator shows Q5 marked and Q7 unanswered, and submit prompts about 1',
  NEW_STUDENT,
  async app => {
    await startFullTest(app);
    for (const [index, question] of (
      await readModuleQuestions(app)
    ).entries()) {
      if (index === 4) {
        await app.tap('Mark for review', 'checkbox');
      }
      if (index !== 6) {
        await answerQuestion(app, question, true);
      }
      await app.tap(index < 26 ? 'Next' : 'Finish');
    }
    await app.findRole('button', 'Question 5, answered, marked').waitFor();
    await app.findRole('button', 'Question 7, unanswered').waitFor();
    await app.tap('Submit module');
    await app.waitForText('1 unanswered question');
  },
);

testApp(
  'acceptance check 6: a Math module submits itself at 0:00 and the next stage opens',
  NEW_STUDENT,
  async app => {
    await startFullTest(app);
    await submitIncompleteModule(app);
    await submitIncompleteModule(app);
    await app.tap('Skip break and start Math');
    await waitForHeader(app, 'Math Module 1');
    await app.runControl('advanceTime', 35 * MINUTE_MS - 2000);
    await waitForHeader(app, 'Math Module 2. Easier');
  },
);

testApp(
  'acceptance check 7: after a 40-minute force-quit the module is submitted and its result is shown',
  NEW_STUDENT,
  async app => {
    await startFullTest(app);
    await answerQuestion(app, (await readModuleQuestions(app))[0], true);
    await app.relaunch(40 * MINUTE_MS);
    await app.waitForText('1 of 27');
    await app.tap('Continue to Module 2');
    await app.findRole('timer', /^(32:00|31:\d\d) left/).waitFor();
  },
);

testApp(
  'a practice module that expired while the app was closed opens its results',
  NEW_STUDENT,
  async app => {
    await startMathModule(app);
    await answerQuestion(app, (await readModuleQuestions(app))[0], true);
    await app.relaunch(40 * MINUTE_MS);
    await app.waitForText('1 of 22');
  },
);

testApp(
  'a module that expired in the background shows its result first',
  NEW_STUDENT,
  async app => {
    await startFullTest(app);
    await readModuleQuestions(app);
    await app.runControl('setForeground', false);
    await app.runControl('advanceTime', 40 * MINUTE_MS);
    await app.runControl('setForeground', true);
    await app.waitForText('Module submitted');
  },
);

testApp(
  'the 5-minute warning reveals a hidden timer',
  NEW_STUDENT,
  async app => {
    await startFullTest(app);
    await app.tap('Hide timer');
    await app.findRole('button', 'Show timer').waitFor();
    await app.runControl('advanceTime', 27 * MINUTE_MS);
    await app.waitForText('5 minutes left');
    await app.findRole('timer', /^[45]:\d\d left/).waitFor();
  },
);

testApp(
  'Home resumes a force-quit test at the same question with its answer',
  NEW_STUDENT,
  async app => {
    await startFullTest(app);
    await goToQuestion(app, 9);
    await app.tap(/^C\. /, 'radio');
    await app.relaunch(MINUTE_MS);
    await app.tap(/^Resume: Full test/);
    await app.findRole('button', 'Question 9 of 27').waitFor();
    assert.ok(await app.findRole('radio', /^C\. /).isChecked());
  },
);

testApp(
  'a double tap on Submit does not answer the next module',
  NEW_STUDENT,
  async app => {
    await startFullTest(app);
    await openNavigator(app);
    await app.tap('Submit module');
    await app.findRole('button', 'Submit anyway').dblclick({ delay: 20 });
    await openNavigator(app);
    await app.findRole('button', 'Question 1, unanswered, current').waitFor();
    await app.waitForText('Reading and Writing · Easier Module 2');
  },
);

testApp(
  'a sixth character is refused with a message, and an invalid entry is unanswered',
  NEW_STUDENT,
  async app => {
    await startMathModule(app);
    const questionNumber =
      (await readModuleQuestions(app)).findIndex(
        question => question.format === 'spr',
      ) + 1;
    await goToQuestion(app, questionNumber);
    await typeOnKeypad(app, '123/07');
    await app.waitForText(
      'Answers can have up to 5 characters, or 6 with a minus sign.',
    );
    await openNavigator(app);
    await app
      .findRole('button', `Question ${questionNumber}, unanswered, current`)
      .waitFor();
  },
);

testApp(
  'on a tablet the passage sits beside the choices',
  { ...NEW_STUDENT, device: 'tablet' },
  async app => {
    await startFullTest(app);
    const passageBox = await app
      .findText(/\w+ \w+ \w+ \w+ \w+/)
      .first()
      .boundingBox();
    const choiceBox = await app.findRole('radio', /^A\. /).boundingBox();
    assert.ok(passageBox.x + passageBox.width <= choiceBox.x);
  },
);
