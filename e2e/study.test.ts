import assert from 'node:assert/strict';
import { DAY_MS } from '../src/domain/calendar';
import { splitSearchWords } from '../src/domain/search/searchIndex';
import { NEW_STUDENT, testApp } from './support/appTest';
import {
  completeTimedModule,
  completeUntimedDrill,
  leavePlayer,
  readModuleQuestions,
  startFullTest,
  startMathModule,
} from './support/playerActions';
import { findBrowseRows } from './support/studyActions';

async function completeQuick10(app, correctCount) {
  await app.openTab('Practice');
  await app.tap(/^Quick 10/);
  const questions = await completeUntimedDrill(app, correctCount);
  await app.waitForText(`${correctCount} of 10`);
  await app.tap('Done');
  return questions;
}

async function searchBank(app, query) {
  await app.openTab('Browse');
  await app.tap('Search');
  await app.findRole('searchbox', 'Search questions').fill(query);
}

/** The longest plain words of `question`, which together identify it. */
function listDistinctWords(question) {
  const prose = `${question.passage ?? ''} ${question.stem}`.replace(
    /\\[([].*?\\[)\]]|<\/?u>/g,
    ' ',
  );
  return splitSearchWords(prose)
    .sort((first, second) => second.length - first.length)
    .slice(0, 8);
}

testApp(
  'acceptance check 9: a miss is due the next day, and after a correct review 3 days later',
  NEW_STUDENT,
  async app => {
    await completeQuick10(app, 9);
    await app.relaunch(DAY_MS);
    await app.openTab('Review');
    await app.waitForText('1 due');
    await app.tap(/^Review 1 · /);
    await completeUntimedDrill(app, 1);
    await app.tap('Done');
    await app.waitForText('Nothing due. Next review on Fri, Mar 5.');
  },
);

testApp(
  'acceptance check 10: search with the missed filter lists only missed matches, and nonsense lists none',
  NEW_STUDENT,
  async app => {
    const missedQuestions = (await completeQuick10(app, 5)).slice(5);
    const listWords = question =>
      splitSearchWords(`${question.passage ?? ''} ${question.stem}`);
    const matchCount = missedQuestions.filter(question =>
      listWords(question).some(word => word.startsWith('which')),
    ).length;
    await searchBank(app, 'Which');
    await app.tap('Missed', 'checkbox');
    await app.waitForText(new RegExp(`^${matchCount} questions?$`));
    assert.deepEqual(
      (await findBrowseRows(app).allInnerTexts()).map(text =>
        text.includes('· Missed'),
      ),
      Array(matchCount).fill(true),
    );
    await app.findRole('searchbox', 'Search questions').fill('xqzvw blorptic');
    await app.waitForText('No questions match.');
  },
);

testApp(
  'acceptance check 11: a date 30 days ahead shows 30 days, and 20 answers meet the goal with a streak of 1',
  NEW_STUDENT,
  async app => {
    await app.tap('Set a test date');
    await app.tap('31');
    await app.tap('Done');
    await app.waitForText('30 days to go');
    await completeQuick10(app, 10);
    await completeQuick10(app, 6);
    await app.openTab('Home');
    await app.findRole('button', /^20 of 20 Goal met$/).waitFor();
    await app.findRole('button', '1-day streak').waitFor();
  },
);

testApp(
  'when midnight passes with Home open, the goal, due count and countdown update',
  NEW_STUDENT,
  async app => {
    await app.tap('Set a test date');
    await app.tap('31');
    await app.tap('Done');
    await completeQuick10(app, 8);
    await app.openTab('Home');
    await app.waitForText('10 of 20');
    await app.runControl('advanceTime', DAY_MS);
    for (const text of ['0 of 20', '2 due', '29 days to go']) {
      await app.waitForText(text);
    }
  },
);

testApp(
  'Module Practice ends in a raw count with no scaled score',
  NEW_STUDENT,
  async app => {
    await startMathModule(app);
    await completeTimedModule(app, 17);
    await app.waitForText('17 of 22');
    assert.equal(await app.findText('Estimated total').count(), 0);
  },
);

testApp(
  'a Domain Drill runs at test pace to a summary',
  NEW_STUDENT,
  async app => {
    await app.openTab('Practice');
    await app.tap(/^Domain drill/);
    await app.tap('Algebra', 'radio');
    await app.tap('5', 'radio');
    await app.tap('Start · 8 min');
    const questions = await completeTimedModule(app, 4);
    assert.deepEqual(
      questions.map(question => question.domain),
      Array(5).fill('Algebra'),
    );
    await app.waitForText('4 of 5');
  },
);

