import type { Domain, Subskill } from '../bank/taxonomy';
import type { Question } from '../bank/types';
import type { LocalDate } from '../calendar';
import type { RandomSource } from '../random';
import type { DrillPlan } from '../session/createSession';
import { drawQuestions } from './drillSelection';
import { selectWeakDomains } from './mastery';
import {
  EMPTY_FILTER,
  filterQuestions,
  type QuestionFilter,
  type QuestionProgress,
} from './questionFilter';
import { buildReviewOutlook, type ReviewItems } from './reviewSchedule';
import type { Summaries } from './summaries';

export const DEFAULT_DRILL_LENGTH = 10;
export const MAX_REVIEW_LENGTH = 20;

export type DrillRequest =
  | { kind: 'quick10' | 'weak' | 'review' }
  | { kind: 'domain'; domain: Domain; count: number }
  | { kind: 'custom'; filter: QuestionFilter; count: number; isTimed: boolean }
  | { kind: 'subskill'; subskill: Subskill }
  | { kind: 'similar' | 'single'; question: Question };

export interface DrillContext {
  /** The bank without the questions that active sessions withhold. */
  availableQuestions: readonly Question[];
  progress: QuestionProgress;
  recentByDomain: Summaries['recentByDomain'];
  reviewItems: ReviewItems;
  today: LocalDate;
  random: RandomSource;
}

/** The other unseen questions with the subskill and difficulty of `question`. */
export function listSimilarQuestions(
  question: Question,
  questions: readonly Question[],
  progress: QuestionProgress,
): Question[] {
  const filter: QuestionFilter = {
    ...EMPTY_FILTER,
    subskills: [question.subskill],
    difficulties: [question.difficulty],
    statuses: ['unseen'],
  };
  return filterQuestions(questions, filter, progress).filter(
    other => other.id !== question.id,
  );
}

export function createDrillPlan(
  request: DrillRequest,
  context: DrillContext,
): DrillPlan {
  const { availableQuestions, progress, random } = context;
  const drawMatching = (
    filter: Partial<QuestionFilter>,
    count = DEFAULT_DRILL_LENGTH,
  ) =>
    drawQuestions(
      filterQuestions(
        availableQuestions,
        { ...EMPTY_FILTER, ...filter },
        progress,
      ),
      count,
      progress,
      random,
    );

  switch (request.kind) {
    case 'quick10':
      return {
        type: 'quick10',
        title: 'Quick 10',
        isTimed: false,
        questions: drawMatching({}),
      };
    case 'domain':
      return {
        type: 'domain',
        title: request.domain,
        isTimed: true,
        questions: drawMatching({ domains: [request.domain] }, request.count),
      };
    case 'custom':
      return {
        type: 'custom',
        title: 'Custom drill',
        isTimed: request.isTimed,
        questions: drawMatching(request.filter, request.count),
      };
    case 'subskill':
      return {
        type: 'custom',
        title: request.subskill,
        isTimed: false,
        questions: drawMatching({ subskills: [request.subskill] }),
      };
    case 'weak': {
      const domains = selectWeakDomains(context.recentByDomain).map(
        entry => entry.domain,
      );
      return {
        type: 'weak',
        title: 'Weak-area drill',
        isTimed: false,
        questions: drawMatching({ domains }),
      };
    }
    case 'review': {
      const { dueEntries } = buildReviewOutlook(
        availableQuestions,
        context.reviewItems,
        context.today,
      );
      return {
        type: 'review',
        title: 'Review',
        isTimed: false,
        questions: dueEntries.slice(0, MAX_REVIEW_LENGTH),
      };
    }
    case 'similar': {
      const questions = drawQuestions(
        listSimilarQuestions(request.question, availableQuestions, progress),
        1,
        progress,
        random,
      );
      return {
        type: 'custom',
        title: request.question.subskill,
        isTimed: false,
        questions,
      };
    }
    case 'single':
      return {
        type: 'custom',
        title: request.question.subskill,
        isTimed: false,
        questions: [request.question],
      };
  }
}
