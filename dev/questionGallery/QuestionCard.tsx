import { View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { FigureView } from '../../src/components/figures/FigureView';
import { RichText } from '../../src/components/richText/RichText';
import { CHOICE_LETTERS } from '../../src/domain/bank/taxonomy';
import type { Question } from '../../src/domain/bank/types';
import { createThemedStyles } from '../../src/theme/appearance';
import { RADIUS, SPACING } from '../../src/theme/tokens';

interface QuestionCardProps {
  question: Question;
  showsRationales: boolean;
}

/** Each `testID` names a part whose content must stay within its width. */
export function QuestionCard({ question, showsRationales }: QuestionCardProps) {
  const styles = useStyles();
  const { id, figure, passage, stem, choices, choiceFigures } = question;
  const renderText = (partName: string, markup: string | undefined) =>
    markup ? (
      <View testID={partName}>
        <RichText markup={markup} />
      </View>
    ) : null;

  return (
    <View style={styles.card}>
      <AppText variant="label" color="flag">
        {id}
      </AppText>
      {figure && (
        <View testID="figure">
          <FigureView figure={figure} />
        </View>
      )}
      {renderText('passage', passage)}
      {renderText('stem', stem)}
      {choices?.map((choice, index) => {
        const letter = CHOICE_LETTERS[index];
        const choiceFigure = choiceFigures?.[index];
        return (
          <View key={letter} style={styles.choice}>
            <AppText variant="label" align="center" style={styles.letter}>
              {letter}
            </AppText>
            <View testID={`choice ${letter}`} style={styles.choiceContent}>
              {choiceFigure ? (
                <FigureView figure={choiceFigure} />
              ) : (
                <RichText markup={choice} />
              )}
            </View>
          </View>
        );
      })}
      {showsRationales && (
        <>
          <AppText variant="label" color="success">
            Answer:{' '}
            {question.acceptedAnswers.join(' or ') || question.correctAnswer}
          </AppText>
          {renderText('rationale', question.rationale)}
          {question.choiceRationales?.map(
            (mistake, index) =>
              mistake !== '' && (
                <View key={index}>
                  <AppText variant="label" color="error">
                    {CHOICE_LETTERS[index]}
                  </AppText>
                  {renderText(`mistake ${CHOICE_LETTERS[index]}`, mistake)}
                </View>
              ),
          )}
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    backgroundColor: colors.background,
  },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  letter: { width: 28 },
  choiceContent: { flex: 1 },
}));
