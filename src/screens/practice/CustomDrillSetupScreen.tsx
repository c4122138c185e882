import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { NumberPicker } from '../../components/NumberPicker';
import { QuestionFilterFields } from '../../components/QuestionFilterFields';
import { StackPage } from '../../components/StackPage';
import { SwitchRow } from '../../components/SwitchRow';
import { formatCount } from '../../domain/format';
import { DEFAULT_DRILL_LENGTH } from '../../domain/study/drillPlans';
import {
  EMPTY_FILTER,
  filterQuestions,
} from '../../domain/study/questionFilter';
import { useAvailableQuestions } from '../../hooks/useAvailableQuestions';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { useQuestionProgress } from '../../hooks/useStudyStore';
import type { RootScreenProps } from '../../navigation/routes';

const COUNT_RANGE = { min: 5, max: 50, step: 1 };

function describeMatches(matchCount: number, requestedCount: number): string {
  if (matchCount === 0) {
    return 'No questions match. Remove a filter.';
  }
  const matches = `${formatCount(matchCount, 'question')} ${matchCount === 1 ? 'matches' : 'match'}`;
  return matchCount < requestedCount
    ? `Only ${matches}, so the drill will be shorter.`
    : matches;
}

export function CustomDrillSetupScreen({
  navigation,
}: RootScreenProps<'CustomDrillSetup'>) {
  const { launchDrill } = useSessionLauncher('replace');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [count, setCount] = useState(DEFAULT_DRILL_LENGTH);
  const [isTimed, setIsTimed] = useState(false);
  const matchCount = filterQuestions(
    useAvailableQuestions(),
    filter,
    useQuestionProgress(),
  ).length;
  const matchSummary = describeMatches(matchCount, count);
  useChangeAnnouncement(matchSummary);
  return (
    <StackPage
      topBar={{ title: 'Custom drill', onBack: navigation.goBack }}
      footer={
        <>
          <AppText
            variant="caption"
            color={matchCount === 0 ? 'error' : 'textMuted'}
            align="center"
            maxScale={1.4}
          >
            {matchSummary}
          </AppText>
          <Button
            label={`Start ${formatCount(Math.min(count, matchCount), 'question')}`}
            isDisabled={matchCount === 0}
            onPress={() =>
              launchDrill({ kind: 'custom', filter, count, isTimed })
            }
          />
        </>
      }
    >
      <Card title="Questions" accessory="Leave a group empty for all">
        <QuestionFilterFields
          filter={filter}
          offeredStatuses={['unseen', 'missed', 'bookmarked']}
          onChange={setFilter}
        />
      </Card>
      <Card title="Length">
        <NumberPicker
          name="length"
          unit="questions"
          value={count}
          range={COUNT_RANGE}
          presets={[5, 10, 25, 50]}
          onChange={setCount}
        />
      </Card>
      <RowCard>
        <SwitchRow
          icon={Timer}
          title="Timed"
          subtitle={
            isTimed
              ? 'Test pace, with explanations at the end'
              : 'Check each answer as you go'
          }
          isOn={isTimed}
          onChange={setIsTimed}
        />
      </RowCard>
    </StackPage>
  );
}