testApp(
  'a Custom Drill states a short match count before it starts',
  NEW_STUDENT,
  async app => {
    await completeQuick10(app, 7);
    await app.tap(/^Custom drill/);
    await app.tap('Missed', 'checkbox');
    await app.waitForText(
      'Only 3 questions match, so the drill will be shorter.',
    );
    await app.tap('Start 3 questions');
    await completeUntimedDrill(app, 3);
    await app.waitForText('3 of 3');
  },
);

testApp(
  'a Weak-Area Drill draws from two domains, the weakest among them',
  { sample: 'threeWeeks' },
  async app => {
    await app.openTab('Practice');
    await app.tap(/^Weak-area drill/);
    const domains = new Set(
      (await completeUntimedDrill(app, 6)).map(question => question.domain),
    );
    assert.equal(domains.size, 2);
    assert.ok(domains.has('Geometry and Trigonometry'));
    await app.waitForText('6 of 10');
  },
);

testApp(
  'a flashcard round ends in a summary, and unknown cards are due the next day',
  NEW_STUDENT,
  async app => {
    await app.openTab('Review');
    await app.tap(/^Algebra/);
    for (let cardIndex = 0; cardIndex < 20; cardIndex += 1) {
      await app.tap('Flip');
      await app.tap(cardIndex < 17 ? 'Know' : 'Don’t know');
    }
    await app.waitForText(
      'You knew 17 of 20 cards. The rest come back tomorrow.',
    );
    await app.relaunch(DAY_MS);
    await app.waitForText('3 cards due');
  },
);

testApp(
  'a double tap on Flip or Know grades one card, once',
  NEW_STUDENT,
  async app => {
    await app.openTab('Review');
    await app.tap(/^Algebra/);
    await app
      .findRole('button', 'Flip')
      .dblclick({ delay: 20, position: { x: 40, y: 20 } });
    await app.findRole('button', 'Know').dblclick({ delay: 20 });
    await app.waitForText('2 of 20');
    await app.findRole('button', 'Flip').waitFor();
    assert.deepEqual(
      Object.values(JSON.parse((await app.readStoredData()).flashcardItems)),
      [{ box: 2, dueDate: '2027-03-04', lapses: 0 }],
    );
  },
);

testApp(
  'the Browser hides the answer of an unseen question until the student asks',
  NEW_STUDENT,
  async app => {
    await app.openTab('Browse');
    await findBrowseRows(app).first().click();
    await app.findRole('button', 'Try it').waitFor();
    assert.equal(await app.findText('How to solve it').count(), 0);
    await app.tap('Show answer');
    await app.waitForText('How to solve it');
  },
);

testApp(
  '"Try it" and "Try a similar one" each run one question',
  NEW_STUDENT,
  async app => {
    await app.openTab('Browse');
    await findBrowseRows(app).first().click();
    await app.tap('Try it');
    const [first] = await completeUntimedDrill(app, 1);
    await app.tap('Done');
    await app.tap('Try a similar one');
    const questions = await readModuleQuestions(app);
    assert.deepEqual(
      questions.map(({ subskill, difficulty }) => [subskill, difficulty]),
      [[first.subskill, first.difficulty]],
    );
  },
);

testApp(
  'the Browser never reveals a question of a running test',
  NEW_STUDENT,
  async app => {
    await startFullTest(app);
    const [question] = await readModuleQuestions(app);
    await leavePlayer(app);
    await searchBank(app, listDistinctWords(question).join(' '));
    await app.waitForText('1 question');
    await findBrowseRows(app).first().click();
    await app.waitForText('You’re working on this one');
    await app.tap('Go to Home to resume');
    await app.findRole('button', /^Resume: Full test/).waitFor();
  },
);

testApp(
  'a bookmark made in the Browser is listed under Bookmarked after a relaunch',
  NEW_STUDENT,
  async app => {
    await app.openTab('Browse');
    await app.page
      .getByRole('button', { name: 'Bookmark', exact: true })
      .first()
      .click();
    await app.relaunch();
    await app.openTab('Browse');
    await app.tap('Bookmarked', 'checkbox');
    await app.waitForText('1 question');
  },
);
