import { SECTIONS, type Section } from '../bank/taxonomy';
import { sumValues } from '../collections';
import {
  MAX_SECTION_SCORE,
  MIN_SECTION_SCORE,
  roundScore,
  type Scores,
} from '../scoring';
import type { Summaries } from './summaries';

export const MIN_DRILL_ANSWER_COUNT = 20;
const PROJECTED_TEST_COUNT = 3;

export type Projection =
  | { source: 'tests' | 'drills'; scores: Scores }
  | { source: 'none'; missingAnswerCounts: Record<Section, number> };

export function projectScore({
  testScores,
  sections,
}: Pick<Summaries, 'testScores' | 'sections'>): Projection {
  const recentScores = testScores
    .slice(-PROJECTED_TEST_COUNT)
    .map(test => test.scores);
  if (recentScores.length > 0) {
    const computeMean = (key: keyof Scores) =>
      roundScore(
        sumValues(recentScores.map(scores => scores[key])) /
          recentScores.length,
      );
    const total = computeMean('total');
    const RW = computeMean('RW');
    return { source: 'tests', scores: { total, RW, MATH: total - RW } };
  }
  const countMissing = (section: Section) =>
    Math.max(0, MIN_DRILL_ANSWER_COUNT - sections[section].answeredCount);
  if (SECTIONS.some(section => countMissing(section) > 0)) {
    return {
      source: 'none',
      missingAnswerCounts: {
        RW: countMissing('RW'),
        MATH: countMissing('MATH'),
      },
    };
  }
  const estimateScore = (section: Section) => {
    const { correctCount, answeredCount } = sections[section];
    return roundScore(
      MIN_SECTION_SCORE +
        ((MAX_SECTION_SCORE - MIN_SECTION_SCORE) * correctCount) /
          answeredCount,
    );
  };
  const RW = estimateScore('RW');
  const MATH = estimateScore('MATH');
  return { source: 'drills', scores: { total: RW + MATH, RW, MATH } };
}
