import type { Section } from './bank/taxonomy';
import type { Route } from './bank/types';

export const SECTION_RULES = {
  RW: {
    questionsPerModule: 27,
    moduleMinutes: 32,
    hardRouteThreshold: 18,
    secondsPerQuestion: 71,
  },
  MATH: {
    questionsPerModule: 22,
    moduleMinutes: 35,
    hardRouteThreshold: 15,
    secondsPerQuestion: 95,
  },
} as const;

export const MIN_SECTION_SCORE = 200;
export const MAX_SECTION_SCORE = 800;
export const MIN_TOTAL_SCORE = 2 * MIN_SECTION_SCORE;
export const MAX_TOTAL_SCORE = 2 * MAX_SECTION_SCORE;

const ROUTE_RULES = {
  easy: { module2Weight: 1, maxScore: 620 },
  hard: { module2Weight: 1.5, maxScore: MAX_SECTION_SCORE },
} as const;

export type Scores = Record<Section | 'total', number>;

export function selectRoute(
  section: Section,
  module1CorrectCount: number,
): Route {
  return module1CorrectCount >= SECTION_RULES[section].hardRouteThreshold
    ? 'hard'
    : 'easy';
}

/** Rounds to the nearest 10, half up. */
export function roundScore(score: number): number {
  return Math.round(score / 10) * 10;
}

export function computeSectionScore({
  section,
  route,
  module1CorrectCount,
  module2CorrectCount,
}: {
  section: Section;
  route: Route;
  module1CorrectCount: number;
  module2CorrectCount: number;
}): number {
  const { module2Weight, maxScore } = ROUTE_RULES[route];
  const points = module1CorrectCount + module2CorrectCount * module2Weight;
  const maxPoints =
    SECTION_RULES[section].questionsPerModule * (1 + module2Weight);
  const score = roundScore(
    MIN_SECTION_SCORE + ((maxScore - MIN_SECTION_SCORE) * points) / maxPoints,
  );
  return Math.min(Math.max(score, MIN_SECTION_SCORE), maxScore);
}
