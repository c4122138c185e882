import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import {
  ChoiceRow,
  type ChoiceState,
} from '../../components/question/ChoiceRow';
import { CHOICE_LETTERS, type ChoiceLetter } from '../../domain/bank/taxonomy';
import type { Question } from '../../domain/bank/types';
import { layout } from '../../theme/layout';
import { useStageActions } from '../session/stageContext';

interface ChoiceListProps {
  question: Question;
  answer: string;
  crossedOutChoices: readonly ChoiceLetter[];
  isCrossingOut: boolean;
}

export function ChoiceList({
  question,
  answer,
  crossedOutChoices,
  isCrossingOut,
}: ChoiceListProps) {
  const { editModule } = useStageActions();
  const questionId = question.id;
  const selectChoice = useCallback(
    (letter: ChoiceLetter) =>
      editModule({ kind: 'answer', questionId, answer: letter }),
    [editModule, questionId],
  );

  function getChoiceState(letter: ChoiceLetter): ChoiceState {
    if (letter === answer) {
      return 'selected';
    }
    return crossedOutChoices.includes(letter) ? 'crossedOut' : 'idle';
  }

  return (
    <View
      role="radiogroup"
      aria-label="Answer choices"
      style={layout.smallStack}
    >
      {CHOICE_LETTERS.map(letter => {
        const state = getChoiceState(letter);
        return (
          <View key={letter} style={layout.row}>
            <View style={layout.fill}>
              <ChoiceRow
                question={question}
                letter={letter}
                state={state}
                onSelect={selectChoice}
              />
            </View>
            {isCrossingOut && (
              <IconButton
                icon={state === 'crossedOut' ? Undo2 : X}
                size={18}
                variant="muted"
                label={`${state === 'crossedOut' ? 'Restore' : 'Cross out'} ${letter}`}
                onPress={() =>
                  editModule({ kind: 'toggleCrossOut', questionId, letter })
                }
              />
            )}
          </View>
        );
      })}
    </View>
  );
}
