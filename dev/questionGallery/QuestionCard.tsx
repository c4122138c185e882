import { View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { ChoiceRow } from '../../src/components/question/ChoiceRow';
import { GradedAnswer } from '../../src/components/question/GradedAnswer';
import { QuestionMaterial } from '../../src/components/question/QuestionMaterial';
import { RichText } from '../../src/components/richText/RichText';
import { CHOICE_LETTERS } from '../../src/domain/bank/taxonomy';
import type { Question } from '../../src/domain/bank/types';
import { createThemedStyles } from '../../src/theme/appearance';
import { layout } from '../../src/theme/layout';
import { SPACING } from '../../src/theme/tokens';

interface QuestionCardProps {
  question: Question;
  showsRationales: boolean;
}

/** Each `testID` names a part whose content must stay within its width. */
export function QuestionCard({ question, showsRationales }: QuestionCardProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <AppText variant="label" color="flag">
        {question.id}
      </AppText>
      <View testID="figure and passage" style={layout.stack}>
        <QuestionMaterial question={question} highlightedSentences={[]} />
      </View>
      <View testID="stem">
        <RichText markup={question.stem} />
      </View>
      {showsRationales ? (
        <View testID="answer and rationales" style={layout.stack}>
          <GradedAnswer question={question} answer={null} />
        </View>
      ) : (
        question.format === 'mcq' &&
        CHOICE_LETTERS.map(letter => (
          <View key={letter} testID={`choice ${letter}`}>
            <ChoiceRow question={question} letter={letter} state="idle" />
          </View>
        ))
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
}));
