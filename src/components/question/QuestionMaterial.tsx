import { memo } from 'react';
import type { Question } from '../../domain/bank/types';
import { FigureView } from '../figures/FigureView';
import { HighlightablePassage } from '../richText/HighlightablePassage';

interface QuestionMaterialProps {
  question: Question;
  highlightedSentences: readonly number[];
  onToggleSentence?: (sentenceIndex: number) => void;
}

export function hasMaterial(question: Question): boolean {
  return question.passage !== undefined || question.figure !== undefined;
}

/** The figure and passage that a question's stem refers to. */
export const QuestionMaterial = memo(function QuestionMaterialContent({
  question,
  ...highlightProps
}: QuestionMaterialProps) {
  return (
    <>
      {question.figure && <FigureView figure={question.figure} />}
      {question.passage !== undefined && (
        <HighlightablePassage markup={question.passage} {...highlightProps} />
      )}
    </>
  );
});
