import { chooseAnswer } from '../../dev/simulatedStudent';
import { createTestPhone } from '../../dev/testing/storeHarness';
import { DAY_MS } from '../domain/calendar';
import {
  computeCurrentStreak,
  countAnswersOn,
  getDailyActivity,
} from '../domain/study/activity';
import { EMPTY_FILTER } from '../domain/study/questionFilter';

import { selectWithheldQuestionIds } from './selectors';

const TODAY = '2027-03-01';
let phone;
let app;

beforeEach(async () => {
  phone = createTestPhone();
  app = await phone.launchApp();
});

function findQuestion(format = 'mcq') {
  return app
    .getState()
    .bank.questions.find(question => question.format === format);
}

function startSingleQuestion(question) {
  const sessionId = app.startSession(
    app.actions.planDrill({ kind: 'single', question }),
  );
  return {
    sessionId,
    enterAnswer: answer =>
      app.editModule(sessionId, {
        kind: 'answer',
        questionId: question.id,
        answer,
      }),
    checkAnswer: () =>
      app.editModule(sessionId, { kind: 'check', questionId: question.id }),
  };
}

function completeDrill(request, isCorrect) {
  app.completeSession(app.actions.planDrill(request), () => isCorrect);
}

describe('the daily goal', () => {
  test('changing an answer three times counts once', () => {
    const { enterAnswer } = startSingleQuestion(findQuestion());
    ['A', 'B', 'C', 'D'].forEach(enterAnswer);
    expect(countAnswersOn(app.getState().activity, TODAY)).toBe(1);
  });

  test('an answer changed the next day stays on the day it was first entered', () => {
    const { enterAnswer } = startSingleQuestion(findQuestion());
    enterAnswer('A');
    phone.clock.advanceTime(DAY_MS);
    enterAnswer('B');
    expect(app.getState().activity).toEqual({
      '2027-03': { [TODAY]: { questionsAnswered: 1, goal: 20 } },
    });
  });

  test('clearing an answer the next day leaves the earlier day unchanged', () => {
    const { enterAnswer } = startSingleQuestion(findQuestion());
    enterAnswer('A');
    phone.clock.advanceTime(DAY_MS);
    enterAnswer('');
    expect(countAnswersOn(app.getState().activity, TODAY)).toBe(1);
  });

  test('an entry left invalid does not count', () => {
    const { enterAnswer } = startSingleQuestion(findQuestion('spr'));
    ['1', '1/', '1/0'].forEach(enterAnswer);
    expect(countAnswersOn(app.getState().activity, TODAY)).toBe(0);
  });

  test('flashcards do not count', () => {
    app.actions.gradeFlashcard('card-alg-001', true);
    expect(app.getState().activity).toEqual({});
  });

  test('a new goal applies to today and not to past days', () => {
    completeDrill({ kind: 'quick10' }, true);
    phone.clock.advanceTime(DAY_MS);
    completeDrill({ kind: 'quick10' }, true);
    app.actions.updateSettings({ dailyGoal: 5 });
    expect(
      [TODAY, '2027-03-02'].map(
        date => getDailyActivity(app.getState().activity, date).goal,
      ),
    ).toEqual([20, 5]);
  });
});

describe('dates', () => {
  test('answers on 13, 14 and 15 March 2027 in New York give a streak of 3', () => {
    for (const time of [
      '2027-03-13T23:50:00-05:00',
      '2027-03-14T23:50:00-04:00',
      '2027-03-15T00:10:00-04:00',
    ]) {
      phone.clock.advanceTime(Date.parse(time) - phone.clock.getTimeMs());
      completeDrill({ kind: 'quick10' }, true);
    }
    expect(
      computeCurrentStreak(app.getState().activity, app.getState().today),
    ).toBe(3);
  });

  test('answering in Tokyo and moving to Los Angeles leaves history unchanged', async () => {
    phone.clock.setTimeZone('Asia/Tokyo');
    completeDrill({ kind: 'quick10' }, false);
    await app.actions.saveNow();
    const { activity, history, reviewItems } = app.getState();
    phone.clock.setTimeZone('America/Los_Angeles');
    expect((await phone.launchApp()).getState()).toMatchObject({
      activity,
      history,
      reviewItems,
      today: TODAY,
    });
    expect(countAnswersOn(activity, '2027-03-02')).toBe(10);
  });
});

