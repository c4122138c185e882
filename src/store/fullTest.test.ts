import { createTestPhone } from '../../dev/testing/storeHarness';
import { MINUTE_MS } from '../domain/calendar';
import { getStageKey } from '../domain/session/sessionMachine';
import {
  countCorrect,
  listSessionItems,
} from '../domain/session/sessionQueries';
import { getRemainingMs } from '../domain/session/timer';

let phone;
let app;

beforeEach(async () => {
  phone = createTestPhone();
  app = await phone.launchApp();
});

function getRemainingMinutes(sessionId) {
  return (
    getRemainingMs(
      app.requireSession(sessionId).timer,
      phone.clock.getTimeMs(),
    ) / MINUTE_MS
  );
}

function advanceMinutes(minutes) {
  phone.clock.advanceTime(minutes * MINUTE_MS);
  app.actions.synchronizeClock({ wasAppClosed: false });
}

async function reopenAfterMinutes(minutes) {
  await app.actions.saveNow();
  phone.clock.advanceTime(minutes * MINUTE_MS);
  app = await phone.launchApp();
}

function startAtBreak() {
  const sessionId = app.startSession({ type: 'fullTest' });
  app.finishStage(sessionId);
  app.finishStage(sessionId);
  return sessionId;
}

describe('routing', () => {
  test.each([
    ['hard', 'hard', 1600],
    ['hard', 'easy', 1000],
    ['easy', 'hard', 1000],
    ['easy', 'easy', 400],
  ])(
    'the %s and %s routes give 98 distinct questions and %i points',
    (readingRoute, mathRoute, total) => {
      app.completeSession(
        { type: 'fullTest' },
        question =>
          (question.section === 'RW' ? readingRoute : mathRoute) === 'hard',
      );
      const session = app.getState().lastEndedSession;
      expect(session.modules.map(module => module.form.route)).toEqual([
        'none',
        readingRoute,
        'none',
        mathRoute,
      ]);
      expect(
        new Set(listSessionItems(session).map(item => item.questionId)).size,
      ).toBe(98);
      expect(session.scores.total).toBe(total);
    },
  );

  test.each([
    ['hard', () => true],
    ['easy', () => false],
    ['alternating', testIndex => testIndex % 2 === 0],
  ])('eight tests on %s routes repeat no question', (_, isStrongTest) => {
    const questionIds = Array.from({ length: 8 }, (__, testIndex) => {
      app.completeSession({ type: 'fullTest' }, () => isStrongTest(testIndex));
      return listSessionItems(app.getState().lastEndedSession).map(
        item => item.questionId,
      );
    });
    expect(new Set(questionIds.flat()).size).toBe(8 * 98);
  });

  test('a form taken in Module Practice is not chosen for the next test', () => {
    app.completeSession(
      { type: 'module', section: 'RW', route: 'none' },
      () => true,
    );
    const practiceFormId = app.getState().lastEndedSession.modules[0].form.id;
    expect(
      app.getModule(app.startSession({ type: 'fullTest' })).form.id,
    ).not.toBe(practiceFormId);
  });
});

describe('time', () => {
  test('a module that expires on screen opens the next with its full time', () => {
    const sessionId = app.startSession({ type: 'fullTest' });
    advanceMinutes(32);
    expect(app.requireSession(sessionId).modules).toHaveLength(2);
    expect(getRemainingMinutes(sessionId)).toBe(32);
  });

  test('time counts while the app is closed', async () => {
    const sessionId = app.startSession({ type: 'fullTest' });
    await reopenAfterMinutes(10);
    expect(getRemainingMinutes(sessionId)).toBe(22);
  });

  test('at most one module expires in an absence, and the next waits', async () => {
    const sessionId = app.startSession({ type: 'fullTest' });
    await reopenAfterMinutes(600);
    expect(app.requireSession(sessionId)).toMatchObject({
      status: 'betweenModules',
      timer: null,
      modules: [{ submitted: true }],
    });
  });

  test('setting the clock back does not raise the remaining time', async () => {
    const sessionId = app.startSession({ type: 'fullTest' });
    advanceMinutes(12);
    await reopenAfterMinutes(-60);
    expect(getRemainingMinutes(sessionId)).toBe(20);
  });

  test('the countdown keeps running after the clock is set back', () => {
    const sessionId = app.startSession({ type: 'fullTest' });
    advanceMinutes(-60);
    advanceMinutes(5);
    expect(getRemainingMinutes(sessionId)).toBe(27);
  });

  test('Math starts when the break ends, even with the app closed', async () => {
    const sessionId = startAtBreak();
    await reopenAfterMinutes(15);
    expect(app.getModule(sessionId).form.section).toBe('MATH');
    expect(getRemainingMinutes(sessionId)).toBe(30);
  });

  test('an absence longer than the break and a module expires only Math Module 1', async () => {
    const sessionId = startAtBreak();
    await reopenAfterMinutes(600);
    expect(app.requireSession(sessionId).status).toBe('betweenModules');
    expect(app.requireSession(sessionId).modules).toHaveLength(3);
  });

  test('a last module that expires while the app is closed is scored only when the student continues', async () => {
    const sessionId = startAtBreak();
    app.finishStage(sessionId);
    app.finishStage(sessionId);
    await reopenAfterMinutes(40);
    expect(app.getState().summaries.testScores).toEqual([]);
    app.finishStage(sessionId);
    expect(app.getState().summaries.testScores).toHaveLength(1);
  });

  test('extended time is fixed when the session starts', () => {
    app.actions.updateSettings({ timeMultiplier: 1.5 });
    const sessionId = app.startSession({ type: 'fullTest' });
    app.actions.updateSettings({ timeMultiplier: 1 });
    app.finishStage(sessionId);
    expect(getRemainingMinutes(sessionId)).toBe(48);
  });

  test('time off screen is not charged to a question', () => {
    const sessionId = app.startSession({ type: 'fullTest' });
    advanceMinutes(1);
    app.actions.dispatchSessionEvent(sessionId, { kind: 'hide' });
    advanceMinutes(5);
    expect(Object.values(app.getModule(sessionId).responses)).toMatchObject([
      { timeSpentMs: MINUTE_MS },
    ]);
  });
});

