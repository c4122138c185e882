import Calculator from 'lucide-react-native/icons/calculator';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CalculatorLayout } from '../../components/CalculatorLayout';
import { FooterBar } from '../../components/FooterBar';
import { IconButton } from '../../components/IconButton';
import { PageBackground } from '../../components/PageBackground';
import { BookmarkButton } from '../../components/question/BookmarkButton';
import { RemovedQuestion } from '../../components/question/RemovedQuestion';
import { TopBar } from '../../components/TopBar';
import type { Question } from '../../domain/bank/types';
import { INITIAL_CALCULATOR_STATE } from '../../domain/calculator/calculatorState';
import { listSessionItems } from '../../domain/session/sessionQueries';
import type { Session } from '../../domain/session/sessionSchema';
import { listSimilarQuestions } from '../../domain/study/drillPlans';
import { isQuestionSeen } from '../../domain/study/questionFilter';
import { useAvailableQuestions } from '../../hooks/useAvailableQuestions';
import { useBank } from '../../hooks/useBank';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import {
  useQuestionProgress,
  useStudyActions,
  useStudyState,
} from '../../hooks/useStudyStore';
import { selectWithheldQuestionIds } from '../../store/selectors';
import { layout } from '../../theme/layout';
import { ReviewedQuestion, type AnswerVisibility } from './ReviewedQuestion';

interface QuestionPagerProps {
  questionIds: readonly string[];
  initialIndex: number;
  session?: Session;
}

function PracticeButton({
  question,
  visibility,
}: {
  question: Question;
  visibility: AnswerVisibility;
}) {
  const { launchDrill } = useSessionLauncher();
  const { showToast } = useFeedback();
  const availableQuestions = useAvailableQuestions();
  const progress = useQuestionProgress();

  function startSimilarQuestion() {
    if (
      listSimilarQuestions(question, availableQuestions, progress).length === 0
    ) {
      showToast('You’ve seen every question like this one.');
    } else {
      launchDrill({ kind: 'similar', question });
    }
  }

  return visibility === 'hidden' ? (
    <Button
      label="Try it"
      onPress={() => launchDrill({ kind: 'single', question })}
      style={layout.fill}
    />
  ) : (
    <Button
      label="Try a similar one"
      variant="secondary"
      onPress={startSimilarQuestion}
      style={layout.fill}
    />
  );
}

export function QuestionPager({
  questionIds,
  initialIndex,
  session,
}: QuestionPagerProps) {
  const navigation = useRootNavigation();
  const isWide = useIsWideLayout();
  const { revealQuestion } = useStudyActions();
  const [index, setIndex] = useState(initialIndex);
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);
  const [calculator, setCalculator] = useState(INITIAL_CALCULATOR_STATE);
  const questionId = questionIds[index] ?? '';
  const question = useBank().questionsById.get(questionId);
  const item =
    session &&
    listSessionItems(session).find(
      candidate => candidate.questionId === questionId,
    );
  const isSeen = isQuestionSeen(useQuestionProgress(), questionId);
  const isWithheld = useStudyState(state =>
    selectWithheldQuestionIds(state).has(questionId),
  );
  const openVisibility = isSeen || item !== undefined ? 'shown' : 'hidden';
  const visibility = isWithheld ? 'withheld' : openVisibility;
  const isMath = question?.section === 'MATH';
  const isLast = index === questionIds.length - 1;

  // Results can show the answer to a question that the student never opened.
  useEffect(() => {
    if (visibility === 'shown' && !isSeen) {
      revealQuestion(questionId);
    }
  }, [visibility, isSeen, revealQuestion, questionId]);

  const footer = (
    <FooterBar>
      <View style={layout.spreadRow}>
        <IconButton
          icon={ChevronLeft}
          variant="muted"
          label="Previous question"
          isDisabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        {question && !isWithheld && (
          <PracticeButton question={question} visibility={visibility} />
        )}
        {session ? (
          <Button
            label={isLast ? 'Done' : 'Next'}
            onPress={isLast ? navigation.goBack : () => setIndex(index + 1)}
          />
        ) : (
          <IconButton
            icon={ChevronRight}
            variant="muted"
            label="Next question"
            isDisabled={isLast}
            onPress={() => setIndex(index + 1)}
          />
        )}
      </View>
    </FooterBar>
  );

  return (
    <PageBackground isPlain>
      <TopBar
        title={item ? `Question ${item.questionNumber}` : 'Question'}
        onBack={navigation.goBack}
        action={
          question && (
            <View style={styles.actions}>
              {isMath && (
                <IconButton
                  icon={Calculator}
                  size={20}
                  label={isCalculatorOpen ? 'Hide calculator' : 'Calculator'}
                  variant={isCalculatorOpen ? 'active' : 'plain'}
                  onPress={() => setIsCalculatorOpen(!isCalculatorOpen)}
                />
              )}
              <BookmarkButton questionId={questionId} />
            </View>
          )
        }
      />
      <CalculatorLayout
        isOpen={isCalculatorOpen && isMath}
        state={calculator}
        onChange={setCalculator}
        onClose={() => setIsCalculatorOpen(false)}
        footer={footer}
      >
        {question ? (
          <ReviewedQuestion
            key={questionId}
            question={question}
            item={item}
            visibility={visibility}
            isWide={isWide && !(isCalculatorOpen && isMath)}
            onReveal={() => revealQuestion(questionId)}
          />
        ) : (
          <RemovedQuestion />
        )}
      </CalculatorLayout>
    </PageBackground>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
