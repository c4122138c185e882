import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import { useCallback, type ReactNode } from 'react';
import type { Session } from '../domain/session/sessionSchema';
import { useAsyncResult } from '../hooks/useAsyncResult';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { useStudyActions, useStudyState } from '../hooks/useStudyStore';
import { selectSession } from '../store/selectors';
import { LoadingBlocks } from './LoadingBlocks';
import { MessageState } from './MessageState';
import { StackPage } from './StackPage';

interface StoredSessionProps {
  sessionId: string;
  renderSession: (session: Session) => ReactNode;
}

/** Renders an ended session from memory or storage, with loading and error pages. */
export function StoredSession({
  sessionId,
  renderSession,
}: StoredSessionProps) {
  const navigation = useRootNavigation();
  const { loadSession } = useStudyActions();
  const sessionInMemory = useStudyState(state =>
    selectSession(state, sessionId),
  );
  const { result, retry } = useAsyncResult(
    useCallback(() => loadSession(sessionId), [loadSession, sessionId]),
  );
  const session =
    sessionInMemory ?? (result.status === 'loaded' ? result.value : null);
  if (session !== null) {
    return renderSession(session);
  }
  return (
    <StackPage topBar={{ title: 'Results', onBack: navigation.goBack }}>
      {result.status === 'loading' && (
        <LoadingBlocks label="Loading results" heights={[220, 180, 64, 64]} />
      )}
      {result.status === 'failed' && (
        <MessageState
          icon={FileWarning}
          title="Couldn’t open these results"
          message="They’re still saved on this device."
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      {result.status === 'loaded' && (
        <MessageState
          icon={FileWarning}
          title="These results are damaged"
          message="Your scores and the rest of your progress are safe."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </StackPage>
  );
}
