import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { FooterBar } from '../../components/FooterBar';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import {
  canCheckResponse,
  getCurrentQuestionId,
  getResponse,
} from '../../domain/session/sessionQueries';
import { createThemedStyles } from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../theme/tokens';
import { useStageActions, useStageState } from '../session/stageContext';

export function PlayerFooter({
  onOpenNavigator,
}: {
  onOpenNavigator: () => void;
}) {
  const styles = useStyles();
  const { editModule, submitModule } = useStageActions();
  const { questionId, currentIndex, questionCount, canCheck, gradedCount } =
    useStageState(module => {
      const response = getResponse(module, getCurrentQuestionId(module));
      return {
        questionId: getCurrentQuestionId(module),
        currentIndex: module.currentIndex,
        questionCount: module.questionIds.length,
        canCheck: canCheckResponse(module, response),
        gradedCount: Object.values(module.responses).filter(
          ({ grade }) => grade !== null,
        ).length,
      };
    });
  const showQuestion = (questionIndex: number) =>
    editModule({ kind: 'navigate', questionIndex });

  function getPrimaryAction() {
    if (canCheck) {
      return {
        label: 'Check',
        onPress: () => editModule({ kind: 'check', questionId }),
      };
    }
    if (currentIndex < questionCount - 1) {
      return { label: 'Next', onPress: () => showQuestion(currentIndex + 1) };
    }
    return {
      label: 'Finish',
      onPress: gradedCount === questionCount ? submitModule : onOpenNavigator,
    };
  }

  return (
    <FooterBar>
      {/* The key cancels a press that began on the previous question. */}
      <View key={questionId} style={layout.spreadRow}>
        <Touchable
          aria-label="Previous question"
          disabled={currentIndex === 0}
          onPress={() => showQuestion(currentIndex - 1)}
          style={[layout.centered, styles.previous]}
        >
          <Icon icon={ChevronLeft} />
        </Touchable>
        <Touchable
          onPress={onOpenNavigator}
          style={[layout.centered, styles.position]}
        >
          <AppText
            variant="label"
            align="center"
            maxScale={1.2}
            style={layout.shrink}
          >
            Question {currentIndex + 1} of {questionCount}
          </AppText>
          <Icon icon={ChevronUp} size={16} />
        </Touchable>
        <Button {...getPrimaryAction()} style={styles.primary} />
      </View>
      {gradedCount > 0 && <DoubleTapGuard key={gradedCount} />}
    </FooterBar>
  );
}

const useStyles = createThemedStyles(colors => ({
  previous: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  position: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    minHeight: BUTTON_HEIGHT,
  },
  primary: { minWidth: 82 },
}));
