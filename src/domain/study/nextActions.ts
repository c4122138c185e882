import type { Domain } from '../bank/taxonomy';
import { countDaysBetween, type LocalDate } from '../calendar';
import { rankDomains } from './mastery';
import type { Summaries } from './summaries';

export type NextAction =
  | { kind: 'review' | 'dueFlashcards'; count: number }
  | { kind: 'weakDomain'; domain: Domain; mastery: number }
  | { kind: 'fullTest'; isFirst: boolean }
  | { kind: 'quick10' | 'flashcards' };

const MAX_ACTION_COUNT = 3;
const TEST_INTERVAL_DAYS = 7;

/** Returns up to MAX_ACTION_COUNT suggestions in priority order. */
export function suggestNextActions(input: {
  summaries: Pick<Summaries, 'recentByDomain' | 'testScores'>;
  dueQuestionCount: number;
  dueFlashcardCount: number;
  isTestRunning: boolean;
  today: LocalDate;
}): NextAction[] {
  const {
    summaries,
    dueQuestionCount,
    dueFlashcardCount,
    isTestRunning,
    today,
  } = input;
  const [weakest] = rankDomains(summaries.recentByDomain);
  const lastTest = summaries.testScores[summaries.testScores.length - 1];
  const isTestDue =
    !isTestRunning &&
    (lastTest === undefined ||
      countDaysBetween(lastTest.date, today) >= TEST_INTERVAL_DAYS);
  const candidates: (NextAction | false)[] = [
    dueQuestionCount > 0 && { kind: 'review', count: dueQuestionCount },
    weakest === undefined
      ? { kind: 'quick10' }
      : { kind: 'weakDomain', ...weakest },
    isTestDue && { kind: 'fullTest', isFirst: lastTest === undefined },
    dueFlashcardCount > 0
      ? { kind: 'dueFlashcards', count: dueFlashcardCount }
      : { kind: 'flashcards' },
  ];
  return candidates
    .filter(candidate => candidate !== false)
    .slice(0, MAX_ACTION_COUNT);
}
