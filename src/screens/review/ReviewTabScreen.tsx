import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Layers from 'lucide-react-native/icons/layers';
import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, EmphasisCard, RowCard } from '../../components/Card';
import { Tag } from '../../components/Chips';
import { ColumnChart } from '../../components/ColumnChart';
import { DOMAIN_ICONS } from '../../components/domainIcons';
import { ListRow } from '../../components/ListRow';
import { MessageState } from '../../components/MessageState';
import { Overline } from '../../components/Overline';
import { SectionHeading } from '../../components/SectionHeading';
import { TabPage } from '../../components/TabPage';
import { DOMAINS, type Domain } from '../../domain/bank/taxonomy';
import type { Question } from '../../domain/bank/types';
import { MINUTE_MS } from '../../domain/calendar';
import { formatCount, formatLocalDate } from '../../domain/format';
import { computeTestPaceMs } from '../../domain/session/createSession';
import { MAX_REVIEW_LENGTH } from '../../domain/study/drillPlans';
import { partitionDeck } from '../../domain/study/flashcardDecks';
import type { ReviewOutlook } from '../../domain/study/reviewSchedule';
import { useBank } from '../../hooks/useBank';
import { useReviewOutlooks } from '../../hooks/useReviewOutlooks';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { useStudyState } from '../../hooks/useStudyStore';

function DueQueueCard({
  outlook: { dueEntries, nextDueDate },
}: {
  outlook: ReviewOutlook<Question>;
}) {
  const { launchDrill } = useSessionLauncher();
  if (dueEntries.length === 0) {
    const action = {
      label: 'Start a Quick 10',
      onPress: () => launchDrill({ kind: 'quick10' }),
    };
    return (
      <Card>
        {nextDueDate === null ? (
          <MessageState
            icon={Repeat}
            title="Nothing to review yet"
            message="Questions you miss come back here, spaced out until they stick."
            action={action}
          />
        ) : (
          <MessageState
            icon={CalendarCheck}
            title="All caught up"
            message={`Nothing due. Next review on ${formatLocalDate(nextDueDate, 'withWeekday')}.`}
            action={action}
          />
        )}
      </Card>
    );
  }
  const round = dueEntries.slice(0, MAX_REVIEW_LENGTH);
  return (
    <EmphasisCard>
      <View accessible>
        <Overline text="Missed questions" color="onEmphasisMuted" />
        <AppText variant="score" color="onEmphasis">
          {dueEntries.length} due
        </AppText>
        <AppText color="onEmphasisMuted">
          Get one right and it waits longer before it returns.
        </AppText>
      </View>
      <Button
        label={`Review ${round.length} · about ${Math.ceil(computeTestPaceMs(round) / MINUTE_MS)} min`}
        variant="accent"
        onPress={() => launchDrill({ kind: 'review' })}
      />
    </EmphasisCard>
  );
}

function WeekLoadCard({ weekLoad }: Pick<ReviewOutlook<Question>, 'weekLoad'>) {
  const columns = weekLoad.map(({ date, count }, index) => ({
    label: index === 0 ? 'Today' : formatLocalDate(date, 'weekday'),
    value: count,
    color: index === 0 ? ('primary' as const) : ('accentStrong' as const),
  }));
  return (
    <Card title="This week" accessory="Questions due">
      <ColumnChart
        columns={columns}
        summary={`Questions due. ${columns.map(({ label, value }) => `${label}: ${value}`).join(', ')}.`}
      />
    </Card>
  );
}

function DeckRow({ domain }: { domain: Domain }) {
  const navigation = useRootNavigation();
  const { flashcardItems, today } = useStudyState(state => ({
    flashcardItems: state.flashcardItems,
    today: state.today,
  }));
  const cards = useBank().flashcards.filter(card => card.domain === domain);
  const { dueCards, newCards } = partitionDeck(cards, flashcardItems, today);
  const studiedCount = cards.length - newCards.length;
  return (
    <ListRow
      icon={DOMAIN_ICONS[domain]}
      title={domain}
      subtitle={
        studiedCount === 0
          ? formatCount(cards.length, 'card')
          : `${studiedCount} of ${formatCount(cards.length, 'card')} studied`
      }
      accessory={
        dueCards.length > 0 && (
          <Tag label={`${dueCards.length} due`} isAccented />
        )
      }
      onPress={() => navigation.navigate('Flashcards', { domain })}
    />
  );
}

export function ReviewTabScreen() {
  const navigation = useRootNavigation();
  const { questionOutlook, flashcardOutlook } = useReviewOutlooks();
  const dueCardCount = flashcardOutlook.dueEntries.length;
  return (
    <TabPage title="Review">
      <DueQueueCard outlook={questionOutlook} />
      {questionOutlook.weekLoad.some(day => day.count > 0) && (
        <WeekLoadCard weekLoad={questionOutlook.weekLoad} />
      )}
      <SectionHeading title="Flashcards" />
      <RowCard>
        {dueCardCount > 0 && (
          <ListRow
            icon={Layers}
            tone="gold"
            title="All due cards"
            subtitle={`${formatCount(dueCardCount, 'card')} to review today`}
            onPress={() => navigation.navigate('Flashcards', {})}
          />
        )}
        {DOMAINS.map(domain => (
          <DeckRow key={domain} domain={domain} />
        ))}
      </RowCard>
    </TabPage>
  );
}
