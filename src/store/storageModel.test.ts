import { chooseAnswer } from '../../dev/simulatedStudent';
import { createTestPhone } from '../../dev/testing/storeHarness';
import { DOMAINS } from '../domain/bank/taxonomy';
import { DAY_MS, MINUTE_MS } from '../domain/calendar';
import { sumValues } from '../domain/collections';
import { createSeededRandom, sampleItems } from '../domain/random';
import { listSessionItems } from '../domain/session/sessionQueries';
import { rebuildHistory } from '../domain/study/history';
import { rebuildSummaries } from '../domain/study/summaries';

const ACTION_COUNT = 1500;
const TIME_ZONES = [
  'America/New_York',
  'Asia/Tokyo',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
];

/** What the student has been shown as saved. Keys of `answers` and `grades` are "sessionId questionId". */
function createModel() {
  return {
    answers: new Map(),
    grades: new Map(),
    flashcardItems: {},
    dailyGoal: 20,
  };
}

function copyModel(model) {
  return {
    ...model,
    answers: new Map(model.answers),
    grades: new Map(model.grades),
  };
}

function mapResponses(sessions) {
  return new Map(
    sessions.flatMap(session =>
      listSessionItems(session).map(item => [
        `${session.id} ${item.questionId}`,
        item.response,
      ]),
    ),
  );
}

function expectStoredState(phone, app, model) {
  const sessions = phone.readStoredSessions();
  const responses = mapResponses(sessions);
  const state = app.getState();
  const readFields = (keys, field) =>
    new Map([...keys].map(key => [key, responses.get(key)?.[field]]));
  expect(readFields(model.answers.keys(), 'answer')).toEqual(model.answers);
  expect(readFields(model.grades.keys(), 'grade')).toEqual(model.grades);
  expect(state.summaries).toEqual(rebuildSummaries(sessions));
  expect(rebuildHistory(sessions)).toMatchObject(state.history);
  expect(state).toMatchObject({
    flashcardItems: model.flashcardItems,
    settings: { dailyGoal: model.dailyGoal },
    damagedKeys: [],
  });

  const days = Object.values(state.activity).flatMap(Object.values);
  expect(sumValues(days.map(day => day.questionsAnswered))).toBe(
    [...responses.values()].filter(response => response.isAnswered).length,
  );
}

test.each([1, 2, 3])(
  'random actions with seed %i lose no saved answer and grade none twice',
  async seed => {
    const random = createSeededRandom(seed);
    const pickItem = items => sampleItems(items, 1, random)[0];
    const phone = createTestPhone();
    let app = await phone.launchApp();
    let model = createModel();
    let savedModel = createModel();
    let relaunchCount = 0;

    const withQuestion = runAction => () => {
      const session = pickItem(
        app
          .getState()
          .activeSessions.filter(({ status }) => status === 'inProgress'),
      );
      if (session !== undefined) {
        const questionId = pickItem(app.getModule(session.id).questionIds);
        runAction(
          session.id,
          app.getState().bank.questionsById.get(questionId),
        );
      }
    };
    const withSession = runAction => () =>
      app
        .getState()
        .activeSessions.slice(0, 1 + Math.round(random()))
        .slice(-1)
        .forEach(({ id }) => runAction(id));

    const enterAnswer = withQuestion((sessionId, question) => {
      const key = `${sessionId} ${question.id}`;
      const answer = chooseAnswer(question, random() < 0.6);
      app.editModule(sessionId, {
        kind: 'answer',
        questionId: question.id,
        answer,
      });
      if (!model.grades.has(key)) {
        model.answers.set(key, answer);
      }
    });
    const moveClock = durationMs => {
      phone.clock.advanceTime(durationMs);
      app.actions.synchronizeClock({ wasAppClosed: false });
    };
    const actions = [
      ...Array(12).fill(enterAnswer),
      withQuestion((sessionId, { id }) =>
        app.editModule(sessionId, { kind: 'toggleMark', questionId: id }),
      ),
      ...Array(3).fill(
        withQuestion((sessionId, { id }) =>
          app.editModule(sessionId, { kind: 'check', questionId: id }),
        ),
      ),
      withSession(sessionId => app.finishStage(sessionId)),
      withSession(sessionId =>
        app.actions.dispatchSessionEvent(sessionId, {
          kind: pickItem(['show', 'show', 'hide', 'abandon']),
        }),
      ),
      () => app.actions.startSession({ type: 'fullTest' }),
      () =>
        app.actions.startSession(
          app.actions.planDrill(
            pickItem([
              { kind: 'quick10' },
              { kind: 'review' },
              { kind: 'domain', domain: pickItem(DOMAINS), count: 5 },
            ]),
          ),
        ),
      () => {
        app.actions.gradeFlashcard(
          `card-${Math.floor(random() * 20)}`,
          random() < 0.5,
        );
        model.flashcardItems = app.getState().flashcardItems;
      },
      () => {
        model.dailyGoal = 5 + Math.floor(random() * 96);
        app.actions.updateSettings({ dailyGoal: model.dailyGoal });
      },
      () =>
        moveClock(
          pickItem([
            MINUTE_MS,
            9 * MINUTE_MS,
            40 * MINUTE_MS,
            DAY_MS,
            -5 * MINUTE_MS,
            -DAY_MS,
          ]),
        ),
      () => phone.clock.setTimeZone(pickItem(TIME_ZONES)),
      () => (phone.faults.storageMode = random() < 0.3 ? 'full' : 'working'),
      async () => {
        phone.faults.storageMode = 'working';
        model = copyModel(savedModel);
        app = await phone.launchApp();
        await app.actions.saveNow();
        expectStoredState(phone, app, model);
        relaunchCount += 1;
      },
    ];

    for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
      await pickItem(actions)();
      const { activeSessions, lastEndedSession } = app.getState();
      for (const [key, { grade }] of mapResponses(
        [...activeSessions, lastEndedSession].filter(Boolean),
      )) {
        if (grade !== null && !model.grades.has(key)) {
          model.grades.set(key, grade);
        }
      }
      if (await app.actions.saveNow()) {
        savedModel = copyModel(model);
      }
    }
    expect(relaunchCount).toBeGreaterThan(30);
    expect(model.grades.size).toBeGreaterThan(200);
  },
);
