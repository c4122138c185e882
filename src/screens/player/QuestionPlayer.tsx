import { useState } from 'react';
import { View } from 'react-native';
import { PageBackground } from '../../components/PageBackground';
import { RemovedQuestion } from '../../components/question/RemovedQuestion';
import { getCurrentQuestionId } from '../../domain/session/sessionQueries';
import { useBank } from '../../hooks/useBank';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createThemedStyles } from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { useStageState } from '../session/stageContext';
import { useLeaveGuard } from '../session/useLeaveGuard';
import { CalculatorPane } from './CalculatorPane';
import { PlayerFooter } from './PlayerFooter';
import { PlayerHeader } from './PlayerHeader';
import { PlayerOverlays, type OverlayName } from './PlayerOverlays';
import { QuestionPane } from './QuestionPane';

/** The one player for tests, modules, drills and Review. */
export function QuestionPlayer() {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const { questionId, progress } = useStageState(module => ({
    questionId: getCurrentQuestionId(module),
    progress: (module.currentIndex + 1) / module.questionIds.length,
  }));
  const question = useBank().questionsById.get(questionId);
  const section = question?.section ?? 'RW';

  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const [isHighlighting, setIsHighlighting] = useState(false);
  const [isCrossingOut, setIsCrossingOut] = useState(false);
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);
  const isCalculatorVisible = isCalculatorOpen && section === 'MATH';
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
      <View style={[layout.fill, isWide && styles.sideBySide]}>
        <View style={layout.fill}>
          {question === undefined ? (
            <RemovedQuestion />
          ) : (
            <QuestionPane
              key={questionId}
              question={question}
              isSplit={isWide && !isCalculatorVisible}
              isHighlighting={isHighlighting && section === 'RW'}
              isCrossingOut={isCrossingOut}
              onToggleCrossingOut={() => setIsCrossingOut(!isCrossingOut)}
            />
          )}
          {(isWide || !isCalculatorVisible) && (
            <PlayerFooter onOpenNavigator={() => setOverlay('navigator')} />
          )}
        </View>
        {isCalculatorVisible && (
          <CalculatorPane
            isWide={isWide}
            onClose={() => setIsCalculatorOpen(false)}
          />
        )}
      </View>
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
  sideBySide: { flexDirection: 'row' },
}));
