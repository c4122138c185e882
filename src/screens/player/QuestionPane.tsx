import { memo, useCallback, useRef, useState } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { InfoNote } from '../../components/InfoNote';
import { BookmarkButton } from '../../components/question/BookmarkButton';
import { GradedAnswer } from '../../components/question/GradedAnswer';
import { QuestionColumns } from '../../components/question/QuestionColumns';
import {
  hasMaterial,
  QuestionMaterial,
} from '../../components/question/QuestionMaterial';
import { RichText } from '../../components/richText/RichText';
import type { Question } from '../../domain/bank/types';
import { getResponse } from '../../domain/session/sessionQueries';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { SPACING } from '../../theme/tokens';
import { useStageActions, useStageState } from '../session/stageContext';
import { CheckVerdict } from './CheckVerdict';
import { ChoiceList } from './ChoiceList';
import { NumericEntry } from './NumericEntry';
import { CrossOutToggle, QuestionBar } from './QuestionBar';

interface QuestionPaneProps {
  question: Question;
  isSplit: boolean;
  isHighlighting: boolean;
  isCrossingOut: boolean;
  onToggleCrossingOut: () => void;
}

export const QuestionPane = memo(function QuestionPaneContent({
  question,
  isSplit,
  isHighlighting,
  isCrossingOut,
  onToggleCrossingOut,
}: QuestionPaneProps) {
  const questionId = question.id;
  const { editModule } = useStageActions();
  const {
    questionNumber,
    answer,
    marked,
    crossedOutChoices,
    highlightedSentences,
    grade,
  } = useStageState(module => {
    // The time spent is left out, so that a timer checkpoint re-renders nothing.
    const response = getResponse(module, questionId);
    return {
      ...response,
      timeSpentMs: undefined,
      questionNumber: module.questionIds.indexOf(questionId) + 1,
    };
  });
  const [wasGradedOnOpen] = useState(grade !== null);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const headingRef = useScreenReaderFocus<View>();
  const toggleSentence = useCallback(
    (sentenceIndex: number) =>
      editModule({ kind: 'toggleHighlight', questionId, sentenceIndex }),
    [editModule, questionId],
  );

  const heading = (
    <View
      ref={headingRef}
      accessible
      role="heading"
      aria-label={`Question ${questionNumber}`}
      style={styles.heading}
    />
  );
  const material = (
    <>
      <QuestionMaterial
        question={question}
        highlightedSentences={highlightedSentences}
        onToggleSentence={isHighlighting ? toggleSentence : undefined}
      />
      {isHighlighting && (
        <InfoNote text="Tap a sentence to highlight it. Tap it again to clear it." />
      )}
    </>
  );
  const stem = <RichText markup={question.stem} />;
  const isChoice = question.format === 'mcq';
  // The keypad needs a column of its own, so a numeric question's stem moves to the side.
  const isStemOnSide = isSplit && !isChoice;
  const hasSideColumn = isStemOnSide || (isSplit && hasMaterial(question));

  return (
    <QuestionColumns
      scrollRef={scrollRef}
      sideContent={
        hasSideColumn && (
          <>
            {heading}
            {material}
            {isStemOnSide && stem}
          </>
        )
      }
    >
      {!hasSideColumn && heading}
      {!hasSideColumn && question.section === 'RW' && material}
      <QuestionBar
        questionNumber={questionNumber}
        isMarked={marked}
        onToggleMark={() => editModule({ kind: 'toggleMark', questionId })}
      >
        {grade !== null && <BookmarkButton questionId={questionId} />}
        {grade === null && isChoice && (
          <CrossOutToggle isOn={isCrossingOut} onToggle={onToggleCrossingOut} />
        )}
      </QuestionBar>
      {!hasSideColumn && question.section === 'MATH' && material}
      {!isStemOnSide && stem}
      {grade === null && isChoice && (
        <ChoiceList
          question={question}
          answer={answer}
          crossedOutChoices={crossedOutChoices}
          isCrossingOut={isCrossingOut}
        />
      )}
      {grade === null && !isChoice && (
        <NumericEntry
          entry={answer}
          onChange={entry =>
            editModule({ kind: 'answer', questionId, answer: entry })
          }
        />
      )}
      {grade !== null && (
        <>
          <CheckVerdict
            isCorrect={grade.outcome === 'correct'}
            onAppear={
              wasGradedOnOpen
                ? undefined
                : offset =>
                    scrollRef.current?.scrollTo({
                      y: offset - SPACING.md,
                      animated: !isMotionReduced,
                    })
            }
          />
          <GradedAnswer question={question} answer={answer} />
        </>
      )}
    </QuestionColumns>
  );
});

const styles = StyleSheet.create({
  // An invisible focus target, so that a screen reader starts each question at the top.
  heading: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: SPACING.sm,
  },
});
