import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { TabPage } from '../../components/TabPage';
import { DOMAINS } from '../../domain/bank/taxonomy';
import { listHistoryEntries } from '../../domain/study/history';
import { RECENT_ANSWER_COUNT } from '../../domain/study/summaries';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useStudyState } from '../../hooks/useStudyStore';
import { GoalHistoryCard, StreakCard } from './ActivityCards';
import { HistoryRow } from './HistoryRow';
import { MasteryRow } from './MasteryRow';
import { PaceCard } from './PaceCard';
import { ScoreTrendCard } from './ScoreTrendCard';

const RECENT_SESSION_COUNT = 4;

export function ProgressTabScreen() {
  const navigation = useRootNavigation();
  const { recentByDomain, history } = useStudyState(state => ({
    recentByDomain: state.summaries.recentByDomain,
    history: state.history,
  }));
  const entries = listHistoryEntries(history);
  return (
    <TabPage title="Progress">
      <ScoreTrendCard />
      <Card title="Mastery" accessory={`Last ${RECENT_ANSWER_COUNT} answers`}>
        <View>
          {DOMAINS.map(domain => (
            <MasteryRow
              key={domain}
              label={domain}
              signedWeights={recentByDomain[domain]}
              onPress={() => navigation.navigate('DomainMastery', { domain })}
            />
          ))}
        </View>
      </Card>
      <PaceCard />
      <StreakCard />
      <GoalHistoryCard />
      {entries.length > 0 && (
        <>
          <SectionHeading title="Past sessions" />
          <RowCard>
            {entries.slice(0, RECENT_SESSION_COUNT).map(entry => (
              <HistoryRow key={entry.sessionId} entry={entry} />
            ))}
            {entries.length > RECENT_SESSION_COUNT && (
              <Button
                label="See all sessions"
                variant="text"
                onPress={() => navigation.navigate('History')}
              />
            )}
          </RowCard>
        </>
      )}
    </TabPage>
  );
}
