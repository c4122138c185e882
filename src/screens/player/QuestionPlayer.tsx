import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { CalculatorLayout } from '../../components/CalculatorLayout';
import { PageBackground } from '../../components/PageBackground';
import { RemovedQuestion } from '../../components/question/RemovedQuestion';
import {
  INITIAL_CALCULATOR_STATE,
  type CalculatorState,
} from '../../domain/calculator/calculatorState';
import { getCurrentQuestionId } from '../../domain/session/sessionQueries';
import { useBank } from '../../hooks/useBank';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createThemedStyles } from '../../theme/appearance';
import { useStageActions, useStageState } from '../session/stageContext';
import { useLeaveGuard } from '../session/useLeaveGuard';
import { PlayerFooter } from './PlayerFooter';
import { PlayerHeader } from './PlayerHeader';
import { PlayerOverlays, type OverlayName } from './PlayerOverlays';
import { QuestionPane } from './QuestionPane';

/** The one player for tests, modules, drills and Review. */
export function QuestionPlayer() {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const { editModule } = useStageActions();
  const { questionId, progress, calculator } = useStageState(module => ({
    questionId: getCurrentQuestionId(module),
    calculator: module.calculator,
    progress: (module.currentIndex + 1) / module.questionIds.length,
  }));
  const question = useBank().questionsById.get(questionId);
  const section = question?.section ?? 'RW';

  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const [isHighlighting, setIsHighlighting] = useState(false);
  const [isCrossingOut, setIsCrossingOut] = useState(false);
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);
  const isCalculatorVisible = isCalculatorOpen && section === 'MATH';
  const toggleCrossingOut = useCallback(
    () => setIsCrossingOut(isOn => !isOn),
    [],
  );
  const saveCalculator = useCallback(
    (state: CalculatorState) =>
      editModule({ kind: 'calculator', calculator: state }),
    [editModule],
  );
  const leavePlayer = useLeaveGuard(() =>
    isCalculatorVisible ? setIsCalculatorOpen(false) : setOverlay('leave'),
  );

  return (
    <PageBackground isPlain>
      <PlayerHeader
        section={section}
        isToolActive={section === 'MATH' ? isCalculatorOpen : isHighlighting}
        onToggleTool={() =>
          section === 'MATH'
            ? setIsCalculatorOpen(!isCalculatorOpen)
            : setIsHighlighting(!isHighlighting)
        }
        onOpenOverlay={setOverlay}
      />
      <View style={styles.progressTrack}>
        <View style={[styles.progressFill, { width: `${progress * 100}%` }]} />
      </View>
      <CalculatorLayout
        isOpen={isCalculatorVisible}
        state={calculator ?? INITIAL_CALCULATOR_STATE}
        onChange={saveCalculator}
        onClose={() => setIsCalculatorOpen(false)}
        footer={
          <PlayerFooter onOpenNavigator={() => setOverlay('navigator')} />
        }
      >
        {question === undefined ? (
          <RemovedQuestion />
        ) : (
          <QuestionPane
            key={questionId}
            question={question}
            isSplit={isWide && !isCalculatorVisible}
            isHighlighting={isHighlighting && section === 'RW'}
            isCrossingOut={isCrossingOut}
            onToggleCrossingOut={toggleCrossingOut}
          />
        )}
      </CalculatorLayout>
      {overlay && (
        <PlayerOverlays
          overlay={overlay}
          section={section}
          onChange={setOverlay}
          onLeave={leavePlayer}
        />
      )}
    </PageBackground>
  );
}

const useStyles = createThemedStyles(colors => ({
  progressTrack: { height: 3, backgroundColor: colors.surfaceMuted },
  progressFill: { height: 3, backgroundColor: colors.accent },
}));