describe('late taps', () => {
  test('a double tap on Submit submits one module', () => {
    const sessionId = app.startSession({ type: 'fullTest' });
    const event = {
      kind: 'submit',
      stageKey: getStageKey(app.requireSession(sessionId)),
    };
    app.actions.dispatchSessionEvent(sessionId, event);
    app.actions.dispatchSessionEvent(sessionId, event);
    expect(
      app.requireSession(sessionId).modules.map(module => module.submitted),
    ).toEqual([true, false]);
  });

  test('an answer after the deadline counts in neither module', () => {
    const sessionId = app.startSession({ type: 'fullTest' });
    const [questionId] = app.getModule(sessionId).questionIds;
    phone.clock.advanceTime(33 * MINUTE_MS);
    app.editModule(sessionId, { kind: 'answer', questionId, answer: 'A' });
    expect(
      listSessionItems(app.requireSession(sessionId)).filter(
        item => item.response.isAnswered,
      ),
    ).toEqual([]);
  });
});

describe('ending early', () => {
  test('grades the entered answers and gives no score', () => {
    const sessionId = app.startSession({ type: 'fullTest' });
    app.answerModule(sessionId, (_, index) => index < 5);
    app.actions.dispatchSessionEvent(sessionId, { kind: 'abandon' });
    expect(countCorrect(app.getState().lastEndedSession.modules[0])).toBe(5);
    expect(app.getState().summaries.testScores).toEqual([]);
  });
});

describe('concurrent sessions', () => {
  test.each([
    ['a second test', () => ({ type: 'fullTest' }), 'conflict'],
    [
      'timed practice',
      () => ({ type: 'module', section: 'MATH', route: 'none' }),
      'conflict',
    ],
    [
      'untimed practice',
      () => app.actions.planDrill({ kind: 'quick10' }),
      'started',
    ],
  ])('starting %s during a test gives "%s"', (_, createPlan, status) => {
    app.startSession({ type: 'fullTest' });
    expect(app.actions.startSession(createPlan()).status).toBe(status);
  });

  test('a second practice session conflicts with the first', () => {
    const sessionId = app.startQuick10();
    expect(
      app.actions.startSession(app.actions.planDrill({ kind: 'weak' })),
    ).toMatchObject({ status: 'conflict', session: { id: sessionId } });
  });
});

test('answers, marks, cross-outs, highlights and the current question survive a force-quit', async () => {
  const sessionId = app.startSession({ type: 'fullTest' });
  const [questionId] = app.getModule(sessionId).questionIds;
  app.editModule(sessionId, { kind: 'answer', questionId, answer: 'B' });
  app.editModule(sessionId, { kind: 'toggleMark', questionId });
  app.editModule(sessionId, {
    kind: 'toggleCrossOut',
    questionId,
    letter: 'A',
  });
  app.editModule(sessionId, {
    kind: 'toggleHighlight',
    questionId,
    sentenceIndex: 1,
  });
  app.editModule(sessionId, { kind: 'navigate', questionIndex: 6 });
  await reopenAfterMinutes(1);
  expect(app.getModule(sessionId)).toMatchObject({
    currentIndex: 6,
    responses: {
      [questionId]: {
        answer: 'B',
        marked: true,
        crossedOutChoices: ['A'],
        highlightedSentences: [1],
      },
    },
  });
});
