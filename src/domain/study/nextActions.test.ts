import { suggestNextActions } from './nextActions';

function suggestKinds({
  lastTestDate,
  dueQuestionCount = 0,
  recentByDomain = {},
}) {
  const testScores = lastTestDate ? [{ date: lastTestDate }] : [];
  const input = {
    summaries: { recentByDomain, testScores },
    dueQuestionCount,
    dueFlashcardCount: 0,
    isTestRunning: false,
    today: '2027-03-08',
  };
  return suggestNextActions(input).map(action => action.kind);
}

test('a new student gets three ways to start', () => {
  expect(suggestKinds({})).toEqual(['quick10', 'fullTest', 'flashcards']);
});

test('due reviews, the weakest domain and a test come in that order', () => {
  expect(
    suggestKinds({
      lastTestDate: '2027-03-01',
      dueQuestionCount: 2,
      recentByDomain: { Algebra: [1, 1, 1, 1, -1] },
    }),
  ).toEqual(['review', 'weakDomain', 'fullTest']);
});

test('no test is suggested within a week of the last', () => {
  expect(suggestKinds({ lastTestDate: '2027-03-02' })).not.toContain(
    'fullTest',
  );
});