describe('grading', () => {
  test('an answer reaches Review only when it is checked', () => {
    const question = findQuestion();
    const { enterAnswer, checkAnswer } = startSingleQuestion(question);
    enterAnswer(chooseAnswer(question, false));
    expect(app.getState().reviewItems).toEqual({});
    checkAnswer();
    expect(app.getState().reviewItems).toEqual({
      [question.id]: { box: 1, dueDate: '2027-03-02', lapses: 0 },
    });
  });

  test('a checked answer is graded once and cannot change', () => {
    const question = findQuestion();
    const { sessionId, enterAnswer, checkAnswer } =
      startSingleQuestion(question);
    enterAnswer(chooseAnswer(question, false));
    checkAnswer();
    enterAnswer(question.correctAnswer);
    checkAnswer();
    app.finishStage(sessionId);
    expect(app.getState().summaries.sections[question.section]).toMatchObject({
      answeredCount: 1,
      correctCount: 0,
    });
  });

  test('a timed drill cannot be checked before it is submitted', () => {
    const sessionId = app.startSession(
      app.actions.planDrill({ kind: 'domain', domain: 'Algebra', count: 5 }),
    );
    app.answerModule(sessionId, () => false);
    app.editModule(sessionId, {
      kind: 'check',
      questionId: app.getModule(sessionId).questionIds[0],
    });
    expect(app.getState().summaries.questionStatuses).toEqual({});
  });

  test('an omitted question is missed if it was opened, and unseen otherwise', () => {
    const sessionId = app.startQuick10();
    const [openedId] = app.getModule(sessionId).questionIds;
    app.finishStage(sessionId);
    expect(app.getState().summaries.questionStatuses).toEqual({
      [openedId]: 'missed',
    });
    expect(Object.keys(app.getState().reviewItems)).toEqual([openedId]);
  });

  test('an omitted question does not count toward mastery', () => {
    app.finishStage(app.startQuick10());
    expect(app.getState().summaries.recentByDomain).toEqual({});
  });

  test('mastery keeps the last 40 answers of a domain', () => {
    completeDrill({ kind: 'domain', domain: 'Algebra', count: 30 }, false);
    completeDrill({ kind: 'domain', domain: 'Algebra', count: 30 }, true);
    const weights = app.getState().summaries.recentByDomain.Algebra;
    expect(weights.map(Math.sign)).toEqual([
      ...Array(10).fill(-1),
      ...Array(30).fill(1),
    ]);
  });

  test('a hard answer weighs 1.5', () => {
    completeDrill(
      {
        kind: 'custom',
        filter: {
          ...EMPTY_FILTER,
          domains: ['Algebra'],
          difficulties: ['hard'],
        },
        count: 2,
        isTimed: false,
      },
      true,
    );
    expect(app.getState().summaries.recentByDomain.Algebra).toEqual([1.5, 1.5]);
  });

  test('crossing out the selected choice clears the answer', () => {
    const question = findQuestion();
    const { sessionId, enterAnswer } = startSingleQuestion(question);
    enterAnswer('A');
    app.editModule(sessionId, {
      kind: 'toggleCrossOut',
      questionId: question.id,
      letter: 'A',
    });
    expect(app.getModule(sessionId).responses[question.id].isAnswered).toBe(
      false,
    );
  });
});

describe('Review', () => {
  let question;

  beforeEach(() => {
    question = findQuestion();
    completeDrill({ kind: 'single', question }, false);
    phone.clock.advanceTime(DAY_MS);
  });

  test('a correct answer in Review advances the item', () => {
    completeDrill({ kind: 'review' }, true);
    expect(app.getState().reviewItems[question.id]).toEqual({
      box: 2,
      dueDate: '2027-03-05',
      lapses: 0,
    });
  });

  test('a correct answer outside Review does not advance the item', () => {
    completeDrill({ kind: 'single', question }, true);
    expect(app.getState().reviewItems[question.id].box).toBe(1);
  });

  test('an item omitted in Review stays due', () => {
    app.finishStage(
      app.startSession(app.actions.planDrill({ kind: 'review' })),
    );
    expect(app.getState().reviewItems[question.id]).toEqual({
      box: 1,
      dueDate: '2027-03-02',
      lapses: 0,
    });
  });
});

describe('drills', () => {
  test.each([
    ['Expression of Ideas', 710_000],
    ['Algebra', 950_000],
  ])('ten questions of %s get %i ms', (domain, timeLimitMs) => {
    expect(
      app.getModule(
        app.startSession(
          app.actions.planDrill({ kind: 'domain', domain, count: 10 }),
        ),
      ).timeLimitMs,
    ).toBe(timeLimitMs);
  });

  test('a similar question is another of the same subskill and difficulty', () => {
    const question = findQuestion();
    const [similar] = app.actions.planDrill({
      kind: 'similar',
      question,
    }).questions;
    expect(similar).toMatchObject({
      subskill: question.subskill,
      difficulty: question.difficulty,
    });
    expect(similar.id).not.toBe(question.id);
  });

  test('a submitted module stays withheld while its test is running', () => {
    const sessionId = app.startSession({ type: 'fullTest' });
    const [questionId] = app.getModule(sessionId).questionIds;
    app.finishStage(sessionId);
    expect(selectWithheldQuestionIds(app.getState())).toContain(questionId);
  });

  test('a drill never draws a question of the running test', () => {
    const [questionId] = app.getModule(
      app.startSession({ type: 'fullTest' }),
    ).questionIds;
    app.actions.toggleBookmark(questionId);
    expect(
      app.actions.planDrill({
        kind: 'custom',
        filter: { ...EMPTY_FILTER, statuses: ['bookmarked'] },
        count: 5,
        isTimed: false,
      }).questions,
    ).toEqual([]);
  });
});
