import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { PageBackground } from '../../components/PageBackground';
import { PageList } from '../../components/PageList';
import { TopBar } from '../../components/TopBar';
import { listHistoryEntries } from '../../domain/study/history';
import { useFeedback } from '../../hooks/useFeedback';
import { useStudyActions, useStudyState } from '../../hooks/useStudyStore';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { HistoryRow } from './HistoryRow';

export function SessionHistoryScreen({
  navigation,
}: RootScreenProps<'History'>) {
  const insets = useSafeAreaInsets();
  const { showToast } = useFeedback();
  const { loadOlderHistory } = useStudyActions();
  const { history, sessionCount } = useStudyState(state => ({
    history: state.history,
    sessionCount: state.summaries.endedSessionCount,
  }));
  const entries = useMemo(() => listHistoryEntries(history), [history]);
  const showOlder = () =>
    loadOlderHistory().catch(() =>
      showToast('Couldn’t load older sessions. Try again.'),
    );
  return (
    <PageBackground>
      <TopBar title="Past sessions" onBack={navigation.goBack} />
      <PageList
        data={entries}
        keyExtractor={entry => entry.sessionId}
        renderItem={({ item }) => (
          <RowCard>
            <HistoryRow entry={item} />
          </RowCard>
        )}
        ListFooterComponent={
          entries.length < sessionCount ? (
            <Button
              label="Show older"
              variant="secondary"
              onPress={showOlder}
              style={styles.olderButton}
            />
          ) : null
        }
        bottomPadding={insets.bottom + SPACING.xl}
      />
    </PageBackground>
  );
}

const styles = StyleSheet.create({ olderButton: { marginTop: SPACING.md } });
