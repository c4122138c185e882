import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccuracyRow } from '../../components/AccuracyRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SingleChoiceChips } from '../../components/Chips';
import { FooterBar } from '../../components/FooterBar';
import { InfoNote } from '../../components/InfoNote';
import { MessageState } from '../../components/MessageState';
import { PageBackground } from '../../components/PageBackground';
import { PageList } from '../../components/PageList';
import { TopBar } from '../../components/TopBar';
import { sumValues } from '../../domain/collections';
import { formatCount, formatTimeMultiplier } from '../../domain/format';
import type { SessionItem } from '../../domain/session/sessionQueries';
import {
  filterResultItems,
  listResultItems,
  tallyDomains,
  type ResultFilter,
} from '../../domain/session/sessionReport';
import type { Session } from '../../domain/session/sessionSchema';
import { useBank } from '../../hooks/useBank';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useStudyState } from '../../hooks/useStudyStore';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { ResultRow } from './ResultRow';
import { RawCountSummary, TestScoreSummary } from './ScoreSummary';

const FILTER_NAMES: Record<ResultFilter, string> = {
  all: 'All',
  wrong: 'Wrong',
  marked: 'Marked',
};

function SessionNotes({ session }: { session: Session }) {
  const testModules = session.modules.filter(module => module.form !== null);
  const seenCount = sumValues(
    testModules.map(module => module.previouslySeenCount),
  );
  const isExtended =
    session.timeMultiplier !== 1 &&
    session.modules.some(module => module.timeLimitMs !== null);
  return (
    <>
      {isExtended && (
        <InfoNote
          text={`Taken with ${formatTimeMultiplier(session.timeMultiplier)}.`}
        />
      )}
      {seenCount > 0 && (
        <InfoNote
          text={`You had seen ${formatCount(seenCount, 'question')} here before, so this result may be a little high.`}
        />
      )}
    </>
  );
}

function DomainBreakdown({ items }: { items: readonly SessionItem[] }) {
  const tallies = tallyDomains(items, useBank().questionsById);
  return (
    tallies.length > 0 && (
      <Card title="By domain">
        {tallies.map(({ domain, correctCount, questionCount }) => (
          <AccuracyRow
            key={domain}
            label={domain}
            value={`${correctCount} of ${questionCount}`}
            accuracy={correctCount / questionCount}
          />
        ))}
      </Card>
    )
  );
}

export function SessionResults({ session }: { session: Session }) {
  const navigation = useRootNavigation();
  const testScores = useStudyState(state => state.summaries.testScores);
  const [filter, setFilter] = useState<ResultFilter>('all');
  const items = useMemo(() => listResultItems(session), [session]);
  const shownItems = filterResultItems(items, filter);
  const wrongItems = filterResultItems(items, 'wrong');
  const testIndex = testScores.findIndex(test => test.sessionId === session.id);

  const openReview = (
    reviewedItems: readonly SessionItem[],
    initialIndex: number,
  ) =>
    navigation.navigate('QuestionReview', {
      sessionId: session.id,
      questionIds: reviewedItems.map(item => item.questionId),
      initialIndex,
    });

  const filterOptions = (['all', 'wrong', 'marked'] as const).map(value => ({
    value,
    label: `${FILTER_NAMES[value]} ${filterResultItems(items, value).length}`,
  }));
  const header = (
    <View style={[layout.stack, styles.header]}>
      {session.scores ? (
        <TestScoreSummary
          session={session}
          scores={session.scores}
          earlierTests={testScores.slice(0, testIndex)}
        />
      ) : (
        <RawCountSummary session={session} items={items} />
      )}
      <SessionNotes session={session} />
      <DomainBreakdown items={items} />
      <SingleChoiceChips
        label="Show questions"
        options={filterOptions}
        value={filter}
        onChange={setFilter}
      />
    </View>
  );
  const showAll = {
    label: 'Show all',
    variant: 'secondary',
    onPress: () => setFilter('all'),
  } as const;
  const emptyState =
    filter === 'marked' ? (
      <MessageState
        icon={Flag}
        title="Nothing marked"
        message="Questions you mark for review show up here."
        action={showAll}
      />
    ) : (
      <MessageState
        icon={CircleCheck}
        title="No mistakes"
        message="There’s nothing to fix here."
        action={showAll}
      />
    );

  return (
    <PageBackground>
      <TopBar
        title={testIndex >= 0 ? `Test ${testIndex + 1} results` : session.title}
        onBack={navigation.goBack}
      />
      <PageList
        data={shownItems}
        keyExtractor={item => item.questionId}
        renderItem={({ item, index }) => (
          <ResultRow
            item={item}
            onPress={() => openReview(shownItems, index)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={filter === 'all' ? null : emptyState}
        bottomPadding={SPACING.xl}
      />
      <FooterBar>
        <View style={layout.tileRow}>
          <Button
            label="Done"
            variant={wrongItems.length > 0 ? 'secondary' : 'primary'}
            onPress={navigation.goBack}
            style={wrongItems.length === 0 && layout.fill}
          />
          {wrongItems.length > 0 && (
            <Button
              label={`Review ${formatCount(wrongItems.length, 'mistake')}`}
              onPress={() => openReview(wrongItems, 0)}
              style={layout.fill}
            />
          )}
        </View>
      </FooterBar>
    </PageBackground>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: SPACING.sm } });
