import type { Difficulty, Domain, Section, Subskill } from '../bank/taxonomy';
import type { Question } from '../bank/types';
import type { Summaries } from './summaries';

export type StatusFilter = 'unseen' | 'correct' | 'missed' | 'bookmarked';

/** An empty list places no restriction. */
export interface QuestionFilter {
  sections: readonly Section[];
  domains: readonly Domain[];
  subskills: readonly Subskill[];
  difficulties: readonly Difficulty[];
  statuses: readonly StatusFilter[];
}

export const EMPTY_FILTER: QuestionFilter = {
  sections: [],
  domains: [],
  subskills: [],
  difficulties: [],
  statuses: [],
};

/** What the student has done with each question, keyed by question id. */
export interface QuestionProgress {
  statuses: Summaries['questionStatuses'];
  /** The time at which the answer was shown in the Browser. */
  revealedQuestions: Readonly<Record<string, number>>;
  /** The time at which the bookmark was created. */
  bookmarks: Readonly<Record<string, number>>;
}

export function isQuestionSeen(
  progress: QuestionProgress,
  questionId: string,
): boolean {
  return (
    questionId in progress.statuses || questionId in progress.revealedQuestions
  );
}

function hasStatus(
  progress: QuestionProgress,
  questionId: string,
  status: StatusFilter,
): boolean {
  switch (status) {
    case 'unseen':
      return !isQuestionSeen(progress, questionId);
    case 'bookmarked':
      return questionId in progress.bookmarks;
    default:
      return progress.statuses[questionId] === status;
  }
}

export function filterQuestions(
  questions: readonly Question[],
  filter: QuestionFilter,
  progress: QuestionProgress,
): Question[] {
  const { sections, domains, subskills, difficulties, statuses } = filter;
  return questions.filter(
    question =>
      (sections.length === 0 || sections.includes(question.section)) &&
      (domains.length === 0 || domains.includes(question.domain)) &&
      (subskills.length === 0 || subskills.includes(question.subskill)) &&
      (difficulties.length === 0 ||
        difficulties.includes(question.difficulty)) &&
      (statuses.length === 0 ||
        statuses.some(status => hasStatus(progress, question.id, status))),
  );
}

export function excludeQuestions(
  questions: readonly Question[],
  excludedIds: ReadonlySet<string>,
): readonly Question[] {
  return excludedIds.size === 0
    ? questions
    : questions.filter(question => !excludedIds.has(question.id));
}
