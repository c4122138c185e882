import { useMemo } from 'react';
import type { Question } from '../domain/bank/types';
import { excludeQuestions } from '../domain/study/questionFilter';
import { selectWithheldQuestionIds } from '../store/selectors';
import { useBank } from './useBank';
import { useStudyState } from './useStudyStore';

/** The bank without the questions that active sessions withhold. */
export function useAvailableQuestions(): readonly Question[] {
  const { questions } = useBank();
  const withheldQuestionIds = useStudyState(selectWithheldQuestionIds);
  return useMemo(
    () => excludeQuestions(questions, withheldQuestionIds),
    [questions, withheldQuestionIds],
  );
}
