import { useMemo } from 'react';
import type { Question } from '../domain/bank/types';
import { excludeQuestions } from '../domain/study/questionFilter';
import { selectRunningQuestionIds } from '../store/selectors';
import { useBank } from './useBank';
import { useStudyState } from './useStudyStore';

/** The bank without the ungraded questions of running sessions. */
export function useAvailableQuestions(): readonly Question[] {
  const { questions } = useBank();
  const runningQuestionIds = useStudyState(selectRunningQuestionIds);
  return useMemo(
    () => excludeQuestions(questions, runningQuestionIds),
    [questions, runningQuestionIds],
  );
}
