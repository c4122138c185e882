import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Tag } from '../../components/Chips';
import { MessageState } from '../../components/MessageState';
import { ChoiceRow } from '../../components/question/ChoiceRow';
import { GradedAnswer } from '../../components/question/GradedAnswer';
import { QuestionColumns } from '../../components/question/QuestionColumns';
import {
  hasMaterial,
  QuestionMaterial,
} from '../../components/question/QuestionMaterial';
import { RichText } from '../../components/richText/RichText';
import { CHOICE_LETTERS } from '../../domain/bank/taxonomy';
import type { Question } from '../../domain/bank/types';
import { DIFFICULTY_NAMES, formatDuration } from '../../domain/format';
import {
  EMPTY_RESPONSE,
  type SessionItem,
} from '../../domain/session/sessionQueries';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { layout } from '../../theme/layout';

/** `withheld`: the question is in a running session. `hidden`: the student may reveal the answer. */
export type AnswerVisibility = 'shown' | 'hidden' | 'withheld';

interface ReviewedQuestionProps {
  question: Question;
  item?: SessionItem;
  visibility: AnswerVisibility;
  isWide: boolean;
  onReveal: () => void;
}

export function ReviewedQuestion({
  question,
  item,
  visibility,
  isWide,
  onReveal,
}: ReviewedQuestionProps) {
  const navigation = useRootNavigation();
  const tagsRef = useScreenReaderFocus<View>();
  const isSplit = isWide && hasMaterial(question);
  const response = item?.response ?? EMPTY_RESPONSE;
  if (visibility === 'withheld') {
    return (
      <MessageState
        icon={Lock}
        title="You’re working on this one"
        message="It’s part of a test or drill in progress. It opens here once that’s over."
        action={{
          label: 'Go to Home to resume',
          onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
        }}
      />
    );
  }
  const material = (
    <>
      <View ref={tagsRef} accessible style={layout.wrapRow}>
        <Tag label={question.subskill} />
        <Tag label={DIFFICULTY_NAMES[question.difficulty]} />
        {item &&
          (response.isAnswered ? (
            <Tag label={formatDuration(response.timeSpentMs)} />
          ) : (
            <Tag label="Omitted" isAccented />
          ))}
      </View>
      <QuestionMaterial
        question={question}
        highlightedSentences={response.highlightedSentences}
      />
    </>
  );
  return (
    <QuestionColumns sideContent={isSplit && material}>
      {!isSplit && material}
      <RichText markup={question.stem} />
      {visibility === 'shown' ? (
        <GradedAnswer
          question={question}
          answer={response.isAnswered ? response.answer : null}
        />
      ) : (
        <View style={layout.smallStack}>
          {question.format === 'mcq' &&
            CHOICE_LETTERS.map(letter => (
              <ChoiceRow
                key={letter}
                question={question}
                letter={letter}
                state="idle"
              />
            ))}
          <Button
            label="Show answer"
            variant="secondary"
            icon={Eye}
            onPress={onReveal}
          />
        </View>
      )}
    </QuestionColumns>
  );
}
