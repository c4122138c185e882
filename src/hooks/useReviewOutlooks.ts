import { useMemo } from 'react';
import { buildReviewOutlook } from '../domain/study/reviewSchedule';
import { useBank } from './useBank';
import { useStudyState } from './useStudyStore';

export function useReviewOutlooks() {
  const { questions, flashcards } = useBank();
  const { reviewItems, flashcardItems, today } = useStudyState(state => ({
    reviewItems: state.reviewItems,
    flashcardItems: state.flashcardItems,
    today: state.today,
  }));
  return {
    questionOutlook: useMemo(
      () => buildReviewOutlook(questions, reviewItems, today),
      [questions, reviewItems, today],
    ),
    flashcardOutlook: useMemo(
      () => buildReviewOutlook(flashcards, flashcardItems, today),
      [flashcards, flashcardItems, today],
    ),
  };
}
