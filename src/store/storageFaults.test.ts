import { createFakeClock } from '../../dev/clock.fake';
import { generateHistory, SAMPLE_PROFILES } from '../../dev/sampleHistories';
import { chooseAnswer } from '../../dev/simulatedStudent';
import { createTestPhone } from '../../dev/testing/storeHarness';
import { countAnswered, countCorrect } from '../domain/session/sessionQueries';
import { listHistoryEntries } from '../domain/study/history';
import { rebuildSummaries } from '../domain/study/summaries';

const PRESENT_CLOCK = createFakeClock(
  () => Date.parse('2027-03-01T15:00:00Z'),
  'America/New_York',
);

function listQuarantinedValues(phone) {
  return [...phone.memory.entries]
    .filter(([key]) => key.startsWith('damaged/'))
    .map(([, value]) => value);
}

test('a kill at every write of a full test resumes correctly', async () => {
  /** Continues from the current state of `app`, answering everything correctly, with one write per step. */
  async function playTest(app, onSaved) {
    const [{ id }] = app.getState().activeSessions;
    while (app.getState().activeSessions.length > 0) {
      const module = app.getModule(id);
      const questionId = module.submitted
        ? undefined
        : module.questionIds[countAnswered(module)];
      if (questionId === undefined) {
        app.finishStage(id);
      } else {
        app.editModule(id, {
          kind: 'answer',
          questionId,
          answer: chooseAnswer(
            app.getState().bank.questionsById.get(questionId),
            true,
          ),
        });
      }
      await onSaved?.();
    }
  }

  const phone = createTestPhone();
  const app = await phone.launchApp();
  await app.actions.saveNow();
  const snapshots = [];
  const { setMany } = phone.memory;
  phone.memory.setMany = entries =>
    setMany(entries).then(() => snapshots.push([...phone.memory.entries]));
  app.startSession({ type: 'fullTest' });
  await app.actions.saveNow();
  await playTest(app, app.actions.saveNow);
  expect(snapshots).toHaveLength(1 + 98 + 5);

  for (const entries of snapshots.slice(0, -1)) {
    const resumedApp = await createTestPhone({ entries }).launchApp();
    await playTest(resumedApp);
    expect(resumedApp.getState()).toMatchObject({
      summaries: app.getState().summaries,
      activity: app.getState().activity,
    });
  }
});

describe('full storage', () => {
  let phone;
  let app;

  beforeEach(async () => {
    phone = createTestPhone();
    app = await phone.launchApp();
    await app.actions.saveNow();
    phone.faults.storageMode = 'full';
    app.completeSession({ type: 'fullTest' }, () => true);
    await app.actions.saveNow();
  });

  test('reports an error while the student continues', () => {
    expect(app.getState()).toMatchObject({
      hasSaveError: true,
      lastEndedSession: { scores: { total: 1600 } },
    });
  });

  test('still opens the results of an unsaved session', async () => {
    const { lastEndedSession } = app.getState();
    expect(await app.actions.loadSession(lastEndedSession.id)).toEqual(
      lastEndedSession,
    );
  });

  test('saves everything once it is freed', async () => {
    phone.faults.storageMode = 'working';
    await app.actions.saveNow();
    const { summaries, activity, history, hasSaveError } = app.getState();
    expect(hasSaveError).toBe(false);
    expect((await phone.launchApp()).getState()).toMatchObject({
      summaries,
      activity,
      history,
    });
  });
});

