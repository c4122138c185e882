import { memo } from 'react';
import { Text, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { BookmarkButton } from '../../components/question/BookmarkButton';
import { STATUS_NAMES } from '../../components/QuestionFilterFields';
import { Touchable } from '../../components/Touchable';
import type { Question } from '../../domain/bank/types';
import { DIFFICULTY_NAMES } from '../../domain/format';
import { createSnippet } from '../../domain/search/snippet';
import { useBank } from '../../hooks/useBank';
import { useStudyState } from '../../hooks/useStudyStore';
import { createThemedStyles } from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { FONTS, SPACING } from '../../theme/tokens';

interface BrowseRowProps {
  question: Question;
  searchWords: readonly string[];
  onOpen: (question: Question) => void;
}

export const BrowseRow = memo(function BrowseRowContent({
  question,
  searchWords,
  onOpen,
}: BrowseRowProps) {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const status = useStudyState(
    state => state.summaries.questionStatuses[question.id],
  );
  const segments = createSnippet(question, searchWords, useBank().math);
  return (
    <View style={[cardStyles.surface, styles.row]}>
      <Touchable
        onPress={() => onOpen(question)}
        style={[layout.tightStack, styles.content]}
      >
        <AppText variant="captionStrong" color="textMuted">
          {question.subskill} · {DIFFICULTY_NAMES[question.difficulty]}
          {status && (
            <AppText
              variant="captionStrong"
              color={status === 'correct' ? 'success' : 'error'}
            >
              {' '}
              · {STATUS_NAMES[status]}
            </AppText>
          )}
        </AppText>
        <AppText numberOfLines={3} style={styles.snippet}>
          {segments.map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text key={index} style={styles.match}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </AppText>
      </Touchable>
      <BookmarkButton questionId={question.id} />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  content: { flex: 1, paddingVertical: SPACING.md, paddingLeft: SPACING.lg },
  snippet: { fontFamily: FONTS.serif },
  match: { fontFamily: FONTS.serifSemiBold, backgroundColor: colors.highlight },
}));
