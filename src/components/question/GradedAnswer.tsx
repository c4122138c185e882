import { View } from 'react-native';
import { CHOICE_LETTERS, type ChoiceLetter } from '../../domain/bank/taxonomy';
import type { Question } from '../../domain/bank/types';
import { isCorrectAnswer } from '../../domain/grading';
import { createThemedStyles } from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Overline } from '../Overline';
import { FractionPreview } from '../richText/FractionPreview';
import { RichText } from '../richText/RichText';
import { ChoiceRow } from './ChoiceRow';

interface GradedAnswerProps {
  question: Question;
  /** The student's answer, or null if there is none. */
  answer: string | null;
}

function GradedChoices({ question, answer }: GradedAnswerProps) {
  return (
    <View style={layout.smallStack}>
      {CHOICE_LETTERS.map(letter => {
        if (letter === question.correctAnswer) {
          return (
            <ChoiceRow
              key={letter}
              question={question}
              letter={letter}
              state="correct"
              verdict={
                letter === answer ? 'Your answer · Correct' : 'Correct answer'
              }
            />
          );
        }
        return letter === answer ? (
          <ChoiceRow
            key={letter}
            question={question}
            letter={letter}
            state="incorrect"
            verdict="Your answer"
          />
        ) : (
          <ChoiceRow
            key={letter}
            question={question}
            letter={letter}
            state="idle"
          />
        );
      })}
    </View>
  );
}

function GradedEntry({ question, answer }: GradedAnswerProps) {
  const styles = useStyles();
  const isCorrect = answer !== null && isCorrectAnswer(question, answer);
  return (
    <View style={layout.tileRow}>
      {answer !== null && (
        <View
          accessible
          style={[styles.entry, isCorrect ? styles.correct : styles.incorrect]}
        >
          <AppText
            variant="captionStrong"
            color={isCorrect ? 'success' : 'error'}
          >
            {isCorrect ? 'Your answer · Correct' : 'Your answer'}
          </AppText>
          <FractionPreview entry={answer} />
        </View>
      )}
      {answer !== question.correctAnswer ||
      question.acceptedAnswers.length > 1 ? (
        <View accessible style={[styles.entry, styles.correct]}>
          <AppText variant="captionStrong" color="success">
            {question.acceptedAnswers.length > 1
              ? 'Any of these is correct'
              : 'Correct answer'}
          </AppText>
          <View style={[layout.wrapRow, styles.acceptedAnswers]}>
            {question.acceptedAnswers.map(accepted => (
              <FractionPreview key={accepted} entry={accepted} />
            ))}
          </View>
        </View>
      ) : null}
    </View>
  );
}

function MistakeCard({
  question,
  letter,
  isChosen,
}: {
  question: Question;
  letter: ChoiceLetter;
  isChosen: boolean;
}) {
  return (
    <Card style={layout.tightStack}>
      <Overline
        text={`Why not ${letter}`}
        color={isChosen ? 'error' : 'textMuted'}
      />
      <RichText
        markup={
          question.choiceRationales?.[CHOICE_LETTERS.indexOf(letter)] ?? ''
        }
      />
    </Card>
  );
}

/** The key and the worked rationale, then why the student's choice is wrong, then the other wrong choices. */
export function GradedAnswer({ question, answer }: GradedAnswerProps) {
  const wrongLetters =
    question.format === 'mcq'
      ? CHOICE_LETTERS.filter(letter => letter !== question.correctAnswer)
      : [];
  const orderedLetters = [
    ...wrongLetters.filter(letter => letter === answer),
    ...wrongLetters.filter(letter => letter !== answer),
  ];
  return (
    <>
      {question.format === 'mcq' ? (
        <GradedChoices question={question} answer={answer} />
      ) : (
        <GradedEntry question={question} answer={answer} />
      )}
      <Card style={layout.tightStack}>
        <Overline text="How to solve it" />
        <RichText markup={question.rationale} />
      </Card>
      {orderedLetters.map(letter => (
        <MistakeCard
          key={letter}
          question={question}
          letter={letter}
          isChosen={letter === answer}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  entry: {
    flex: 1,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  correct: {
    backgroundColor: colors.successMuted,
    borderColor: colors.success,
  },
  incorrect: { backgroundColor: colors.errorMuted, borderColor: colors.error },
  acceptedAnswers: { columnGap: SPACING.xl },
}));
