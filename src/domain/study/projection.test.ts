import { projectScore } from './projection';
import { EMPTY_SUMMARIES } from './summaries';

function projectFromTests(...sectionScores) {
  const testScores = sectionScores.map(([RW, MATH]) => ({
    scores: { RW, MATH, total: RW + MATH },
  }));
  return projectScore({ ...EMPTY_SUMMARIES, testScores });
}

function projectFromDrills(readingAnswerCount, mathAnswerCount) {
  const sections = {
    RW: { answeredCount: readingAnswerCount, correctCount: 15 },
    MATH: { answeredCount: mathAnswerCount, correctCount: 10 },
  };
  return projectScore({ testScores: [], sections });
}

test('the projection is the mean of the last three tests', () => {
  expect(
    projectFromTests([200, 200], [600, 500], [620, 520], [640, 540]),
  ).toEqual({ source: 'tests', scores: { total: 1140, RW: 620, MATH: 520 } });
});

test('Math is the remainder, so the sections add up to the total', () => {
  expect(projectFromTests([600, 600], [610, 610]).scores).toEqual({
    total: 1210,
    RW: 610,
    MATH: 600,
  });
});

test('without a test, 20 answers in each section give an estimate', () => {
  expect(projectFromDrills(20, 20)).toEqual({
    source: 'drills',
    scores: { total: 1150, RW: 650, MATH: 500 },
  });
});

test('19 answers in one section are not enough data', () => {
  expect(projectFromDrills(50, 19)).toEqual({
    source: 'none',
    missingAnswerCounts: { RW: 0, MATH: 1 },
  });
});
