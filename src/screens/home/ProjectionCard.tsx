import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmphasisCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MeterBar } from '../../components/MeterBar';
import { Overline } from '../../components/Overline';
import { TestDateSheet } from '../../components/TestDateSheet';
import { Touchable } from '../../components/Touchable';
import { SECTIONS, type Section } from '../../domain/bank/taxonomy';
import {
  MAX_TOTAL_SCORE,
  MIN_TOTAL_SCORE,
  type Scores,
} from '../../domain/scoring';
import { SHORT_SECTION_NAMES } from '../../domain/session/sessionTitles';
import { describeCountdown } from '../../domain/study/countdown';
import {
  MIN_DRILL_ANSWER_COUNT,
  projectScore,
} from '../../domain/study/projection';
import type { TestScore } from '../../domain/study/summaries';
import { useStudyState } from '../../hooks/useStudyStore';
import { createThemedStyles } from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';

function CountdownButton() {
  const styles = useStyles();
  const countdown = useStudyState(state =>
    describeCountdown(state.settings.testDate, state.today),
  );
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => setIsEditing(true)}
        style={styles.countdownTouchArea}
      >
        <View style={styles.countdown}>
          <Icon icon={Calendar} size={14} color="onEmphasis" />
          <AppText
            variant="captionStrong"
            color="onEmphasis"
            maxScale={1.5}
            style={layout.shrink}
          >
            {countdown}
          </AppText>
        </View>
      </Touchable>
      {isEditing && <TestDateSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

function ProgressLine({
  fraction,
  caption,
  targetScore,
}: {
  fraction: number;
  caption: string;
  targetScore: number;
}) {
  const styles = useStyles();
  return (
    <View style={layout.smallStack}>
      <MeterBar
        fraction={fraction}
        color="accent"
        trackColor="emphasisOverlay"
      />
      <View style={[layout.wrapRow, styles.spread]}>
        <AppText variant="caption" color="onEmphasisMuted">
          {caption}
        </AppText>
        <AppText variant="caption" color="onEmphasisMuted">
          Target {targetScore}
        </AppText>
      </View>
    </View>
  );
}

function describeTrend(
  total: number,
  testScores: readonly TestScore[],
): string {
  const [firstTest] = testScores;
  if (firstTest === undefined) {
    return 'Estimate from drills';
  }
  const gain = total - firstTest.scores.total;
  if (gain > 0) {
    return `+${gain} since your first test`;
  }
  return testScores.length === 1
    ? 'From your first test'
    : 'From your latest tests';
}

function ProjectedScore({
  scores,
  testScores,
  targetScore,
}: {
  scores: Scores;
  testScores: readonly TestScore[];
  targetScore: number;
}) {
  const styles = useStyles();
  const scaleEnd =
    targetScore > MIN_TOTAL_SCORE ? targetScore : MAX_TOTAL_SCORE;
  return (
    <>
      <View accessible style={[layout.wrapRow, styles.scoreRow]}>
        <AppText variant="score" color="onEmphasis">
          {scores.total}
        </AppText>
        <AppText variant="captionStrong" color="accent">
          {describeTrend(scores.total, testScores)}
        </AppText>
      </View>
      <ProgressLine
        fraction={
          (scores.total - MIN_TOTAL_SCORE) / (scaleEnd - MIN_TOTAL_SCORE)
        }
        caption={SECTIONS.map(
          section => `${SHORT_SECTION_NAMES[section]} ${scores[section]}`,
        ).join(' · ')}
        targetScore={targetScore}
      />
    </>
  );
}

function MissingProjection({
  missingAnswerCounts,
  targetScore,
}: {
  missingAnswerCounts: Record<Section, number>;
  targetScore: number;
}) {
  const countAnswers = (section: Section) =>
    MIN_DRILL_ANSWER_COUNT - missingAnswerCounts[section];
  return (
    <>
      <View style={layout.tightStack}>
        <AppText variant="title" color="onEmphasis">
          Not enough data
        </AppText>
        <AppText color="accent">
          Take a full test, or answer {MIN_DRILL_ANSWER_COUNT} questions in each
          section, to see your score.
        </AppText>
      </View>
      <ProgressLine
        fraction={
          (countAnswers('RW') + countAnswers('MATH')) /
          (2 * MIN_DRILL_ANSWER_COUNT)
        }
        caption={SECTIONS.map(
          section =>
            `${SHORT_SECTION_NAMES[section]} ${countAnswers(section)}/${MIN_DRILL_ANSWER_COUNT}`,
        ).join(' · ')}
        targetScore={targetScore}
      />
    </>
  );
}

export function ProjectionCard() {
  const styles = useStyles();
  const { testScores, sections, targetScore } = useStudyState(
    ({ summaries, settings }) => ({
      testScores: summaries.testScores,
      sections: summaries.sections,
      targetScore: settings.targetScore,
    }),
  );
  const projection = projectScore({ testScores, sections });
  return (
    <EmphasisCard>
      <View style={[layout.wrapRow, styles.spread, styles.header]}>
        <Overline text="Projected score" color="onEmphasisMuted" />
        <CountdownButton />
      </View>
      {projection.source === 'none' ? (
        <MissingProjection
          missingAnswerCounts={projection.missingAnswerCounts}
          targetScore={targetScore}
        />
      ) : (
        <ProjectedScore
          scores={projection.scores}
          testScores={testScores}
          targetScore={targetScore}
        />
      )}
    </EmphasisCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  spread: { justifyContent: 'space-between' },
  header: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
  scoreRow: { alignItems: 'baseline', columnGap: SPACING.md },
  countdownTouchArea: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
    backgroundColor: colors.emphasisOverlay,
  },
}));