describe('damaged records', () => {
  let intactEntries;
  let intactState;

  beforeAll(async () => {
    const phone = createTestPhone({
      entries: await generateHistory(SAMPLE_PROFILES.threeWeeks, PRESENT_CLOCK),
    });
    const app = await phone.launchApp();
    app.actions.revealQuestion('wic-001');
    app.actions.gradeFlashcard('card-alg-001', true);
    app.startQuick10();
    await app.actions.saveNow();
    intactEntries = phone.memory.entries;
    intactState = (await phone.launchApp()).getState();
  });

  const DAMAGE_KINDS = [
    ['truncated', text => text.slice(0, Math.floor(text.length / 2))],
    ['of the wrong shape', () => '[{"unexpected":true}]'],
  ];
  const PRIMARY_FIELDS = [
    'settings',
    'reviewItems',
    'flashcardItems',
    'bookmarks',
    'revealedQuestions',
    'activity',
  ];

  describe.each(DAMAGE_KINDS)('a value that is %s', (_, damageValue) => {
    async function launchWithDamage(key) {
      const damagedValue = damageValue(intactEntries.get(key));
      const phone = createTestPhone({
        entries: [...intactEntries, [key, damagedValue]],
      });
      const app = await phone.launchApp();
      await app.actions.saveNow();
      return { phone, app, damagedValue };
    }

    test.each([
      'formatVersion',
      'settings',
      'entitlement',
      'summaries',
      'reviewItems',
      'flashcardItems',
      'bookmarks',
      'revealedQuestions',
      'activity/2027-02',
      'history/0',
    ])('under %s is preserved and reported, and the rest opens', async key => {
      const { phone, app, damagedValue } = await launchWithDamage(key);
      const intactFields = [
        'summaries',
        'history',
        ...PRIMARY_FIELDS.filter(field => !key.startsWith(field)),
      ];
      expect(listQuarantinedValues(phone)).toEqual([damagedValue]);
      expect(app.getState()).toMatchObject({
        loadStatus: 'ready',
        damagedKeys: [key],
        ...Object.fromEntries(
          intactFields.map(field => [field, intactState[field]]),
        ),
      });
    });

    test('in the running session is preserved and reported, and the scores remain', async () => {
      const key = `session/${intactState.activeSessions[0].id}`;
      const { phone, app, damagedValue } = await launchWithDamage(key);
      expect(listQuarantinedValues(phone)).toEqual([damagedValue]);
      expect(app.getState()).toMatchObject({
        damagedKeys: [key],
        activeSessions: [],
        summaries: { testScores: intactState.summaries.testScores },
      });
    });

    test('in an ended session is preserved and reported when its results open', async () => {
      const [{ sessionId }] = intactState.summaries.testScores;
      const { phone, app, damagedValue } = await launchWithDamage(
        `session/${sessionId}`,
      );
      expect(await app.actions.loadSession(sessionId)).toBeNull();
      await app.actions.saveNow();
      expect(listQuarantinedValues(phone)).toEqual([damagedValue]);
      expect(app.getState().damagedKeys).toEqual([`session/${sessionId}`]);
    });
  });

  test('a read failure overwrites nothing, and a retry opens the data', async () => {
    const phone = createTestPhone({ entries: intactEntries });
    phone.faults.storageMode = 'unreadable';
    const app = await phone.launchApp();
    await app.actions.saveNow();
    expect(app.getState().loadStatus).toBe('failed');
    expect(phone.memory.entries).toEqual(intactEntries);
    phone.faults.storageMode = 'working';
    await app.actions.launch();
    expect(app.getState().summaries).toEqual(intactState.summaries);
  });

  test('a newer format is refused and overwrites nothing', async () => {
    const entries = new Map([
      ...intactEntries,
      ['formatVersion', '2'],
      ['settings', '"a shape of format 2"'],
    ]);
    const phone = createTestPhone({ entries });
    const app = await phone.launchApp();
    await app.actions.saveNow();
    expect(app.getState().loadStatus).toBe('newerFormat');
    expect(phone.memory.entries).toEqual(entries);
  });

  test('an interrupted reset finishes at the next launch', async () => {
    const app = await createTestPhone({
      entries: [...intactEntries, ['resetInProgress', 'true']],
    }).launchApp();
    expect(app.getState()).toMatchObject({
      settings: intactState.settings,
      summaries: rebuildSummaries([]),
      activeSessions: [],
    });
  });

  test('launch reads no ended session', async () => {
    const phone = createTestPhone({ entries: intactEntries });
    const getMany = jest.spyOn(phone.memory, 'getMany');
    await phone.launchApp();
    expect(
      getMany.mock.calls.flat(2).filter(key => key.startsWith('session/')),
    ).toEqual([`session/${intactState.activeSessions[0].id}`]);
  });
});

test('a stored question id that left the bank scores zero and breaks nothing', async () => {
  const phone = createTestPhone();
  const app = await phone.launchApp();
  const sessionId = app.startSession({
    type: 'module',
    section: 'RW',
    route: 'none',
  });
  app.answerModule(sessionId, () => true);
  await app.actions.saveNow();
  const [removedId] = app.getModule(sessionId).questionIds;
  const entries = [...phone.memory.entries].map(([key, text]) => [
    key,
    text.replaceAll(removedId, 'removed-001'),
  ]);

  const updatedApp = await createTestPhone({ entries }).launchApp();
  updatedApp.finishStage(sessionId);
  expect(countCorrect(updatedApp.getState().lastEndedSession.modules[0])).toBe(
    26,
  );
});

describe('history pages', () => {
  const SESSION_COUNT = 160;
  let entries;

  beforeAll(async () => {
    const phone = createTestPhone();
    const app = await phone.launchApp();
    for (const question of app
      .getState()
      .bank.questions.slice(0, SESSION_COUNT)) {
      app.completeSession(
        app.actions.planDrill({ kind: 'single', question }),
        () => true,
      );
    }
    await app.actions.saveNow();
    entries = [...phone.memory.entries];
  });

  test('an older page loads on request', async () => {
    const app = await createTestPhone({ entries }).launchApp();
    expect(listHistoryEntries(app.getState().history)).toHaveLength(60);
    await app.actions.loadOlderHistory();
    expect(listHistoryEntries(app.getState().history)).toHaveLength(110);
  });

  test('a damaged older page is rebuilt from the sessions', async () => {
    const app = await createTestPhone({
      entries: [...entries, ['history/1', '{']],
    }).launchApp();
    await app.actions.loadOlderHistory();
    expect(listHistoryEntries(app.getState().history)).toHaveLength(
      SESSION_COUNT,
    );
  });
});
