import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SingleChoiceChips } from '../../components/Chips';
import { MessageState } from '../../components/MessageState';
import { roundScore, type Scores } from '../../domain/scoring';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useStudyState } from '../../hooks/useStudyStore';
import { TrendChart } from './TrendChart';

const MAX_PLOTTED_TEST_COUNT = 60;
const SERIES_OPTIONS = [
  { value: 'total', label: 'Total' },
  { value: 'RW', label: 'RW' },
  { value: 'MATH', label: 'Math' },
] as const;

export function ScoreTrendCard() {
  const navigation = useRootNavigation();
  const { testScores, targetScore } = useStudyState(state => ({
    testScores: state.summaries.testScores,
    targetScore: state.settings.targetScore,
  }));
  const [series, setSeries] = useState<keyof Scores>('total');
  if (testScores.length === 0) {
    return (
      <Card title="Score trend">
        <MessageState
          icon={ChartLine}
          title="No tests yet"
          message="Your first full test starts the line."
          action={{
            label: 'Take a full test',
            onPress: () => navigation.navigate('TestIntro'),
          }}
        />
      </Card>
    );
  }
  const target = series === 'total' ? targetScore : roundScore(targetScore / 2);
  const points = testScores
    .slice(-MAX_PLOTTED_TEST_COUNT)
    .map(test => ({ date: test.date, score: test.scores[series] }));
  return (
    <Card
      title="Score trend"
      accessory={
        <SingleChoiceChips
          label="Score to plot"
          options={SERIES_OPTIONS}
          value={series}
          onChange={setSeries}
        />
      }
    >
      <View>
        <TrendChart points={points} target={target} />
        <AppText variant="footnote" color="textMuted" align="center">
          Dashed line: {series === 'total' ? 'your target' : 'half your target'}
          , {target}
          {testScores.length > points.length &&
            ` · Last ${points.length} tests`}
        </AppText>
      </View>
    </Card>
  );
}
