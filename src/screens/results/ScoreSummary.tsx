import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmphasisCard } from '../../components/Card';
import { Overline } from '../../components/Overline';
import {
  SECTION_NAMES,
  SECTIONS,
  type Section,
} from '../../domain/bank/taxonomy';
import { sumValues } from '../../domain/collections';
import { formatDuration, formatPercent } from '../../domain/format';
import type { Scores } from '../../domain/scoring';
import {
  countCorrect,
  isCorrectResponse,
  listSectionModules,
  type SessionItem,
} from '../../domain/session/sessionQueries';
import type { Session } from '../../domain/session/sessionSchema';
import { describeRoute } from '../../domain/session/sessionTitles';
import type { TestScore } from '../../domain/study/summaries';
import { createThemedStyles } from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/tokens';

function ScoreTile({
  label,
  value,
  details = [],
}: {
  label: string;
  value: string;
  details?: string[];
}) {
  const styles = useStyles();
  return (
    <View accessible style={styles.tile}>
      <AppText
        variant="caption"
        color="onEmphasisMuted"
        align="center"
        maxScale={1.4}
      >
        {label}
      </AppText>
      <AppText variant="title" color="onEmphasis" align="center" maxScale={1.1}>
        {value}
      </AppText>
      {details.map(detail => (
        <AppText
          key={detail}
          variant="caption"
          color="onEmphasisMuted"
          align="center"
          maxScale={1.4}
        >
          {detail}
        </AppText>
      ))}
    </View>
  );
}

function Headline({
  overline,
  value,
  message,
}: {
  overline: string;
  value: string;
  message: string;
}) {
  return (
    <View accessible style={layout.centered}>
      <Overline text={overline} color="onEmphasisMuted" />
      <AppText variant="score" color="onEmphasis" align="center">
        {value}
      </AppText>
      <AppText variant="label" color="accent" align="center">
        {message}
      </AppText>
    </View>
  );
}

function describeScoreChange(
  total: number,
  earlierTests: readonly TestScore[],
): string {
  const earlierTotals = earlierTests.map(test => test.scores.total);
  const previousTotal = earlierTotals[earlierTotals.length - 1];
  if (previousTotal === undefined) {
    return 'Your starting point';
  }
  const change = total - previousTotal;
  if (total > Math.max(...earlierTotals)) {
    return `Your best yet · up ${change}`;
  }
  return change === 0
    ? 'Same as your last test'
    : `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} from your last test`;
}

function describeSection(session: Session, section: Section): string[] {
  const modules = listSectionModules(session, section);
  return [
    modules
      .map(module => `${countCorrect(module)}/${module.questionIds.length}`)
      .join(' then '),
    describeRoute(modules[1]?.form?.route ?? 'none'),
  ];
}

export function TestScoreSummary({
  session,
  scores,
  earlierTests,
}: {
  session: Session;
  scores: Scores;
  earlierTests: readonly TestScore[];
}) {
  return (
    <EmphasisCard>
      <Headline
        overline="Estimated total"
        value={String(scores.total)}
        message={describeScoreChange(scores.total, earlierTests)}
      />
      <View style={layout.tileRow}>
        {SECTIONS.map(section => (
          <ScoreTile
            key={section}
            label={SECTION_NAMES[section]}
            value={String(scores[section])}
            details={describeSection(session, section)}
          />
        ))}
      </View>
    </EmphasisCard>
  );
}

function describeAccuracy(accuracy: number): string {
  if (accuracy === 1) {
    return 'Perfect. Every one right';
  }
  return accuracy >= 0.7
    ? 'Strong work'
    : 'Each miss shows you what to learn next';
}

export function RawCountSummary({
  session,
  items,
}: {
  session: Session;
  items: readonly SessionItem[];
}) {
  const correctCount = items.filter(item =>
    isCorrectResponse(item.response),
  ).length;
  const answeredItems = items.filter(item => item.response.isAnswered);
  const totalTimeMs = sumValues(items.map(item => item.response.timeSpentMs));
  const message =
    session.status === 'abandoned'
      ? 'Ended early. Your answers are kept'
      : describeAccuracy(correctCount / items.length);
  return (
    <EmphasisCard>
      <Headline
        overline="Correct answers"
        value={`${correctCount} of ${items.length}`}
        message={message}
      />
      {answeredItems.length > 0 && (
        <View style={layout.tileRow}>
          <ScoreTile
            label="Accuracy"
            value={formatPercent(correctCount / answeredItems.length)}
            details={[`${answeredItems.length} answered`]}
          />
          <ScoreTile
            label="Per answer"
            value={formatDuration(totalTimeMs / answeredItems.length)}
            details={[`${formatDuration(totalTimeMs)} in all`]}
          />
        </View>
      )}
    </EmphasisCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.emphasisOverlay,
  },
}));
